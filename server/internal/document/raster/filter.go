package raster

import (
	"image"
	"slices"
)

// Dilate returns the maximum within radius pixels of each pixel, along both axes.
func Dilate(source *image.Gray, radius int) *image.Gray {
	dilated := &image.Gray{Pix: slices.Clone(source.Pix), Stride: source.Stride, Rect: source.Rect}
	buffer := image.NewGray(source.Rect)
	// Each pass about doubles the window, so the cost grows with the logarithm of radius.
	for covered := 0; covered < radius; {
		step := min(covered+1, radius-covered)
		dilateHorizontally(buffer, dilated, step)
		for y := range source.Rect.Dy() {
			storeMaximum(SelectRow(dilated, y), SelectRow(buffer, y-step), SelectRow(buffer, y), SelectRow(buffer, y+step))
		}
		covered += step
	}
	return dilated
}

func dilateHorizontally(destination, source *image.Gray, step int) {
	padded := make([]uint8, source.Stride+2*step)
	for y := range source.Rect.Dy() {
		padRow(padded, SelectRow(source, y))
		storeMaximum(SelectRow(destination, y), padded, padded[step:], padded[2*step:])
	}
}

// padRow centres row in padded and repeats its end pixels outwards.
func padRow(padded, row []uint8) {
	margin := (len(padded) - len(row)) / 2
	copy(padded[margin:], row)
	for index := range margin {
		padded[index], padded[len(padded)-1-index] = row[0], row[len(row)-1]
	}
}

func storeMaximum(destination, first, second, third []uint8) {
	first, second, third = first[:len(destination)], second[:len(destination)], third[:len(destination)]
	for index := range destination {
		// The compiler emits branch-free code for max on 32-bit operands, but not on bytes.
		destination[index] = uint8(max(uint32(first[index]), uint32(second[index]), uint32(third[index])))
	}
}

// Erode returns the minimum within radius pixels of each pixel, along both axes.
func Erode(source *image.Gray, radius int) *image.Gray {
	return Invert(Dilate(Invert(source), radius))
}

// ApplyClosing removes dark features that are narrower than 2 × radius pixels.
func ApplyClosing(source *image.Gray, radius int) *image.Gray {
	return Erode(Dilate(source, radius), radius)
}

// ApplyOpening removes light features that are narrower than 2 × radius pixels.
func ApplyOpening(source *image.Gray, radius int) *image.Gray {
	return Dilate(Erode(source, radius), radius)
}

// Blur returns the mean within radius pixels of each pixel, along both axes.
func Blur(source *image.Gray, radius int) *image.Gray {
	const fractionBits = 24
	window := 2*radius + 1
	reciprocal := (1 << fractionBits) / (window * window)
	blurred := image.NewGray(source.Rect)
	padded := make([]uint8, source.Stride+2*radius)
	columnSums := make([]int, len(padded))
	accumulateRow := func(y, sign int) {
		padRow(padded, SelectRow(source, y))
		for x, level := range padded {
			columnSums[x] += sign * int(level)
		}
	}
	for y := -radius; y < radius; y++ {
		accumulateRow(y, 1)
	}
	for y := range source.Rect.Dy() {
		accumulateRow(y+radius, 1)
		sum, row := 0, SelectRow(blurred, y)
		for _, columnSum := range columnSums[:window-1] {
			sum += columnSum
		}
		for x := range row {
			sum += columnSums[x+window-1]
			row[x] = ClampLevel((sum*reciprocal + 1<<(fractionBits-1)) >> fractionBits)
			sum -= columnSums[x]
		}
		accumulateRow(y-radius, -1)
	}
	return blurred
}
