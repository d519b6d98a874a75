package api

import (
	"context"

	"terang/server/internal/api/openapi"
	"terang/server/internal/biomarker"
)

// BiomarkerHandler serves the catalogue.
type BiomarkerHandler struct {
	Catalogue *biomarker.Catalogue
}

// ListBiomarkers handles GET /biomarkers.
func (h BiomarkerHandler) ListBiomarkers(context.Context, openapi.ListBiomarkersRequestObject) (openapi.ListBiomarkersResponseObject, error) {
	markers := h.Catalogue.ListBiomarkers()
	items := make([]openapi.Biomarker, len(markers))
	for index, marker := range markers {
		items[index] = openapi.Biomarker{
			Code:          marker.Code,
			Name:          marker.Name,
			Aliases:       marker.Aliases,
			PanelCode:     marker.Panel.Code,
			PanelName:     marker.Panel.Name,
			CanonicalUnit: marker.CanonicalUnit,
			// A qualitative test has no units, and nil would encode as null.
			Units:       append([]string{}, marker.ListUnits()...),
			Direction:   openapi.BiomarkerDirection(marker.Direction),
			Explanation: marker.Explanation.Measures,
		}
	}
	return openapi.ListBiomarkers200JSONResponse{Items: items}, nil
}
