package notation

import (
	_ "embed"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/vocabulary"
)

//go:embed flags.yaml
var flagData []byte

var flagsByText = vocabulary.MustDecode[map[string]biomarker.PrintedFlag](flagData)

// ParseFlag parses a laboratory's mark such as "H", "*L", "Low", "↑" or "**".
func ParseFlag(text string) (biomarker.PrintedFlag, bool) {
	const maxMarkLength = 3
	word := strings.Trim(text, "*!")
	if word == "" {
		return biomarker.PrintedFlagAbnormal, text != "" && len(text) <= maxMarkLength
	}
	// A lower-case letter is a unit: "h" for hours, "l" for litres.
	if len(word) > 1 {
		word = strings.ToLower(word)
	}
	flag, isFlag := flagsByText[word]
	return flag, isFlag
}
