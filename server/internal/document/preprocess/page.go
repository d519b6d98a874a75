package preprocess

import (
	"cmp"
	"image"
	"math"
	"slices"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/raster"
)

const (
	// LayoutTextHeight is the text height in pixels to which a page is scaled when it is straightened.
	LayoutTextHeight = 18
	// pageMargin, in text heights, keeps the short runs at the edge of the text.
	pageMargin = 3.0
	// maxLayoutPixelCount is several times the area of an A4 page of 6 pt print.
	maxLayoutPixelCount = 30_000_000
	// minTextHeightPixels is the height below which nothing can be read.
	minTextHeightPixels = 4
)

// Page is a straightened page. Its lengths are in layout pixels.
type Page struct {
	Runs []Run
	Size geometry.Size
	// RotationDegrees is the clockwise multiple of 90 degrees that makes the source image upright.
	RotationDegrees int
	// SourceTextHeight is the text height in pixels of the source image.
	SourceTextHeight float64

	ink         inkImage
	mapToSource func(geometry.Point) geometry.Point
	// inkMask marks the components, and ruleMask the rules, of the straightened page.
	inkMask, ruleMask *image.Gray
}

// MeasureUprightness returns a z-score that is positive if Straighten(false) gives an upright page
// and negative if Straighten(true) does. It is near 0 for text in capitals.
func (s *Sheet) MeasureUprightness() float64 {
	return measureUprightness(s.groupRotatedRuns(s.lineAngle))
}

// Straighten corrects skew, keystone and curl, and finds the runs of the result. With isFlipped it
// turns the sheet by 180 degrees first.
func (s *Sheet) Straighten(isFlipped bool) *Page {
	angle := s.lineAngle
	if isFlipped {
		angle += math.Pi
	}
	runs, textHeight := s.groupRotatedRuns(angle)
	page := &Page{RotationDegrees: (8 - int(math.Round(angle/(math.Pi/2)))) % 4 * 90, SourceTextHeight: textHeight, ink: s.ink}
	textRuns := slices.DeleteFunc(slices.Clone(runs), func(run Run) bool { return len(run.Glyphs) < 2 })
	if len(textRuns) == 0 || textHeight < minTextHeightPixels {
		return page
	}
	rules := traceRules(s.longComponents, newRotation(-angle), encloseWords(textRuns), textHeight)
	textBounds := encloseGlyphs(textRuns, func(point geometry.Point) geometry.Point { return point })
	baselines := fitBaselines(textRuns, rules, textBounds.Expand(textHeight, textHeight), textHeight)
	columns := fitColumns(textRuns, baselines)
	bounds := encloseGlyphs(runs, func(point geometry.Point) geometry.Point { return columns.straighten(baselines.straighten(point)) })
	bounds = bounds.Expand(pageMargin*textHeight, pageMargin*textHeight)

	scale, turn := LayoutTextHeight/textHeight, newRotation(angle)
	page.Size = geometry.Size{Width: math.Ceil(scale * bounds.Width), Height: math.Ceil(scale * bounds.Height)}
	page.mapToSource = func(point geometry.Point) geometry.Point {
		return turn.apply(baselines.bend(columns.bend(geometry.Point{X: bounds.X + point.X/scale, Y: bounds.Y + point.Y/scale})))
	}
	if page.Size.Width*page.Size.Height <= maxLayoutPixelCount {
		page.segmentRuns()
	}
	return page
}

// groupRotatedRuns returns the runs of the sheet turned so that lines at angle are horizontal.
func (s *Sheet) groupRotatedRuns(angle float64) (runs []Run, textHeight float64) {
	var boxes []geometry.Box
	turn := newRotation(-angle)
	for _, component := range s.components {
		boxes = append(boxes, sliceComponent(component, turn, s.textHeight)...)
	}
	textHeight = cmp.Or(measureTextHeight(groupRuns(boxes, s.textHeight)), s.textHeight)
	return groupRuns(boxes, textHeight), textHeight
}

// encloseGlyphs returns the bounds of the centres of the glyphs of runs after transform.
func encloseGlyphs(runs []Run, transform func(geometry.Point) geometry.Point) geometry.Box {
	var centers []geometry.Point
	for _, run := range runs {
		for _, glyph := range run.Glyphs {
			centers = append(centers, transform(glyph.Center()))
		}
	}
	return geometry.EnclosePoints(centers[0], centers...)
}

// MapToImage returns a layout box in fractions of the source image turned by RotationDegrees.
func (p *Page) MapToImage(box geometry.Box) geometry.Box {
	size := geometry.Size{Width: float64(p.ink.pixels.Rect.Dx()), Height: float64(p.ink.pixels.Rect.Dy())}
	return p.mapBoxToSource(box).Rotate(p.RotationDegrees, size).Normalize(size.Rotate(p.RotationDegrees))
}

func (p *Page) mapBoxToSource(box geometry.Box) geometry.Box {
	return geometry.EnclosePoints(
		p.mapToSource(geometry.Point{X: box.X, Y: box.Y}),
		p.mapToSource(geometry.Point{X: box.Right(), Y: box.Y}),
		p.mapToSource(geometry.Point{X: box.X, Y: box.Bottom()}),
		p.mapToSource(geometry.Point{X: box.Right(), Y: box.Bottom()}),
	)
}

// MeasureSourceHeight returns the text height of run in pixels of the source image.
func (p *Page) MeasureSourceHeight(run Run) float64 {
	foot := p.mapToSource(geometry.Point{X: run.Box.X, Y: run.Baseline})
	head := p.mapToSource(geometry.Point{X: run.Box.X, Y: run.Baseline - run.TextHeight})
	return math.Hypot(head.X-foot.X, head.Y-foot.Y)
}

func (p *Page) warpInk() inkImage {
	straight := p.ink
	straight.pixels = raster.Warp(p.ink.pixels, image.Pt(int(p.Size.Width), int(p.Size.Height)), p.mapToSource, raster.SampleBilinear)
	return straight
}
