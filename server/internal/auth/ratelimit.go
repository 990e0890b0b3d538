package auth

import (
	"math"
	"net/http"
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
)

type rateLimit struct {
	key      string
	maxCount int
	window   time.Duration
}

// consumeRateLimit counts one request, and returns rate_limited when that exceeds the limit.
func (s *Service) consumeRateLimit(tx *gorm.DB, limit rateLimit) error {
	now := s.now()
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
		database.Args{"key": limit.key, "now": now, "expiresAt": now.Add(limit.window)}).Scan(&counter).Error
	if err != nil {
		return err
	}
	if counter.RequestCount > limit.maxCount {
		return apperror.New(http.StatusTooManyRequests, "rate_limited", "more than %d requests in %s", limit.maxCount, limit.window).
			WithDetail("retryAfterSeconds", int(math.Ceil(counter.ExpiresAt.Sub(now).Seconds())))
	}
	return nil
}
