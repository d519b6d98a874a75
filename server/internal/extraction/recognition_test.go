package extraction

import "testing"

func TestRepairsMisreadNamesAndUnits(t *testing.T) {
	assertRecognizedRows(t, `
		Creatlnine    80     pmol/L    60-110
		Platelets     250    x10%L     150-400
		HbAlc         5.4    Yo        4.5-6.4`,
		"creatinine 80 umol/L [60,110]",
		"platelet_count 250 10^9/L [150,400]",
		"hba1c 5.4 % [4.5,6.4]")
}

func TestProposesAMissingUnitForReview(t *testing.T) {
	assertRecognizedRows(t, `
		Glucose    90    70-108`,
		"glucose 90 mg/dL [70,108] !uncertain_unit")
}

func TestReviewsAnUncertainValueOrRange(t *testing.T) {
	assertRecognizedRows(t, `
		Sodium       140¿    mmol/L    135-145
		Potassium    4.4     mmol/L    3.5-5.1¿`,
		"sodium 140 mmol/L [135,145] !uncertain_reading",
		"potassium 4.4 mmol/L [3.5,5.1] !uncertain_reading")
}

func TestIgnoresChineseThatIsReadAsLatin(t *testing.T) {
	assertRecognizedRows(t, `
		Sodium ABE¿          140    mmol/L    135-145
		Chloride      Ca     101    mmol/L    96-108
		Urea          4¿     4.2    mmol/L    2.8-7.7`,
		"sodium 140 mmol/L [135,145]",
		"chloride 101 mmol/L [96,108]",
		"urea 4.2 mmol/L [2.8,7.7]")
}

func TestProposesTheDecimalPointOfAnImpossibleValue(t *testing.T) {
	assertRecognizedRows(t, `
		Potassium    41    mmol/L    3.5-5.1`,
		"potassium 4.1 mmol/L [3.5,5.1] !uncertain_reading")
}

func TestKeepsAPossibleValueThatMayLackADecimalPoint(t *testing.T) {
	assertRecognizedRows(t, `
		Glucose    44    mmol/L    3.9-6.0`,
		"glucose 44 mmol/L [3.9,6] !uncertain_reading")
}

func TestProposesTheDecimalPointsOfARange(t *testing.T) {
	assertRecognizedRows(t, `
		Potassium    4.1    mmol/L    35-51`,
		"potassium 4.1 mmol/L [3.5,5.1] !uncertain_reading")
}

func TestReviewsAnOutOfRangeValueThatTheLaboratoryDidNotFlag(t *testing.T) {
	assertRecognizedRows(t, `
		ALT       45 H    U/L       <41
		Sodium    148     mmol/L    135-145`,
		"alt 45 U/L [,41] high",
		"sodium 148 mmol/L [135,145] !flag_conflict")
}

func TestProposesAnAbbreviationWithOneMisreadCapital(t *testing.T) {
	assertRecognizedRows(t, `
		LOL Cholesterol    2.9    mmol/L    <3.4`,
		"ldl_cholesterol 2.9 mmol/L [,3.4] !uncertain_name")
}

func TestProposesARangeThatLostItsDash(t *testing.T) {
	assertRecognizedRows(t, `
		Test      Result    Unit      Range
		Sodium    140       mmol/L    135 = 145`,
		"sodium 140 mmol/L [135,145] !uncertain_reading")
}

func TestIgnoresNoiseBesideThePage(t *testing.T) {
	assertRecognizedRows(t, `
		          Gamma Glutamyl    30    IU/L    8-61
		pa¿       Transferase`,
		"ggt 30 IU/L [8,61]")
}

func TestReviewsACumulativeTableWithAnUnreadableDate(t *testing.T) {
	assertRecognizedRows(t, `
		Date         17/02/23    30/04/24    oBRzr¿    Reference    Units
		Sodium       139         136         144       (135-145)    mmol/L
		Potassium    3.9         4.0         4.2       (3.5-5.1)    mmol/L`,
		"sodium 136 mmol/L [135,145] !multiple_values",
		"potassium 4 mmol/L [3.5,5.1] !multiple_values")
}

func TestPrefersTheLegiblePrintingOfAUnit(t *testing.T) {
	assertRecognizedRows(t, `
		Ferritin
		187 jig¿
		(ref30-400) ug/L`,
		"ferritin 187 ug/L [30,400]")
}

func TestDoesNotGiveAnUnreadableValueTheNextRowsValue(t *testing.T) {
	assertRecognizedRows(t, `
		Monocytes    s¿    2-10    %
		€0S¿         2     1-6     %`)
}

func TestSkipsAnArrowThatIsReadAsADigit(t *testing.T) {
	assertRecognizedRows(t, `
		Platelets    1.3¿ 1    lakh/ cumm    1.5-4.1`,
		"platelet_count 1.3 lakh/cumm [1.5,4.1] !uncertain_reading")
}

func TestIgnoresChineseThatIsReadAsANumberOrAName(t *testing.T) {
	assertRecognizedRows(t, `
		HDL Cholesterol    785¿ SE BB    1.56 mmol/L    (>1.00)
		Triglycerides      Homa¿         1.6 mmol/L     (<1.7)`,
		"hdl_cholesterol 1.56 mmol/L [1,]",
		"triglycerides 1.6 mmol/L [,1.7]")
}

func TestReadsAValueLevelWithAMisreadTranslation(t *testing.T) {
	assertRecognizedRows(t, `
		ALT<half>
		BACAR    30    U/L    <41`,
		"alt 30 U/L [,41]")
}

func TestRepairsAUnitInsideTheName(t *testing.T) {
	assertRecognizedRows(t, `
		Body Mass Index (kg/m?)    22.5`,
		"bmi 22.5 kg/m2")
}

func TestReadsA1cWithItsDigitMisread(t *testing.T) {
	assertRecognizedRows(t, `
		Hemoglobin Alc    5.4    %`,
		"hba1c 5.4 %")
}

func TestIgnoresAGaugeThatIsReadAsAName(t *testing.T) {
	assertRecognizedRows(t, `
		eGFR              Cl oo¿
		Reference: >60               >90 mL/min/1.73m?2¿`,
		"egfr >90 mL/min/1.73m2 [60,]")
}
