// Package testdatabase gives each test a PostgreSQL database of its own, on the server that DATABASE_URL names.
package testdatabase

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/migrations"
)

const (
	defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	// MaxConnections keeps parallel tests within PostgreSQL's default limit of 100 connections.
	MaxConnections = 6
)

// Open returns a connection pool to a new, migrated database.
func Open(tb testing.TB) *gorm.DB {
	tb.Helper()
	return Connect(tb, Create(tb))
}

// Connect returns a connection pool to databaseURL that closes when the test ends.
func Connect(tb testing.TB, databaseURL string) *gorm.DB {
	tb.Helper()
	db, err := database.Open(tb.Context(), databaseURL, MaxConnections)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, database.Close(db)) })
	return db
}

// Create returns the URL of a new, migrated database, which is dropped if the test passes.
func Create(tb testing.TB) string {
	tb.Helper()
	return createDatabase(tb, migrator{})
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(tb testing.TB) string {
	tb.Helper()
	return createDatabase(tb, pgtestdb.NoopMigrator{})
}

func createDatabase(tb testing.TB, migrator pgtestdb.Migrator) string {
	tb.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(tb, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		// The database that DATABASE_URL names exists only after the development server's first start.
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
