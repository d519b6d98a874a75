package wearable

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/internal/metric"
)

type sampleRecord struct {
	ID, UserID uuid.UUID
	Date       time.Time
	Provider   metric.Provider
	Metric     metric.Key
	Ciphertext []byte
}

func (sampleRecord) TableName() string { return "daily_metrics" }

type sampleContent struct {
	Value     float64          `json:"value"`
	HRVMethod metric.HRVMethod `json:"hrvMethod,omitempty"`
}

// SampleFilter selects samples. A zero field does not restrict them.
type SampleFilter struct {
	Keys []metric.Key
	metric.Window
}

// ListSamples returns the samples of userID from every provider, oldest first.
func (s *Service) ListSamples(ctx context.Context, userID uuid.UUID, filter SampleFilter) ([]metric.Sample, error) {
	return s.loadSamples(s.db.WithContext(ctx), userID, filter)
}

// LoadRecentSeries returns the last metric.HistoryDays of each metric, and their window. The window
// ends today in Singapore or, for a member further east who has synced it, tomorrow.
func (s *Service) LoadRecentSeries(ctx context.Context, userID uuid.UUID) (metric.SeriesSet, metric.Window, error) {
	window := metric.NewWindow(s.getToday(), metric.HistoryDays)
	samples, err := s.ListSamples(ctx, userID, SampleFilter{
		Window: metric.Window{Start: window.Start, End: s.getAcceptedWindow().End},
	})
	if len(samples) > 0 && samples[len(samples)-1].Date.After(window.End) {
		window = metric.NewWindow(samples[len(samples)-1].Date, metric.HistoryDays)
	}
	return metric.BuildCurrentSeries(samples, window), window, err
}

// LoadReportContext returns the averages of the days before reportDate, for keys or, without any, for
// every metric.
func (s *Service) LoadReportContext(ctx context.Context, userID uuid.UUID, reportDate time.Time, keys ...metric.Key) ([]metric.Average, error) {
	samples, err := s.ListSamples(ctx, userID, SampleFilter{Keys: keys, Window: metric.NewContextWindow(reportDate)})
	return metric.ComputeReportContext(samples, reportDate), err
}

// loadSamples scans rows itself, since GORM's reflection would cost more than decrypting them.
func (s *Service) loadSamples(db *gorm.DB, userID uuid.UUID, filter SampleFilter) ([]metric.Sample, error) {
	rows, err := db.Model(&sampleRecord{}).Scopes(database.OwnedBy(userID), filter.apply).
		Select("id, date, provider, metric, ciphertext").Order(`date, provider COLLATE "C", metric COLLATE "C"`).Rows()
	if err != nil {
		return nil, fmt.Errorf("select samples: %w", err)
	}
	defer rows.Close()
	var (
		samples       []metric.Sample
		id            uuid.UUID
		date          time.Time
		provider, key string
		ciphertext    sql.RawBytes
	)
	for rows.Next() {
		if err := rows.Scan(&id, &date, &provider, &key, &ciphertext); err != nil {
			return nil, fmt.Errorf("scan sample: %w", err)
		}
		content, err := s.sampleCodec.Decrypt(id, ciphertext)
		if err != nil {
			return nil, err
		}
		samples = append(samples, metric.Sample{
			Date: date, Provider: metric.Provider(provider), Key: metric.Key(key),
			Value: content.Value, HRVMethod: content.HRVMethod,
		})
	}
	return samples, rows.Err()
}

func (f SampleFilter) apply(db *gorm.DB) *gorm.DB {
	if len(f.Keys) > 0 {
		db = db.Where("metric IN ?", f.Keys)
	}
	if !f.Start.IsZero() {
		db = db.Where("date >= ?", f.Start)
	}
	if !f.End.IsZero() {
		db = db.Where("date <= ?", f.End)
	}
	return db
}
