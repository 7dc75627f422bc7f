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

// SendEmail makes one attempt, if the email is due. A row lock excludes other instances during the attempt.
func (s *Service) SendEmail(ctx context.Context, emailID uuid.UUID) error {
	startedCount, err := s.queries.StartAttempt(ctx, store.StartAttemptParams{ID: emailID, Now: s.Clock.Now()})
	if err != nil || startedCount == 0 {
		return err
	}
	// A shutdown must not roll back the result of an attempt that the SMTP server accepted.
	return s.DB.RunInTransaction(context.WithoutCancel(ctx), func(ctx context.Context) error {
		row, err := s.queries.LockPendingEmail(ctx, emailID)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("lock email %s: %w", emailID, err)
		}
		return s.attemptDelivery(ctx, row)
	})
}

func (s *Service) attemptDelivery(ctx context.Context, row store.OutboundEmail) error {
	message, sendError := s.decryptMessage(row.EncryptedContent)
	if sendError == nil {
		sendError = s.transmitMessage(ctx, row, message)
	}
	status, lastError := StatusSent, ""
	if sendError != nil {
		status, lastError = StatusPending, textinput.TruncateLine(sendError.Error(), maximumErrorLength)
		if isPermanentFailure(sendError) || row.AttemptCount >= maximumAttemptCount {
			status = StatusFailed
		}
		s.Logger.WarnContext(ctx, "send email", "emailId", row.ID, "attemptCount", row.AttemptCount, "status", status, "error", redactSendError(sendError))
	}
	err := s.queries.FinishAttempt(ctx, store.FinishAttemptParams{ID: row.ID, Status: string(status), LastError: lastError})
	if err != nil || status == StatusPending {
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

func (s *Service) transmitMessage(ctx context.Context, row store.OutboundEmail, message Message) error {
	mimeMessage, err := s.buildMIMEMessage(ctx, row, message)
	if err != nil {
		return err
	}
	err = s.smtpClient.DialAndSendWithContext(ctx, mimeMessage)
	// An error after the server accepted the data, as during QUIT, must not cause a second copy.
	if mimeMessage.IsDelivered() {
		return nil
	}
	return err
}
