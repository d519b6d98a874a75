package table

import (
	"cmp"
	"slices"

	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
)

// maxParentDistance is the number of lines between a name such as "Direct" and its heading, "Bilirubin".
const maxParentDistance = 4

// joinWrappedNames completes each name with its parts on the lines above and below the value.
func (p *page) joinWrappedNames() {
	for _, current := range p.lines {
		p.findNameOfValueLine(current)
	}
	for _, current := range p.lines {
		if len(current.entries) == 0 || !current.entries[0].hasOwnValue() {
			continue
		}
		if owner := current.entries[0]; !p.extendName(owner, p.listFragments(owner, getAbove)) && !owner.isMatched() {
			p.inheritParentName(owner)
			p.replaceTranslatedName(owner)
		}
	}
	// The remaining names without a value may be the titles of cards.
	for _, current := range p.lines {
		if title := getFragment(current); title != nil && !isAnnotation(title) {
			p.extendName(title, nil)
		}
	}
	for _, current := range p.lines {
		if len(current.entries) > 0 && p.hasUnjoinedModifier(current.entries[0]) {
			current.entries[0].match.Quality = analyte.QualityPartial
		}
	}
}

// hasUnjoinedModifier reports whether a single word under the name, such as "(Ionised)" under
// "Calcium", may make it a test outside the catalogue.
func (p *page) hasUnjoinedModifier(owner *entry) bool {
	fragments := p.listFragments(owner, getBelow)
	if !owner.isMatched() || !owner.hasOwnValue() || len(fragments) == 0 || len(fragments[0].fields) > 0 {
		return false
	}
	words := fragments[0].name.SplitWords()
	return len(words) == 1 && analyte.HasModifier(words[0]) && !lexicon.MethodModifiers.Matches(words) &&
		(fragments[0].isParenthesised() || !startsSection(fragments[0].getNameCell()))
}

// extendName joins the most adjacent lines with which the name still matches as well as before.
func (p *page) extendName(owner *entry, upper []*entry) bool {
	lower := p.listFragments(owner, getBelow)
	if len(lower) > 0 && startsSection(lower[0].getNameCell()) && !lower[0].isParenthesised() && owner.isMatched() && !endsWithSeparator(owner.name) {
		lower = nil
	}
	// With a hanging indent, the line that returns to the margin starts the next name.
	if len(upper) > 0 && len(lower) > 0 && isIndentedBetween(upper[0].getNameBox(), owner.getNameBox(), lower[0].getNameBox()) {
		lower = nil
	}
	if slices.Reverse(upper); p.isWrappedHeading(upper, owner) {
		upper = nil
	}
	for partCount := len(upper) + len(lower); partCount > 0; partCount-- {
		for upperCount := max(partCount-len(lower), 0); upperCount <= min(partCount, len(upper)); upperCount++ {
			parts := slices.Concat(upper[len(upper)-upperCount:], []*entry{owner}, lower[:partCount-upperCount])
			if match := p.matchTokens(joinNames(parts...)); isWholeName(owner, parts, match) {
				owner.name, owner.match = joinNames(parts...), match
				p.absorbFragments(owner, parts)
				return true
			}
		}
	}
	return false
}

// isWrappedHeading reports whether fragments together are a heading over the complete name of owner.
func (p *page) isWrappedHeading(fragments []*entry, owner *entry) bool {
	if len(fragments) < 2 || owner.match.Quality != analyte.QualityExact {
		return false
	}
	heading := &entry{name: joinNames(fragments...)}
	heading.match = p.matchTokens(heading.name)
	return isSeparateName(heading, owner, p.matchTokens(joinNames(heading, owner)))
}

func isWholeName(owner *entry, parts []*entry, joined analyte.Match) bool {
	if joined.Quality < max(owner.match.Quality, analyte.QualityLikely) || invalidatesUnit(owner, joined) || isAnnotation(parts[0]) {
		return false
	}
	// A line above that adds nothing is a heading.
	if parts[0] != owner && joined.Quality == owner.match.Quality && joined.HasSameCandidates(owner.match) && !owner.isParenthesised() {
		return false
	}
	return !slices.ContainsFunc(parts, func(part *entry) bool { return part != owner && isSeparateName(part, owner, joined) })
}

// isSeparateName reports whether fragment is a heading or an empty row: one of the two means joined
// by itself, and they share a word.
func isSeparateName(fragment, owner *entry, joined analyte.Match) bool {
	if !fragment.isMatched() || (!fragment.match.HasSameCandidates(joined) && !owner.match.HasSameCandidates(joined)) {
		return false
	}
	ownWords := owner.name.SplitWords()
	return !fragment.match.HasSameCandidates(owner.match) &&
		slices.ContainsFunc(fragment.name.SplitWords(), func(word string) bool { return slices.Contains(ownWords, word) })
}

// endsWithSeparator reports whether name ends in a separator, so that the next line must continue it.
func endsWithSeparator(name layout.Tokens) bool {
	return name.GetLast().HasText(",", "-", "/", "(")
}

// invalidatesUnit reports whether the printed unit fits the entry's own name but not the longer one.
func invalidatesUnit(owner *entry, longer analyte.Match) bool {
	units := owner.fields.Filter(notation.KindUnit)
	return len(units) > 0 && owner.acceptsUnit(units[0].Text) && !(&entry{match: longer}).acceptsUnit(units[0].Text)
}

// inheritParentName reads an indented "Direct" under "Bilirubin" as "Bilirubin Direct".
func (p *page) inheritParentName(child *entry) {
	parent := child.line.above
	for range maxParentDistance {
		if parent == nil {
			return
		}
		if heading := cmp.Or(parent.absorbed, getFragment(parent)); heading != nil {
			if match := p.matchTokens(joinNames(heading, child)); match.Quality == analyte.QualityExact &&
				!lexicon.AdministrativeWords.OccursIn(child.name.SplitWords()) {
				child.match = match
			}
			return
		}
		parent = parent.above
	}
}

func joinNames(parts ...*entry) layout.Tokens {
	var name layout.Tokens
	for _, part := range parts {
		name = append(name, part.name...)
	}
	return name
}

func (p *page) absorbFragments(owner *entry, parts []*entry) {
	for _, fragment := range parts {
		if fragment == owner {
			continue
		}
		owner.details = append(owner.details, fragment.fields...)
		fragment.line.entries, fragment.line.absorbed = nil, fragment
		// A heading such as "Urine" completes the first name below it and still starts a section.
		if fragment.line != owner.line.above || len(fragment.name) > 1 || !startsSection(fragment.getNameCell()) {
			p.claimCells(fragment.line.Cells)
		}
	}
}
