package assistant

import (
	"context"

	"terang/server/internal/account"
	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/question"
	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/internal/wearable"
)

// loadRecords gathers the facts for parsed.
func (s *Service) loadRecords(
	ctx context.Context, user account.User, parsed question.Question,
) (records answer.Records, err error) {
	records.Today = calendar.ConvertToDate(s.Clock.Now())
	if records.History, err = s.Reports.LoadHistory(ctx, user); err != nil {
		return answer.Records{}, err
	}
	if records.Relatives, err = s.Family.ListRelatives(ctx, user.ID); err != nil {
		return answer.Records{}, err
	}
	if needsMetrics := parsed.IsEmpty() || len(parsed.Metrics) > 0; !needsMetrics {
		return records, nil
	}

	window := answer.ChooseSampleWindow(parsed, records)
	samples, err := s.Wearables.ListSamples(ctx, user.ID, wearable.SampleFilter{Window: window})
	if err != nil {
		return answer.Records{}, err
	}
	records.Series = metric.BuildCurrentSeries(samples, window)
	records.Patterns, err = s.Wearables.ListPatternResults(ctx, user.ID)
	return records, err
}
