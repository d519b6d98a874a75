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

func TestDoesNotTakeTheRangeOfTheNextRow(t *testing.T) {
	assertRows(t, `
		Height: 170 cm    Weight: 65.5 kg
		Anti-HBs          120 IU/L    (>10)`,
		"height 170 cm",
		"weight 65.5 kg",
		"anti_hbs 120 IU/L [10,]")
}

func TestReadsARangeUnderTheValueBesideADescription(t *testing.T) {
	assertRows(t, `
		Ferritin                                                  412 ug/L
		Ferritin is a protein which stores iron in your cells.    (Range: 30 - 400)`,
		"ferritin 412 ug/L [30,400]")
}
