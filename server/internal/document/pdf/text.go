package pdf

import (
	"slices"

	"terang/server/internal/document/geometry"
)

const (
	// maxUnmappedFraction is the share of characters without a Unicode value above which the text
	// layer is unusable.
	maxUnmappedFraction = 0.15
	// maxSparseGlyphCount is more than a letterhead, a fax header or a scanner app's stamp holds,
	// and less than a page of results.
	maxSparseGlyphCount = 500
	// An image that covers minScanAreaFraction of a sparse page, with at most maxStampGlyphCount
	// characters on top of it, is a scan rather than a logo or a background.
	minScanAreaFraction = 0.15
	maxStampGlyphCount  = 120
	// minOutlinePathCount is the number of paths from which a page without text may hold text that
	// was converted to outlines.
	minOutlinePathCount = 20
)

// PageText is the visible text layer of one page.
type PageText struct {
	Words []Word
	// Size is that of the upright page, in points.
	Size geometry.Size
	// RotationDegrees is the clockwise rotation that makes the rendered page upright.
	RotationDegrees int
	// NeedsRecognition is set when the page may show text that Words lacks.
	NeedsRecognition bool
}

// ReadText returns the words of a page's text layer.
func (d *Document) ReadText(pageIndex int) (PageText, error) {
	if err := d.flattenFormFields(pageIndex); err != nil {
		return PageText{}, wrapError("flatten form fields", err)
	}
	view, err := d.readViewport(pageIndex)
	if err != nil {
		return PageText{}, err
	}
	characters, err := d.readCharacters(pageIndex, view)
	if err != nil {
		return PageText{}, err
	}
	size := view.measureDisplay()
	characters = removeHiddenText(characters, size)
	rotationDegrees := findTextRotation(characters)
	glyphs := removeOverprints(convertToGlyphs(characters, rotationDegrees, size))
	if isMostlyUnmapped(glyphs) {
		return PageText{Size: size, NeedsRecognition: true}, nil
	}
	text := PageText{Words: groupWords(glyphs), Size: size.Rotate(rotationDegrees), RotationDegrees: rotationDegrees}
	if len(glyphs) > maxSparseGlyphCount {
		return text, nil
	}
	drawn, err := d.readGraphics(pageIndex, view)
	if err != nil {
		return PageText{}, wrapError("read page objects", err)
	}
	text.NeedsRecognition = mayContainText(drawn, characters, size)
	return text, nil
}

func isMostlyUnmapped(glyphs []glyph) bool {
	unmappedCount := 0
	for _, current := range glyphs {
		if current.isUnmapped {
			unmappedCount++
		}
	}
	return float64(unmappedCount) > maxUnmappedFraction*float64(len(glyphs))
}

func mayContainText(drawn graphics, characters []character, page geometry.Size) bool {
	if drawn.pathCount >= max(minOutlinePathCount, len(characters)) {
		return true
	}
	imageArea := 0.0
	for _, box := range drawn.imageBoxes {
		visible := box.Normalize(page)
		imageArea += visible.Width * visible.Height
	}
	overlaidCount := 0
	for _, character := range characters {
		if slices.ContainsFunc(drawn.imageBoxes, func(box geometry.Box) bool { return box.Contains(character.box.Center()) }) {
			overlaidCount++
		}
	}
	isScan := imageArea >= minScanAreaFraction && overlaidCount <= maxStampGlyphCount
	return isScan || len(characters) == 0 && imageArea > 0
}
