package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

// ExpiringTables have an expires_at column, after which a row has no effect.
var ExpiringTables = []string{"sign_in_codes", "sessions", "rate_limits", "pin_attempts"}

// RunCron runs the periodic jobs until ctx is cancelled. Every instance runs it.
func RunCron(ctx context.Context, db *gorm.DB, now func() time.Time) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	addJob := func(schedule, name string, run func(tx *gorm.DB) error) error {
		_, err := scheduler.AddFunc(schedule, func() {
			if err := RunExclusively(ctx, db, name, run); err != nil && ctx.Err() == nil {
				failureCount.WithLabelValues(name).Inc()
				slog.Error("periodic job failed", "job", name, "error", err)
			}
		})
		return err
	}
	err := errors.Join(
		addJob("*/15 * * * *", "delete_expired_rows", func(tx *gorm.DB) error { return DeleteExpiredRows(tx, now()) }),
		addJob("10 3 * * *", "check_ledger", reportLedgerMismatches),
	)
	if err != nil {
		return err
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// RunExclusively calls run in a transaction, unless another instance is running the job called name.
func RunExclusively(ctx context.Context, db *gorm.DB, name string, run func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var isLocked bool
		err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "job:"+name).Scan(&isLocked).Error
		if err != nil || !isLocked {
			return err
		}
		return run(tx)
	})
}

// DeleteExpiredRows deletes the codes, sessions, rate limits and lockouts that expired before now.
// It skips locked rows, so it never waits for a sign-in or deadlocks with one.
func DeleteExpiredRows(db *gorm.DB, now time.Time) error {
	for _, table := range ExpiringTables {
		statement := fmt.Sprintf(
			"DELETE FROM %[1]s WHERE ctid = ANY (ARRAY(SELECT ctid FROM %[1]s WHERE expires_at < ? FOR UPDATE SKIP LOCKED))", table)
		if err := db.Exec(statement, now).Error; err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
	}
	return nil
}

// LedgerMismatch is a stock level that differs from the sum of its movements.
type LedgerMismatch struct {
	OrganizationID uuid.UUID
	StoreID        uuid.UUID
	ProductID      uuid.UUID
}

// FindLedgerMismatches checks one store in each statement. A statement has one snapshot,
// so a concurrent sale is no mismatch, and no snapshot is held for long.
func FindLedgerMismatches(db *gorm.DB) ([]LedgerMismatch, error) {
	var stores []struct{ OrganizationID, ID uuid.UUID }
	if err := db.Raw("SELECT organization_id, id FROM stores").Scan(&stores).Error; err != nil {
		return nil, err
	}
	var mismatches []LedgerMismatch
	for _, store := range stores {
		var storeMismatches []LedgerMismatch
		err := db.Raw(`
			SELECT organization_id, store_id, product_id
			FROM stock_levels LEFT JOIN stock_movements USING (organization_id, store_id, product_id)
			WHERE organization_id = ? AND store_id = ?
			GROUP BY organization_id, store_id, product_id, stock_levels.quantity
			HAVING stock_levels.quantity <> coalesce(sum(quantity_delta), 0)`,
			store.OrganizationID, store.ID).Scan(&storeMismatches).Error
		if err != nil {
			return nil, err
		}
		mismatches = append(mismatches, storeMismatches...)
	}
	return mismatches, nil
}

// reportLedgerMismatches repairs nothing: a mismatch is a defect, and its rows are needed to find the cause.
func reportLedgerMismatches(tx *gorm.DB) error {
	mismatches, err := FindLedgerMismatches(tx)
	ledgerMismatchCount.Add(float64(len(mismatches)))
	for _, mismatch := range mismatches {
		slog.Error("stock level differs from its ledger",
			"organization_id", mismatch.OrganizationID, "store_id", mismatch.StoreID, "product_id", mismatch.ProductID)
	}
	return err
}
