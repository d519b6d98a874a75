package fhir

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// oxygenSaturationLOINC is the code that FHIR's vital signs profile requires beside the one for pulse oximetry.
const oxygenSaturationLOINC = "2708-6"

var interpretationsByPrintedFlag = map[biomarker.PrintedFlag]string{
	biomarker.PrintedFlagLow: "L", biomarker.PrintedFlagHigh: "H", biomarker.PrintedFlagAbnormal: "A",
}

func buildObservations(results []report.Result) []observation {
	var observations []observation
	for _, result := range results {
		if !isBloodPressure(result) {
			item := newObservation(result)
			item.component = buildComponent(result)
			observations = append(observations, item)
		}
	}
	return append(observations, buildBloodPressures(results)...)
}

// newObservation returns the observation of one or more results, without a code or a value.
func newObservation(results ...report.Result) observation {
	item := observation{ResourceType: "Observation", ID: results[0].ID.String(), Status: "final"}
	if slices.ContainsFunc(results, report.Result.NeedsReview) {
		item.Status = "preliminary"
	}
	if marker := results[0].Biomarker; marker != nil {
		category := "laboratory"
		if marker.Specimen == biomarker.SpecimenBody {
			category = "vital-signs"
		}
		item.Categories = []codeableConcept{newConcept(systemObservationCategory, category)}
	}
	for _, result := range results {
		item.Notes = append(item.Notes, annotation{Text: describeProvenance(result)})
	}
	return item
}

func describeProvenance(result report.Result) string {
	value := biomarker.FormatMeasurement(result.Measurement)
	switch {
	case result.NeedsReview():
		return "Read from the report by software as " + value + ". Unconfirmed: it may have been misread."
	case result.IsEdited():
		return "Entered or edited by the patient as " + value + "."
	default:
		return "Read from the report by software as " + value + "."
	}
}

func buildComponent(result report.Result) component {
	item := component{
		Code: buildCode(result), ValueQuantity: buildQuantity(result, result.Measurement.Value, result.Measurement.Decimals),
	}
	if item.ValueQuantity == nil {
		item.ValueString = biomarker.FormatMeasurement(result.Measurement)
	}
	if code := selectInterpretation(result); code != "" {
		item.Interpretations = []codeableConcept{newConcept(systemInterpretation, code)}
	}
	if bounds := result.Interpretation.Range; !bounds.IsEmpty() {
		item.ReferenceRanges = []referenceRange{
			{Low: buildQuantity(result, bounds.Low, 0), High: buildQuantity(result, bounds.High, 0)},
		}
		if result.Interpretation.RangeSource == biomarker.RangeSourceCatalogue {
			item.ReferenceRanges[0].Text = "Terang’s general range for adults, not the laboratory’s"
		}
	}
	return item
}

func buildCode(result report.Result) codeableConcept {
	if result.Biomarker == nil {
		return codeableConcept{Text: cmp.Or(result.RawName, "Unnamed result")}
	}
	code := newConcept(systemLOINC, result.Biomarker.LOINC)
	code.Text = result.Biomarker.Name
	if result.BiomarkerCode == "oxygen_saturation" {
		code.Codings = append(code.Codings, coding{System: systemLOINC, Code: oxygenSaturationLOINC})
	}
	return code
}

// selectInterpretation falls back on the laboratory's own mark, and returns "" when there is none.
func selectInterpretation(result report.Result) string {
	switch flag := result.Interpretation.Flag; {
	case flag == biomarker.FlagNormal:
		return "N"
	case flag.IsOutOfRange() && result.Interpretation.IsQualitative:
		return "A"
	case flag == biomarker.FlagHigh:
		return "H"
	case flag == biomarker.FlagLow:
		return "L"
	default:
		return interpretationsByPrintedFlag[result.Measurement.PrintedFlag]
	}
}
