package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/testdatabase"
)

func TestOpenLimitsIdleTransactions(t *testing.T) {
	var timeout string

	require.NoError(t, testdatabase.Open(t).Raw("SHOW idle_in_transaction_session_timeout").Scan(&timeout).Error)

	assert.Equal(t, "1min", timeout)
}
