package report

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/document"
	"terang/server/internal/extraction"
)

// minBoxOverlap is the intersection over union from which two boxes may show one printed line.
const minBoxOverlap = 0.3

// applyExtraction ends StatusProcessing. A failed extraction leaves any earlier results in place.
func (r *Report) applyExtraction(pages []document.Page, extracted extraction.Report, today time.Time) {
	if len(pages) > 0 {
		r.Pages = convertPages(pages)
	}
	r.ErrorCode = extracted.ErrorCode
	if extracted.Status != extraction.StatusFailed {
		r.Rows = mergeRows(NewExtractedRows(extracted.Rows), r.Rows, r.RemovedRows)
		r.Narrative = Narrative{Impressions: extracted.Impressions, FollowUps: extracted.FollowUps, Findings: extracted.Findings}
		r.applyExtractedDates(extracted, today)
	}
	r.Status = r.ComputeFinalStatus()
}

func convertPages(pages []document.Page) []Page {
	converted := make([]Page, len(pages))
	for index, page := range pages {
		converted[index] = Page{
			Number:          page.Number,
			Width:           page.ImageWidth,
			Height:          page.ImageHeight,
			RotationDegrees: page.RotationDegrees,
			IsLowResolution: page.IsLowResolution,
		}
	}
	return converted
}

// mergeRows returns the extracted rows, except where the member confirmed, edited, added or removed one.
// A result that is read the same way again keeps its id, so citations of it stay valid.
func mergeRows(extracted, current, removed []Row) []Row {
	earlier := slices.Concat(current, removed)
	earlierIndexes := matchRows(extracted, earlier)
	isMerged := make([]bool, len(current))
	var rows []Row
	for extractedIndex, row := range extracted {
		index, isMatched := earlierIndexes[extractedIndex]
		switch {
		case !isMatched:
		case index >= len(current):
			continue // The member removed it.
		case current[index].IsConfirmed:
			row, isMerged[index] = current[index], true
		case row.hasSameResult(&current[index]):
			row.ID = current[index].ID
		}
		rows = append(rows, row)
	}
	for index, row := range current {
		if row.IsConfirmed && !isMerged[index] {
			rows = append(rows, row)
		}
	}
	return rows
}

// matchRows pairs rows one to one, best pairs first. It maps an index in extracted to an index in earlier.
func matchRows(extracted, earlier []Row) map[int]int {
	type pair struct {
		extractedIndex, earlierIndex int
		score                        float64
	}
	var pairs []pair
	for extractedIndex := range extracted {
		for earlierIndex := range earlier {
			if score := scoreMatch(&extracted[extractedIndex], &earlier[earlierIndex]); score > 0 {
				pairs = append(pairs, pair{extractedIndex, earlierIndex, score})
			}
		}
	}
	slices.SortStableFunc(pairs, func(a, b pair) int { return cmp.Compare(b.score, a.score) })
	earlierIndexes, isTaken := map[int]int{}, make([]bool, len(earlier))
	for _, candidate := range pairs {
		if _, isMatched := earlierIndexes[candidate.extractedIndex]; !isMatched && !isTaken[candidate.earlierIndex] {
			earlierIndexes[candidate.extractedIndex], isTaken[candidate.earlierIndex] = candidate.earlierIndex, true
		}
	}
	return earlierIndexes
}

// scoreMatch is 0 for rows of different lines. It goes by position, because the member may have changed every
// field, and then by biomarker, because one line such as "120/80" can hold two rows.
func scoreMatch(extracted, earlier *Row) float64 {
	biomarkerScore := 0.0
	if extracted.BiomarkerCode == earlier.BiomarkerCode {
		biomarkerScore = 1
	}
	if earlier.BoundingBox == nil {
		// The member typed this row. It stands for an extracted one only if no earlier row does.
		return biomarkerScore * minBoxOverlap / 2
	}
	overlap := computeBoxOverlap(*extracted.BoundingBox, *earlier.BoundingBox)
	if extracted.PageNumber != earlier.PageNumber || overlap < minBoxOverlap {
		return 0
	}
	return overlap + biomarkerScore
}

// computeBoxOverlap returns the intersection over union of a and b.
func computeBoxOverlap(a, b document.Box) float64 {
	width := min(a.Right(), b.Right()) - max(a.X, b.X)
	height := min(a.Bottom(), b.Bottom()) - max(a.Y, b.Y)
	if width <= 0 || height <= 0 {
		return 0
	}
	return width * height / (a.Width*a.Height + b.Width*b.Height - width*height)
}
