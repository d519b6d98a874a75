package wearable

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/apperror"
	"terang/server/internal/metric"
)

// maximumSampleAgeYears predates consumer wearables, so an older date comes from a wrong clock.
const maximumSampleAgeYears = 20

// ErrDisconnected refuses a sync or status report that was under way when the member disconnected.
var ErrDisconnected = apperror.New(apperror.Conflict, "conflict", "provider is disconnected")

// SyncResult counts the samples of one sync.
type SyncResult struct {
	StoredCount, SkippedCount int
}

// SyncSamples upserts samples by date, provider and metric, and skips those with an implausible value
// or date. It records a sync for each sample's provider and for each of providers.
func (s *Service) SyncSamples(ctx context.Context, userID uuid.UUID, samples []metric.Sample, providers ...metric.Provider) (SyncResult, error) {
	samplesByID := s.selectPlausibleSamples(userID, samples)
	hasSamples := map[metric.Provider]bool{}
	for _, provider := range providers {
		hasSamples[provider] = false
	}
	for _, sample := range samples {
		hasSamples[sample.Provider] = true
	}
	err := s.runLocked(ctx, userID, func(tx *gorm.DB) error {
		isFirstSync, err := s.recordSync(tx, userID, hasSamples)
		if err != nil || len(samplesByID) == 0 {
			return err
		}
		if err := s.storeChangedSamples(tx, userID, samplesByID); err != nil {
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
	return SyncResult{StoredCount: len(samplesByID), SkippedCount: len(samples) - len(samplesByID)}, nil
}

// getAcceptedWindow ends tomorrow, which is already the local day east of Singapore.
func (s *Service) getAcceptedWindow() metric.Window {
	today := s.getToday()
	return metric.Window{Start: today.AddDate(-maximumSampleAgeYears, 0, 0), End: today.AddDate(0, 0, 1)}
}

// selectPlausibleSamples returns samples by id. Of samples with one id, the last wins.
func (s *Service) selectPlausibleSamples(userID uuid.UUID, samples []metric.Sample) map[uuid.UUID]metric.Sample {
	window := s.getAcceptedWindow()
	samplesByID := make(map[uuid.UUID]metric.Sample, len(samples))
	for _, sample := range samples {
		if sample.Key != metric.HRV {
			sample.HRVMethod = ""
		}
		if window.Contains(sample.Date) && metric.GetDefinition(sample.Key).IsPlausible(sample.Value) {
			samplesByID[deriveSampleID(userID, sample)] = sample
		}
	}
	return samplesByID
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
