package wearable

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/calendar"
	"terang/server/internal/database"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
)

// evaluationIntervalDays limits repeated testing: every evaluation is another chance of a false pattern.
const evaluationIntervalDays = 7

type evaluationRecord struct {
	ID, UserID  uuid.UUID
	EvaluatedOn time.Time
	Ciphertext  []byte
}

func (evaluationRecord) TableName() string { return "pattern_evaluations" }

type storedResult struct {
	Predictor  metric.Key     `json:"predictor"`
	Outcome    metric.Key     `json:"outcome"`
	Status     pattern.Status `json:"status"`
	Matching   pattern.Group  `json:"matching"`
	Other      pattern.Group  `json:"other"`
	LatestDate time.Time      `json:"latestDate"`
}

// ListPatternResults returns this week's result of every comparison, or none before the first sync.
// When a week has passed without a sync, it evaluates as of the scheduled date and stores nothing.
func (s *Service) ListPatternResults(ctx context.Context, userID uuid.UUID) ([]pattern.Result, error) {
	db := s.db.WithContext(ctx)
	results, ageDays, err := s.loadEvaluation(db, userID)
	if err != nil || ageDays < evaluationIntervalDays {
		return results, err
	}
	return s.evaluatePatterns(db, userID, s.getToday().AddDate(0, 0, -ageDays%evaluationIntervalDays))
}

// storeEvaluationIfDue also evaluates again on the day of the last evaluation, whose data may arrive
// in several requests, and while no comparison has had enough days to be tested.
func (s *Service) storeEvaluationIfDue(tx *gorm.DB, userID uuid.UUID) error {
	results, ageDays, err := s.loadEvaluation(tx, userID)
	if err != nil {
		return err
	}
	wasTested := slices.ContainsFunc(results, func(result pattern.Result) bool { return result.Status != pattern.StatusTooFewDays })
	if wasTested && ageDays > 0 && ageDays < evaluationIntervalDays {
		return nil
	}
	return s.storeEvaluation(tx, userID)
}

func (s *Service) storeEvaluation(tx *gorm.DB, userID uuid.UUID) error {
	record := evaluationRecord{ID: userID, UserID: userID, EvaluatedOn: s.getToday()}
	results, err := s.evaluatePatterns(tx, userID, record.EvaluatedOn)
	if err != nil {
		return err
	}
	content := make([]storedResult, len(results))
	for index, result := range results {
		content[index] = storedResult{
			Predictor: result.Comparison.Predictor, Outcome: result.Comparison.Outcome,
			Status: result.Status, Matching: result.Matching, Other: result.Other, LatestDate: result.LatestDate,
		}
	}
	if record.Ciphertext, err = s.evaluationCodec.Encrypt(record.ID, content); err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&record).Error
}

func (s *Service) evaluatePatterns(db *gorm.DB, userID uuid.UUID, date time.Time) ([]pattern.Result, error) {
	samples, err := s.loadSamples(db, userID, SampleFilter{Window: metric.NewWindow(date, metric.HistoryDays)})
	if err != nil {
		return nil, err
	}
	return pattern.EvaluateComparisons(samples, date), nil
}

// loadEvaluation returns no results and an age of 0 when userID has no evaluation.
func (s *Service) loadEvaluation(db *gorm.DB, userID uuid.UUID) (results []pattern.Result, ageDays int, err error) {
	var record evaluationRecord
	if err := db.Scopes(database.OwnedBy(userID)).Take(&record).Error; errors.Is(err, database.ErrNotFound) {
		return nil, 0, nil
	} else if err != nil {
		return nil, 0, fmt.Errorf("select pattern evaluation: %w", err)
	}
	content, err := s.evaluationCodec.Decrypt(record.ID, record.Ciphertext)
	if err != nil {
		return nil, 0, err
	}
	for _, stored := range content {
		if comparison, found := pattern.FindComparison(stored.Predictor, stored.Outcome); found {
			results = append(results, pattern.Result{
				Comparison: comparison, Status: stored.Status,
				Matching: stored.Matching, Other: stored.Other, LatestDate: stored.LatestDate,
			})
		}
	}
	return results, calendar.CountDays(record.EvaluatedOn, s.getToday()), nil
}
