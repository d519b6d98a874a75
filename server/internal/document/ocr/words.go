package ocr

import (
	"context"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

const (
	// A word's box is one em high, like that of a word from a text layer.
	digitHeightEms = 0.72
	ascentEms      = 0.8
)

func (r *Recognizer) readWords(ctx context.Context, page *preprocess.Page) ([]Word, error) {
	lines, err := r.readLines(ctx, page)
	if err != nil {
		return nil, err
	}
	if err := r.pixelSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer r.pixelSemaphore.Release(1)
	restoreDigits(lines)
	matches := matchNumbers(page, lines)
	var words []Word
	for _, current := range lines {
		for index, source := range current.readings[0] {
			collected := collectEvidence(current, source)
			collected.match = matches[&current.readings[0][index]]
			collected.isSmallPrint = page.MeasureSourceHeight(current.run) < minReliableTextHeightPixels
			word := judgeWord(collected)
			word.LayoutBox = computeWordBox(source, current.run)
			word.ImageBox = page.MapToImage(word.LayoutBox)
			words = append(words, word)
		}
	}
	return words, nil
}

func computeWordBox(word token, run preprocess.Run) geometry.Box {
	fontSize := run.TextHeight / digitHeightEms
	return geometry.Box{X: word.left, Y: run.Baseline - ascentEms*fontSize, Width: word.right - word.left, Height: fontSize}
}
