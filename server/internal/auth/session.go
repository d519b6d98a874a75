package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/apperror"
	"terang/server/internal/database"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUseResolution bounds how often a session's row is written.
	lastUseResolution = time.Hour
)

// ErrInvalidSession reports a token that is missing, forged, expired or revoked.
var ErrInvalidSession = apperror.New(apperror.Unauthenticated, "unauthorized", "a valid session token is required")

// Session is a signed-in device.
type Session struct {
	ID    uuid.UUID
	Token string
	User  account.User
}

type sessionRecord struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	LastUsedAt time.Time
}

func (sessionRecord) TableName() string { return "sessions" }

// Authenticate returns the session of token with its user, in one query, or ErrInvalidSession.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Session{}, ErrInvalidSession
	}
	var row struct {
		account.UserRecord
		LastUsedAt time.Time
	}
	err = s.db.WithContext(ctx).Table("sessions").
		Select("users.id, users.ciphertext, users.created_at, sessions.last_used_at").
		Joins("JOIN users ON users.id = sessions.user_id AND users.deleted_at IS NULL").
		Take(&row, "sessions.id = ? AND last_used_at > ?", sessionID, s.clock.Now().Add(-sessionIdleTimeout)).Error
	if errors.Is(err, database.ErrNotFound) {
		return Session{}, ErrInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("select session: %w", err)
	}
	if err := s.recordSessionUse(ctx, sessionID, row.LastUsedAt); err != nil {
		return Session{}, fmt.Errorf("update session: %w", err)
	}
	user, err := s.accounts.DecryptUser(row.UserRecord)
	return Session{ID: sessionID, Token: token, User: user}, err
}

// RevokeSession ends the session with sessionID at once.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&sessionRecord{}, "id = ?", sessionID).Error
}

func (s *Service) createSession(tx *gorm.DB, user account.User) (Session, error) {
	record := sessionRecord{ID: uuid.New(), UserID: user.ID, LastUsedAt: s.clock.Now()}
	if err := tx.Create(&record).Error; err != nil {
		return Session{}, fmt.Errorf("insert session: %w", err)
	}
	// The token has no expiry claim, because its row decides how long it is valid.
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:       record.ID.String(),
		Subject:  user.ID.String(),
		IssuedAt: jwt.NewNumericDate(record.LastUsedAt),
	}).SignedString(s.sessionKey)
	return Session{ID: record.ID, Token: token, User: user}, err
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.sessionKey, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithStrictDecoding())
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func (s *Service) recordSessionUse(ctx context.Context, sessionID uuid.UUID, lastUsedAt time.Time) error {
	if s.clock.Since(lastUsedAt) < lastUseResolution {
		return nil
	}
	return s.db.WithContext(ctx).Model(&sessionRecord{}).Where("id = ?", sessionID).
		Update("last_used_at", s.clock.Now()).Error
}
