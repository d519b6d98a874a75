package spark

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/account"
	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/database"
	"terang/server/internal/encryption"
	"terang/server/internal/family"
	"terang/server/internal/report"
	"terang/server/internal/wearable"
)

type sparkRecord struct {
	ID, UserID  uuid.UUID
	IsDismissed bool
	CreatedAt   time.Time
}

func (sparkRecord) TableName() string { return "sparks" }

// Service lists and dismisses Sparks.
type Service struct {
	DB         *gorm.DB
	Keyring    *encryption.Keyring
	Clock      clockwork.Clock
	Catalogue  *biomarker.Catalogue
	Conditions *family.ConditionTable
	Reports    *report.Service
	Family     *family.Service
	Wearables  *wearable.Service
}

// ListSparks returns the current Sparks of user, dismissed ones included, most important first. It
// writes only when it derives a Spark for the first time.
func (s *Service) ListSparks(ctx context.Context, user account.User) ([]Spark, error) {
	profile, err := s.loadProfile(ctx, user)
	if err != nil {
		return nil, err
	}
	var records, newRecords []sparkRecord
	if err := s.DB.WithContext(ctx).Scopes(database.OwnedBy(user.ID)).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("select sparks: %w", err)
	}
	var sparks []Spark
	for _, insight := range DeriveInsights(profile) {
		id := uuid.NewSHA1(user.ID, s.Keyring.ComputeLookupHash("spark", insight.Key))
		record := sparkRecord{ID: id, UserID: user.ID, CreatedAt: s.Clock.Now().Truncate(time.Microsecond)}
		if index := slices.IndexFunc(records, func(stored sparkRecord) bool { return stored.ID == id }); index >= 0 {
			record = records[index]
		} else {
			newRecords = append(newRecords, record)
		}
		sparks = append(sparks, Spark{
			ID: id, IsDismissed: record.IsDismissed, CreatedAt: record.CreatedAt.UTC(), Insight: insight,
		})
	}
	if len(newRecords) > 0 {
		err = s.storeRecords(ctx, user.ID, newRecords, sparks)
	}
	return sparks, err
}

// SetDismissed dismisses or restores the Spark with id. A Spark whose evidence has changed is not found.
func (s *Service) SetDismissed(ctx context.Context, user account.User, id uuid.UUID, isDismissed bool) (Spark, error) {
	sparks, err := s.ListSparks(ctx, user)
	if err != nil {
		return Spark{}, err
	}
	index := slices.IndexFunc(sparks, func(spark Spark) bool { return spark.ID == id })
	if index < 0 {
		return Spark{}, fmt.Errorf("find spark %s: %w", id, database.ErrNotFound)
	}
	query := s.DB.WithContext(ctx).Model(&sparkRecord{ID: id}).Scopes(database.OwnedBy(user.ID))
	if err := database.RequireAffectedRow(query.Update("is_dismissed", isDismissed)); err != nil {
		return Spark{}, fmt.Errorf("update spark %s: %w", id, err)
	}
	sparks[index].IsDismissed = isDismissed
	return sparks[index], nil
}

// storeRecords inserts newRecords and deletes the records that are not among current. It keeps dismissals,
// since a Spark can be absent for a while, as when a row awaits review, and return unchanged.
func (s *Service) storeRecords(ctx context.Context, userID uuid.UUID, newRecords []sparkRecord, current []Spark) error {
	db := s.DB.WithContext(ctx)
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(newRecords).Error; err != nil {
		return fmt.Errorf("insert sparks: %w", err)
	}
	currentIDs := make([]uuid.UUID, len(current))
	for index, spark := range current {
		currentIDs[index] = spark.ID
	}
	query := db.Scopes(database.OwnedBy(userID)).Where("NOT is_dismissed AND id NOT IN ?", currentIDs)
	if err := query.Delete(&sparkRecord{}).Error; err != nil {
		return fmt.Errorf("delete outdated sparks: %w", err)
	}
	return nil
}

func (s *Service) loadProfile(ctx context.Context, user account.User) (Profile, error) {
	history, err := s.Reports.LoadHistory(ctx, user)
	if err != nil {
		return Profile{}, err
	}
	relatives, err := s.Family.ListRelatives(ctx, user.ID)
	if err != nil {
		return Profile{}, err
	}
	patterns, err := s.Wearables.ListPatternResults(ctx, user.ID)
	if err != nil {
		return Profile{}, err
	}
	profile := Profile{
		Catalogue: s.Catalogue, Today: calendar.ConvertToDate(s.Clock.Now()),
		History: history, FamilyLinks: s.Conditions.FindLinks(relatives), Patterns: patterns,
	}
	earlierDate, laterDate, found := FindContextDates(history)
	if !found {
		return profile, nil
	}
	if profile.EarlierContext, err = s.loadContext(ctx, user.ID, earlierDate); len(profile.EarlierContext.Averages) > 0 {
		profile.LaterContext, err = s.loadContext(ctx, user.ID, laterDate)
	}
	return profile, err
}

func (s *Service) loadContext(ctx context.Context, userID uuid.UUID, reportDate time.Time) (ReportContext, error) {
	averages, err := s.Wearables.LoadReportContext(ctx, userID, reportDate, contextMetrics...)
	if err != nil {
		return ReportContext{}, err
	}
	return ReportContext{Date: reportDate, Averages: averages}, nil
}
