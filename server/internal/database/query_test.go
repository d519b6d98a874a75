package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/test/testdatabase"
)

type note struct{ UserID uuid.UUID }

func createNotes(t *testing.T, notes ...note) *gorm.DB {
	t.Helper()
	db := testdatabase.Open(t)
	require.NoError(t, db.Exec("CREATE TABLE notes (user_id uuid)").Error)
	require.NoError(t, db.Create(notes).Error)
	return db
}

func TestOwnedBySelectsOnlyRowsOfUser(t *testing.T) {
	owned := note{UserID: uuid.New()}
	db := createNotes(t, owned, note{UserID: uuid.New()})

	var notes []note
	require.NoError(t, db.Scopes(database.OwnedBy(owned.UserID)).Find(&notes).Error)

	assert.Equal(t, []note{owned}, notes)
}

func TestOwnedByZeroIDSelectsNothing(t *testing.T) {
	db := createNotes(t, note{UserID: uuid.New()})

	assert.ErrorIs(t, db.Scopes(database.OwnedBy(uuid.Nil)).Take(&note{}).Error, database.ErrNotFound)
}

func TestRequireAffectedRowReportsUnmatchedDelete(t *testing.T) {
	db := createNotes(t, note{UserID: uuid.New()})

	err := database.RequireAffectedRow(db.Scopes(database.OwnedBy(uuid.New())).Delete(&note{}))

	assert.ErrorIs(t, err, database.ErrNotFound)
}
