package explanation

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
)

// Result is one row of a report.
type Result struct {
	// Biomarker is nil for a line that is not interpreted.
	Biomarker      *biomarker.Biomarker
	Measurement    biomarker.Measurement
	Interpretation biomarker.Interpretation
	NeedsReview    bool
}

// Report is the input of Summarize.
type Report struct {
	Results []Result
	// HasWrittenFindings is set when the report has an impression or other prose findings.
	HasWrittenFindings bool
	HasFollowUp        bool
}

// overview groups the results of a report by the sentence that covers them.
type overview struct {
	Report

	// Each confirmed result that needs attention is in one of these groups.
	critical, high, low, qualitative, laboratoryFlagged, sensitive []*Result
	// benign results are outside the range in the direction that needs no attention.
	benign  []*Result
	inRange []*Result

	unflaggedCount, unconfirmedCount              int
	uninterpretedCount, flaggedUninterpretedCount int
	hasUnconfirmedCriticalValue                   bool
}

func buildOverview(report Report) *overview {
	o := &overview{Report: report, inRange: make([]*Result, 0, len(report.Results))}
	for index := range report.Results {
		o.addResult(&report.Results[index])
	}
	sortByDeviation(o.high)
	sortByDeviation(o.low)
	return o
}

func (o *overview) addResult(result *Result) {
	switch interpretation := result.Interpretation; {
	case result.Biomarker == nil:
		o.uninterpretedCount++
		if IsMarkedOnReport(result.Measurement) {
			o.flaggedUninterpretedCount++
		}
	case result.NeedsReview:
		o.unconfirmedCount++
		o.hasUnconfirmedCriticalValue = o.hasUnconfirmedCriticalValue || interpretation.IsCritical
	case interpretation.NeedsAttention:
		o.addAdverseResult(result)
	case interpretation.Flag.IsOutOfRange() && !result.Biomarker.IsSensitive:
		o.benign = append(o.benign, result)
	case interpretation.Flag == biomarker.FlagNormal:
		o.inRange = append(o.inRange, result)
	default:
		o.unflaggedCount++
	}
}

func (o *overview) addAdverseResult(result *Result) {
	switch {
	case result.Biomarker.IsSensitive:
		o.sensitive = append(o.sensitive, result)
	case result.Interpretation.IsCritical:
		o.critical = append(o.critical, result)
	// A qualitative test stays one when the laboratory prints its index, such as "250 S/CO".
	case !result.Measurement.IsNumeric() || result.Biomarker.CanonicalUnit == "":
		o.qualitative = append(o.qualitative, result)
	case result.Interpretation.Flag == biomarker.FlagHigh:
		o.high = append(o.high, result)
	case result.Interpretation.Flag == biomarker.FlagLow:
		o.low = append(o.low, result)
	default:
		o.laboratoryFlagged = append(o.laboratoryFlagged, result)
	}
}

// listNotableResults returns the adverse results that may be named and are not critical.
func (o *overview) listNotableResults() []*Result {
	outOfRange := slices.Concat(o.high, o.low)
	sortByDeviation(outOfRange)
	return slices.Concat(o.qualitative, outOfRange, o.laboratoryFlagged)
}

// allowsReassurance is false when the report holds something that in-range results must not overshadow.
// Written findings count, because nothing here judges whether they are adverse.
func (o *overview) allowsReassurance() bool {
	concernCount := len(o.critical) + len(o.qualitative) + len(o.laboratoryFlagged) + len(o.sensitive) +
		o.unconfirmedCount + o.flaggedUninterpretedCount
	return concernCount == 0 && !o.HasFollowUp && !o.HasWrittenFindings
}

// listPanelsInRange returns the names of the panels that have several results, all of them in range.
func (o *overview) listPanelsInRange() []string {
	var names []string
	resultCounts, isExcluded := map[string]int{}, map[string]bool{}
	for index := range o.Results {
		marker := o.Results[index].Biomarker
		if marker == nil {
			continue
		}
		name := marker.Panel.SentenceName
		if resultCounts[name]++; resultCounts[name] == 2 {
			names = append(names, name)
		}
		if o.Results[index].Interpretation.Flag != biomarker.FlagNormal || marker.IsSensitive || marker.IsTumourMarker {
			isExcluded[name] = true
		}
	}
	return slices.DeleteFunc(names, func(name string) bool { return isExcluded[name] })
}

// IsMarkedOnReport reports whether the laboratory flagged a line or printed a range that excludes its value.
func IsMarkedOnReport(measurement biomarker.Measurement) bool {
	return measurement.PrintedFlag != biomarker.PrintedFlagNone ||
		(measurement.Value != nil && measurement.Range.ClassifyValue(*measurement.Value).IsOutOfRange())
}

// sortByDeviation puts the result furthest out of range first, so that a shortened list keeps it.
func sortByDeviation(results []*Result) {
	slices.SortStableFunc(results, func(a, b *Result) int { return cmp.Compare(b.computeDeviation(), a.computeDeviation()) })
}

func (r *Result) computeDeviation() float64 {
	return biomarker.ComputeDeviation(r.Measurement, r.Interpretation)
}
