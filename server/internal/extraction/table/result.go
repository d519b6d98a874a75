package table

import (
	"slices"
	"strings"
	"time"
	"unicode"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

// buildResults returns the result of owner, or two results for a pair such as 120/80.
func (p *page) buildResults(owner *entry, format notation.NumberFormat) []Result {
	result := Result{
		Name: formatName(owner.name), Match: owner.match, Specimen: owner.line.specimen, Date: p.findDate(owner),
		PageNumber: p.Number, BoundingBox: owner.name[0].ImageBox, IsRecognized: p.IsRecognized, IsFromProse: owner.isInSentence(),
	}
	if !owner.isInline() {
		result.NameCell = owner.getNameCell()
	}
	data := slices.Concat(owner.fields, owner.details).FilterFunc(func(token *layout.Token) bool { return token.Kind != notation.KindWord })
	for _, token := range append(data, owner.name...) {
		result.BoundingBox = result.BoundingBox.Union(token.ImageBox)
	}
	for index, current := range owner.values {
		bands := p.selectBands(owner, p.listBandsOfValue(owner, index, format), p.linesByCell[current.Cell])
		quantity := p.buildQuantity(owner, current, bands, format)
		if owner.match.IsPair {
			return splitPair(result, quantity, bands)
		}
		result.Quantities = append(result.Quantities, quantity)
	}
	return []Result{result}
}

// formatName returns the printed name without a translation or separator at its end.
func formatName(name layout.Tokens) string {
	for index, token := range name {
		if index > 0 && unicode.Is(unicode.Han, []rune(token.Text)[0]) &&
			vocabulary.CountLetters(name[:index].String()) > 0 {
			name = name[:index]
			break
		}
	}
	return strings.Trim(name.String(), " :=,-(")
}

func (p *page) findDate(owner *entry) time.Time {
	if found := p.findColumn(owner.values[0].Token); found.isDated {
		return found.date
	}
	dates := slices.Concat(owner.leading, owner.fields).Filter(notation.KindDate)
	if len(dates) == 0 {
		return findBracketedPeriod(owner.values[0].Cell)
	}
	// Beside an earlier result, the date is that result's.
	hasEarlierResult := owner.line.header.hasRole(rolePrevious) || lexicon.PreviousLabels.OccursIn(owner.fields.SplitWords())
	if hasEarlierResult || len(dates) > 1 || len(owner.fields.Filter(plainValueKinds...)) > len(owner.values) {
		return time.Time{}
	}
	return p.parseDate(dates[0])
}

// findBracketedPeriod returns the start of the month that ends cell, as in "7.1 % (Jan 2024)".
func findBracketedPeriod(cell *layout.Cell) time.Time {
	last := cell.Tokens.GetLast()
	if !last.HasText(")") || !last.GetPrevious().HasKind(notation.KindNumber) || !last.GetPrevious().GetPrevious().HasKind(notation.KindWord) {
		return time.Time{}
	}
	start, _ := notation.ParsePeriodSuffix(strings.TrimSuffix(cell.Text, ")"))
	return start
}

func (p *page) parseDate(token *layout.Token) time.Time {
	date, _ := notation.ParseDatePrefix(token.Text)
	return date.Resolve(p.options.IsMonthFirst)
}

func (p *page) buildQuantity(owner *entry, current value, bands []band, format notation.NumberFormat) Quantity {
	active := owner.line.header
	quantity := Quantity{
		Measurement:       biomarker.Measurement{Unit: current.unit, PrintedFlag: p.findFlag(owner, current)},
		HasCompetingValue: current.isAmbiguous || (active != nil && active.isOrderUncertain),
		IsValueUncertain:  current.IsUncertain && current.Kind != notation.KindQualitative,
	}
	if number, isNumber := notation.ParseNumber(current.Text, format); isNumber {
		quantity.Value, quantity.Decimals = &number.Value, number.Decimals
	} else {
		quantity.ValueText = current.Text
		quantity.IsValueUncertain = quantity.IsValueUncertain || current.Kind == notation.KindNumber
	}
	if current.Kind == notation.KindQualitative && owner.hasPlainValue() {
		return quantity
	}
	quantity.Range = mergeBands(bands, format)
	for _, used := range bands {
		quantity.IsRangeUncertain = quantity.IsRangeUncertain || used.IsUncertain
		for _, text := range notation.ListNumbers(used.text) {
			bound, _ := notation.ParseNumber(text, format)
			quantity.RangeDecimals = max(quantity.RangeDecimals, bound.Decimals)
		}
	}
	return quantity
}

// findFlag returns the mark that is printed for current. "H" or "L" outranks an asterisk.
func (p *page) findFlag(owner *entry, current value) biomarker.PrintedFlag {
	found := biomarker.PrintedFlagNone
	for _, token := range slices.Concat(owner.leading, owner.fields).Filter(notation.KindFlag) {
		if p.isFlagOfValue(owner, token, current) && (found == biomarker.PrintedFlagNone || found == biomarker.PrintedFlagAbnormal) {
			found, _ = notation.ParseFlag(token.Text)
		}
	}
	return found
}

func (p *page) isFlagOfValue(owner *entry, flag *layout.Token, current value) bool {
	source, cellTokens := p.linesByCell[flag.Cell], flag.Cell.Tokens
	labelsBand := len(flag.Text) > maxSymbolLength && cellTokens.Contains(rangeKinds...)
	switch {
	case flag.IsUncertain || (source != owner.line && source != p.linesByCell[current.Cell]):
		return false
	case slices.Contains(owner.leading, flag):
		return true
	case flag.Cell != current.Cell && (labelsBand || cellTokens.Contains(notation.KindWord)):
		return false
	}
	isCloserToOtherValue := slices.ContainsFunc(owner.fields.Filter(plainValueKinds...), func(other *layout.Token) bool {
		return !hasSiteCodeShape(other) &&
			layout.MeasureHorizontalOverlap(flag.Box, other.Box) > layout.MeasureHorizontalOverlap(flag.Box, current.Box)
	})
	return p.findColumn(flag).role == roleFlag || !isCloserToOtherValue
}

func splitPair(pair Result, quantity Quantity, bands []band) []Result {
	var rangeTexts [2]string
	if len(bands) == 1 && bands[0].Kind == notation.KindPairRange {
		rangeTexts[0], rangeTexts[1] = notation.SplitPairRange(bands[0].text)
	}
	var results []Result
	for index, text := range notation.ListNumbers(quantity.ValueText) {
		number, _ := notation.ParseNumber(text, notation.DecimalPoint)
		part, partQuantity := pair, quantity
		// One flag marks the pair, so it says nothing about either part.
		partQuantity.Measurement = biomarker.Measurement{Value: &number.Value, Unit: quantity.Unit}
		partQuantity.Range, _ = notation.ParseRange(rangeTexts[index], notation.DecimalPoint)
		part.Match.Candidates, part.Quantities = pair.Match.Candidates[index:index+1], []Quantity{partQuantity}
		results = append(results, part)
	}
	return results
}
