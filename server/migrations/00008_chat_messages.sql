-- +goose Up
CREATE TABLE chat_messages (
    id              uuid PRIMARY KEY,
    user_id         uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    sequence_number bigint      NOT NULL GENERATED ALWAYS AS IDENTITY,
    ciphertext      bytea       NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX chat_messages_user_id_sequence_number_idx ON chat_messages (user_id, sequence_number);

-- +goose Down
DROP TABLE chat_messages;
