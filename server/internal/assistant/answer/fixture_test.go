package answer_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/question"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/explanation"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/report"
	"terang/server/test/metricfixture"
	fixture "terang/server/test/reportfixture"
)

var today = calendar.NewDate(2027, time.January, 9)

var loadReferences = sync.OnceValues(func() (references answer.References, err error) {
	if references.Catalogue, err = biomarker.LoadCatalogue(); err != nil {
		return references, err
	}
	if references.Glossary, err = explanation.LoadGlossary(references.Catalogue); err != nil {
		return references, err
	}
	references.Conditions, err = family.LoadConditionTable()
	return references, err
})

var loadResponder = sync.OnceValues(func() (*answer.Responder, error) {
	references, err := loadReferences()
	if err != nil {
		return nil, err
	}
	return answer.NewResponder(references)
})

// askQuestions holds one conversation and returns its last answer.
func askQuestions(t require.TestingT, records answer.Records, texts ...string) answer.Answer {
	responder, err := loadResponder()
	require.NoError(t, err)
	var reply answer.Answer
	for _, text := range texts {
		reply, err = responder.AnswerQuestion(answer.Request{
			Text:             text,
			Today:            today,
			LoadPreviousTurn: func() (*question.Turn, error) { return reply.Turn, nil },
			LoadRecords:      func(question.Question) (answer.Records, error) { return records, nil },
		})
		require.NoError(t, err)
	}
	return reply
}

func buildRecords(tb testing.TB, reports ...report.Report) answer.Records {
	return answer.Records{Today: today, History: fixture.BuildHistory(tb, reports...)}
}

func buildReport(year int, rows ...report.Row) report.Report {
	return fixture.NewReport(calendar.NewDate(year, time.March, 5), rows...)
}

// buildFullRecords returns three yearly reports, 90 days of metrics and a parent with heart disease.
func buildFullRecords(tb testing.TB) answer.Records {
	var reports []report.Report
	for index := range 3 {
		reports = append(reports, buildReport(2024+index,
			fixture.NewRow("total_cholesterol", []float64{178, 187, 198}[index], "mg/dL", fixture.WithHighBound(200)),
			fixture.NewRow("ldl_cholesterol", []float64{100, 112, 125}[index], "mg/dL", fixture.WithHighBound(130)),
			fixture.NewRow("hdl_cholesterol", []float64{48, 52, 56}[index], "mg/dL", fixture.WithLowBound(40)),
			fixture.NewRow("triglycerides", []float64{120, 141, 118}[index], "mg/dL", fixture.WithHighBound(150)),
			fixture.NewRow("glucose_fasting", []float64{92, 97, 130}[index], "mg/dL", fixture.WithRange(70, 99)),
			fixture.NewRow("hba1c", []float64{5.4, 5.5, 5.6}[index], "%", fixture.WithHighBound(6)),
			fixture.NewRow("creatinine", []float64{80, 82, 81}[index], "umol/L", fixture.WithRange(60, 110)),
			fixture.NewRow("alt", []float64{38, 30, 24}[index], "U/L", fixture.WithHighBound(40)),
			fixture.NewRow("haemoglobin", []float64{14.1, 14.3, 14.2}[index], "g/dL", fixture.WithRange(13, 17)),
			fixture.NewRow("tsh", []float64{2.1, 2.2, 2.1}[index], "mIU/L", fixture.WithRange(0.4, 4)),
		))
	}
	records := buildRecords(tb, reports...)
	window := metric.NewWindow(today, metric.HistoryDays)
	samples := metricfixture.GenerateSamples(window)
	records.Series = metric.BuildSeries(samples, window)
	records.Patterns = pattern.EvaluateComparisons(samples, today)
	records.Relatives = []family.Relative{{
		ID: uuid.New(), Details: family.Details{Relation: family.RelationParent, Condition: "Heart disease", OnsetAge: new(52)},
	}}
	return records
}
