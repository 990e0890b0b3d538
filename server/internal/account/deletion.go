package account

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/auth"
	"tillory/server/internal/event"
	"tillory/server/internal/product"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
	"tillory/server/internal/team"
)

type userOrganization struct {
	ID      uuid.UUID
	Name    string
	IsOwned bool
}

// DeleteAccount deletes the user and the organizations that they own, and anonymizes their other
// memberships. Anyone signed in by phone may call it. Error code: owns_organization.
func (s *Service) DeleteAccount(ctx context.Context, principal access.Principal, input schema.AccountDeletion) error {
	if err := principal.RequireUser(); err != nil {
		return err
	}
	var organizations []userOrganization
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, principal.UserID)
		if err != nil {
			return err
		}
		if organizations, err = lockUserOrganizations(tx, user); err != nil {
			return err
		}
		if err := deleteOwnedOrganizations(tx, organizations, input.DeleteOrganizations); err != nil {
			return err
		}
		if err := team.AnonymizeMemberships(tx, user); err != nil {
			return err
		}
		return auth.DeleteUser(tx, user)
	})
	if err != nil {
		return err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, UserID: principal.UserID})
	for _, organization := range organizations {
		s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: organization.ID})
		if !organization.IsOwned {
			continue
		}
		// The account is deleted and the caller cannot retry, so a failure is left to the operator.
		if err := product.RemoveOrganizationPhotos(s.photoDirectory, organization.ID); err != nil {
			slog.ErrorContext(ctx, "remove photos of deleted organization", "organization_id", organization.ID, "error", err)
		}
	}
	return nil
}

// lockUserOrganizations returns the organizations in which user is a member or invited.
// It reads them again once they are locked, because ownership may have been transferred meanwhile.
func lockUserOrganizations(tx *gorm.DB, user schema.User) ([]userOrganization, error) {
	organizations, err := listUserOrganizations(tx, user)
	if err != nil {
		return nil, err
	}
	for _, organization := range organizations {
		if err := store.LockOrganization(tx, organization.ID); err != nil {
			return nil, err
		}
	}
	return listUserOrganizations(tx, user)
}

func listUserOrganizations(db *gorm.DB, user schema.User) ([]userOrganization, error) {
	var organizations []userOrganization
	err := db.Raw(`
		SELECT organizations.id, organizations.name, memberships.role = 'owner' AS is_owned
		FROM memberships JOIN organizations ON organizations.id = memberships.organization_id
		WHERE memberships.user_id = ? OR memberships.phone = ? ORDER BY organizations.id`,
		user.ID, user.Phone).Scan(&organizations).Error
	return organizations, err
}

func deleteOwnedOrganizations(tx *gorm.DB, organizations []userOrganization, isConfirmed bool) error {
	var ids []uuid.UUID
	var names []string
	for _, organization := range organizations {
		if organization.IsOwned {
			ids, names = append(ids, organization.ID), append(names, organization.Name)
		}
	}
	if len(ids) > 0 && !isConfirmed {
		return apperror.Conflict("owns_organization", "the user owns %d organizations, and deleteOrganizations is false", len(ids)).
			WithDetail("organizationNames", names)
	}
	for _, id := range ids {
		if err := store.DeleteOrganization(tx, id); err != nil {
			return err
		}
	}
	return nil
}
