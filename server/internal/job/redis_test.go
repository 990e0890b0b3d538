package job_test

import (
	"context"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/job"
	"tillory/server/test"
)

type redisFixture struct {
	queue     *job.RedisQueue
	queueName string
	inspector *asynq.Inspector
}

func newRedisFixture(t *testing.T) redisFixture {
	redisURL, queueName := test.GetRedisURL(t), uuid.NewString()
	queue, err := job.NewRedisQueue(redisURL, queueName)
	require.NoError(t, err)
	options, err := asynq.ParseRedisURI(redisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(options)
	t.Cleanup(func() {
		assert.NoError(t, inspector.DeleteQueue(queueName, true))
		assert.NoError(t, inspector.Close())
		assert.NoError(t, queue.Close())
	})
	return redisFixture{queue: queue, queueName: queueName, inspector: inspector}
}

func (f redisFixture) startConsumer(t *testing.T, runJob func(context.Context, job.Job) error) {
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, f.queue.Consume(t.Context(), runJob)) })
	t.Cleanup(group.Wait)
}

func (f redisFixture) waitForState(t *testing.T, queued job.Job, expectedState asynq.TaskState) {
	require.Eventually(t, func() bool {
		task, err := f.inspector.GetTaskInfo(f.queueName, queued.ID.String())
		return err == nil && task.State == expectedState
	}, test.Timeout, 20*time.Millisecond)
}

func TestFailedJobIsRetried(t *testing.T) {
	redis, shop := newRedisFixture(t), test.NewShop(t)
	phone := shop.Server.NextPhone()
	invitation := createInvitationJob(shop, phone)
	shop.Server.SMS.FailWith(errUnavailable)
	require.NoError(t, redis.queue.Enqueue(t.Context(), invitation))
	redis.startConsumer(t, shop.Server.Worker.RunJob)
	redis.waitForState(t, invitation, asynq.TaskStateRetry)

	shop.Server.SMS.FailWith(nil)
	require.NoError(t, redis.inspector.RunTask(redis.queueName, invitation.ID.String()))

	redis.waitForState(t, invitation, asynq.TaskStateCompleted)
	require.NotEmpty(t, shop.Server.SMS.GetLastText(phone))
}

func TestCompletedJobIsNotQueuedAgain(t *testing.T) {
	redis, operatorMail := newRedisFixture(t), job.NewOperatorMail(uuid.New())
	runs := make(chan job.Job, 2)
	require.NoError(t, redis.queue.Enqueue(t.Context(), operatorMail))
	redis.startConsumer(t, func(_ context.Context, queued job.Job) error {
		runs <- queued
		return nil
	})
	redis.waitForState(t, operatorMail, asynq.TaskStateCompleted)

	require.NoError(t, redis.queue.Enqueue(t.Context(), operatorMail))

	redis.waitForState(t, operatorMail, asynq.TaskStateCompleted)
	require.Len(t, runs, 1)
}

func TestEnqueueFailsWhileRedisIsDown(t *testing.T) {
	queue, err := job.NewRedisQueue(fmt.Sprintf("redis://127.0.0.1:%d", test.FindFreePort(t)), "tillory")
	require.NoError(t, err)

	require.Error(t, queue.Enqueue(t.Context(), job.NewOperatorMail(uuid.New())))
}

func TestInvalidRedisURLErrorContainsNoPassword(t *testing.T) {
	_, err := job.NewRedisQueue("redis://:redis-password@host:port", "tillory")

	require.Error(t, err)
	require.NotContains(t, err.Error(), "redis-password")
}
