package email

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/email/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	// With the backoff of the StartAttempt query, the attempts span about 24 hours.
	maximumAttemptCount = 104
	maximumErrorLength  = 500
)

// SendDueEmails attempts every email that is due. It does not use Redis.
func (s *Service) SendDueEmails(ctx context.Context) error {
	emailIDs, err := s.queries.ListDueEmailIDs(ctx, s.Clock.Now())
	for _, emailID := range emailIDs {
		err = errors.Join(err, s.SendEmail(ctx, emailID))
	}
	return err
}

// SendEmail makes one attempt, if the email is due. A lease on the row excludes other attempts, so no
// database connection is held while the SMTP server answers.
func (s *Service) SendEmail(ctx context.Context, emailID uuid.UUID) error {
	row, err := s.queries.StartAttempt(ctx, store.StartAttemptParams{ID: emailID, Now: s.Clock.Now(), LeaseSeconds: leaseDuration.Seconds()})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("start attempt of email %s: %w", emailID, err)
	}
	// A shutdown must not lose the result of an attempt that the SMTP server accepted.
	ctx = context.WithoutCancel(ctx)
	sendError := s.runWithLease(ctx, row, func(ctx context.Context) error { return s.transmitEmail(ctx, row) })
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error { return s.finishAttempt(ctx, row, sendError) })
}

func (s *Service) finishAttempt(ctx context.Context, row store.OutboundEmail, sendError error) error {
	status, lastError := StatusSent, ""
	if sendError != nil {
		status, lastError = StatusPending, textinput.TruncateLine(sendError.Error(), maximumErrorLength)
		if isPermanentFailure(sendError) || row.AttemptCount >= maximumAttemptCount {
			status = StatusFailed
		}
		s.Logger.WarnContext(ctx, "send email", "emailId", row.ID, "attemptCount", row.AttemptCount, "status", status, "error", redactSendError(sendError))
	}
	if err := s.queries.ReleaseLease(ctx, store.ReleaseLeaseParams{ID: row.ID, AttemptCount: row.AttemptCount}); err != nil {
		return fmt.Errorf("release lease of email %s: %w", row.ID, err)
	}
	rowCount, err := s.queries.RecordAttemptResult(ctx, store.RecordAttemptResultParams{ID: row.ID, Status: string(status), LastError: lastError})
	if err != nil || rowCount == 0 || status == StatusPending {
		return err
	}
	return s.notifyListeners(ctx, row.ID, status)
}

func (s *Service) decryptMessage(encryptedContent []byte) (message Message, err error) {
	content, err := s.Cipher.Decrypt(encryptedContent)
	if err != nil {
		return message, err
	}
	err = json.Unmarshal([]byte(content), &message)
	return message, err
}

func (s *Service) transmitEmail(ctx context.Context, row store.OutboundEmail) error {
	message, err := s.decryptMessage(row.EncryptedContent)
	if err != nil {
		return err
	}
	mimeMessage, err := s.buildMIMEMessage(ctx, row, message)
	if err != nil {
		return err
	}
	return sendOverSMTP(ctx, s.smtpClient, mimeMessage)
}
