package notation

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
)

func assertRanges(t *testing.T, expected biomarker.Range, texts ...string) {
	t.Helper()
	for _, text := range texts {
		bounds, isValid := ParseRange(text, DecimalPoint)
		assert.Equal(t, !expected.IsEmpty(), isValid, text)
		assert.Equal(t, expected, bounds, text)
	}
}

func TestParseRangeReadsIntervals(t *testing.T) {
	assertRanges(t, biomarker.Range{Low: new(3.5), High: new(5.1)},
		"(3.5-5.1)", "[3.5 – 5.1]", "3,5 - 5,1", "3.5 to 5.1", "3.5~5.1", "3.5--5.1", "3.5% - 5.1", "3.5 - <5.1",
		"3.5 mmol/L - 5.1", ">3.5 and <5.1")
}

func TestParseRangeReadsNegativeBounds(t *testing.T) {
	assertRanges(t, biomarker.Range{Low: new(-2.0), High: new(2.0)}, "-2 - +2", "-2.0 to 2.0")
}

func TestParseRangeReadsUpperBounds(t *testing.T) {
	assertRanges(t, biomarker.Range{High: new(15.0)}, "<15", "(< 15)", "≤15", "<=15", "< OR = 15", "Up to 15", "Upto 15", "15 or less")
}

func TestParseRangeReadsLowerBounds(t *testing.T) {
	assertRanges(t, biomarker.Range{Low: new(60.0)}, ">60", "≥ 60", "> OR = 60", ">/=60", "More than 60", "60 and above")
}

func TestParseRangeRejectsOtherText(t *testing.T) {
	assertRanges(t, biomarker.Range{}, "", "5.1", "35-5.1", "Not Estab.", "<", "1-2-3")
}

func TestSplitPairRange(t *testing.T) {
	for text, expected := range map[string][2]string{
		"<130/85":        {"<130", "<85"},
		"90/60 - 120/80": {"90-120", "60-80"},
		"90-120/60-80":   {"90-120", "60-80"},
	} {
		first, second := SplitPairRange(text)
		assert.Equal(t, expected, [2]string{first, second})
	}
}

func FuzzParseRange(f *testing.F) {
	for _, seed := range []string{"(3.5-5.1)", "> OR = 60", "Up to 15", "1,50,000 - 4,10,000", "5-3", "-2--1"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		bounds, isValid := ParseRange(text, DecimalPoint)
		require.Equal(t, isValid, bounds.ClassifyValue(0) != biomarker.FlagUnknown)
	})
}
