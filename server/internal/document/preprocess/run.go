package preprocess

import (
	"cmp"
	"math"
	"slices"

	"terang/server/internal/document/geometry"
)

// Lengths are in text heights.
const (
	// A component below minGlyphHeight is a mark: a dot, a dash or a speck.
	minGlyphHeight = 0.45
	maxGlyphHeight = 4.5
	// maxRunGap is above a monospace space and below the gap between most table columns.
	maxRunGap = 1.2
	// minRunOverlap is the share of the shorter of two neighbours that lies beside the other.
	minRunOverlap = 0.5
	// maxRunHeightRatio keeps a logo or a bracket that spans several lines out of their runs.
	maxRunHeightRatio = 2.6
	maxMarkDistance   = 1.1
	// markMargin admits the dot of an i above a run and a comma below it.
	markMargin = 0.25
	// tailGlyphCount is the number of glyphs that give the vertical extent of a run's end.
	tailGlyphCount = 3
)

// Run is a sequence of glyphs on one line with no wide gap, such as the text of one table cell.
type Run struct {
	Box geometry.Box
	// Glyphs holds the boxes of letter-sized components from left to right, and Marks the smaller ones.
	Glyphs, Marks []geometry.Box
	Baseline      float64
	TextHeight    float64
	// HasAdjacentInk is set when ink too faint or too broken to be a glyph touches an end of the run.
	HasAdjacentInk bool
}

// groupRuns chains the boxes of components into runs.
func groupRuns(boxes []geometry.Box, textHeight float64) []Run {
	var runs []Run
	var marks []geometry.Box
	for _, box := range boxes {
		if box.Height < minGlyphHeight*textHeight {
			marks = append(marks, box)
		} else if box.Height <= maxGlyphHeight*textHeight {
			runs = append(runs, Run{Box: box, Glyphs: []geometry.Box{box}})
		}
	}
	runs = mergeRuns(runs, textHeight)
	attachMarks(runs, marks, textHeight)
	// A dash may have closed the gap between two runs, as in "3.5 - 5.1".
	return mergeRuns(runs, textHeight)
}

func mergeRuns(runs []Run, textHeight float64) []Run {
	slices.SortStableFunc(runs, func(a, b Run) int { return cmp.Compare(a.Box.X, b.Box.X) })
	var merged []Run
	var openIndexes []int
	for _, next := range runs {
		openIndexes = slices.DeleteFunc(openIndexes, func(index int) bool {
			return next.Box.X-merged[index].Box.Right() > maxRunGap*maxGlyphHeight*textHeight
		})
		bestIndex, bestAffinity := -1, 0.0
		for _, index := range openIndexes {
			if affinity := measureAffinity(&merged[index], &next, textHeight); affinity > bestAffinity {
				bestIndex, bestAffinity = index, affinity
			}
		}
		if bestIndex < 0 {
			merged, openIndexes = append(merged, next), append(openIndexes, len(merged))
			continue
		}
		best := &merged[bestIndex]
		best.Box = best.Box.Union(next.Box)
		best.Glyphs, best.Marks = append(best.Glyphs, next.Glyphs...), append(best.Marks, next.Marks...)
	}
	return merged
}

// measureAffinity returns the vertical overlap of the facing ends of two runs, or 0 if right cannot
// continue left.
func measureAffinity(left, right *Run, textHeight float64) float64 {
	if left.Box.Bottom() < right.Box.Y || right.Box.Bottom() < left.Box.Y {
		return 0
	}
	tail := geometry.EncloseBoxes(left.Glyphs[max(0, len(left.Glyphs)-tailGlyphCount):])
	head := geometry.EncloseBoxes(right.Glyphs[:min(len(right.Glyphs), tailGlyphCount)])
	shorter, taller := min(tail.Height, head.Height), max(tail.Height, head.Height)
	overlap := min(tail.Bottom(), head.Bottom()) - max(tail.Y, head.Y)
	// Three quarters of the extent of large print, from ascender to descender, is its text height.
	maxGap := maxRunGap * max(textHeight, 0.75*shorter)
	if right.Box.X-left.Box.Right() > maxGap || overlap < minRunOverlap*shorter || taller > maxRunHeightRatio*max(shorter, 0.75*textHeight) {
		return 0
	}
	return overlap
}

// attachMarks gives each mark to the nearest run. Distances are to the glyphs, so that a dotted
// leader does not extend a run dot by dot.
func attachMarks(runs []Run, marks []geometry.Box, textHeight float64) {
	for _, mark := range marks {
		center := mark.Center()
		bestIndex, bestDistance := -1, math.Inf(1)
		for index := range runs {
			box := runs[index].Box
			if center.Y < box.Y-markMargin*textHeight || center.Y > box.Bottom()+markMargin*textHeight/2 {
				continue
			}
			gap := max(0, box.X-mark.Right(), mark.X-box.Right())
			if distance := gap + math.Abs(center.Y-box.Center().Y); gap <= maxMarkDistance*textHeight && distance < bestDistance {
				bestIndex, bestDistance = index, distance
			}
		}
		if bestIndex >= 0 {
			runs[bestIndex].Marks = append(runs[bestIndex].Marks, mark)
		}
	}
	for index, run := range runs {
		runs[index].Box = geometry.EncloseBoxes(slices.Concat(run.Glyphs, run.Marks))
	}
}

// measureTextHeight returns the height of the digits and capitals in runs, or 0 if no run is long
// enough to be text.
func measureTextHeight(runs []Run) float64 {
	var glyphs []geometry.Box
	for _, run := range runs {
		if len(run.Glyphs) >= tailGlyphCount {
			glyphs = append(glyphs, run.Glyphs...)
		}
	}
	return geometry.ComputeQuantile(glyphs, 0.72, func(glyph geometry.Box) float64 { return glyph.Height })
}

// setMetrics sets Baseline and TextHeight. A short run may lack tall letters or consist of
// descenders, as "pg" does, so it takes pageTextHeight unless it is clearly larger.
func (r *Run) setMetrics(pageTextHeight float64) {
	const minMeasurableGlyphCount = 6
	middle := r.Box.Center().Y
	standing := slices.DeleteFunc(slices.Clone(r.Glyphs), func(glyph geometry.Box) bool { return glyph.Bottom() < middle+r.Box.Height/8 })
	r.Baseline = cmp.Or(geometry.ComputeQuantile(standing, 0.35, geometry.Box.Bottom), r.Box.Bottom())
	r.TextHeight = r.Baseline - geometry.ComputeQuantile(r.Glyphs, 0.1, func(glyph geometry.Box) float64 { return glyph.Y })
	if len(r.Glyphs) < minMeasurableGlyphCount && r.TextHeight < 0.82*pageTextHeight {
		r.TextHeight = pageTextHeight
	}
	r.TextHeight = max(r.TextHeight, minGlyphHeight*pageTextHeight)
}

// encloseWords returns the bounds of the runs that have too many glyphs to be anything but text.
func encloseWords(runs []Run) geometry.Box {
	const minWordGlyphCount = 5
	var boxes []geometry.Box
	for _, run := range runs {
		if len(run.Glyphs) >= minWordGlyphCount {
			boxes = append(boxes, run.Box)
		}
	}
	if len(boxes) == 0 {
		return geometry.Box{}
	}
	return geometry.EncloseBoxes(boxes)
}
