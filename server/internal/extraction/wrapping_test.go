package extraction

import "testing"

func TestBandLabelWrapsOverItsRange(t *testing.T) {
	assertRows(t, `
		Test               Result    Unit     Reference
		HDL Cholesterol    44        mg/dL    Major risk factor for heart
		                                      disease: < 40
		                                      Negative risk factor for heart
		                                      disease: >= 60`,
		"hdl_cholesterol 44 mg/dL [60,]")
}

func TestSingleAdverseBandWithWrappedLabelIsNoRange(t *testing.T) {
	assertRows(t, `
		Test               Result    Unit     Reference
		HDL Cholesterol    44        mg/dL    Major risk factor for heart
		                                      disease: < 40`,
		"hdl_cholesterol 44 mg/dL")
}

func TestHangingIndentSeparatesWrappedNames(t *testing.T) {
	assertRows(t, `
		THYROID PEROXIDASE
		 ANTIBODIES            1               <9 IU/mL
		HEPATITIS B SURFACE
		 ANTIGEN               NON-REACTIVE`,
		"tpo_antibody 1 IU/mL [,9]",
		"hbsag NON-REACTIVE")
}

func TestWrappedHeadingIsNotPartOfFirstName(t *testing.T) {
	assertRows(t, `
		IRON AND TOTAL IRON
		 BINDING CAPACITY
		  IRON, TOTAL          97    50-180 mcg/dL`,
		"iron 97 mcg/dL [50,180]")
}

func TestUnitWrapsWithinWord(t *testing.T) {
	assertRows(t, `
		RBC Count    5.1    4.5-5.5    Mil-
		                               lion/cumm
		eGFR         95     >60        mL/min/1.7
		                               3m2`,
		"red_cell_count 5.1 Million/cumm [4.5,5.5]",
		"egfr 95 mL/min/1.73m2 [60,]")
}
