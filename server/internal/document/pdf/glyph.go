package pdf

import (
	"math"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"terang/server/internal/document/geometry"
)

const (
	// maxTiltDegrees separates body text from diagonal watermarks and text along a margin.
	maxTiltDegrees = 4.0
	// overprintOffsetEms is above the offset of simulated bold and below the narrowest letter.
	overprintOffsetEms = 0.12
)

// substituteCodePoints maps PDFium's line-end hyphens, and the Symbol font's characters in the
// private use area, to what the page shows.
var substituteCodePoints = map[rune]rune{
	0x0002: '-', 0x00AD: '-', 0xFFFE: '-',
	0xF02D: '-', 0xF03C: '<', 0xF03E: '>', 0xF06D: 'µ', 0xF0A3: '≤', 0xF0B3: '≥', 0xF0B4: '×',
}

// glyph is a visible character on the upright page. Lengths are in points.
type glyph struct {
	text                  string
	left, right, baseline float64
	fontSize              float64
	followsSpace          bool
	isSuperscript         bool
	isUnmapped            bool
}

// findTextRotation returns the clockwise rotation that makes most characters upright.
func findTextRotation(characters []character) int {
	counts := make([]int, 4)
	for _, character := range characters {
		counts[character.style.roundAngle()/90]++
	}
	return 90 * slices.Index(counts, slices.Max(counts))
}

// removeHiddenText drops tilted text, text outside the page, and invisible text, which is usually
// another program's unverified OCR.
func removeHiddenText(characters []character, page geometry.Size) []character {
	pageBox := geometry.Box{Width: page.Width, Height: page.Height}
	return slices.DeleteFunc(characters, func(c character) bool {
		isTilted := math.Abs(math.Remainder(c.style.angleDegrees, 90)) > maxTiltDegrees
		isDrawn := !c.style.isInvisible && c.style.fontSize > 0 && pageBox.Contains(c.box.Center())
		return isTilted || !isDrawn
	})
}

// convertToGlyphs keeps the characters that are upright once page is rotated by rotationDegrees.
func convertToGlyphs(characters []character, rotationDegrees int, page geometry.Size) []glyph {
	glyphs := make([]glyph, 0, len(characters))
	for index, character := range characters {
		if character.style.roundAngle() != rotationDegrees {
			continue
		}
		converted := decodeCharacter(character)
		// PDFium expands a ligature into letters that share one box.
		if len(glyphs) > 0 && character.box == characters[index-1].box && characters[index-1].codePoint == 'f' {
			glyphs[len(glyphs)-1].text += converted.text
			continue
		}
		box := character.box.Rotate(rotationDegrees, page)
		converted.left, converted.right = box.X, box.Right()
		converted.baseline = character.style.origin.Rotate(rotationDegrees, page).Y
		glyphs = append(glyphs, converted)
	}
	return glyphs
}

func decodeCharacter(source character) glyph {
	decoded := glyph{text: string(source.codePoint), fontSize: source.style.fontSize, followsSpace: source.followsSpace}
	substitute, hasSubstitute := substituteCodePoints[source.codePoint]
	switch {
	case hasSubstitute:
		decoded.text = string(substitute)
	case strings.ContainsRune("⁰¹²³⁴⁵⁶⁷⁸⁹", source.codePoint):
		decoded.text, decoded.isSuperscript = norm.NFKC.String(decoded.text), true
	case !unicode.IsGraphic(source.codePoint) || source.codePoint == unicode.ReplacementChar:
		decoded.text, decoded.isUnmapped = "", !unicode.Is(unicode.Cf, source.codePoint)
	default:
		decoded.isUnmapped = source.style.isUnmapped
	}
	return decoded
}

// removeOverprints drops the copies of a glyph that is drawn several times to look bold.
func removeOverprints(glyphs []glyph) []glyph {
	type cell struct {
		text        string
		column, row int
	}
	seen := make(map[cell]glyph, len(glyphs))
	return slices.DeleteFunc(glyphs, func(g glyph) bool {
		offset := overprintOffsetEms * g.fontSize
		findCell := func(x, y float64) cell { return cell{g.text, int(x / (2 * offset)), int(y / (2 * offset))} }
		for _, x := range [...]float64{g.left - offset, g.left + offset} {
			for _, y := range [...]float64{g.baseline - offset, g.baseline + offset} {
				original, exists := seen[findCell(x, y)]
				if exists && math.Hypot(original.left-g.left, original.baseline-g.baseline) < offset {
					return true
				}
			}
		}
		seen[findCell(g.left, g.baseline)] = g
		return false
	})
}
