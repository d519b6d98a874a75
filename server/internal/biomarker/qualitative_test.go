package biomarker

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertQualitativeOutcome(t *testing.T, textsByCode map[string][]string, expectedFlag Flag, expectedAttention bool) {
	t.Helper()
	for code, texts := range textsByCode {
		for _, text := range texts {
			actual := interpretMeasurement(t, code, Measurement{ValueText: text})
			assert.Equal(t, expectedFlag, actual.Flag, "%s %q", code, text)
			assert.Equal(t, expectedAttention, actual.NeedsAttention, "%s %q", code, text)
		}
	}
}

func TestExpectedQualitativeResultIsNormal(t *testing.T) {
	assertQualitativeOutcome(t, map[string][]string{
		"hbsag": {
			"Non-reactive", "NON REACTIVE", "Nonreactive", "Non – Reactive", "Not detected", "-ve", "Negative (0.21)",
		},
		"anti_hbs":                       {"Reactive", "Positive", "Immune"},
		"anti_hav_igg":                   {"Reactive", "Non-reactive"},
		"urine_colour":                   {"Pale yellow", "Straw"},
		"urine_urobilinogen":             {"Normal", "Trace"},
		"urine_casts":                    {"Nil", "Not seen"},
		"urine_epithelial_cells_per_hpf": {"Few", "Occasional"},
	}, FlagNormal, false)
}

func TestAdverseQualitativeResultIsHigh(t *testing.T) {
	assertQualitativeOutcome(t, map[string][]string{
		"hbsag":               {"Reactive", "REACTIVE*", "Weakly reactive", "Detected", "Reactive 250.3", "Reactive, see note"},
		"hiv_ag_ab":           {"Reactive"},
		"faecal_occult_blood": {"Positive", "+ve"},
		"urine_protein":       {"Trace", "+", "2+", "Positive (++)", "2+ (100 mg/dL)"},
		"urine_appearance":    {"Turbid"},
		"urine_bacteria":      {"Many"},
		"rheumatoid_factor":   {"Positive"},
	}, FlagHigh, true)
}

func TestMissingImmunityIsLow(t *testing.T) {
	assertQualitativeOutcome(t, map[string][]string{
		"anti_hbs":    {"Non-reactive", "Not immune"},
		"rubella_igg": {"Non-immune"},
	}, FlagLow, true)
}

func TestPossiblyAdverseResultNeedsAttentionWithoutFlag(t *testing.T) {
	assertQualitativeOutcome(t, map[string][]string{
		"anti_hcv":      {"Equivocal", "Indeterminate", "Borderline (repeat advised)"},
		"hs_troponin_t": {"Positive"},
	}, FlagUnknown, true)
}

func TestTextWithoutMeaningForBiomarkerIsUnflagged(t *testing.T) {
	assertQualitativeOutcome(t, map[string][]string{
		"hbsag":        {"Yellow", "Pending", "Negative, repeat reactive"},
		"urine_colour": {"Negative"},
		"glucose":      {"Negative"},
	}, FlagUnknown, false)
}

func TestIsPositiveIsIndependentOfFlag(t *testing.T) {
	for _, code := range []string{"hbsag", "anti_hbs", "anti_hav_igg"} {
		assert.True(t, interpretMeasurement(t, code, Measurement{ValueText: "Reactive"}).IsPositive, code)
		assert.False(t, interpretMeasurement(t, code, Measurement{ValueText: "Non-reactive"}).IsPositive, code)
	}
}

func TestIsQualitativeValueMatchesWholeText(t *testing.T) {
	for _, text := range []string{"Negative", "Non-reactive", "Trace", "2+", "Positive 1+", "Pale yellow", "Not seen"} {
		assert.True(t, IsQualitativeValue(text), text)
	}
	for _, text := range []string{"", "-", "5", "5+", "Not", "Negative 01", "Positive (Negative)", "C-reactive", "Red cells"} {
		assert.False(t, IsQualitativeValue(text), text)
	}
}

func TestAcceptsQualitativeValueDistinguishesUrineFromBlood(t *testing.T) {
	assert.True(t, findTestBiomarker(t, "urine_glucose").AcceptsQualitativeValue("Negative"))
	assert.False(t, findTestBiomarker(t, "glucose").AcceptsQualitativeValue("Negative"))
}

func TestSignalRatioWithoutRangeNeedsAttentionFromCutOff(t *testing.T) {
	for value, expected := range map[float64]bool{0.99: false, 1: true, 250: true} {
		assert.Equal(t, expected, interpretMeasurement(t, "hbsag", buildMeasurement(value, "S/CO")).NeedsAttention, value)
	}
}

func TestReactiveTitreWithoutRangeNeedsAttention(t *testing.T) {
	for _, code := range []string{"syphilis_rpr", "ebv_vca_iga"} {
		assert.True(t, interpretMeasurement(t, code, Measurement{ValueText: "1:40"}).NeedsAttention, code)
		assert.False(t, interpretMeasurement(t, code, Measurement{ValueText: "<1:5"}).NeedsAttention, code)
	}
}
