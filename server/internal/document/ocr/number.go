package ocr

import (
	"terang/server/internal/document/geometry"
	"terang/server/internal/document/glyphmatch"
	"terang/server/internal/document/preprocess"
	"terang/server/internal/document/raster"
)

// maxNumberLength in bytes is above the longest range and below most identifiers and barcodes.
const maxNumberLength = 24

var sampleStyle = preprocess.CropStyle{TextHeightPixels: 24, Stretch: 1, Sharpening: 2, Gamma: 1.1}

// matchNumbers reads the numbers of each line's best reading with templates of the page's own glyphs.
func matchNumbers(page *preprocess.Page, lines []*line) map[*token]*glyphmatch.Match {
	var numbers []*token
	var samples []glyphmatch.Sample
	for _, current := range lines {
		for index, word := range current.readings[0] {
			isShort := len(word.text) <= maxNumberLength && word.right-word.left <= maxNumberLength*current.run.TextHeight
			if isShort && isNumberLike(word.text) && len(word.shapes) > 0 {
				numbers, samples = append(numbers, &current.readings[0][index]), append(samples, cropSample(page, current.run, word))
			}
		}
	}
	model := glyphmatch.TrainModel(samples)
	matches := make(map[*token]*glyphmatch.Match, len(numbers))
	for index, number := range numbers {
		matches[number] = new(model.MatchSample(index))
	}
	return matches
}

func cropSample(page *preprocess.Page, run preprocess.Run, word token) glyphmatch.Sample {
	run.Box = geometry.EncloseBoxes(word.shapes)
	style := sampleStyle
	if isLowResolution(page) {
		style.Sharpening = 0 // It would amplify the pixel grid.
	}
	crop := page.CropRun(run, style)
	scale := sampleStyle.TextHeightPixels / run.TextHeight
	shapes := make([]geometry.Box, len(word.shapes))
	for index, shape := range word.shapes {
		shapes[index] = geometry.Box{
			X: scale * (shape.X - crop.Box.X), Y: scale * (shape.Y - crop.Box.Y),
			Width: scale * shape.Width, Height: scale * shape.Height,
		}
	}
	return glyphmatch.Sample{
		Text:       word.text,
		Ink:        raster.Invert(crop.Image),
		Left:       scale * (word.left - crop.Box.X),
		Right:      scale * (word.right - crop.Box.X),
		Baseline:   scale * (run.Baseline - crop.Box.Y),
		TextHeight: scale * run.TextHeight,
		Shapes:     shapes,
		PrintSize:  run.TextHeight,
	}
}
