package preprocess

import (
	"image"

	"terang/server/internal/document/raster"
)

// Reversed print is light text on a dark panel, such as a table header. Lengths are in text heights.
const (
	// paperRadius exceeds half the height of a banner, so that a closing finds the paper around it.
	paperRadius = 8.0
	// paperReduction is the downsampling factor at which the paper's brightness is estimated.
	paperReduction = 8
	// maxPanelBrightnessPercent of the paper's is darker than the shading behind ordinary print.
	maxPanelBrightnessPercent = 72
	// Much of a panel is within panelTolerancePercent of its median, unlike a blurred bold word.
	panelTolerancePercent = 4
	minPanelThickness     = 1.2
	// A panel is elongated or very thick, unlike a large bold digit with its counters filled.
	minPanelAspectRatio     = 1.8
	minSquarePanelThickness = 5.0
	// maxStrokeWidth tells a light letter from a table cell.
	maxStrokeWidth = 0.7
	// Light print covers between these fractions of its panel.
	minReversedCoverage = 0.004
	maxReversedCoverage = 0.3
)

// restoreReversedPrint redraws light print on dark panels as ordinary ink, and reports whether it
// found any.
func restoreReversedPrint(ink inkImage, gray *image.Gray, textHeight float64) bool {
	paper := raster.ApplyClosing(raster.Downsample(gray, paperReduction), int(paperRadius*textHeight/paperReduction))
	// Panels are large, so half the resolution is enough to find them.
	reduced := raster.Downsample(gray, 2)
	brightness := computeRelativeBrightness(reduced, paper)
	radius := max(1, int(minPanelThickness*textHeight/4))
	interiors := raster.Dilate(raster.Erode(maskDarkAreas(brightness, textHeight/2), radius), radius-1)
	isFound := false
	for _, panel := range raster.FindComponents(interiors) {
		if hasPanelShape(panel, textHeight/2) && hasLightPrint(panel, brightness) {
			isFound = true
		} else {
			panel.Fill(interiors, 0)
		}
	}
	if isFound {
		redrawPanels(ink, gray, interiors, raster.ApplyOpening(reduced, radius), paper)
	}
	return isFound
}

// computeRelativeBrightness returns reduced, which has half the resolution, as a percentage of paper.
func computeRelativeBrightness(reduced, paper *image.Gray) *image.Gray {
	brightness := image.NewGray(reduced.Rect)
	for y := range reduced.Rect.Dy() {
		row, paperRow := raster.SelectRow(brightness, y), raster.SelectRow(paper, 2*y/paperReduction)
		for x, level := range raster.SelectRow(reduced, y) {
			row[x] = raster.ClampLevel(100 * int(level) / max(1, int(paperRow[2*x/paperReduction])))
		}
	}
	return brightness
}

// maskDarkAreas marks the dark pixels and the light letters that they enclose.
func maskDarkAreas(brightness *image.Gray, textHeight float64) *image.Gray {
	light := raster.Threshold(brightness, maxPanelBrightnessPercent)
	dark := raster.Invert(light)
	for _, hole := range raster.FindComponents(light) {
		if float64(hole.Area) <= maxStrokeWidth*textHeight*float64(max(len(hole.Spans), hole.Bounds.Dx())) {
			hole.Fill(dark, 255)
		}
	}
	return dark
}

func hasPanelShape(panel raster.Component, textHeight float64) bool {
	length := float64(max(panel.Bounds.Dx(), panel.Bounds.Dy()))
	thickness := float64(panel.Area) / length
	return length >= minPanelAspectRatio*thickness || thickness >= minSquarePanelThickness*textHeight
}

func hasLightPrint(panel raster.Component, brightness *image.Gray) bool {
	var histogram raster.Histogram
	for _, span := range panel.Spans {
		histogram.Add(span.SelectPixels(brightness))
	}
	panelPercent := histogram.FindQuantile(0.5)
	contrast := (100 - panelPercent) / 3
	lightCount, darkCount := histogram.CountBetween(panelPercent+contrast, 255), histogram.CountBetween(0, panelPercent-contrast)
	coverage := float64(lightCount) / float64(panel.Area)
	isUniform := 5*histogram.CountBetween(panelPercent-panelTolerancePercent, panelPercent+panelTolerancePercent) >= 2*panel.Area
	return isUniform && coverage >= minReversedCoverage && coverage <= maxReversedCoverage && lightCount > 4*darkCount
}

func redrawPanels(ink inkImage, gray, interiors, background, paper *image.Gray) {
	// The margin takes in the panel's blurred edge, which flattening has turned into ink.
	const marginPixels = 3
	for span := range raster.IterateSpans(raster.Dilate(interiors, marginPixels)) {
		for y := 2 * span.Y; y < min(2*span.Y+2, gray.Rect.Dy()); y++ {
			row, grayRow, paperRow := raster.SelectRow(ink.pixels, y), raster.SelectRow(gray, y), raster.SelectRow(paper, y/paperReduction)
			interiorRow, backgroundRow := raster.SelectRow(interiors, span.Y), raster.SelectRow(background, span.Y)
			for x := 2 * span.Left; x < min(2*span.Right, len(row)); x++ {
				row[x] = 0
				if panel := int(backgroundRow[x/2]); interiorRow[x/2] != 0 {
					row[x] = raster.ClampLevel(ink.printLevel * (int(grayRow[x]) - panel) / max(1, int(paperRow[x/paperReduction])-panel))
				}
			}
		}
	}
}
