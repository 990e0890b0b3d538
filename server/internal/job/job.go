// Package job runs background work. A job is first stored in PostgreSQL, in the transaction
// that causes it, and later moved to a Queue, so a queue outage neither fails a request nor loses a job.
package job

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Kind selects the handler of a job.
type Kind string

// The kinds of job.
const (
	KindInvitationSMS Kind = "invitation_sms"
	KindOperatorMail  Kind = "operator_mail"
)

// Job holds only ids, so that no phone number or name reaches the queue or outlives its record.
type Job struct {
	ID             uuid.UUID  `json:"id"`
	Kind           Kind       `json:"kind"`
	OrganizationID *uuid.UUID `json:"organizationId,omitempty"`
	RecordID       uuid.UUID  `json:"recordId"`
}

// NewInvitationSMS returns the job that tells an invited person of their membership.
func NewInvitationSMS(organizationID, membershipID uuid.UUID) Job {
	return Job{ID: uuid.New(), Kind: KindInvitationSMS, OrganizationID: &organizationID, RecordID: membershipID}
}

// NewOperatorMail returns the job that tells the operator of a new connection request.
func NewOperatorMail(connectionRequestID uuid.UUID) Job {
	return Job{ID: uuid.New(), Kind: KindOperatorMail, RecordID: connectionRequestID}
}

// Schedule stores job inside tx. It runs at least once after tx commits, and never if tx rolls back.
func Schedule(tx *gorm.DB, job Job) error {
	return tx.Create(&job).Error
}
