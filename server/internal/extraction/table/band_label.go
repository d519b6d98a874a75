package table

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/patient"
	"terang/server/internal/extraction/vocabulary"
)

// labelBand classifies current by the closest text that says whom it applies to. Beside a single
// range, a word in another cell or a word such as "High" is the status of the result instead.
func (p *page) labelBand(current *band, entryTokens, rangeTokens layout.Tokens) {
	token, hasSeveralBands := current.Token, len(rangeTokens) > 1
	current.label = findAdjacentLabel(token, entryTokens.FilterFunc(func(other *layout.Token) bool {
		return other.Cell == token.Cell && (hasSeveralBands || other.Kind != notation.KindFlag)
	}))
	current.class, current.sex = classifyBand(current.label.SplitWords())
	if !hasSeveralBands {
		if current.class == bandUnlabelled && countProseWords(current.label) > 0 {
			current.class, _ = classifyBand(findStackedLabel(token, entryTokens.Filter(notation.KindWord), token))
		}
		return
	}
	lineLabel := findAdjacentLabel(token, entryTokens.FilterFunc(func(other *layout.Token) bool {
		isResultFlag := other.Kind == notation.KindFlag && other.GetPrevious().HasKind(plainValueKinds...)
		return p.linesByCell[other.Cell] == current.line && !isResultFlag
	}))
	if len(current.label) == 0 {
		current.label = lineLabel
	}
	stackedLabel := findStackedLabel(token, entryTokens, rangeTokens.GetLast())
	for _, words := range []vocabulary.Words{lineLabel.SplitWords(), stackedLabel, p.readBandHeader(token)} {
		if current.class == bandUnlabelled && current.sex == "" {
			current.class, current.sex = classifyBand(words)
		}
	}
	// "Male" may head several bands that have labels of their own.
	current.sex = cmp.Or(current.sex, patient.ClassifySex(stackedLabel))
}

// isWrappedBandLabel reports whether cell is the first line of a long label in the range column.
func (p *page) isWrappedBandLabel(cell *layout.Cell) bool {
	class, _ := classifyBand(cell.Terms)
	return class != bandUnlabelled && len(cell.Terms) < minNoteWordCount && !cell.Tokens.Contains(numericKinds...) &&
		p.findColumn(cell.Tokens[0]).role == roleRange
}

// findAdjacentLabel returns the text before token or, where the first range has no label before it, after it.
func findAdjacentLabel(token *layout.Token, tokens layout.Tokens) layout.Tokens {
	index := slices.Index(tokens, token)
	if index < 0 {
		return nil
	}
	firstIndex := slices.IndexFunc(tokens, func(other *layout.Token) bool { return other.HasKind(rangeKinds...) && !isLabelText(other) })
	class, sex := classifyBand(takeTrailingLabel(tokens[:firstIndex]).SplitWords())
	if after := takeLeadingLabel(tokens[index+1:]); class == bandUnlabelled && sex == "" && (len(after) > 0 || index > firstIndex) {
		return after
	}
	return takeTrailingLabel(tokens[:index])
}

func isLabelText(token *layout.Token) bool {
	return token.HasKind(textKinds...) || token.Text == "M" || (token.HasKind(rangeKinds...) && isAgeOrDuration(token))
}

// takeTrailingLabel returns the text of one cell that ends tokens.
func takeTrailingLabel(tokens layout.Tokens) layout.Tokens {
	start := len(tokens)
	for start > 0 && isLabelText(tokens[start-1]) && tokens[start-1].Cell == tokens.GetLast().Cell {
		start--
	}
	return tokens[start:]
}

// takeLeadingLabel returns the text of one cell that starts tokens, after a unit if there is one.
func takeLeadingLabel(tokens layout.Tokens) layout.Tokens {
	if tokens.GetFirst().HasKind(notation.KindUnit) && !isLabelText(tokens[0]) {
		tokens = tokens[1:]
	}
	end := 0
	for end < len(tokens) && isLabelText(tokens[end]) && tokens[end].Cell == tokens[0].Cell {
		end++
	}
	return tokens[:end]
}

// findStackedLabel returns the words under token or, where lastRange has no label under it, over token.
func findStackedLabel(token *layout.Token, entryTokens layout.Tokens, lastRange *layout.Token) vocabulary.Words {
	labelTokens := entryTokens.FilterFunc(func(other *layout.Token) bool { return !other.Cell.Tokens.Contains(rangeKinds...) })
	readBelow := func(upper *layout.Token) vocabulary.Words {
		return labelTokens.FilterFunc(func(other *layout.Token) bool { return isDirectlyAbove(upper.Box, other.Cell.Box) }).SplitWords()
	}
	isLevelWithLast := layout.MeasureVerticalOverlap(token.Box, lastRange.Box) > 0
	class, sex := classifyBand(readBelow(lastRange))
	if below := readBelow(token); class != bandUnlabelled || sex != "" || (isLevelWithLast && len(below) > 0) {
		return below
	}
	return labelTokens.FilterFunc(func(other *layout.Token) bool {
		return isDirectlyAbove(other.Cell.Box, token.Cell.Box) && !other.Cell.Tokens.Contains(plainValueKinds...)
	}).SplitWords()
}

// readBandHeader returns the header over token, in a table that has a column for each band.
func (p *page) readBandHeader(token *layout.Token) vocabulary.Words {
	active := p.linesByCell[token.Cell].header
	if active == nil || !slices.ContainsFunc(active.columns, func(other *column) bool {
		class, sex := classifyBand(other.words)
		return class == bandAdverse || sex != ""
	}) {
		return nil
	}
	return p.findColumn(token).words
}

func classifyBand(label vocabulary.Words) (class bandClass, sex biomarker.Sex) {
	adverseLength := lexicon.Bands.Adverse.MeasureLongestPhrase(label)
	conditionalLength := lexicon.Bands.Conditional.MeasureLongestPhrase(label)
	switch {
	case lexicon.Bands.Acceptable.MeasureLongestPhrase(label) > max(adverseLength, conditionalLength):
		class = bandAcceptable
	case adverseLength > 0:
		class = bandAdverse
	case conditionalLength > 0:
		class = bandConditional
	}
	return class, patient.ClassifySex(label)
}
