package database_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/test/testdatabase"
)

type echoArgs struct{ Text string }

func (echoArgs) Kind() string { return "echo" }

func createJobs(t *testing.T) (*gorm.DB, *database.Jobs, <-chan string) {
	t.Helper()
	databaseURL := testdatabase.Create(t)
	db := testdatabase.Connect(t, databaseURL)
	jobs, err := database.NewJobs(t.Context(), db, databaseURL, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, jobs.Stop(context.WithoutCancel(t.Context()))) })
	texts := make(chan string, 1)
	database.AddWorker(jobs, river.WorkFunc(func(_ context.Context, job *river.Job[echoArgs]) error {
		texts <- job.Args.Text
		return nil
	}))
	return db, jobs, texts
}

func TestEnqueueRunsJobOnAddedQueueAfterCommit(t *testing.T) {
	db, jobs, texts := createJobs(t)
	require.NoError(t, jobs.AddQueue("echoes", 1))
	require.NoError(t, jobs.Start(t.Context()))

	require.NoError(t, db.Transaction(func(tx *gorm.DB) error {
		return jobs.Enqueue(t.Context(), tx, echoArgs{Text: "committed"}, &river.InsertOpts{Queue: "echoes"})
	}))

	assert.Equal(t, "committed", <-texts)
}

func TestEnqueueLeavesNoJobAfterRollback(t *testing.T) {
	db, jobs, _ := createJobs(t)

	require.Error(t, db.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, jobs.Enqueue(t.Context(), tx, echoArgs{}, nil))
		return errors.New("roll back")
	}))

	var jobCount int64
	require.NoError(t, db.Table("river_job").Count(&jobCount).Error)
	assert.Zero(t, jobCount)
}

func TestEnqueueRequiresTransaction(t *testing.T) {
	db, jobs, _ := createJobs(t)

	assert.ErrorContains(t, jobs.Enqueue(t.Context(), db, echoArgs{}, nil), "not a transaction")
}

type blockingArgs struct{}

func (blockingArgs) Kind() string { return "blocking" }

func TestStopLetsRunningJobFinish(t *testing.T) {
	db, jobs, _ := createJobs(t)
	started, released := make(chan struct{}), make(chan struct{})
	database.AddWorker(jobs, river.WorkFunc(func(ctx context.Context, _ *river.Job[blockingArgs]) error {
		close(started)
		<-released
		return ctx.Err()
	}))
	processContext, terminate := context.WithCancel(t.Context())
	require.NoError(t, jobs.Start(processContext))
	require.NoError(t, db.Transaction(func(tx *gorm.DB) error { return jobs.Enqueue(t.Context(), tx, blockingArgs{}, nil) }))
	<-started

	terminate()
	time.AfterFunc(50*time.Millisecond, func() { close(released) })
	require.NoError(t, jobs.Stop(t.Context()))

	var states []string
	require.NoError(t, db.Table("river_job").Pluck("state", &states).Error)
	assert.Equal(t, []string{"completed"}, states)
}

func TestWorkerWithoutTimeoutGetsDefaultJobTimeout(t *testing.T) {
	db, jobs, _ := createJobs(t)
	deadlines := make(chan time.Time, 1)
	database.AddWorker(jobs, river.WorkFunc(func(ctx context.Context, _ *river.Job[blockingArgs]) error {
		deadline, _ := ctx.Deadline()
		deadlines <- deadline
		return nil
	}))
	require.NoError(t, jobs.Start(t.Context()))
	enqueuedAt := time.Now()

	require.NoError(t, db.Transaction(func(tx *gorm.DB) error { return jobs.Enqueue(t.Context(), tx, blockingArgs{}, nil) }))

	startedAt := (<-deadlines).Add(-database.DefaultJobTimeout)
	assert.WithinRange(t, startedAt, enqueuedAt, time.Now())
}
