package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ErrNotFound reports a row that does not exist or belongs to another user. Take and First return it.
var ErrNotFound = gorm.ErrRecordNotFound

// OwnedBy is the GORM scope that limits a query to the rows of userID.
// Unlike a struct condition, it also applies when userID is the zero value.
func OwnedBy(userID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where(clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "user_id"}, Value: userID})
	}
}

// ForUpdate is the GORM scope that locks the selected rows until the transaction ends.
func ForUpdate(db *gorm.DB) *gorm.DB {
	return db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}

// RequireAffectedRow returns the error of an UPDATE or DELETE, or ErrNotFound if it matched no row.
func RequireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNotFound
	}
	return result.Error
}
