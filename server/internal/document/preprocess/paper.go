package preprocess

import (
	"image"

	"terang/server/internal/document/raster"
)

const (
	// A tile has no bare paper if its lower quartile and its median exceed these levels. Print
	// covers under half of a tile, whereas stone, cloth or carpet covers all of it.
	minTextureQuartile = 16
	minTextureMedian   = 42
	// A pixel is noise unless it exceeds the paper's level by minInkContrast levels and by
	// noiseMultiple deviations.
	minInkContrast = 12
	noiseMultiple  = 4
	// printQuantile of the ink is lighter than the centre of a typical stroke.
	printQuantile = 0.7
)

// measureInk erases a textured desk from pixels and measures the levels of what remains.
func measureInk(pixels *image.Gray, tileSize int) inkImage {
	quartiles, medians := measureTiles(pixels, tileSize)
	texture := maskTexture(quartiles, medians)
	var paperLevels, spreads raster.Histogram
	for index, median := range medians.Pix {
		if texture.Pix[index] == 0 {
			paperLevels[median]++
			spreads[median-quartiles.Pix[index]]++
		}
	}
	for span := range raster.IterateSpans(texture) {
		for y := span.Y * tileSize; y < (span.Y+1)*tileSize; y++ {
			clear(raster.SelectRow(pixels, y)[span.Left*tileSize : min(span.Right*tileSize, pixels.Stride)])
		}
	}
	ink := inkImage{pixels: pixels, paperLevel: paperLevels.FindQuantile(0.5)}
	// The quartiles of a normal distribution are two thirds of a deviation from its median.
	noiseDeviation := 3 * spreads.FindQuantile(0.45) / 2
	ink.noiseLevel = min(254, ink.paperLevel+max(minInkContrast, noiseMultiple*noiseDeviation))
	histogram := raster.BuildHistogram(pixels, pixels.Rect)
	// Weighting by squared contrast keeps a large area of faint grain from outvoting the print.
	for level := range histogram {
		contrast := max(0, level-ink.noiseLevel)
		histogram[level] *= contrast * contrast
	}
	ink.printLevel = max(ink.noiseLevel+1, histogram.FindQuantile(printQuantile))
	return ink
}

// measureTiles returns images with one pixel for each tile of pixels.
func measureTiles(pixels *image.Gray, tileSize int) (lowerQuartiles, medians *image.Gray) {
	grid := image.Rectangle{Max: pixels.Rect.Max.Add(image.Pt(tileSize-1, tileSize-1)).Div(tileSize)}
	lowerQuartiles, medians = image.NewGray(grid), image.NewGray(grid)
	for index := range medians.Pix {
		origin := image.Pt(index%grid.Dx(), index/grid.Dx()).Mul(tileSize)
		histogram := raster.BuildHistogram(pixels, image.Rect(0, 0, tileSize, tileSize).Add(origin))
		lowerQuartiles.Pix[index] = raster.ClampLevel(histogram.FindQuantile(0.25))
		medians.Pix[index] = raster.ClampLevel(histogram.FindQuantile(0.5))
	}
	return lowerQuartiles, medians
}

// maskTexture marks the areas without bare paper that reach the edge of the image.
func maskTexture(lowerQuartiles, medians *image.Gray) *image.Gray {
	texture := raster.Threshold(medians, minTextureMedian)
	for index, quartile := range lowerQuartiles.Pix {
		if quartile <= minTextureQuartile {
			texture.Pix[index] = 0
		}
	}
	// The opening spares a line of blurred print that the edge of the image cuts off.
	texture = raster.ApplyOpening(raster.ApplyClosing(texture, 1), 1)
	for _, area := range raster.FindComponents(texture) {
		if area.Bounds.In(texture.Rect.Inset(1)) {
			area.Fill(texture, 0)
		}
	}
	return texture
}
