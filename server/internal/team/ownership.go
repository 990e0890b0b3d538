package team

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/schema"
	"tillory/server/internal/store"
)

// TransferOwnership makes the membership with successorID the owner inside tx, and the principal
// a manager of every store. Error codes: forbidden, not_found, invalid_successor.
func TransferOwnership(tx *gorm.DB, principal access.Principal, successorID uuid.UUID) error {
	if err := store.LockOrganization(tx, principal.OrganizationID); err != nil {
		return err
	}
	// A parallel transfer may have committed since the principal was loaded.
	owner, err := loadMembership(tx.Clauses(lockRows), principal.OrganizationID, principal.MembershipID)
	if err != nil {
		return err
	}
	if owner.Role != schema.RoleOwner {
		return apperror.Forbidden("membership %s is no longer the owner", owner.ID)
	}
	successor, err := loadMembership(tx.Clauses(lockRows), principal.OrganizationID, successorID)
	if err != nil {
		return err
	}
	if successor.ID == owner.ID || successor.UserID == nil || !successor.Active || successor.Status != schema.MembershipStatusAccepted {
		return apperror.Invalid("invalid_successor", "membership %s is not another active member who signs in by phone", successorID)
	}

	owner.Role, successor.Role = schema.RoleManager, schema.RoleOwner
	if err := saveMembership(tx, owner); err != nil {
		return err
	}
	return saveMembership(tx, successor)
}
