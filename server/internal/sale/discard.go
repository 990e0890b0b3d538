package sale

import (
	"context"
	"strings"

	"tillory/server/internal/access"
	"tillory/server/internal/schema"
)

// RecordDiscardedSale keeps the payload of a failed sale for the operator, once for each id.
// It changes no figure and no stock. It needs manageSales.
func (s *Service) RecordDiscardedSale(ctx context.Context, principal access.Principal, input schema.DiscardedSale) error {
	// A corrupt record may contain NUL, which PostgreSQL cannot store, and must still be discardable.
	payload := strings.ReplaceAll(input.Payload, "\x00", `\u0000`)
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO discarded_sales (organization_id, id, payload, reason, discarded_by, discarded_at)
		VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
		principal.OrganizationID, input.ID, payload, input.Reason, principal.MembershipID, s.now()).Error
}
