package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"terang/server/internal/apperror"
	"terang/server/internal/calendar"
	"terang/server/internal/optional"
)

// DisclaimerVersion is the current version of the disclaimer and consent text.
const DisclaimerVersion = 1

const minBirthYear = 1900

var (
	errInvalidBirthDate = apperror.New(apperror.Unprocessable, "invalid_date",
		"dob must be between 1900-01-01 and today")
	errUnknownDisclaimerVersion = apperror.New(apperror.Invalid, "invalid_request",
		"acceptedDisclaimerVersion is greater than the current version")
)

// Update is a partial change to a profile. A zero field leaves its value unchanged, and null clears it.
type Update struct {
	BirthDate                 nullable.Nullable[time.Time]
	SexAtBirth                *Sex
	HeightCm                  nullable.Nullable[float64]
	AppLock                   *bool
	AcceptedDisclaimerVersion *int
}

// UpdateUser applies update to the user with userID and returns the result.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update Update) (User, error) {
	now := s.clock.Now().UTC()
	if err := update.validate(now); err != nil {
		return User{}, err
	}
	var user User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = s.LockUser(tx, userID); err != nil {
			return err
		}
		update.applyTo(&user.Profile, now)
		ciphertext, err := s.codec.Encrypt(userID, user.Profile)
		if err != nil {
			return err
		}
		return tx.Model(&UserRecord{}).Where("id = ?", userID).Update("ciphertext", ciphertext).Error
	})
	return user, err
}

func (u Update) validate(now time.Time) error {
	birthDate, err := u.BirthDate.Get()
	if err == nil && (birthDate.Year() < minBirthYear || birthDate.After(calendar.ConvertToDate(now))) {
		return errInvalidBirthDate
	}
	if u.AcceptedDisclaimerVersion != nil && *u.AcceptedDisclaimerVersion > DisclaimerVersion {
		return errUnknownDisclaimerVersion
	}
	return nil
}

func (u Update) applyTo(profile *Profile, now time.Time) {
	profile.BirthDate = optional.ResolveField(u.BirthDate, profile.BirthDate)
	profile.HeightCm = optional.ResolveField(u.HeightCm, profile.HeightCm)
	if u.SexAtBirth != nil {
		profile.SexAtBirth = *u.SexAtBirth
	}
	if u.AppLock != nil {
		profile.AppLock = *u.AppLock
	}
	// Repeating a version keeps the time of the original consent.
	if u.AcceptedDisclaimerVersion != nil && *u.AcceptedDisclaimerVersion > profile.AcceptedDisclaimerVersion {
		profile.AcceptedDisclaimerVersion = *u.AcceptedDisclaimerVersion
		profile.DisclaimerAcceptedAt = &now
	}
}
