package table

import (
	"slices"
	"strings"

	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxNameTokenCount covers the longest names, with their brackets and a method.
	maxNameTokenCount = 18
	// maxUnknownNameTokenCount bounds the words of a sentence that are taken as one unknown name.
	maxUnknownNameTokenCount = 40
	// maxUnitSymbolLength excludes the units that are also words of names: "ratio", "index", "inches".
	maxUnitSymbolLength = 4
)

// matchLongestName returns the longest of the best-matching prefixes of tokens.
func (p *page) matchLongestName(tokens layout.Tokens) (name layout.Tokens, best analyte.Match) {
	cellTokens := tokens[0].Cell.Tokens[tokens[0].Index:]
	nextCellStart := tokens[len(cellTokens):].GetFirst()
	for _, end := range slices.Backward(listNameEnds(cellTokens, nextCellStart)) {
		candidate := tokens[:end]
		match := p.matchTokens(candidate)
		// A colon is part of "A : G ratio", but it ends the heading in "Lipids: Total cholesterol".
		mayBePartial := !candidate.ContainsText(":") && candidate[0].Kind == notation.KindWord
		if match.Quality > best.Quality && (match.IsConfident() || mayBePartial) {
			name, best = candidate, match
		}
		if best.Quality == analyte.QualityExact {
			break
		}
	}
	if nextCellStart == nil || len(cellTokens) > maxNameTokenCount || !isTextCell(nextCellStart.Cell) {
		return name, best
	}
	// The next cell may qualify the name, as "Fasting" or "Urine" does.
	qualifier := nextCellStart.Cell.Tokens
	qualified := tokens[:len(cellTokens)+len(qualifier)]
	match := p.matchTokens(qualified)
	if match.Quality == analyte.QualityExact && !match.HasSameCandidates(best) && p.matchTokens(qualifier).Quality == analyte.QualityNone {
		return qualified, match
	}
	return name, best
}

func isTextCell(cell *layout.Cell) bool {
	return len(cell.Tokens) <= maxNameTokenCount && cell.Tokens.Contains(notation.KindWord) && !cell.Tokens[0].IsUncertain &&
		!cell.Tokens.Contains(valueKinds...) && !cell.Tokens.Contains(notation.KindFlag)
}

// listNameEnds returns the lengths at which a name that starts cellTokens may end.
func listNameEnds(cellTokens layout.Tokens, nextCellStart *layout.Token) []int {
	isValueInNextCell := nextCellStart.HasKind(notation.KindNumber, notation.KindBound, notation.KindFlag)
	var ends []int
	for index := 1; index <= min(len(cellTokens), maxNameTokenCount); index++ {
		if index == len(cellTokens) {
			return append(ends, index)
		}
		next := cellTokens[index]
		// Before a value, the last word of "LDL Small" or "Haemoglobin A" is neither a result nor a flag.
		isModifier := next.Text == "A" || (next.Kind == notation.KindQualitative && analyte.HasModifier(next.Text))
		if (mayFollowName(next) && (!isValueInNextCell || !isModifier)) || startsSmallPrint(cellTokens, index) {
			ends = append(ends, index)
		}
		if isMeasuredValue(next) && !isBracketed(next) {
			break
		}
	}
	return ends
}

// startsSmallPrint reports whether a method in smaller print follows the name at cellTokens[index].
func startsSmallPrint(cellTokens layout.Tokens, index int) bool {
	rest := cellTokens[index:]
	return rest[0].Kind == notation.KindWord && rest[0].Box.Height <= maxAnnotationHeight*cellTokens[index-1].Box.Height &&
		rest.CountLetters() > maxNoiseLetterCount && !analyte.HasModifier(rest.String())
}

// mayFollowName is false for a word, so that "Haemoglobin A2" cannot match as "Haemoglobin".
func mayFollowName(token *layout.Token) bool {
	switch {
	case token.Kind == notation.KindWord || isBracketed(token):
		return false
	case token.Kind == notation.KindPunctuation:
		return token.HasText(":", "=", "：")
	case token.Kind == notation.KindUnit:
		return len(token.Text) <= maxUnitSymbolLength || strings.Contains(token.Text, "/")
	}
	// A whole number or a word such as "Low" that more words follow is still part of the name: "Glucose 1 hour".
	next := token.GetNext()
	return !next.HasKind(notation.KindWord) || strings.ContainsAny(token.Text+next.Text, "./")
}

// matchTokens matches tokens as a name, without the unit that the name may include.
func (p *page) matchTokens(tokens layout.Tokens) analyte.Match {
	words := tokens.FilterFunc(func(token *layout.Token) bool {
		return token.Kind != notation.KindUnit || !strings.Contains(token.Text, "/")
	})
	startsWithMark := tokens[0].Kind == notation.KindFlag && tokens[:1].CountLetters() == 0
	if words.CountLetters() == 0 || startsWithMark {
		return analyte.Match{}
	}
	match := p.matcher.MatchName(words.String(), p.IsRecognized)
	noiseIndex := slices.IndexFunc(words, func(token *layout.Token) bool { return token.IsUncertain && token.Kind == notation.KindWord })
	if match.IsConfident() || noiseIndex <= 0 || words[noiseIndex].Cell != words.GetLast().Cell ||
		!p.matcher.MatchName(words[:noiseIndex].String(), true).IsConfident() {
		return match
	}
	// OCR turns a Chinese translation into uncertain words, which count as a remark in parentheses.
	trimmed := p.matcher.MatchName(words[:noiseIndex].String()+" ("+strings.Join(words[noiseIndex:].SplitWords(), " ")+")", true)
	if trimmed.Quality = min(trimmed.Quality, analyte.QualityLikely); trimmed.Quality > match.Quality {
		return trimmed
	}
	return match
}

// takeUnknownName returns the words that start tokens, up to a colon, a value or the end of the cell.
func takeUnknownName(tokens layout.Tokens) layout.Tokens {
	first, cell := tokens[0], tokens[0].Cell
	if first.Index == 0 && lexicon.NameEndings.Matches(cell.Terms) {
		return cell.Tokens
	}
	if (first.Index > 0 && first.Kind != notation.KindWord) || (first.Kind == notation.KindFlag && len(first.Text) <= maxSymbolLength) {
		return nil
	}
	name := cell.Tokens[first.Index:min(first.Index+maxUnknownNameTokenCount, len(cell.Tokens))]
	for index, token := range name {
		if endsUnknownName(token, index) {
			name = name[:index]
			break
		}
	}
	if countProseWords(name) == 0 || name.CountLetters() < maxSymbolLength {
		return nil
	}
	return name
}

func endsUnknownName(token *layout.Token, nameLength int) bool {
	isDecimal := token.Kind == notation.KindNumber && strings.ContainsAny(token.Text, ".,")
	isLeadingNumber := token.Kind == notation.KindNumber && nameLength == 0 && !isAgeOrDuration(token)
	isData := isDecimal || hasSiteCodeShape(token) || isLeadingNumber || isMeasuredValue(token) ||
		token.HasKind(rangeKinds...) || token.HasKind(notation.KindDate, notation.KindPair)
	isRemark := nameLength > 1 && isBracketed(token)
	return token.Text == ":" || isPossessive(token) || (isData && !isRemark)
}
