package glyphmatch

import (
	"gonum.org/v1/gonum/floats"

	"terang/server/internal/document/raster"
)

// The layout of a strip, in its own pixels.
const (
	digitRowCount = 16
	baselineRow   = 19
	rowCount      = 25
	// marginColumnCount of blank columns on each side leaves room for the widest template.
	marginColumnCount = 8
)

// placement locates the digits of a sample's image, in its pixels.
type placement struct {
	baseline, textHeight float64
}

// strip is a word's ink, from 0 to 1, scaled to digitRowCount. It is stored column by column, so
// the window under a template is contiguous.
type strip struct {
	ink       []float64
	placement placement
}

func newStrip(sample Sample, position placement) strip {
	step := position.textHeight / digitRowCount
	columnCount := int((sample.Right-sample.Left)/step) + 2*marginColumnCount
	ink := make([]float64, columnCount*rowCount)
	for column := range columnCount {
		x := sample.Left + (float64(column-marginColumnCount)+0.5)*step - 0.5
		for row := range rowCount {
			y := position.baseline + (float64(row-baselineRow)+0.5)*step - 0.5
			ink[column*rowCount+row] = float64(raster.SampleBilinear(sample.Ink, x, y)) / 255
		}
	}
	return strip{ink: ink, placement: position}
}

func (s strip) countColumns() int {
	return len(s.ink) / rowCount
}

// selectWindow returns width columns from column on, moved down by rowOffset.
func (s strip) selectWindow(column, width, rowOffset int) []float64 {
	return s.ink[column*rowCount+rowOffset:][:width*rowCount]
}

func (s strip) measureEnergy() float64 {
	return floats.Dot(s.ink, s.ink)
}

// measureStrokeWidth returns twice the ratio of the ink's area to its outline, which tells bold
// print from regular.
func (s strip) measureStrokeWidth() float64 {
	outline := floats.Distance(s.ink[1:], s.ink[:len(s.ink)-1], 1) + floats.Distance(s.ink[rowCount:], s.ink[:len(s.ink)-rowCount], 1)
	return 2 * floats.Sum(s.ink) / max(outline, 1)
}
