package layout

import (
	"cmp"
	"math"
	"slices"

	"terang/server/internal/document"
)

const (
	// minBaselineOverlap is the fraction of the shorter box's height that two boxes on one line share.
	minBaselineOverlap = 0.5
	// maxBaselineOffset, in text heights, is the measurement error of a baseline.
	maxBaselineOffset = 0.15
	// maxKerningOverlap, in text heights, is how far a box may start inside the box before it.
	maxKerningOverlap = 0.6
	// minBodyTextHeight, as a fraction of a chain's height, separates body text from a superscript.
	minBodyTextHeight = 0.75
)

// chain is a left-to-right sequence of items on one baseline.
type chain[T any] struct {
	items []T
	// baselineBox is the box of the last item that is not a superscript.
	baselineBox document.Box
}

// chainItems links each item to the chain on its left that lies closest to its baseline. Comparing
// neighbours rather than absolute positions follows a line that still slopes after deskewing.
// Chains are bucketed by y coordinate, so the cost per item does not grow with the line count.
func chainItems[T any](items []T, getBox func(T) document.Box, areAdjacent func(left, right T) bool) [][]T {
	slices.SortStableFunc(items, func(first, second T) int { return cmp.Compare(getBox(first).X, getBox(second).X) })
	bucketHeight := 0.0
	for _, item := range items {
		bucketHeight += 2 * getBox(item).Height / float64(len(items))
	}
	findBucket := func(box document.Box) int { return int(box.Center().Y / bucketHeight) }

	var chains []*chain[T]
	buckets := map[int][]*chain[T]{}
	for _, item := range items {
		box := getBox(item)
		var closest *chain[T]
		minOffset := math.Inf(1)
		for bucketOffset := -1; bucketOffset <= 1; bucketOffset++ {
			for _, candidate := range buckets[findBucket(box)+bucketOffset] {
				last := candidate.items[len(candidate.items)-1]
				offset := math.Abs(candidate.baselineBox.Center().Y - box.Center().Y)
				if offset < minOffset && continuesLine(candidate.baselineBox, getBox(last), box) && areAdjacent(last, item) {
					closest, minOffset = candidate, offset
				}
			}
		}
		if closest == nil {
			closest = &chain[T]{}
			chains = append(chains, closest)
		}
		closest.items = append(closest.items, item)
		if box.Height >= minBodyTextHeight*closest.baselineBox.Height {
			oldBucket := findBucket(closest.baselineBox)
			buckets[oldBucket] = slices.DeleteFunc(buckets[oldBucket], func(other *chain[T]) bool { return other == closest })
			buckets[findBucket(box)] = append(buckets[findBucket(box)], closest)
			closest.baselineBox = box
		}
	}

	groups := make([][]T, len(chains))
	for index, linked := range chains {
		groups[index] = linked.items
	}
	return groups
}

// continuesLine rejects a box that lies over or under the previous one. On exactly the same baseline
// it accepts any overlap, since OCR word boxes may run into their neighbours.
func continuesLine(baselineBox, lastBox, nextBox document.Box) bool {
	height := min(baselineBox.Height, nextBox.Height)
	isOnSameBaseline := math.Abs(baselineBox.Center().Y-nextBox.Center().Y) <= maxBaselineOffset*height
	return MeasureVerticalOverlap(baselineBox, nextBox) >= minBaselineOverlap*height &&
		(isOnSameBaseline || lastBox.Right()-nextBox.X <= maxKerningOverlap*height)
}
