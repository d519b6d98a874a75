package wearable

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/apperror"
	"terang/server/internal/metric"
)

const (
	// maximumSampleAgeYears predates consumer wearables, so an older date comes from a wrong clock.
	maximumSampleAgeYears = 20
	insertBatchSize       = 1000
	// sampleIDPrefixLength is the number of bytes that a sample's id shares with its member's.
	sampleIDPrefixLength = 6
)

// ErrDisconnected refuses a sync or status report that was under way when the member disconnected.
var ErrDisconnected = apperror.New(apperror.Conflict, "conflict", "provider is disconnected")

// SyncResult counts the samples of one sync.
type SyncResult struct {
	StoredCount, SkippedCount int
}

// SyncSamples upserts samples by date, provider and metric, and skips those with an implausible value
// or date. It records a sync for each sample's provider and for each of providers.
func (s *Service) SyncSamples(ctx context.Context, userID uuid.UUID, samples []metric.Sample, providers ...metric.Provider) (SyncResult, error) {
	records, err := s.encryptSamples(userID, samples)
	if err != nil {
		return SyncResult{}, err
	}
	hasSamples := map[metric.Provider]bool{}
	for _, provider := range providers {
		hasSamples[provider] = false
	}
	for _, sample := range samples {
		hasSamples[sample.Provider] = true
	}
	err = s.runLocked(ctx, userID, func(tx *gorm.DB) error {
		isFirstSync, err := s.recordSync(tx, userID, hasSamples)
		if err != nil || len(records) == 0 {
			return err
		}
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns([]string{"ciphertext"})}
		if err := tx.Clauses(upsert).CreateInBatches(records, insertBatchSize).Error; err != nil {
			return err
		}
		if isFirstSync {
			return s.storeEvaluation(tx, userID)
		}
		return s.storeEvaluationIfDue(tx, userID)
	})
	if err != nil {
		return SyncResult{}, fmt.Errorf("sync samples: %w", err)
	}
	return SyncResult{StoredCount: len(records), SkippedCount: len(samples) - len(records)}, nil
}

// getAcceptedWindow ends tomorrow, which is already the local day east of Singapore.
func (s *Service) getAcceptedWindow() metric.Window {
	today := s.getToday()
	return metric.Window{Start: today.AddDate(-maximumSampleAgeYears, 0, 0), End: today.AddDate(0, 0, 1)}
}

// encryptSamples returns a record for each plausible sample. Of samples with one id, the last wins.
func (s *Service) encryptSamples(userID uuid.UUID, samples []metric.Sample) ([]sampleRecord, error) {
	window := s.getAcceptedWindow()
	records := make([]sampleRecord, 0, len(samples))
	seenIDs := make(map[uuid.UUID]bool, len(samples))
	for _, sample := range slices.Backward(samples) {
		id := deriveSampleID(userID, sample)
		if seenIDs[id] || !window.Contains(sample.Date) || !metric.GetDefinition(sample.Key).IsPlausible(sample.Value) {
			continue
		}
		seenIDs[id] = true
		content := sampleContent{Value: sample.Value}
		if sample.Key == metric.HRV {
			content.HRVMethod = sample.HRVMethod
		}
		ciphertext, err := s.sampleCodec.Encrypt(id, content)
		if err != nil {
			return nil, err
		}
		records = append(records, sampleRecord{
			ID: id, UserID: userID, Date: sample.Date, Provider: sample.Provider, Metric: sample.Key, Ciphertext: ciphertext,
		})
	}
	return records, nil
}

// deriveSampleID starts with the member's id so that one sync touches few pages of the primary key.
func deriveSampleID(userID uuid.UUID, sample metric.Sample) uuid.UUID {
	id := uuid.NewSHA1(userID, fmt.Appendf(nil, "%s/%s/%s", sample.Date.Format(time.DateOnly), sample.Provider, sample.Key))
	copy(id[:], userID[:sampleIDPrefixLength])
	return id
}

// recordSync sets LastSyncAt for each provider in hasSamples. Samples also prove that access works.
func (s *Service) recordSync(tx *gorm.DB, userID uuid.UUID, hasSamples map[metric.Provider]bool) (isFirstSync bool, err error) {
	for provider, hasAccess := range hasSamples {
		connection, err := findOrCreateConnection(tx, userID, provider)
		if err != nil {
			return false, err
		}
		if connection.Status == StatusDisconnected {
			return false, ErrDisconnected
		}
		isFirstSync = isFirstSync || connection.LastSyncAt == nil
		connection.LastSyncAt = new(s.clock.Now())
		if hasAccess {
			connection.Status = StatusConnected
		}
		if err := tx.Save(&connection).Error; err != nil {
			return false, err
		}
	}
	return isFirstSync, nil
}
