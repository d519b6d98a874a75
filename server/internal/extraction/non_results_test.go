package extraction

import "testing"

func TestSkipsAnInterpretationTableWithTestsAsColumns(t *testing.T) {
	assertRows(t, `
		HbA1c       5.2    %

		Category    Fasting Glucose (mmol/L)    HbA1c (%)
		Normal      3.9 - 6.0                   < 5.7
		Diabetes    >= 7.0                      >= 6.5`,
		"hba1c 5.2 %")
}

func TestSkipsAnInterpretationTableWithTestsAsRows(t *testing.T) {
	assertRows(t, `
		Test               Result    Unit      Range
		Triglycerides      1.2       mmol/L    <1.7
		Analyte            Desirable    Borderline    High
		LDL Cholesterol    <3.4         3.4-4.0       >4.0`,
		"triglycerides 1.2 mmol/L [,1.7]")
}

func TestSkipsAListOfTargets(t *testing.T) {
	assertRows(t, `
		Triglycerides      1.2 mmol/L    <1.7
		Treatment targets
		LDL Cholesterol    < 1.8 mmol/L`,
		"triglycerides 1.2 mmol/L [,1.7]")
}

func TestSkipsFootnotes(t *testing.T) {
	assertRows(t, `
		Sodium    140    mmol/L    135-145

		Goals in diabetes: LDL Cholesterol < 2.6 mmol/L, HbA1c 7.0 %.
		Fasting glucose 7.0 mmol/L or higher on two days indicates diabetes.`,
		"sodium 140 mmol/L [135,145]")
}

func TestSkipsAThresholdInAShortSentence(t *testing.T) {
	assertRows(t, `
		HbA1c of 48 mmol/mol or above is diabetes.`)
}

func TestSkipsChartAxes(t *testing.T) {
	assertRows(t, `
		HbA1c
		7.0
		6.0
		5.0`)
}

func TestSkipsSpecimenDetailsInTheResultColumn(t *testing.T) {
	assertRows(t, `
		Sodium                140        mmol/L    135-145
		Specimen collected    08:45 h
		Lab No.               1234.5`,
		"sodium 140 mmol/L [135,145]")
}

func TestSkipsPlaceholders(t *testing.T) {
	assertRows(t, `
		Sodium           140        135-145 mmol/L
		Triglycerides    DNR        <1.7 mmol/L
		Urine Nitrite    Pending    Negative`,
		"sodium 140 mmol/L [135,145]")
}

func TestSkipsAnEmptyResultBesideItsReferenceWord(t *testing.T) {
	assertRows(t, `
		Urine Protein    Trace    Negative
		Urine Glucose             Negative`,
		"urine_protein Trace")
}

func TestSkipsMedicineDoses(t *testing.T) {
	assertRows(t, `
		Sodium    140    mmol/L    135-145
		Calcium 500 mg
		Insulin 10 mIU/L injection`,
		"sodium 140 mmol/L [135,145]")
}

func TestMergesARepeatedResultFromASummaryPage(t *testing.T) {
	assertRows(t, `
		LDL Cholesterol    4.1 mmol/L
		<page>
		LDL Cholesterol    4.1 H    mmol/L    <3.4`,
		"ldl_cholesterol 4.1 mmol/L [,3.4] high")
}

func TestSkipsExactValuesInAListOfGoals(t *testing.T) {
	assertRows(t, `
		Sodium    140    mmol/L    135-145
		Your goals for next year:
		Weight: 72 kg
		HbA1c: 6.0 %`,
		"sodium 140 mmol/L [135,145]")
}

func TestSkipsATableOfSerologyPatterns(t *testing.T) {
	assertRows(t, `
		HBsAg       Anti-HBc
		Negative    Negative
		Negative    Positive
		Positive    Positive`)
}

func TestSkipsAConversionTable(t *testing.T) {
	assertRows(t, `
		HbA1c        7.4 %

		HbA1c (%)    6    7    8    9    10`,
		"hba1c 7.4 %")
}

func TestSkipsAConversionFactor(t *testing.T) {
	assertRows(t, `
		Conversion: Testosterone 1 ng/mL = 3.47 nmol/L`)
}

func TestSkipsAListOfReferenceLimits(t *testing.T) {
	assertRows(t, `
		Test         Lower limit    Upper limit    Units     Turnaround
		Potassium    3.5            5.3            mmol/L    4 h`)
}

func TestThresholdInNoteIsNotResult(t *testing.T) {
	assertRows(t, `
		PSA    0.9    ng/mL    0.0-4.0
		PSA value 0.2 ng/mL or greater.`,
		"psa_total 0.9 ng/mL [0,4]")
}
