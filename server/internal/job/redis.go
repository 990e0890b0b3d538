package job

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/hibiken/asynq"
)

const (
	// Without the client's own timeouts, an unresponsive Redis blocks Enqueue past its context's deadline.
	redisTimeout = 3 * time.Second
	// With asynq's exponential backoff, the last retry is about 36 hours after the first attempt.
	maxRetryCount = 15
	jobTimeout    = time.Minute
	// A completed task's id is kept this long, so a job that is dispatched twice runs once.
	completedTaskRetention = 24 * time.Hour
	workerCount            = 4
)

// RedisQueue is a Queue on asynq, which retries a failed job.
type RedisQueue struct {
	name    string
	options asynq.RedisClientOpt
	client  *asynq.Client
}

// NewRedisQueue returns the queue called name. It connects on first use, so the server starts while Redis is down.
func NewRedisQueue(redisURL, name string) (*RedisQueue, error) {
	parsed, err := asynq.ParseRedisURI(redisURL)
	options, isSingleServer := parsed.(asynq.RedisClientOpt)
	if err != nil || !isSingleServer {
		// The parser's error would quote the password.
		return nil, errors.New("the Redis URL is not a valid redis:// or rediss:// URL")
	}
	options.DialTimeout, options.ReadTimeout, options.WriteTimeout = redisTimeout, redisTimeout, redisTimeout
	return &RedisQueue{name: name, options: options, client: asynq.NewClient(options)}, nil
}

// Enqueue implements Queue.
func (q *RedisQueue) Enqueue(ctx context.Context, job Job) error {
	payload, err := json.Marshal(job)
	if err != nil {
		return err
	}
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(string(job.Kind), payload), asynq.Queue(q.name),
		asynq.TaskID(job.ID.String()), asynq.Retention(completedTaskRetention), asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

// Consume passes queued jobs to runJob until ctx is cancelled, and then waits for the running ones.
func (q *RedisQueue) Consume(ctx context.Context, runJob func(context.Context, Job) error) error {
	server := asynq.NewServer(q.options, asynq.Config{
		Concurrency:  workerCount,
		Queues:       map[string]int{q.name: 1},
		Logger:       asynqLogger{},
		LogLevel:     asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(reportTaskFailure),
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		var job Job
		if err := json.Unmarshal(task.Payload(), &job); err != nil {
			return errors.Join(err, asynq.SkipRetry)
		}
		return runJob(ctx, job)
	}))
	if err != nil {
		return err
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// Close closes the connections that Enqueue opened.
func (q *RedisQueue) Close() error {
	return q.client.Close()
}

func reportTaskFailure(ctx context.Context, task *asynq.Task, err error) {
	failureCount.WithLabelValues(task.Type()).Inc()
	jobID, _ := asynq.GetTaskID(ctx)
	retryCount, _ := asynq.GetRetryCount(ctx)
	slog.Warn("job failed", "job", task.Type(), "job_id", jobID, "retry_count", retryCount, "error", err)
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{}

func (asynqLogger) Debug(args ...any) { slog.Debug("asynq: " + fmt.Sprint(args...)) }
func (asynqLogger) Info(args ...any)  { slog.Info("asynq: " + fmt.Sprint(args...)) }
func (asynqLogger) Warn(args ...any)  { slog.Warn("asynq: " + fmt.Sprint(args...)) }
func (asynqLogger) Error(args ...any) { slog.Error("asynq: " + fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
