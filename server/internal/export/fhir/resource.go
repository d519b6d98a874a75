package fhir

import "encoding/json"

// The types below hold the elements of https://hl7.org/fhir/R4/ that the bundle uses. FHIR forbids empty values,
// so every optional element is omitted when empty.

const (
	systemLOINC               = "http://loinc.org"
	systemUCUM                = "http://unitsofmeasure.org"
	systemObservationCategory = "http://terminology.hl7.org/CodeSystem/observation-category"
	systemInterpretation      = "http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation"
	systemDataAbsentReason    = "http://terminology.hl7.org/CodeSystem/data-absent-reason"
)

// Bundle is a FHIR R4 Bundle of type collection.
type Bundle struct {
	ResourceType string  `json:"resourceType"`
	Type         string  `json:"type"`
	Timestamp    string  `json:"timestamp"`
	Entries      []entry `json:"entry"`
}

type entry struct {
	FullURL  string `json:"fullUrl"`
	Resource any    `json:"resource"`
}

type patient struct {
	ResourceType string `json:"resourceType"`
	ID           string `json:"id"`
	Gender       string `json:"gender,omitempty"`
	BirthDate    string `json:"birthDate,omitempty"`
}

type diagnosticReport struct {
	ResourceType      string          `json:"resourceType"`
	ID                string          `json:"id"`
	Status            string          `json:"status"`
	Code              codeableConcept `json:"code"`
	Subject           reference       `json:"subject"`
	EffectiveDateTime string          `json:"effectiveDateTime,omitempty"`
	Results           []reference     `json:"result,omitempty"`
	Conclusion        string          `json:"conclusion,omitempty"`
	PresentedForms    []attachment    `json:"presentedForm,omitempty"`
}

type observation struct {
	ResourceType      string            `json:"resourceType"`
	ID                string            `json:"id"`
	Status            string            `json:"status"`
	Categories        []codeableConcept `json:"category,omitempty"`
	Subject           reference         `json:"subject"`
	EffectiveDateTime string            `json:"effectiveDateTime,omitempty"`
	component
	Notes      []annotation `json:"note,omitempty"`
	Components []component  `json:"component,omitempty"`
}

// component holds the elements that Observation and Observation.component have in common.
type component struct {
	Code             codeableConcept   `json:"code"`
	ValueQuantity    *quantity         `json:"valueQuantity,omitempty"`
	ValueString      string            `json:"valueString,omitempty"`
	DataAbsentReason *codeableConcept  `json:"dataAbsentReason,omitempty"`
	Interpretations  []codeableConcept `json:"interpretation,omitempty"`
	ReferenceRanges  []referenceRange  `json:"referenceRange,omitempty"`
}

type codeableConcept struct {
	Codings []coding `json:"coding,omitempty"`
	Text    string   `json:"text,omitempty"`
}

type coding struct {
	System string `json:"system"`
	Code   string `json:"code"`
}

type quantity struct {
	// Value keeps trailing zeros, which are significant in FHIR.
	Value  json.Number `json:"value"`
	Unit   string      `json:"unit,omitempty"`
	System string      `json:"system,omitempty"`
	Code   string      `json:"code,omitempty"`
}

type referenceRange struct {
	Low  *quantity `json:"low,omitempty"`
	High *quantity `json:"high,omitempty"`
	Text string    `json:"text,omitempty"`
}

type reference struct {
	Reference string `json:"reference"`
}

type annotation struct {
	Text string `json:"text"`
}

type attachment struct {
	ContentType string `json:"contentType"`
	Size        int    `json:"size"`
	Title       string `json:"title"`
}

func newConcept(system, code string) codeableConcept {
	return codeableConcept{Codings: []coding{{System: system, Code: code}}}
}
