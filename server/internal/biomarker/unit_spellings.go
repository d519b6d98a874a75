package biomarker

// unitSpellings maps each unit key to its other printed spellings. It omits
// the variations that foldUnit removes, such as case, spaces and "µ" for "u".
var unitSpellings = map[string][]string{
	// Cell counts.
	"10^12/L": {"T/L", "tera/L", "/pL"},
	"10^9/L":  {"giga/L", "/nL", "bil/L"},
	"G/L":     nil,
	"10^6/L":  nil,
	"10^6/uL": {
		"M/uL", "mil/uL", "mill/uL", "million/uL", "millions/uL", "mio/uL", "million/cumm", "mill/cumm", "mill/mm3", "10^6/mm3",
	},
	"10^3/uL": {
		"K/uL", "th/uL", "thou/uL", "thous/uL", "thousand/uL", "thousands/uL", "1000/uL", "thou/mm3", "thou/cumm", "10^3/mm3",
	},
	"lakh/cumm": {"lakhs/cumm", "lac/cumm", "lacs/cumm", "10^5/uL"},
	"/uL":       {"cells/uL", "/cumm", "cells/cumm", "cumm", "/mm3", "cells/mm3", "Leu/uL", "Ery/uL", "RBC/uL", "WBC/uL"},
	"/HPF":      {"HPF", "cells/HPF", "RBC/HPF", "WBC/HPF", "/high power field"},
	"/LPF":      {"LPF", "/low power field"},
	"/100 WBC":  {"/100 WBCs", "/100 leucocytes", "/100 leukocytes"},

	// Mass concentrations.
	"g/L":   nil,
	"g/dL":  {"gm/dL", "g%", "gm%"},
	"mg/L":  nil,
	"mg/dL": {"mg%", "mgs/dL", "mgs%"},
	"ug/L":  {"mcg/L"},
	"ug/dL": {"mcg/dL", "ug%"},
	"ug/mL": {"mcg/mL"},
	"ng/L":  nil,
	"ng/dL": nil,
	"ng/mL": nil,
	"pg/dL": nil,
	"pg/mL": nil,

	// Substance concentrations.
	"mmol/L": nil,
	"umol/L": {"micromol/L"},
	"nmol/L": nil,
	"pmol/L": nil,
	"mEq/L":  nil,

	// Activities and arbitrary units.
	"U/L":    nil,
	"IU/L":   nil,
	"U/mL":   nil,
	"IU/mL":  nil,
	"kU/L":   nil,
	"kIU/L":  nil,
	"mU/L":   nil,
	"mIU/L":  nil,
	"mIU/mL": {"mU/mL"},
	"uIU/mL": {"microIU/mL"},
	"uU/mL":  nil,
	"ukat/L": nil,
	"AU/mL":  {"RU/mL"},
	"EU/dL":  {"Ehrlich units/dL", "EU"},
	"S/CO":   {"S/CO ratio", "S/C"},
	"COI":    {"cut-off index", "cutoff index"},

	// Fractions and ratios.
	"%":        {"percent", "% of total Hgb", "% of total Hb", "% NGSP", "% DCCT", "vol%", "% saturation"},
	"L/L":      nil,
	"mmol/mol": {"mmol/mol Hb", "mmol/mol IFCC"},
	"mg/mmol":  {"mg Alb/mmol", "mg/mmol Cr", "mg/mmol creat", "mg/mmol creatinine", "mg Alb/mmol Cr"},
	"mg/g":     {"mg/g Cr", "mg/g creat", "mg/g creatinine"},
	"ug/mg":    {"ug/mg Cr", "ug/mg creat", "ug/mg creatinine"},
	"ug/g":     {"ug Hb/g"},
	"g/mol":    nil,
	"ratio":    nil,
	"index":    {"index value"},
	"titre":    {"titer"},
	"pH":       {"pH units"},

	// Cell sizes and rates.
	"fL":   {"um3", "cu um", "cubic microns", "femtolitre", "femtoliter"},
	"pg":   {"pg/cell", "picogram", "picograms"},
	"fmol": nil,
	"mm/h": {
		"mm/hr", "mm/hour", "mm/1st hr", "mm/1st hour", "mm/1hr", "mm in 1 hr", "mm in 1st hr", "mm at 1 hr",
		"mm in 1st hour", "mm for 1st hour", "mm at 1st hour",
	},
	"mL/min/1.73m2": {"mL/min", "mL/min/1.73", "mL/min/1.73m", "mL/min/1.73 sqm", "mL/minute/1.73m2", "mL/min/BSA"},
	"mL/s/1.73m2":   {"mL/s", "mL/sec/1.73m2"},

	// Body measurements.
	"mmHg":  nil,
	"kPa":   nil,
	"/min":  {"bpm", "beats/min", "beats/minute", "/minute", "b/min"},
	"cm":    {"cms"},
	"m":     {"metre", "metres", "meter", "meters"},
	"in":    {"inch", "inches"},
	"kg":    {"kgs"},
	"lb":    {"lbs", "pounds"},
	"kg/m2": {"kg/sqm"},
}
