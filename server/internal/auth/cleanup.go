package auth

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"terang/server/internal/database"
)

const cleanupInterval = time.Hour

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "delete_expired_credentials" }

// RegisterJobs schedules DeleteExpiredCredentials.
func (s *Service) RegisterJobs() {
	database.AddWorker(s.jobs, river.WorkFunc(func(ctx context.Context, _ *river.Job[cleanupArgs]) error {
		return s.DeleteExpiredCredentials(ctx)
	}))
	s.jobs.AddPeriodicJob(cleanupInterval, cleanupArgs{})
}

// DeleteExpiredCredentials removes the sessions and email codes that no longer have any effect.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	return errors.Join(
		db.Delete(&sessionRecord{}, "last_used_at <= ?", now.Add(-sessionIdleTimeout)).Error,
		db.Delete(&emailCodeRecord{}, "GREATEST(sent_at, last_failed_at) <= ?", now.Add(-lockoutDuration)).Error,
	)
}
