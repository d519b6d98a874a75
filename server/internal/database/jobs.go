package database

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gorm.io/gorm"
)

const (
	// DefaultJobTimeout cancels an attempt whose worker sets no timeout. Every 30 seconds, River also retries the
	// attempts that are past their timeout and still marked as running, which recovers the jobs of a killed process.
	DefaultJobTimeout = 3 * time.Minute
	// MinJobTimeout is the least running time after which River does so.
	MinJobTimeout = 10 * time.Second

	defaultQueueWorkerCount = 4
	// River drops the notification of a job inserted within the cooldown of another; the poll then finds it.
	jobFetchCooldown     = 2 * time.Millisecond
	jobFetchPollInterval = 500 * time.Millisecond
	// jobDrainTimeout is how long Stop lets running jobs finish before it cancels their contexts.
	jobDrainTimeout = 20 * time.Second
	// completedJobRetention is short because job arguments hold the ids of members, who may delete their accounts.
	completedJobRetention = time.Minute
)

// Jobs enqueues and runs background jobs. Features register their workers, queues and periodic jobs before Start.
// A process that never calls Start can still enqueue.
type Jobs struct {
	client       *river.Client[*sql.Tx]
	workers      *river.Workers
	listenerPool *pgxpool.Pool
}

// NewJobs returns a job client on db. It opens one more connection to databaseURL, for LISTEN, once started.
func NewJobs(ctx context.Context, db *gorm.DB, databaseURL string, logger *slog.Logger) (*Jobs, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	listenerPool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("create job listener pool: %w", err)
	}
	workers := river.NewWorkers()
	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(pool, listenerPool), &river.Config{
		Workers:                     workers,
		Queues:                      map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: defaultQueueWorkerCount}},
		FetchCooldown:               jobFetchCooldown,
		FetchPollInterval:           jobFetchPollInterval,
		JobTimeout:                  MinJobTimeout,
		RescueStuckJobsAfter:        MinJobTimeout,
		SoftStopTimeout:             jobDrainTimeout,
		CompletedJobRetentionPeriod: completedJobRetention,
		Logger:                      logger,
	})
	if err != nil {
		listenerPool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &Jobs{client: client, workers: workers, listenerPool: listenerPool}, nil
}

// AddWorker registers the worker of the job kind Args.
func AddWorker[Args river.JobArgs](jobs *Jobs, worker river.Worker[Args]) {
	river.AddWorker(jobs.workers, defaultTimeoutWorker[Args]{worker})
}

// defaultTimeoutWorker applies DefaultJobTimeout. River's own default may not exceed RescueStuckJobsAfter.
type defaultTimeoutWorker[Args river.JobArgs] struct{ river.Worker[Args] }

func (w defaultTimeoutWorker[Args]) Timeout(job *river.Job[Args]) time.Duration {
	return cmp.Or(w.Worker.Timeout(job), DefaultJobTimeout)
}

// AddQueue registers a queue that runs at most workerCount jobs at once in this process.
func (j *Jobs) AddQueue(name string, workerCount int) error {
	return j.client.Queues().Add(name, river.QueueConfig{MaxWorkers: workerCount})
}

// AddPeriodicJob makes the elected leader enqueue args on election and then every interval.
func (j *Jobs) AddPeriodicJob(interval time.Duration, args river.JobArgs) {
	j.client.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// Enqueue inserts a job that runs only if the transaction tx commits. options may be nil.
func (j *Jobs) Enqueue(ctx context.Context, tx *gorm.DB, args river.JobArgs, options *river.InsertOpts) error {
	sqlTx, isTransaction := tx.Statement.ConnPool.(*sql.Tx)
	if !isTransaction {
		return fmt.Errorf("enqueue %s job: tx is not a transaction", args.Kind())
	}
	if _, err := j.client.InsertTx(ctx, sqlTx, args, options); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// Start runs jobs in the background until Stop.
func (j *Jobs) Start(ctx context.Context) error {
	return j.client.Start(context.WithoutCancel(ctx))
}

// Stop drains the running jobs and releases the listener. A job that it has to cancel is retried later.
func (j *Jobs) Stop(ctx context.Context) error {
	defer j.listenerPool.Close()
	return j.client.Stop(ctx)
}
