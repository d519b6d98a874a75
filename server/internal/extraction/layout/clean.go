package layout

import (
	"regexp"
	"strings"

	"terang/server/internal/document"
	"terang/server/internal/extraction/vocabulary"
)

// rulePattern matches footnote daggers, and dot leaders and rules that are drawn with characters.
var rulePattern = regexp.MustCompile(`[.·]{4,}|^\.{3}|\.{3}$|…{2,}|^[…|¦.]$|[-=]{3,}|_+|\*{4,}|[\x{2500}-\x{259F}†‡§]+`)

// footnotePattern matches superscript digits after a word, which are not the exponent of a unit.
var footnotePattern = regexp.MustCompile(`^(\pL{3,})[¹²³⁰-⁹]+$`)

// cleanWords removes leaders, rules and words without text or area.
func cleanWords(words []document.Word, isRecognized bool) []document.Word {
	cleaned := make([]document.Word, 0, len(words))
	for _, word := range words {
		if word.LayoutBox.Height <= 0 || word.Text == "" {
			continue
		}
		if vocabulary.CountLetters(word.Text) == len(word.Text) {
			cleaned = append(cleaned, word)
			continue
		}
		word.Text = footnotePattern.ReplaceAllString(strings.Join(strings.Fields(word.Text), ""), "$1")
		for _, part := range splitAtRules(word) {
			if isRecognized {
				part = repairWord(part)
			}
			if part.Text != "" {
				cleaned = append(cleaned, part)
			}
		}
	}
	return cleaned
}

func splitAtRules(word document.Word) []document.Word {
	var parts []document.Word
	start := 0
	for _, rule := range rulePattern.FindAllStringIndex(word.Text, -1) {
		parts = append(parts, sliceWord(word, start, rule[0]))
		start = rule[1]
	}
	return append(parts, sliceWord(word, start, len(word.Text)))
}
