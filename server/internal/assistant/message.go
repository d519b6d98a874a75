// Package assistant stores the conversation and gathers the records that its answers need.
package assistant

import (
	"time"

	"github.com/google/uuid"

	"terang/server/internal/assistant/answer"
)

// Role is the author of a message.
type Role string

// Values of Role.
const (
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
)

// Content is the encrypted part of a message. A member's message has only Role and Text.
type Content struct {
	Role Role `json:"role"`
	answer.Answer
}

// Message is one entry of the conversation.
type Message struct {
	ID        uuid.UUID
	CreatedAt time.Time
	Content
	// CitationStates holds, by ref, the state of each citation whose record changed after the answer.
	CitationStates map[string]CitationState
}

type messageRecord struct {
	ID, UserID uuid.UUID
	// SequenceNumber orders messages, since a question and its answer share CreatedAt.
	SequenceNumber int64 `gorm:"->"`
	Ciphertext     []byte
	CreatedAt      time.Time
}

func (messageRecord) TableName() string { return "chat_messages" }
