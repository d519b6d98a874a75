package narrative

import (
	"regexp"
	"strings"

	"terang/server/internal/extraction/vocabulary"
)

var (
	sentenceEndPattern     = regexp.MustCompile(`(\S+[.!?]) \p{Lu}`)
	clauseSeparatorPattern = regexp.MustCompile(`(?i)[;,]| but | however `)
	listMarkerPattern      = regexp.MustCompile(`^(?:\(?(?:\d{1,2}|[a-h])[.)]|[-–•·*▪●]) `)
)

func splitSentences(text string) []string {
	var sentences []string
	start := 0
	for _, match := range sentenceEndPattern.FindAllStringSubmatchIndex(text, -1) {
		wordStart, end := match[2], match[3]
		if !lexicon.Abbreviations.Matches(vocabulary.SplitWords(text[wordStart:end])) {
			sentences, start = append(sentences, text[start:end]), end+1
		}
	}
	return append(sentences, text[start:])
}

func endsSentence(text string) bool {
	return strings.HasSuffix(text, ".") || strings.HasSuffix(text, "?") || strings.HasSuffix(text, "!")
}
