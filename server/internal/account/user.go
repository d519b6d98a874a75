// Package account stores users and their personal details.
package account

import (
	"time"

	"github.com/google/uuid"
)

// Sex is the sex at birth, which selects default reference ranges.
type Sex string

// The values of Sex.
const (
	SexFemale      Sex = "female"
	SexMale        Sex = "male"
	SexUnspecified Sex = "unspecified"
)

// User is a member's account.
type User struct {
	ID        uuid.UUID
	CreatedAt time.Time
	Profile
}

// Profile is the encrypted content of a user's row.
type Profile struct {
	// AuthID is "<provider>:<subject>" of the identity that created the account.
	AuthID string `json:"authId"`
	// Email is empty if the identity provider gave no verified address.
	Email string `json:"email,omitempty"`
	// BirthDate is at UTC midnight.
	BirthDate  *time.Time `json:"birthDate,omitempty"`
	SexAtBirth Sex        `json:"sexAtBirth"`
	HeightCm   *float64   `json:"heightCm,omitempty"`
	AppLock    bool       `json:"appLock,omitempty"`
	// AcceptedDisclaimerVersion is 0 until onboarding ends.
	AcceptedDisclaimerVersion int        `json:"acceptedDisclaimerVersion,omitempty"`
	DisclaimerAcceptedAt      *time.Time `json:"disclaimerAcceptedAt,omitempty"`
}

// UserRecord is a row of the users table.
type UserRecord struct {
	ID         uuid.UUID
	Ciphertext []byte
	CreatedAt  time.Time
}

// TableName implements GORM's schema.Tabler.
func (UserRecord) TableName() string { return "users" }
