package page

import (
	"fmt"
	"slices"

	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/internal/share"
)

// view is the data of share.html.
type view struct {
	Period, Expiry    string
	TestCount         int
	IncludesOriginals bool
	// UnreadReportCount counts reports that are being processed or have failed.
	UnreadReportCount int
	Flagged           flaggedSection
	Conclusions       []conclusion
	Panels            []panelSection
	Reports           []reportCard
	Legend            legend
}

// legend selects the notations that the page must explain.
type legend struct {
	HasGeneralRange, HasUnconfirmed, HasEdit, HasCritical bool
}

// builder derives every part of a view from history, which holds only the shared reports.
type builder struct {
	share   share.Share
	history *report.History
}

func buildView(opened share.Share, history *report.History) view {
	b := builder{share: opened, history: history}
	datedReports, undatedReports := partitionByDate(history.Reports)
	reports := slices.Concat(datedReports, undatedReports)
	page := view{
		Period:            formatPeriod(datedReports),
		Expiry:            opened.ExpiresAt.In(calendar.Singapore).Format("2 Jan 2006, 3:04\u00a0pm MST"),
		TestCount:         len(history.ListBiomarkers()),
		IncludesOriginals: opened.IncludesOriginals,
		Flagged:           b.buildFlaggedSection(),
		Panels:            b.buildPanelSections(reports),
	}
	for _, shared := range reports {
		page.Reports = append(page.Reports, b.buildReportCard(shared))
		if !shared.Narrative.IsEmpty() {
			page.Conclusions = append(page.Conclusions, b.buildConclusion(shared))
		}
		page.Legend.addResults(shared.Results)
		if !shared.Status.IsExtracted() && len(shared.Results) == 0 {
			page.UnreadReportCount++
		}
	}
	return page
}

func (l *legend) addResults(results []report.Result) {
	for index := range results {
		result := &results[index]
		l.HasGeneralRange = l.HasGeneralRange || hasGeneralRange(result)
		l.HasUnconfirmed = l.HasUnconfirmed || result.NeedsReview()
		l.HasEdit = l.HasEdit || result.IsEdited()
		l.HasCritical = l.HasCritical || result.Interpretation.IsCritical
	}
}

// partitionByDate keeps an undated report, which a history sorts by upload date, from passing as the latest.
func partitionByDate(reports []*report.Interpreted) (dated, undated []*report.Interpreted) {
	for _, shared := range reports {
		if shared.Date == nil {
			undated = append(undated, shared)
		} else {
			dated = append(dated, shared)
		}
	}
	return dated, undated
}

func formatPeriod(datedReports []*report.Interpreted) string {
	if len(datedReports) == 0 {
		return ""
	}
	start, end := formatReportDate(datedReports[len(datedReports)-1]), formatReportDate(datedReports[0])
	if start == end {
		return end
	}
	return start + " to " + end
}

func formatReportDate(shared *report.Interpreted) string {
	if shared.Date == nil {
		return "Undated"
	}
	return calendar.FormatDate(*shared.Date)
}

func formatAnchor(shared *report.Interpreted) string {
	return "report-" + shared.ID.String()
}

// buildPageURL returns "" unless the recipient may open the page.
func (b builder) buildPageURL(shared *report.Interpreted, pageNumber int) string {
	if !b.share.IncludesOriginals || pageNumber < 1 || pageNumber > shared.CountPages() {
		return ""
	}
	return fmt.Sprintf("%s%s/reports/%s/pages/%d", share.PathPrefix, b.share.Token, shared.ID, pageNumber)
}
