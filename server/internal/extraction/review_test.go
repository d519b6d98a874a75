package extraction

import "testing"

func TestReviewsAnImplausibleValue(t *testing.T) {
	assertRows(t, `
		Potassium    44    mmol/L`,
		"potassium 44 mmol/L !implausible_value")
}

func TestReviewsAFlagThatContradictsTheRange(t *testing.T) {
	assertRows(t, `
		Potassium    4.4 H    mmol/L    3.5-5.1`,
		"potassium 4.4 mmol/L [3.5,5.1] high !flag_conflict")
}

func TestAcceptsAFlagOnAStrictBound(t *testing.T) {
	assertRows(t, `
		Total Cholesterol    5.2 H    mmol/L    <5.2`,
		"total_cholesterol 5.2 mmol/L [,5.2] high")
}

func TestReviewsARangeFarFromTheCatalogues(t *testing.T) {
	assertRows(t, `
		Urea    25    mmol/L    17-46`,
		"urea 25 mmol/L [17,46] !unusual_range")
}

func TestReviewsTwoValuesWithoutAHeader(t *testing.T) {
	assertRows(t, `
		Sodium    138    141    mmol/L    135-145`,
		"sodium 141 mmol/L [135,145] !multiple_values")
}

func TestReviewsTwoUnitsThatDisagree(t *testing.T) {
	assertRows(t, `
		Glucose    5.0 mmol/L    120 mg/dL`,
		"glucose 5 mmol/L !multiple_values")
}

func TestReviewsOneBiomarkerWithTwoValues(t *testing.T) {
	assertRows(t, `
		Sodium    138    mmol/L
		Sodium    141    mmol/L`,
		"sodium 138 mmol/L !conflicting_duplicate",
		"sodium 141 mmol/L !conflicting_duplicate")
}

func TestReviewsAUnitThatTheBiomarkerLacks(t *testing.T) {
	assertRows(t, `
		Sodium    140    mg/L`,
		"sodium 140 mg/L !uncertain_unit")
}

func TestReviewsANameWithAnUnknownWord(t *testing.T) {
	assertRows(t, `
		Ferritin Zeta    70    ug/L    30-400`,
		"ferritin 70 ug/L [30,400] !uncertain_name")
}

func TestReviewsANameWithAModifierOnTheNextLine(t *testing.T) {
	assertRows(t, `
		Calcium    1.2    mmol/L
		(Ionised)`,
		"calcium 1.2 mmol/L !uncertain_name")
}

func TestReviewsAValueInASentence(t *testing.T) {
	assertRows(t, `
		We found that your HbA1c was 6.1 % at your clinic visit today.`,
		"hba1c 6.1 % !uncertain_reading")
}

func TestReviewsFreeTextInTheResultColumn(t *testing.T) {
	assertRows(t, `
		Test              Result             Reference
		Urine Crystals    Calcium oxalate    Nil`,
		"urine_crystals Calcium oxalate !implausible_value")
}

func TestReviewsANegativeWordBesideAReactiveIndex(t *testing.T) {
	assertRows(t, `
		HBsAg    250.3    S/CO    Non-reactive`,
		"hbsag Non-reactive !multiple_values")
}

func TestReviewsAResultFromAnEarlierVisit(t *testing.T) {
	for date, expected := range map[string]string{
		"Jan 2024":   "hba1c 7.1 % !uncertain_reading",
		"12/04/2025": "hba1c 7.1 % !uncertain_reading",
		"13/04/2025": "hba1c 7.1 %",
	} {
		assertRows(t, `
			Date: 14/05/2025
			Sodium 140 mmol/L
			HbA1c 7.1 % (`+date+`)`,
			"sodium 140 mmol/L", expected)
	}
}

func TestDoesNotDateAResultByTheDateOfItsPreviousValue(t *testing.T) {
	assertRows(t, `
		Collected: 14/05/2025
		Test      Result      Previous Result and Date    Units
		Sodium    140                                     mmol/L
		CRP       3           <1          13/02/2024      mg/L
		HBsAg     Negative    Negative    13/02/2024`,
		"sodium 140 mmol/L", "crp 3 mg/L", "hbsag Negative")
}

func TestAcceptsAResultHeadedByTheYearOfTheReport(t *testing.T) {
	assertRows(t, `
		Date: 14/05/2025
		Weight: 70 kg
		Test     Unit    2025    2024
		HbA1c    %       6.2     6.0`,
		"weight 70 kg", "hba1c 6.2 %")
}

func TestIntervalAsValueOfBloodTestNeedsReview(t *testing.T) {
	assertRows(t, `
		Test    Result
		WBC     4.0 - 11.0 K/uL`,
		"white_cell_count 4.0 - 11.0 K/uL !implausible_value")
}
