// Package narrative quotes the findings, impression and follow-up advice of a report in prose.
package narrative

import (
	_ "embed"
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/vocabulary"
)

//go:embed vocabulary.yaml
var vocabularyData []byte

var lexicon = vocabulary.MustDecode[struct {
	Headings           map[sectionKind]vocabulary.PhraseSet `yaml:"headings"`
	Modalities         vocabulary.PhraseSet                 `yaml:"modalities"`
	ExaminationLabels  vocabulary.PhraseSet                 `yaml:"examination_labels"`
	ClinicalWords      vocabulary.PhraseSet                 `yaml:"clinical_words"`
	FindingWords       vocabulary.PhraseSet                 `yaml:"finding_words"`
	FollowUpWords      vocabulary.PhraseSet                 `yaml:"follow_up_words"`
	NonFollowUpPhrases vocabulary.PhraseSet                 `yaml:"non_follow_up_phrases"`
	Closings           vocabulary.PhraseSet                 `yaml:"closings"`
	SignatureWords     vocabulary.PhraseSet                 `yaml:"signature_words"`
	FieldLabels        vocabulary.PhraseSet                 `yaml:"field_labels"`
	Abbreviations      vocabulary.PhraseSet                 `yaml:"abbreviations"`
}](vocabularyData)

// Passage is a paragraph, list item or sentence, as printed.
type Passage struct {
	Text       string
	PageNumber int
}

// Narrative holds the passages of a document in reading order.
type Narrative struct {
	Impressions, Findings []Passage
	// FollowUps holds the items of an advice section, and each sentence elsewhere that advises a next step.
	FollowUps []Passage
}

// ReadNarrative returns the passages of pages. A line with one of resultCells is a row of a
// result table, which ends a section.
func ReadNarrative(pages []layout.Page, resultCells map[*layout.Cell]bool) Narrative {
	if !containsAnyPhrase(pages, lexicon.ClinicalWords) && !containsAnyPhrase(pages, lexicon.Modalities) {
		return Narrative{}
	}
	var narrative Narrative
	for _, current := range readParagraphs(pages, resultCells) {
		switch current.kind {
		case sectionImpression:
			narrative.Impressions = append(narrative.Impressions, current.Passage)
		case sectionFindings:
			narrative.Findings = append(narrative.Findings, current.Passage)
		}
		for _, text := range listAdvice(current) {
			narrative.FollowUps = append(narrative.FollowUps, Passage{Text: text, PageNumber: current.PageNumber})
		}
	}
	return Narrative{
		Impressions: removeAdvice(removeRepetitions(narrative.Impressions)),
		Findings:    removeRepetitions(narrative.Findings),
		FollowUps:   removeRepetitions(narrative.FollowUps),
	}
}

func containsAnyPhrase(pages []layout.Page, phrases vocabulary.PhraseSet) bool {
	for cell := range layout.IterateCells(pages) {
		if phrases.OccursIn(cell.Terms) {
			return true
		}
	}
	return false
}

func removeRepetitions(passages []Passage) []Passage {
	var unique []Passage
	seenTexts := map[string]bool{}
	for _, passage := range passages {
		if !seenTexts[passage.Text] {
			unique, seenTexts[passage.Text] = append(unique, passage), true
		}
	}
	return unique
}

// removeAdvice drops the items that FollowUps quotes whole, unless no impression would remain.
func removeAdvice(impressions []Passage) []Passage {
	remaining := slices.DeleteFunc(slices.Clone(impressions), func(item Passage) bool {
		return len(splitSentences(item.Text)) == 1 && isFollowUpAdvice(item.Text)
	})
	if len(remaining) == 0 {
		return impressions
	}
	return remaining
}

func listAdvice(source paragraph) []string {
	sentences := splitSentences(source.Text)
	if source.kind == sectionFollowUp {
		if slices.ContainsFunc(sentences, func(sentence string) bool {
			return isFollowUpAdvice(sentence) || !lexicon.NonFollowUpPhrases.OccursIn(vocabulary.SplitWords(sentence))
		}) {
			return []string{source.Text}
		}
		return nil
	}
	return slices.DeleteFunc(sentences, func(sentence string) bool { return !isFollowUpAdvice(sentence) })
}

// isFollowUpAdvice judges each clause alone, so that "No further lesion; repeat in a year" is advice.
func isFollowUpAdvice(sentence string) bool {
	return slices.ContainsFunc(clauseSeparatorPattern.Split(sentence, -1), func(clause string) bool {
		words := vocabulary.SplitWords(clause)
		return lexicon.FollowUpWords.OccursIn(words) && !lexicon.NonFollowUpPhrases.OccursIn(words)
	})
}

// IsClinicalText reports whether text names a part of the body or a finding.
func IsClinicalText(text string) bool {
	words := vocabulary.SplitWords(text)
	return lexicon.ClinicalWords.OccursIn(words) || lexicon.FindingWords.OccursIn(words)
}
