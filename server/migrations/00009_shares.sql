-- +goose Up
CREATE TABLE shares (
    id             uuid PRIMARY KEY,
    user_id        uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    -- An HMAC of the token. The token itself is inside the ciphertext.
    token_hash     bytea       NOT NULL UNIQUE,
    ciphertext     bytea       NOT NULL,
    is_revoked     boolean     NOT NULL,
    expires_at     timestamptz NOT NULL,
    last_opened_at timestamptz,
    created_at     timestamptz NOT NULL
);
CREATE INDEX shares_user_id_idx ON shares (user_id);

-- Deleting a report removes it from every share, even if a repeated request later reuses its id.
CREATE TABLE share_reports (
    share_id  uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    PRIMARY KEY (share_id, report_id)
);
CREATE INDEX share_reports_report_id_idx ON share_reports (report_id);

-- +goose Down
DROP TABLE share_reports, shares;
