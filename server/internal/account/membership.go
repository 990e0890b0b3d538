package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/auth"
	"tillory/server/internal/event"
	"tillory/server/internal/schema"
	"tillory/server/internal/team"
)

// SelectMembership switches the principal's session to another of the user's memberships.
// Anyone signed in by phone may call it. Error code: not_found.
func (s *Service) SelectMembership(ctx context.Context, principal access.Principal, membershipID uuid.UUID) (schema.Me, error) {
	if err := principal.RequireUser(); err != nil {
		return schema.Me{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		organizationID, err := team.LockUserMembership(tx, principal.UserID, membershipID)
		if err != nil {
			return err
		}
		return auth.BindSession(tx, principal, organizationID, membershipID)
	})
	if err != nil {
		return schema.Me{}, err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, UserID: principal.UserID})
	return s.reloadMe(ctx, principal.SessionID)
}

// RespondToInvitation accepts or declines an invitation to the user's phone. Accepting switches
// the session to the new membership. Anyone signed in by phone may call it. Error code: not_found.
func (s *Service) RespondToInvitation(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.InvitationResponse) (schema.Me, error) {
	if err := principal.RequireUser(); err != nil {
		return schema.Me{}, err
	}
	var organizationID uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, principal.UserID)
		if err != nil {
			return err
		}
		organizationID, err = team.AnswerInvitation(tx, user, id, input.Accepted)
		if err != nil || !input.Accepted {
			return err
		}
		return auth.BindSession(tx, principal, organizationID, id)
	})
	if err != nil {
		return schema.Me{}, err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, UserID: principal.UserID})
	s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: organizationID})
	return s.reloadMe(ctx, principal.SessionID)
}

// TransferOwnership makes another member the owner, and the principal a manager of every store.
// It needs manageOrganization. Error codes: not_found, invalid_successor.
func (s *Service) TransferOwnership(ctx context.Context, principal access.Principal, successorID uuid.UUID) (schema.Me, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return team.TransferOwnership(tx, principal, successorID)
	})
	if err != nil {
		return schema.Me{}, err
	}
	s.events.Publish(event.Event{Topic: event.TopicAccount, OrganizationID: principal.OrganizationID})
	return s.reloadMe(ctx, principal.SessionID)
}
