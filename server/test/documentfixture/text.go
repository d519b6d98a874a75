// Package documentfixture builds fictional PDFs, scans and photos for tests and for the demo member.
// Its functions panic on failure, which only invalid arguments can cause.
package documentfixture

import (
	"bytes"
	"cmp"
	"fmt"
	"regexp"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/text/encoding/charmap"
)

// The size of an A4 page in points.
const (
	PageWidth  = 595.28
	PageHeight = 841.89
)

const (
	defaultFontSize    = 10.0
	superscriptScale   = 0.65
	superscriptRiseEms = 0.35
)

// segmentPattern splits a text into exponents, such as "^9", and the plain text between them.
var segmentPattern = regexp.MustCompile(`\^(\d+)|\^|[^^]+`)

// Color is an RGB colour with components from 0 to 255.
type Color struct {
	Red, Green, Blue int
}

// Text is one positioned string. Digits after a caret, as in "x10^9/L", are drawn as a superscript.
type Text struct {
	// X and Y locate the start of the baseline, in points from the page's top left corner.
	X, Y    float64
	Content string
	// FontSize is in points. The default is 10.
	FontSize    float64
	IsBold      bool
	IsMonospace bool
	// IsInvisible draws the text as the OCR layer of a searchable scan is drawn.
	IsInvisible bool
	// AngleDegrees turns the text anticlockwise.
	AngleDegrees float64
	Color        Color
}

// BuildTextPDF returns an A4 PDF with one page for each argument.
func BuildTextPDF(pages ...[]Text) []byte {
	file := newPDF()
	for _, texts := range pages {
		file.AddPage()
		drawTexts(file, texts...)
	}
	return encodePDF(file)
}

// BuildProsePDF returns a one-page PDF with the given lines, such as a radiology report or a bill.
func BuildProsePDF(lines ...string) []byte {
	texts := make([]Text, len(lines))
	for index, line := range lines {
		texts[index] = Text{X: pageMargin, Y: 72 + 16*float64(index), Content: line}
	}
	return BuildTextPDF(texts)
}

// newPDF returns an empty A4 document whose bytes depend only on its content.
func newPDF() *fpdf.Fpdf {
	file := fpdf.New("P", "pt", "A4", "")
	timestamp := time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)
	file.SetCreationDate(timestamp)
	file.SetModificationDate(timestamp)
	file.SetCatalogSort(true)
	file.SetAutoPageBreak(false, 0)
	return file
}

func encodePDF(file *fpdf.Fpdf) []byte {
	var encoded bytes.Buffer
	panicOnError(file.Output(&encoded))
	return encoded.Bytes()
}

func drawTexts(file *fpdf.Fpdf, texts ...Text) {
	const invisibleRenderingMode = 3
	for _, text := range texts {
		file.TransformBegin()
		file.TransformRotate(text.AngleDegrees, text.X, text.Y)
		file.SetFillColor(text.Color.Red, text.Color.Green, text.Color.Blue)
		file.SetTextColor(text.Color.Red, text.Color.Green, text.Color.Blue)
		if text.IsInvisible {
			file.SetTextRenderingMode(invisibleRenderingMode)
		}
		drawSegments(file, text)
		file.TransformEnd()
	}
}

func drawSegments(file *fpdf.Fpdf, text Text) {
	text.FontSize = cmp.Or(text.FontSize, defaultFontSize)
	for _, match := range segmentPattern.FindAllStringSubmatch(text.Content, -1) {
		segment := text
		segment.Content = match[0]
		if exponent := match[1]; exponent != "" {
			segment.Content = exponent
			segment.Y -= superscriptRiseEms * text.FontSize
			segment.FontSize *= superscriptScale
		}
		encoded := selectFont(file, segment)
		file.Text(segment.X, segment.Y, encoded)
		text.X += file.GetStringWidth(encoded)
	}
}

// selectFont sets a font that has every character of text, and returns the content in its encoding.
func selectFont(file *fpdf.Fpdf, text Text) string {
	encoded, err := charmap.Windows1252.NewEncoder().String(text.Content)
	if err != nil {
		file.AddUTF8FontFromBytes("Go", "", bytes.Clone(goregular.TTF))
		file.SetFont("Go", "", text.FontSize)
		return text.Content
	}
	family, style := "Helvetica", ""
	if text.IsMonospace {
		family = "Courier"
	}
	if text.IsBold {
		style = "B"
	}
	file.SetFont(family, style, text.FontSize)
	return encoded
}

func panicOnError(err error) {
	if err != nil {
		panic(fmt.Errorf("documentfixture: %w", err))
	}
}
