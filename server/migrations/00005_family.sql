-- +goose Up
CREATE TABLE family_members (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    ciphertext bytea       NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX family_members_user_id_idx ON family_members (user_id);

-- +goose Down
DROP TABLE family_members;
