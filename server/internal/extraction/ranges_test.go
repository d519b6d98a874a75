package extraction

import "testing"

func TestReadsARangeOnTheNextLine(t *testing.T) {
	assertRows(t, `
		Triglycerides    1.2    mmol/L
		                 (<1.7)
		LDL Cholesterol  2.9    mmol/L
		  Reference range: <3.4`,
		"triglycerides 1.2 mmol/L [,1.7]",
		"ldl_cholesterol 2.9 mmol/L [,3.4]")
}

func TestReadsARangeLevelWithTheNameUnderItsValue(t *testing.T) {
	assertRows(t, `
		          28 U/L
		ALT       <41
		          34 U/L
		AST       10 - 40`,
		"alt 28 U/L [,41]",
		"ast 34 U/L [10,40]")
}

func TestReadsARangeUnderTheValueBesideATranslation(t *testing.T) {
	assertRows(t, `
		Sodium    140 mmol/L
		钠         (135-145)`,
		"sodium 140 mmol/L [135,145]")
}

func TestSelectsTheRangeOfThePrintedSex(t *testing.T) {
	assertRows(t, `
		Age/Sex: 45 Yrs / Female
		Haemoglobin    12.2    g/dL     Male: 13 - 17
		                                Female: 12 - 15
		Uric Acid      5.0     mg/dL    M 3.5-7.2 F 2.6-6.0`,
		"haemoglobin 12.2 g/dL [12,15]",
		"uric_acid 5 mg/dL [2.6,6]")
}

func TestOmitsARangeSplitBySexWhenNoSexIsPrinted(t *testing.T) {
	assertRows(t, `
		Uric Acid    5.0    mg/dL    M 3.5-7.2 F 2.6-6.0`,
		"uric_acid 5 mg/dL")
}

func TestMergesAcceptableBands(t *testing.T) {
	assertRows(t, `
		LDL Cholesterol    2.9    mmol/L    <2.6 optimal / 2.6-3.3 desirable / 3.4-4.0 borderline`,
		"ldl_cholesterol 2.9 mmol/L [,3.3]")
}

func TestReadsBandsOnTheLinesBelow(t *testing.T) {
	assertRows(t, `
		Vitamin D       18    ng/mL    Deficient: <20
		Method: CLIA                   Insufficient: 20-29
		                               Sufficient: 30-100`,
		"vitamin_d_25_oh 18 ng/mL [30,100]")
}

func TestReadsBandsCentredOnTheirRow(t *testing.T) {
	assertRows(t, `
		HDL Cholesterol      1.2    mmol/L    >1.0 Desirable

		                                      <5.2 Desirable
		Total Cholesterol    5.5    mmol/L    5.2 - 6.1 Borderline
		                                      >6.1 High`,
		"hdl_cholesterol 1.2 mmol/L [1,]",
		"total_cholesterol 5.5 mmol/L [,5.2]")
}

func TestReadsBandsWithColumnsOfTheirOwn(t *testing.T) {
	assertRows(t, `
		Test               Result    Optimal    Moderate    High    Units
		HDL Cholesterol    50        >=40       N/A         <40     mg/dL`,
		"hdl_cholesterol 50 mg/dL [40,]")
}

func TestOmitsARangeThatDependsOnCycleOrAge(t *testing.T) {
	assertRows(t, `
		FSH    5.2    IU/L     Follicular: 3.5-12.5
		                       Luteal: 1.7-7.7
		PSA    1.2    ng/mL    40-49 yrs: 0-2.5
		                       50-59 yrs: 0-3.5`,
		"fsh 5.2 IU/L",
		"psa_total 1.2 ng/mL")
}

func TestDoesNotTakeTheRangeOfTheNextRow(t *testing.T) {
	assertRows(t, `
		Height: 170 cm    Weight: 65.5 kg
		Anti-HBs          120 IU/L    (>10)`,
		"height 170 cm",
		"weight 65.5 kg",
		"anti_hbs 120 IU/L [10,]")
}
