package table

import (
	"cmp"
	"slices"

	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

const (
	// maxWrapDistance, in text heights, is the distance between the centres of two lines of one name.
	maxWrapDistance = 1.8
	// distanceTolerance is the ratio within which two line distances count as equal.
	distanceTolerance = 1.15
	// maxFragmentCount is the most lines that a name extends over on one side of its value.
	maxFragmentCount = 3
	// maxCentringOffset, in text heights, is the distance between a value and a name that are centred on each other.
	maxCentringOffset = 0.95
	// maxAnnotationHeight, as a fraction of the height of the name above, marks the small print of a method.
	maxAnnotationHeight = 0.9
)

func getAbove(source *line) *line { return source.above }

func getBelow(source *line) *line { return source.below }

// getFragment returns the entry of a line that has a name and no value.
func getFragment(source *line) *entry {
	if source == nil || len(source.entries) != 1 || !source.entries[0].lacksValue() || len(source.entries[0].name) > maxNameTokenCount {
		return nil
	}
	return source.entries[0]
}

// listFragments returns the names that continue the name of owner in one direction, nearest first.
// A name that is closer to the next result, and completes its name, belongs to that one.
func (p *page) listFragments(owner *entry, step func(*line) *line) []*entry {
	var fragments []*entry
	lastBox, lastDistance := owner.getNameBox(), 0.0
	for source := step(owner.line); source != nil && len(fragments) < maxFragmentCount; source = step(source) {
		if len(source.entries) == 0 {
			if source.isHeader || measureDistance(lastBox, source.Box) > maxWrapDistance*lastBox.Height {
				break
			}
			continue
		}
		box := source.entries[0].getNameBox()
		distance := measureDistance(lastBox, box)
		if distance > maxWrapDistance*lastBox.Height || !areLeftAligned(lastBox, box) {
			break
		}
		// A name that a colon and more text follow starts a note: "LDL: Optimal <2.6, ...".
		if next := source.entries[0].name.GetLast().GetNext(); next.HasText(":") && next.GetNext() != nil {
			break
		}
		if getFragment(source) == nil {
			if distanceTolerance*distance < lastDistance && p.completesName(fragments[len(fragments)-1], source.entries[0]) {
				return fragments[:len(fragments)-1]
			}
			break
		}
		fragments, lastBox, lastDistance = append(fragments, source.entries[0]), box, distance
	}
	return fragments
}

func (p *page) completesName(fragment, other *entry) bool {
	return p.matchTokens(joinNames(fragment, other)).IsConfident()
}

// isAnnotation reports whether candidate is a method or a remark under a name.
func isAnnotation(candidate *entry) bool {
	if candidate.isMatched() && !candidate.match.IsGeneric {
		return false
	}
	if candidate.isParenthesised() || lexicon.MethodLabels.MeasurePrefix(candidate.name.SplitWords()) > 0 {
		return true
	}
	above := candidate.line.above
	if above == nil || len(above.entries) == 0 || !above.entries[0].isMatched() {
		return false
	}
	box, nameBox := candidate.getNameBox(), above.entries[0].getNameBox()
	return box.Height <= maxAnnotationHeight*nameBox.Height && measureDistance(box, nameBox) <= maxWrapDistance*box.Height
}

// findNameOfValueLine moves a name onto the line of its value, when the two are centred on each
// other or the value is level with the method under the name.
func (p *page) findNameOfValueLine(source *line) {
	tokens := source.Tokens
	if len(source.entries) == 1 && isAnnotation(source.entries[0]) {
		tokens = slices.Concat(source.entries[0].leading, source.entries[0].fields)
	} else if len(source.entries) > 0 || source.isHeader || source.absorbed != nil {
		return
	}
	owner := cmp.Or(p.findOverlappingName(source, getAbove), p.findOverlappingName(source, getBelow), findAnnotatedName(source))
	if owner == nil || len(tokens) > maxFieldCount {
		return
	}
	nameRight := owner.getNameCell().Box.Right()
	valueIndex := slices.IndexFunc(tokens, func(token *layout.Token) bool { return token.Box.X > nameRight })
	if valueIndex < 0 || (&entry{match: owner.match, fields: tokens[valueIndex:]}).lacksValue() {
		return
	}
	fieldIndex := slices.IndexFunc(tokens, func(token *layout.Token) bool { return token.Box.Right() > owner.getNameBox().X })
	p.claimCells(owner.line.Cells)
	owner.line.entries, owner.line.absorbed = nil, owner
	owner.details, owner.leading = owner.fields, slices.Concat(owner.leading, tokens[:fieldIndex])
	owner.line, owner.fields, source.entries = source, slices.Clone(tokens[fieldIndex:]), []*entry{owner}
}

// findOverlappingName returns the name without a value that is less than one line from source.
func (p *page) findOverlappingName(source *line, step func(*line) *line) *entry {
	maxDistance := maxCentringOffset * source.Box.Height
	for other := step(source); other != nil && measureDistance(source.Box, other.Box) < maxDistance; other = step(other) {
		if len(other.entries) != 1 || isAnnotation(other.entries[0]) {
			continue
		}
		// The range under a value, or an earlier result over its date, may be level with the name.
		name := other.entries[0]
		hasCurrentValue := slices.ContainsFunc(name.fields, func(token *layout.Token) bool {
			return token.HasKind(notation.KindNumber, notation.KindPair, notation.KindQualitative) && !p.isPreviousResult(token)
		})
		if getFragment(other) != nil || (!hasCurrentValue && source.Tokens.Contains(plainValueKinds...)) {
			return name
		}
	}
	return nil
}

// findAnnotatedName returns the name without a value whose method, unit or translation starts source.
func findAnnotatedName(source *line) *entry {
	lower := source
	for range maxFragmentCount {
		upper := lower.above
		if upper == nil || measureDistance(upper.Box, lower.Box) > maxWrapDistance*upper.Box.Height {
			return nil
		}
		if name := getFragment(upper); name != nil && !isAnnotation(name) {
			if slices.ContainsFunc(source.Cells, name.isAnnotatedBy) && !isNextRow(name, source) {
				return name
			}
			return nil
		}
		if lower = upper; containsOwnValue(upper.Tokens) {
			return nil
		}
	}
	return nil
}

// isAnnotatedBy reports whether cell is in the name's column and holds neither a value nor a value's label.
func (e *entry) isAnnotatedBy(cell *layout.Cell) bool {
	isLabel := allLabels.MeasurePrefix(cell.Terms) > 0 && lexicon.MethodLabels.MeasurePrefix(cell.Terms) == 0 &&
		!cell.Tokens.Contains(dataKinds...)
	isData := containsOwnValue(cell.Tokens) || cell.Tokens.Contains(notation.KindDate)
	return areLeftAligned(e.getNameBox(), cell.Box) && !isLabel && !isData
}

// replaceTranslatedName handles a value that is level with the translation under its name. The two
// lines of the name overlap the value's line, or else OCR has made noise of the translation.
func (p *page) replaceTranslatedName(owner *entry) {
	name := getFragment(owner.line.above)
	if owner.isMatched() || name == nil || !name.match.IsConfident() || len(name.fields) > 0 || analyte.HasModifier(owner.name.String()) {
		return
	}
	nameBox, translationBox := name.getNameBox(), owner.getNameCell().Box
	distance := measureDistance(nameBox, owner.getFirstValue().Box) / nameBox.Height
	isNoise := p.IsRecognized && (owner.name[0].IsUncertain || owner.name.CountLetters() <= maxSymbolLength)
	if !areLeftAligned(nameBox, translationBox) || distance > maxWrapDistance || (distance > maxCentringOffset && !isNoise) {
		return
	}
	translation := owner.getNameCell()
	owner.fields = owner.fields.FilterFunc(func(token *layout.Token) bool { return token.Cell != translation })
	owner.name, owner.match, owner.leading = name.name, name.match, name.leading
	if distance > maxCentringOffset {
		owner.match.Quality = analyte.QualityPartial
	}
	p.absorbFragments(owner, []*entry{name})
}
