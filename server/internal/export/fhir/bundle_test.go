package fhir

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/account"
	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/test/reportfixture"
)

var reportDate = calendar.NewDate(2026, time.March, 5)

func encodeBundle(t *testing.T, reports ...report.Report) string {
	t.Helper()
	user := account.User{ID: uuid.UUID{1}, Profile: account.Profile{SexAtBirth: account.SexFemale}}
	encoded, err := json.Marshal(BuildBundle(user, reportfixture.BuildHistory(t, reports...), nil, reportDate))
	require.NoError(t, err)
	return string(encoded)
}

func convertRows(t *testing.T, rows ...report.Row) []observation {
	t.Helper()
	return buildObservations(reportfixture.BuildHistory(t, reportfixture.NewReport(reportDate, rows...)).Reports[0].Results)
}

func TestBundleLinksReportToObservationAndPatient(t *testing.T) {
	stored := reportfixture.NewReport(reportDate, reportfixture.NewRow("sodium", 147, "mmol/L", reportfixture.WithHighBound(145)))
	stored.ID, stored.Rows[0].ID = uuid.UUID{2}, uuid.UUID{3}

	assert.JSONEq(t, `{"resourceType": "Bundle", "type": "collection", "timestamp": "2026-03-05T00:00:00Z", "entry": [
		{"fullUrl": "urn:uuid:01000000-0000-0000-0000-000000000000", "resource": {
			"resourceType": "Patient", "id": "01000000-0000-0000-0000-000000000000", "gender": "female"}},
		{"fullUrl": "urn:uuid:03000000-0000-0000-0000-000000000000", "resource": {
			"resourceType": "Observation", "id": "03000000-0000-0000-0000-000000000000", "status": "final",
			"category": [{"coding": [{"system": "http://terminology.hl7.org/CodeSystem/observation-category",
				"code": "laboratory"}]}],
			"code": {"coding": [{"system": "http://loinc.org", "code": "2951-2"}], "text": "Sodium"},
			"subject": {"reference": "urn:uuid:01000000-0000-0000-0000-000000000000"}, "effectiveDateTime": "2026-03-05",
			"valueQuantity": {"value": 147, "unit": "mmol/L", "system": "http://unitsofmeasure.org", "code": "mmol/L"},
			"interpretation": [{"coding": [{"system": "http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation",
				"code": "H"}]}],
			"referenceRange": [{"high": {"value": 145, "unit": "mmol/L", "system": "http://unitsofmeasure.org",
				"code": "mmol/L"}}],
			"note": [{"text": "Read from the report by software as 147 mmol/L."}]}},
		{"fullUrl": "urn:uuid:02000000-0000-0000-0000-000000000000", "resource": {
			"resourceType": "DiagnosticReport", "id": "02000000-0000-0000-0000-000000000000", "status": "final",
			"code": {"coding": [{"system": "http://loinc.org", "code": "11502-2"}], "text": "Blood test"},
			"subject": {"reference": "urn:uuid:01000000-0000-0000-0000-000000000000"}, "effectiveDateTime": "2026-03-05",
			"result": [{"reference": "urn:uuid:03000000-0000-0000-0000-000000000000"}]}}
	]}`, encodeBundle(t, stored))
}

func TestBundleHasNoEmptyElement(t *testing.T) {
	failed := reportfixture.NewReport(reportDate)
	failed.Status, failed.Date, failed.Type = report.StatusFailed, nil, report.TypeOther
	sparse := reportfixture.NewReport(reportDate,
		reportfixture.NewRow("", 0, ""),
		reportfixture.NewTextRow("hbsag", "Reactive", ""),
		reportfixture.NewRow("diastolic_blood_pressure", 80, "mmHg"),
	)

	assert.NotRegexp(t, `null|""|\[\]|\{\}`, encodeBundle(t, failed, sparse))
}

func TestQuantityUsesUnitOfItsLOINCCodeWhenConvertible(t *testing.T) {
	trailingZero := reportfixture.NewRow("ldl_cholesterol", 3.1, "mmol/l")
	trailingZero.Measurement.Decimals = 2

	for expected, row := range map[quantity]report.Row{
		{"3.10", "mmol/L", systemUCUM, "mmol/L"}:  trailingZero,
		{"3.103", "mmol/L", systemUCUM, "mmol/L"}: reportfixture.NewRow("ldl_cholesterol", 120, "mg/dL"),
		{"2.5", "mIU/L", systemUCUM, "m[IU]/L"}:   reportfixture.NewRow("tsh", 2.5, "uIU/mL"),
		{Value: "12", Unit: "zorks"}:              reportfixture.NewRow("ldl_cholesterol", 12, "zorks"),
	} {
		assert.Equal(t, &expected, convertRows(t, row)[0].ValueQuantity)
	}
}

func TestAdverseQualitativeResultIsAbnormalText(t *testing.T) {
	item := convertRows(t, reportfixture.NewTextRow("hbsag", "Reactive", ""))[0]

	assert.Equal(t, "Reactive", item.ValueString)
	assert.Equal(t, []codeableConcept{newConcept(systemInterpretation, "A")}, item.Interpretations)
}

func TestUnconfirmedResultLeavesNothingFinal(t *testing.T) {
	encoded := encodeBundle(t, reportfixture.NewReport(reportDate,
		reportfixture.NewRow("sodium", 140, "mmol/L", reportfixture.WithPendingReview())))

	assert.Contains(t, encoded, `"preliminary"`)
	assert.NotContains(t, encoded, `"final"`)
}

func TestDefaultRangeIsAttributedToTerang(t *testing.T) {
	assert.Contains(t, convertRows(t, reportfixture.NewRow("sodium", 140, "mmol/L"))[0].ReferenceRanges[0].Text,
		"Terang’s general range")
}

func TestBloodPressureIsOneObservationWithTwoComponents(t *testing.T) {
	items := convertRows(t,
		reportfixture.NewRow("systolic_blood_pressure", 128, "mmHg"),
		reportfixture.NewRow("diastolic_blood_pressure", 82, "mmHg"))

	require.Len(t, items, 1)
	require.Len(t, items[0].Components, 2)
	assert.Equal(t, &quantity{"128", "mmHg", systemUCUM, "mm[Hg]"}, items[0].Components[0].ValueQuantity)
	assert.Equal(t, &quantity{"82", "mmHg", systemUCUM, "mm[Hg]"}, items[0].Components[1].ValueQuantity)
}
