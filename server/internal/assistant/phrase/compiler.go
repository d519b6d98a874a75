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
	patternsByName     map[string]Pattern
	words              []string
	err                error
}

// NewCompiler returns a compiler whose expressions may refer to the named concepts.
func NewCompiler(conceptExpressions map[string][]string) *Compiler {
	return &Compiler{
		conceptExpressions: conceptExpressions,
		patternsByName: map[string]Pattern{
			"NUMBER": matchToken(Token.IsNumber),
			"WORD":   matchToken(func(Token) bool { return true }),
			"..":     matchGap,
			"^":      matchTextStart,
			"$":      matchTextEnd,
		},
	}
}

// Compile returns a pattern that matches any of expressions. Err reports an invalid expression.
func (c *Compiler) Compile(expressions ...string) Pattern {
	var alternatives []Pattern
	for _, expression := range expressions {
		alternatives = append(alternatives, c.compileSequence(expression))
	}
	return matchAlternatives(alternatives)
}

// Err returns the errors of all expressions compiled so far.
func (c *Compiler) Err() error {
	return c.err
}

// ListWords returns the words of all expressions compiled so far.
func (c *Compiler) ListWords() []string {
	return c.words
}

func (c *Compiler) compileSequence(expression string) Pattern {
	element, rest, hasRest := strings.Cut(expression, " ")
	var alternatives []Pattern
	for term := range strings.SplitSeq(element, "|") {
		alternatives = append(alternatives, c.compileTerm(term))
	}
	if !hasRest {
		return matchAlternatives(alternatives)
	}
	return matchSequence(matchAlternatives(alternatives), c.compileSequence(rest))
}

func (c *Compiler) compileTerm(term string) Pattern {
	if pattern, isCompiled := c.patternsByName[term]; isCompiled {
		return pattern
	}
	if expressions, isConcept := c.conceptExpressions[term]; isConcept {
		c.patternsByName[term] = c.Compile(expressions...)
		return c.patternsByName[term]
	}

	word, isExact := strings.CutPrefix(term, "=")
	if word == "" || wordPattern.FindString(word) != word {
		c.err = errors.Join(c.err, fmt.Errorf("term %q is neither a word nor a concept", term))
	}
	c.words = append(c.words, word)
	if isExact {
		return matchToken(func(token Token) bool { return token.Word == word })
	}
	stem := newToken(word).Stem
	return matchToken(func(token Token) bool { return token.Stem == stem })
}
