-- +goose Up
CREATE TABLE users (
    id         uuid PRIMARY KEY,
    ciphertext bytea       NOT NULL,
    created_at timestamptz NOT NULL,
    -- Set from the deletion request until the purge job removes the row.
    deleted_at timestamptz
);

-- +goose Down
DROP TABLE users;
