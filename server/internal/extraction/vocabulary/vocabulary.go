// Package vocabulary matches text against lists of phrases, ignoring case and punctuation.
package vocabulary

import (
	"bytes"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v3"
)

// Words is text reduced to its lower-case Latin words and digit runs.
type Words []string

// SplitWords returns the Words of text.
func SplitWords(text string) Words {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !IsLatinLetter(character) && !unicode.IsDigit(character)
	})
}

// IsLatinLetter reports whether character is a letter of the Latin script.
func IsLatinLetter(character rune) bool {
	return unicode.IsLetter(character) && (character <= unicode.MaxASCII || unicode.Is(unicode.Latin, character))
}

// CountLetters returns the number of Latin letters in text.
func CountLetters(text string) int {
	letterCount := 0
	for _, character := range text {
		if IsLatinLetter(character) {
			letterCount++
		}
	}
	return letterCount
}

// PhraseSet holds phrases indexed by their first word. It decodes from a YAML list of strings.
type PhraseSet map[string][]Words

// UnmarshalYAML implements yaml.Unmarshaler.
func (s *PhraseSet) UnmarshalYAML(node *yaml.Node) error {
	var phrases []string
	if err := node.Decode(&phrases); err != nil {
		return err
	}
	*s = PhraseSet{}
	for _, phrase := range phrases {
		words := SplitWords(phrase)
		if len(words) == 0 {
			return fmt.Errorf("phrase %q has no words", phrase)
		}
		(*s)[words[0]] = append((*s)[words[0]], words)
	}
	return nil
}

// MergeSets returns the union of sets.
func MergeSets(sets ...PhraseSet) PhraseSet {
	merged := PhraseSet{}
	for _, set := range sets {
		for firstWord, phrases := range set {
			merged[firstWord] = append(merged[firstWord], phrases...)
		}
	}
	return merged
}

// MeasurePrefix returns the word count of the longest phrase that words starts with, or 0.
func (s PhraseSet) MeasurePrefix(words Words) int {
	if len(words) == 0 {
		return 0
	}
	longest := 0
	for _, phrase := range s[words[0]] {
		if len(phrase) <= len(words) && slices.Equal(phrase, words[:len(phrase)]) {
			longest = max(longest, len(phrase))
		}
	}
	return longest
}

// MeasureLongestPhrase returns the word count of the longest phrase anywhere in words, or 0.
func (s PhraseSet) MeasureLongestPhrase(words Words) int {
	longest := 0
	for index := range words {
		longest = max(longest, s.MeasurePrefix(words[index:]))
	}
	return longest
}

// Matches reports whether words is exactly one phrase.
func (s PhraseSet) Matches(words Words) bool {
	return len(words) > 0 && s.MeasurePrefix(words) == len(words)
}

// OccursIn reports whether any phrase occurs in words.
func (s PhraseSet) OccursIn(words Words) bool {
	return s.MeasureLongestPhrase(words) > 0
}

// CountUnmatchedWords returns the number of words that are part of no phrase.
func (s PhraseSet) CountUnmatchedWords(words Words) int {
	unmatchedCount := 0
	for len(words) > 0 {
		length := s.MeasurePrefix(words)
		if length == 0 {
			unmatchedCount++
		}
		words = words[max(length, 1):]
	}
	return unmatchedCount
}

// MustDecode decodes an embedded YAML file. It panics on invalid data or an unknown key.
func MustDecode[T any](data []byte) T {
	var decoded T
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(&decoded); err != nil {
		panic(fmt.Errorf("decode vocabulary: %w", err))
	}
	return decoded
}
