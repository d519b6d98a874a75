package assistant

import (
	"context"
	"time"

	"terang/server/internal/account"
	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/question"
	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/internal/wearable"
)

// loadRecords gathers the facts for parsed.
func (s *Service) loadRecords(ctx context.Context, user account.User, parsed question.Question) (records answer.Records, err error) {
	records.Today = calendar.ConvertToDate(s.Clock.Now())
	if records.History, err = s.Reports.LoadHistory(ctx, user); err != nil {
		return answer.Records{}, err
	}
	if records.Relatives, err = s.Family.ListRelatives(ctx, user.ID); err != nil {
		return answer.Records{}, err
	}
	if namesOnlyReportSubjects := !parsed.IsEmpty() && len(parsed.Metrics) == 0; namesOnlyReportSubjects {
		return records, nil
	}

	window := chooseSampleWindow(parsed, records.Today)
	samples, err := s.Wearables.ListSamples(ctx, user.ID, wearable.SampleFilter{Window: window})
	if err != nil {
		return answer.Records{}, err
	}
	records.Series = metric.BuildCurrentSeries(samples, window)
	records.Patterns, err = s.Wearables.ListPatternResults(ctx, user.ID)
	return records, err
}

// chooseSampleWindow extends the usual history to cover the question's time range and the equally
// long one before it, which a comparison uses.
func chooseSampleWindow(parsed question.Question, today time.Time) metric.Window {
	window := metric.NewWindow(today, metric.HistoryDays)
	if period, hasPeriod := parsed.MergePeriods(); hasPeriod {
		if start := period.Start.AddDate(0, 0, -period.CountDays()); start.Before(window.Start) {
			window.Start = start
		}
	}
	return window
}
