package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
)

const (
	// A session expires only after this long without use, so never in the middle of a shift.
	sessionIdleTimeout = 90 * 24 * time.Hour
	// Renewal is a write, so it happens at most this often.
	sessionRenewalInterval = 24 * time.Hour
	sessionAudience        = "session"
)

// Session says whom a token signs in: a user, a membership, or a user acting in a membership.
type Session struct {
	ID             uuid.UUID
	UserID         *uuid.UUID
	OrganizationID *uuid.UUID
	MembershipID   *uuid.UUID
	ExpiresAt      time.Time
}

// CreateSession stores session with a new ID and expiry inside tx, and returns its token.
func (s *Service) CreateSession(tx *gorm.DB, session Session) (string, error) {
	session.ID = uuid.New()
	session.ExpiresAt = s.now().Add(sessionIdleTimeout)
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	// The token has no expiry of its own: the row decides, so that it can be renewed and revoked.
	return s.signToken(jwt.RegisteredClaims{Subject: session.ID.String(), Audience: jwt.ClaimStrings{sessionAudience}})
}

// With EXISTS instead of ORDER BY, PostgreSQL could scan every sale for an organization that has none.
const principalQuery = `
	SELECT sessions.user_id, sessions.organization_id, sessions.membership_id, sessions.expires_at,
		memberships.role, organizations.cashiers_can_refund, organizations.cashiers_can_discount,
		coalesce(organizations.default_tax_rate, 0) AS default_tax_rate, organizations.tax_included, organizations.currency_exponent,
		(SELECT true FROM sales WHERE organization_id = sessions.organization_id ORDER BY id LIMIT 1) AS is_currency_final,
		(SELECT json_agg(id) FROM stores WHERE organization_id = sessions.organization_id) AS organization_store_ids,
		(SELECT json_agg(json_build_object('id', id, 'name', name, 'timeZone', time_zone) ORDER BY created_at, id)
			FROM stores WHERE organization_id = sessions.organization_id AND (memberships.role = 'owner' OR id = ANY (ARRAY(
				SELECT store_id FROM membership_stores WHERE organization_id = sessions.organization_id AND membership_id = memberships.id
			)))) AS stores
	FROM sessions
	LEFT JOIN memberships ON memberships.organization_id = sessions.organization_id AND memberships.id = sessions.membership_id
	LEFT JOIN organizations ON organizations.id = sessions.organization_id
	WHERE sessions.id = ? AND sessions.expires_at > ? AND (memberships.active AND memberships.status = 'accepted') IS NOT FALSE`

type principalRow struct {
	UserID               uuid.UUID
	OrganizationID       uuid.UUID
	MembershipID         uuid.UUID
	ExpiresAt            time.Time
	Role                 schema.Role
	CurrencyExponent     int
	IsCurrencyFinal      bool
	Policy               access.Policy  `gorm:"embedded"`
	Stores               []access.Store `gorm:"serializer:json"`
	OrganizationStoreIDs []uuid.UUID    `gorm:"serializer:json;column:organization_store_ids"`
}

// Authenticate returns the principal of token and renews its session. It reads the database
// on every call, so sign-out, deactivation and role changes apply at once.
// Error code: invalid_session.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Principal, error) {
	claims, err := s.parseToken(token, sessionAudience)
	if err != nil {
		return access.Principal{}, apperror.Unauthorized("invalid_session", "the session token is missing or invalid")
	}
	sessionID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return access.Principal{}, err
	}

	return LoadPrincipal(s.db.WithContext(ctx), sessionID, s.now())
}

// LoadPrincipal returns the current principal of the session and renews it. Error code: invalid_session.
func LoadPrincipal(db *gorm.DB, sessionID uuid.UUID, now time.Time) (access.Principal, error) {
	var row principalRow
	// Unlike Scan, Find does not format the statement for the logger.
	result := db.Raw(principalQuery, sessionID, now).Find(&row)
	if result.Error != nil {
		return access.Principal{}, result.Error
	}
	if result.RowsAffected == 0 {
		return access.Principal{}, apperror.Unauthorized("invalid_session", "the session has expired or was revoked")
	}

	if renewedExpiry := now.Add(sessionIdleTimeout); renewedExpiry.Sub(row.ExpiresAt) > sessionRenewalInterval {
		if err := db.Model(&Session{ID: sessionID}).Update("expires_at", renewedExpiry).Error; err != nil {
			return access.Principal{}, err
		}
	}
	return access.Principal{
		SessionID:            sessionID,
		UserID:               row.UserID,
		OrganizationID:       row.OrganizationID,
		MembershipID:         row.MembershipID,
		Role:                 row.Role,
		Policy:               row.Policy,
		CurrencyExponent:     row.CurrencyExponent,
		IsCurrencyFinal:      row.IsCurrencyFinal,
		Stores:               row.Stores,
		OrganizationStoreIDs: row.OrganizationStoreIDs,
	}, nil
}

// SignOut revokes the principal's session. Anyone signed in may call it.
func (s *Service) SignOut(ctx context.Context, principal access.Principal) error {
	if err := s.db.WithContext(ctx).Delete(&Session{ID: principal.SessionID}).Error; err != nil {
		return err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: principal.OrganizationID, UserID: principal.UserID})
	return nil
}

// BindSession makes the principal's session act in a membership inside tx.
// The user's sessions that have no membership yet follow it.
func BindSession(tx *gorm.DB, principal access.Principal, organizationID, membershipID uuid.UUID) error {
	return tx.Model(&Session{}).
		Where("user_id = ? AND (id = ? OR membership_id IS NULL)", principal.UserID, principal.SessionID).
		Updates(Session{OrganizationID: &organizationID, MembershipID: &membershipID}).Error
}

// RevokeMembershipSessions deletes the sessions that act in the membership inside tx.
func RevokeMembershipSessions(tx *gorm.DB, organizationID, membershipID uuid.UUID) error {
	return tx.Delete(&Session{}, "organization_id = ? AND membership_id = ?", organizationID, membershipID).Error
}
