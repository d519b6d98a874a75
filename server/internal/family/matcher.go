package family

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/hbollon/go-edlib"
)

// minimumFuzzyLength is the word length from which one typing error cannot turn an alias into
// another common word, as it turns "stroke" into "strike".
const minimumFuzzyLength = 7

var (
	clauseSeparator = regexp.MustCompile(`(?i)[,;.()]|\bbut\b`)
	negations       = []string{"no", "not", "never", "without", "nil"}
)

// phrase is a condition's name or alias. condition is nil for an unrelated phrase.
type phrase struct {
	words     []string
	condition *Condition
}

// MatchConditions returns the conditions that text names, in order, without those that it negates.
func (t *ConditionTable) MatchConditions(text string) []*Condition {
	var conditions []*Condition
	for _, clause := range clauseSeparator.Split(text, -1) {
		words := splitWords(clause)
		for len(words) > 0 && !slices.Contains(negations, words[0]) {
			match := t.findLeadingPhrase(words)
			if match.condition != nil && !slices.Contains(conditions, match.condition) {
				conditions = append(conditions, match.condition)
			}
			words = words[max(1, len(match.words)):]
		}
	}
	return conditions
}

// findLeadingPhrase returns the longest phrase with which words begins, or the zero phrase.
func (t *ConditionTable) findLeadingPhrase(words []string) phrase {
	for _, candidate := range t.phrases {
		if length := len(candidate.words); length <= len(words) && slices.EqualFunc(words[:length], candidate.words, isSameWord) {
			return candidate
		}
	}
	return phrase{}
}

func isSameWord(typed, expected string) bool {
	if typed == expected || (len(expected) > 3 && strings.TrimSuffix(typed, "s") == expected) {
		return true
	}
	return typed[0] == expected[0] && utf8.RuneCountInString(expected) >= minimumFuzzyLength &&
		edlib.OSADamerauLevenshteinDistance(typed, expected) <= 1
}

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}
