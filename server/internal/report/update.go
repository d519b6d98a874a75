package report

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Update changes a report. A nil field is unchanged.
type Update struct {
	Title           *string
	Type            *Type
	Date            *time.Time
	DismissWarnings *bool
}

// UpdateReport applies update to a report or draft.
func (s *Service) UpdateReport(ctx context.Context, userID, reportID uuid.UUID, update Update) error {
	if update.Title != nil && normalizeSpaces(*update.Title) == "" {
		return ErrBlankTitle
	}
	if update.Date != nil && !isValidReportDate(*update.Date, s.getToday()) {
		return ErrInvalidDate
	}
	_, err := s.modifyReport(ctx, userID, reportID, func(_ *gorm.DB, report *Report) error {
		report.applyUpdate(update)
		return nil
	})
	return err
}

func (r *Report) applyUpdate(update Update) {
	if update.Type != nil {
		if r.Title == r.Type.GetName() {
			r.Title = update.Type.GetName()
		}
		r.Type = *update.Type
	}
	if update.Title != nil {
		r.Title = normalizeSpaces(*update.Title)
	}
	if update.Date != nil {
		r.Date, r.Dates.IsChosen = update.Date, true
		r.Dates.IsSettled = r.Status != StatusUploading
	}
	if update.DismissWarnings != nil {
		r.AreWarningsDismissed = *update.DismissWarnings
	}
}
