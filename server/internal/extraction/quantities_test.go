package extraction

import "testing"

func TestReadsTwoUnitsAsOneRow(t *testing.T) {
	assertRows(t, `
		Total Cholesterol    总胆固醇    5.10 mmol/L    (<5.20)    197 mg/dL      (<201)
		CRP                  反应蛋白    <0.6 mg/L      (<5.0)     <0.06 mg/dL    (<0.5)`,
		"total_cholesterol 5.1 mmol/L [,5.2]",
		"crp <0.6 mg/L [,5]")
}

func TestReadsASecondUnitOnTheNextLine(t *testing.T) {
	assertRows(t, `
		Total Cholesterol    5.1    mmol/L    (<5.2)
		                     197    mg/dL     (<200)`,
		"total_cholesterol 5.1 mmol/L [,5.2]")
}

func TestTakesUnitsFromTheHeader(t *testing.T) {
	assertRows(t, `
		Test       mmol/L    mg/dL    Ref (mmol/L)    Ref (mg/dL)
		Glucose    5.0       90       3.9-6.0         70-108`,
		"glucose 5 mmol/L [3.9,6]")
}

func TestTakesTheUnitFromTheName(t *testing.T) {
	assertRows(t, `
		Glucose (mmol/L)    5.1    3.9-6.0
		Neutrophils %       55     40-70`,
		"glucose 5.1 mmol/L [3.9,6]",
		"neutrophils_percent 55 % [40,70]")
}

func TestTakesTheUnitFromTheRange(t *testing.T) {
	assertRows(t, `
		WBC Count    6.20    [4.0-10.0 X 10(9)/L]`,
		"white_cell_count 6.2 X 10(9)/L [4,10]")
}

func TestReadsPercentageAndCountAsTwoRows(t *testing.T) {
	assertRows(t, `
		Lymphocytes    31 %    1.9    x10^9/L    (1.0-4.0)`,
		"lymphocytes_percent 31 %",
		"lymphocytes_absolute 1.9 x10^9/L [1,4]")
}

func TestReadsBloodPressureAsTwoRows(t *testing.T) {
	assertRows(t, `
		Blood Pressure    128/82    mmHg    (<130/85)`,
		"systolic_blood_pressure 128 mmHg [,130]",
		"diastolic_blood_pressure 82 mmHg [,85]")
}

func TestReadsSeveralVitalsOnOneLine(t *testing.T) {
	assertRows(t, `
		Height: 170 cm    Weight: 65.5 kg    BMI: 22.7    Pulse 72 bpm`,
		"height 170 cm",
		"weight 65.5 kg",
		"bmi 22.7",
		"pulse_rate 72 bpm")
}

func TestResolvesSeparatorsByTheDocumentsOtherNumbers(t *testing.T) {
	assertRows(t, `
		Potassium           4,4        mmol/L    3,5 - 5,1
		Specific Gravity    1,025                1,005-1,030
		Platelets           250.000    /uL       150.000-400.000`,
		"potassium 4.4 mmol/L [3.5,5.1]",
		"urine_specific_gravity 1.025 [1.005,1.03]",
		"platelet_count 250000 /uL [150000,400000]")
}

func TestReadsFlagsInAnyPosition(t *testing.T) {
	assertRows(t, `
		   Potassium    H 5.6     mmol/L    3.5-5.1
		   Sodium       130L      mmol/L    135-145
		   ALT          45        U/L       <41        High
		*  Urea         8.0       mmol/L    2.8-7.7`,
		"potassium 5.6 mmol/L [3.5,5.1] high",
		"sodium 130 mmol/L [135,145] low",
		"alt 45 U/L [,41] high",
		"urea 8 mmol/L [2.8,7.7] abnormal")
}

func TestReadsAnIntervalAsAMicroscopyValue(t *testing.T) {
	assertRows(t, `
		Pus Cells    2 - 3    /HPF    0-5`,
		"urine_white_cells_per_hpf 2 - 3 /HPF [0,5]")
}

func TestReadsAWordRatherThanItsReference(t *testing.T) {
	assertRows(t, `
		Urine Protein    Trace           Negative
		HBsAg            Non Reactive    Non Reactive`,
		"urine_protein Trace",
		"hbsag Non Reactive")
}

func TestPrefersTheWordOfAQualitativeTestAndTheNumberOfAQuantitativeOne(t *testing.T) {
	assertRows(t, `
		Anti-HCV    0.08    S/CO    Non-reactive
		Anti-HBs    56      IU/L    Reactive`,
		"anti_hcv Non-reactive",
		"anti_hbs 56 IU/L")
}

func TestReadsATitre(t *testing.T) {
	assertRows(t, `
		EBV VCA IgA    <1:5    (<1:10)`,
		"ebv_vca_iga <1:5")
}

func TestGivesABracketedUnitToTheValueInItsBrackets(t *testing.T) {
	assertRows(t, `
		Neutrophils    3.10 (55.2%)    10^9/L    2.00 - 7.50 (40 - 75%)`,
		"neutrophils_absolute 3.1 10^9/L [2,7.5]",
		"neutrophils_percent 55.2 % [40,75]")
}

func TestMilligramsPercentIsNotMagnesium(t *testing.T) {
	assertRows(t, `
		Creatinine    0.9    mg%    0.7-1.3`,
		"creatinine 0.9 mg% [0.7,1.3]")
}

func TestNumberSignAfterValueIsIgnored(t *testing.T) {
	assertRows(t, `
		Creatinine    1.9#    mg/dL    0.6-1.2`,
		"creatinine 1.9 mg/dL [0.6,1.2]")
}

func TestGarbledExponentSelectsAbsoluteCount(t *testing.T) {
	assertRows(t, `
		Neutrophils    4.1    10■/L    2.0-7.0`,
		"neutrophils_absolute 4.1 10■/L [2,7] !uncertain_unit")
}
