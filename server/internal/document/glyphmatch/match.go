package glyphmatch

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat"
)

const (
	// numberAlphabet holds the characters that a decoding may use besides those of the OCR text.
	numberAlphabet = "0123456789.,-<>()"
	// annotationAlphabet holds the other characters that are printed next to a number.
	annotationAlphabet = "HLA*#%/:;=+^[]"
	// maxUnexplainedInk is the squared error of a speck, and less than that of a thin "1" or "<".
	maxUnexplainedInk = 10
)

// The states of the grammar of a number, in which a separator stands only between digits.
const (
	stateStart = iota
	stateAfterDigit
	stateAfterSeparator
	stateAfterOther
	stateAfterArrow
	numberStateCount
)

// unitPattern matches text whose letters are a unit or a month rather than misread digits.
var unitPattern = regexp.MustCompile(`\p{Ll}\pL|\pL{3}|\pL/|/\pL|\d[eE]\d|[AP]M`)

// Match is the templates' reading of one sample.
type Match struct {
	Text string
	// Margin is how much more ink Text explains than the OCR text does, as a squared error in which
	// a decimal point is about 4 and a digit about 40.
	Margin float64
	// HasUnexplainedInk is set when the word has a shape that is none of Text's characters.
	HasUnexplainedInk bool
	// HasFaintSeparators is set when the page is so blurred that a decimal point may not show.
	HasFaintSeparators bool
	// Correlation and OCRCorrelation are those of the digit that least resembles its template,
	// in Text and in the OCR text.
	Correlation, OCRCorrelation float64
}

// MatchSample reads the sample at index with templates from the page's other samples.
func (m *Model) MatchSample(index int) Match {
	current := m.words[index]
	templates := m.averageTemplates(current.measureSimilarity)
	decoded := current.strip.decode(current.buildGrammar(templates), numberStateCount, stateAfterDigit, stateAfterOther, stateAfterArrow)
	aligned := current.strip.alignText(current.text, templates)
	var text strings.Builder
	for _, placed := range decoded.cells {
		if placed.shape.character != '-' || !strings.HasSuffix(text.String(), "-") {
			text.WriteRune(placed.shape.character)
		}
	}
	return Match{
		Text:               text.String(),
		Margin:             decoded.gain - aligned.gain,
		HasUnexplainedInk:  current.strip.measureUnexplainedInk(decoded.cells) > maxUnexplainedInk,
		HasFaintSeparators: m.hasFaintSeparators,
		Correlation:        current.strip.findLowestCorrelation(decoded.cells),
		OCRCorrelation:     current.strip.findLowestCorrelation(aligned.cells),
	}
}

func (w *word) buildGrammar(templates map[rune]*template) []transition {
	var grammar []transition
	for _, character := range w.listAlphabet() {
		edge := transition{from: []int{stateStart, stateAfterDigit, stateAfterOther}, to: stateAfterOther, shape: templates[character]}
		switch {
		case edge.shape == nil:
			continue
		case unicode.IsDigit(character):
			edge.from, edge.to = append(edge.from, stateAfterSeparator), stateAfterDigit
		case isSeparator(character):
			edge.from, edge.to = []int{stateAfterDigit}, stateAfterSeparator
		case character == '(' && w.text[0] == '(':
			edge.to = stateStart
		}
		grammar = append(grammar, edge)
	}
	shapes := w.sample.Shapes
	if w.text[0] == '(' && len(shapes) > 1 {
		shapes = shapes[1:]
	}
	for _, symbol := range w.drawSymbols("<>≤≥", shapes[0]) {
		grammar = append(grammar, transition{from: []int{stateStart}, to: stateAfterOther, shape: symbol})
	}
	for _, arrow := range w.drawSymbols("↑↓", shapes[len(shapes)-1]) {
		grammar = append(grammar, transition{from: []int{stateStart, stateAfterDigit}, to: stateAfterArrow, shape: arrow})
	}
	return grammar
}

// listAlphabet leaves out the stray characters of the OCR text, such as the B of "7B4".
func (w *word) listAlphabet() []rune {
	alphabet, hasUnit := []rune(numberAlphabet), unitPattern.MatchString(w.sample.Text)
	for _, character := range w.text {
		if (hasUnit || strings.ContainsRune(annotationAlphabet, character)) && !slices.Contains(alphabet, character) {
			alphabet = append(alphabet, character)
		}
	}
	return alphabet
}

func (s strip) measureUnexplainedInk(cells []cell) float64 {
	remainder := strip{ink: slices.Clone(s.ink)}
	for _, placed := range cells {
		clear(remainder.selectWindow(placed.column, placed.shape.countColumns(), 0))
	}
	return floats.Dot(remainder.ink, remainder.ink)
}

func (s strip) findLowestCorrelation(cells []cell) float64 {
	lowest := 1.0
	for _, placed := range cells {
		if shape := placed.shape; unicode.IsDigit(shape.character) {
			lowest = min(lowest, stat.Correlation(shape.ink, s.selectWindow(placed.column, shape.countColumns(), placed.rowOffset), nil))
		}
	}
	// A blank window has no variance, so its correlation is NaN.
	if len(cells) == 0 || math.IsNaN(lowest) {
		return 0
	}
	return lowest
}
