package account

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/auth"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
	"tillory/server/internal/team"
)

// GetMe returns everything that the app needs to know about the principal. Anyone signed in may call it.
func (s *Service) GetMe(ctx context.Context, principal access.Principal) (schema.Me, error) {
	db := s.db.WithContext(ctx)
	me := schema.Me{
		Permissions: access.ListPermissions(principal.Role, principal.Policy),
		Memberships: []schema.MembershipSummary{},
		Invitations: []schema.Invitation{},
		Stores:      []schema.Store{},
	}
	if principal.UserID != uuid.Nil {
		if err := loadUser(db, principal.UserID, &me); err != nil {
			return me, err
		}
	}
	if principal.MembershipID != uuid.Nil {
		if err := loadOrganization(db, principal, &me); err != nil {
			return me, err
		}
	}
	return me, nil
}

// reloadMe is GetMe after an operation that changed the session's membership or role.
func (s *Service) reloadMe(ctx context.Context, sessionID uuid.UUID) (schema.Me, error) {
	principal, err := auth.LoadPrincipal(s.db.WithContext(ctx), sessionID, s.now())
	if err != nil {
		return schema.Me{}, err
	}
	return s.GetMe(ctx, principal)
}

func loadUser(db *gorm.DB, userID uuid.UUID, me *schema.Me) error {
	user, err := auth.GetUser(db, userID)
	if err != nil {
		return err
	}
	me.User = &user
	if me.Memberships, err = team.ListUserMemberships(db, userID); err != nil {
		return err
	}
	if me.Invitations, err = team.ListInvitations(db, user.Phone); err != nil {
		return err
	}
	me.ConnectionRequest, err = findLatestConnectionRequest(db, userID)
	return err
}

func loadOrganization(db *gorm.DB, principal access.Principal, me *schema.Me) error {
	membership, err := team.GetOwnMembership(db, principal)
	if err != nil {
		return err
	}
	organization, err := store.GetOrganization(db, principal.OrganizationID)
	if err != nil {
		return err
	}
	me.Membership, me.Organization = &membership, &organization
	me.Stores, err = store.ListStores(db, principal)
	return err
}

// UpdateUser renames the principal's user. Anyone signed in by phone may call it.
func (s *Service) UpdateUser(ctx context.Context, principal access.Principal, input schema.UserUpdate) (schema.Me, error) {
	if err := principal.RequireUser(); err != nil {
		return schema.Me{}, err
	}
	displayName := strings.TrimSpace(input.DisplayName)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := auth.RenameUser(tx, principal.UserID, displayName); err != nil {
			return err
		}
		return team.RenameUserMemberships(tx, principal.UserID, displayName)
	})
	if err != nil {
		return schema.Me{}, err
	}
	return s.GetMe(ctx, principal)
}
