package reportdate

import (
	_ "embed"
	"slices"

	"terang/server/internal/document"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// label is the meaning of a printed date. The values are the keys of vocabulary.yaml.
type label string

const (
	labelNone        label = ""
	labelBirth       label = "birth"
	labelUnrelated   label = "unrelated"
	labelCollection  label = "collection"
	labelExamination label = "examination"
	labelReceipt     label = "receipt"
	labelGeneric     label = "generic"
	labelRequest     label = "request"
	labelReport      label = "report"
	labelPrint       label = "print"
)

const (
	// maxLabelWordCount covers "Date and time of specimen collection".
	maxLabelWordCount = 6
	// maxCaptionWordCount separates a caption with a date from a sentence that mentions one.
	maxCaptionWordCount = 10
	// maxLabelGap, in text heights, is the space between a date and a label over it.
	maxLabelGap = 1.5
	// maxRowGap, in text heights, is the space between two rows of a table.
	maxRowGap = 4.0
)

//go:embed vocabulary.yaml
var vocabularyData []byte

var phrasesByLabel = vocabulary.MustDecode[map[label]vocabulary.PhraseSet](vocabularyData)

// mention is one printed date.
type mention struct {
	notation.Date
	label       label
	box         document.Box
	isUncertain bool
}

func listMentions(pages []layout.Page) []mention {
	var mentions []mention
	for _, page := range pages {
		for lineIndex := range page.Lines {
			for _, current := range listLineMentions(page.Lines, lineIndex) {
				if last := len(mentions) - 1; current.label == labelNone && last >= 0 && continuesColumn(mentions[last], current) {
					current.label = mentions[last].label
				}
				mentions = append(mentions, current)
			}
		}
	}
	return mentions
}

// continuesColumn reports whether lower is the next date in a column of results' dates.
func continuesColumn(upper, lower mention) bool {
	gap := lower.box.Y - upper.box.Bottom()
	return upper.label != labelBirth && layout.OverlapsHorizontally(upper.box, lower.box) && gap > 0 && gap <= maxRowGap*lower.box.Height
}

func listLineMentions(lines []layout.Line, lineIndex int) []mention {
	var mentions []mention
	tokens := lines[lineIndex].Tokens
	labelStart := 0
	for index, token := range tokens {
		if token.Kind != notation.KindDate {
			continue
		}
		date, _ := notation.ParseDatePrefix(token.Text)
		words := readLabelBefore(tokens[labelStart:index])
		current := mention{Date: date, label: classifyLabel(words), box: token.Box, isUncertain: token.IsUncertain}
		if current.label == labelNone && lineIndex > 0 {
			current.label = classifyLabel(readLabelAbove(lines[lineIndex-1], token))
		}
		if current.label == labelNone && len(words) == 0 && len(mentions) > 0 {
			// The columns of a cumulative table share the label of their line.
			current.label = mentions[len(mentions)-1].label
		}
		if current.label == labelNone && len(token.Cell.Terms) > maxCaptionWordCount {
			current.label = labelUnrelated
		}
		mentions, labelStart = append(mentions, current), index+1
	}
	return mentions
}

// readLabelBefore returns the words of the last cell of tokens that has any.
func readLabelBefore(tokens layout.Tokens) vocabulary.Words {
	wordTokens := slices.DeleteFunc(tokens.Filter(notation.KindWord), func(token *layout.Token) bool {
		return vocabulary.CountLetters(token.Text) == 0
	})
	if len(wordTokens) == 0 {
		return nil
	}
	words := wordTokens.FilterByCell(wordTokens.GetLast().Cell).SplitWords()
	return words[max(len(words)-maxLabelWordCount, 0):]
}

func readLabelAbove(above layout.Line, date *layout.Token) vocabulary.Words {
	for _, cell := range above.Cells {
		if layout.OverlapsHorizontally(cell.Box, date.Box) && date.Box.Y-cell.Box.Bottom() <= maxLabelGap*date.Box.Height &&
			len(cell.Terms) <= maxLabelWordCount && !cell.Tokens.Contains(notation.KindDate) {
			return cell.Terms
		}
	}
	return nil
}

func classifyLabel(words vocabulary.Words) label {
	// "Last visit" and "Date of birth" must never pass for the report's date, whatever follows them.
	for _, excluded := range []label{labelBirth, labelUnrelated} {
		if phrasesByLabel[excluded].OccursIn(words) {
			return excluded
		}
	}
	for index := range slices.Backward(words) {
		for _, candidate := range labelsByPreference {
			if candidate != labelGeneric && phrasesByLabel[candidate].MeasurePrefix(words[index:]) > 0 {
				return candidate
			}
		}
	}
	if phrasesByLabel[labelGeneric].OccursIn(words) {
		return labelGeneric
	}
	return labelNone
}
