// Package glyphmatch checks OCR'd numbers against the other numbers of their page. It averages the
// page's own glyphs into one template for each character, and reads each number again with those
// templates. Tesseract repeats a mistake at every scale; the templates' mistakes are independent.
package glyphmatch

import (
	"image"
	"math"
	"slices"
	"strings"

	"gonum.org/v1/gonum/floats"

	"terang/server/internal/document/geometry"
)

const (
	trainingRoundCount = 3
	// A digit's template is between these widths in columns, from a condensed to a wide typeface.
	minDigitColumnCount = 8.0
	maxDigitColumnCount = 13.0
	// guessedCellWeight is the weight of cells that were placed by nominal widths alone.
	guessedCellWeight = 0.05
	// Examples count less as their stroke width and height differ by these relative amounts.
	strokeWidthTolerance = 0.1
	heightTolerance      = 0.15
	// minExampleWeight lets any typeface stand in when no similar example exists.
	minExampleWeight = 0.01
	// A separator is faint if it explains less squared error than minSeparatorGain.
	minSeparatorGain          = 0.3
	maxFaintSeparatorFraction = 0.2
)

// Sample is the image of one word with its OCR text.
type Sample struct {
	Text string
	// Ink shows the word alone, light on black. The other fields are in its pixels.
	Ink                  *image.Gray
	Left, Right          float64
	Baseline, TextHeight float64
	// Shapes holds the box of each separate shape of the word, from left to right. It is not empty.
	Shapes []geometry.Box
	// PrintSize is the text height on the page, in any unit that all samples share.
	PrintSize float64
}

// word is a sample with its current alignment.
type word struct {
	sample      Sample
	text        []rune
	strip       strip
	cells       []cell
	strokeWidth float64
	// weight is the reliability of cells, from 0 to 1.
	weight float64
	// hasConverged is set once no other placement has fitted better.
	hasConverged bool
}

// Model holds the aligned words of one page.
type Model struct {
	words              []*word
	digitColumnCount   float64
	hasFaintSeparators bool
}

// TrainModel aligns each sample with its text. Most texts must be correct.
func TrainModel(samples []Sample) *Model {
	pitch := geometry.ComputeMedian(samples, func(sample Sample) float64 {
		return digitRowCount * (sample.Right - sample.Left) / sample.TextHeight / sumNominalWidths([]rune(sample.Text))
	})
	model := &Model{digitColumnCount: min(max(pitch, minDigitColumnCount), maxDigitColumnCount)}
	for _, sample := range samples {
		model.words = append(model.words, model.newWord(sample))
	}
	for range trainingRoundCount {
		templates := model.averageTemplates(func(*word) float64 { return 1 })
		for _, current := range model.words {
			current.realign(templates)
		}
	}
	model.hasFaintSeparators = model.detectFaintSeparators()
	return model
}

// detectFaintSeparators reports whether many numbers fit about as well without their separators.
func (m *Model) detectFaintSeparators() bool {
	templates := m.averageTemplates(func(*word) float64 { return 1 })
	decimalCount, faintCount := 0, 0
	for _, current := range m.words {
		digits := slices.DeleteFunc(slices.Clone(current.text), isSeparator)
		if len(digits) == len(current.text) {
			continue
		}
		decimalCount++
		if current.strip.alignText(current.text, templates).gain-current.strip.alignText(digits, templates).gain < minSeparatorGain {
			faintCount++
		}
	}
	return float64(faintCount) > maxFaintSeparatorFraction*float64(decimalCount)
}

func isSeparator(character rune) bool {
	return character == '.' || character == ','
}

// findNominalWidth returns the width of character, relative to a digit, in a typical typeface.
func findNominalWidth(character rune) float64 {
	switch {
	case strings.ContainsRune(".,:;/'!|Iil", character):
		return 0.45
	case strings.ContainsRune("-()[]*", character):
		return 0.6
	default:
		return 1
	}
}

func sumNominalWidths(text []rune) float64 {
	total := 0.0
	for _, character := range text {
		total += findNominalWidth(character)
	}
	return total
}

func (m *Model) countColumns(character rune) int {
	return int(math.Round(m.digitColumnCount*findNominalWidth(character))) + 1
}

// newWord centres each character on a shape if their counts agree, and otherwise by nominal widths.
func (m *Model) newWord(sample Sample) *word {
	created := &word{sample: sample, text: []rune(sample.Text), weight: 1}
	created.strip = newStrip(sample, placement{baseline: sample.Baseline, textHeight: sample.TextHeight})
	for index, character := range created.text {
		offset := (sample.Right - sample.Left) * (sumNominalWidths(created.text[:index]) + findNominalWidth(character)/2) / sumNominalWidths(created.text)
		if len(sample.Shapes) == len(created.text) {
			offset = sample.Shapes[index].Center().X - sample.Left
		} else {
			created.weight = guessedCellWeight
		}
		width := m.countColumns(character)
		column := marginColumnCount + int(math.Round(offset*digitRowCount/sample.TextHeight-float64(width)/2))
		column = min(max(column, 1), created.strip.countColumns()-width-1)
		created.cells = append(created.cells, cell{shape: &template{character: character}, column: column})
	}
	return created
}

func (m *Model) averageTemplates(computeWeight func(*word) float64) map[rune]*template {
	sums, totalWeights := map[rune][]float64{}, map[rune]float64{}
	for _, example := range m.words {
		weight := example.weight * computeWeight(example)
		for _, placed := range example.cells {
			character := placed.shape.character
			window := example.strip.selectWindow(placed.column, m.countColumns(character), placed.rowOffset)
			if sums[character] == nil {
				sums[character] = make([]float64, len(window))
			}
			floats.AddScaled(sums[character], weight, window)
			totalWeights[character] += weight
		}
	}
	templates := make(map[rune]*template, len(sums))
	for character, sum := range sums {
		floats.Scale(1/totalWeights[character], sum)
		templates[character] = newTemplate(character, sum)
	}
	return templates
}

// realign takes one hill-climbing step in baseline and height, and aligns the text again.
func (w *word) realign(templates map[rune]*template) {
	origin, bestFit := w.strip.placement, 0.0
	step := origin.textHeight / digitRowCount
	// The moves are: none, the top edge up or down, the bottom edge down or up, both up or down.
	moves := []placement{{0, 0}, {0, step}, {0, -step}, {step, step}, {-step, -step}, {-step, 0}, {step, 0}}
	if w.hasConverged {
		moves = moves[:1]
	}
	for _, move := range moves {
		candidate := newStrip(w.sample, placement{baseline: origin.baseline + move.baseline, textHeight: origin.textHeight + move.textHeight})
		aligned := candidate.alignText(w.text, templates)
		if fit := aligned.gain / candidate.measureEnergy(); fit > bestFit {
			w.strip, w.cells, bestFit = candidate, aligned.cells, fit
		}
	}
	w.hasConverged = w.strip.placement == origin
	w.strokeWidth = w.strip.measureStrokeWidth()
	w.weight = max(math.Pow(bestFit, 4), guessedCellWeight)
}

// measureSimilarity returns the weight of example in the templates for w, which is highest if both
// have the same typeface and size. A word's own glyphs matter only where no others exist.
func (w *word) measureSimilarity(example *word) float64 {
	if example == w {
		return minExampleWeight
	}
	strokeDistance := (example.strokeWidth - w.strokeWidth) / max(w.strokeWidth, 1) / strokeWidthTolerance
	heightDistance := math.Log(example.sample.PrintSize/w.sample.PrintSize) / heightTolerance
	return minExampleWeight + math.Exp(-(strokeDistance*strokeDistance+heightDistance*heightDistance)/2)
}
