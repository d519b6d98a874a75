package answer

import (
	"terang/server/internal/assistant/question"
	"terang/server/internal/metric"
)

// ChooseSampleWindow extends the usual history to cover the days that parsed asks about and the equally long
// period before them, which a comparison uses. It reads only Today and History of records.
func ChooseSampleWindow(parsed question.Question, records Records) metric.Window {
	window := metric.NewWindow(records.Today, metric.HistoryDays)
	if asked, isAsked := (&composer{Records: records, question: parsed}).findAskedWindow(); isAsked {
		if start := asked.Start.AddDate(0, 0, -asked.CountDays()); start.Before(window.Start) {
			window.Start = start
		}
	}
	return window
}

// findAskedWindow returns the days before the report that the question refers to, or else its time range.
func (c *composer) findAskedWindow() (metric.Window, bool) {
	if c.question.IsBeforeReport {
		if reports := selectByIntent(c, c.listReportsInPeriod(hasResults), getReportDate); len(reports) > 0 {
			return metric.NewContextWindow(*reports[0].Date), true
		}
	}
	return c.question.MergePeriods()
}

// chooseWindow returns the days that the question asks about, or else the series' last dayCount days.
func (c *composer) chooseWindow(series metric.Series, dayCount int) metric.Window {
	window, isAsked := c.findAskedWindow()
	if !isAsked {
		window = metric.NewWindow(series.GetLatestPoint().Date, dayCount)
	}
	return c.truncateWindow(series, window)
}

// truncateWindow ends window today or, when an average leaves out today's unfinished total, yesterday.
func (c *composer) truncateWindow(series metric.Series, window metric.Window) metric.Window {
	if !window.Contains(c.Today) {
		return window
	}
	window.End = c.Today
	if points := series.ListComparablePoints(window); len(points) > 0 && points[0].Date.Before(series.OpenDate) {
		window.End = c.Today.AddDate(0, 0, -1)
	}
	return window
}
