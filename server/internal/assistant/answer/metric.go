package answer

import (
	"cmp"
	"fmt"
	"slices"

	"terang/server/internal/assistant/question"
	"terang/server/internal/calendar"
	"terang/server/internal/chart"
	"terang/server/internal/citation"
	"terang/server/internal/metric"
	"terang/server/internal/prose"
)

// defaultWindowDays is the period of an average when the question names none.
const defaultWindowDays = 30

// composeMetrics answers a question about wearable data.
func (c *composer) composeMetrics() {
	if c.hasIntent(question.IntentPattern, question.IntentInfluences) {
		c.composePatterns()
	}
	if c.isEmpty() {
		c.composeMetricValues()
	}
}

func (c *composer) composeMetricValues() {
	askedSeries := filterItems(c.Series, func(series metric.Series) bool {
		return len(c.question.Metrics) == 0 || slices.Contains(c.question.Metrics, series.Definition.Key)
	})
	for _, series := range askedSeries {
		if c.hasIntent(question.IntentDefinition) {
			c.addMetricDescription(series)
		}
		switch {
		case c.hasIntent(question.IntentHighest, question.IntentLowest, question.IntentExtremes):
			c.addMetricExtremes(series)
		case c.hasIntent(question.IntentWeekend):
			c.addWeekendComparison(series)
		case c.hasIntent(question.IntentTrend, question.IntentChange) || len(c.question.Periods) > 1:
			c.addPeriodComparison(series)
		default:
			c.addMetricAverage(series, c.chooseWindow(series, defaultWindowDays))
		}
		if len(askedSeries) == 1 && c.hasIntent(question.IntentStatus, question.IntentInfluences) {
			c.addMetricDescription(series)
		}
	}
}

func (c *composer) addMetricDescription(series metric.Series) {
	c.addGeneral(newParagraph, series.Definition.Description, c.getSource(series.Definition.SourceTopic))
}

func (c *composer) addMetricStatement(series metric.Series, window metric.Window, text string) {
	definition := series.Definition
	c.addPersonal(newParagraph, text,
		citation.CiteMetric(definition, window.End), citation.CiteSource(c.getSource(definition.SourceTopic)))
	if plotted := chart.PlotMetric(series, window); len(plotted.Points) > 1 {
		c.chart = cmp.Or(c.chart, plotted)
	}
}

func (c *composer) addMetricAverage(series metric.Series, window metric.Window) {
	definition, latest := series.Definition, series.GetLatestPoint()
	average, hasAverage := series.ComputeAverage(window)
	switch {
	case hasAverage && window.CountDays() == 1:
		point := metric.Point{Date: window.End, Value: average.Value}
		c.addMetricStatement(series, window, "Your "+definition.SentenceName+" was "+formatPoint(series, point)+".")
	case hasAverage:
		c.addMetricStatement(series, window, fmt.Sprintf("Your %s averaged %s, over %s.",
			definition.SentenceName, formatAverage(average),
			prose.FormatCount(average.DayCount, "recorded day", "recorded days")))
	case latest.Date.Before(window.Start) && !window.Start.After(c.Today):
		c.addMetricStatement(series, window, fmt.Sprintf("Nothing has synced for then yet. Your latest %s was %s.",
			definition.SentenceName, formatPoint(series, latest)))
	}
}

// addPeriodComparison compares the two named periods, or the one period with the one before it.
func (c *composer) addPeriodComparison(series metric.Series) {
	later := c.chooseWindow(series, defaultWindowDays)
	earlier := metric.NewWindow(later.Start.AddDate(0, 0, -1), later.CountDays())
	if periods := c.question.Periods; len(periods) > 1 {
		compareStarts := func(left, right metric.Window) int { return left.Start.Compare(right.Start) }
		earlier, later = slices.MinFunc(periods, compareStarts), c.truncateWindow(series, slices.MaxFunc(periods, compareStarts))
	} else if c.hasIntent(question.IntentChange) && len(periods) == 1 && periods[0].End.Before(c.Today) {
		earlier, later = later, c.truncateWindow(series, metric.Window{Start: later.End.AddDate(0, 0, 1), End: c.Today})
	} else if first := series.Points[0].Date; first.After(earlier.End) {
		later = metric.NewWindow(later.End, (calendar.CountDays(first, later.End)+2)/2)
		earlier = metric.Window{Start: first, End: later.Start.AddDate(0, 0, -1)}
	}
	earlierAverage, hasEarlier := series.ComputeAverage(earlier)
	laterAverage, hasLater := series.ComputeAverage(later)
	if !hasEarlier || !hasLater {
		c.addMetricAverage(series, later)
		c.addMetricAverage(series, earlier)
		return
	}
	text := fmt.Sprintf("Your %s averaged %s. That is %s the %s.", series.Definition.SentenceName,
		formatAverage(laterAverage), compareAverages(laterAverage, earlierAverage), formatAverage(earlierAverage))
	c.addMetricStatement(series, metric.Window{Start: earlier.Start, End: later.End}, text)
}

func (c *composer) addWeekendComparison(series metric.Series) {
	window := c.chooseWindow(series, metric.HistoryDays)
	isWeekend := func(point metric.Point) bool { return calendar.IsWeekend(point.Date) }
	weekends, weekdays := series, series
	weekends.Points = filterItems(series.Points, isWeekend)
	weekdays.Points = slices.DeleteFunc(slices.Clone(series.Points), isWeekend)
	weekendAverage, hasWeekends := weekends.ComputeAverage(window)
	weekdayAverage, hasWeekdays := weekdays.ComputeAverage(window)
	if definition := series.Definition; hasWeekends && hasWeekdays {
		text := fmt.Sprintf("Your %s averaged %s at weekends and %s on weekdays", definition.SentenceName,
			definition.FormatQuantity(weekendAverage.Value), definition.FormatQuantity(weekdayAverage.Value))
		c.addMetricStatement(series, window, text+", "+formatWindow(window)+".")
	}
}

func (c *composer) addMetricExtremes(series metric.Series) {
	window := c.chooseWindow(series, metric.HistoryDays)
	points := series.ListComparablePoints(window)
	if len(points) == 0 {
		return
	}
	compareValues := func(left, right metric.Point) int { return cmp.Compare(left.Value, right.Value) }
	highestWord, lowestWord := "highest", "lowest"
	if series.Definition.Key == metric.SleepOnsetTime {
		highestWord, lowestWord = "latest", "earliest"
	}
	var extremes []string
	if !c.hasIntent(question.IntentLowest) {
		extremes = append(extremes, highestWord+" at "+formatPoint(series, slices.MaxFunc(points, compareValues)))
	}
	if !c.hasIntent(question.IntentHighest) {
		extremes = append(extremes, lowestWord+" at "+formatPoint(series, slices.MinFunc(points, compareValues)))
	}
	c.addMetricStatement(series, window, fmt.Sprintf("Your %s was %s, looking at the days %s.",
		series.Definition.SentenceName, prose.JoinList(extremes), formatWindow(window)))
}

// compareAverages writes "up on", "earlier than" or, when both display alike, "the same as".
func compareAverages(average, other metric.Average) string {
	definition := average.Definition
	isTime := definition.Key == metric.SleepOnsetTime
	switch {
	case definition.FormatValue(average.Value) == definition.FormatValue(other.Value):
		return "the same as"
	case average.Value > other.Value && isTime:
		return "later than"
	case average.Value > other.Value:
		return "up on"
	case isTime:
		return "earlier than"
	default:
		return "down on"
	}
}

func formatAverage(average metric.Average) string {
	quantity := average.Definition.FormatQuantity(average.Value)
	if average.Definition.IsCumulative {
		quantity += " a day"
	}
	return quantity + " " + formatWindow(average.Window)
}

func formatWindow(window metric.Window) string {
	return fmt.Sprintf("from %s to %s", calendar.FormatDate(window.Start), calendar.FormatDate(window.End))
}

func formatPoint(series metric.Series, point metric.Point) string {
	quantity := series.Definition.FormatQuantity(point.Value)
	if point.Date.Equal(series.OpenDate) {
		quantity += " so far"
	}
	return quantity + " on " + calendar.FormatDate(point.Date)
}
