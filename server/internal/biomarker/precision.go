package biomarker

import "math"

const (
	// maxDecimals exceeds the precision of any printed result.
	maxDecimals = 6
	// significantDigitCount is the display precision of a computed value.
	significantDigitCount = 3
)

// RoundValue rounds half away from zero to the given number of decimals. It never returns negative zero.
func RoundValue(value float64, decimals int) float64 {
	scale := math.Pow10(decimals)
	rounded := math.Round(removeFloatError(value*scale)) / scale
	if rounded == 0 {
		return 0
	}
	return rounded
}

// ChooseDecimals returns the decimals that show three significant digits of a computed value.
func ChooseDecimals(value float64) int {
	if value == 0 || !isFinite(value) {
		return 0
	}
	integerDigitCount := int(math.Floor(math.Log10(math.Abs(value)))) + 1
	return min(max(significantDigitCount-integerDigitCount, 0), maxDecimals)
}

// CountDecimals returns the fewest decimals, up to six, that show value without loss.
func CountDecimals(value float64) int {
	decimals := 0
	for decimals < maxDecimals && RoundValue(value, decimals) != value {
		decimals++
	}
	return decimals
}

// countDecimals keeps printed trailing zeros and never drops a digit of Value, which must not be nil.
func (m Measurement) countDecimals() int {
	return min(max(m.Decimals, CountDecimals(*m.Value)), maxDecimals)
}
