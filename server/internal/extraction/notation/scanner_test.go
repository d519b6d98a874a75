package notation

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listTokenTexts(text string) []string {
	var texts []string
	for _, token := range Scan(text) {
		texts = append(texts, token.Text)
	}
	return texts
}

func TestScanTypesSingleTokens(t *testing.T) {
	for expectedKind, texts := range map[Kind][]string{
		KindWord:        {"Sodium", "25-Hydroxy", "B12", "3rd", "Mg"},
		KindNumber:      {"5.4", "2,50,000"},
		KindBound:       {"<0.1", "> OR = 60", "Up to 15"},
		KindInterval:    {"2 - 3"},
		KindPair:        {"120/80", "120 / 80"},
		KindPairRange:   {"<130/85"},
		KindTitre:       {"1:40", "<1:5"},
		KindQualitative: {"Non Reactive", "2+", "Pale yellow", "Positive (1+)"},
		KindUnit:        {"mmol/L", "x 10^9/L", "10⁹/L", "X 10(9)/L", "x E9/L", "mg Alb/mmol", "mOsm/kg", "% of total Hgb", "mg"},
		KindFlag:        {"H", "Low", "**", "↑", "Borderline High"},
		KindDate:        {"14 Mar 2025"},
		KindTime:        {"08:45 h"},
	} {
		for _, text := range texts {
			assert.Equal(t, []Token{{Kind: expectedKind, Text: text, End: len(text)}}, Scan(text))
		}
	}
}

func TestScanSeparatesTokensWithoutSpaces(t *testing.T) {
	for text, expected := range map[string][]string{
		"13.2g/dL":        {"13.2", "g/dL"},
		"5.4H":            {"5.4", "H"},
		"*5.6":            {"*", "5.6"},
		"6.1x10^9/L":      {"6.1", "x10^9/L"},
		"Na:140(135-145)": {"Na", ":", "140", "(", "135-145", ")"},
	} {
		assert.Equal(t, expected, listTokenTexts(text))
	}
}

func TestScanDoesNotReadTheValueTenAsAPowerOfTen(t *testing.T) {
	assert.Equal(t, []string{"10", "U/L"}, listTokenTexts("10 U/L"))
}

func FuzzScan(f *testing.F) {
	for _, seed := range []string{"Sodium: 140 mmol/L (135-145)", "x10°/L", "* 5,4 ↑", "钠 <", "...", "\xff 1"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.Equal(t, strings.ReplaceAll(text, " ", ""), strings.ReplaceAll(strings.Join(listTokenTexts(text), ""), " ", ""))
	})
}
