// Package export packs everything stored about a member into one ZIP archive.
package export

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"terang/server/internal/account"
	"terang/server/internal/assistant"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/report"
	"terang/server/internal/report/filename"
	"terang/server/internal/share"
	"terang/server/internal/spark"
	"terang/server/internal/wearable"
)

const originalsDirectory = "originals/"

// Service loads a member's records and builds their archive.
type Service struct {
	Clock     clockwork.Clock
	Reports   *report.Service
	Family    *family.Service
	Wearables *wearable.Service
	Sparks    *spark.Service
	Assistant *assistant.Service
	Shares    *share.Service
}

// Records are all of a member's data except the content of their files.
type Records struct {
	ExportedAt  time.Time
	User        account.User
	History     *report.History
	Relatives   []family.Relative
	Connections []wearable.Connection
	Samples     []metric.Sample
	Sparks      []spark.Spark
	Messages    []assistant.Message
	Shares      []share.Share
	// PathsByFileID holds the path in the archive of each original.
	PathsByFileID map[uuid.UUID]string
}

// LoadRecords returns the records of user.
func (s *Service) LoadRecords(ctx context.Context, user account.User) (records Records, err error) {
	records = Records{ExportedAt: s.Clock.Now(), User: user}
	if records.History, err = s.Reports.LoadHistory(ctx, user); err != nil {
		return Records{}, err
	}
	if records.Relatives, err = s.Family.ListRelatives(ctx, user.ID); err != nil {
		return Records{}, err
	}
	if records.Connections, err = s.Wearables.ListConnections(ctx, user.ID); err != nil {
		return Records{}, err
	}
	if records.Samples, err = s.Wearables.ListSamples(ctx, user.ID, wearable.SampleFilter{}); err != nil {
		return Records{}, err
	}
	if records.Sparks, err = s.Sparks.ListSparks(ctx, user); err != nil {
		return Records{}, err
	}
	if records.Messages, err = s.Assistant.ListMessages(ctx, user.ID); err != nil {
		return Records{}, err
	}
	if records.Shares, err = s.Shares.ListShares(ctx, user.ID); err != nil {
		return Records{}, err
	}
	records.PathsByFileID = assignFilePaths(records.History)
	return records, nil
}

// assignFilePaths numbers the later of two files whose reports have the same date and title.
func assignFilePaths(history *report.History) map[uuid.UUID]string {
	pathsByFileID, isAssigned := map[uuid.UUID]string{}, map[string]bool{}
	for _, stored := range slices.Backward(history.Reports) {
		for _, file := range stored.Files {
			base := originalsDirectory + filename.FormatBase(&stored.Report, file)
			path := base + file.GetExtension()
			for suffix := 2; isAssigned[path]; suffix++ {
				path = fmt.Sprintf("%s-%d%s", base, suffix, file.GetExtension())
			}
			pathsByFileID[file.ID], isAssigned[path] = path, true
		}
	}
	return pathsByFileID
}
