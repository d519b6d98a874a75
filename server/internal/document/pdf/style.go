package pdf

import (
	"math"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"

	"terang/server/internal/document/geometry"
)

const (
	// A character's box is between these multiples of its font size, unless the font has a scale
	// of its own, as Type 3 fonts do.
	minBoxHeightEms = 0.05
	maxBoxHeightEms = 3.0
)

// textStyle holds the properties that a run of characters shares.
type textStyle struct {
	// origin is a point on the baseline.
	origin geometry.Point
	// fontSize is in points, after all transformations.
	fontSize float64
	// angleDegrees is the writing direction, anticlockwise from left-to-right, in [0, 360).
	angleDegrees float64
	isInvisible  bool
	// isUnmapped is set when the font has no Unicode value for the character.
	isUnmapped bool
}

// roundAngle returns the multiple of 90 degrees that is nearest to the writing direction.
func (s textStyle) roundAngle() int {
	return int(math.Round(s.angleDegrees/90)) % 4 * 90
}

func (s textStyle) isVertical() bool {
	return s.roundAngle()%180 != 0
}

func (l textLayer) readStyle(index int, box geometry.Box) (textStyle, error) {
	style, err := l.readTransformation(index)
	if err != nil {
		return textStyle{}, err
	}
	boxHeight := box.Height
	if style.isVertical() {
		boxHeight = box.Width
	}
	if boxHeight < minBoxHeightEms*style.fontSize || boxHeight > maxBoxHeightEms*style.fontSize {
		style.fontSize = boxHeight
	}
	mapping, err := l.instance.FPDFText_HasUnicodeMapError(&requests.FPDFText_HasUnicodeMapError{TextPage: l.handle, Index: index})
	if err != nil {
		return textStyle{}, err
	}
	style.isUnmapped = mapping.HasUnicodeMapError
	style.isInvisible, err = l.isInvisible(index)
	return style, err
}

func (l textLayer) readTransformation(index int) (textStyle, error) {
	origin, err := l.instance.FPDFText_GetCharOrigin(&requests.FPDFText_GetCharOrigin{TextPage: l.handle, Index: index})
	if err != nil {
		return textStyle{}, err
	}
	font, err := l.instance.FPDFText_GetFontSize(&requests.FPDFText_GetFontSize{TextPage: l.handle, Index: index})
	if err != nil {
		return textStyle{}, err
	}
	response, err := l.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: l.handle, Index: index})
	if err != nil {
		return textStyle{}, err
	}
	matrix := response.Matrix
	// A negative font size turns the text by 180 degrees.
	radians := math.Atan2(float64(matrix.B)*font.FontSize, float64(matrix.A)*font.FontSize)
	verticalScale := float64(matrix.D)*math.Cos(radians) - float64(matrix.C)*math.Sin(radians)
	return textStyle{
		origin:       l.viewport.mapPoint(origin.X, origin.Y),
		fontSize:     math.Abs(font.FontSize * verticalScale),
		angleDegrees: math.Mod(radians*180/math.Pi-float64(l.viewport.rotationDegrees)+720, 360),
	}, nil
}

func (l textLayer) isInvisible(index int) (bool, error) {
	object, err := l.instance.FPDFText_GetTextObject(&requests.FPDFText_GetTextObject{TextPage: l.handle, Index: index})
	if err != nil {
		return false, err
	}
	mode, err := l.instance.FPDFTextObj_GetTextRenderMode(&requests.FPDFTextObj_GetTextRenderMode{PageObject: object.TextObject})
	if err != nil {
		return false, err
	}
	return mode.TextRenderMode == enums.FPDF_TEXTRENDERMODE_INVISIBLE, nil
}
