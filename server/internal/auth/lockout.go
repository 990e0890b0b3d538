package auth

import (
	"context"
	"math"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
)

// lockRule locks a counter for duration once it has maxFailures within duration.
type lockRule struct {
	maxFailures int
	duration    time.Duration
}

var (
	shortLockRule = lockRule{maxFailures: 5, duration: 15 * time.Minute}
	dailyLockRule = lockRule{maxFailures: 20, duration: 24 * time.Hour}
)

const (
	// The oldest failure behind a daily lock precedes the end of that lock by up to two days.
	pinAttemptRetention = 48 * time.Hour

	pendingAttemptPollInterval = 100 * time.Millisecond
	maxPendingAttemptPolls     = 100
)

// pinCounter identifies the attempts that count together. A nil deviceID is the store code's shared counter.
type pinCounter struct {
	storeCode string
	deviceID  uuid.UUID
}

type pinAttempt struct {
	ID          uuid.UUID
	StoreCode   string
	DeviceID    uuid.UUID
	IsPending   bool
	AttemptedAt time.Time
	ExpiresAt   time.Time
}

type lockState struct {
	attemptsLeft int
	// retryAfter is zero unless the counter is locked.
	retryAfter time.Duration
}

// computeLockState applies the counter's rules to attempts, which are sorted newest first.
// A locked counter stores no attempts, so only the newest attempt can have started a lock.
func (c pinCounter) computeLockState(attempts []pinAttempt, now time.Time) lockState {
	rules := []lockRule{shortLockRule}
	if c.deviceID == uuid.Nil {
		rules = append(rules, dailyLockRule)
	}
	state := lockState{attemptsLeft: shortLockRule.maxFailures}
	if len(attempts) == 0 {
		return state
	}
	newestTime := attempts[0].AttemptedAt
	for _, rule := range rules {
		state.attemptsLeft = min(state.attemptsLeft, rule.maxFailures-countAttemptsAfter(attempts, now.Add(-rule.duration)))
		if countAttemptsAfter(attempts, newestTime.Add(-rule.duration)) >= rule.maxFailures {
			state.retryAfter = max(state.retryAfter, newestTime.Add(rule.duration).Sub(now))
		}
	}
	return state
}

func countAttemptsAfter(attempts []pinAttempt, start time.Time) int {
	attemptCount := 0
	for _, attempt := range attempts {
		if attempt.AttemptedAt.After(start) {
			attemptCount++
		}
	}
	return attemptCount
}

// reservation is the result of reserveAttempt.
type reservation struct {
	// attempt is nil when the counter is locked.
	attempt *pinAttempt
	// state includes attempt, so it is the state that a wrong PIN leaves.
	state              lockState
	hasPendingAttempts bool
}

// beginAttempt counts an attempt before its PIN is compared. Error code: locked.
// A lock that rests on pending attempts disappears if one of them succeeds, so it waits for those.
func (s *Service) beginAttempt(ctx context.Context, counter pinCounter) (reservation, error) {
	for pollCount := 0; ; pollCount++ {
		reserved, err := s.reserveAttempt(ctx, counter)
		if err != nil || reserved.attempt != nil {
			return reserved, err
		}
		if !reserved.hasPendingAttempts || pollCount == maxPendingAttemptPolls {
			return reserved, apperror.New(http.StatusLocked, "locked", "too many wrong PINs").
				WithDetail("retryAfterSeconds", roundUpToSeconds(reserved.state.retryAfter))
		}
		time.Sleep(pendingAttemptPollInterval)
	}
}

func (s *Service) reserveAttempt(ctx context.Context, counter pinCounter) (reserved reservation, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// An advisory lock, because a counter without attempts has no row to lock.
		err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", counter.storeCode+counter.deviceID.String()).Error
		if err != nil {
			return err
		}
		var attempts []pinAttempt
		err = tx.Where("store_code = ? AND device_id = ?", counter.storeCode, counter.deviceID).
			Order("attempted_at DESC").Limit(dailyLockRule.maxFailures).Find(&attempts).Error
		if err != nil {
			return err
		}

		now := s.now()
		reserved.state = counter.computeLockState(attempts, now)
		if reserved.state.retryAfter > 0 {
			reserved.hasPendingAttempts = slices.ContainsFunc(attempts, func(attempt pinAttempt) bool { return attempt.IsPending })
			return nil
		}
		attempt := pinAttempt{
			ID: uuid.New(), StoreCode: counter.storeCode, DeviceID: counter.deviceID,
			IsPending: true, AttemptedAt: now, ExpiresAt: now.Add(pinAttemptRetention),
		}
		reserved.attempt = &attempt
		reserved.state = counter.computeLockState(slices.Insert(attempts, 0, attempt), now)
		return tx.Create(&attempt).Error
	})
	return reserved, err
}

// failAttempt keeps the reserved attempt as a failure and returns invalid_pin.
func failAttempt(db *gorm.DB, reserved reservation) error {
	if err := db.Model(reserved.attempt).Update("is_pending", false).Error; err != nil {
		return err
	}
	refusal := apperror.Unauthorized("invalid_pin", "storeCode or pin is wrong").
		WithDetail("attemptsLeft", reserved.state.attemptsLeft)
	if reserved.state.retryAfter > 0 {
		return refusal.WithDetail("retryAfterSeconds", roundUpToSeconds(reserved.state.retryAfter))
	}
	return refusal
}

func roundUpToSeconds(duration time.Duration) int {
	return int(math.Ceil(duration.Seconds()))
}
