package assistant

import (
	"context"
	"errors"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/apperror"
	"terang/server/internal/assistant/answer"
	"terang/server/internal/assistant/question"
	"terang/server/internal/calendar"
	"terang/server/internal/database"
	"terang/server/internal/encryption"
	"terang/server/internal/family"
	"terang/server/internal/report"
	"terang/server/internal/wearable"
)

// ErrBlankQuestion refuses a question that has only white space.
var ErrBlankQuestion = apperror.New(apperror.Invalid, "invalid_request", "text is blank")

// Dependencies are the arguments of NewService.
type Dependencies struct {
	DB        *gorm.DB
	Keyring   *encryption.Keyring
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Responder *answer.Responder
	Reports   *report.Service
	Family    *family.Service
	Wearables *wearable.Service
}

// Service answers questions and stores the conversation.
type Service struct {
	Dependencies
	codec encryption.Codec[Content]
}

// NewService returns the assistant service.
func NewService(dependencies Dependencies) *Service {
	codec := encryption.NewCodec[Content](dependencies.Keyring, messageRecord{}.TableName())
	return &Service{Dependencies: dependencies, codec: codec}
}

// AskQuestion stores text with its answer and returns the answer. A repeated requestID returns the
// first request's answer.
func (s *Service) AskQuestion(ctx context.Context, user account.User, requestID *uuid.UUID, text string) (Message, error) {
	if text = strings.TrimSpace(text); text == "" {
		return Message{}, ErrBlankQuestion
	}
	now := s.Clock.Now()
	composed, err := s.Responder.AnswerQuestion(answer.Request{
		Text:             text,
		Today:            calendar.ConvertToDate(now),
		LoadPreviousTurn: func() (*question.Turn, error) { return s.loadPreviousTurn(ctx, user.ID) },
		LoadRecords:      func(parsed question.Question) (answer.Records, error) { return s.loadRecords(ctx, user, parsed) },
	})
	if err != nil {
		return Message{}, err
	}

	asked := Message{ID: uuid.New(), CreatedAt: now, Content: Content{RoleUser, answer.Answer{Text: text}}}
	reply := Message{ID: database.DeriveID(user.ID, requestID), CreatedAt: now, Content: Content{RoleAssistant, composed}}
	err = s.insertMessages(ctx, user.ID, asked, reply)
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return s.loadMessage(ctx, user.ID, reply.ID)
	case err != nil && reply.Kind == answer.KindUrgentCare:
		// Advice to seek urgent care matters more than a complete history.
		s.Logger.ErrorContext(ctx, "urgent reply was sent but not stored", "error", err)
		return reply, nil
	default:
		return reply, err
	}
}

// SuggestQuestions returns questions that the records of user can answer, or none without records.
func (s *Service) SuggestQuestions(ctx context.Context, user account.User) ([]string, error) {
	records, err := s.loadRecords(ctx, user, question.Question{})
	if err != nil {
		return nil, err
	}
	return s.Responder.SuggestQuestions(records), nil
}
