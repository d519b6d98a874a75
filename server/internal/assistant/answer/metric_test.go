package answer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/internal/report"
	"terang/server/test/metricfixture"
	fixture "terang/server/test/reportfixture"
)

func buildWearableRecords(t *testing.T, reports ...report.Report) answer.Records {
	records, window := buildRecords(t, reports...), metric.NewWindow(today, metric.HistoryDays)
	records.Series = metric.BuildCurrentSeries(metricfixture.GenerateSamples(window), window)
	return records
}

func TestMetricBeforeReportUsesThirtyDaysBeforeIt(t *testing.T) {
	bloodTest := fixture.NewReport(calendar.NewDate(2026, time.December, 1), fixture.NewRow("hba1c", 5.5, "%"))

	reply := askQuestions(t, buildWearableRecords(t, bloodTest), "how was my sleep before my last blood test")

	assert.Contains(t, reply.Text, "from 1 Nov 2026 to 30 Nov 2026")
}

func TestAverageNamesOnlyFinishedDays(t *testing.T) {
	reply := askQuestions(t, buildWearableRecords(t), "my steps this week")

	assert.Contains(t, reply.Text, "from 4 Jan 2027 to 8 Jan 2027, over 5 recorded days")
}

func TestUnfinishedTotalIsMarked(t *testing.T) {
	assert.Contains(t, askQuestions(t, buildWearableRecords(t), "my steps today").Text, "steps so far on 9 Jan 2027")
}
