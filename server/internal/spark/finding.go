package spark

import (
	"math"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/family"
	"terang/server/internal/report"
	"terang/server/internal/trend"
)

// signal is the one thing most worth telling about a biomarker.
type signal int

const (
	signalNone        signal = iota
	signalCritical           // Beyond a critical limit.
	signalSensitive          // Adverse, and Home must not name the test.
	signalAbnormal           // Adverse by its wording or the laboratory's mark, rather than by a range.
	signalOutOfRange         // Adversely outside its range.
	signalApproaching        // In range, and moving 10% a year towards a bound.
	signalDrifting           // In range, and moving adversely at report after report.
	signalMoving             // In range, and moving adversely on weaker evidence.
	signalRecovered          // Back in range since the previous report.
	signalImproving          // In range, with an improving trend.
)

const (
	// steadyDriftPointCount is the length of a convincing run: by chance alone, 1 in 6 series of three
	// points rises throughout, and 1 in 24 series of four.
	steadyDriftPointCount = 4
	// minimumFamilyChangePercent is the adverse change worth telling when family history links to it.
	minimumFamilyChangePercent = 3
)

func (s signal) isPositive() bool { return s == signalRecovered || s == signalImproving }

func (s signal) isMovementInRange() bool {
	return s == signalApproaching || s == signalDrifting || s == signalMoving
}

func (s signal) getKind() Kind {
	switch s {
	case signalRecovered:
		return KindStrength
	case signalMoving, signalImproving:
		return KindTrend
	default:
		return KindAttention
	}
}

// finding is the state of one biomarker.
type finding struct {
	// Reading is the biomarker's newest.
	biomarker.Reading
	// results is oldest first, and includes unconfirmed and undated ones.
	results []*report.Result
	// trend is nil unless the newest reading is a number with an earlier one to compare with.
	trend *trend.Trend
	// previous is the point before the latest, and start is the point from which signal is measured.
	previous, start trend.Point
	familyLinks     []family.Link
	signal          signal
	score           float64
	// isUsed is set once an insight mentions the biomarker.
	isUsed bool
}

func (d *derivation) buildFinding(readings []biomarker.Reading) *finding {
	f := &finding{Reading: biomarker.SelectNewestReading(readings), results: d.History.ListResults(readings[0].Biomarker.Code)}
	if computed, found := trend.Compute(readings); found && isSameResult(*computed.GetLatestPoint().Reading, f.Reading) {
		f.Reading = *computed.GetLatestPoint().Reading
		if previous, found := computed.FindPreviousPoint(); found {
			f.trend, f.previous, f.start = &computed, previous, previous
		}
	}
	for _, link := range d.FamilyLinks {
		if slices.Contains(link.Condition.BiomarkerCodes, f.Biomarker.Code) {
			f.familyLinks = append(f.familyLinks, link)
		}
	}
	switch {
	case f.Interpretation.NeedsAttention:
		f.classifyAdverseResult()
	case f.trend != nil && !f.Biomarker.IsSensitive && f.Interpretation.Flag != biomarker.FlagUnknown:
		f.classifyMovement()
	}
	if f.signal.isPositive() && (f.trend.IsLastStepAdverse() || !d.allowsReassurance(f)) {
		f.signal, f.start = signalNone, f.previous
	}
	f.score = f.computeScore()
	return f
}

func isSameResult(a, b biomarker.Reading) bool {
	return a.Date.Equal(b.Date) && a.Interpretation.Flag == b.Interpretation.Flag && a.GetSeverity() == b.GetSeverity()
}

func (f *finding) classifyAdverseResult() {
	switch {
	case f.Biomarker.IsSensitive:
		f.signal = signalSensitive
	case f.Interpretation.IsCritical:
		f.signal = signalCritical
	case f.GetSeverity() == biomarker.SeverityAbnormal:
		f.signal = signalAbnormal
	default:
		f.signal = signalOutOfRange
		if f.hasSteadyDrift() {
			f.start = f.findDrift()[0]
		}
	}
}

func (f *finding) classifyMovement() {
	first, drift := f.trend.ListFittedPoints()[0], f.findDrift()
	isInRange := f.Interpretation.Flag == biomarker.FlagNormal
	switch {
	case f.trend.IsApproachingBound():
		f.signal, f.start = signalApproaching, first
	case isInRange && f.hasReturnedToRange():
		f.signal = signalRecovered
	case isInRange && f.hasSteadyDrift() && !f.trend.IsEarlySign:
		f.signal, f.start = signalDrifting, drift[0]
	case isInRange && drift != nil:
		f.signal, f.start = signalMoving, drift[0]
	case isInRange && f.hasFamilyLink() && f.hasMovedAdverselySince(first):
		f.signal, f.start = signalMoving, first
	case isInRange && f.hasFamilyLink() && f.trend.IsLastStepAdverse() && f.trend.IsLastStepLarge():
		f.signal = signalMoving
	case f.trend.Label == trend.LabelImproving && f.isImprovementMeaningful():
		f.signal, f.start = signalImproving, first
	}
}

func (f *finding) findDrift() []trend.Point {
	if f.trend == nil {
		return nil
	}
	return f.trend.FindDrift()
}

func (f *finding) hasSteadyDrift() bool {
	return f.trend != nil && len(f.trend.FindGradualDrift()) >= steadyDriftPointCount
}

// hasReturnedToRange is false when only the range changed, as it can between laboratories.
func (f *finding) hasReturnedToRange() bool {
	flag, difference := f.previous.Interpretation.Flag, f.trend.ComputeChangeSince(f.previous).Difference
	return f.Biomarker.IsAdverseFlag(flag) && difference != 0 && (difference > 0) == (flag == biomarker.FlagLow)
}

func (f *finding) hasMovedAdverselySince(start trend.Point) bool {
	percent := f.computePercentSince(start)
	return math.Abs(percent) >= minimumFamilyChangePercent && f.trend.IsAdverseMovement(percent > 0)
}

// isImprovementMeaningful excludes a value that only moved towards the middle of its range.
func (f *finding) isImprovementMeaningful() bool {
	return f.Biomarker.Direction != biomarker.DirectionRange ||
		slices.ContainsFunc(f.trend.ListFittedPoints(), func(point trend.Point) bool {
			return point.Interpretation.NeedsAttention
		})
}

// computePercentSince returns 0 for a change from zero, which has no percentage.
func (f *finding) computePercentSince(start trend.Point) float64 {
	if percent := f.trend.ComputeChangeSince(start).Percent; percent != nil {
		return *percent
	}
	return 0
}

func (f *finding) listPointsSinceStart() []trend.Point {
	return f.trend.Points[slices.Index(f.trend.Points, f.start):]
}
