package shift

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillory/server/internal/access"
	"tillory/server/internal/database"
	"tillory/server/internal/schema"
)

// report is a row of the shift_reports view.
type report struct {
	Shift        shift `gorm:"embedded"`
	OpenedByName string
	SaleCount    int
	CashSales    int64
	CardSales    int64
	CashRefunds  int64
	CardRefunds  int64
	CashIn       int64
	CashOut      int64
	ExpectedCash int64
}

type listPosition struct {
	OpenedAt time.Time `json:"t"`
	ID       uuid.UUID `json:"i"`
}

// GetShift returns the report of a shift in an assigned store. It needs sell. Error code: not_found.
func (s *Service) GetShift(ctx context.Context, principal access.Principal, id uuid.UUID) (schema.Shift, error) {
	db := s.db.WithContext(ctx)
	if _, err := loadShift(db, principal, id); err != nil {
		return schema.Shift{}, err
	}
	reports, err := loadReports(db, principal.OrganizationID, []uuid.UUID{id})
	if err != nil {
		return schema.Shift{}, err
	}
	return reports[0], nil
}

// ListShifts returns a page of shift reports, newest first. It needs viewAnalytics. Error code: invalid_cursor.
func (s *Service) ListShifts(ctx context.Context, principal access.Principal, params schema.ListShiftsParams) (schema.ShiftPage, error) {
	stores, err := principal.ResolveStoreFilter(params.StoreID)
	if err != nil {
		return schema.ShiftPage{}, err
	}
	after, err := database.DecodeCursor[listPosition](params.Cursor)
	if err != nil {
		return schema.ShiftPage{}, err
	}

	// The page is chosen from the table, because sorting the view would sum the sales of every shift.
	db := s.db.WithContext(ctx)
	query := db.Model(&shift{}).Where("organization_id = ? AND store_id IN ?", principal.OrganizationID, access.ListStoreIDs(stores))
	if after != nil {
		query = query.Where("(opened_at, id) < (?, ?)", after.OpenedAt, after.ID)
	}
	var positions []listPosition
	if err := query.Order("opened_at DESC, id DESC").Limit(database.ListPageSize + 1).Find(&positions).Error; err != nil {
		return schema.ShiftPage{}, err
	}
	positions, nextCursor, err := database.TrimPage(positions, func(position listPosition) listPosition { return position })
	if err != nil {
		return schema.ShiftPage{}, err
	}
	ids := make([]uuid.UUID, len(positions))
	for index, position := range positions {
		ids[index] = position.ID
	}
	reports, err := loadReports(db, principal.OrganizationID, ids)
	return schema.ShiftPage{Items: reports, NextCursor: nextCursor}, err
}

// loadReports returns the reports of the shifts with ids, newest first.
func loadReports(db *gorm.DB, organizationID uuid.UUID, ids []uuid.UUID) ([]schema.Shift, error) {
	var rows []report
	err := db.Raw(`
		SELECT reports.*, display_name AS opened_by_name FROM shift_reports AS reports
		JOIN memberships ON memberships.organization_id = reports.organization_id AND memberships.id = opened_by
		WHERE reports.organization_id = ? AND reports.id IN ? ORDER BY opened_at DESC, reports.id DESC`,
		organizationID, ids).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	var movements []cashMovement
	err = db.Where("organization_id = ? AND shift_id IN ?", organizationID, ids).Order("occurred_at, id").Find(&movements).Error
	if err != nil {
		return nil, err
	}

	movementsByShiftID := map[uuid.UUID][]cashMovement{}
	for _, movement := range movements {
		movementsByShiftID[movement.ShiftID] = append(movementsByShiftID[movement.ShiftID], movement)
	}
	reports := make([]schema.Shift, len(rows))
	for index, row := range rows {
		reports[index] = row.toSchema(movementsByShiftID[row.Shift.ID])
	}
	return reports, nil
}

func (r report) toSchema(movements []cashMovement) schema.Shift {
	result := schema.Shift{
		ID:            r.Shift.ID,
		StoreID:       r.Shift.StoreID,
		OpenedByName:  r.OpenedByName,
		OpenedAt:      r.Shift.OpenedAt.UTC(),
		OpeningCash:   r.Shift.OpeningCash,
		SaleCount:     r.SaleCount,
		CashSales:     r.CashSales,
		CardSales:     r.CardSales,
		CashRefunds:   r.CashRefunds,
		CardRefunds:   r.CardRefunds,
		CashIn:        r.CashIn,
		CashOut:       r.CashOut,
		ExpectedCash:  r.ExpectedCash,
		CashMovements: make([]schema.CashMovement, len(movements)),
	}
	if r.Shift.ClosedAt != nil {
		result.ClosedAt = new(r.Shift.ClosedAt.UTC())
		result.CountedCash = r.Shift.CountedCash
		result.Difference = new(*r.Shift.CountedCash - r.ExpectedCash)
	}
	for index, movement := range movements {
		result.CashMovements[index] = schema.CashMovement{
			ID:           movement.ID,
			Direction:    movement.Direction,
			Amount:       movement.Amount,
			Note:         movement.Note,
			MembershipID: &movement.MembershipID,
			OccurredAt:   movement.OccurredAt.UTC(),
		}
	}
	return result
}
