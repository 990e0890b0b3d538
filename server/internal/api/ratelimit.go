package api

import (
	"net/http"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"tillory/server/internal/apperror"
)

// maxRateLimiterCount bounds memory. An evicted caller starts again with a full bucket.
const maxRateLimiterCount = 100_000

// RateLimit is a token bucket that each instance keeps for one caller. The zero value does not limit.
type RateLimit struct {
	PerSecond float64
	Burst     int
}

// newRateLimiter returns the middleware that limits a signed-in caller by session, and any other by address.
func newRateLimiter(settings Settings) (gin.HandlerFunc, error) {
	limitersByCaller, err := lru.New[string, *rate.Limiter](maxRateLimiterCount)
	if err != nil {
		return nil, err
	}
	return func(c *gin.Context) {
		caller, limit := c.ClientIP(), settings.AddressRateLimit
		if principal, isSignedIn := findPrincipal(c); isSignedIn {
			caller, limit = principal.SessionID.String(), settings.SessionRateLimit
		}
		// A refused health check would remove a healthy instance from the load balancer.
		if limit == (RateLimit{}) || c.FullPath() == "/healthz" {
			return
		}
		limitersByCaller.ContainsOrAdd(caller, rate.NewLimiter(rate.Limit(limit.PerSecond), limit.Burst))
		if limiter, exists := limitersByCaller.Get(caller); exists && !limiter.Allow() {
			c.Header("Retry-After", "1")
			renderError(c, apperror.New(http.StatusTooManyRequests, "rate_limited", "more than %g requests a second", limit.PerSecond).
				WithDetail("retryAfterSeconds", 1))
		}
	}, nil
}
