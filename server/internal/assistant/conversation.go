package assistant

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/assistant/question"
	"terang/server/internal/database"
)

// Page is a run of consecutive messages, oldest first.
type Page struct {
	Messages []Message
	// NextCursor is nil when no earlier message exists.
	NextCursor *uuid.UUID
}

// ListPage returns the latest messages, at most limit, that precede the message with the id cursor.
func (s *Service) ListPage(ctx context.Context, user account.User, cursor *uuid.UUID, limit int) (Page, error) {
	query := s.selectMessages(ctx, user.ID).Limit(limit + 1)
	if cursor != nil {
		cursorQuery := s.selectMessages(ctx, user.ID).Select("sequence_number").Where("id = ?", *cursor)
		query = query.Where("sequence_number < (?)", cursorQuery)
	}
	messages, err := s.loadLatestMessages(query)
	if err != nil {
		return Page{}, err
	}
	page := Page{Messages: messages}
	if len(messages) > limit {
		page = Page{Messages: messages[1:], NextCursor: &messages[1].ID}
	}
	return page, s.markChangedCitations(ctx, user, page.Messages)
}

// ListMessages returns the whole conversation of userID, oldest first.
func (s *Service) ListMessages(ctx context.Context, userID uuid.UUID) ([]Message, error) {
	return s.loadLatestMessages(s.selectMessages(ctx, userID))
}

// ClearConversation deletes every message of userID.
func (s *Service) ClearConversation(ctx context.Context, userID uuid.UUID) error {
	if err := s.selectMessages(ctx, userID).Delete(&messageRecord{}).Error; err != nil {
		return fmt.Errorf("delete messages: %w", err)
	}
	return nil
}

func (s *Service) selectMessages(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&messageRecord{}).Scopes(database.OwnedBy(userID))
}

// loadLatestMessages applies the limit of query from the newest message, and returns them oldest first.
func (s *Service) loadLatestMessages(query *gorm.DB) ([]Message, error) {
	var records []messageRecord
	if err := query.Order("sequence_number DESC").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("select messages: %w", err)
	}
	messages := make([]Message, 0, len(records))
	for _, record := range slices.Backward(records) {
		message, err := s.decryptMessage(record)
		if err != nil {
			return nil, err
		}
		messages = append(messages, message)
	}
	return messages, nil
}

func (s *Service) loadMessage(ctx context.Context, userID, id uuid.UUID) (Message, error) {
	var record messageRecord
	if err := s.selectMessages(ctx, userID).Take(&record, "id = ?", id).Error; err != nil {
		return Message{}, fmt.Errorf("select message %s: %w", id, err)
	}
	return s.decryptMessage(record)
}

func (s *Service) loadPreviousTurn(ctx context.Context, userID uuid.UUID) (*question.Turn, error) {
	messages, err := s.loadLatestMessages(s.selectMessages(ctx, userID).Limit(1))
	if len(messages) == 0 {
		return nil, err
	}
	return messages[0].Turn, nil
}

func (s *Service) decryptMessage(record messageRecord) (Message, error) {
	content, err := s.codec.Decrypt(record.ID, record.Ciphertext)
	return Message{ID: record.ID, CreatedAt: record.CreatedAt.UTC(), Content: content}, err
}

// insertMessages stores all of messages or none, in one statement.
func (s *Service) insertMessages(ctx context.Context, userID uuid.UUID, messages ...Message) error {
	var records []messageRecord
	for _, message := range messages {
		ciphertext, err := s.codec.Encrypt(message.ID, message.Content)
		if err != nil {
			return err
		}
		records = append(records, messageRecord{
			ID: message.ID, UserID: userID, Ciphertext: ciphertext, CreatedAt: message.CreatedAt,
		})
	}
	if err := s.DB.WithContext(ctx).Create(&records).Error; err != nil {
		return fmt.Errorf("insert messages: %w", err)
	}
	return nil
}
