package team

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/apperror"
	"tillory/server/internal/auth"
	"tillory/server/internal/job"
	"tillory/server/internal/schema"
	"tillory/server/internal/sms"
)

// Each invitation sends an SMS.
const dailyInvitationsPerOrganization = 200

// inviteByPhone returns row as an invitation to phone, and schedules its SMS. A person who declined
// or was deactivated keeps their membership id, so their earlier sales stay theirs.
func (s *Service) inviteByPhone(tx *gorm.DB, row membership, phone string) (membership, error) {
	phone, err := sms.NormalizePhone(phone)
	if err != nil {
		return membership{}, err
	}
	row.Phone, row.Status = &phone, schema.MembershipStatusInvited

	var previous membership
	lookup := queryMemberships(tx.Clauses(lockRows), row.OrganizationID).Limit(1).Find(&previous, "phone = ?", phone)
	if lookup.Error != nil {
		return membership{}, lookup.Error
	}
	if lookup.RowsAffected > 0 {
		if previous.Active && previous.Status != schema.MembershipStatusDeclined {
			return membership{}, apperror.Conflict("already_member", "phone belongs to membership %s", previous.ID).
				WithDetail("displayName", previous.DisplayName).WithDetail("status", previous.Status)
		}
		row.ID, row.UserID = previous.ID, previous.UserID
	}

	limit := auth.RateLimit{Key: "invitation:" + row.OrganizationID.String(), MaxCount: dailyInvitationsPerOrganization, Window: 24 * time.Hour}
	if err := auth.ConsumeRateLimit(tx, limit, s.now()); err != nil {
		return membership{}, err
	}
	return row, job.Schedule(tx, job.NewInvitationSMS(row.OrganizationID, row.ID))
}

// ListInvitations returns the open invitations to phone, oldest first.
func ListInvitations(db *gorm.DB, phone string) ([]schema.Invitation, error) {
	var rows []struct {
		ID               uuid.UUID
		OrganizationName string
		Role             schema.Role
		StoreNames       []string `gorm:"serializer:json"`
	}
	err := db.Raw(`
		SELECT memberships.id, organizations.name AS organization_name, memberships.role, (
			SELECT json_agg(stores.name ORDER BY stores.created_at, stores.id) FROM membership_stores
			JOIN stores ON stores.organization_id = membership_stores.organization_id AND stores.id = membership_stores.store_id
			WHERE membership_stores.organization_id = memberships.organization_id AND membership_id = memberships.id
		) AS store_names
		FROM memberships JOIN organizations ON organizations.id = memberships.organization_id
		WHERE memberships.phone = ? AND memberships.status = 'invited' AND memberships.active
		ORDER BY memberships.created_at, memberships.id`, phone).Scan(&rows).Error
	invitations := make([]schema.Invitation, len(rows))
	for index, row := range rows {
		invitations[index] = schema.Invitation(row)
	}
	return invitations, err
}

// AnswerInvitation accepts or declines user's invitation with id inside tx, and returns its
// organization's id. Repeating the same answer succeeds. Error code: not_found.
func AnswerInvitation(tx *gorm.DB, user schema.User, id uuid.UUID, isAccepted bool) (uuid.UUID, error) {
	answer := membership{Status: schema.MembershipStatusDeclined}
	if isAccepted {
		answer = membership{Status: schema.MembershipStatusAccepted, UserID: &user.ID}
	}
	var invitation membership
	lookup := tx.Clauses(lockRows).Limit(1).
		Find(&invitation, "phone = ? AND id = ? AND active AND status IN ('invited', ?)", user.Phone, id, answer.Status)
	if lookup.Error != nil {
		return uuid.Nil, lookup.Error
	}
	if lookup.RowsAffected == 0 {
		return uuid.Nil, apperror.NotFound("invitation", id)
	}
	// A new user has no name yet, and takes the one that the owner entered.
	if isAccepted && user.DisplayName == "" {
		if err := auth.RenameUser(tx, user.ID, invitation.DisplayName); err != nil {
			return uuid.Nil, err
		}
	}
	return invitation.OrganizationID, tx.Model(&invitation).Updates(answer).Error
}
