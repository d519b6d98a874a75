package wearable

import (
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/metric"
)

// sampleIDPrefixLength is the number of bytes that a sample's id shares with its member's.
const sampleIDPrefixLength = 6

// deriveSampleID starts with the member's id so that one sync touches few pages of the primary key.
func deriveSampleID(userID uuid.UUID, sample metric.Sample) uuid.UUID {
	id := uuid.NewSHA1(userID, fmt.Appendf(nil, "%s/%s/%s", sample.Date.Format(time.DateOnly), sample.Provider, sample.Key))
	copy(id[:], userID[:sampleIDPrefixLength])
	return id
}

// storeChangedSamples skips the samples that are already stored, since the app sends the last 30 days on every
// sync. PostgreSQL cannot compare them, because equal content gives different ciphertexts.
func (s *Service) storeChangedSamples(tx *gorm.DB, userID uuid.UUID, samplesByID map[uuid.UUID]metric.Sample) error {
	window := metric.Window{Start: s.getToday()}
	for _, sample := range samplesByID {
		if sample.Date.Before(window.Start) {
			window.Start = sample.Date
		}
	}
	storedSamples, err := s.loadSamples(tx, userID, SampleFilter{Window: window})
	if err != nil {
		return err
	}
	changedSamples := maps.Clone(samplesByID)
	for _, stored := range storedSamples {
		id := deriveSampleID(userID, stored)
		if received := changedSamples[id]; received.Value == stored.Value && received.HRVMethod == stored.HRVMethod {
			delete(changedSamples, id)
		}
	}
	return s.upsertSamples(tx, userID, changedSamples)
}

// upsertSamples binds one array for each column. GORM's Create would prepare a new statement for each row count.
func (s *Service) upsertSamples(tx *gorm.DB, userID uuid.UUID, samplesByID map[uuid.UUID]metric.Sample) error {
	var (
		ids             [][16]byte
		dates           []time.Time
		providers, keys []string
		ciphertexts     [][]byte
	)
	for id, sample := range samplesByID {
		ciphertext, err := s.sampleCodec.Encrypt(id, sampleContent{Value: sample.Value, HRVMethod: sample.HRVMethod})
		if err != nil {
			return err
		}
		ids, dates, ciphertexts = append(ids, id), append(dates, sample.Date), append(ciphertexts, ciphertext)
		providers, keys = append(providers, string(sample.Provider)), append(keys, string(sample.Key))
	}
	_, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, `
		INSERT INTO daily_metrics (user_id, id, date, provider, metric, ciphertext)
		SELECT $1, * FROM unnest($2::uuid[], $3::date[], $4::text[], $5::text[], $6::bytea[]) AS sample (id, date)
		ORDER BY date
		ON CONFLICT (id) DO UPDATE SET ciphertext = excluded.ciphertext`,
		userID, ids, dates, providers, keys, ciphertexts)
	return err
}
