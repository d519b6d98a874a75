package memorybudget

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const maxTotalBytes, maxUserBytes = 100, 60

var firstUserID, secondUserID = uuid.New(), uuid.New()

// runWithReservation runs test in virtual time, on a budget of which the first user holds 50 bytes.
func runWithReservation(t *testing.T, test func(t *testing.T, budget *Budget, release func())) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		budget := New(maxTotalBytes, maxUserBytes)
		release, err := budget.Reserve(t.Context(), firstUserID, 50)
		require.NoError(t, err)
		test(t, budget, release)
	})
}

func canReserve(t *testing.T, budget *Budget, userID uuid.UUID, byteCount int64) bool {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	release, err := budget.Reserve(ctx, userID, byteCount)
	if err == nil {
		release()
	}
	return err == nil
}

func TestReserveStopsAtUserLimit(t *testing.T) {
	runWithReservation(t, func(t *testing.T, budget *Budget, _ func()) {
		assert.False(t, canReserve(t, budget, firstUserID, 11))
		assert.True(t, canReserve(t, budget, firstUserID, 10))
	})
}

func TestReserveStopsAtTotalLimit(t *testing.T) {
	runWithReservation(t, func(t *testing.T, budget *Budget, _ func()) {
		assert.False(t, canReserve(t, budget, secondUserID, 51))
		assert.True(t, canReserve(t, budget, secondUserID, 50))
	})
}

func TestReserveWaitsForRelease(t *testing.T) {
	runWithReservation(t, func(t *testing.T, budget *Budget, release func()) {
		time.AfterFunc(time.Second, release)

		assert.True(t, canReserve(t, budget, firstUserID, maxUserBytes))
	})
}

func TestUserOverLimitDoesNotDelayAnotherUser(t *testing.T) {
	runWithReservation(t, func(t *testing.T, budget *Budget, _ func()) {
		go func() { _, _ = budget.Reserve(t.Context(), firstUserID, 50) }()
		synctest.Wait()

		assert.True(t, canReserve(t, budget, secondUserID, 50))
	})
}

func TestBudgetKeepsNoQuotaWithoutReservation(t *testing.T) {
	runWithReservation(t, func(t *testing.T, budget *Budget, release func()) {
		require.False(t, canReserve(t, budget, firstUserID, 11))
		require.False(t, canReserve(t, budget, secondUserID, 51))

		release()

		assert.Empty(t, budget.quotasByUserID)
	})
}
