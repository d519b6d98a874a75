-- +goose Up
CREATE TABLE wearable_connections (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider     text NOT NULL,
    status       text NOT NULL,
    last_sync_at timestamptz,
    UNIQUE (user_id, provider)
);

CREATE TABLE daily_metrics (
    -- Derived from user_id, date, provider and metric, which are therefore unique together.
    id         uuid PRIMARY KEY,
    user_id    uuid  NOT NULL REFERENCES users ON DELETE CASCADE,
    date       date  NOT NULL,
    provider   text  NOT NULL,
    metric     text  NOT NULL,
    ciphertext bytea NOT NULL
);
CREATE INDEX daily_metrics_user_id_date_idx ON daily_metrics (user_id, date);
CREATE INDEX daily_metrics_source_idx ON daily_metrics (user_id, provider, metric);

-- A member's latest weekly evaluation of the pattern comparisons.
CREATE TABLE pattern_evaluations (
    id           uuid PRIMARY KEY,
    user_id      uuid  NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    evaluated_on date  NOT NULL,
    ciphertext   bytea NOT NULL
);

-- +goose Down
DROP TABLE pattern_evaluations, daily_metrics, wearable_connections;
