package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"terang/server/internal/apperror"
)

var errEmailUnavailable = apperror.New(apperror.Unavailable, "email_unavailable", "the mail server did not accept the message")

// RequestEmailCode emails a new code, which replaces any earlier one. It behaves the same whether or not
// the address has an account.
func (s *Service) RequestEmailCode(ctx context.Context, email string) error {
	address, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	message, err := composeCodeMessage(address, code)
	if err != nil {
		return err
	}
	// No bcrypt cost protects six digits from an offline search; the pepper does.
	codeHash, err := bcrypt.GenerateFromPassword(s.applyPepper(code), bcrypt.MinCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	// The code is committed first, so that a slow mail server holds no database connection.
	previous, err := s.replaceCode(ctx, address, codeHash)
	if err != nil {
		return err
	}
	ctx = context.WithoutCancel(ctx)
	if err := s.mailer.Send(ctx, message); err != nil {
		return errors.Join(errEmailUnavailable, err, s.restoreCode(ctx, previous, codeHash))
	}
	return nil
}

// VerifyEmailCode exchanges a code for a session, once.
func (s *Service) VerifyEmailCode(ctx context.Context, email, code string) (Session, error) {
	address, err := NormalizeEmail(email)
	if err != nil {
		return Session{}, err
	}
	var session Session
	var mismatchErr error // Kept apart from the transaction's error, because the failure count must commit.
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := s.lockCodeRecord(tx, address)
		if err != nil {
			return err
		}
		if err := record.checkCanVerify(s.clock.Now()); err != nil {
			return err
		}
		if bcrypt.CompareHashAndPassword(record.CodeHash, s.applyPepper(code)) != nil {
			mismatchErr = record.recordFailure(s.clock.Now())
			return tx.Save(&record).Error
		}
		if err := tx.Delete(&record).Error; err != nil {
			return fmt.Errorf("delete email code: %w", err)
		}
		session, err = s.signIn(tx, identity{provider: ProviderEmail, subject: address, email: address})
		return err
	})
	if err != nil {
		return Session{}, err
	}
	return session, mismatchErr
}

func (s *Service) replaceCode(ctx context.Context, address string, codeHash []byte) (previous emailCodeRecord, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := s.lockCodeRecord(tx, address)
		if err != nil {
			return err
		}
		if err := record.checkCanSend(s.clock.Now()); err != nil {
			return err
		}
		previous = record
		record.CodeHash, record.SentAt = codeHash, s.clock.Now()
		return tx.Save(&record).Error
	})
	return previous, err
}

// restoreCode undoes replaceCode, so that an unsent code neither delays a retry nor invalidates the earlier code.
func (s *Service) restoreCode(ctx context.Context, previous emailCodeRecord, unsentCodeHash []byte) error {
	return s.db.WithContext(ctx).Select("code_hash", "sent_at").Where("code_hash = ?", unsentCodeHash).
		Updates(&previous).Error
}

// lockCodeRecord returns the row of address, locked until tx ends. The no-op update locks a row that already exists.
func (s *Service) lockCodeRecord(tx *gorm.DB, address string) (emailCodeRecord, error) {
	record := emailCodeRecord{LookupHash: s.computeIdentityHash(ProviderEmail, address)}
	err := tx.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "lookup_hash"}},
		DoUpdates: clause.AssignmentColumns([]string{"lookup_hash"}),
	}).Create(&record).Error
	if err != nil {
		return emailCodeRecord{}, fmt.Errorf("lock email code: %w", err)
	}
	return record, nil
}

func (s *Service) applyPepper(code string) []byte {
	return s.keyring.ComputeLookupHash("email_code", code)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
