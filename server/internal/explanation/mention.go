package explanation

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// sentenceEndPattern leaves the point of a decimal number alone.
	sentenceEndPattern = regexp.MustCompile(`[;!?•\n]|\.(?:\s|$)`)
	wordPattern        = regexp.MustCompile(`\p{L}+`)
)

// Mention is a term that a text uses.
type Mention struct {
	Term *Term
	// IsNegated is set when every use of the term states that it was not found.
	IsNegated bool
}

// occurrence is one use of a term, between the byte offsets start and end of its sentence.
type occurrence struct {
	term       *Term
	start, end int
}

// FindMentions returns each term that texts use, once, in order of first use.
func (g *Glossary) FindMentions(texts ...string) []Mention {
	var mentions []Mention
	for _, sentence := range sentenceEndPattern.Split(strings.ToLower(strings.Join(texts, "\n")), -1) {
		for _, found := range g.findOccurrences(sentence) {
			isNegated := found.term.IsFinding && isStatedAbsent(sentence[:found.start], sentence[found.end:])
			index := slices.IndexFunc(mentions, func(mention Mention) bool { return mention.Term == found.term })
			if index < 0 {
				mentions = append(mentions, Mention{Term: found.term, IsNegated: isNegated})
			} else if !isNegated {
				mentions[index].IsNegated = false
			}
		}
	}
	return mentions
}

// findOccurrences prefers the longest term at each word, so that "pleural effusion" is not also "effusion".
func (g *Glossary) findOccurrences(sentence string) []occurrence {
	var occurrences []occurrence
	wordSpans := wordPattern.FindAllStringIndex(sentence, -1)
	for first := 0; first < len(wordSpans); first++ {
		for last := min(first+g.maxWordCount, len(wordSpans)) - 1; last >= first; last-- {
			start, end := wordSpans[first][0], wordSpans[last][1]
			if term, isFound := g.FindTerm(sentence[start:end]); isFound {
				occurrences = append(occurrences, occurrence{term: term, start: start, end: end})
				first = last
				break
			}
		}
	}
	return occurrences
}
