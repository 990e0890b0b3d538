package job

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tillory/server/internal/mail"
	"tillory/server/internal/sms"
)

const (
	invitationValidity = 24 * time.Hour
	// The name is the inviter's own text, and each SMS segment is billed.
	maxInvitationNameLength = 40
)

// The applicant's text is quoted, so that it cannot add a line that looks like the SQL below it.
const operatorMailFormat = `A new connection request is pending.

Business: %q
Store: %q
City: %q
Phone: %s
Currency: %s
Time zone: %s
Note: %q

To approve it:
UPDATE connection_requests SET status = 'approved' WHERE id = '%[8]s';

To reject it:
UPDATE connection_requests SET status = 'rejected', reject_reason = '...' WHERE id = '%[8]s';
`

// Worker runs jobs. It reads a job's record when the job runs, and skips one that is deleted or already answered.
type Worker struct {
	db              *gorm.DB
	smsSender       sms.Sender
	mailSender      mail.Sender
	operatorAddress string
}

// NewWorker returns a Worker that sends the operator's mail to operatorAddress.
func NewWorker(db *gorm.DB, smsSender sms.Sender, mailSender mail.Sender, operatorAddress string) *Worker {
	return &Worker{db: db, smsSender: smsSender, mailSender: mailSender, operatorAddress: operatorAddress}
}

// RunJob makes one attempt at job.
func (w *Worker) RunJob(ctx context.Context, job Job) error {
	switch job.Kind {
	case KindInvitationSMS:
		return w.sendInvitation(ctx, job)
	case KindOperatorMail:
		return w.sendOperatorMail(ctx, job)
	default:
		return fmt.Errorf("job %s has the unknown kind %q", job.ID, job.Kind)
	}
}

func (w *Worker) sendInvitation(ctx context.Context, job Job) error {
	var invitation struct{ Phone, OrganizationName string }
	result := w.db.WithContext(ctx).Raw(`
		SELECT memberships.phone, organizations.name AS organization_name
		FROM memberships JOIN organizations ON organizations.id = memberships.organization_id
		WHERE memberships.organization_id = ? AND memberships.id = ?
			AND memberships.status = 'invited' AND memberships.active AND memberships.phone IS NOT NULL`,
		job.OrganizationID, job.RecordID).Scan(&invitation)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	text := fmt.Sprintf("You are invited to join %.*s on Tillory. Sign in to the app with this number to accept.",
		maxInvitationNameLength, invitation.OrganizationName)
	return w.smsSender.Send(ctx, sms.Message{Phone: invitation.Phone, Text: text, Validity: invitationValidity})
}

func (w *Worker) sendOperatorMail(ctx context.Context, job Job) error {
	var request struct{ BusinessName, StoreName, City, Phone, Currency, TimeZone, Note string }
	result := w.db.WithContext(ctx).Raw(`
		SELECT business_name, store_name, city, users.phone, currency, time_zone, note
		FROM connection_requests JOIN users ON users.id = user_id
		WHERE connection_requests.id = ? AND status = 'pending'`, job.RecordID).Scan(&request)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return w.mailSender.Send(ctx, mail.Message{
		To:      w.operatorAddress,
		Subject: "Connection request: " + request.BusinessName,
		Text: fmt.Sprintf(operatorMailFormat, request.BusinessName, request.StoreName, request.City,
			request.Phone, request.Currency, request.TimeZone, request.Note, job.RecordID),
	})
}
