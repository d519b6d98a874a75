package preprocess

import (
	"cmp"
	"image"
	"slices"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

const (
	// minMarkArea in layout pixels is below that of a decimal point in a light font.
	minMarkArea = 3
	// maxDashLength in layout pixels tells a dash or a bracket from the remains of a rule.
	maxDashLength = 3 * LayoutTextHeight / 2
	// maxRunWidth, in text heights, exceeds any printed line and keeps a crop within Tesseract's limit.
	maxRunWidth = 400
	// maxRunCount bounds the OCR time of a page. A dense cumulative report has about 600 runs.
	maxRunCount = 1000
)

// segmentRuns sets Runs, from top to bottom, and the masks that CropRun needs.
func (p *Page) segmentRuns() {
	straight := p.warpInk()
	p.ruleMask = findRules(straight)
	for span := range raster.IterateSpans(p.ruleMask) {
		span.Fill(straight.pixels, 0)
	}
	p.inkMask = straight.binarize()
	var boxes []geometry.Box
	for _, component := range raster.FindComponents(p.inkMask) {
		if component.Area >= minMarkArea && !p.isRuleFragment(component) {
			boxes = append(boxes, convertToBox(component.Bounds))
		}
	}
	runs := p.selectPrint(groupRuns(boxes, LayoutTextHeight), straight)
	slices.SortStableFunc(runs, func(a, b Run) int { return cmp.Compare(len(b.Glyphs), len(a.Glyphs)) })
	p.Runs = runs[:min(len(runs), maxRunCount)]
	for index := range p.Runs {
		p.Runs[index].setMetrics(LayoutTextHeight)
		p.Runs[index].HasAdjacentInk = hasAdjacentInk(p.Runs[index], straight)
	}
	p.Runs = slices.DeleteFunc(p.Runs, func(run Run) bool { return run.Box.Width > maxRunWidth*run.TextHeight })
	slices.SortStableFunc(p.Runs, func(a, b Run) int { return cmp.Compare(a.Baseline, b.Baseline) })
}

// isRuleFragment detects a piece of a broken rule, and a sliver left along a removed one.
func (p *Page) isRuleFragment(component raster.Component) bool {
	const reach = 2
	width, height := component.Bounds.Dx(), component.Bounds.Dy()
	if max(width, height) > maxDashLength && component.Area < max(width, height)*LayoutTextHeight/6 {
		return true
	}
	adjacentCount := 0
	for _, span := range component.Spans {
		for x := span.Left; x < span.Right; x++ {
			if p.ruleMask.GrayAt(x-reach, span.Y).Y|p.ruleMask.GrayAt(x+reach, span.Y).Y|
				p.ruleMask.GrayAt(x, span.Y-reach).Y|p.ruleMask.GrayAt(x, span.Y+reach).Y != 0 {
				adjacentCount++
			}
		}
	}
	return 5*adjacentCount > 4*component.Area
}

// selectPrint keeps the runs that are clearly print, and the pale ones among them. Those are on the
// paper even where a shadow makes it as dark as a desk.
func (p *Page) selectPrint(runs []Run, straight inkImage) []Run {
	var printed, pale []Run
	for _, run := range runs {
		bounds, strokeLevel := convertToRectangle(p.mapBoxToSource(run.Box)), measureStrokeLevel(run, straight)
		if p.ink.isPrint(bounds, strokeLevel) {
			printed = append(printed, run)
		} else if strokeLevel-p.ink.measureSurround(bounds) >= p.ink.interpolateLevel(minPrintContrast)-p.ink.paperLevel {
			pale = append(pale, run)
		}
	}
	textBounds := encloseWords(printed)
	return append(printed, slices.DeleteFunc(pale, func(run Run) bool { return !textBounds.Contains(run.Box.Center()) })...)
}

func measureStrokeLevel(run Run, straight inkImage) int {
	return raster.BuildHistogram(straight.pixels, convertToRectangle(run.Box)).FindQuantile(0.98)
}

// hasAdjacentInk reports whether an eighth of the space for one more digit, at either end of run,
// is half as dark as its strokes.
func hasAdjacentInk(run Run, straight inkImage) bool {
	strokeLevel := measureStrokeLevel(run, straight)
	margin, width := inkMargin*run.TextHeight, run.TextHeight/2
	return slices.ContainsFunc([]float64{run.Box.X - margin - width, run.Box.Right() + margin}, func(x float64) bool {
		side := geometry.Box{X: x, Y: run.Baseline - run.TextHeight, Width: width, Height: run.TextHeight}
		return 2*raster.BuildHistogram(straight.pixels, convertToRectangle(side)).FindQuantile(0.875) > strokeLevel+straight.paperLevel
	})
}

func convertToBox(bounds image.Rectangle) geometry.Box {
	return geometry.Box{X: float64(bounds.Min.X), Y: float64(bounds.Min.Y), Width: float64(bounds.Dx()), Height: float64(bounds.Dy())}
}

func convertToRectangle(box geometry.Box) image.Rectangle {
	return image.Rect(int(box.X), int(box.Y), int(box.Right()), int(box.Bottom()))
}
