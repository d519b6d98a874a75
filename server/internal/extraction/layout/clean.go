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

var (
	// misreadDecimalPattern matches a decimal or a range in which OCR may have read digits as letters.
	misreadDecimalPattern = regexp.MustCompile(`^[(<>]*[\dOolIS]+\.[\dOolIS]+(?:-[\dOolIS.]+)?\)?$`)
	misreadDashPattern    = regexp.MustCompile(`(^|\d)(?:[-–—~]{2}|[-–—]=|=[-–—])($|\d)|(\d)=(\d)`)
	gluedLabelPattern     = regexp.MustCompile(`(?i)\b(ref|range|normal)(\d)`)
	splitDecimalPattern   = regexp.MustCompile(`^(?:.*[^\d.])?\d+(?:\. | \.)\d+(?:[^\d.\pL-].*|-\d.*)?$`)
	digitReplacer         = strings.NewReplacer("O", "0", "o", "0", "l", "1", "I", "1", "S", "5")
	symbolReplacer        = strings.NewReplacer("«", "<", "‹", "<", "»", ">", "›", ">", "{", "(", "}", ")")
)

// repairWord removes the specks that OCR reads as quotation marks, and restores separators and digits.
func repairWord(word document.Word) document.Word {
	word.Text = symbolReplacer.Replace(strings.Trim(word.Text, "‘’“”'\"`|"))
	word.Text = gluedLabelPattern.ReplaceAllString(word.Text, "$1:$2")
	word.Text = misreadDashPattern.ReplaceAllString(word.Text, "$1$3-$2$4")
	if misreadDecimalPattern.MatchString(word.Text) && strings.ContainsAny(word.Text, "0123456789") {
		repaired := digitReplacer.Replace(word.Text)
		word.IsUncertain = word.IsUncertain || repaired != word.Text
		word.Text = repaired
	}
	return word
}

// joinSplitWords undoes the space that OCR may insert at a decimal point or a slash: "4. 1", "mg/ dL".
func joinSplitWords(words []document.Word) []document.Word {
	joined := []document.Word{words[0]}
	for _, word := range words[1:] {
		last := &joined[len(joined)-1]
		isSplitUnit := len(last.Text) > 1 && strings.HasSuffix(last.Text, "/")
		if !isSplitUnit && !splitDecimalPattern.MatchString(last.Text+" "+word.Text) {
			joined = append(joined, word)
			continue
		}
		last.Text, last.IsUncertain = last.Text+word.Text, last.IsUncertain || word.IsUncertain
		last.LayoutBox, last.ImageBox = last.LayoutBox.Union(word.LayoutBox), last.ImageBox.Union(word.ImageBox)
	}
	return joined
}
