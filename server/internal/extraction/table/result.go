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
		result.NameCell = owner.name[0].Cell
	}
	for _, token := range slices.Concat(owner.name, owner.fields, owner.details) {
		if token.Kind != notation.KindWord && token.Kind != notation.KindPunctuation || slices.Contains(owner.name, token) || token.Text == ")" {
			result.BoundingBox = result.BoundingBox.Union(token.ImageBox)
		}
	}
	for index, current := range owner.values {
		bands := p.selectBands(p.listBandsOfValue(owner, index, format), p.linesByCell[current.Cell])
		quantity := p.buildQuantity(owner, current, bands, format)
		if owner.match.IsPair {
			return splitPair(result, quantity, bands)
		}
		result.Quantities = append(result.Quantities, quantity)
	}
	return []Result{result}
}

// formatName returns the printed name without a translation or separator at its end.
func formatName(name []*layout.Token) string {
	for index, token := range name {
		if index > 0 && unicode.Is(unicode.Han, []rune(token.Text)[0]) &&
			vocabulary.CountLetters(layout.JoinTokens(name[:index])) > 0 {
			name = name[:index]
			break
		}
	}
	return strings.Trim(layout.JoinTokens(name), " :=,-(")
}

func (p *page) findDate(owner *entry) time.Time {
	if found := p.findColumn(owner.values[0].Token); found.isDated {
		return found.date
	}
	dates := layout.FilterByKind(slices.Concat(owner.leading, owner.fields), notation.KindDate)
	if len(dates) != 1 || len(layout.FilterByKind(owner.fields, plainValueKinds...)) > len(owner.values) {
		return time.Time{}
	}
	return p.parseDate(dates[0])
}

func (p *page) parseDate(token *layout.Token) time.Time {
	date, _ := notation.ParseDatePrefix(token.Text)
	return date.Resolve(p.options.IsMonthFirst)
}

func (p *page) buildQuantity(owner *entry, current value, bands []band, format notation.NumberFormat) Quantity {
	active := owner.line.header
	quantity := Quantity{
		Measurement:      biomarker.Measurement{Unit: current.unit, PrintedFlag: p.findFlag(owner, current)},
		HasRivalValue:    current.hasRival || (active != nil && active.isOrderUncertain),
		IsValueUncertain: current.IsUncertain && current.Kind != notation.KindQualitative,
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

// findFlag returns the mark that is printed for current, on its line.
func (p *page) findFlag(owner *entry, current value) biomarker.PrintedFlag {
	found := biomarker.PrintedFlagNone
	for _, token := range layout.FilterByKind(slices.Concat(owner.leading, owner.fields), notation.KindFlag) {
		source := p.linesByCell[token.Cell]
		isWordOfText := token.Cell != current.Cell && !slices.Contains(owner.leading, token) &&
			(layout.ContainsKind(token.Cell.Tokens, notation.KindWord) || (len(token.Text) > len("HH") && layout.ContainsKind(token.Cell.Tokens, rangeKinds...)))
		if isWordOfText || token.IsUncertain || (source != owner.line && source != p.linesByCell[current.Cell]) || p.marksOtherValue(owner, token, current) {
			continue
		}
		if flag, _ := notation.ParseFlag(token.Text); found == biomarker.PrintedFlagNone || found == biomarker.PrintedFlagAbnormal {
			found = flag
		}
	}
	return found
}

func (p *page) marksOtherValue(owner *entry, flag *layout.Token, current value) bool {
	if p.findColumn(flag).role == roleFlag || slices.Contains(owner.leading, flag) {
		return false
	}
	return slices.ContainsFunc(layout.FilterByKind(owner.fields, plainValueKinds...), func(other *layout.Token) bool {
		return !hasSiteCodeShape(other) && layout.MeasureHorizontalOverlap(flag.Box, other.Box) > layout.MeasureHorizontalOverlap(flag.Box, current.Box)
	})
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
