-- +goose Up
CREATE TABLE reports (
    id           uuid PRIMARY KEY,
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    status       text        NOT NULL CHECK (status IN ('uploading', 'processing', 'ready', 'partial', 'failed')),
    report_date  date,
    -- Outside the ciphertext, so that the files of a report that no longer decrypts can still be deleted.
    directory_id uuid        NOT NULL,
    -- Holds the result rows too: nearly every read needs all of them, and one ciphertext decodes fastest.
    ciphertext   bytea       NOT NULL,
    created_at   timestamptz NOT NULL
);
-- Ciphertext does not compress.
ALTER TABLE reports ALTER COLUMN ciphertext SET STORAGE EXTERNAL;
CREATE INDEX reports_user_id_idx ON reports (user_id);
CREATE INDEX reports_unfinished_idx ON reports (status, created_at) WHERE status IN ('uploading', 'processing');

-- +goose Down
DROP TABLE reports;
