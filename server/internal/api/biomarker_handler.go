package api

import (
	"context"
	"slices"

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
		factors, offsets := mapConversions(marker)
		items[index] = openapi.Biomarker{
			Code:          marker.Code,
			Name:          marker.Name,
			Aliases:       marker.Aliases,
			PanelCode:     marker.Panel.Code,
			PanelName:     marker.Panel.Name,
			CanonicalUnit: marker.CanonicalUnit,
			Units:         listDisplayUnits(marker),
			UnitFactors:   factors,
			UnitOffsets:   offsets,
			Direction:     openapi.BiomarkerDirection(marker.Direction),
			Explanation:   marker.Explanation.Measures,
		}
	}
	return openapi.ListBiomarkers200JSONResponse{Items: items}, nil
}

func mapConversions(marker *biomarker.Biomarker) (factors, offsets map[string]float64) {
	factors, offsets = map[string]float64{}, map[string]float64{}
	for _, unit := range marker.ListUnits() {
		if factor, offset, isConvertible := marker.FindConversion(unit); isConvertible {
			factors[unit], offsets[unit] = factor, offset
		}
	}
	return factors, offsets
}

// listDisplayUnits returns the units of marker as a row's displayUnit writes them. A dimensionless unit is empty.
func listDisplayUnits(marker *biomarker.Biomarker) []string {
	displayUnits := []string{}
	for _, unit := range marker.ListUnits() {
		displayUnit := biomarker.FormatUnit(unit)
		if !marker.AcceptsUnit(displayUnit) {
			displayUnit = unit // An "index" displays as nothing, but a test that has real units needs it named.
		}
		if !slices.Contains(displayUnits, displayUnit) {
			displayUnits = append(displayUnits, displayUnit)
		}
	}
	return displayUnits
}
