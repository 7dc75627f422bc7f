package email

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/email/store"
)

// SendTask is the task type whose handler is SendEmail.
const SendTask = "email:send"

// A finished email is kept so that a late bounce or answer is recognized.
const retentionPeriod = 30 * 24 * time.Hour

// DeliveryListener runs in the transaction that changes an email to StatusSent or StatusFailed.
type DeliveryListener func(ctx context.Context, emailID uuid.UUID, status Status) error

// AddDeliveryListener registers listener for every email. Call it before the server starts.
func (s *Service) AddDeliveryListener(listener DeliveryListener) {
	s.deliveryListeners = append(s.deliveryListeners, listener)
}

// QueueEmail stores message, encrypted, in the transaction of ctx. It is sent after the commit, and then erased.
func (s *Service) QueueEmail(ctx context.Context, message Message) (Queued, error) {
	message.References = limitReferences(message.References)
	senderAddress, err := s.GetSenderAddress(ctx, message.WorkspaceID, message.References)
	if err != nil {
		return Queued{}, err
	}
	content, err := json.Marshal(message)
	if err != nil {
		return Queued{}, fmt.Errorf("encode email: %w", err)
	}
	row := store.CreateEmailParams{
		ID:               uuid.Must(uuid.NewV7()),
		MessageID:        generateMessageID(senderAddress),
		SenderAddress:    senderAddress,
		EncryptedContent: s.Cipher.Encrypt(string(content)),
		NextAttemptAt:    s.Clock.Now(),
		IsAutomatic:      message.IsAutomatic,
	}
	if message.WorkspaceID != uuid.Nil {
		row.WorkspaceID = &message.WorkspaceID
	}
	if err := s.queries.CreateEmail(ctx, row); err != nil {
		return Queued{}, fmt.Errorf("queue email: %w", err)
	}
	s.Tasks.Enqueue(ctx, SendTask, row.ID)
	return Queued{ID: row.ID, MessageID: row.MessageID}, nil
}

// GetSenderAddress returns the support address that received one of references, or else the
// workspace's first support address, or else the address in SMTP_FROM.
func (s *Service) GetSenderAddress(ctx context.Context, workspaceID uuid.UUID, references []string) (string, error) {
	address, err := s.queries.GetSupportAddress(ctx, store.GetSupportAddressParams{WorkspaceID: workspaceID, MessageIds: references})
	if database.IsNoRows(err) {
		return s.defaultSender.Address, nil
	}
	return address, err
}

// HasSupportAddress reports whether the workspace receives email.
func (s *Service) HasSupportAddress(ctx context.Context, workspaceID uuid.UUID) (bool, error) {
	return s.queries.HasSupportAddress(ctx, workspaceID)
}

// RecordBounce changes the workspace's email with the given Message-ID to StatusFailed.
func (s *Service) RecordBounce(ctx context.Context, workspaceID uuid.UUID, messageID string) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		emailID, err := s.queries.MarkEmailBounced(ctx, store.MarkEmailBouncedParams{WorkspaceID: &workspaceID, MessageID: messageID})
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("record bounce: %w", err)
		}
		return s.notifyListeners(ctx, emailID, StatusFailed)
	})
}

// PruneEmails deletes the old, finished emails that nothing refers to.
func (s *Service) PruneEmails(ctx context.Context) error {
	return s.queries.DeleteUnreferencedEmails(ctx, s.Clock.Now().Add(-retentionPeriod))
}

func (s *Service) notifyListeners(ctx context.Context, emailID uuid.UUID, status Status) error {
	for _, listener := range s.deliveryListeners {
		if err := listener(ctx, emailID, status); err != nil {
			return err
		}
	}
	return nil
}
