package ocr

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

// buildLine returns a line of one reading whose tokens are one text height wide and gap pixels apart.
func buildLine(gap float64, texts ...string) *line {
	const textHeight = 22
	run := preprocess.Run{TextHeight: textHeight, Baseline: textHeight}
	var tokens reading
	for index, text := range texts {
		box := geometry.Box{X: float64(index) * (textHeight + gap), Width: textHeight, Height: textHeight}
		run.Glyphs = append(run.Glyphs, box)
		tokens = append(tokens, token{text: text, left: box.X, right: box.Right(), shapes: []geometry.Box{box}})
	}
	run.Box = geometry.EncloseBoxes(run.Glyphs)
	return &line{run: run, readings: []reading{tokens}}
}

func TestCleanReadingRepairsSymbolsAndSplitNumbers(t *testing.T) {
	for expectedText, source := range map[string]*line{
		"(1.0-6.5)":    buildLine(8, "{1,.0~—6.5)"),
		"<2.6":         buildLine(8, "«2.6"),
		"0.66":         buildLine(8, "0.", "66"),
		"1. 25":        buildLine(20, "1.", "25"),
		"4000 - 10000": buildLine(8, "4000", "=", "10000"),
	} {
		assert.Equal(t, expectedText, cleanReading(source.readings[0], source.run).joinText())
	}
}

func TestCollectEvidenceComparesReadingsThatSplitWordsDifferently(t *testing.T) {
	for otherText, isExpected := range map[string]bool{"3.5-5.1": true, "35-5.1": false} {
		current := buildLine(8, "3.5", "-", "5.1")
		current.readings = append(current.readings, reading{{text: otherText, right: current.run.Box.Right()}})

		assert.Equal(t, isExpected, collectEvidence(current, current.readings[0][0]).isConfirmed, otherText)
	}
}

func TestRestoreDigitsAppliesOnlyInANumericColumn(t *testing.T) {
	for neighbourText, expectedText := range map[string]string{"14.2": "50", "mmol/L": "SO"} {
		lines := []*line{buildLine(8, "SO"), buildLine(8, neighbourText), buildLine(8, neighbourText), buildLine(8, neighbourText)}

		restoreDigits(lines)

		assert.Equal(t, expectedText, lines[0].readings[0].joinText())
	}
}

func TestIsIdeographicSparesNumbersAndLegibleText(t *testing.T) {
	for _, testCase := range []struct {
		text       string
		confidence float64
		isExpected bool
	}{{"S28", 60, true}, {"528", 60, false}, {"WOMEN", 95, false}} {
		squareGlyph := buildLine(0, testCase.text)
		squareGlyph.readings[0][0].confidence = testCase.confidence

		assert.Equal(t, testCase.isExpected, squareGlyph.isIdeographic(), testCase.text)
	}
}
