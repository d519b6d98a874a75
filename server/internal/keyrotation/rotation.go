// Package keyrotation re-encrypts every row and file under the primary key, so that older keys can be retired.
package keyrotation

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/encryption"
	"terang/server/internal/storage"
)

const rowBatchSize = 1000

// Summary counts what one run re-encrypted, and what it could not decrypt.
type Summary struct {
	RowCount           int
	FileCount          int
	UndecryptableCount int
}

// Rotation is the input of Run.
type Rotation struct {
	DB      *gorm.DB
	Store   *storage.Store
	Keyring *encryption.Keyring
	Logger  *slog.Logger
}

type encryptedRow struct {
	ID         uuid.UUID
	Ciphertext []byte
}

// Run re-encrypts each table that has a ciphertext column, then each file. It is safe beside a live server and
// after an interruption. It logs and skips whatever it cannot decrypt, and then ends with an error.
func (r Rotation) Run(ctx context.Context) (Summary, error) {
	var summary Summary
	var tableNames []string
	err := r.DB.WithContext(ctx).Raw(`SELECT table_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND column_name = 'ciphertext' ORDER BY 1`).Scan(&tableNames).Error
	if err != nil {
		return summary, fmt.Errorf("list encrypted tables: %w", err)
	}
	for _, tableName := range tableNames {
		if err := r.rotateTable(ctx, tableName, &summary); err != nil {
			return summary, fmt.Errorf("rotate table %s: %w", tableName, err)
		}
	}
	if err := r.Store.VisitFiles(ctx, func(key string) error { return r.rotateFile(ctx, key, &summary) }); err != nil {
		return summary, err
	}
	if summary.UndecryptableCount > 0 {
		return summary, fmt.Errorf("%d rows or files could not be decrypted", summary.UndecryptableCount)
	}
	return summary, nil
}

func (r Rotation) rotateTable(ctx context.Context, tableName string, summary *Summary) error {
	var rows []encryptedRow
	return r.DB.WithContext(ctx).Table(tableName).FindInBatches(&rows, rowBatchSize, func(*gorm.DB, int) error {
		for _, row := range rows {
			if err := r.rotateRow(ctx, tableName, row, summary); err != nil {
				return err
			}
		}
		return nil
	}).Error
}

func (r Rotation) rotateRow(ctx context.Context, tableName string, row encryptedRow, summary *Summary) error {
	if row.Ciphertext == nil || r.Keyring.UsesPrimaryKey(row.Ciphertext) {
		return nil
	}
	ciphertext, err := r.Keyring.ReencryptRow(tableName, row.ID, row.Ciphertext)
	if err != nil {
		return r.skipUndecryptable(ctx, err, summary)
	}
	// Matching the old ciphertext keeps an edit that the server made since the row was read.
	result := r.DB.WithContext(ctx).Table(tableName).
		Where("id = ? AND ciphertext = ?", row.ID, row.Ciphertext).Update("ciphertext", ciphertext)
	summary.RowCount += int(result.RowsAffected)
	return result.Error
}

func (r Rotation) rotateFile(ctx context.Context, key string, summary *Summary) error {
	isRewritten, err := r.Store.ReencryptFile(ctx, key)
	if err != nil {
		return r.skipUndecryptable(ctx, err, summary)
	}
	if isRewritten {
		summary.FileCount++
	}
	return nil
}

func (r Rotation) skipUndecryptable(ctx context.Context, err error, summary *Summary) error {
	if !errors.Is(err, encryption.ErrInvalidCiphertext) {
		return err
	}
	r.Logger.ErrorContext(ctx, "skipped ciphertext", slog.String("error", err.Error()))
	summary.UndecryptableCount++
	return nil
}
