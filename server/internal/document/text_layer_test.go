package document_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/documentfixture"
)

const mediaBox = "/MediaBox [0 0 600 800]"

// buildRawPDF returns a one-page PDF with the given page attributes and content stream. F1 is
// Helvetica, and F2 has glyph names without Unicode values. Object 7 is the appearance of a form
// field that shows "139". PDFium rebuilds the cross-reference table.
func buildRawPDF(pageAttributes, content string) []byte {
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R /AcroForm <</Fields []>>>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R %s /Contents 4 0 R /Resources <</Font <</F1 5 0 R /F2 6 0 R>>>>>> endobj
4 0 obj <</Length %d>> stream
%s
endstream endobj
5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj
6 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Subset /FirstChar 65 /LastChar 67 /Widths [500 500 500]
/Encoding <</Differences [65 /g1 /g2 /g3]>>>> endobj
7 0 obj <</Subtype /Form /BBox [0 0 50 14] /Resources <</Font <</F1 5 0 R>>>> /Length 31>> stream
BT /F1 10 Tf 2 3 Td (139) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%%%EOF`, pageAttributes, len(content), content)
}

func TestReadPagesGroupsGlyphsIntoWords(t *testing.T) {
	for name, testCase := range map[string]struct{ operators, expectedLine string }{
		"space characters":       {`(Total Protein 74 g/L) Tj`, "Total Protein 74 g/L"},
		"gaps without spaces":    {`[(Total) -250 (Protein) -3000 (2) -250 (-) -250 (3)] TJ`, "Total Protein 2 - 3"},
		"kerning":                {`[(T) 110 (ota) -40 (l)] TJ`, "Total"},
		"letter spacing":         {`3 Tc (Sodium 139) Tj`, "Sodium 139"},
		"spaces between letters": {`(L I P I D  P A N E L) Tj`, "LIPID PANEL"},
		"overprinted bold":       {`(Platelets 1100) Tj 0.4 0.2 Td (Plate) Tj (lets 1100) Tj`, "Platelets 1100"},
		"reverse drawing order":  {`8.34 0 Td (71) Tj -8.34 0 Td (5.) Tj`, "5.71"},
		"exponent":               {`(x10) Tj /F1 6 Tf 4 Ts (9) Tj /F1 10 Tf 0 Ts (/L) Tj`, "x10^9/L"},
		"squared unit":           {`(kg/m) Tj /F1 6 Tf 4 Ts (2) Tj`, "kg/m^2"},
		"footnote after a value": {`(110) Tj /F1 6 Tf 4 Ts (2) Tj`, "110"},
		"raised flag":            {`(5.4) Tj /F1 8 Tf 2 Ts (H) Tj`, "5.4 H"},
		"subscript":              {`(B) Tj /F1 6 Tf -2 Ts (12) Tj`, "B12"},
	} {
		t.Run(name, func(t *testing.T) {
			page := readFirstPage(t, buildRawPDF(mediaBox, "BT /F1 10 Tf 50 700 Td "+testCase.operators+" ET"))

			assert.Equal(t, []string{testCase.expectedLine}, listLines(page))
		})
	}
}

func TestReadPagesOmitsTextThatIsNotContent(t *testing.T) {
	for name, operators := range map[string]string{
		"diagonal watermark":   `/F1 40 Tf 0.7 0.7 -0.7 0.7 60 650 Tm (COPY 1) Tj`,
		"horizontal watermark": `/F1 40 Tf 50 690 Td (COPY 1) Tj`,
		"text along a margin":  `/F1 10 Tf 0 1 -1 0 20 690 Tm (Form 12) Tj`,
		"invisible text":       `/F1 10 Tf 3 Tr 300 700 Td (9.9) Tj`,
		"text off the page":    `/F1 10 Tf 700 700 Td (9.9) Tj`,
	} {
		t.Run(name, func(t *testing.T) {
			page := readFirstPage(t, buildRawPDF(mediaBox, "BT /F1 10 Tf 50 700 Td (Fasting Glucose 5.3) Tj ET BT "+operators+" ET"))

			assert.Equal(t, []string{"Fasting Glucose 5.3"}, listLines(page))
		})
	}
}

func TestReadPagesWritesUnicodeSuperscriptsAsExponents(t *testing.T) {
	page := readFirstPage(t, documentfixture.BuildProsePDF("x10¹²/L"))

	assert.Equal(t, []string{"x10^12/L"}, listLines(page))
}

func TestReadPagesLocatesWordsOnTheUprightPage(t *testing.T) {
	// Each case starts its word a tenth of the way across and a quarter of the way down.
	for name, testCase := range map[string]struct {
		attributes, textMatrix  string
		expectedRotationDegrees int
	}{
		"plain page":       {mediaBox, "1 0 0 1 60 600", 0},
		"crop box":         {mediaBox + " /CropBox [100 100 500 500]", "1 0 0 1 140 400", 0},
		"landscape page":   {mediaBox + " /Rotate 90", "0 1 -1 0 150 80", 0},
		"sideways page":    {mediaBox + " /Rotate 90", "1 0 0 1 60 600", 270},
		"sideways content": {mediaBox, "0 1 -1 0 150 80", 90},
		"upside-down page": {mediaBox + " /Rotate 180", "1 0 0 1 60 600", 180},
	} {
		t.Run(name, func(t *testing.T) {
			page := readFirstPage(t, buildRawPDF(testCase.attributes, "BT /F1 10 Tf "+testCase.textMatrix+" Tm (Sodium) Tj ET"))

			box := findWord(t, page, "Sodium").ImageBox
			assert.Equal(t, testCase.expectedRotationDegrees, page.RotationDegrees)
			assert.InDelta(t, 0.1, box.X, 0.002)
			assert.InDelta(t, 0.25, box.Y+0.8*box.Height, 0.002)
		})
	}
}

func TestReadPagesMarksAWordWithAnUnmappedCharacter(t *testing.T) {
	page := readFirstPage(t, buildRawPDF(mediaBox, "BT /F1 10 Tf 50 700 Td (Total Bilirubin 1) Tj /F2 9 Tf (AB) Tj ET"))

	words := groupLines(page)[0]
	assert.False(t, words[1].IsUncertain)
	assert.True(t, words[2].IsUncertain)
}

func TestReadPagesReadsFilledFormFields(t *testing.T) {
	const field = " /Annots [<</Subtype /Widget /FT /Tx /Rect [200 697 250 711] /AP <</N 7 0 R>>>>]"

	page := readFirstPage(t, buildRawPDF(mediaBox+field, "BT /F1 10 Tf 50 700 Td (Sodium) Tj ET"))

	assert.Equal(t, []string{"Sodium 139"}, listLines(page))
}

func TestReadPagesNumbersPagesAcrossFiles(t *testing.T) {
	pages, err := sharedReader.ReadPages(t.Context(), buildReport(nil, 2), documentfixture.BuildProsePDF("Addendum"))

	require.NoError(t, err)
	require.Len(t, pages, 3)
	assert.Equal(t, 3, pages[2].Number)
	assert.Equal(t, []string{"Addendum"}, listLines(pages[2]))
}
