package share

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"terang/server/internal/account"
	"terang/server/internal/database"
	"terang/server/internal/report"
	"terang/server/internal/report/filename"
)

// errNotShared is indistinguishable, for a recipient, from an unknown token.
var errNotShared = fmt.Errorf("share is inactive or excludes the resource: %w", database.ErrNotFound)

// File is an original as a recipient receives it: unlocked, and with only the chosen pages.
type File struct {
	Name, ContentType string
	Data              []byte
}

// OpenShare returns the active share with token and a history of only its reports, and records the time.
func (s *Service) OpenShare(ctx context.Context, token string) (Share, *report.History, error) {
	share, owner, err := s.authenticateToken(ctx, token)
	if err != nil {
		return Share{}, nil, err
	}
	history, err := s.Reports.LoadPartialHistory(ctx, owner, share.ReportIDs)
	if err != nil {
		return Share{}, nil, err
	}
	err = s.DB.WithContext(ctx).Model(&shareRecord{ID: share.ID}).Update("last_opened_at", s.Clock.Now()).Error
	if err != nil {
		return Share{}, nil, fmt.Errorf("update last_opened_at of share %s: %w", share.ID, err)
	}
	return share, history, nil
}

// ReadPageImage returns a page of a shared report as a JPEG, if the share includes originals.
func (s *Service) ReadPageImage(
	ctx context.Context, token string, reportID uuid.UUID, pageNumber int, size report.PageSize,
) ([]byte, error) {
	shared, err := s.authorizeOriginals(ctx, token, reportID)
	if err != nil {
		return nil, err
	}
	return s.Reports.ReadPageImage(ctx, &shared.Report, pageNumber, size)
}

// ReadFile returns a file of a shared report, if the share includes originals.
func (s *Service) ReadFile(ctx context.Context, token, fileKey string) (File, error) {
	reportID, fileID, err := report.ParseFileKey(fileKey)
	if err != nil {
		return File{}, err
	}
	shared, err := s.authorizeOriginals(ctx, token, reportID)
	if err != nil {
		return File{}, err
	}
	file, isFound := shared.FindFile(fileID)
	if !isFound {
		return File{}, errNotShared
	}
	data, err := s.Reports.ReadViewableFile(ctx, &shared.Report, file)
	if err != nil {
		return File{}, err
	}
	return File{Name: filename.FormatBase(&shared.Report, file) + file.GetExtension(), ContentType: file.ContentType, Data: data}, nil
}

func (s *Service) authenticateToken(ctx context.Context, token string) (Share, account.User, error) {
	share, err := s.loadShare(s.selectShares(ctx).Where("token_hash = ?", s.hashToken(token)))
	if err != nil {
		return Share{}, account.User{}, err
	}
	if share.Status != StatusActive {
		return Share{}, account.User{}, errNotShared
	}
	owner, err := s.Accounts.GetUser(ctx, share.UserID)
	return share, owner, err
}

func (s *Service) authorizeOriginals(ctx context.Context, token string, reportID uuid.UUID) (*report.Interpreted, error) {
	share, owner, err := s.authenticateToken(ctx, token)
	if err != nil {
		return nil, err
	}
	if !share.IncludesOriginals || !slices.Contains(share.ReportIDs, reportID) {
		return nil, errNotShared
	}
	return s.Reports.GetReport(ctx, owner, reportID)
}
