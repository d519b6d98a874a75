package table

import (
	"math"
	"slices"
	"strings"

	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

const (
	// maxLineTokenCount and maxFieldCount exceed any printed line and row. They bound the work per
	// line, so that time stays linear in the word count.
	maxLineTokenCount = 600
	maxFieldCount     = 80
	// maxUnknownNameTokenCount bounds the words of a sentence that are taken as one unknown name.
	maxUnknownNameTokenCount = 40
	// maxNameTokenCount covers the longest names, with their brackets and a method.
	maxNameTokenCount = 18
	// maxNoiseLetterCount is the length of the words that OCR makes of Chinese characters and specks.
	maxNoiseLetterCount = 3
	// maxBulletTokenCount covers the marks before a name: "1.", "(a)", "** H".
	maxBulletTokenCount = 3
)

// segmentLine splits a line into entries. Each runs from a name up to the next name.
func (p *page) segmentLine(source *line) []*entry {
	var entries []*entry
	var current *entry
	var leading []*layout.Token
	for tokens := source.Tokens; len(tokens) > 0; {
		next := p.startEntry(tokens, current)
		switch {
		case next != nil:
			next.line, next.left, next.right = source, math.Inf(-1), math.Inf(1)
			if current == nil {
				next.leading = leading[max(len(leading)-maxFieldCount, 0):]
			} else {
				next.left = next.getNameBox().X - next.getNameBox().Height
				current.right = next.left
			}
			current, entries, tokens = next, append(entries, next), tokens[len(next.name):]
		case current == nil:
			leading, tokens = append(leading, tokens[0]), tokens[1:]
		case len(current.fields) < maxFieldCount:
			current.fields, tokens = append(current.fields, tokens[0]), tokens[1:]
		default:
			tokens = tokens[1:]
		}
	}
	return entries
}

// startEntry returns the entry whose name starts tokens, or nil when tokens[0] is a field of current.
func (p *page) startEntry(tokens []*layout.Token, current *entry) *entry {
	if !mayStartName(tokens[0]) || isPlaceholder(tokens[0]) {
		return nil
	}
	if name, match := p.matchLongestName(tokens); match.Quality > analyte.QualityNone {
		if current != nil && !current.hasValue() && p.isSecondName(name, match, current) {
			return nil
		}
		if next := findNextField(tokens, len(name)-1); current != nil && len(name[0].Text) <= len("NA") && len(name) == 1 &&
			(next == nil || !next.HasKind(plainValueKinds...)) {
			return nil
		}
		return &entry{name: name, match: match}
	}
	name := takeUnknownName(tokens)
	if len(name) == 0 || (current != nil && !startsSecondResult(name, tokens[len(name):], current)) {
		return nil
	}
	return &entry{name: name}
}

func mayStartName(token *layout.Token) bool {
	if token.Kind == notation.KindPunctuation {
		return token.Index == 0 && token.Text == "("
	}
	isUnit := token.Kind == notation.KindUnit && (strings.ContainsAny(token.Text, "/ ") || token.Text == "mg")
	if isUnit || token.HasKind(notation.KindBound, notation.KindPair, notation.KindDate, notation.KindTime) || isMeasuredValue(token) {
		return false
	}
	if token.Index == 0 {
		return true
	}
	preceding := token.Cell.Tokens[:token.Index]
	previous := preceding[len(preceding)-1]
	if len(preceding) <= maxBulletTokenCount && vocabulary.CountLetters(layout.JoinTokens(preceding)) <= 1 {
		return token.Kind != notation.KindUnit || previous.Kind != notation.KindNumber
	}
	if previous.Kind == notation.KindWord {
		return isLeadIn(previous) || previous.Text == "and" || vocabulary.CountLetters(previous.Text) == 0
	}
	return previous.Text != "(" && (token.Kind != notation.KindUnit || previous.Kind == notation.KindPunctuation)
}

func isLeadIn(token *layout.Token) bool { return strings.EqualFold(token.Text, "your") }

// isSecondName reports whether name repeats or annotates the name of current, which has no value yet.
func (p *page) isSecondName(name []*layout.Token, match analyte.Match, current *entry) bool {
	if vocabulary.CountLetters(layout.JoinTokens(current.name)) <= maxNoiseLetterCount && !current.isMatched() {
		return false
	}
	isNoise := p.IsRecognized && vocabulary.CountLetters(layout.JoinTokens(name)) <= maxNoiseLetterCount &&
		(name[0].IsUncertain || match.Quality < analyte.QualityExact)
	isTranslation := vocabulary.CountLetters(name[0].Cell.Tokens[0].Text) == 0 && name[0].Cell.Tokens[0].Kind == notation.KindWord
	return isNoise || match.IsGeneric || name[0].Text == "(" || (current.isMatched() &&
		(isTranslation || match.Quality == analyte.QualityPartial || slices.Contains(current.match.Candidates, match.Candidates[0])))
}

// startsSecondResult reports whether an unknown name begins another result on the line of current.
func startsSecondResult(name, following []*layout.Token, current *entry) bool {
	if len(following) > 0 && following[0].Text == ":" {
		following = following[1:]
	}
	return current.hasValue() && len(following) > 0 && !strings.Contains(name[0].Text, "/") && name[0].Text != "(" &&
		vocabulary.CountLetters(layout.JoinTokens(name)) > maxNoiseLetterCount && !name[0].IsUncertain &&
		following[0].HasKind(notation.KindNumber, notation.KindPair, notation.KindQualitative)
}

// matchLongestName returns the longest of the best-matching prefixes of tokens.
func (p *page) matchLongestName(tokens []*layout.Token) (name []*layout.Token, best analyte.Match) {
	cellTokens := tokens[0].Cell.Tokens[tokens[0].Index:]
	hasValueInLaterCell := len(tokens) > len(cellTokens) && tokens[len(cellTokens)].HasKind(notation.KindNumber, notation.KindBound, notation.KindFlag)
	for _, end := range slices.Backward(listNameEnds(cellTokens)) {
		// Before a value, a word such as "Small" in "LDL Small" is part of the name.
		if end < len(cellTokens) && hasValueInLaterCell && tokens[end].Kind == notation.KindQualitative && analyte.HasModifier(tokens[end].Text) {
			continue
		}
		// A colon is part of "A : G ratio", but it ends the heading in "Lipids: Total cholesterol".
		hasColon := slices.ContainsFunc(tokens[:end], func(token *layout.Token) bool { return token.Text == ":" })
		if match := p.matchTokens(tokens[:end]); match.Quality > best.Quality && (match.Quality > analyte.QualityPartial || (!hasColon && tokens[0].Kind == notation.KindWord)) {
			name, best = tokens[:end], match
		}
		if best.Quality == analyte.QualityExact {
			break
		}
	}
	if len(tokens) == len(cellTokens) || len(cellTokens) > maxNameTokenCount || !isTextCell(tokens[len(cellTokens)].Cell) {
		return name, best
	}
	// The next cell may qualify the name, as "Fasting" or "Urine" does.
	qualifier := tokens[len(cellTokens)].Cell.Tokens
	qualified := tokens[:len(cellTokens)+len(qualifier)]
	match := p.matchTokens(qualified)
	if match.Quality == analyte.QualityExact && !slices.Equal(match.Candidates, best.Candidates) && p.matchTokens(qualifier).Quality == analyte.QualityNone {
		return qualified, match
	}
	return name, best
}

// listNameEnds returns the lengths at which a name that starts cellTokens may end. A name never ends
// between two words, so "Haemoglobin A2" cannot match as "Haemoglobin".
func listNameEnds(cellTokens []*layout.Token) []int {
	var ends []int
	for index := 1; index <= min(len(cellTokens), maxNameTokenCount); index++ {
		if index == len(cellTokens) {
			return append(ends, index)
		}
		next := cellTokens[index]
		if mayEndName(next) {
			ends = append(ends, index)
		}
		if isMeasuredValue(next) && !isBracketed(next) {
			break
		}
	}
	return ends
}

func isTextCell(cell *layout.Cell) bool {
	return layout.ContainsKind(cell.Tokens, notation.KindWord) && !cell.Tokens[0].IsUncertain &&
		!layout.ContainsKind(cell.Tokens, valueKinds...) && !layout.ContainsKind(cell.Tokens, notation.KindFlag)
}

func mayEndName(next *layout.Token) bool {
	// Longer units without a slash are also words of names: "ratio", "index", "inches".
	const maxUnitSymbolLength = 4
	switch {
	case isBracketed(next):
		return false
	case next.Kind == notation.KindPunctuation:
		return next.Text == ":" || next.Text == "=" || next.Text == "："
	case next.Kind == notation.KindUnit:
		return len(next.Text) <= maxUnitSymbolLength || strings.Contains(next.Text, "/")
	case next.Kind == notation.KindWord:
		return false
	}
	// A number or a word such as "Low" that more words follow is still part of the name: "Glucose 1 hour".
	following := next.Cell.Tokens[next.Index+1:]
	return len(following) == 0 || following[0].Kind != notation.KindWord || strings.ContainsAny(next.Text+following[0].Text, "./")
}

// isMeasuredValue reports whether token is a number that a unit of concentration or proportion follows.
func isMeasuredValue(token *layout.Token) bool {
	following := token.Cell.Tokens[token.Index+1:]
	return token.HasKind(notation.KindNumber, notation.KindBound) && len(following) > 0 &&
		following[0].Kind == notation.KindUnit && strings.ContainsAny(following[0].Text, "/%")
}

// matchTokens matches tokens as a name, without the unit that the name may include.
func (p *page) matchTokens(tokens []*layout.Token) analyte.Match {
	words := slices.DeleteFunc(slices.Clone(tokens), func(token *layout.Token) bool {
		return token.Kind == notation.KindUnit && token != tokens[0] && strings.Contains(token.Text, "/")
	})
	text := layout.JoinTokens(words)
	if vocabulary.CountLetters(text) == 0 || (tokens[0].Kind == notation.KindFlag && vocabulary.CountLetters(tokens[0].Text) == 0) {
		return analyte.Match{}
	}
	match := p.matcher.MatchName(text, p.IsRecognized)
	// OCR turns a Chinese translation into uncertain words, which count as a remark in parentheses.
	noiseIndex := slices.IndexFunc(words, func(token *layout.Token) bool { return token.IsUncertain && token.Kind == notation.KindWord })
	if match.Quality < analyte.QualityLikely && noiseIndex > 0 {
		trimmed := p.matcher.MatchName(layout.JoinTokens(words[:noiseIndex])+" (("+layout.JoinTokens(words[noiseIndex:]), true)
		if trimmed.Quality = min(trimmed.Quality, analyte.QualityLikely); trimmed.Quality > match.Quality {
			return trimmed
		}
	}
	return match
}

// takeUnknownName returns the words that start tokens, up to a colon, a value or the end of the cell.
func takeUnknownName(tokens []*layout.Token) []*layout.Token {
	if tokens[0].Index > 0 && tokens[0].Kind != notation.KindWord {
		return nil
	}
	end := 0
	for ; end < min(len(tokens), maxUnknownNameTokenCount) && tokens[end].Cell == tokens[0].Cell; end++ {
		token := tokens[end]
		isValue := isMeasuredValue(token) || token.HasKind(rangeKinds...) || token.HasKind(notation.KindDate, notation.KindPair) ||
			(token.Kind == notation.KindNumber && ((end == 0 && !isAgeOrDuration(token)) || strings.ContainsAny(token.Text, ".,")))
		if token.Text == ":" || isLeadIn(token) || (isValue && (end <= 1 || !isBracketed(token))) {
			break
		}
	}
	name := tokens[:end]
	if len(name) == len(tokens[0].Cell.Tokens) && lexicon.NameEndings.Matches(tokens[0].Cell.Terms) {
		return name
	}
	if countProseWords(name) == 0 || vocabulary.CountLetters(layout.JoinTokens(name)) < 2 || (name[0].Kind == notation.KindFlag && len(name[0].Text) <= 2) {
		return nil
	}
	return name
}
