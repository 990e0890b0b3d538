package team

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/apperror"
	"tillory/server/internal/auth"
	"tillory/server/internal/schema"
)

// CreateMembership adds a cashier, whose input.Phone is ignored, or invites a person by phone.
// It needs manageTeam. Error codes: invalid_role, not_found, one_store_required, pin_required,
// duplicate_pin, pin_not_allowed, invalid_phone, already_member, rate_limited.
func (s *Service) CreateMembership(ctx context.Context, principal access.Principal, input schema.MembershipInput) (schema.Membership, error) {
	if input.Role == schema.RoleOwner {
		return schema.Membership{}, apperror.Invalid("invalid_role", "role owner is assigned only by transferring ownership")
	}
	if err := checkPINAllowed(input.Role, input.PIN); err != nil {
		return schema.Membership{}, err
	}
	if err := requireStores(principal, input.StoreIDs); err != nil {
		return schema.Membership{}, err
	}
	row := membership{
		OrganizationID: principal.OrganizationID,
		ID:             uuid.New(),
		Role:           input.Role,
		DisplayName:    strings.TrimSpace(input.DisplayName),
		Status:         schema.MembershipStatusAccepted,
		Active:         true,
		CreatedAt:      s.now(),
		StoreIDs:       input.StoreIDs,
	}
	return s.writeMembership(ctx, principal.OrganizationID, func(tx *gorm.DB) (membership, error) {
		if row.Role == schema.RoleCashier {
			return assignPIN(tx, row, input.PIN)
		}
		return s.inviteByPhone(tx, row, input.Phone)
	})
}

// UpdateMembership edits, deactivates or reactivates a member. Deactivation and a new PIN revoke
// the membership's sessions. It needs manageTeam. Error codes: not_found, owner_not_editable,
// invalid_role, one_store_required, pin_required, duplicate_pin, pin_not_allowed.
func (s *Service) UpdateMembership(ctx context.Context, principal access.Principal, id uuid.UUID, input schema.MembershipUpdate) (schema.Membership, error) {
	return s.writeMembership(ctx, principal.OrganizationID, func(tx *gorm.DB) (membership, error) {
		stored, err := loadMembership(tx.Clauses(lockRows), principal.OrganizationID, id)
		if err != nil {
			return membership{}, err
		}
		if err := checkUpdate(principal, stored, input); err != nil {
			return membership{}, err
		}
		row := applyUpdate(stored, input)
		if row.Role == schema.RoleCashier {
			if row, err = updatePIN(tx, stored, row, input.PIN); err != nil {
				return membership{}, err
			}
		}
		if !row.Active || input.PIN != nil {
			err = auth.RevokeMembershipSessions(tx, row.OrganizationID, row.ID)
		}
		return row, err
	})
}

func checkUpdate(principal access.Principal, stored membership, input schema.MembershipUpdate) error {
	if stored.Role == schema.RoleOwner && (input.Role != nil || input.StoreIDs != nil || input.Active != nil) {
		return apperror.Conflict("owner_not_editable", "only displayName can change on the owner's membership")
	}
	// A cashier has no user and the other roles have no PIN, so neither can become the other.
	if input.Role != nil && *input.Role != stored.Role &&
		(*input.Role == schema.RoleOwner || *input.Role == schema.RoleCashier || stored.Role == schema.RoleCashier) {
		return apperror.Invalid("invalid_role", "role %s cannot change to %s", stored.Role, *input.Role)
	}
	if input.StoreIDs != nil {
		if err := requireStores(principal, *input.StoreIDs); err != nil {
			return err
		}
	}
	return checkPINAllowed(stored.Role, input.PIN)
}

func applyUpdate(row membership, input schema.MembershipUpdate) membership {
	if input.Role != nil {
		row.Role = *input.Role
	}
	if input.DisplayName != nil {
		row.DisplayName = strings.TrimSpace(*input.DisplayName)
	}
	if input.StoreIDs != nil {
		row.StoreIDs = *input.StoreIDs
	}
	if input.Active != nil {
		row.Active = *input.Active
	}
	return row
}

func checkPINAllowed(role schema.Role, pin *string) error {
	if pin != nil && role != schema.RoleCashier {
		return apperror.Invalid("pin_not_allowed", "role %s signs in by phone and has no pin", role)
	}
	return nil
}

// updatePIN needs pin when the cashier is moved or reactivated: salted hashes
// cannot be compared with each other, so uniqueness is checked from the PIN itself.
func updatePIN(tx *gorm.DB, stored, cashier membership, pin *string) (membership, error) {
	if !cashier.Active {
		cashier.PINHash = nil
		return cashier, checkOneStore(cashier)
	}
	if pin == nil && stored.Active && slices.Equal(stored.StoreIDs, cashier.StoreIDs) {
		return cashier, nil
	}
	return assignPIN(tx, cashier, pin)
}

// assignPIN returns cashier with the hash of pin, unless another active cashier of the store has pin.
func assignPIN(tx *gorm.DB, cashier membership, pin *string) (membership, error) {
	if err := checkOneStore(cashier); err != nil {
		return membership{}, err
	}
	if pin == nil {
		return membership{}, apperror.Invalid("pin_required", "pin is required for a new, moved or reactivated cashier")
	}
	// The share lock keeps the code from being replaced before it is used.
	var storeCode string
	err := tx.Raw("SELECT code FROM stores WHERE organization_id = ? AND id = ? FOR KEY SHARE",
		cashier.OrganizationID, cashier.StoreIDs[0]).Scan(&storeCode).Error
	if err != nil {
		return membership{}, err
	}
	holder, err := auth.FindCashierByPIN(tx, storeCode, *pin)
	if err != nil {
		return membership{}, err
	}
	if holder != nil && holder.MembershipID != cashier.ID {
		return membership{}, apperror.Conflict("duplicate_pin", "another cashier of store %s has this pin", cashier.StoreIDs[0])
	}
	hash, err := auth.HashPIN(*pin)
	cashier.PINHash = &hash
	return cashier, err
}

func checkOneStore(cashier membership) error {
	if len(cashier.StoreIDs) != 1 {
		return apperror.Invalid("one_store_required", "a cashier has 1 store, and storeIds has %d", len(cashier.StoreIDs))
	}
	return nil
}
