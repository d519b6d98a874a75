// Package phrase turns casually typed text into stemmed tokens and finds patterns in them.
package phrase

import (
	_ "embed"
	"fmt"
	"regexp"
	"strings"

	"github.com/kljensen/snowball/english"
	"go.yaml.in/yaml/v3"
	"golang.org/x/text/unicode/norm"
)

//go:embed expansions.yaml
var expansionsFile []byte

var (
	// A word is one Chinese character, a decimal number, or a run of letters and digits.
	wordPattern    = regexp.MustCompile(`\p{Han}|\d+\.\d+|[a-z0-9]+`)
	symbolReplacer = strings.NewReplacer("'", "", "’", "", "`", "", "μ", "u", "%", " percent ", "&", " and ")
)

// Token is one lower-case word with its stem.
type Token struct {
	Word string
	Stem string
}

func newToken(word string) Token {
	return Token{Word: word, Stem: english.Stem(word, false)}
}

// IsNumber reports whether the token consists of digits and decimal points.
func (t Token) IsNumber() bool {
	return strings.Trim(t.Word, "0123456789.") == ""
}

// Tokenizer splits text into tokens, writing out contractions and chat abbreviations.
type Tokenizer struct {
	expansions map[string]string
}

// NewTokenizer loads the embedded expansions.
func NewTokenizer() (*Tokenizer, error) {
	var shortFormsByExpansion map[string][]string
	if err := yaml.Unmarshal(expansionsFile, &shortFormsByExpansion); err != nil {
		return nil, fmt.Errorf("parse expansions.yaml: %w", err)
	}
	expansions := map[string]string{}
	for expansion, shortForms := range shortFormsByExpansion {
		for _, shortForm := range shortForms {
			expansions[shortForm] = expansion
		}
	}
	return &Tokenizer{expansions: expansions}, nil
}

// SplitText returns the tokens of text, without punctuation.
func (t *Tokenizer) SplitText(text string) []Token {
	var tokens []Token
	for _, word := range SplitWords(text) {
		expansion, isShortForm := t.expansions[word]
		if !isShortForm {
			expansion = word
		}
		for expandedWord := range strings.FieldsSeq(expansion) {
			tokens = append(tokens, newToken(expandedWord))
		}
	}
	return tokens
}

// SplitWords returns the lower-case words of text as they were typed.
func SplitWords(text string) []string {
	return wordPattern.FindAllString(symbolReplacer.Replace(strings.ToLower(norm.NFKC.String(text))), -1)
}

// JoinWords returns the words of tokens, separated by single spaces.
func JoinWords(tokens []Token) string {
	words := make([]string, len(tokens))
	for index, token := range tokens {
		words[index] = token.Word
	}
	return strings.Join(words, " ")
}
