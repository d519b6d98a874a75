package table

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/patient"
	"terang/server/internal/extraction/vocabulary"
)

// bandClass is what the label of a band says about the values in it.
type bandClass int

const (
	bandUnlabelled bandClass = iota
	bandAcceptable
	bandAdverse
	// bandConditional applies to some people only: "Luteal phase", "Smokers".
	bandConditional
)

// band is one printed range with its label.
type band struct {
	*layout.Token
	line  *line
	text  string
	unit  string
	class bandClass
	sex   biomarker.Sex
}

// listBands returns the ranges that are printed for owner.
func (p *page) listBands(owner *entry) []band {
	tokens := slices.Concat(owner.fields, owner.details)
	var rangeTokens layout.Tokens
	for _, token := range slices.Concat(owner.name, tokens) {
		isValue := slices.ContainsFunc(owner.values, func(selected value) bool { return selected.Token == token })
		isNamePart := slices.Contains(owner.name, token) && (!isBracketed(token) || tokens.Contains(rangeKinds...))
		isNoise := token.IsUncertain && token.Cell == owner.getNameCell() && token.Cell != owner.values[0].Cell
		if token.HasKind(rangeKinds...) && !isValue && !isNamePart && !isNoise && !isAgeOrDuration(token) && !p.isPreviousResult(token) {
			rangeTokens = append(rangeTokens, token)
		}
	}
	var bands []band
	for _, token := range rangeTokens {
		current := band{Token: token, line: p.linesByCell[token.Cell], text: token.Text}
		// A single letter is more often a label, as in "F 12-15 M 13-17".
		if next := token.GetNext(); next != nil && biomarker.IsKnownUnit(next.Text) && len(next.Text) > 1 {
			current.unit = next.Text
		}
		for _, label := range p.listLabels(token, tokens, len(rangeTokens) > 1) {
			if current.class, current.sex = classifyBand(label); current.class != bandUnlabelled || current.sex != "" {
				break
			}
		}
		bands = append(bands, current)
	}
	if len(bands) == 0 {
		return slices.Concat(p.joinBoundColumns(owner), p.restoreRangeDash(owner))
	}
	return bands
}

// isAgeOrDuration recognises "40-49 years", "Age >50" and "2 hours".
func isAgeOrDuration(token *layout.Token) bool {
	return token.GetNext().IsPhraseOf(lexicon.NonValueSuffixes) || token.GetPrevious().IsPhraseOf(lexicon.NonValuePrefixes)
}

func (p *page) isPreviousResult(token *layout.Token) bool {
	found := p.findColumn(token)
	return (found.role == rolePrevious && !isBracketed(token) && found.isOver(token)) ||
		lexicon.PreviousLabels.OccursIn(findLabel(token.Cell.Tokens, token.Index))
}

// listLabels returns the texts that may label a range, closest first. Beside a single range, a word
// in another cell or a word such as "High" is the status of the result instead.
func (p *page) listLabels(token *layout.Token, entryTokens layout.Tokens, hasSeveralBands bool) []vocabulary.Words {
	source := p.linesByCell[token.Cell]
	labels := []vocabulary.Words{findAdjacentLabel(token, entryTokens.FilterFunc(func(other *layout.Token) bool {
		return other.Cell == token.Cell && (hasSeveralBands || other.Kind != notation.KindFlag)
	}))}
	if !hasSeveralBands {
		return labels
	}
	return append(labels,
		findAdjacentLabel(token, entryTokens.FilterFunc(func(other *layout.Token) bool { return p.linesByCell[other.Cell] == source })),
		entryTokens.FilterFunc(func(other *layout.Token) bool {
			gap := other.Box.Y - token.Box.Bottom()
			return other.Box.Y > token.Box.Center().Y && gap < token.Box.Height &&
				layout.OverlapsHorizontally(other.Cell.Box, token.Box) && !other.Cell.Tokens.Contains(rangeKinds...)
		}).SplitWords(),

		p.readBandHeader(token))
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

// findAdjacentLabel returns the words before token or, where the first range has no label before it, after it.
func findAdjacentLabel(token *layout.Token, tokens layout.Tokens) vocabulary.Words {
	index := slices.Index(tokens, token)
	if index < 0 {
		return nil
	}
	isText := func(other *layout.Token) bool {
		return other.HasKind(textKinds...) || other.Text == "M" || (other.HasKind(rangeKinds...) && isAgeOrDuration(other))
	}
	readBefore := func(end int) vocabulary.Words {
		start := end
		for start > 0 && isText(tokens[start-1]) && tokens[start-1].Cell == tokens[end-1].Cell {
			start--
		}
		return tokens[start:end].SplitWords()
	}
	firstIndex := slices.IndexFunc(tokens, func(other *layout.Token) bool { return other.HasKind(rangeKinds...) && !isText(other) })
	if class, sex := classifyBand(readBefore(firstIndex)); class != bandUnlabelled || sex != "" {
		return readBefore(index)
	}
	start := index + 1
	if start < len(tokens) && !isText(tokens[start]) && tokens[start].Kind == notation.KindUnit {
		start++
	}
	end := start
	for end < len(tokens) && isText(tokens[end]) && tokens[end].Cell == tokens[start].Cell {
		end++
	}
	return tokens[start:end].SplitWords()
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
