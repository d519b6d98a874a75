package mapping

import (
	"terang/server/internal/api/openapi"
	"terang/server/internal/citation"
)

// MapCitation returns cited without a state.
func MapCitation(cited citation.Citation) openapi.Citation {
	return openapi.Citation{
		Kind:            openapi.CitationKind(cited.Kind),
		Ref:             cited.Ref,
		Label:           cited.Label,
		PrintedQuantity: cited.PrintedQuantity,
		ReportID:        cited.ReportID,
	}
}
