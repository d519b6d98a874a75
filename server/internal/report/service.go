package report

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/biomarker"
	"terang/server/internal/database"
	"terang/server/internal/document"
	"terang/server/internal/encryption"
	"terang/server/internal/extraction"
	"terang/server/internal/memorybudget"
	"terang/server/internal/storage"
)

// Dependencies are the arguments of NewService. Loading a history uses only DB, Keyring, Catalogue and Logger.
type Dependencies struct {
	DB        *gorm.DB
	Keyring   *encryption.Keyring
	Catalogue *biomarker.Catalogue
	Store     *storage.Store
	Jobs      *database.Jobs
	Reader    *document.Reader
	Clock     clockwork.Clock
	Logger    *slog.Logger
}

// Service creates, extracts, reads, edits and deletes reports.
type Service struct {
	historyCache *historyCache
	db           *gorm.DB
	keyring      *encryption.Keyring
	catalogue    *biomarker.Catalogue
	store        *storage.Store
	jobs         *database.Jobs
	reader       *document.Reader
	extractor    *extraction.Extractor
	clock        clockwork.Clock
	logger       *slog.Logger

	fileMemory *memorybudget.Budget
}

// NewService returns the report service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		historyCache: newHistoryCache(),
		db:           dependencies.DB,
		keyring:      dependencies.Keyring,
		catalogue:    dependencies.Catalogue,
		store:        dependencies.Store,
		jobs:         dependencies.Jobs,
		reader:       dependencies.Reader,
		extractor:    extraction.NewExtractor(dependencies.Catalogue),
		clock:        dependencies.Clock,
		logger:       dependencies.Logger,

		fileMemory: memorybudget.New(maxFileMemoryBytes, maxUserFileMemoryBytes),
	}
}

// LoadPartialHistory is LoadHistory limited to reportIDs. It omits an id that is not one of user's reports.
func (s *Service) LoadPartialHistory(ctx context.Context, user account.User, reportIDs []uuid.UUID) (*History, error) {
	return s.selectHistory(s.db.WithContext(ctx).Where("id IN ?", reportIDs), user)
}

// GetReport returns one of user's reports or drafts.
func (s *Service) GetReport(ctx context.Context, user account.User, reportID uuid.UUID) (*Interpreted, error) {
	report, err := s.selectReport(s.db.WithContext(ctx), user.ID, reportID)
	if err != nil {
		return nil, err
	}
	return InterpretReport(s.catalogue, user, report), nil
}

// LoadReportWithHistory returns one of user's reports or drafts, and the history that gives its changes and warnings.
func (s *Service) LoadReportWithHistory(
	ctx context.Context, user account.User, reportID uuid.UUID,
) (*Interpreted, *History, error) {
	history, err := s.LoadHistory(ctx, user)
	if err != nil {
		return nil, nil, err
	}
	if report, isFound := history.FindReport(reportID); isFound {
		return report, history, nil
	}
	draft, err := s.GetReport(ctx, user, reportID)
	return draft, history, err
}

func (s *Service) selectHistory(query *gorm.DB, user account.User) (*History, error) {
	reports, err := s.selectReports(query.Scopes(database.OwnedBy(user.ID)).Where("status <> ?", StatusUploading))
	if err != nil {
		return nil, err
	}
	return BuildHistory(s.catalogue, user, reports), nil
}
