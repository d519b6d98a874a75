package api

import (
	"net/http"
	"net/netip"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/ulule/limiter/v3"
	"github.com/ulule/limiter/v3/drivers/store/memory"

	"terang/server/internal/apperror"
	"terang/server/internal/config"
)

// ipv6SubscriberPrefixBits is the smallest network that one subscriber controls.
const ipv6SubscriberPrefixBits = 64

var errRateLimited = apperror.New(apperror.RateLimited, "rate_limited", "too many requests")

func limitClientAddresses(limits config.RateLimits) gin.HandlersChain {
	isSignIn := matchPostRoutes("/auth/email/request", "/auth/email/verify", "/auth/apple", "/auth/google")
	return gin.HandlersChain{
		limitRate(limits.SignInsPerMinute, isSignIn, getClientNetwork),
		limitRate(limits.SharePagesPerMinute, isSharePage, getClientNetwork),
	}
}

func limitUsers(limits config.RateLimits) gin.HandlersChain {
	getUserID := func(c *gin.Context) string { return getUser(c).ID.String() }
	return gin.HandlersChain{
		limitRate(limits.UploadsPerMinute, matchPostRoutes("/reports", uploadRoute, "/reports/:id/retry"), getUserID),
		limitRate(limits.QuestionsPerMinute, matchPostRoutes("/chat"), getUserID),
	}
}

// limitRate allows each key requestsPerMinute of the requests for which isLimited is true.
func limitRate(requestsPerMinute uint, isLimited func(*gin.Context) bool, getKey func(*gin.Context) string) gin.HandlerFunc {
	counter := limiter.New(memory.NewStore(), limiter.Rate{Period: time.Minute, Limit: int64(requestsPerMinute)})
	return func(c *gin.Context) {
		if requestsPerMinute == 0 || !isLimited(c) {
			return
		}
		state, err := counter.Get(c.Request.Context(), getKey(c))
		if err != nil {
			writeError(c, err)
		} else if state.Reached {
			// Reset is rounded down to a second.
			writeError(c, errRateLimited.WithRetryAfter(time.Until(time.Unix(state.Reset+1, 0))))
		}
	}
}

func matchPostRoutes(routes ...string) func(*gin.Context) bool {
	return func(c *gin.Context) bool {
		return c.Request.Method == http.MethodPost && slices.Contains(routes, c.FullPath())
	}
}

// getClientNetwork returns the client's IPv4 address or IPv6 prefix. Gin reads X-Forwarded-For from the right,
// and only as far as the trusted proxies go.
func getClientNetwork(c *gin.Context) string {
	address, _ := netip.ParseAddr(c.ClientIP())
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return address.String()
}
