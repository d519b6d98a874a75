// Package share gives people without an account time-limited, read-only access to chosen reports.
package share

import (
	"time"

	"github.com/google/uuid"
)

// PathPrefix precedes the token in the path of a link.
const PathPrefix = "/s/"

// Status tells whether a link opens.
type Status string

// Values of Status.
const (
	StatusActive  Status = "active"
	StatusExpired Status = "expired"
	StatusRevoked Status = "revoked"
)

// Share is one link.
type Share struct {
	ID, UserID uuid.UUID
	URL        string
	Status     Status
	// ReportIDs omits deleted reports.
	ReportIDs            []uuid.UUID
	CreatedAt, ExpiresAt time.Time
	LastOpenedAt         *time.Time
	Content
}

// Content is the encrypted part of a share.
type Content struct {
	// Token is stored so that the member can copy the link again.
	Token             string `json:"token"`
	IncludesOriginals bool   `json:"includesOriginals,omitempty"`
}

type shareRecord struct {
	ID, UserID            uuid.UUID
	TokenHash, Ciphertext []byte
	IsRevoked             bool
	CreatedAt, ExpiresAt  time.Time
	LastOpenedAt          *time.Time
	Reports               []shareReportRecord `gorm:"foreignKey:ShareID"`
}

func (shareRecord) TableName() string { return "shares" }

type shareReportRecord struct {
	ShareID, ReportID uuid.UUID `gorm:"primaryKey"`
}

func (shareReportRecord) TableName() string { return "share_reports" }

// computeStatus treats the deletion of a share's last report as its revocation.
func (r shareRecord) computeStatus(now time.Time) Status {
	switch {
	case r.IsRevoked || len(r.Reports) == 0:
		return StatusRevoked
	case now.Before(r.ExpiresAt):
		return StatusActive
	default:
		return StatusExpired
	}
}
