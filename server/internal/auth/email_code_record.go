package auth

import (
	"time"

	"terang/server/internal/apperror"
)

const (
	// ResendDelay is the least time between two codes for one address.
	ResendDelay = 60 * time.Second

	codeLifetime    = 10 * time.Minute
	maxFailureCount = 5
	// lockoutDuration exceeds codeLifetime, so a code never outlives the lockout that it caused.
	lockoutDuration = 15 * time.Minute
)

var (
	errResendTooSoon = apperror.New(apperror.RateLimited, "resend_too_soon", "a code was sent less than 60 seconds ago")
	errEmailLocked   = apperror.New(apperror.RateLimited, "email_locked", "email is locked after 5 incorrect codes")
	errCodeExpired   = apperror.New(apperror.Invalid, "code_expired", "email has no unused code from the last 10 minutes")
	errCodeIncorrect = apperror.New(apperror.Invalid, "code_incorrect", "code is not the latest one sent to email")
)

// emailCodeRecord is the sign-in state of one address. Failures count across resends.
type emailCodeRecord struct {
	LookupHash   []byte `gorm:"primaryKey"`
	CodeHash     []byte
	SentAt       time.Time
	FailureCount int
	LastFailedAt time.Time
}

func (*emailCodeRecord) TableName() string { return "email_codes" }

func (r *emailCodeRecord) checkCanSend(now time.Time) error {
	if err := r.checkUnlocked(now); err != nil {
		return err
	}
	if delay := r.SentAt.Add(ResendDelay).Sub(now); delay > 0 {
		return errResendTooSoon.WithRetryAfter(delay)
	}
	return nil
}

func (r *emailCodeRecord) checkCanVerify(now time.Time) error {
	if err := r.checkUnlocked(now); err != nil {
		return err
	}
	if now.Sub(r.SentAt) >= codeLifetime {
		return errCodeExpired
	}
	return nil
}

func (r *emailCodeRecord) checkUnlocked(now time.Time) error {
	if delay := r.LastFailedAt.Add(lockoutDuration).Sub(now); delay > 0 && r.FailureCount >= maxFailureCount {
		return errEmailLocked.WithRetryAfter(delay)
	}
	return nil
}

// recordFailure counts an incorrect code and returns the error to answer it with.
func (r *emailCodeRecord) recordFailure(now time.Time) error {
	if now.Sub(r.LastFailedAt) >= lockoutDuration {
		r.FailureCount = 0
	}
	r.FailureCount++
	r.LastFailedAt = now
	if err := r.checkUnlocked(now); err != nil {
		return err
	}
	return errCodeIncorrect
}
