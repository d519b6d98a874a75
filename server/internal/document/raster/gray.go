// Package raster holds the operations on greyscale images that preprocessing is built from. Every
// image has its origin at (0, 0) and a stride equal to its width.
package raster

import (
	"image"
	"image/draw"
)

// ConvertToGray returns the luminance of source composited on white.
func ConvertToGray(source image.Image) *image.Gray {
	bounds := source.Bounds()
	gray := image.NewGray(image.Rectangle{Max: bounds.Size()})
	if planar, isPlanar := source.(*image.YCbCr); isPlanar {
		for y := range bounds.Dy() {
			copy(SelectRow(gray, y), planar.Y[planar.YOffset(bounds.Min.X, bounds.Min.Y+y):])
		}
		return gray
	}
	buffer := image.NewRGBA(image.Rect(0, 0, bounds.Dx(), 1))
	for y := range bounds.Dy() {
		draw.Draw(buffer, buffer.Rect, source, bounds.Min.Add(image.Pt(0, y)), draw.Src)
		row := SelectRow(gray, y)
		for x := range row {
			pixel := buffer.Pix[4*x : 4*x+4]
			// These are the JFIF weights in 256ths. The colour is premultiplied by its alpha.
			row[x] = ClampLevel((77*int(pixel[0])+150*int(pixel[1])+29*int(pixel[2]))>>8 + 255 - int(pixel[3]))
		}
	}
	return gray
}

// SelectRow returns the pixels of row y, or of the nearest row if y is outside the image.
func SelectRow(source *image.Gray, y int) []uint8 {
	y = min(max(y, 0), source.Rect.Max.Y-1)
	return source.Pix[y*source.Stride : (y+1)*source.Stride]
}

// ClampLevel returns level limited to the range of a pixel.
func ClampLevel(level int) uint8 {
	return uint8(min(max(level, 0), 255))
}

// Invert returns the negative of source.
func Invert(source *image.Gray) *image.Gray {
	inverted := image.NewGray(source.Rect)
	for index, level := range source.Pix {
		inverted.Pix[index] = ^level
	}
	return inverted
}

// Downsample returns the mean of each block of factor × factor pixels.
func Downsample(source *image.Gray, factor int) *image.Gray {
	if factor <= 1 {
		return source
	}
	size := source.Rect.Max.Add(image.Pt(factor-1, factor-1)).Div(factor)
	reduced := image.NewGray(image.Rectangle{Max: size})
	sums := make([]int, source.Stride)
	for y := range size.Y {
		clear(sums)
		for offset := range factor {
			for x, level := range SelectRow(source, y*factor+offset) {
				sums[x] += int(level)
			}
		}
		row := SelectRow(reduced, y)
		for x := range row {
			block, total := sums[x*factor:min((x+1)*factor, len(sums))], 0
			for _, sum := range block {
				total += sum
			}
			row[x] = ClampLevel(total / (factor * len(block)))
		}
	}
	return reduced
}

// Histogram counts pixels by level.
type Histogram [256]int

// Add counts pixels.
func (h *Histogram) Add(pixels []uint8) {
	for _, level := range pixels {
		h[level]++
	}
}

// CountBetween returns the number of pixels from level low to level high inclusive.
func (h *Histogram) CountBetween(low, high int) int {
	total := 0
	for level := max(low, 0); level <= min(high, 255); level++ {
		total += h[level]
	}
	return total
}

// FindQuantile returns the level at or below which the given fraction of the pixels lie.
func (h *Histogram) FindQuantile(fraction float64) int {
	remaining := fraction * float64(h.CountBetween(0, 255))
	for level, count := range h {
		if remaining -= float64(count); remaining <= 0 {
			return level
		}
	}
	return 255
}

// BuildHistogram counts the pixels of source within bounds.
func BuildHistogram(source *image.Gray, bounds image.Rectangle) *Histogram {
	var histogram Histogram
	bounds = bounds.Intersect(source.Rect)
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		histogram.Add(SelectRow(source, y)[bounds.Min.X:bounds.Max.X])
	}
	return &histogram
}

// Threshold returns a mask that is 255 where source exceeds level and 0 elsewhere.
func Threshold(source *image.Gray, level int) *image.Gray {
	mask := image.NewGray(source.Rect)
	for index, pixel := range source.Pix {
		if int(pixel) > level {
			mask.Pix[index] = 255
		}
	}
	return mask
}
