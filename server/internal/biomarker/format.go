package biomarker

import (
	"math"
	"strconv"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
)

// minGroupedMagnitude is the smallest number written with thousands separators.
const minGroupedMagnitude = 10_000

var unitTypesetter = strings.NewReplacer(
	"10^12", "×10¹²", "10^9", "×10⁹", "10^6", "×10⁶", "10^3", "×10³", "m2", "m²",
	"umol", "µmol", "ug", "µg", "uL", "µL", "uIU", "µIU", "uU", "µU", "ukat", "µkat",
)

var displayUnitsByKey = indexDisplayUnits()

func indexDisplayUnits() map[string]string {
	displayUnits := map[string]string{}
	for key := range unitSpellings {
		displayUnits[key] = unitTypesetter.Replace(key)
		if isDimensionless(key) {
			displayUnits[key] = ""
		}
	}
	displayUnits["/min"] = "bpm"
	return displayUnits
}

// FormatNumber writes value with exactly the given number of decimals: "5.40", "250,000".
func FormatNumber(value float64, decimals int) string {
	decimals = min(max(decimals, 0), maxDecimals)
	value = RoundValue(value, decimals)
	if math.Abs(value) < minGroupedMagnitude {
		return strconv.FormatFloat(value, 'f', decimals, 64)
	}
	return message.NewPrinter(language.BritishEnglish).Sprint(number.Decimal(value, number.Scale(decimals)))
}

// FormatUnit typesets a unit: "µmol/L", "×10⁹/L". A dimensionless unit is empty and an unknown unit is unchanged.
func FormatUnit(unit string) string {
	key := NormalizeUnit(unit)
	if displayUnit, isKnown := displayUnitsByKey[key]; isKnown {
		return displayUnit
	}
	return key
}

// FormatQuantity writes a number with its unit: "5.4 mmol/L", "6.1%".
func FormatQuantity(value float64, decimals int, unit string) string {
	return appendUnit(FormatNumber(value, decimals), unit)
}

// FormatValue writes a result as printed, without its unit: "5.40", ">90", "Non-reactive".
func FormatValue(measurement Measurement) string {
	if measurement.Value == nil {
		return measurement.ValueText
	}
	return FormatNumber(*measurement.Value, measurement.countDecimals())
}

// FormatMeasurement writes a result as printed, with its unit unless the result is a word.
func FormatMeasurement(measurement Measurement) string {
	if !measurement.IsNumeric() {
		return measurement.ValueText
	}
	return appendUnit(FormatValue(measurement), measurement.Unit)
}

// FormatRange writes "3.5 to 5.1 mmol/L", "up to 3.39 mmol/L" or "1 mmol/L or more". An empty range gives "".
func FormatRange(bounds Range, unit string) string {
	switch {
	case bounds.IsEmpty():
		return ""
	case bounds.Low == nil:
		return "up to " + FormatQuantity(*bounds.High, chooseBoundDecimals(*bounds.High), unit)
	case bounds.High == nil:
		return FormatQuantity(*bounds.Low, chooseBoundDecimals(*bounds.Low), unit) + " or more"
	default:
		decimals := max(chooseBoundDecimals(*bounds.Low), chooseBoundDecimals(*bounds.High))
		return FormatNumber(*bounds.Low, decimals) + " to " + FormatQuantity(*bounds.High, decimals, unit)
	}
}

// chooseBoundDecimals keeps every digit of a printed bound and shortens a converted one.
func chooseBoundDecimals(bound float64) int {
	if decimals := CountDecimals(bound); decimals < maxDecimals {
		return decimals
	}
	return ChooseDecimals(bound)
}

func appendUnit(text, unit string) string {
	displayUnit := FormatUnit(unit)
	if displayUnit == "" || displayUnit == "%" {
		return text + displayUnit
	}
	return text + " " + displayUnit
}
