package fhir

import (
	"cmp"
	"encoding/json"
	"strconv"

	"terang/server/internal/biomarker"
	"terang/server/internal/report"
)

// ucumCodesByUnit lists the canonical units whose UCUM code differs from their own spelling.
var ucumCodesByUnit = map[string]string{
	"/HPF":          "/[HPF]",
	"10^12/L":       "10*12/L",
	"10^9/L":        "10*9/L",
	"IU/L":          "[IU]/L",
	"IU/mL":         "[IU]/mL",
	"U/mL":          "[arb'U]/mL",
	"index":         "{index}",
	"mIU/L":         "m[IU]/L",
	"mL/min/1.73m2": "mL/min/{1.73_m2}",
	"mmHg":          "mm[Hg]",
	"pH":            "[pH]",
	"ratio":         "{ratio}",
	"titre":         "{titer}",
}

// buildQuantity expresses value, a number in the printed unit of result, in the biomarker's canonical unit. A LOINC
// code stands for either a mass or a molar concentration, and the catalogue's is that of the canonical unit.
// A value that cannot be converted keeps its printed unit, without a UCUM code.
func buildQuantity(result report.Result, value *float64, minDecimals int) *quantity {
	if value == nil {
		return nil
	}
	printed := &quantity{
		Value: formatDecimal(*value, max(minDecimals, biomarker.CountDecimals(*value))), Unit: result.Measurement.Unit,
	}
	marker := result.Biomarker
	if marker == nil || marker.CanonicalUnit == "" {
		return printed
	}
	unit := marker.CanonicalUnit
	converted, isConvertible := marker.ConvertValue(*value, result.Measurement.Unit, unit)
	if !isConvertible {
		return printed
	}
	canonical := &quantity{Value: printed.Value, Unit: unit, System: systemUCUM, Code: cmp.Or(ucumCodesByUnit[unit], unit)}
	if converted != *value {
		// A fourth significant digit keeps a value distinct from a bound one printed step away.
		canonical.Value = formatDecimal(converted, biomarker.ChooseDecimals(converted)+1)
	}
	return canonical
}

func formatDecimal(value float64, decimals int) json.Number {
	return json.Number(strconv.FormatFloat(value, 'f', decimals, 64))
}
