package ocr

import (
	"context"
	"image"
	"math"

	"terang/server/internal/document/preprocess"
)

const (
	// minDecisiveUprightness is the z-score from which letter shapes settle which way is up.
	minDecisiveUprightness = 3.5
	// Otherwise probeRunCount runs of about a word or two are read both ways up.
	probeRunCount      = 10
	minProbeWidthRatio = 3.0
	maxProbeWidthRatio = 25.0
	// minFlipAdvantage, in confidence, keeps a barely legible page the way up that it came.
	minFlipAdvantage = 12
)

// prepareUprightPage returns the straightened page, which has no runs if the image shows no text.
func (r *Recognizer) prepareUprightPage(ctx context.Context, loadImage func() (*image.Gray, error)) (*preprocess.Page, error) {
	candidates, err := r.listOrientations(ctx, loadImage)
	if err != nil {
		return nil, err
	}
	if len(candidates) == 1 {
		return candidates[0], nil
	}
	requests := append(selectProbes(candidates[0]), selectProbes(candidates[1])...)
	readings, err := r.readCrops(ctx, requests)
	if err != nil {
		return nil, err
	}
	tokens := map[*preprocess.Page]reading{}
	for index, request := range requests {
		tokens[request.page] = append(tokens[request.page], readings[index]...)
	}
	if tokens[candidates[1]].averageConfidence() > tokens[candidates[0]].averageConfidence()+minFlipAdvantage {
		return candidates[1], nil
	}
	return candidates[0], nil
}

// listOrientations returns the page straightened in each orientation that may be upright.
func (r *Recognizer) listOrientations(ctx context.Context, loadImage func() (*image.Gray, error)) ([]*preprocess.Page, error) {
	if err := r.pixelSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer r.pixelSemaphore.Release(1)
	gray, err := loadImage()
	if err != nil {
		return nil, err
	}
	sheet, hasText := preprocess.AnalyzeImage(gray)
	if !hasText {
		return []*preprocess.Page{{}}, nil
	}
	if uprightness := sheet.MeasureUprightness(); math.Abs(uprightness) >= minDecisiveUprightness {
		return []*preprocess.Page{sheet.Straighten(uprightness < 0)}, nil
	}
	return []*preprocess.Page{sheet.Straighten(false), sheet.Straighten(true)}, nil
}

// selectProbes returns requests for runs from all parts of page.
func selectProbes(page *preprocess.Page) []cropRequest {
	var eligible []cropRequest
	for _, run := range page.Runs {
		if ratio := run.Box.Width / run.TextHeight; ratio >= minProbeWidthRatio && ratio <= maxProbeWidthRatio {
			eligible = append(eligible, cropRequest{page: page, run: run, style: firstStyle})
		}
	}
	probes := make([]cropRequest, min(len(eligible), probeRunCount))
	for index := range probes {
		probes[index] = eligible[index*len(eligible)/len(probes)]
	}
	return probes
}
