// Package document turns a PDF, JPEG or PNG file into words with bounding boxes, and renders its
// pages as images. Nothing that it reads is written to disk.
package document

import "terang/server/internal/document/geometry"

// Box is an axis-aligned rectangle whose origin is the top left corner.
type Box = geometry.Box

// Word is a run of characters without whitespace.
type Word struct {
	Text string
	// LayoutBox is on the upright, straightened page, with the same scale on both axes. Its height
	// is about one font size, whichever letters the word contains.
	LayoutBox Box
	// ImageBox is in fractions of the image that RenderPage returns for Page.RotationDegrees.
	ImageBox Box
	// IsUncertain is set when the word may be misread, for example because two OCR readings disagree.
	IsUncertain bool
	// AlternateText is the other OCR reading of an uncertain word, if there is one.
	AlternateText string
}

// Page holds the words of one page, in no particular order.
type Page struct {
	// Number counts from 1 across all files of a ReadPages call.
	Number int
	Words  []Word
	// LayoutWidth and LayoutHeight are in the units of Word.LayoutBox.
	LayoutWidth, LayoutHeight float64
	// ImageWidth and ImageHeight are the pixel size of the upright image that RenderPage returns
	// by default.
	ImageWidth, ImageHeight int
	// RotationDegrees is the clockwise rotation (0, 90, 180 or 270) that makes the page upright.
	RotationDegrees int
	// IsRecognized is set when the words come from OCR rather than from a text layer.
	IsRecognized bool
	// IsLowResolution is set when the print has too few pixels for reliable OCR.
	IsLowResolution bool
}
