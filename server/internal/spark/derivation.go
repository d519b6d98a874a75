package spark

import (
	"cmp"
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/family"
	"terang/server/internal/pattern"
	"terang/server/internal/report"
)

// Profile is everything that insights are derived from.
type Profile struct {
	Catalogue   *biomarker.Catalogue
	Today       time.Time
	History     *report.History
	FamilyLinks []family.Link
	Patterns    []pattern.Result
	// EarlierContext and LaterContext belong to the dates that FindContextDates returns.
	EarlierContext, LaterContext ReportContext
}

// derivation is the state of one call of DeriveInsights.
type derivation struct {
	Profile
	findings []*finding
	// concernDate is the date of the newest report that no insight may reassure over, or zero.
	concernDate time.Time
}

// DeriveInsights returns the insights of profile, most important first. No biomarker is in two of them.
func DeriveInsights(profile Profile) []Insight {
	d := &derivation{Profile: profile, concernDate: findConcernDate(profile.History)}
	for _, marker := range profile.History.ListBiomarkers() {
		if readings := profile.History.ListReadings(marker.Code); len(readings) > 0 {
			d.findings = append(d.findings, d.buildFinding(readings))
		}
	}

	// Each step uses only the biomarkers that the steps before it left out.
	insights := d.composeSignalInsights()
	insights = d.addWearableContext(insights)
	insights = append(insights, d.composeLargestChanges()...)
	insights = append(insights, d.composePanelStrengths()...)
	insights = append(insights, d.composeFollowUp()...)
	insights = append(insights, d.composePatterns()...)

	d.sortByImportance(insights)
	return insights
}

func (d *derivation) sortByImportance(insights []Insight) {
	slices.SortStableFunc(insights, func(a, b Insight) int {
		return cmp.Compare(d.discountByAge(b.score, b.EvidenceDate), d.discountByAge(a.score, a.EvidenceDate))
	})
}

func (d *derivation) getSource(topic string) biomarker.Source {
	source, _ := d.Catalogue.FindSource(topic)
	return source
}

// groupFindings partitions findings by getKey, and keeps their order within and between groups.
func groupFindings[Key comparable](findings []*finding, getKey func(*finding) Key) [][]*finding {
	var groups [][]*finding
	indexes := map[Key]int{}
	for _, item := range findings {
		key := getKey(item)
		if _, found := indexes[key]; !found {
			indexes[key], groups = len(groups), append(groups, nil)
		}
		groups[indexes[key]] = append(groups[indexes[key]], item)
	}
	return groups
}
