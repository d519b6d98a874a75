package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/test/testdatabase"
)

func selectTableNames(t *testing.T, db *gorm.DB, query string) (tableNames []string) {
	t.Helper()
	require.NoError(t, db.Raw(query).Scan(&tableNames).Error)
	require.NotEmpty(t, tableNames)
	return tableNames
}

func TestMigrateIsSafeWhenProcessesStartTogether(t *testing.T) {
	databaseURL := testdatabase.CreateEmpty(t)
	var processes errgroup.Group
	for range 3 {
		pool, err := testdatabase.Connect(t, databaseURL).DB()
		require.NoError(t, err)
		processes.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, processes.Wait())

	tableNames, err := testdatabase.Connect(t, databaseURL).Migrator().GetTables()
	require.NoError(t, err)
	assert.Subset(t, tableNames, []string{"river_job", "users"})
}

// Account deletion purges by deleting the user's row alone.
func TestEveryMemberTableCascadesFromUsers(t *testing.T) {
	db := testdatabase.Open(t)

	memberTables := selectTableNames(t, db, `SELECT tablename FROM pg_tables WHERE schemaname = current_schema()
		AND tablename !~ '^(river|goose)_' AND tablename NOT IN ('users', 'email_codes')`)
	cascadingTables := selectTableNames(t, db, `WITH RECURSIVE cascading (table_id) AS (
			SELECT conrelid FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype = 'c'
			UNION
			SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id WHERE confdeltype = 'c'
		) SELECT table_id::regclass::text FROM cascading`)

	assert.ElementsMatch(t, memberTables, cascadingTables)
}

// Key rotation pages through an encrypted table by id.
func TestEveryEncryptedTableHasUniqueID(t *testing.T) {
	db := testdatabase.Open(t)

	encryptedTables := selectTableNames(t, db, `SELECT table_name FROM information_schema.columns
		WHERE column_name = 'ciphertext'`)
	tablesWithUniqueID := selectTableNames(t, db, `SELECT conrelid::regclass::text FROM pg_constraint
		WHERE pg_get_constraintdef(oid) IN ('PRIMARY KEY (id)', 'UNIQUE (id)')`)

	assert.Subset(t, tablesWithUniqueID, encryptedTables)
}
