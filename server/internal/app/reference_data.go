package app

import (
	"sync"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/family"
)

// ReferenceData is compiled from embedded files and never changes, so the apps of one process share it.
type ReferenceData struct {
	Catalogue  *biomarker.Catalogue
	Glossary   *explanation.Glossary
	Conditions *family.ConditionTable
	Responder  *answer.Responder
}

var loadReferenceData = sync.OnceValues(func() (data ReferenceData, err error) {
	if data.Catalogue, err = biomarker.LoadCatalogue(); err != nil {
		return ReferenceData{}, err
	}
	if data.Glossary, err = explanation.LoadGlossary(data.Catalogue); err != nil {
		return ReferenceData{}, err
	}
	if data.Conditions, err = family.LoadConditionTable(); err != nil {
		return ReferenceData{}, err
	}
	data.Responder, err = answer.NewResponder(answer.References{
		Catalogue: data.Catalogue, Glossary: data.Glossary, Conditions: data.Conditions,
	})
	return data, err
})
