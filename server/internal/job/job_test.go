package job_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillory/server/internal/job"
	"tillory/server/internal/schema"
	"tillory/server/test"
)

var errUnavailable = errors.New("unavailable")

func createInvitationJob(shop *test.Shop, phone string) job.Job {
	membershipID := uuid.New()
	shop.Server.Exec(`
		INSERT INTO memberships (organization_id, id, role, display_name, status, phone)
		VALUES (?, ?, 'manager', 'Mia', 'invited', ?)`, shop.OrganizationID, membershipID, phone)
	return job.NewInvitationSMS(shop.OrganizationID, membershipID)
}

func createOperatorMailJob(server *test.Server, input schema.ConnectionRequestInput) job.Job {
	user := server.SignIn(server.NextPhone())
	return job.NewOperatorMail(test.Decode[schema.ConnectionRequest](user.Post("/connection-requests", input)).ID)
}

func TestRolledBackTransactionSchedulesNoJob(t *testing.T) {
	server := test.NewServer(t)

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(job.Schedule(tx, job.NewOperatorMail(uuid.New())), errUnavailable)
	})

	require.ErrorIs(t, err, errUnavailable)
	require.Zero(t, server.CountRows("jobs"))
}

func TestJobSurvivesQueueOutage(t *testing.T) {
	shop := test.NewShop(t)
	phone := shop.Server.NextPhone()
	require.NoError(t, job.Schedule(shop.Server.DB, createInvitationJob(shop, phone)))
	failingQueue := job.QueueFunc(func(context.Context, job.Job) error { return errUnavailable })
	require.ErrorIs(t, job.Dispatch(t.Context(), shop.Server.DB, failingQueue), errUnavailable)

	shop.Server.RunJobs()

	require.Contains(t, shop.Server.SMS.GetLastText(phone), "invited to join Corner Market")
}

func TestParallelDispatchersEnqueueEachJobOnce(t *testing.T) {
	const jobCount = 40
	server := test.NewServer(t)
	for range jobCount {
		require.NoError(t, job.Schedule(server.DB, job.NewOperatorMail(uuid.New())))
	}
	var enqueueCount atomic.Int64
	countingQueue := job.QueueFunc(func(context.Context, job.Job) error {
		enqueueCount.Add(1)
		return nil
	})

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, job.Dispatch(t.Context(), server.DB, countingQueue)) })
	}
	group.Wait()

	require.EqualValues(t, jobCount, enqueueCount.Load())
}

func TestWithdrawnInvitationSendsNoSMS(t *testing.T) {
	shop := test.NewShop(t)
	phone := shop.Server.NextPhone()
	invitation := createInvitationJob(shop, phone)
	shop.Server.Exec("UPDATE memberships SET active = false WHERE id = ?", invitation.RecordID)

	require.NoError(t, shop.Server.Worker.RunJob(t.Context(), invitation))

	require.Empty(t, shop.Server.SMS.GetLastText(phone))
}

func TestOperatorMailContainsApprovalStatement(t *testing.T) {
	server := test.NewServer(t)
	operatorMail := createOperatorMailJob(server, test.BuildConnectionRequest())

	require.NoError(t, server.Worker.RunJob(t.Context(), operatorMail))

	require.Contains(t, server.Mail.ListMessages()[0].Text,
		"UPDATE connection_requests SET status = 'approved' WHERE id = '"+operatorMail.RecordID.String()+"';")
}

func TestApplicantCannotAddLinesToOperatorMail(t *testing.T) {
	server := test.NewServer(t)
	input := test.BuildConnectionRequest()
	input.Note = "Hello\nDELETE FROM users;"

	require.NoError(t, server.Worker.RunJob(t.Context(), createOperatorMailJob(server, input)))

	require.NotContains(t, server.Mail.ListMessages()[0].Text, "\nDELETE")
}

func TestDeletedRequestSendsNoMail(t *testing.T) {
	server := test.NewServer(t)

	require.NoError(t, server.Worker.RunJob(t.Context(), job.NewOperatorMail(uuid.New())))

	require.Empty(t, server.Mail.ListMessages())
}
