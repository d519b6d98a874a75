package extraction

import "testing"

func TestReadsBandsAroundACentredNameAndMethod(t *testing.T) {
	assertRows(t, `
		Test               Result    Unit     Range

		                                      Normal: 70-99<half>
		Glucose Fasting<half>
		                   104       mg/dL    Impaired tolerance: 100-125<half>
		(Hexokinase)<half>
		                                      Diabetes: >=126`,
		"glucose_fasting 104 mg/dL [70,99]")
}

func TestDividesBottomAlignedBandsWithoutPadding(t *testing.T) {
	assertRows(t, `
		Sex: Male
		Test             Result    Unit     Range
		                                    Desirable: <200
		Cholesterol      176       mg/dL    High: >=200
		                                    Normal: <150
		                                    Borderline: 150-199
		Triglycerides    201       mg/dL    High: >=200
		                                    Male: 3.5-7.2
		Uric Acid        6.1       mg/dL    Female: 2.6-6.0`,
		"total_cholesterol 176 mg/dL [,200]",
		"triglycerides 201 mg/dL [,150]",
		"uric_acid 6.1 mg/dL [3.5,7.2]")
}

func TestReadsBandLabelsOverTheirRanges(t *testing.T) {
	assertRows(t, `
		Triglycerides    140    mg/dL    Desirable
		                                 <150
		                                 Borderline
		                                 150-199`,
		"triglycerides 140 mg/dL [,150]")
}

func TestDoesNotLabelABandWithTheFlagOfTheValue(t *testing.T) {
	assertRows(t, `
		Chol/HDL Ratio    3.1 Low    3.3 - 4.4
		                             Low Risk
		                             4.5 - 7.0
		                             Average Risk`,
		"cholesterol_hdl_ratio 3.1 [3.3,4.4] low")
}

func TestSelectsTheBandOfThePrintedAge(t *testing.T) {
	for subject, expected := range map[string]string{
		"Age: 49":         "psa_total 1.2 ng/mL [0,2.5]",
		"Sex/Age: M / 50": "psa_total 1.2 ng/mL [0,3.5]",
		"DOB: 14/03/1970    Collected: 13/03/2020": "psa_total 1.2 ng/mL [0,2.5]",
		"Age: 60 years": "psa_total 1.2 ng/mL",
		"Age: 45 days":  "psa_total 1.2 ng/mL",
	} {
		assertRows(t, subject+`
			PSA    1.2    ng/mL    40-49 yrs: 0-2.5
			                       50-59 yrs: 0-3.5`,
			expected)
	}
}

func TestSelectsTheAdultBandFromAgeEighteen(t *testing.T) {
	for subject, expected := range map[string]string{
		"Age: 17": "alkaline_phosphatase 150 U/L [100,335]",
		"Age: 18": "alkaline_phosphatase 150 U/L [35,104]",
	} {
		assertRows(t, subject+`
			ALP    150    U/L    Adults: 35 - 104
			                     Children: 100 - 335`,
			expected)
	}
}

func TestSelectsTheBandThatTheNameRepeats(t *testing.T) {
	assertRows(t, `
		Glucose (Random)    5.5    mmol/L    Fasting: 3.9-6.0
		                                     Random: 3.9-7.7`,
		"glucose 5.5 mmol/L [3.9,7.7]")
}

func TestPrefersTheStandardRangeToAnOptimalRange(t *testing.T) {
	assertRows(t, `
		Test    Result    Optimal Range    Standard Range    Units
		BUN     14        10 - 16          7 - 25            mg/dL`,
		"urea_nitrogen 14 mg/dL [7,25]")
}

func TestSkipsTheBracketedRangeOfASecondUnit(t *testing.T) {
	assertRows(t, `
		Glucose    5.4 (97)    mmol/L (mg/dL)    3.9 - 6.1 (70 - 110)`,
		"glucose 5.4 mmol/L [3.9,6.1]")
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

func TestOmitsARangeThatDependsOnAnUnstatedCondition(t *testing.T) {
	assertRows(t, `
		FSH    5.2    IU/L     Follicular: 3.5-12.5
		                       Luteal: 1.7-7.7
		PSA    1.2    ng/mL    40-49 yrs: 0-2.5
		                       50-59 yrs: 0-3.5`,
		"fsh 5.2 IU/L",
		"psa_total 1.2 ng/mL")
}
