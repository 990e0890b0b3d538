package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

const dispatchInterval = time.Second

// Queue takes over a job. It may be given the same job twice.
type Queue interface {
	Enqueue(ctx context.Context, job Job) error
}

// QueueFunc adapts a function to Queue. QueueFunc(worker.RunJob) runs jobs in process.
type QueueFunc func(ctx context.Context, job Job) error

// Enqueue calls f.
func (f QueueFunc) Enqueue(ctx context.Context, job Job) error {
	return f(ctx, job)
}

// RunDispatcher calls Dispatch periodically until ctx is cancelled.
func RunDispatcher(ctx context.Context, db *gorm.DB, queue Queue) {
	ticks := time.Tick(dispatchInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := Dispatch(ctx, db, queue); err != nil && ctx.Err() == nil {
				failureCount.WithLabelValues("dispatch").Inc()
				slog.Warn("dispatch jobs", "error", err)
			}
		}
	}
}

// Dispatch moves the scheduled jobs to queue. A job that queue refuses stays scheduled.
// Several instances may call it at once.
func Dispatch(ctx context.Context, db *gorm.DB, queue Queue) error {
	for isEmpty := false; !isEmpty; {
		err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			var job Job
			deletion := tx.Raw("DELETE FROM jobs WHERE id = (SELECT id FROM jobs LIMIT 1 FOR UPDATE SKIP LOCKED) RETURNING *").Scan(&job)
			isEmpty = deletion.RowsAffected == 0
			if deletion.Error != nil || isEmpty {
				return deletion.Error
			}
			return queue.Enqueue(ctx, job)
		})
		if err != nil {
			return fmt.Errorf("move a job to the queue: %w", err)
		}
	}
	return nil
}
