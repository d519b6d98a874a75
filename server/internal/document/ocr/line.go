package ocr

import (
	"cmp"
	"context"
	"slices"

	"github.com/hbollon/go-edlib"

	"terang/server/internal/document/preprocess"
)

const (
	// minTrustedConfidence is the confidence below which a run without digits is read again.
	minTrustedConfidence = 85
	// A page is hard to read if two readings disagree on more than this fraction of its numeric runs.
	maxDisputedFraction = 0.2
	// minCharacterDensity, in characters per text height, is below that of any typeface.
	minCharacterDensity = 0.8
	// maxRereadWidth bounds the OCR time of a round after the first, as the total width of its
	// crops in text heights. It is about the text of one page. Numbers are always read twice.
	maxRereadWidth = 1500
)

// The styles of each round of reading. Every run is read in the first, numbers and doubtful text in
// the second, and what is still in doubt on a hard page in the third.
var (
	firstStyle  = preprocess.CropStyle{TextHeightPixels: 40, Stretch: 1, Sharpening: 2, Gamma: 0.8}
	secondStyle = preprocess.CropStyle{TextHeightPixels: 30, Stretch: 1.08, Sharpening: 0.5, Gamma: 0.85}
	// Tiny print reads better with its pixel grid smoothed away, and blurred print with more contrast.
	tinyPrintStyles = []preprocess.CropStyle{
		{TextHeightPixels: 26, Stretch: 0.96, Sharpening: -1, Gamma: 0.9},
		{TextHeightPixels: 23, Stretch: 1.05, Sharpening: -1, Gamma: 1.4},
		{TextHeightPixels: 38, Stretch: 0.9, Sharpening: -1, Gamma: 1.2},
	}
	blurredPrintStyles = []preprocess.CropStyle{
		{TextHeightPixels: 36, Stretch: 0.85, Sharpening: 0.5, Gamma: 0.7},
		{TextHeightPixels: 20, Stretch: 0.9, Sharpening: 2, Gamma: 0.8},
	}
)

// line is a run with its readings, the most credible first.
type line struct {
	run      preprocess.Run
	readings []reading
}

func (r *Recognizer) readLines(ctx context.Context, page *preprocess.Page) ([]*line, error) {
	lines := make([]*line, len(page.Runs))
	for index, run := range page.Runs {
		lines[index] = &line{run: run}
	}
	if err := r.addReadings(ctx, page, lines, firstStyle); err != nil {
		return nil, err
	}
	doubtful := selectLines(lines, func(l *line) bool { return !l.hasDigit() && l.hasLowConfidence() })
	selected := slices.Concat(selectLines(lines, (*line).hasDigit), limitWidth(doubtful, maxRereadWidth))
	if err := r.addReadings(ctx, page, selected, secondStyle); err != nil {
		return nil, err
	}
	lines = slices.DeleteFunc(lines, (*line).isIdeographic)
	if float64(len(selectLines(lines, (*line).isDisputed))) <= maxDisputedFraction*float64(len(selectLines(lines, (*line).hasDigit))) {
		return lines, nil
	}
	doubtful = selectLines(lines, func(l *line) bool { return l.isDisputed() || l.hasLowConfidence() })
	styles := blurredPrintStyles
	if isLowResolution(page) {
		styles = tinyPrintStyles
	}
	return lines, r.addReadings(ctx, page, limitWidth(doubtful, maxRereadWidth/float64(len(styles))), styles...)
}

func (r *Recognizer) addReadings(ctx context.Context, page *preprocess.Page, lines []*line, styles ...preprocess.CropStyle) error {
	var requests []cropRequest
	for _, style := range styles {
		for _, current := range lines {
			requests = append(requests, cropRequest{page: page, run: current.run, style: style})
		}
	}
	readings, err := r.readCrops(ctx, requests)
	if err != nil {
		return err
	}
	for lineIndex, current := range lines {
		for index := lineIndex; index < len(readings); index += len(lines) {
			current.readings = append(current.readings, readings[index])
		}
		current.rankReadings()
	}
	return nil
}

func selectLines(lines []*line, isSelected func(*line) bool) []*line {
	return slices.DeleteFunc(slices.Clone(lines), func(l *line) bool { return !isSelected(l) })
}

// limitWidth returns the shortest of lines whose widths add up to at most maxWidth text heights.
func limitWidth(lines []*line, maxWidth float64) []*line {
	slices.SortStableFunc(lines, func(a, b *line) int { return cmp.Compare(a.run.Box.Width, b.run.Box.Width) })
	for index, current := range lines {
		if maxWidth -= current.run.Box.Width / current.run.TextHeight; maxWidth < 0 {
			return lines[:index]
		}
	}
	return lines
}

func (l *line) hasDigit() bool {
	return slices.ContainsFunc(l.readings, func(tokens reading) bool { return hasDigit(tokens.joinText()) })
}

func (l *line) hasLowConfidence() bool {
	return l.readings[0].averageConfidence() < minTrustedConfidence
}

func (l *line) isDisputed() bool {
	numbers := extractNumbers(l.readings[0].joinText())
	return l.hasDigit() && slices.ContainsFunc(l.readings, func(other reading) bool { return extractNumbers(other.joinText()) != numbers })
}

// rankReadings orders the readings by their confidence plus that of the readings that resemble them.
func (l *line) rankReadings() {
	votes := slices.Clone(l.readings)
	measureSupport := func(candidate reading) float64 {
		support := 0.0
		for _, vote := range votes {
			distance := edlib.LevenshteinDistance(candidate.joinText(), vote.joinText())
			support += vote.averageConfidence() * vote.averageConfidence() / float64(1+distance)
		}
		// Tesseract is as confident in a reading that skips most of the run as in a complete one.
		completeness := float64(len(candidate.joinText())) / (minCharacterDensity * l.run.Box.Width / l.run.TextHeight)
		return (support + candidate.averageConfidence()) * min(1, completeness)
	}
	slices.SortStableFunc(l.readings, func(a, b reading) int { return cmp.Compare(measureSupport(b), measureSupport(a)) })
}
