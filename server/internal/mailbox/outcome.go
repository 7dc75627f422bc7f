package mailbox

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/mailbox/store"
	"github.com/covedesk/covedesk/server/internal/mailparse"
)

// Outcome says what an import did with a message.
type Outcome string

// The outcomes of an import, as the operator reads them.
const (
	OutcomeStored       Outcome = "stored"
	OutcomeBounce       Outcome = "recorded as a bounce"
	OutcomeDuplicate    Outcome = "ignored: already imported"
	OutcomeOwnAddress   Outcome = "ignored: sent from our own address"
	OutcomeAccountEmail Outcome = "ignored: answers an account email"
	OutcomeReceipt      Outcome = "ignored: a delivery, read or calendar receipt"
)

// chooseOutcome returns OutcomeStored, or the reason to ignore message.
func (s *Service) chooseOutcome(ctx context.Context, workspaceID uuid.UUID, mailboxes []store.ListMailboxesRow, message mailparse.Message) (Outcome, error) {
	if s.isOwnAddress(mailboxes, message.From.Address) {
		return OutcomeOwnAddress, nil
	}
	if isDuplicate, err := s.tickets.HasEmailMessage(ctx, workspaceID, message.MessageID); err != nil || isDuplicate {
		return OutcomeDuplicate, err
	}
	if len(message.References) == 0 {
		return OutcomeStored, nil
	}
	// SMTP_FROM can be a support address, and an answer would show its quoted reset link to every agent.
	if isAccountEmail, err := s.queries.HasAccountEmail(ctx, message.References); err != nil || isAccountEmail {
		return OutcomeAccountEmail, err
	}
	return OutcomeStored, nil
}

func (s *Service) isOwnAddress(mailboxes []store.ListMailboxesRow, address string) bool {
	return strings.EqualFold(address, s.emails.GetDefaultSenderAddress()) || findMailbox(mailboxes, address) != nil
}

// findMailbox returns the mailbox of the first address that has one, or nil.
func findMailbox(mailboxes []store.ListMailboxesRow, addresses ...string) *store.Mailbox {
	for _, address := range addresses {
		for _, row := range mailboxes {
			if row.Mailbox.Address == address {
				return &row.Mailbox
			}
		}
	}
	return nil
}
