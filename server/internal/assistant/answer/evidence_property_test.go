package answer_test

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/stat"
	"pgregory.net/rapid"

	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/example"
	"terang/server/internal/calendar"
	"terang/server/internal/citation"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/report"
	fixture "terang/server/test/reportfixture"
)

const generatedMemberCount = 2 * sampleInterval

var (
	datePattern   = regexp.MustCompile(`\d{1,2} [A-Z][a-z]{2} \d{4}`)
	numberPattern = regexp.MustCompile(`\d+ h(?: \d+ min)?|\d+:\d\d [ap]m|\b\d[\d,]*(?:\.\d+)?\b`)
	// These numbers belong to the trend rule and the helplines, not to the member.
	ruleTextPattern = regexp.MustCompile(`under 5% a year|needs 3 reports|(?i:call) 995|on 17(?:71|67)`)
)

// TestEveryPersonalNumberComesFromCitedRecords recomputes, from the cited records alone, each number
// that an answer may state.
func TestEveryPersonalNumberComesFromCitedRecords(t *testing.T) {
	referenceEraser := buildReferenceEraser(t)
	for seed := range generatedMemberCount {
		records := buildFullRecords(t)
		records.History = fixture.BuildHistory(t, rapid.Custom(drawReports).Example(seed)...)

		for _, labelled := range sampleQuestions(seed % sampleInterval) {
			reply := askQuestions(t, records, listTexts(labelled)...)
			facts := collectCitedFacts(t, records, reply)
			text := ruleTextPattern.ReplaceAllString(datePattern.ReplaceAllString(referenceEraser.Replace(reply.Text), ""), "")
			for _, number := range numberPattern.FindAllString(text, -1) {
				require.True(t, facts.supportsNumber(number), "seed %d: %q is not in the records cited by %q", seed, number,
					reply.Text)
			}
		}
	}
}

func TestEveryStatedResultDateBelongsToCitedRecord(t *testing.T) {
	records := buildFullRecords(t)
	records.Series, records.Patterns = nil, nil
	for _, labelled := range example.ListQuestions() {
		reply := askQuestions(t, records, listTexts(labelled)...)
		citedDates := []string{}
		for _, cited := range reply.Citations {
			citedDates = append(citedDates, calendar.FormatDate(cited.Date))
		}

		require.Subset(t, citedDates, datePattern.FindAllString(reply.Text, -1), reply.Text)
	}
}

func drawReports(t *rapid.T) []report.Report {
	var reports []report.Report
	for year := rapid.IntRange(2020, 2026).Draw(t, "firstYear"); year <= 2026; year++ {
		var rows []report.Row
		for _, code := range []string{"ldl_cholesterol", "hdl_cholesterol", "triglycerides", "glucose_fasting"} {
			value := float64(rapid.IntRange(60, 300).Draw(t, "value"))
			rows = append(rows, rapid.SampledFrom([]report.Row{
				fixture.NewRow(code, value, "mg/dL", fixture.WithRange(70, 130)),
				fixture.NewRow(code, value/50, "mmol/L"),
				fixture.NewRow(code, value, "mg/dL", fixture.WithPendingReview()),
			}).Draw(t, "row"))
		}
		reports = append(reports, buildReport(year, rows...))
	}
	return reports
}

// buildReferenceEraser removes reference text, whose numbers are not personal.
func buildReferenceEraser(t *testing.T) *strings.Replacer {
	references, err := loadReferences()
	require.NoError(t, err)
	var replacements []string
	for _, marker := range references.Catalogue.ListBiomarkers() {
		wording := marker.Explanation
		replacements = append(replacements, wording.Measures, "", wording.High, "", wording.Low, "", wording.Influences, "")
	}
	for _, definition := range metric.ListDefinitions() {
		replacements = append(replacements, definition.Description, "")
	}
	for _, comparison := range pattern.ListComparisons() {
		replacements = append(replacements, comparison.Clause, "")
	}
	return strings.NewReplacer(replacements...)
}

type citedFacts struct {
	values       []float64
	metricValues []string
}

func (f *citedFacts) supportsNumber(number string) bool {
	value, err := strconv.ParseFloat(strings.ReplaceAll(number, ",", ""), 64)
	_, decimals, _ := strings.Cut(number, ".")
	tolerance := 0.5001 * math.Pow10(-len(decimals))
	return slices.Contains(f.metricValues, number) ||
		err == nil && slices.ContainsFunc(f.values, func(fact float64) bool { return math.Abs(fact-value) <= tolerance })
}

func collectCitedFacts(t *testing.T, records answer.Records, reply answer.Answer) *citedFacts {
	facts := &citedFacts{}
	resultsByCode := map[string][]*report.Result{}
	for _, cited := range reply.Citations {
		switch recordType, key := cited.SplitRef(); recordType {
		case citation.RecordRow:
			result, _ := records.History.FindResult(uuid.MustParse(key))
			resultsByCode[result.BiomarkerCode] = append(resultsByCode[result.BiomarkerCode], result)
		case citation.RecordReport:
			interpreted, _ := records.History.FindReport(uuid.MustParse(key))
			counts := interpreted.CountResults()
			facts.addCounts(counts.InRange, counts.OutOfRange, counts.NeedsReview, counts.InRange+counts.OutOfRange)
		case citation.RecordFamily:
			facts.addCounts(*records.Relatives[0].OnsetAge)
		case citation.RecordMetric:
			facts.addMetric(t, records, metric.Key(key), datePattern.FindAllString(reply.Text, -1))
		}
	}
	for _, results := range resultsByCode {
		facts.addResults(results)
	}
	return facts
}

func (f *citedFacts) addCounts(counts ...int) {
	for _, count := range counts {
		f.values = append(f.values, float64(count))
	}
}

// addResults adds one biomarker's bounds and, in each of its units, its values, mean and yearly rate.
func (f *citedFacts) addResults(results []*report.Result) {
	marker := results[0].Biomarker
	for _, unit := range marker.ListUnits() {
		var years, values []float64
		for _, result := range results {
			value, _ := marker.ConvertValue(*result.Measurement.Value, result.Measurement.Unit, unit)
			years, values = append(years, float64(calendar.CountDays(today, *result.Report.Date))/365.25), append(values, value)
		}
		_, slope := stat.LinearRegression(years, values, nil, false)
		mean := stat.Mean(values, nil)
		f.values = append(append(f.values, values...), mean, math.Abs(100*slope/mean))
	}
	for _, result := range results {
		for _, bound := range []*float64{result.Interpretation.Range.Low, result.Interpretation.Range.High} {
			if bound != nil {
				f.values = append(f.values, *bound)
			}
		}
	}
}

// addMetric adds the metric's mean and day count between each pair of stated dates, and its patterns' groups.
func (f *citedFacts) addMetric(t *testing.T, records answer.Records, key metric.Key, statedDates []string) {
	series, _ := records.Series.FindSeries(key)
	parseDate := func(text string) time.Time {
		date, err := time.Parse("2 Jan 2006", text)
		require.NoError(t, err)
		return date
	}
	addAverage := func(value float64, dayCount int) {
		f.metricValues = append(f.metricValues, series.Definition.FormatValue(value))
		f.addCounts(dayCount)
	}
	for _, start := range statedDates {
		for _, end := range statedDates {
			window := metric.Window{Start: parseDate(start), End: parseDate(end)}
			valuesByWeekend := map[bool][]float64{}
			for _, point := range series.Points {
				if isWeekend := point.Date.Weekday()%time.Saturday == 0; window.Contains(point.Date) {
					valuesByWeekend[isWeekend] = append(valuesByWeekend[isWeekend], point.Value)
				}
			}
			weekends, weekdays := valuesByWeekend[true], valuesByWeekend[false]
			for _, values := range [][]float64{weekends, weekdays, slices.Concat(weekends, weekdays)} {
				if len(values) > 0 {
					addAverage(stat.Mean(values, nil), len(values))
				}
			}
		}
	}
	for _, result := range records.Patterns {
		if result.Comparison.Outcome == key {
			addAverage(result.Matching.Average, result.Matching.DayCount)
			addAverage(result.Other.Average, result.Other.DayCount)
			f.addCounts(result.Matching.DayCount + result.Other.DayCount)
		}
	}
}
