package phrase

import (
	_ "embed"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"
	"github.com/kljensen/snowball/english"
)

// commonWords are everyday words within reach of a vocabulary word, as "cheat" is of "chest".
//
//go:embed common_words.txt
var commonWords string

const (
	// One edit turns most shorter words into another real word.
	minLengthForOneEdit  = 5
	minLengthForTwoEdits = 8
)

// Speller corrects misspellings of a vocabulary's words.
type Speller struct {
	// A misspelling rarely changes the first letter, so only words that share it are compared.
	wordsByInitial map[byte][]string
	knownStems     map[string]bool
}

// NewSpeller returns a speller that corrects towards vocabulary. Words of referenceText are taken
// as correctly spelled.
func NewSpeller(vocabulary []string, referenceText string) *Speller {
	speller := &Speller{wordsByInitial: map[byte][]string{}, knownStems: map[string]bool{}}
	words := listDistinct(vocabulary)
	for _, word := range slices.Concat(words, listInflections(words)) {
		speller.wordsByInitial[word[0]] = append(speller.wordsByInitial[word[0]], word)
	}
	for _, word := range listDistinct(vocabulary, SplitWords(commonWords), SplitWords(referenceText)) {
		speller.knownStems[newToken(word).Stem] = true
	}
	return speller
}

// CorrectTokens replaces each unknown word by the nearest vocabulary word, if one is near enough.
func (s *Speller) CorrectTokens(tokens []Token) []Token {
	correctedTokens := slices.Clone(tokens)
	for index, token := range tokens {
		if s.isCorrectable(token) {
			correctedTokens[index] = newToken(s.findNearestWord(token.Word))
		}
	}
	return correctedTokens
}

func (s *Speller) isCorrectable(token Token) bool {
	return len(token.Word) >= minLengthForOneEdit &&
		!s.knownStems[token.Stem] &&
		!english.IsStopWord(token.Word) &&
		!strings.ContainsAny(token.Word, "0123456789")
}

func (s *Speller) findNearestWord(word string) string {
	maxDistance := 1
	if len(word) >= minLengthForTwoEdits {
		maxDistance = 2
	}
	nearestWord := word
	for _, candidate := range s.wordsByInitial[word[0]] {
		if max(len(candidate)-len(word), len(word)-len(candidate)) > maxDistance {
			continue
		}
		if distance := edlib.OSADamerauLevenshteinDistance(word, candidate); distance <= maxDistance {
			nearestWord, maxDistance = candidate, distance-1
		}
	}
	return nearestWord
}

// listInflections returns words with their regular endings. A form that does not exist is harmless,
// since it has the stem of its word.
func listInflections(words []string) []string {
	var inflections []string
	for _, word := range words {
		inflections = append(inflections, word+"s", strings.TrimSuffix(word, "e")+"ing")
	}
	return inflections
}

func listDistinct(wordLists ...[]string) []string {
	words := slices.Concat(wordLists...)
	slices.Sort(words)
	return slices.Compact(words)
}
