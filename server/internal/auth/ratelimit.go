package auth

import (
	"net/http"
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
)

// RateLimit allows MaxCount requests for Key in each Window.
type RateLimit struct {
	Key      string
	MaxCount int
	Window   time.Duration
}

// ConsumeRateLimit counts one request, and returns rate_limited when that exceeds the limit.
func ConsumeRateLimit(tx *gorm.DB, limit RateLimit, now time.Time) error {
	var counter struct {
		RequestCount int
		ExpiresAt    time.Time
	}
	err := tx.Raw(`
		INSERT INTO rate_limits AS stored (key, request_count, expires_at) VALUES (@key, 1, @expiresAt)
		ON CONFLICT (key) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at > @now THEN stored.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING request_count, expires_at`,
		database.Args{"key": limit.Key, "now": now, "expiresAt": now.Add(limit.Window)}).Scan(&counter).Error
	if err != nil {
		return err
	}
	if counter.RequestCount > limit.MaxCount {
		return apperror.New(http.StatusTooManyRequests, "rate_limited", "more than %d requests in %s", limit.MaxCount, limit.Window).
			WithDetail("retryAfterSeconds", roundUpToSeconds(counter.ExpiresAt.Sub(now)))
	}
	return nil
}
