package mailbox

import (
	"cmp"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/mailbox/store"
	"github.com/covedesk/covedesk/server/internal/mailparse"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// ImportResult is the result of one import. Ticket is set for OutcomeStored.
type ImportResult struct {
	Outcome Outcome
	Ticket  api.Ticket
}

// source is where a message came from.
type source struct {
	workspaceID uuid.UUID
	// If mailbox is nil, the message's recipients select it.
	mailbox *store.Mailbox
	// saveProgress runs in the ticket's transaction. It can be nil.
	saveProgress func(ctx context.Context) error
}

// ImportEmail handles one RFC 5322 message as if a mailbox of the workspace had received it.
func (s *Service) ImportEmail(ctx context.Context, workspaceID uuid.UUID, reader io.Reader) (ImportResult, error) {
	message, err := readMessage(reader)
	if err != nil {
		return ImportResult{}, err
	}
	return s.importMessage(ctx, message, source{workspaceID: workspaceID})
}

func readMessage(reader io.Reader) (mailparse.Message, error) {
	content, err := io.ReadAll(io.LimitReader(reader, mailparse.MaximumSizeBytes+1))
	if err != nil {
		return mailparse.Message{}, err
	}
	return mailparse.Parse(content)
}

func (s *Service) importMessage(ctx context.Context, message mailparse.Message, origin source) (ImportResult, error) {
	origin, err := s.redirectAnswer(ctx, message, origin)
	if err != nil {
		return ImportResult{}, err
	}
	switch message.Kind {
	case mailparse.KindBounce:
		// A bounce never becomes a ticket, because it can quote a password reset link.
		return ImportResult{Outcome: OutcomeBounce}, s.emails.RecordBounce(ctx, origin.workspaceID, message.BouncedMessageID)
	case mailparse.KindReceipt:
		return ImportResult{Outcome: OutcomeReceipt}, nil
	default:
		return s.importCorrespondence(ctx, message, origin)
	}
}

// redirectAnswer gives an answer or bounce to the workspace that wrote the email. A workspace without a
// support address sends from SMTP_FROM, which can be another workspace's support address.
func (s *Service) redirectAnswer(ctx context.Context, message mailparse.Message, origin source) (source, error) {
	workspaceID, err := s.queries.GetAnsweredWorkspaceID(ctx, store.GetAnsweredWorkspaceIDParams{
		MessageIds: append([]string{message.BouncedMessageID}, message.References...), ReceivingWorkspaceID: origin.workspaceID,
	})
	if database.IsNoRows(err) {
		return origin, nil
	}
	return source{workspaceID: workspaceID, saveProgress: origin.saveProgress}, err
}

func (s *Service) importCorrespondence(ctx context.Context, message mailparse.Message, origin source) (ImportResult, error) {
	mailboxes, err := s.queries.ListMailboxes(ctx, origin.workspaceID)
	if err != nil {
		return ImportResult{}, fmt.Errorf("list mailboxes of workspace %s: %w", origin.workspaceID, err)
	}
	if outcome, err := s.chooseOutcome(ctx, origin.workspaceID, mailboxes, message); err != nil || outcome != OutcomeStored {
		return ImportResult{Outcome: outcome}, err
	}
	if s.isOwnAddress(mailboxes, message.ReplyTo.Address) {
		message.ReplyTo = message.From
	}
	origin.mailbox = cmp.Or(origin.mailbox, findMailbox(mailboxes, message.Recipients...))
	request, err := s.prepareRequest(ctx, origin.workspaceID, message)
	if err != nil {
		return ImportResult{}, err
	}
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (ImportResult, error) {
		stored, err := s.storeRequest(ctx, request, message, origin)
		return ImportResult{Outcome: OutcomeStored, Ticket: stored}, err
	})
}

func (s *Service) storeRequest(ctx context.Context, request ticket.CustomerRequest, message mailparse.Message, origin source) (api.Ticket, error) {
	if origin.saveProgress != nil {
		if err := origin.saveProgress(ctx); err != nil {
			return api.Ticket{}, fmt.Errorf("save mailbox progress: %w", err)
		}
	}
	if origin.mailbox != nil {
		request.GroupID = origin.mailbox.DefaultGroupID
		if err := s.queries.CreateInboundEmail(ctx, store.CreateInboundEmailParams{MessageID: message.MessageID, MailboxID: origin.mailbox.ID}); err != nil {
			return api.Ticket{}, fmt.Errorf("record receiving mailbox: %w", err)
		}
	}
	author, err := s.customers.FindOrCreateCustomer(ctx, origin.workspaceID, message.ReplyTo.Name, message.ReplyTo.Address)
	if err != nil {
		return api.Ticket{}, err
	}
	request.Message.CustomerID = author.ID
	return s.tickets.ReceiveEmail(ctx, request, message.References)
}
