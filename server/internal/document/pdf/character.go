package pdf

import (
	"fmt"
	"math"
	"unicode"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"terang/server/internal/document/geometry"
)

const (
	// maxCharacterCount per page is several times what an A4 page of 6 pt print holds.
	maxCharacterCount = 100_000
	// alignmentTolerancePoints absorbs float32 rounding between the boxes of one text run.
	alignmentTolerancePoints = 0.01
	// maxAdvanceEms is the widest letter plus a space.
	maxAdvanceEms = 1.6
)

// character is one character of the text layer, positioned on the page as a viewer shows it.
type character struct {
	codePoint rune
	box       geometry.Box
	style     textStyle
	// followsSpace is set after a space that the file contains, not one that PDFium inferred.
	followsSpace bool
}

// textLayer reads one page's characters. A call into the sandbox costs microseconds, so it reads
// the style once for each run of aligned characters.
type textLayer struct {
	instance pdfium.Pdfium
	handle   references.FPDF_TEXTPAGE
	viewport viewport
}

func (d *Document) readCharacters(pageIndex int, view viewport) ([]character, error) {
	loaded, err := d.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: d.selectPage(pageIndex)})
	if err != nil {
		return nil, wrapError("load text layer", err)
	}
	characters, err := textLayer{instance: d.instance, handle: loaded.TextPage, viewport: view}.readCharacters()
	if err != nil {
		return nil, wrapError("read text layer", err)
	}
	if _, err := d.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage}); err != nil {
		return nil, wrapError("close text layer", err)
	}
	return characters, nil
}

func (l textLayer) readCharacters() ([]character, error) {
	counted, err := l.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: l.handle})
	if err != nil {
		return nil, err
	}
	if counted.Count > maxCharacterCount {
		return nil, fmt.Errorf("character count %d exceeds %d", counted.Count, maxCharacterCount)
	}
	characters := make([]character, 0, max(counted.Count, 0))
	var previous character
	followsSpace := false
	for index := range counted.Count {
		codePoint, err := l.readCodePoint(index)
		if err != nil {
			return nil, err
		}
		if unicode.IsSpace(codePoint) {
			followsSpace = followsSpace || codePoint != '\r' && codePoint != '\n'
			continue
		}
		if previous, err = l.readPlacement(index, previous); err != nil {
			return nil, err
		}
		previous.codePoint, previous.followsSpace = codePoint, followsSpace
		characters = append(characters, previous)
		followsSpace = false
	}
	return characters, nil
}

// readCodePoint returns a line feed in place of a space that PDFium inferred from a gap.
func (l textLayer) readCodePoint(index int) (rune, error) {
	response, err := l.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: l.handle, Index: index})
	if err != nil {
		return 0, err
	}
	if response.Unicode > unicode.MaxRune {
		return unicode.ReplacementChar, nil
	}
	if response.Unicode != ' ' {
		return rune(response.Unicode), nil
	}
	origin, err := l.instance.FPDFText_IsGenerated(&requests.FPDFText_IsGenerated{TextPage: l.handle, Index: index})
	if err != nil || origin.IsGenerated {
		return '\n', err
	}
	return ' ', nil
}

// readPlacement returns a character with its box and style set.
func (l textLayer) readPlacement(index int, previous character) (character, error) {
	response, err := l.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: l.handle, Index: index})
	if err != nil {
		return character{}, err
	}
	box := l.viewport.mapRectangle(response.Rect)
	if continuesRun(previous, box) {
		return character{box: box, style: previous.style}, nil
	}
	style, err := l.readStyle(index, box)
	return character{box: box, style: style}, err
}

// continuesRun reports whether box follows previous, with the same extent across the writing direction.
func continuesRun(previous character, box geometry.Box) bool {
	difference := math.Abs(previous.box.Y-box.Y) + math.Abs(previous.box.Height-box.Height)
	if previous.style.isVertical() {
		difference = math.Abs(previous.box.X-box.X) + math.Abs(previous.box.Width-box.Width)
	}
	isAdjacent := math.Hypot(previous.box.X-box.X, previous.box.Y-box.Y) < maxAdvanceEms*previous.style.fontSize
	return isAdjacent && difference < alignmentTolerancePoints && !previous.style.isUnmapped
}
