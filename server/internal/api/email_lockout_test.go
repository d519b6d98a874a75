package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/testserver"
)

func TestVerifyCodeAcceptsCorrectCodeAfterFourFailures(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)

	submitIncorrectCodes(t, server, code, 4).RequireError(t, http.StatusBadRequest, "code_incorrect")

	submitCode(t, server, code).RequireStatus(t, http.StatusOK)
}

func TestVerifyCodeLocksEmailAfterFiveFailures(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := submitIncorrectCodes(t, server, server.RequestCode(t, signInEmail), 5)

	assert.Equal(t, new(900), response.RequireError(t, http.StatusTooManyRequests, "email_locked").RetryAfterSeconds)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLockedEmailRefusesCorrectCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)
	submitIncorrectCodes(t, server, code, 5)

	submitCode(t, server, code).RequireError(t, http.StatusTooManyRequests, "email_locked")
}

func TestLockoutLastsFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitIncorrectCodes(t, server, server.RequestCode(t, signInEmail), 5)

	server.Clock.Advance(15*time.Minute - time.Second)
	sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusTooManyRequests, "email_locked")

	server.Clock.Advance(time.Second)
	sendCodeRequest(t, server, signInEmail).RequireStatus(t, http.StatusOK)
}

func TestFailureCountRestartsAfterLockout(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitIncorrectCodes(t, server, server.RequestCode(t, signInEmail), 5)
	server.Clock.Advance(15 * time.Minute)

	response := submitIncorrectCodes(t, server, server.RequestCode(t, signInEmail), 4)

	response.RequireError(t, http.StatusBadRequest, "code_incorrect")
}

func TestFailureCountSurvivesResend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitIncorrectCodes(t, server, server.RequestCode(t, signInEmail), 4)
	server.Clock.Advance(time.Minute)

	response := submitIncorrectCodes(t, server, server.RequestCode(t, signInEmail), 1)

	response.RequireError(t, http.StatusTooManyRequests, "email_locked")
}

func TestLockoutSurvivesCleanup(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)
	server.Clock.Advance(9 * time.Minute)
	submitIncorrectCodes(t, server, code, 5)
	server.Clock.Advance(14 * time.Minute)

	require.NoError(t, server.Auth.DeleteExpiredCredentials(t.Context()))

	sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusTooManyRequests, "email_locked")
}

func TestParallelGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	guess := deriveIncorrectCode(server.RequestCode(t, signInEmail))

	statusCounts := testserver.SendInParallel(20, func() testserver.Response { return submitCode(t, server, guess) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 4, http.StatusTooManyRequests: 16}, statusCounts)
	assert.Equal(t, 1, server.CountRows(t, "email_codes", "failure_count = 5"))
}
