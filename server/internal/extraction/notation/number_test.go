package notation

import (
	"math"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseNumberReadsPrintedNotations(t *testing.T) {
	for text, expected := range map[string]Number{
		"5.40":     {Value: 5.4, Decimals: 2},
		"5,4":      {Value: 5.4, Decimals: 1},
		"5·4":      {Value: 5.4, Decimals: 1},
		"0,125":    {Value: 0.125, Decimals: 3},
		".5":       {Value: 0.5, Decimals: 1},
		"00":       {Value: 0},
		"−2":       {Value: -2},
		"210,000":  {Value: 210000},
		"2,50,000": {Value: 250000},
		"1,234.5":  {Value: 1234.5, Decimals: 1},
		"1.234,5":  {Value: 1234.5, Decimals: 1},
		"2.4E3":    {Value: 2400},
		"2.4e-2":   {Value: 0.024, Decimals: 3},
	} {
		number, isValid := ParseNumber(text, DecimalPoint)
		assert.True(t, isValid, text)
		assert.Equal(t, expected, number, text)
	}
}

func TestParseNumberResolvesThreeDigitGroupsByFormat(t *testing.T) {
	for _, test := range []struct {
		text     string
		format   NumberFormat
		expected float64
	}{
		{"1,025", DecimalPoint, 1025},
		{"1,025", DecimalComma, 1.025},
		{"250.000", DecimalPoint, 250},
		{"250.000", DecimalComma, 250000},
	} {
		number, _ := ParseNumber(test.text, test.format)
		assert.Equal(t, test.expected, number.Value, test.text)
	}
}

func TestParseNumberRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "-", "1.2.3", "1,2,3", "5a", "NaN", "Inf", "0x10", "1_000"} {
		_, isValid := ParseNumber(text, DecimalPoint)
		assert.False(t, isValid, text)
	}
}

func TestDetectNumberFormatIgnoresAmbiguousNumbers(t *testing.T) {
	assert.Equal(t, DecimalComma, DetectNumberFormat([]string{"5,4", "250.000", "150.000"}))
	assert.Equal(t, DecimalPoint, DetectNumberFormat([]string{"7,200", "250,000"}))
}

func FuzzParseNumber(f *testing.F) {
	for _, seed := range []string{"5.4", "5,4", "2,50,000", "2.4E3", "00", "-.5", "1e99", "1.2.3"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		number, isValid := ParseNumber(text, DecimalPoint)
		if !isValid {
			return
		}
		require.False(t, math.IsNaN(number.Value) || math.IsInf(number.Value, 0))
		reparsed, _ := ParseNumber(strconv.FormatFloat(number.Value, 'f', number.Decimals, 64), DecimalPoint)
		require.Equal(t, number, reparsed)
	})
}
