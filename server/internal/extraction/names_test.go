package extraction

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/extraction/pagefixture"
)

func TestJoinsANameThatContinuesBelowTheValue(t *testing.T) {
	assertRows(t, `
		Mean Corpuscular    33    g/dL    32-36
		Haemoglobin
		Concentration`,
		"mchc 33 g/dL [32,36]")
}

func TestJoinsANameThatStartsAboveTheValue(t *testing.T) {
	assertRows(t, `
		HDL
		Cholesterol    1.2    mmol/L    >1.0`,
		"hdl_cholesterol 1.2 mmol/L [1,]")
}

func TestJoinsANameAroundACentredValue(t *testing.T) {
	assertRows(t, `
		Total Cholesterol / HDL<half>
		                           4.1    <4.5<half>
		Ratio`,
		"cholesterol_hdl_ratio 4.1 [,4.5]")
}

func TestReadsAValueLevelWithTheMethod(t *testing.T) {
	assertRows(t, `
		Creatinine
		(Enzymatic)    80    umol/L    60-110
		Urea
		(Urease)       4.2   mmol/L    2.8-7.7`,
		"creatinine 80 umol/L [60,110]",
		"urea 4.2 mmol/L [2.8,7.7]")
}

func TestDoesNotJoinAHeadingToTheFirstName(t *testing.T) {
	assertRows(t, `
		ALBUMIN AND CREATININE RATIO
		Urine Albumin    13.1    mg/L    <20`,
		"urine_albumin 13.1 mg/L [,20]")
}

func TestDoesNotJoinANoteToTheNameAbove(t *testing.T) {
	assertRows(t, `
		Chol/HDL Ratio    3.4    (<5.0)
		LDL: Optimal <2.6`,
		"cholesterol_hdl_ratio 3.4 [,5]")
}

func TestCompletesNamesFromTheirParent(t *testing.T) {
	assertRows(t, `
		Bilirubin
		  Total     14    umol/L    3-21
		  Direct    3     umol/L    0-5`,
		"bilirubin_total 14 umol/L [3,21]",
		"bilirubin_direct 3 umol/L [0,5]")
}

func TestTellsDigitsOfANameFromItsValue(t *testing.T) {
	assertRows(t, `
		CA 19-9 12 U/mL (<37)
		CA 125 15.2 U/mL (<35)
		Vitamin D 25 ng/mL (30-100)`,
		"ca_19_9 12 U/mL [,37]",
		"ca_125 15.2 U/mL [,35]",
		"vitamin_d_25_oh 25 ng/mL [30,100]")
}

func TestLeavesSalivaResultsUninterpreted(t *testing.T) {
	assertRows(t, `
		Salivary Hormones
		Cortisol        14     nmol/L    10-26
		Serum Hormones
		Testosterone    15     nmol/L    8-29`,
		"?Cortisol 14 nmol/L [10,26]",
		"testosterone_total 15 nmol/L [8,29]")
}

func TestLeavesUrineElectrolytesUninterpreted(t *testing.T) {
	assertRows(t, `
		24 Hour Urine
		Sodium    140    mmol/L    40-220`,
		"?Sodium 140 mmol/L [40,220]")
}

func TestLeavesAGenericNameOutsideUrinalysisUninterpreted(t *testing.T) {
	assertRows(t, `
		pH             7.40              7.35-7.45
		Bicarbonate    24      mmol/L    22-29`,
		"?pH 7.4 [7.35,7.45]",
		"bicarbonate 24 mmol/L [22,29]")
}

func TestLeavesAFractionOfABiomarkerUninterpreted(t *testing.T) {
	assertRows(t, `
		HDL % of total    25     %         >20
		LDL Small         150    nmol/L    <162`,
		"?HDL % of total 25 % [20,]",
		"?LDL Small 150 nmol/L [,162]")
}

func TestAppliesAStatedFastingStatusToGlucose(t *testing.T) {
	assertRows(t, `
		Glucose          5.5    mmol/L    3.9-6.0
		Specimen type    Fasting`,
		"glucose_fasting 5.5 mmol/L [3.9,6]")
}

func TestKeepsALabelledSpecimenUnderAPanelHeading(t *testing.T) {
	assertRows(t, `
		Sample Type: Saliva
		Adrenal Hormones
		Cortisol    14     nmol/L    7-30
		Sample Type: Serum
		TSH         2.1    mIU/L     0.4-4.0`,
		"?Cortisol 14 nmol/L [7,30]",
		"tsh 2.1 mIU/L [0.4,4]")
}

func TestDoesNotInterpretAVariantOfACatalogueTest(t *testing.T) {
	for _, name := range []string{"LDL-P", "Pre-Albumin", "Testosterone (DHT)", "Creatinine (Dialysate)", "eGFR African American"} {
		assertRows(t, name+"    25    mg/dL    20-40", "?"+name+" 25 mg/dL [20,40]")
	}
}

func TestDoesNotInterpretARatioAsItsAnalyte(t *testing.T) {
	assertRows(t, `
		Albumin    2.15    ratio    0-2.6`,
		"?Albumin 2.15 ratio [0,2.6]")
}

func TestReadsAnInitialismWithFullStopsBesideOtherWords(t *testing.T) {
	assertRows(t, `
		E.S.R. (Modified Westergren)    10    mm/h`,
		"esr 10 mm/h")
}

func TestReadsANameThatIsAlsoAUnit(t *testing.T) {
	assertRows(t, `
		% SATURATION    30    20-48 %`,
		"transferrin_saturation 30 % [20,48]")
}

func TestIgnoresAMethodInSmallPrintAfterTheName(t *testing.T) {
	pages := pagefixture.BuildPages("Platelets optical laser scatter    250    10^9/L")
	for index := 1; index <= 3; index++ {
		pages[0].Words[index].LayoutBox.Height *= 0.8
	}
	assert.Equal(t, []string{"platelet_count 250 10^9/L"}, describeRows(getExtractor().ExtractReport(pages)))
}

func TestMethodOrAdditiveAfterNameIsNeutral(t *testing.T) {
	assertRows(t, `
		Sodium, ISE Direct                  140    mmol/L
		Uric Acid Uricase                   5.1    mg/dL
		Glucose Fasting, Sodium Fluoride    90     mg/dL`,
		"sodium 140 mmol/L",
		"uric_acid 5.1 mg/dL",
		"glucose_fasting 90 mg/dL")
}

func TestFractionInParenthesesIsAnotherTest(t *testing.T) {
	assertRows(t, `
		Progesterone (17-OH)    0.8    ng/mL
		LDL (sd)                30     mg/dL
		Testosterone (Bio)      110    ng/dL
		Vitamin D (1,25)        44     pg/mL`,
		"?Progesterone (17-OH) 0.8 ng/mL",
		"?LDL (sd) 30 mg/dL",
		"?Testosterone (Bio) 110 ng/dL",
		"?Vitamin D (1,25) 44 pg/mL")
}

func TestNameInRunningLineFollowsUnknownUnit(t *testing.T) {
	assertRows(t, "Pulse 76 bpm, Temp 37.1 C, SpO2 98%", "pulse_rate 76 bpm", "oxygen_saturation 98 %")
}
