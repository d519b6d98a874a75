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
	// maxNoiseLetterCount is the length of the words that OCR makes of Chinese characters and specks.
	maxNoiseLetterCount = 3
	// maxSymbolLength is the length of a chemical symbol, which may also be a flag or an initial.
	maxSymbolLength = 2
	// maxBulletTokenCount covers the marks before a name: "1.", "(a)", "** H".
	maxBulletTokenCount = 3
)

// segmentLine splits a line into entries. Each runs from a name up to the next name.
func (p *page) segmentLine(source *line) []*entry {
	var entries []*entry
	var current *entry
	var leading layout.Tokens
	for tokens := source.Tokens; len(tokens) > 0; {
		if p.IsRecognized && isMisreadTranslation(tokens, current) {
			tokens = tokens[len(tokens[0].Cell.Tokens):]
		}
		next := p.startEntry(tokens, current)
		if next == nil || (current == nil && isBandLabel(next, leading)) {
			if current == nil && len(leading) < maxFieldCount {
				leading = append(leading, tokens[0])
			} else if current != nil && len(current.fields) < maxFieldCount {
				current.fields = append(current.fields, tokens[0])
			}
			tokens = tokens[1:]
			continue
		}
		next.line, next.left, next.right = source, math.Inf(-1), math.Inf(1)
		switch {
		case current == nil:
			next.leading = leading
		case followsNameLabel(next) && current.getNameCell() == next.getNameCell():
			next.left, entries = current.left, entries[:len(entries)-1]
		default:
			next.left = next.getNameBox().X - next.getNameBox().Height
			current.right = next.left
		}
		current, entries, tokens = next, append(entries, next), tokens[len(next.name):]
	}
	return entries
}

// isBandLabel reports whether an unknown name after a value labels its range, as "Diabetes mellitus: >=126" does.
func isBandLabel(candidate *entry, leading layout.Tokens) bool {
	if candidate.isMatched() || !leading.Contains(plainValueKinds...) || !candidate.getNameCell().Tokens.Contains(rangeKinds...) {
		return false
	}
	class, _ := classifyBand(candidate.name.SplitWords())
	return class != bandUnlabelled
}

// followsNameLabel reports whether a label introduces the name, as in "Test name: Ferritin".
func followsNameLabel(candidate *entry) bool {
	first := candidate.name[0]
	return first.Index <= maxBulletTokenCount && first.GetPrevious().HasText(":") &&
		lexicon.Headers[roleName].Matches(first.Cell.Tokens[:first.Index].SplitWords())
}

// isMisreadTranslation reports whether tokens start with a cell of uncertain letters and digits
// between a name and a number, which is what OCR makes of a column of Chinese.
func isMisreadTranslation(tokens layout.Tokens, current *entry) bool {
	if current == nil || !current.match.IsConfident() || len(current.fields) > 0 || tokens[0].Index > 0 {
		return false
	}
	cell := tokens[0].Cell
	isUncertain := slices.ContainsFunc(cell.Tokens, func(token *layout.Token) bool { return token.IsUncertain })
	return isUncertain && cell.Tokens.CountLetters() >= maxNoiseLetterCount && !strings.ContainsAny(cell.Text, "./%") &&
		cell.Tokens.Contains(notation.KindWord) && tokens[len(cell.Tokens):].GetFirst().HasKind(notation.KindNumber)
}

// startEntry returns the entry whose name starts tokens, or nil when tokens[0] is a field of current.
func (p *page) startEntry(tokens layout.Tokens, current *entry) *entry {
	isMisreadUnit := p.IsRecognized && current != nil && strings.Contains(tokens[0].Text, "/") && current.resemblesUnit(tokens[0])
	// "% Saturation" is a unit after a value and a name before one.
	isPercentageName := current == nil && strings.HasPrefix(tokens[0].Text, "% ")
	if (!mayStartName(tokens[0]) && !isPercentageName) || isPlaceholder(tokens[0]) || isMisreadUnit {
		return nil
	}
	if name, match := p.matchLongestName(tokens); match.Quality > analyte.QualityNone {
		next := &entry{name: name, match: match}
		isIsolatedSymbol := len(name.String()) <= maxSymbolLength && !findNextField(tokens, len(name)-1).HasKind(plainValueKinds...)
		if current != nil && (isIsolatedSymbol || p.isSecondName(next, current)) {
			return nil
		}
		return next
	}
	name := takeUnknownName(tokens)
	if len(name) == 0 || (current != nil && !startsSecondResult(name, tokens[len(name):], current)) {
		return nil
	}
	return &entry{name: name}
}

// mayStartName reports whether token starts a cell, or follows a bullet, a separator or another result.
func mayStartName(token *layout.Token) bool {
	isUnit := token.Kind == notation.KindUnit
	isData := token.HasKind(notation.KindBound, notation.KindPair, notation.KindDate, notation.KindTime) ||
		isMeasuredValue(token) || (isUnit && (strings.ContainsAny(token.Text, "/ ") || token.HasText("mg", "mg%", "Mg%", "MG%")))
	preceding, previous := token.Cell.Tokens[:token.Index], token.GetPrevious()
	switch {
	case isData, previous.HasKind(notation.KindBound) && strings.Contains(token.Text, "/"):
		return false
	case token.Kind == notation.KindPunctuation:
		return previous == nil && token.Text == "("
	case len(preceding) <= maxBulletTokenCount && preceding.CountLetters() <= 1:
		return !isUnit || !previous.HasKind(notation.KindNumber)
	case previous.Kind == notation.KindWord:
		return isPossessive(previous) || previous.Text == "and" || vocabulary.CountLetters(previous.Text) == 0
	default:
		return previous.Text != "(" && (!isUnit || previous.Kind == notation.KindPunctuation)
	}
}

// isPossessive reports whether token introduces a name within a sentence, as in "and your HbA1c was".
func isPossessive(token *layout.Token) bool { return strings.EqualFold(token.Text, "your") }

// isSecondName reports whether next stands between the name and the value of current, and only
// repeats, translates or annotates that name.
func (p *page) isSecondName(next, current *entry) bool {
	if current.hasValue() || (!current.isMatched() && current.name.CountLetters() <= maxNoiseLetterCount) {
		return false
	}
	certainWords := next.name.FilterFunc(func(token *layout.Token) bool { return !token.IsUncertain || token == next.name[0] })
	isNoise := p.IsRecognized && certainWords.CountLetters() <= maxNoiseLetterCount &&
		(next.name[0].IsUncertain || next.match.Quality < analyte.QualityExact)
	if isNoise || next.match.IsGeneric || next.isParenthesised() {
		return true
	}
	cellStart := next.getNameCell().Tokens[0]
	isTranslation := cellStart.Kind == notation.KindWord && vocabulary.CountLetters(cellStart.Text) == 0
	isSynonym := slices.Contains(current.match.Candidates, next.match.Candidates[0])
	return current.isMatched() && (isTranslation || isSynonym || !next.match.IsConfident())
}

// startsSecondResult reports whether an unknown name begins another result on the line of current.
func startsSecondResult(name, following layout.Tokens, current *entry) bool {
	if following.GetFirst().HasText(":") {
		following = following[1:]
	}
	mayBeUnitOrNoise := strings.ContainsAny(name[0].Text, "/(") || name[0].IsUncertain || name.CountLetters() <= maxNoiseLetterCount
	// Within a running line, the words before a comma end the previous item: "37.1 C, SpO2 98%".
	spansListItems := name[0].Index > 0 && name.ContainsText(",")
	return current.hasValue() && !mayBeUnitOrNoise && !spansListItems &&
		following.GetFirst().HasKind(notation.KindNumber, notation.KindPair, notation.KindQualitative)
}

// isMeasuredValue reports whether token is a number that a unit of concentration or proportion follows.
func isMeasuredValue(token *layout.Token) bool {
	next := token.GetNext()
	return token.HasKind(notation.KindNumber, notation.KindBound) && next.HasKind(notation.KindUnit) && strings.ContainsAny(next.Text, "/%")
}
