package pdf

import (
	"cmp"
	"math"
	"slices"
)

// Distances in ems, that is multiples of the font size.
const (
	// minWordGapEms is above kerning and below the narrowest space.
	minWordGapEms = 0.16
	// maxPhraseGapEms is above a monospace space and below the gap between table columns.
	maxPhraseGapEms = 0.8
	// maxOverlapEms allows for kerning and italic overhang.
	maxOverlapEms        = 0.3
	baselineToleranceEms = 0.12
	maxSuperscriptEms    = 0.65
	maxSubscriptEms      = 0.35
	// maxScriptScale is the largest size of a superscript or subscript relative to its base.
	maxScriptScale = 0.9
	// maxSizeRatio is the largest ratio between the font sizes in one phrase.
	maxSizeRatio = 2.2
)

// phrase is a left-to-right sequence of glyphs on one baseline, with their superscripts and subscripts.
type phrase struct {
	glyphs []glyph
	// base is the last glyph that is neither a superscript nor a subscript.
	base glyph
}

// groupPhrases chains glyphs by position, since a PDF may draw the parts of a word in any order.
func groupPhrases(glyphs []glyph) []*phrase {
	fragments := splitFragments(glyphs)
	slices.SortStableFunc(fragments, func(a, b []glyph) int { return cmp.Compare(a[0].left, b[0].left) })
	var phrases, openPhrases []*phrase
	for _, fragment := range fragments {
		first := fragment[0]
		openPhrases = slices.DeleteFunc(openPhrases, func(p *phrase) bool { return p.measureGap(first) > maxPhraseGapEms })
		index := slices.IndexFunc(openPhrases, func(p *phrase) bool { return p.acceptsGlyph(first) })
		if index < 0 {
			started := &phrase{base: first}
			index = len(openPhrases)
			phrases, openPhrases = append(phrases, started), append(openPhrases, started)
		}
		openPhrases[index].appendFragment(fragment)
	}
	slices.SortStableFunc(phrases, func(a, b *phrase) int { return cmp.Compare(a.base.baseline, b.base.baseline) })
	return phrases
}

// splitFragments cuts glyphs, in drawing order, wherever one does not touch the one before it.
// Keeping a fragment whole stops two overlapping texts from being interleaved.
func splitFragments(glyphs []glyph) [][]glyph {
	return splitBetween(glyphs, func(previous, next glyph) bool {
		return measureGap(previous, next) > minWordGapEms || next.left < previous.left-maxOverlapEms*previous.fontSize ||
			next.fontSize != previous.fontSize || math.Abs(next.baseline-previous.baseline) > baselineToleranceEms*previous.fontSize
	})
}

// splitBetween cuts items between each pair of neighbours for which isBoundary holds.
func splitBetween[Item any](items []Item, isBoundary func(previous, next Item) bool) [][]Item {
	var groups [][]Item
	start := 0
	for end := 1; end <= len(items); end++ {
		if end == len(items) || isBoundary(items[end-1], items[end]) {
			groups = append(groups, items[start:end:end])
			start = end
		}
	}
	return groups
}

// measureGap returns the horizontal distance between two glyphs in ems.
func measureGap(previous, next glyph) float64 {
	return (next.left - previous.right) / max(previous.fontSize, next.fontSize)
}

func (p *phrase) measureGap(next glyph) float64 {
	return (next.left - p.glyphs[len(p.glyphs)-1].right) / p.base.fontSize
}

// measureRise returns the height of next above the phrase's baseline in ems.
func (p *phrase) measureRise(next glyph) float64 {
	return (p.base.baseline - next.baseline) / p.base.fontSize
}

func (p *phrase) acceptsGlyph(next glyph) bool {
	isSimilarSize := max(next.fontSize, p.base.fontSize) <= maxSizeRatio*min(next.fontSize, p.base.fontSize)
	isOnBaseline := math.Abs(p.measureRise(next)) <= baselineToleranceEms
	return isSimilarSize && p.measureGap(next) >= -maxOverlapEms && (isOnBaseline || p.isScript(next))
}

func (p *phrase) isScript(next glyph) bool {
	rise := p.measureRise(next)
	return next.fontSize <= maxScriptScale*p.base.fontSize && rise <= maxSuperscriptEms && rise >= -maxSubscriptEms
}

func (p *phrase) appendFragment(fragment []glyph) {
	for _, next := range fragment {
		if math.Abs(p.measureRise(next)) <= baselineToleranceEms {
			p.base = next
		}
		next.isSuperscript = next.isSuperscript || p.measureRise(next) > baselineToleranceEms
		p.glyphs = append(p.glyphs, next)
	}
}
