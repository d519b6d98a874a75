package trend

import (
	"math"

	"terang/server/internal/biomarker"
)

const (
	approachPercentPerYear = 10
	// minimumDriftPercent is the total change below which a run in one direction is not worth telling.
	minimumDriftPercent = 5
	// maximumDriftPointCount exceeds the fitted points, since a slow drift shows only over many reports.
	maximumDriftPointCount = 10
	// largeStepPercent is the change between two reports from which it is worth a mention.
	largeStepPercent = 10
	// maximumStepFraction is the share of a gradual change that one step may account for.
	maximumStepFraction = 0.75
)

// IsApproachingBound reports a value within its range that moves at least 10% a year towards a bound
// whose crossing would be adverse. Movement in the biomarker's better direction, as of a falling
// glucose, counts only in the last quarter of the range.
func (t Trend) IsApproachingBound() bool {
	latest := t.GetLatestPoint()
	if t.PercentPerYear == nil || math.Abs(*t.PercentPerYear) < approachPercentPerYear ||
		latest.Interpretation.Flag != biomarker.FlagNormal {
		return false
	}
	behind, ahead := getBounds(latest.Interpretation.Range, t.IsRising())
	if ahead == nil || *ahead == 0 || !t.Biomarker.IsAdverseFlag(getFlagAhead(t.IsRising())) {
		return false
	}
	return t.Label == LabelAttention || (behind != nil && computeProgress(latest, t.IsRising()) >= finalQuarter)
}

// FindDrift returns the latest run of at least three points that move only in the adverse direction,
// by 5% or more in total, or nil. One repeated value does not end a run. A drift can be too slow to
// affect the label.
func (t Trend) FindDrift() []Point {
	if t.Label == LabelNone || t.Label == LabelImproving {
		return nil
	}
	points := t.Points[max(0, len(t.Points)-maximumDriftPointCount):]
	if t.IsEarlySign {
		points = t.ListFittedPoints()
	}
	for _, isRising := range []bool{true, false} {
		run, moveCount := findRun(points, isRising)
		first, last := *run[0].Interpretation.CanonicalValue, *run[len(run)-1].Interpretation.CanonicalValue
		if moveCount >= 2 && 100*math.Abs(last-first) >= minimumDriftPercent*math.Abs(first) && t.IsAdverseMovement(isRising) {
			return run
		}
	}
	return nil
}

// FindGradualDrift is FindDrift, but returns nil when a single step accounts for most of the change.
func (t Trend) FindGradualDrift() []Point {
	drift := t.FindDrift()
	for index := 1; index < len(drift); index++ {
		step, total := drift[index].Value-drift[index-1].Value, t.GetLatestPoint().Value-drift[0].Value
		if step/total > maximumStepFraction {
			return nil
		}
	}
	return drift
}

// IsLastStepAdverse reports whether the move from the previous point to the latest was for the worse.
func (t Trend) IsLastStepAdverse() bool {
	previous, found := t.FindPreviousPoint()
	if !found {
		return false
	}
	difference := t.ComputeChangeSince(previous).Difference
	return difference != 0 && t.IsAdverseMovement(difference > 0)
}

// IsLastStepLarge reports whether the latest point differs from the previous one by 10% or more.
func (t Trend) IsLastStepLarge() bool {
	previous, found := t.FindPreviousPoint()
	if !found {
		return false
	}
	change := t.ComputeChangeSince(previous)
	return change.Difference != 0 && (change.Percent == nil || math.Abs(*change.Percent) >= largeStepPercent)
}

// findRun returns the longest suffix of points that never moves against isRising and repeats a value
// at most once, with the number of steps at which the value moves.
func findRun(points []Point, isRising bool) (run []Point, moveCount int) {
	start, repeatCount := len(points)-1, 0
	for index := start; index > 0 && repeatCount <= 1; index-- {
		step := points[index].Value - points[index-1].Value
		if step == 0 {
			repeatCount++
			continue
		}
		if (step > 0) != isRising {
			break
		}
		start, moveCount = index-1, moveCount+1
	}
	return points[start:], moveCount
}
