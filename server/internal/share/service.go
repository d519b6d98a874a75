package share

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/database"
	"terang/server/internal/encryption"
	"terang/server/internal/report"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	DB       *gorm.DB
	Keyring  *encryption.Keyring
	Clock    clockwork.Clock
	Accounts *account.Service
	Reports  *report.Service
	// PublicURL is the origin of every link.
	PublicURL string
}

// Service creates, lists, opens and revokes shares.
type Service struct {
	Dependencies
	codec encryption.Codec[Content]
}

// Creation describes a new share.
type Creation struct {
	RequestID         *uuid.UUID
	ReportIDs         []uuid.UUID
	ExpiresInDays     int
	IncludesOriginals bool
}

// NewService returns the share service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		codec:        encryption.NewCodec[Content](dependencies.Keyring, shareRecord{}.TableName()),
	}
}

// CreateShare returns a new link. A repeated RequestID returns the first request's link.
func (s *Service) CreateShare(ctx context.Context, user account.User, creation Creation) (Share, error) {
	reports, err := s.resolveReports(ctx, user, creation.ReportIDs)
	if err != nil {
		return Share{}, err
	}
	content := Content{Token: rand.Text(), IncludesOriginals: creation.IncludesOriginals}
	now := s.Clock.Now()
	record := shareRecord{
		ID:        database.DeriveID(user.ID, creation.RequestID),
		UserID:    user.ID,
		TokenHash: s.hashToken(content.Token),
		CreatedAt: now,
		ExpiresAt: now.Add(time.Duration(creation.ExpiresInDays) * 24 * time.Hour),
		Reports:   reports,
	}
	if record.Ciphertext, err = s.codec.Encrypt(record.ID, content); err != nil {
		return Share{}, err
	}
	switch err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return tx.Create(&record).Error }); {
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		return Share{}, fmt.Errorf("a report was deleted concurrently: %w", database.ErrNotFound)
	case err != nil && !errors.Is(err, gorm.ErrDuplicatedKey):
		return Share{}, fmt.Errorf("insert share: %w", err)
	}
	return s.loadShare(s.selectShares(ctx).Scopes(database.OwnedBy(user.ID)).Where("id = ?", record.ID))
}

// ListShares returns the shares of userID in every status, newest first.
func (s *Service) ListShares(ctx context.Context, userID uuid.UUID) ([]Share, error) {
	var records []shareRecord
	err := s.selectShares(ctx).Scopes(database.OwnedBy(userID)).Order("created_at DESC, id").Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("select shares: %w", err)
	}
	shares := make([]Share, len(records))
	for index, record := range records {
		if shares[index], err = s.decryptShare(record); err != nil {
			return nil, err
		}
	}
	return shares, nil
}

// RevokeShare ends access through the share with id. Repeating it succeeds.
func (s *Service) RevokeShare(ctx context.Context, userID, id uuid.UUID) error {
	result := s.DB.WithContext(ctx).Model(&shareRecord{}).Scopes(database.OwnedBy(userID)).
		Where("id = ?", id).Update("is_revoked", true)
	if err := database.RequireAffectedRow(result); err != nil {
		return fmt.Errorf("revoke share %s: %w", id, err)
	}
	return nil
}

// DeleteUserShares removes every share of userID in tx, the transaction that deletes the account.
func DeleteUserShares(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Scopes(database.OwnedBy(userID)).Delete(&shareRecord{}).Error; err != nil {
		return fmt.Errorf("delete shares of user %s: %w", userID, err)
	}
	return nil
}

// resolveReports removes repeated ids, and fails if an id is a draft or is not one of user's reports.
func (s *Service) resolveReports(ctx context.Context, user account.User, reportIDs []uuid.UUID) ([]shareReportRecord, error) {
	history, err := s.Reports.LoadPartialHistory(ctx, user, reportIDs)
	if err != nil {
		return nil, err
	}
	for _, reportID := range reportIDs {
		if _, isFound := history.FindReport(reportID); !isFound {
			return nil, fmt.Errorf("find report %s: %w", reportID, database.ErrNotFound)
		}
	}
	records := make([]shareReportRecord, len(history.Reports))
	for index, shared := range history.Reports {
		records[index].ReportID = shared.ID
	}
	return records, nil
}

func (s *Service) hashToken(token string) []byte {
	return s.Keyring.ComputeLookupHash("share_token", token)
}

func (s *Service) selectShares(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Preload("Reports", func(db *gorm.DB) *gorm.DB { return db.Order("report_id") })
}

func (s *Service) loadShare(query *gorm.DB) (Share, error) {
	var record shareRecord
	if err := query.Take(&record).Error; err != nil {
		return Share{}, fmt.Errorf("select share: %w", err)
	}
	return s.decryptShare(record)
}

func (s *Service) decryptShare(record shareRecord) (Share, error) {
	content, err := s.codec.Decrypt(record.ID, record.Ciphertext)
	if err != nil {
		return Share{}, err
	}
	share := Share{
		ID:        record.ID,
		UserID:    record.UserID,
		URL:       s.PublicURL + PathPrefix + content.Token,
		Status:    record.computeStatus(s.Clock.Now()),
		ReportIDs: make([]uuid.UUID, len(record.Reports)),
		CreatedAt: record.CreatedAt.UTC(),
		ExpiresAt: record.ExpiresAt.UTC(),
		Content:   content,
	}
	for index, shared := range record.Reports {
		share.ReportIDs[index] = shared.ReportID
	}
	if record.LastOpenedAt != nil {
		share.LastOpenedAt = new(record.LastOpenedAt.UTC())
	}
	return share, nil
}
