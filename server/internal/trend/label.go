package trend

import (
	"math"
	"slices"

	"github.com/google/uuid"
	"gonum.org/v1/gonum/stat"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
)

const (
	// RequiredReportCount is the number of reports that a label needs.
	RequiredReportCount = 3

	maximumFittedPointCount = 5
	daysPerYear             = 365.25
	stablePercentPerYear    = 5
	// EarlySignDays is the span below which a yearly rate misleads: 2% in two weeks is 52% a year.
	EarlySignDays = 180
	// finalQuarter is the progress across a range at which a value counts as close to the bound ahead.
	finalQuarter = 0.75
)

// ListFittedPoints returns the points that the label rests on.
func (t Trend) ListFittedPoints() []Point {
	return t.Points[max(0, len(t.Points)-maximumFittedPointCount):]
}

// IsRising reports whether the fitted slope is positive.
func (t Trend) IsRising() bool {
	return t.PercentPerYear != nil && *t.PercentPerYear > 0
}

func (t *Trend) assignLabel() {
	fitted := t.ListFittedPoints()
	if !t.hasRequiredReports() || t.countFittedDays() == 0 {
		return
	}
	years, values := make([]float64, len(fitted)), make([]float64, len(fitted))
	for index, point := range fitted {
		years[index] = float64(calendar.CountDays(fitted[0].Date, point.Date)) / daysPerYear
		values[index] = *point.Interpretation.CanonicalValue
	}
	t.Label, t.IsEarlySign = LabelStable, t.countFittedDays() < EarlySignDays
	mean := stat.Mean(values, nil)
	if mean == 0 {
		return
	}
	_, slope := stat.LinearRegression(years, values, nil, false)
	t.PercentPerYear = new(100 * slope / math.Abs(mean))
	if math.Abs(*t.PercentPerYear) < stablePercentPerYear {
		return
	}
	t.Label = LabelImproving
	if t.IsAdverseMovement(slope > 0) {
		t.Label = LabelAttention
	}
}

// isLabelContradicted reports whether LaterReading disproves the label, as ">90" does a fall to 70.
func (t Trend) isLabelContradicted() bool {
	later, latest := t.LaterReading, t.GetLatestPoint()
	if later == nil || t.Label == LabelNone {
		return false
	}
	if t.Label != LabelAttention && later.GetSeverity() > latest.GetSeverity() {
		return true
	}
	value, isConvertible := t.Biomarker.ConvertValue(latest.Value, t.Unit, later.Measurement.Unit)
	position := biomarker.Range{Low: &value, High: &value}.ClassifyMeasurement(later.Measurement)
	return t.Label != LabelStable && isConvertible && position == getFlagAhead(!t.IsRising())
}

func (t Trend) hasRequiredReports() bool {
	reportIDs := map[uuid.UUID]bool{}
	for _, point := range t.Points {
		if reportIDs[point.ReportID] = true; len(reportIDs) == RequiredReportCount {
			return true
		}
	}
	return false
}

func (t Trend) countFittedDays() int {
	return calendar.CountDays(t.ListFittedPoints()[0].Date, t.GetLatestPoint().Date)
}

// IsAdverseMovement judges a rise or a fall that ends at the latest point.
func (t Trend) IsAdverseMovement(isRising bool) bool {
	latest := t.GetLatestPoint()
	flag := latest.Interpretation.Flag
	originFlag := getFlagAhead(!isRising)
	if t.Biomarker.IsAdverseFlag(flag) {
		return flag != originFlag
	}
	progress := computeProgress(latest, isRising)
	hasEnteredRange := slices.ContainsFunc(t.ListFittedPoints(), func(point Point) bool {
		return point.Interpretation.Flag == originFlag
	})
	isRecovering := hasEnteredRange && progress < finalQuarter
	if t.Biomarker.Direction == biomarker.DirectionRange {
		return progress > 0.5 && !isRecovering
	}
	isAgainstDirection := isRising == (t.Biomarker.Direction == biomarker.DirectionLowerBetter)
	return isAgainstDirection && (!isRecovering || !t.Biomarker.IsAdverseFlag(originFlag))
}

// getFlagAhead returns the flag that a value gets once it has risen, or fallen, out of its range.
func getFlagAhead(isRising bool) biomarker.Flag {
	if isRising {
		return biomarker.FlagHigh
	}
	return biomarker.FlagLow
}

// getBounds returns the bounds behind and ahead of a rising, or falling, value.
func getBounds(bounds biomarker.Range, isRising bool) (behind, ahead *float64) {
	if isRising {
		return bounds.Low, bounds.High
	}
	return bounds.High, bounds.Low
}

// computeProgress returns the position of latest from the bound behind it (0) to the bound ahead (1).
// A single bound is always the nearer one. Without a range it returns 1, so that a movement that
// cannot be judged is never called an improvement.
func computeProgress(latest Point, isRising bool) float64 {
	behind, ahead := getBounds(latest.Interpretation.Range, isRising)
	switch {
	case behind == nil:
		return 1
	case ahead == nil || *ahead == *behind:
		return 0
	default:
		return (latest.Value - *behind) / (*ahead - *behind)
	}
}
