package testserver

import (
	"io/fs"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	waitTimeout      = 2 * time.Minute
	waitPollInterval = 10 * time.Millisecond
)

// WaitUntil polls condition, on the test's goroutine, until it is true.
func WaitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(waitPollInterval) {
		require.True(tb, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// CountRows returns the number of rows in tableName that match the SQL condition.
func (s *Server) CountRows(tb testing.TB, tableName, condition string, arguments ...any) int {
	tb.Helper()
	var rowCount int64
	require.NoError(tb, s.DB.Table(tableName).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// DumpTables returns the rows of every table as text, by table name. Printable bytes of a bytea stay readable.
func (s *Server) DumpTables(tb testing.TB) map[string]string {
	tb.Helper()
	tableNames, err := s.DB.Migrator().GetTables()
	require.NoError(tb, err)
	dumps := map[string]string{}
	require.NoError(tb, s.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(tb, tx.Exec("SET LOCAL bytea_output = 'escape'").Error)
		for _, tableName := range tableNames {
			var rows []string
			require.NoError(tb, tx.Raw("SELECT dumped::text FROM ? AS dumped", clause.Table{Name: tableName}).Scan(&rows).Error)
			dumps[tableName] = strings.Join(rows, "\n")
		}
		return nil
	}))
	return dumps
}

// ReadStoredFiles returns the bytes on disk of every stored file, by key.
func (s *Server) ReadStoredFiles(tb testing.TB) map[string][]byte {
	tb.Helper()
	root, files := os.DirFS(s.StorageDirectory), map[string][]byte{}
	require.NoError(tb, fs.WalkDir(root, ".", func(key string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			files[key], err = fs.ReadFile(root, key)
		}
		if os.IsNotExist(err) {
			return nil // A job deleted it during the walk.
		}
		return err
	}))
	return files
}
