// Package trend turns one biomarker's readings into a labelled trend.
package trend

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
)

// Label is the verdict on a trend.
type Label string

// Values of Label.
const (
	LabelNone      Label = ""
	LabelImproving Label = "improving"
	LabelStable    Label = "stable"
	LabelAttention Label = "attention"
)

// Trend is one biomarker's numeric readings on one scale.
type Trend struct {
	Biomarker *biomarker.Biomarker
	// Unit is the latest point's printed unit.
	Unit string
	// Points is oldest first and never empty.
	Points []Point
	// LaterReading is a reading newer than every point that cannot be plotted, such as ">90".
	LaterReading *biomarker.Reading
	Label        Label
	// PercentPerYear is nil without a label, and when the mean is 0.
	PercentPerYear *float64
	// IsEarlySign means that the label rests on too short a period to be stated as a yearly rate.
	IsEarlySign bool
}

// Compute returns the trend of one biomarker's readings, given oldest first. It returns false when
// no reading is a plain number in a known unit. The trend's points refer to the elements of readings.
func Compute(readings []biomarker.Reading) (Trend, bool) {
	points := collectPoints(readings)
	if len(points) == 0 {
		return Trend{}, false
	}
	latest := points[len(points)-1]
	trend := Trend{Biomarker: latest.Biomarker, Unit: latest.Measurement.Unit, Points: points}
	if newest := &readings[len(readings)-1]; newest.Date.After(latest.Date) {
		trend.LaterReading = newest
	}
	trend.assignLabel()
	if trend.isLabelContradicted() {
		trend.Label, trend.PercentPerYear, trend.IsEarlySign = LabelNone, nil, false
	}
	return trend, true
}

// GetLatestPoint returns the newest point.
func (t Trend) GetLatestPoint() Point {
	return t.Points[len(t.Points)-1]
}

// FindPreviousPoint returns the newest point dated before the latest point.
func (t Trend) FindPreviousPoint() (Point, bool) {
	for _, point := range slices.Backward(t.Points) {
		if point.Date.Before(t.GetLatestPoint().Date) {
			return point, true
		}
	}
	return Point{}, false
}

// ComputeChangeSince returns the change from point, which is one of Points, to the latest point.
func (t Trend) ComputeChangeSince(point Point) biomarker.Change {
	change, _ := biomarker.ComputeChange(*point.Reading, *t.GetLatestPoint().Reading)
	return change
}

// SortByPriority puts adverse results and attention labels first, and keeps the order of equal trends.
func SortByPriority(trends []Trend) {
	slices.SortStableFunc(trends, func(a, b Trend) int { return cmp.Compare(a.computeRank(), b.computeRank()) })
}

func (t Trend) computeRank() int {
	latest := t.GetLatestPoint().Interpretation
	if t.LaterReading != nil {
		latest = t.LaterReading.Interpretation
	}
	switch {
	case latest.IsCritical:
		return 0
	case latest.NeedsAttention && t.Label == LabelAttention:
		return 1
	case latest.NeedsAttention:
		return 2
	case t.Label == LabelAttention:
		return 3
	case t.Label == LabelImproving:
		return 4
	default:
		return 5
	}
}
