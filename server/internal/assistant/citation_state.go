package assistant

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"terang/server/internal/account"
	"terang/server/internal/citation"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/report"
	"terang/server/internal/wearable"
)

// CitationState says what happened to a cited record after the answer.
type CitationState string

// Values of CitationState.
const (
	CitationEdited  CitationState = "edited"
	CitationDeleted CitationState = "deleted"
)

type citableRecords struct {
	history     *report.History
	relatives   []family.Relative
	connections []wearable.Connection
}

// markChangedCitations sets the CitationStates of messages.
func (s *Service) markChangedCitations(ctx context.Context, user account.User, messages []Message) (err error) {
	var records citableRecords
	if records.history, err = s.Reports.LoadHistory(ctx, user); err != nil {
		return err
	}
	if records.relatives, err = s.Family.ListRelatives(ctx, user.ID); err != nil {
		return err
	}
	if records.connections, err = s.Wearables.ListConnections(ctx, user.ID); err != nil {
		return err
	}
	for index, message := range messages {
		states := map[string]CitationState{}
		for _, cited := range message.Citations {
			switch version, exists := records.findVersion(cited); {
			case !exists:
				states[cited.Ref] = CitationDeleted
			case version != cited.Version:
				states[cited.Ref] = CitationEdited
			}
		}
		messages[index].CitationStates = states
	}
	return nil
}

// findVersion returns the current version of what cited refers to, or false if that no longer exists.
func (r citableRecords) findVersion(cited citation.Citation) (string, bool) {
	recordType, key := cited.SplitRef()
	switch recordType {
	case citation.RecordRow:
		if result, exists := r.history.FindResult(uuid.MustParse(key)); exists {
			return citation.CiteResult(result).Version, true
		}
	case citation.RecordReport:
		if interpreted, exists := r.history.FindReport(uuid.MustParse(key)); exists {
			return citation.CiteReport(interpreted).Version, true
		}
	case citation.RecordFamily:
		isCited := func(relative family.Relative) bool { return relative.ID.String() == key }
		if index := slices.IndexFunc(r.relatives, isCited); index >= 0 {
			return citation.CiteRelative(r.relatives[index]).Version, true
		}
	case citation.RecordMetric:
		return cited.Version, slices.ContainsFunc(r.connections, func(connection wearable.Connection) bool {
			return slices.Contains(connection.AvailableMetrics, metric.Key(key))
		})
	}
	return cited.Version, cited.Kind == citation.KindScience
}
