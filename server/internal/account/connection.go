package account

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/database"
	"tillory/server/internal/job"
	"tillory/server/internal/money"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

type connectionRequest struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	BusinessName     string
	StoreName        string
	City             string
	Note             string
	Currency         string
	CurrencyExponent int
	TimeZone         string
	Status           schema.ConnectionRequestStatus
	RejectReason     string
	CreatedAt        time.Time
}

func (r connectionRequest) toSchema() schema.ConnectionRequest {
	return schema.ConnectionRequest{
		ID:           r.ID,
		BusinessName: r.BusinessName,
		StoreName:    r.StoreName,
		City:         r.City,
		Note:         r.Note,
		Currency:     r.Currency,
		TimeZone:     r.TimeZone,
		Status:       r.Status,
		RejectReason: r.RejectReason,
		CreatedAt:    r.CreatedAt,
	}
}

// CreateConnectionRequest stores a pending request, which the operator decides in the database.
// Anyone signed in by phone may call it.
// Error codes: invalid_currency, invalid_time_zone, request_pending.
func (s *Service) CreateConnectionRequest(ctx context.Context, principal access.Principal, input schema.ConnectionRequestInput) (schema.ConnectionRequest, error) {
	if err := principal.RequireUser(); err != nil {
		return schema.ConnectionRequest{}, err
	}
	exponent, err := money.GetCurrencyExponent(input.Currency)
	if err != nil {
		return schema.ConnectionRequest{}, err
	}
	if err := store.CheckTimeZone(input.TimeZone); err != nil {
		return schema.ConnectionRequest{}, err
	}

	request := connectionRequest{
		ID:               uuid.New(),
		UserID:           principal.UserID,
		BusinessName:     strings.TrimSpace(input.BusinessName),
		StoreName:        strings.TrimSpace(input.StoreName),
		City:             strings.TrimSpace(input.City),
		Note:             strings.TrimSpace(input.Note),
		Currency:         input.Currency,
		CurrencyExponent: exponent,
		TimeZone:         input.TimeZone,
		Status:           schema.ConnectionRequestStatusPending,
		CreatedAt:        s.now(),
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&request).Error; err != nil {
			return err
		}
		return job.Schedule(tx, job.NewOperatorMail(request.ID))
	})
	if database.IsViolation(err, "connection_requests_pending_key") {
		return schema.ConnectionRequest{}, apperror.Conflict("request_pending", "the user already has a pending request")
	}
	return request.toSchema(), err
}

func findLatestConnectionRequest(db *gorm.DB, userID uuid.UUID) (*schema.ConnectionRequest, error) {
	var requests []connectionRequest
	err := db.Where("user_id = ?", userID).Order("status = 'pending' DESC, created_at DESC").Limit(1).Find(&requests).Error
	if err != nil || len(requests) == 0 {
		return nil, err
	}
	return new(requests[0].toSchema()), nil
}
