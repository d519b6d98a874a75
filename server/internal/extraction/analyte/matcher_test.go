package analyte

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
)

func loadCatalogue(t *testing.T) *biomarker.Catalogue {
	t.Helper()
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(t, err)
	return catalogue
}

func listCodes(match Match) []string {
	var codes []string
	for _, marker := range match.Candidates {
		codes = append(codes, marker.Code)
	}
	return codes
}

func TestEveryAliasMatchesItsBiomarker(t *testing.T) {
	catalogue := loadCatalogue(t)
	matcher := NewMatcher(catalogue)
	for _, marker := range catalogue.ListBiomarkers() {
		for _, alias := range marker.Aliases {
			assert.Contains(t, listCodes(matcher.MatchName(alias, false)), marker.Code, alias)
		}
	}
}

func TestMatchNameAcceptsVariantsOfAliases(t *testing.T) {
	matcher := NewMatcher(loadCatalogue(t))
	for text, expectedCode := range map[string]string{
		"Cholesterol LDL, Calc":           "ldl_cholesterol",
		"S. Uric Acid":                    "uric_acid",
		"TSH w/reflex to FT4":             "tsh",
		"B-MCV":                           "mcv",
		"fP-Glucose":                      "glucose_fasting",
		"U-Glucose":                       "urine_glucose",
		"S.G.P.T.":                        "alt",
		"SGOT/AST":                        "ast",
		"ALT (with PLP)":                  "alt",
		"Glycosylated Haemoglobin - A1c":  "hba1c",
		"Cholesterol : HDL":               "cholesterol_hdl_ratio",
		"Cholesterol, HDL":                "hdl_cholesterol",
		"Non HDL Cholesterol":             "non_hdl_cholesterol",
		"Glucose (Fasting), plasma":       "glucose_fasting",
		"Bilirubin (Direct)":              "bilirubin_direct",
		"Creatinine (Urine)":              "urine_creatinine",
		"Serum Creatinine":                "creatinine",
		"LYM#":                            "lymphocytes_absolute",
		"Total Cholesterol 总胆固醇":          "total_cholesterol",
		"Thyroxine (T4) Free, serum":      "free_t4",
		"Prostate Specific Ag (Total)":    "psa_total",
		"Mean Corp.Hemo.Conc (MCHC)":      "mchc",
		"Hepatitis B Surface Ab, Quant":   "anti_hbs",
		"Erythrocytes Sedimentation Rate": "esr",
	} {
		assert.Equal(t, []string{expectedCode}, listCodes(matcher.MatchName(text, false)), text)
	}
}

func TestMatchNameRejectsOtherTestsThatContainAnAlias(t *testing.T) {
	matcher := NewMatcher(loadCatalogue(t))
	for _, text := range []string{
		"HDL/LDL Ratio", "Triglyceride/HDL", "Small dense LDL", "Haemoglobin A2", "Magnesium, RBC", "Calcium (Ionised)",
		"Creatinine Clearance", "Reverse T3", "Hepatitis A IgM", "Glucose (1 hr)", "1,25-Dihydroxy Vitamin D", "Urine Sodium",
		"Salivary Cortisol", "DHEA", "Ideal Weight", "Colour Vision", "Atypical Lymphocytes",
	} {
		assert.Empty(t, listCodes(matcher.MatchName(text, false)), text)
	}
}

func TestMatchNameRatesUnknownWordsAsPartial(t *testing.T) {
	assert.Equal(t, QualityPartial, NewMatcher(loadCatalogue(t)).MatchName("Ferritin Zeta", false).Quality)
}

func TestMatchNameCorrectsSpellingOnlyAfterOCR(t *testing.T) {
	matcher := NewMatcher(loadCatalogue(t))
	for text, expectedCode := range map[string]string{
		"HbAlc": "hba1c", "Potassiurn": "potassium", "Ferrltin": "ferritin", "Chiorlde": "chloride", "Sodiun": "sodium",
	} {
		assert.Equal(t, []string{expectedCode}, listCodes(matcher.MatchName(text, true)), text)
		assert.Empty(t, listCodes(matcher.MatchName(text, false)), text)
	}
}
