package ocr

import (
	"math"
	"regexp"
	"slices"
	"strings"
)

const (
	// columnReach, in text heights, is how far above and below a run its column is examined.
	columnReach = 16
	// A column is numeric if this many of those runs, and two fifths of them, are numbers or ranges.
	minNumericNeighbourCount = 3
)

var (
	// lookalikeReplacer turns what Tesseract reads in blurred or tiny numbers back into digits.
	lookalikeReplacer = strings.NewReplacer(
		"O", "0", "o", "0", "D", "0", "Q", "0", "@", "0", "i", "1", "l", "1", "I", "1", "t", "1", "d", "4", "Z", "2", "z", "2",
		"S", "5", "s", "5", "§", "5", "€", "6", "é", "6", "¢", "6", "G", "6", "?", "7", "B", "8", "&", "8", "e", "8", "g", "8",
	)
	// suffixedNumberPattern matches grams, seconds and a misread arrow.
	suffixedNumberPattern = regexp.MustCompile(`^[\d.,]+[gst]$`)
	numericRunPattern     = regexp.MustCompile(`^[(<> ]*\d[\d.,]*( ?[-=] ?\d[\d.,]*)?\)?( \S{1,2})?$`)
)

// restoreDigits adds a reading in digits to each run of a numeric column that was read as stray
// letters. The new reading differs from Tesseract's, so its numbers stay uncertain.
func restoreDigits(lines []*line) {
	for _, current := range selectLines(lines, func(l *line) bool { return l.hasLowConfidence() && isInNumericColumn(l, lines) }) {
		restored := slices.Clone(current.readings[0])
		for index, word := range restored {
			// A short word at the end is a flag or an arrow, unless a dash makes it an upper bound.
			isFlag := index > 0 && !strings.ContainsAny(restored[index-1].text, "-<>")
			digits := lookalikeReplacer.Replace(word.text)
			if !isFlag && numericRunPattern.MatchString(digits) && !suffixedNumberPattern.MatchString(word.text) {
				restored[index].text = digits
			}
		}
		if restored.joinText() != current.readings[0].joinText() && numericRunPattern.MatchString(restored.joinText()) {
			current.readings = slices.Insert(current.readings, 0, restored)
		}
	}
}

func isInNumericColumn(current *line, lines []*line) bool {
	box := current.run.Box
	neighbours := selectLines(lines, func(other *line) bool {
		return other != current && other.run.Box.X < box.Right() && box.X < other.run.Box.Right() &&
			math.Abs(other.run.Baseline-current.run.Baseline) <= columnReach*current.run.TextHeight
	})
	numericCount := len(selectLines(neighbours, func(other *line) bool {
		return slices.ContainsFunc(other.readings, func(tokens reading) bool { return numericRunPattern.MatchString(tokens.joinText()) })
	}))
	return numericCount >= minNumericNeighbourCount && 5*numericCount >= 2*len(neighbours)
}
