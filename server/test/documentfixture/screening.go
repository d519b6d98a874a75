package documentfixture

// ListScreeningRows returns the results of a typical health screening, which fill one page.
func ListScreeningRows() []Row {
	const bloodCount, lipids, diabetes, kidney, liver = "Full Blood Count", "Lipid Profile", "Diabetes Screen", "Renal Function", "Liver Function"
	return []Row{
		{Section: bloodCount, Name: "Haemoglobin", Value: "14.2", Unit: "g/dL", Range: "13.0 - 17.0"},
		{Section: bloodCount, Name: "Red Cell Count", Value: "4.87", Unit: "x10^12/L", Range: "4.50 - 5.90"},
		{Section: bloodCount, Name: "Haematocrit", Value: "43.1", Unit: "%", Range: "40.0 - 52.0"},
		{Section: bloodCount, Name: "MCV", Value: "88", Unit: "fL", Range: "80 - 100"},
		{Section: bloodCount, Name: "MCH", Value: "29.2", Unit: "pg", Range: "27.0 - 33.0"},
		{Section: bloodCount, Name: "White Cell Count", Value: "6.4", Unit: "x10^9/L", Range: "4.0 - 11.0"},
		{Section: bloodCount, Name: "Platelets", Value: "257", Unit: "x10^9/L", Range: "150 - 400"},
		{Section: lipids, Name: "Total Cholesterol", Value: "5.71", Unit: "mmol/L", Range: "< 5.20", Flag: "H"},
		{Section: lipids, Name: "HDL Cholesterol", Value: "1.32", Unit: "mmol/L", Range: "> 1.00"},
		{Section: lipids, Name: "LDL Cholesterol", Value: "3.75", Unit: "mmol/L", Range: "< 3.40", Flag: "H"},
		{Section: lipids, Name: "Triglycerides", Value: "1.41", Unit: "mmol/L", Range: "< 1.70"},
		{Section: diabetes, Name: "Fasting Glucose", Value: "5.3", Unit: "mmol/L", Range: "3.9 - 6.0"},
		{Section: diabetes, Name: "HbA1c", Value: "5.6", Unit: "%", Range: "4.5 - 6.0"},
		{Section: kidney, Name: "Sodium", Value: "139", Unit: "mmol/L", Range: "135 - 145"},
		{Section: kidney, Name: "Potassium", Value: "4.3", Unit: "mmol/L", Range: "3.5 - 5.1"},
		{Section: kidney, Name: "Chloride", Value: "103", Unit: "mmol/L", Range: "96 - 108"},
		{Section: kidney, Name: "Urea", Value: "4.9", Unit: "mmol/L", Range: "2.8 - 7.7"},
		{Section: kidney, Name: "Creatinine", Value: "82", Unit: "µmol/L", Range: "60 - 110"},
		{Section: liver, Name: "Total Protein", Value: "74", Unit: "g/L", Range: "64 - 83"},
		{Section: liver, Name: "Albumin", Value: "45", Unit: "g/L", Range: "35 - 50"},
		{Section: liver, Name: "Total Bilirubin", Value: "9", Unit: "µmol/L", Range: "3 - 21"},
		{Section: liver, Name: "Alkaline Phosphatase", Value: "71", Unit: "U/L", Range: "30 - 130"},
		{Section: liver, Name: "ALT", Value: "28", Unit: "U/L", Range: "< 41"},
		{Section: liver, Name: "AST", Value: "24", Unit: "U/L", Range: "10 - 40"},
		{Section: liver, Name: "GGT", Value: "36", Unit: "U/L", Range: "8 - 61"},
	}
}
