package narrative

import (
	"slices"
	"strings"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/vocabulary"
)

// sectionKind is the content of a section. The values are the keys of headings in vocabulary.yaml.
type sectionKind string

const (
	sectionImpression sectionKind = "impression"
	sectionFollowUp   sectionKind = "follow_up"
	sectionFindings   sectionKind = "findings"
	// sectionComment is an impression in an imaging report, and standard text in a laboratory's.
	sectionComment sectionKind = "comment"
	sectionOther   sectionKind = "other"
)

const (
	// maxTitleWordCount separates a title or a signature from a sentence.
	maxTitleWordCount = 7
	// maxLineGap, in text heights, is the space between two lines of one paragraph.
	maxLineGap = 0.9
	// maxSectionGap, in text heights, is the space that separates a section from a footer.
	maxSectionGap = 5.0
	// minFullLineWidth, as a fraction of the page's widest line, marks a line that wrapped.
	minFullLineWidth = 0.8
)

type paragraph struct {
	Passage
	kind sectionKind
	// isImplied means that no heading introduces the paragraph, only the title of an examination.
	isImplied bool
}

// sectionReader accumulates paragraphs line by line.
type sectionReader struct {
	paragraphs []paragraph
	kind       sectionKind
	isImplied  bool
	// isInExamination is set between the name of an imaging examination and the next result table.
	isInExamination bool
	// isParagraphOpen means that the next line may continue the last paragraph.
	isParagraphOpen bool
}

func readParagraphs(pages []layout.Page, resultCells map[*layout.Cell]bool) []paragraph {
	reader := sectionReader{kind: sectionOther}
	repeated := findRepeatedLines(pages)
	for _, page := range pages {
		maxWidth := 0.0
		for _, line := range page.Lines {
			maxWidth = max(maxWidth, line.Box.Width)
		}
		var previous *layout.Line
		for _, line := range page.Lines {
			gap := 0.0
			if previous != nil {
				gap = (line.Box.Y - previous.Box.Bottom()) / line.Tokens[0].Box.Height
			}
			if slices.ContainsFunc(line.Cells, func(cell *layout.Cell) bool { return resultCells[cell] }) {
				reader.kind, reader.isInExamination = sectionOther, false
				continue
			}
			text, isHeading := reader.readHeading(line)
			if !isHeading && (repeated[identifyLine(line)] || isField(line) || gap > maxSectionGap) {
				continue
			}
			reader.isParagraphOpen = reader.isParagraphOpen && gap <= maxLineGap
			reader.addText(text, page.Number, line.Box.Width >= minFullLineWidth*maxWidth)
			previous = &line
		}
	}
	return slices.DeleteFunc(reader.paragraphs, func(candidate paragraph) bool {
		return vocabulary.CountLetters(candidate.Text) < len("NAD") || (candidate.isImplied && !endsSentence(candidate.Text))
	})
}

// readHeading starts the section that line heads, if any, and returns the rest of the line's text.
func (r *sectionReader) readHeading(line layout.Line) (rest string, isHeading bool) {
	text := line.String()
	words := vocabulary.SplitWords(text)
	isTitle := len(words) <= maxTitleWordCount && !endsSentence(text) && !r.isParagraphOpen && !listMarkerPattern.MatchString(text)
	namesModality := lexicon.Modalities.OccursIn(words)
	kind, rest := splitHeading(line)
	r.isInExamination = r.isInExamination || (namesModality && (isTitle || kind == sectionOther))
	isImplied := false
	switch {
	case kind == sectionOther && namesModality && lexicon.ExaminationLabels.MeasurePrefix(words) > 0:
		kind, rest, isImplied = sectionFindings, "", true
	case kind == sectionComment && r.isInExamination:
		kind = sectionImpression
	case kind == sectionFindings:
		isImplied = !r.isInExamination
	case kind != "":
	case r.isClosing(words, isTitle):
		kind = sectionOther
	case len(line.Cells) == 2 && lexicon.Modalities.OccursIn(line.Cells[0].Terms) && IsClinicalText(line.Cells[1].Text):
		// A check-up lists each examination beside its outcome.
		kind, rest = sectionFindings, text
	case isTitle && namesModality && (r.kind != sectionFollowUp || text == strings.ToUpper(text)) && !isFollowUpAdvice(text):
		kind, isImplied = sectionFindings, true
	default:
		return text, false
	}
	r.kind, r.isImplied, r.isParagraphOpen = kind, isImplied, false
	return rest, true
}

func (r *sectionReader) isClosing(words vocabulary.Words, isTitle bool) bool {
	isMidSentence := r.isParagraphOpen && !endsSentence(r.paragraphs[len(r.paragraphs)-1].Text)
	return !isMidSentence && (lexicon.Closings.MeasurePrefix(words) > 0 || (isTitle && lexicon.SignatureWords.OccursIn(words)))
}

// splitHeading recognises a heading that fills its cell or ends in a colon.
func splitHeading(line layout.Line) (kind sectionKind, rest string) {
	text := line.String()
	heading, rest, hasColon := strings.Cut(text, ":")
	if !hasColon || len(heading) > len(line.Cells[0].Text)+1 {
		if len(line.Cells) > 2 {
			return "", ""
		}
		heading, rest = line.Cells[0].Text, strings.TrimPrefix(text, line.Cells[0].Text)
	}
	words := vocabulary.SplitWords(listMarkerPattern.ReplaceAllString(heading, ""))
	for candidate, phrases := range lexicon.Headings {
		if phrases.Matches(words) {
			return candidate, strings.TrimSpace(rest)
		}
	}
	return "", ""
}

func (r *sectionReader) addText(text string, pageNumber int, isFullLine bool) {
	if text == "" || r.kind == sectionOther || r.kind == sectionComment {
		r.isParagraphOpen = false
		return
	}
	if marker := listMarkerPattern.FindString(text); marker != "" || !r.isParagraphOpen {
		r.paragraphs = append(r.paragraphs, paragraph{
			Passage: Passage{Text: text[len(marker):], PageNumber: pageNumber}, kind: r.kind, isImplied: r.isImplied,
		})
	} else {
		r.paragraphs[len(r.paragraphs)-1].Text += " " + text
	}
	r.isParagraphOpen = isFullLine || (!endsSentence(text) && len(strings.Fields(text)) > maxTitleWordCount)
}
