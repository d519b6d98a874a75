package extraction

import "testing"

func TestReadsUnitAndRangeBeforeTheValue(t *testing.T) {
	assertRows(t, `
		Test         Unit      Reference    Result
		Potassium    mmol/L    3.5 - 5.1    4.4
		CRP          mg/L      < 5.0        <0.6`,
		"potassium 4.4 mmol/L [3.5,5.1]",
		"crp <0.6 mg/L [,5]")
}

func TestInfersColumnsWithoutAHeader(t *testing.T) {
	assertRows(t, `
		Potassium    3.5 - 5.1    4.4     mmol/L
		CRP          < 5.0        <0.6    mg/L`,
		"potassium 4.4 mmol/L [3.5,5.1]",
		"crp <0.6 mg/L [,5]")
}

func TestReadsColumnsLeftOfTheName(t *testing.T) {
	assertRows(t, `
		Reference    Test      Result    Units
		135-145      Sodium    140       mmol/L`,
		"sodium 140 mmol/L [135,145]")
}

func TestReadsInRangeAndOutOfRangeColumns(t *testing.T) {
	assertRows(t, `
		Test Name    In Range    Out Of Range    Reference Range
		GLUCOSE                  105 H           65-99 mg/dL
		SODIUM       140                         135-146 mmol/L`,
		"glucose 105 mg/dL [65,99] high",
		"sodium 140 mmol/L [135,146]")
}

func TestReadsLowAndHighColumnsAsTheRange(t *testing.T) {
	assertRows(t, `
		Code    Test      Value    Low    High    Unit
		1001    Sodium    140      135    145     mmol/L
		1002    ALT       30              41      U/L`,
		"sodium 140 mmol/L [135,145]",
		"alt 30 U/L [,41]")
}

func TestSkipsSiteCodes(t *testing.T) {
	assertRows(t, `
		Sodium         02    140    mmol/L    134-144
		Eosinophils          02     %         0-6       01`,
		"sodium 140 mmol/L [134,144]",
		"eosinophils_percent 2 % [0,6]")
}

func TestTakesTheLatestColumnWhenItIsLast(t *testing.T) {
	assertRows(t, `
		Date      17/02/23    30/04/24    18/12/24    Reference    Units
		Sodium    133 L       136         144         (135-145)    mmol/L`,
		"sodium 144 mmol/L [135,145]")
}

func TestTakesTheLatestYearWhenItIsFirst(t *testing.T) {
	assertRows(t, `
		Test                 Unit      2026    2025    2024    Range
		Total Cholesterol    mmol/L    5.1     4.8     4.9     <5.2
		eGFR                 mL/min    88      >90     >90     >60`,
		"total_cholesterol 5.1 mmol/L [,5.2]",
		"egfr 88 mL/min [60,]")
}

func TestSkipsARowWithOnlyAnEarlierResult(t *testing.T) {
	assertRows(t, `
		Test         Previous    Current    Units     Range
		Sodium       138         141        mmol/L    135-145
		Potassium    4.0                    mmol/L    3.5-5.1`,
		"sodium 141 mmol/L [135,145]")
}

func TestCombinesHeaderLines(t *testing.T) {
	assertRows(t, `
		                              Latest results
		Collection date    18-May-24    19-Nov-25
		Request ID         1877727      1978881
		Specimen           Serum        Serum        Reference    Units
		Sodium             140          138          (135-145)    mmol/L`,
		"sodium 138 mmol/L [135,145]")
}

func TestDoesNotTakeLabelledDatesForAHeader(t *testing.T) {
	assertRows(t, `
		Ref by    Dr Example    Date      12/03/25
		Test      Result        Unit      Range
		Sodium    140           mmol/L    135-145`,
		"sodium 140 mmol/L [135,145]")
}

func TestKeepsTheHeaderOnLaterPages(t *testing.T) {
	assertRows(t, `
		Test         Current    Previous    Units     Range
		Sodium       141        138         mmol/L    135-145
		<page>
		Potassium    4.4        4.0         mmol/L    3.5-5.1`,
		"sodium 141 mmol/L [135,145]",
		"potassium 4.4 mmol/L [3.5,5.1]")
}

func TestKeepsTheLatestOfDatedRows(t *testing.T) {
	assertRows(t, `
		Date          Test     Result    Unit    Range
		12/03/2024    HbA1c    6.4       %       4.5-6.4
		15/09/2025    HbA1c    6.0       %       4.5-6.4`,
		"hba1c 6 % [4.5,6.4]")
}

func TestReadsATableWithOneColumnPerTest(t *testing.T) {
	assertRows(t, `
		Date          Weight (kg)    HbA1c (%)
		12/03/2024    70.1           6.1
		15/03/2025    68.0           5.8`,
		"weight 68 kg",
		"hba1c 5.8 %")
}

func TestReadsTablesSideBySideWithTheirOwnSections(t *testing.T) {
	assertRows(t, `
		BIOCHEMISTRY                               URINALYSIS
		Glucose       5.5    mmol/L    3.9-6.0     Glucose       Negative
		Creatinine    80     umol/L    60-110      Creatinine    12.1    mmol/L`,
		"glucose 5.5 mmol/L [3.9,6]",
		"creatinine 80 umol/L [60,110]",
		"urine_glucose Negative",
		"urine_creatinine 12.1 mmol/L")
}

func TestReadsADateThatSharesACellWithTheNextHeader(t *testing.T) {
	assertRows(t, `
		Test         17-Jun-25    11-Dec-24 Units
		Sodium             131          139 mmol/L
		Phosphate                      1.12 mmol/L`,
		"sodium 131 mmol/L")
}

func TestReadsResultsInLowNormalAndHighColumns(t *testing.T) {
	assertRows(t, `
		Test         Low    Normal    High    Flag    Reference
		Potassium    3.2                      L       3.5-5.1 mmol/L
		Glucose                       131     H       74-106 mg/dL`,
		"potassium 3.2 mmol/L [3.5,5.1] low",
		"glucose 131 mg/dL [74,106] high")
}

func TestReadsResultsInRiskColumnsBesideTheirCutOffs(t *testing.T) {
	assertRows(t, `
		                 Current                                                               Historical
		Test             Optimal    Moderate    High    Optimal    Moderate    High    Units   11/02/2021
		Triglycerides                           228     <150       150-199     >199    mg/dL   240
		ApoB                                            <90        90-119      >119    mg/dL   101`,
		"triglycerides 228 mg/dL [,150]")
}

func TestReadsAWrappedHeaderOverEarlierResults(t *testing.T) {
	for _, header := range []string{`
		                       Previous
		Test         Result    Result      Units`, `
		                       Previous<half>
		Test         Result                Units<half>
		                       Result`,
	} {
		assertRows(t, header+`
		Sodium       141       138         mmol/L
		Potassium              4.0         mmol/L`,
			"sodium 141 mmol/L")
	}
}

func TestReadsAValueWhoseNameIsLevelWithAnEarlierResult(t *testing.T) {
	assertRows(t, `
		Test                  Result    Range    Previous
		Cholesterol, Total                       188<half>
		                      207       <200<half>
		(mg/dL)                                  05/14/2021`,
		"total_cholesterol 207 mg/dL [,200]")
}

func TestLatestReferenceHeaderIsRangeColumn(t *testing.T) {
	assertRows(t, `
		Component    Latest Ref Rng & Units    3/4/2021    9/14/2022
		WBC          4.0 - 11.0 K/uL           5.2         6.1`,
		"white_cell_count 6.1 K/uL [4,11]")
}
