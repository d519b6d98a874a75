package fhir

import (
	"slices"

	"terang/server/internal/report"
)

const bloodPressureLOINC = "85354-9"

type bloodPressurePart struct{ biomarkerCode, loincCode string }

var bloodPressureParts = []bloodPressurePart{
	{biomarkerCode: "systolic_blood_pressure", loincCode: "8480-6"},
	{biomarkerCode: "diastolic_blood_pressure", loincCode: "8462-4"},
}

func isBloodPressure(result report.Result) bool {
	return slices.ContainsFunc(bloodPressureParts, func(part bloodPressurePart) bool {
		return part.biomarkerCode == result.BiomarkerCode
	})
}

// buildBloodPressures pairs systolic and diastolic results in printed order. FHIR's vital signs profile requires
// one observation with both components.
func buildBloodPressures(results []report.Result) []observation {
	resultsByCode, pairCount := map[string][]report.Result{}, 0
	for _, result := range results {
		if isBloodPressure(result) {
			resultsByCode[result.BiomarkerCode] = append(resultsByCode[result.BiomarkerCode], result)
			pairCount = max(pairCount, len(resultsByCode[result.BiomarkerCode]))
		}
	}
	observations := make([]observation, pairCount)
	for index := range observations {
		observations[index] = buildBloodPressure(resultsByCode, index)
	}
	return observations
}

func buildBloodPressure(resultsByCode map[string][]report.Result, pairIndex int) observation {
	var pair []report.Result
	var components []component
	for _, part := range bloodPressureParts {
		if results := resultsByCode[part.biomarkerCode]; pairIndex < len(results) {
			pair = append(pair, results[pairIndex])
			components = append(components, buildComponent(results[pairIndex]))
		} else {
			components = append(components, component{
				Code:             newConcept(systemLOINC, part.loincCode),
				DataAbsentReason: new(newConcept(systemDataAbsentReason, "unknown")),
			})
		}
	}
	item := newObservation(pair...)
	item.Code, item.Components = newConcept(systemLOINC, bloodPressureLOINC), components
	item.Code.Text = "Blood pressure"
	return item
}
