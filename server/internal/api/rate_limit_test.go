package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/app"
	"terang/server/internal/config"
	"terang/server/test/testserver"
)

func startLimitedServer(t *testing.T, limits config.RateLimits, trustedProxies ...string) *testserver.Server {
	t.Helper()
	return testserver.Start(t, func(options *app.Options) {
		options.Config.RateLimits, options.Config.TrustedProxies = limits, trustedProxies
	})
}

func isRateLimited(t *testing.T, client *testserver.Client, method, path string) bool {
	t.Helper()
	return client.Send(t, method, path, nil).StatusCode == http.StatusTooManyRequests
}

func isForwardedSignInLimited(t *testing.T, server *testserver.Server, forwardedFor string) bool {
	t.Helper()
	client := server.NewClient("")
	request := client.NewRequest(t, http.MethodPost, "/auth/email/request", "", nil)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.SendRequest(t, request).StatusCode == http.StatusTooManyRequests
}

func TestSignInRoutesShareOneLimit(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, config.RateLimits{SignInsPerMinute: 2})
	server.SignIn(t, signInEmail)

	for _, path := range []string{"/auth/email/request", "/auth/email/verify", "/auth/apple", "/auth/google"} {
		response := server.NewClient("").Send(t, http.MethodPost, path, nil)
		assert.NotNil(t, response.RequireError(t, http.StatusTooManyRequests, "rate_limited").RetryAfterSeconds)
	}
}

func TestSignInLimitDoesNotBlockSignOut(t *testing.T) {
	t.Parallel()
	member := startLimitedServer(t, config.RateLimits{SignInsPerMinute: 2}).SignIn(t, signInEmail)

	assert.False(t, isRateLimited(t, member, http.MethodPost, "/auth/signout"))
}

func TestSharePageLimitCountsAcrossTokens(t *testing.T) {
	t.Parallel()
	visitor := startLimitedServer(t, config.RateLimits{SharePagesPerMinute: 1}).NewClient("")

	assert.False(t, isRateLimited(t, visitor, http.MethodGet, "/s/first"))
	assert.True(t, isRateLimited(t, visitor, http.MethodGet, "/s/second/files/key"))
}

func TestUploadAndChatLimitsApplyToEachMember(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/reports", "/reports/1/files", "/reports/1/retry", "/chat"} {
		t.Run(path, func(t *testing.T) {
			server := startLimitedServer(t, config.RateLimits{UploadsPerMinute: 1, QuestionsPerMinute: 1})
			member, other := server.SignIn(t, signInEmail), server.SignIn(t, "other@example.com")
			require.False(t, isRateLimited(t, member, http.MethodPost, path))

			assert.True(t, isRateLimited(t, member, http.MethodPost, path))
			assert.False(t, isRateLimited(t, other, http.MethodPost, path))
		})
	}
}

func TestRateLimitIgnoresForwardedForWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, config.RateLimits{SignInsPerMinute: 1})
	require.False(t, isForwardedSignInLimited(t, server, "192.0.2.1"))

	assert.True(t, isForwardedSignInLimited(t, server, "192.0.2.2"))
}

func TestRateLimitCountsAddressThatTrustedProxyAppended(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, config.RateLimits{SignInsPerMinute: 1}, "127.0.0.1")
	require.False(t, isForwardedSignInLimited(t, server, "192.0.2.1"))

	assert.True(t, isForwardedSignInLimited(t, server, "198.51.100.7, 192.0.2.1"))
	assert.False(t, isForwardedSignInLimited(t, server, "192.0.2.2"))
}

func TestRateLimitCountsIPv6PrefixAsOneClient(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, config.RateLimits{SignInsPerMinute: 1}, "127.0.0.1")
	require.False(t, isForwardedSignInLimited(t, server, "2001:db8:0:1::1"))

	assert.True(t, isForwardedSignInLimited(t, server, "2001:db8:0:1::2"))
	assert.False(t, isForwardedSignInLimited(t, server, "2001:db8:0:2::1"))
}
