package layout

import (
	"regexp"
	"strings"

	"terang/server/internal/document"
)

var (
	// misreadDecimalPattern matches a decimal or a range in which OCR may have read digits as letters.
	misreadDecimalPattern = regexp.MustCompile(`^[(<>]*[\dOolIS]+\.[\dOolIS]+(?:-[\dOolIS.]+)?\)?$`)
	// misreadDashPattern matches a doubled dash, or "=" between digits.
	misreadDashPattern = regexp.MustCompile(`(^|\d)(?:[-–—~]{2}|[-–—]=|=[-–—])($|\d)|(\d)=(\d)`)
	// gluedLabelPattern matches "ref0-10".
	gluedLabelPattern = regexp.MustCompile(`(?i)\b(ref|range|normal)(\d)`)
	// misreadFinalLPattern matches "Norma!".
	misreadFinalLPattern = regexp.MustCompile(`(\pL{2}[aoy])!$`)
	// splitDecimalPattern matches two words that are one decimal: "4. 1", "3.5-5 .1".
	splitDecimalPattern = regexp.MustCompile(`^(?:.*[^\d.])?\d+(?:\. | \.)\d+(?:[^\d.\pL-].*|-\d.*)?$`)
	digitReplacer       = strings.NewReplacer("O", "0", "o", "0", "l", "1", "I", "1", "S", "5")
	symbolReplacer      = strings.NewReplacer("«", "<", "‹", "<", "»", ">", "›", ">", "{", "(", "}", ")")
)

// repairWord removes the specks that OCR reads as quotation marks, and restores separators and digits.
func repairWord(word document.Word) document.Word {
	word.Text = symbolReplacer.Replace(strings.Trim(word.Text, "‘’“”'\"`|"))
	word.Text = misreadFinalLPattern.ReplaceAllString(word.Text, "${1}l")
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
