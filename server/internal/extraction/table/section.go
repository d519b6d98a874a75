package table

import (
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
)

// maxHeadingWordCount separates a heading from a sentence.
const maxHeadingWordCount = 8

// Specimen is the material that a section's results were measured in.
type Specimen int

// Values of Specimen.
const (
	SpecimenUnknown Specimen = iota
	SpecimenBlood
	SpecimenUrine
	SpecimenStool
	// SpecimenOther has no biomarkers in the catalogue: saliva, dried blood spots, other fluids.
	SpecimenOther
)

// assignSections gives each line the specimen of the closest heading above it. After a field such
// as "Specimen: Saliva", a heading that only names a panel leaves the specimen as it is.
func (p *page) assignSections() {
	isLabelled := false
	var heading *layout.Cell
	var lastRow *entry
	for _, current := range p.lines {
		if current.predecessor != nil {
			current.specimen = current.predecessor.specimen
		}
		for _, cell := range p.listHeadingCells(current) {
			specimen, isStated := classifyHeading(cell)
			namesOnlyPanel := specimen == SpecimenBlood && !lexicon.Sections.Blood.OccursIn(cell.Terms)
			if isStated && (!isLabelled || !namesOnlyPanel) {
				current.specimen, isLabelled = specimen, specimen != SpecimenUnknown && hasSpecimenLabel(current)
				heading, lastRow = cell, nil
			}
		}
		if len(current.entries) == 0 || !current.entries[0].isMatched() || !current.entries[0].hasValue() {
			continue
		}
		if current.specimen == SpecimenUrine && !isLabelled && endsUrinePanel(heading, lastRow, current.entries[0]) {
			current.specimen = SpecimenUnknown
		}
		lastRow = current.entries[0]
	}
}

// endsUrinePanel reports whether row is a blood test at the indentation of heading, after an indented lastRow.
func endsUrinePanel(heading *layout.Cell, lastRow, row *entry) bool {
	return heading != nil && lastRow != nil && isIndentedBetween(heading.Box, lastRow.getNameBox(), row.getNameBox()) &&
		!row.hasCandidate(SpecimenUrine.Admits)
}

func hasSpecimenLabel(source *line) bool {
	for index, token := range source.Tokens {
		if token.Text == ":" && lexicon.Sections.Labels.Matches(takeTrailingLabel(source.Tokens[:index]).SplitWords()) {
			return true
		}
	}
	return false
}

// listHeadingCells returns the cells of source that precede its first result.
func (p *page) listHeadingCells(source *line) []*layout.Cell {
	cells := source.Cells
	for _, current := range source.entries {
		if (current.hasValue() && !isAdministrative(current)) || (current.match.IsGeneric && source.specimen == SpecimenUrine) {
			cells = cells[:max(slices.Index(cells, current.getNameCell()), 0)]
			break
		}
	}
	return slices.DeleteFunc(slices.Clone(cells), func(cell *layout.Cell) bool { return p.claimedCells[cell] })
}

func startsSection(cell *layout.Cell) bool {
	_, isStated := classifyHeading(cell)
	return isStated
}

func classifyHeading(cell *layout.Cell) (specimen Specimen, isStated bool) {
	words, sections := cell.Terms, lexicon.Sections
	if len(words) > maxHeadingWordCount || strings.HasSuffix(cell.Text, ".") || lexicon.GuidanceWords.OccursIn(words) ||
		slices.ContainsFunc(cell.Tokens, isMeasuredValue) {
		return SpecimenUnknown, false
	}
	isUrine, isStool := sections.Urine.OccursIn(words), sections.Stool.OccursIn(words)
	switch {
	case sections.Other.OccursIn(words):
		return SpecimenOther, true
	case isUrine && (isStool || sections.Blood.OccursIn(words)):
		return SpecimenUnknown, true
	case isUrine:
		return SpecimenUrine, true
	case isStool:
		return SpecimenStool, true
	default:
		return SpecimenBlood, sections.Blood.OccursIn(words) || sections.BloodPanels.OccursIn(words)
	}
}

// Admits reports whether marker is measured in the specimen. Without a heading, blood is assumed.
func (s Specimen) Admits(marker *biomarker.Biomarker) bool {
	switch marker.Specimen {
	case biomarker.SpecimenBody:
		return true
	case biomarker.SpecimenUrine:
		return s == SpecimenUrine
	case biomarker.SpecimenStool:
		return s == SpecimenStool
	default:
		return s == SpecimenBlood || s == SpecimenUnknown
	}
}
