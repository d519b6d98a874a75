package phrase

import (
	"maps"
	"slices"
)

// indexedPattern is a pattern with the stems that can begin a match.
type indexedPattern struct {
	match Pattern
	// firstStems is empty when a match can begin at any index.
	firstStems []string
}

// indexAlternatives returns a pattern that matches any of alternatives. At each token it tries only those that
// can begin there, since a vocabulary has thousands.
func indexAlternatives(alternatives []indexedPattern) indexedPattern {
	if len(alternatives) == 1 {
		return alternatives[0]
	}
	var unindexedPatterns []Pattern
	patternsByStem := map[string][]Pattern{}
	for _, alternative := range alternatives {
		if len(alternative.firstStems) == 0 {
			unindexedPatterns = append(unindexedPatterns, alternative.match)
		}
		for _, stem := range alternative.firstStems {
			patternsByStem[stem] = append(patternsByStem[stem], alternative.match)
		}
	}
	match := func(tokens []Token, start int) []int {
		ends := appendMatchEnds(nil, unindexedPatterns, tokens, start)
		if start < len(tokens) {
			ends = appendMatchEnds(ends, patternsByStem[tokens[start].Stem], tokens, start)
		}
		return ends
	}
	if len(unindexedPatterns) > 0 {
		return indexedPattern{match: match}
	}
	return indexedPattern{match: match, firstStems: slices.Collect(maps.Keys(patternsByStem))}
}

func appendMatchEnds(ends []int, patterns []Pattern, tokens []Token, start int) []int {
	for _, match := range patterns {
		ends = append(ends, match(tokens, start)...)
	}
	return ends
}
