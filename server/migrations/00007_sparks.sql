-- +goose Up
-- A Spark's text is derived on every read, so only its state is stored.
CREATE TABLE sparks (
    -- An HMAC of the member and the Spark's evidence.
    id           uuid PRIMARY KEY,
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    is_dismissed boolean     NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX sparks_user_id_idx ON sparks (user_id);

-- +goose Down
DROP TABLE sparks;
