package extraction

import "testing"

func TestUrinePanelEndsWithItsIndentation(t *testing.T) {
	assertRows(t, `
		URINALYSIS
		  KETONES     TRACE
		CORTISOL      12.1     mcg/dL`,
		"urine_ketones TRACE",
		"cortisol 12.1 mcg/dL")
}

func TestSymbolAfterNameStatesSpecimen(t *testing.T) {
	assertRows(t, `
		Hemoglobin A1c, B        5.3    %
		Creatinine, Random, U    88     mg/dL
		Potassium (U)            5.1    mmol/L`,
		"hba1c 5.3 %",
		"urine_creatinine 88 mg/dL",
		"?Potassium (U) 5.1 mmol/L")
}

func TestBloodFilmRemarkIsNotUrineTest(t *testing.T) {
	assertRows(t, `
		Hemoglobin    13.1      g/dL
		WBCs          Normal`,
		"haemoglobin 13.1 g/dL",
		"?WBCs Normal")
}
