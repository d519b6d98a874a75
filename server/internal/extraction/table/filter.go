package table

import (
	"math"
	"slices"
	"strings"
	"unicode"

	"terang/server/internal/extraction/notation"
)

const (
	// minColumnShare is the fraction of neighbours that establishes a column.
	minColumnShare = 0.4
	// maxUnknownNameWordCount separates the name of a test from a sentence.
	maxUnknownNameWordCount = 8
	// maxRowDistance, in text heights, spans a method line and a heading between two rows of a table.
	maxRowDistance = 6.0
)

// isResult rejects interpretation tables, footnotes, medicine doses and administrative lines.
func (p *page) isResult(candidate *entry) bool {
	first := candidate.values[0]
	hasReference := len(p.listBands(candidate)) > 0
	isDose := notation.IsDoseUnit(first.unit) || lexicon.DoseWords.OccursIn(candidate.fields.SplitWords())
	followsGuidance := candidate.isInline() && lexicon.GuidanceWords.OccursIn(listSentenceStart(candidate).SplitWords())
	isThreshold := candidate.isInline() && lexicon.ThresholdSuffixes.OccursIn(candidate.fields.Filter(notation.KindWord).SplitWords())
	switch {
	case !hasReference && (isDose || isThreshold || isInTargetList(candidate)):
		return false
	case candidate.isInSentence():
		return candidate.match.IsConfident() && statesResult(candidate)
	case followsGuidance && (!hasReference || first.Kind == notation.KindBound):
		return false
	case !candidate.match.IsConfident() && (!isTestName(candidate) || !p.resemblesResult(candidate, hasReference)):
		return false
	case candidate.isCard:
		return p.isCardResult(candidate)
	default:
		return candidate.hasExactResult() || p.isComparatorResult(candidate)
	}
}

// isInTargetList reports whether candidate is an item of a list with a heading such as "Your goals".
func isInTargetList(candidate *entry) bool {
	source := candidate.line.above
	for range maxNoteLineCount {
		if source == nil || source.isHeader {
			return false
		}
		if !source.Tokens.Contains(valueKinds...) {
			words := source.Tokens.SplitWords()
			return len(source.Cells) == 1 && len(words) <= maxHeadingWordCount && lexicon.TargetHeadings.OccursIn(words) &&
				!lexicon.ValueLabels.OccursIn(words)
		}
		source = source.above
	}
	return false
}

// isInTable reports whether the value of candidate is in the same column as the plain values of its neighbours.
func (p *page) isInTable(candidate *entry) bool {
	return !candidate.isInline() && slices.ContainsFunc(candidate.neighbours, func(other *entry) bool {
		return other.hasExactResult() && !other.isInline() && areInSameColumn(other.values[0].Token, candidate.values[0].Token) &&
			(candidate.line.header != nil || areClose(candidate, other))
	})
}

func areClose(first, second *entry) bool {
	return math.Abs(first.getNameBox().Y-second.getNameBox().Y) <= maxRowDistance*first.getNameBox().Height
}

func isAdministrative(candidate *entry) bool {
	isMeasurement := candidate.fields.Contains(rangeKinds...) && candidate.fields.Contains(notation.KindUnit) && candidate.hasPlainValue()
	return !candidate.isMatched() && !isMeasurement && lexicon.AdministrativeWords.OccursIn(candidate.name.SplitWords())
}

// isTestName reports whether a name outside the catalogue could be the name of a test.
func isTestName(candidate *entry) bool {
	text := candidate.name.String()
	words := candidate.name.SplitWords()
	return len(words) <= maxUnknownNameWordCount && text[0] != '(' && slices.ContainsFunc([]rune(text), unicode.IsUpper) &&
		!isAdministrative(candidate) && !lexicon.GuidanceWords.OccursIn(words) && !lexicon.DoseWords.OccursIn(words)
}

// resemblesResult judges a name outside the catalogue by its unit, its range and its position.
func (p *page) resemblesResult(candidate *entry, hasReference bool) bool {
	first := candidate.values[0]
	hasLaboratoryUnit := notation.IsLaboratoryUnit(first.unit)
	isUnderResultHeader := !candidate.isInline() && p.findColumn(first.Token).role == roleResult && candidate.line.header.hasRole(roleName)
	switch {
	case first.Kind == notation.KindInterval:
		return hasLaboratoryUnit && p.isInTable(candidate)
	case p.isInTable(candidate):
		// A bare whole number may be an age or a record number.
		return first.Kind != notation.KindNumber || hasReference || first.unit != "" || strings.ContainsAny(first.Text, ".,")
	case first.Kind == notation.KindNumber && hasReference:
		return hasLaboratoryUnit || !candidate.isInline()
	case first.Kind == notation.KindNumber:
		return hasLaboratoryUnit && first.unit != "%"
	case first.Kind == notation.KindBound:
		return isUnderResultHeader && hasReference && hasLaboratoryUnit
	default:
		return isUnderResultHeader && len(candidate.neighbours) == 0 && !hasReference
	}
}
