package ocr

import (
	"context"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

const (
	// minTrustedConfidence is the confidence below which a run without digits is read again.
	minTrustedConfidence = 85
	// A word's box is one em high, like that of a word from a text layer.
	digitHeightEms = 0.72
	ascentEms      = 0.8
)

var cropStyles = []preprocess.CropStyle{
	{TextHeightPixels: 40, Stretch: 1, Padding: 0.4, Sharpening: 2, Gamma: 0.8, SidePadding: 0.4},
	{TextHeightPixels: 30, Stretch: 1.1, Padding: 0.4, Sharpening: 0.6, Gamma: 0.85, SidePadding: 0.4},
	{TextHeightPixels: 24, Stretch: 1, Padding: 0.4, Sharpening: 2, Gamma: 1.1, SidePadding: 0.4},
}

// line is a run with its two readings. The primary one has the higher confidence.
type line struct {
	run                preprocess.Run
	primary, secondary reading
}

func (r *Recognizer) readWords(ctx context.Context, page *preprocess.Page) ([]Word, error) {
	lines, err := r.readLines(ctx, page)
	if err != nil {
		return nil, err
	}
	if err := r.pixelSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer r.pixelSemaphore.Release(1)
	matches := matchNumbers(page, lines)
	var words []Word
	for _, current := range lines {
		for index, source := range current.primary {
			collected := collectEvidence(current, source)
			collected.match = matches[&current.primary[index]]
			collected.isSmallPrint = page.MeasureSourceHeight(current.run) < minReliableTextHeightPixels
			word := judgeWord(collected)
			word.LayoutBox = computeWordBox(source, current.run)
			word.ImageBox = page.MapToImage(word.LayoutBox)
			words = append(words, word)
		}
	}
	return words, nil
}

// readLines reads every run, and then reads numbers and doubtful text again in another style.
func (r *Recognizer) readLines(ctx context.Context, page *preprocess.Page) ([]line, error) {
	requests := make([]cropRequest, len(page.Runs))
	for index := range requests {
		requests[index] = cropRequest{page: page, runIndex: index, style: cropStyles[0]}
	}
	readings, err := r.readCrops(ctx, requests)
	if err != nil {
		return nil, err
	}
	lines := make([]line, len(readings))
	requests = nil
	for index, tokens := range readings {
		lines[index] = line{run: page.Runs[index], primary: tokens, secondary: tokens}
		if hasDigit(tokens.joinText()) || tokens.averageConfidence() < minTrustedConfidence {
			requests = append(requests, cropRequest{page: page, runIndex: index, style: cropStyles[1]})
		}
	}
	if readings, err = r.readCrops(ctx, requests); err != nil {
		return nil, err
	}
	for index, tokens := range readings {
		current := &lines[requests[index].runIndex]
		current.secondary = tokens
		if tokens.averageConfidence() > current.primary.averageConfidence() {
			current.primary, current.secondary = current.secondary, current.primary
		}
	}
	return lines, nil
}

func computeWordBox(word token, run preprocess.Run) geometry.Box {
	fontSize := run.TextHeight / digitHeightEms
	return geometry.Box{X: word.left, Y: run.Baseline - ascentEms*fontSize, Width: word.right - word.left, Height: fontSize}
}
