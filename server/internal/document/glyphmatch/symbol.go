package glyphmatch

import (
	"math"

	"terang/server/internal/document/geometry"
)

// minSymbolRowCount and minSymbolColumnCount exclude dots, dashes and parentheses.
const (
	minSymbolRowCount    = digitRowCount / 2
	minSymbolColumnCount = 4
)

// stroke is a line from (x0, y0) to (x1, y1), in fractions of a symbol's box.
type stroke struct {
	x0, y0, x1, y1 float64
}

// symbolStrokes draws the symbols that cannot be learnt from a page. Tesseract's English model
// lacks most of them and reads digits instead, so that "≥60" becomes "260" and "5↓" becomes "51".
var symbolStrokes = map[rune][]stroke{
	'<': {{1, 0, 0, 0.5}, {0, 0.5, 1, 1}},
	'>': {{0, 0, 1, 0.5}, {1, 0.5, 0, 1}},
	'≤': {{1, 0, 0, 0.35}, {0, 0.35, 1, 0.7}, {0, 1, 1, 1}},
	'≥': {{0, 0, 1, 0.35}, {1, 0.35, 0, 0.7}, {0, 1, 1, 1}},
	'↑': {{0.5, 0, 0.5, 1}, {0, 0.25, 0.5, 0}, {0.5, 0, 1, 0.25}},
	'↓': {{0.5, 0, 0.5, 1}, {0, 0.75, 0.5, 1}, {0.5, 1, 1, 0.75}},
}

// drawSymbols returns a template of each of characters that fills box, which is in sample pixels.
func (w *word) drawSymbols(characters string, box geometry.Box) []*template {
	scale := digitRowCount / w.strip.placement.textHeight
	_, subpixelOffset := math.Modf(scale * (box.X - w.sample.Left))
	box = geometry.Box{
		X: 1 + subpixelOffset, Y: baselineRow + scale*(box.Y-w.strip.placement.baseline),
		Width: scale * box.Width, Height: scale * box.Height,
	}
	if box.Height < minSymbolRowCount || box.Width < minSymbolColumnCount || box.Width > digitRowCount+1 {
		return nil
	}
	var templates []*template
	for _, character := range characters {
		templates = append(templates, newTemplate(character, drawStrokes(symbolStrokes[character], box)))
	}
	return templates
}

// drawStrokes draws lines with the Gaussian profile of blurred print.
func drawStrokes(strokes []stroke, box geometry.Box) []float64 {
	const inset, sigma, peak = 1.1, 0.95, 0.8
	box = box.Expand(-inset, -inset)
	ink := make([]float64, int(box.Right()+inset+2)*rowCount)
	for _, line := range strokes {
		deltaX, deltaY := (line.x1-line.x0)*box.Width, (line.y1-line.y0)*box.Height
		for index := range ink {
			x := float64(index/rowCount) + 0.5 - box.X - line.x0*box.Width
			y := float64(index%rowCount) + 0.5 - box.Y - line.y0*box.Height
			along := min(max((x*deltaX+y*deltaY)/(deltaX*deltaX+deltaY*deltaY), 0), 1)
			distance := math.Hypot(x-along*deltaX, y-along*deltaY) / sigma
			ink[index] = max(ink[index], peak*math.Exp(-distance*distance/2))
		}
	}
	return ink
}
