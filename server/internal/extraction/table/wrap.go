package table

import (
	"cmp"
	"math"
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
	// maxParentDistance is the number of lines between a name such as "Direct" and its heading, "Bilirubin".
	maxParentDistance = 4
)

// joinWrappedNames completes each name with its parts on the lines above and below the value.
func (p *page) joinWrappedNames() {
	for _, current := range p.lines {
		if current.isHeader {
			continue
		}
		if len(current.entries) == 0 {
			p.nameCentredValue(current)
		} else if first := current.entries[0]; first.hasValue() && !p.extendName(first) && !first.isMatched() {
			p.inheritParentName(first)
		}
	}
	for _, current := range p.lines {
		if len(current.entries) == 1 && !current.entries[0].hasValue() {
			p.extendTitle(current.entries[0])
		}
	}
}

// nameCentredValue handles a value that is centred between the two lines of its name.
func (p *page) nameCentredValue(current *line) {
	if !containsOwnValue(current.Tokens) || !layout.ContainsKind(current.Tokens, slices.Concat(plainValueKinds, []notation.Kind{notation.KindQualitative, notation.KindUnit})...) {
		return
	}
	upper, lower := findOverlappingFragment(current, func(from *line) *line { return from.above }), findOverlappingFragment(current, func(from *line) *line { return from.below })
	if upper == nil && lower == nil {
		return
	}
	centred := &entry{line: current, fields: slices.Clone(current.Tokens), left: math.Inf(-1), right: math.Inf(1)}
	current.entries = []*entry{centred}
	name := joinNames(upper, centred, lower)
	match := p.matchTokens(name)
	// The lower line may be a method or a translation.
	if upper != nil && upper.match.Quality > match.Quality && (lower == nil || !changesMeaning(match, lower)) {
		name, match = upper.name, upper.match
	}
	p.absorbFragments(centred, name, match, upper, lower)
}

// changesMeaning reports whether fragment, which prevents a match, continues the name rather than annotating it.
func changesMeaning(joined analyte.Match, fragment *entry) bool {
	return joined.Quality == analyte.QualityNone && fragment.name[0].Text != "(" && analyte.HasModifier(layout.JoinTokens(fragment.name))
}

// findOverlappingFragment returns a name without a value that is less than one line from source.
func findOverlappingFragment(source *line, step func(*line) *line) *entry {
	for other := step(source); other != nil && measureDistance(source, other) < source.Tokens[0].Box.Height; other = step(other) {
		if fragment := getFragment(other); fragment != nil && fragment.name[0].Cell.Box.Right() <= source.Box.X {
			return fragment
		}
	}
	return nil
}

func getFragment(source *line) *entry {
	if source == nil || len(source.entries) != 1 || source.entries[0].hasOwnValue() || len(source.entries[0].name) > maxNameTokenCount {
		return nil
	}
	return source.entries[0]
}

func measureDistance(first, second *line) float64 {
	return math.Abs(first.Cells[0].Box.Center().Y - second.Cells[0].Box.Center().Y)
}

// findAdjacentFragment returns the name on the next line, unless it is closer to the result beyond it.
func findAdjacentFragment(owner *entry, step func(*line) *line) *entry {
	adjacent := step(owner.line)
	fragment := getFragment(adjacent)
	if fragment == nil || !areLeftAligned(owner.getNameBox(), fragment.getNameBox()) {
		return nil
	}
	distance := measureDistance(owner.line, adjacent)
	beyond := step(adjacent)
	if distance > maxWrapDistance*owner.getNameBox().Height ||
		(beyond != nil && containsOwnValue(beyond.Tokens) && distanceTolerance*measureDistance(adjacent, beyond) < distance) {
		return nil
	}
	return fragment
}

// extendName joins the adjacent lines that make the name match better, or match another biomarker.
func (p *page) extendName(owner *entry) bool {
	upper := findAdjacentFragment(owner, func(from *line) *line { return from.above })
	lower := findAdjacentFragment(owner, func(from *line) *line { return from.below })
	if lower != nil && startsSection(lower.name[0].Cell) && lower.name[0].Text != "(" && owner.isMatched() && !endsOpen(owner.name) {
		lower = nil
	}
	for _, parts := range [][2]*entry{{upper, lower}, {nil, lower}, {upper, nil}} {
		if parts[0] == nil && parts[1] == nil {
			continue
		}
		name := joinNames(parts[0], owner, parts[1])
		match := p.matchTokens(name)
		isImproved := match.Quality > owner.match.Quality || !slices.Equal(match.Candidates, owner.match.Candidates)
		if match.Quality >= max(owner.match.Quality, analyte.QualityLikely) && isImproved && !losesUnit(owner, match) &&
			!isSeparateName(parts[0], owner, match) && !isSeparateName(parts[1], owner, match) {
			p.absorbFragments(owner, name, match, parts[0], parts[1])
			return true
		}
	}
	return false
}

// isSeparateName reports whether fragment is a heading or an empty row: it means joined by itself, and
// repeats a word of the name of owner.
func isSeparateName(fragment, owner *entry, joined analyte.Match) bool {
	if fragment == nil || !slices.Equal(fragment.match.Candidates, joined.Candidates) {
		return false
	}
	ownWords := splitTokenWords(owner.name)
	return slices.ContainsFunc(splitTokenWords(fragment.name), func(word string) bool { return slices.Contains(ownWords, word) })
}

// endsOpen reports whether name ends in a separator, so that the next line must continue it.
func endsOpen(name []*layout.Token) bool {
	return slices.Contains([]string{",", "-", "/", "("}, name[len(name)-1].Text)
}

// losesUnit reports whether the printed unit fits the entry's own name but not the longer one.
func losesUnit(owner *entry, longer analyte.Match) bool {
	units := layout.FilterByKind(owner.fields, notation.KindUnit)
	return len(units) > 0 && owner.acceptsUnit(units[0].Text) && !(&entry{match: longer}).acceptsUnit(units[0].Text)
}

// extendTitle joins the two lines of a card's title.
func (p *page) extendTitle(title *entry) {
	lower := findAdjacentFragment(title, func(from *line) *line { return from.below })
	if lower == nil || len(title.name) > maxNameTokenCount {
		return
	}
	name := joinNames(title, lower)
	if match := p.matchTokens(name); match.Quality >= max(title.match.Quality, analyte.QualityLikely) {
		lower.fields = append(title.fields, lower.fields...)
		title.fields = nil
		p.absorbFragments(lower, name, match, title)
	}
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
				!lexicon.AdministrativeWords.OccursIn(splitTokenWords(child.name)) {
				child.match = match
			}
			return
		}
		parent = parent.above
	}
}

func joinNames(parts ...*entry) []*layout.Token {
	var name []*layout.Token
	for _, part := range parts {
		if part != nil {
			name = append(name, part.name...)
		}
	}
	return name
}

func (p *page) absorbFragments(owner *entry, name []*layout.Token, match analyte.Match, fragments ...*entry) {
	owner.name, owner.match = name, match
	for _, fragment := range fragments {
		if fragment == nil {
			continue
		}
		owner.details = append(owner.details, fragment.fields...)
		fragment.line.entries, fragment.line.absorbed = nil, fragment
		// A heading such as "Urine" completes the first name below it and still starts a section.
		if fragment.line == owner.line.above && len(fragment.name) == 1 && startsSection(fragment.name[0].Cell) {
			continue
		}
		for _, cell := range fragment.line.Cells {
			p.claimedCells[cell] = true
		}
	}
}
