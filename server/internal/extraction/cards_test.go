package extraction

import "testing"

func TestReadsACardWithTheValueUnderItsTitle(t *testing.T) {
	assertRows(t, `
		Cholesterol, Total
		5.8 mmol/L    High
		Reference range: < 5.2 mmol/L`,
		"total_cholesterol 5.8 mmol/L [,5.2] high")
}

func TestReadsACardWithLabelledFields(t *testing.T) {
	assertRows(t, `
		HbA1c
		Reference Range:    4.5 - 6.4
		Previous result:    5.9
		Result:             6.1
		Units:              %`,
		"hba1c 6.1 % [4.5,6.4]")
}

func TestReadsACardWithItsOwnHeader(t *testing.T) {
	assertRows(t, `
		Creatinine
		Your Value    Standard Range
		88 umol/L     60 - 110 umol/L`,
		"creatinine 88 umol/L [60,110]")
}

func TestReadsComparatorAndWordValuesOnCards(t *testing.T) {
	assertRows(t, `
		eGFR
		Normal value: >60 mL/min/1.73m2
		Value
		>90

		Hepatitis B Surface Antigen
		Normal value: Non-reactive
		Value
		Reactive`,
		"egfr >90 mL/min/1.73m2 [60,]",
		"hbsag Reactive")
}

func TestReadsALabelledComparatorOnACard(t *testing.T) {
	assertRows(t, `
		eGFR
		Result: >90 mL/min    Ref: >60`,
		"egfr >90 mL/min [60,]")
}

func TestReadsAComparatorCentredOnItsTitleAndRange(t *testing.T) {
	assertRows(t, `
		eGFR<half>
		                           >90 mL/min<half>
		Reference range: > 60`,
		"egfr >90 mL/min [60,]")
}

func TestSkipsTheAxisOfAGauge(t *testing.T) {
	assertRows(t, `
		Sodium
		Normal range: 135 - 145 mmol/L
		           140
		    135           145`,
		"sodium 140 mmol/L [135,145]")
}

func TestReadsTheLabelledBandsOfAGauge(t *testing.T) {
	assertRows(t, `
		Potassium
		                                  4.4
		  <3.5     3.5 - 5.3     >5.3     mmol/L
		  Low       Optimal      High`,
		"potassium 4.4 mmol/L [3.5,5.3]")
}

func TestReadsAGridOfCards(t *testing.T) {
	assertRows(t, `
		Sodium           Potassium
		140 mmol/L       4.2 mmol/L
		Ref 135-145      Ref 3.5-5.1`,
		"sodium 140 mmol/L [135,145]",
		"potassium 4.2 mmol/L [3.5,5.1]")
}

func TestReadsTilesWithTheTitleUnderTheValue(t *testing.T) {
	assertRows(t, `
		5.4 mmol/L
		Glucose

		4.2 mmol/L
		Urea`,
		"glucose 5.4 mmol/L",
		"urea 4.2 mmol/L")
}

func TestDoesNotGiveAnEmptyCardTheNextCardsValue(t *testing.T) {
	assertRows(t, `
		Iron

		Zinc
		12 umol/L
		Reference range: 10 - 18`,
		"?Zinc 12 umol/L [10,18]")
}

func TestReadsOneResultPerRunningLine(t *testing.T) {
	assertRows(t, `
		1. Potassium: 5.6 mmol/L (ref 3.5-5.1) H
		2. eGFR: >90 mL/min/1.73m2 (>60)
		3. Vitamin B12 = 492 pmol/L, normal range 145-569`,
		"potassium 5.6 mmol/L [3.5,5.1] high",
		"egfr >90 mL/min/1.73m2 [60,]",
		"vitamin_b12 492 pmol/L [145,569]")
}

func TestReadsResultsThatWrapWithinAParagraph(t *testing.T) {
	assertRows(t, `
		Renal panel: Sodium 140 mmol/L (135-145); Potassium 4.1 mmol/L (3.5 -
		5.1); Chloride 100 mmol/L (96-108); Urea 4.2 mmol/L (2.8-7.7); Uric
		Acid 0.30 mmol/L (0.20-0.42).`,
		"sodium 140 mmol/L [135,145]",
		"potassium 4.1 mmol/L [3.5,5.1]",
		"chloride 100 mmol/L [96,108]",
		"urea 4.2 mmol/L [2.8,7.7]",
		"uric_acid 0.3 mmol/L [0.2,0.42]")
}

func TestReadsTheValueOverAGaugeBesideItsTitle(t *testing.T) {
	assertRows(t, `
		                      4.82
		TSH                                  0.4-2.5 mIU/L
		           0    0.4    2.5    6

		                 2.3
		Free T3                              2.5-3.9 pg/mL
		           0    2.5    3.9    6`,
		"tsh 4.82 mIU/L [0.4,2.5]",
		"free_t3 2.3 pg/mL [2.5,3.9]")
}

func TestSkipsTheVerticalAxisOfAChartBesideACard(t *testing.T) {
	assertRows(t, `
		Total Cholesterol      250
		231 mg/dL              200
		                       150
		                       100`,
		"total_cholesterol 231 mg/dL")
}

func TestKeepsResultsThatDescendInEqualSteps(t *testing.T) {
	assertRows(t, `
		ALP    80    U/L
		GGT    60    U/L
		ALT    40    U/L
		AST    20    U/L`,
		"alkaline_phosphatase 80 U/L", "ggt 60 U/L", "alt 40 U/L", "ast 20 U/L")
}

func TestReadsACardWithALabelledName(t *testing.T) {
	assertRows(t, `
		Test Name: Ferritin
		Result: 88 ng/mL
		Reference Range: 30-400

		Test Name: TSH
		Result: 2.2 mIU/L
		Reference Range: 0.4-4.0`,
		"ferritin 88 ng/mL [30,400]",
		"tsh 2.2 mIU/L [0.4,4]")
}
