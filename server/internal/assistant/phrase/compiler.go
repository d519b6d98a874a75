package phrase

import (
	"errors"
	"fmt"
	"strings"
)

// Compiler builds patterns from the expressions in a vocabulary file. An expression is a sequence
// of elements separated by spaces:
//
//	pain       a word with the same stem
//	=fasting   exactly this word
//	CHEST      any expression of the concept with this upper-case name
//	NUMBER     any number
//	WORD       any word
//	a|b|CHEST  any one of the alternatives
//	..         a gap of up to four words
//	^ and $    the start and the end of the text
type Compiler struct {
	conceptExpressions map[string][]string
	patternsByName     map[string]indexedPattern
	words              []string
	err                error
}

// NewCompiler returns a compiler whose expressions may refer to the named concepts.
func NewCompiler(conceptExpressions map[string][]string) *Compiler {
	return &Compiler{
		conceptExpressions: conceptExpressions,
		patternsByName: map[string]indexedPattern{
			"NUMBER": {match: matchToken(Token.IsNumber)},
			"WORD":   {match: matchToken(func(Token) bool { return true })},
			"..":     {match: matchGap},
			"^":      {match: matchTextStart},
			"$":      {match: matchTextEnd},
		},
	}
}

// Compile returns a pattern that matches any of expressions. Err reports an invalid expression.
func (c *Compiler) Compile(expressions ...string) Pattern {
	return c.compileExpressions(expressions).match
}

// Err returns the errors of all expressions compiled so far.
func (c *Compiler) Err() error {
	return c.err
}

// ListWords returns the words of all expressions compiled so far.
func (c *Compiler) ListWords() []string {
	return c.words
}

func (c *Compiler) compileExpressions(expressions []string) indexedPattern {
	var alternatives []indexedPattern
	for _, expression := range expressions {
		alternatives = append(alternatives, c.compileSequence(expression))
	}
	return indexAlternatives(alternatives)
}

func (c *Compiler) compileSequence(expression string) indexedPattern {
	element, rest, hasRest := strings.Cut(expression, " ")
	var alternatives []indexedPattern
	for term := range strings.SplitSeq(element, "|") {
		alternatives = append(alternatives, c.compileTerm(term))
	}
	sequence := indexAlternatives(alternatives)
	if hasRest {
		sequence.match = matchSequence(sequence.match, c.compileSequence(rest).match)
	}
	return sequence
}

func (c *Compiler) compileTerm(term string) indexedPattern {
	if pattern, isCompiled := c.patternsByName[term]; isCompiled {
		return pattern
	}
	if expressions, isConcept := c.conceptExpressions[term]; isConcept {
		c.patternsByName[term] = c.compileExpressions(expressions)
		return c.patternsByName[term]
	}

	word, isExact := strings.CutPrefix(term, "=")
	if word == "" || wordPattern.FindString(word) != word {
		c.err = errors.Join(c.err, fmt.Errorf("term %q is neither a word nor a concept", term))
	}
	c.words = append(c.words, word)
	stem := newToken(word).Stem
	isMatch := func(token Token) bool { return token.Stem == stem && (!isExact || token.Word == word) }
	return indexedPattern{match: matchToken(isMatch), firstStems: []string{stem}}
}
