package table

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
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
	line *line
	text string
	unit string
	// label is the text beside the range on its line.
	label layout.Tokens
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
	slices.SortStableFunc(rangeTokens, func(first, second *layout.Token) int {
		return cmp.Compare(p.linesByCell[first.Cell].Box.Y, p.linesByCell[second.Cell].Box.Y)
	})
	var bands []band
	for _, token := range rangeTokens {
		current := band{Token: token, line: p.linesByCell[token.Cell], text: token.Text}
		// A single letter is more often a label, as in "F 12-15 M 13-17".
		if next := token.GetNext(); next != nil && biomarker.IsKnownUnit(next.Text) && len(next.Text) > 1 {
			current.unit = next.Text
		}
		p.labelBand(&current, tokens, rangeTokens)
		bands = append(bands, current)
	}
	if len(bands) == 0 {
		return slices.Concat(p.joinBoundColumns(owner), p.restoreRangeDash(owner))
	}
	return bands
}

func (p *page) isPreviousResult(token *layout.Token) bool {
	found := p.findColumn(token)
	return (found.role == rolePrevious && !isBracketed(token) && found.isOver(token)) ||
		lexicon.PreviousLabels.OccursIn(findLabel(token.Cell.Tokens, token.Index))
}
