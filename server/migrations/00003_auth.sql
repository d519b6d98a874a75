-- +goose Up
CREATE TABLE identities (
    -- HMAC of the provider and its subject; the subject of the email provider is the address.
    lookup_hash bytea PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX identities_user_id_idx ON identities (user_id);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_last_used_at_idx ON sessions (last_used_at);

CREATE TABLE email_codes (
    -- The lookup hash of the address's identity, which may not exist yet.
    lookup_hash    bytea PRIMARY KEY,
    code_hash      bytea,
    sent_at        timestamptz NOT NULL,
    failure_count  integer     NOT NULL,
    last_failed_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE email_codes, sessions, identities;
