package ticket

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"math"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/cursor"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

const (
	threadPageSize = 25
	// endOfThread is greater than the sequence number of every entry.
	endOfThread int64 = math.MaxInt64
)

var deliveryStatuses = map[email.Status]api.DeliveryStatus{
	email.StatusPending: api.DeliveryStatusSending,
	email.StatusSent:    api.DeliveryStatusSent,
	email.StatusFailed:  api.DeliveryStatusFailed,
}

// messageMetadata holds the parts of a thread entry that no query reads.
type messageMetadata struct {
	Changes      []api.PropertyChange `json:"changes,omitempty"`
	Mentions     []api.Mention        `json:"mentions,omitempty"`
	QuotedText   string               `json:"quotedText,omitempty"`
	RefusedFiles []api.RefusedFile    `json:"refusedFiles,omitempty"`
	IsAutomatic  bool                 `json:"isAutomatic,omitempty"`
	IsUnverified bool                 `json:"isUnverified,omitempty"`
}

// ListMessages returns a page of a ticket's thread, newest first.
func (s *Service) ListMessages(ctx context.Context, workspaceID, ticketID uuid.UUID, pageCursor string) (api.MessageList, error) {
	beforeSequenceNumber, err := cursor.Decode(pageCursor, endOfThread)
	if err != nil {
		return api.MessageList{}, err
	}
	rows, err := s.queries.ListMessages(ctx, store.ListMessagesParams{
		WorkspaceID: workspaceID, TicketID: ticketID, BeforeSequenceNumber: beforeSequenceNumber, RowLimit: threadPageSize + 1,
	})
	if err != nil {
		return api.MessageList{}, fmt.Errorf("list messages of ticket %s: %w", ticketID, err)
	}
	if len(rows) == 0 {
		if _, err := s.getTicket(ctx, workspaceID, ticketID); err != nil {
			return api.MessageList{}, err
		}
	}
	rows, nextCursor, err := cursor.SplitPage(rows, threadPageSize, func(row store.MessageDetail) int64 { return row.SequenceNumber })
	if err != nil {
		return api.MessageList{}, err
	}
	messages, err := s.convertMessages(ctx, workspaceID, rows)
	return api.MessageList{Items: messages, NextCursor: nextCursor}, err
}

// addThreadEntry stores and publishes an entry.
func (s *Service) addThreadEntry(ctx context.Context, entry store.CreateMessageParams, metadata messageMetadata) (api.Message, error) {
	entryID, err := s.storeThreadEntry(ctx, entry, metadata)
	if err != nil {
		return api.Message{}, err
	}
	return s.publishMessage(ctx, entry.WorkspaceID, entryID)
}

// storeThreadEntry stores an entry of a new or locked ticket. By default it is a message written now.
func (s *Service) storeThreadEntry(ctx context.Context, entry store.CreateMessageParams, metadata messageMetadata) (uuid.UUID, error) {
	encodedMetadata, err := json.Marshal(metadata)
	if err != nil {
		return uuid.Nil, fmt.Errorf("encode message metadata: %w", err)
	}
	entry.ID = uuid.Must(uuid.NewV7())
	entry.Kind = cmp.Or(entry.Kind, string(api.MessageKindMessage))
	entry.CreatedAt = cmp.Or(entry.CreatedAt, s.Clock.Now())
	entry.Metadata = encodedMetadata
	if err := s.queries.CreateMessage(ctx, entry); err != nil {
		return uuid.Nil, fmt.Errorf("create message in ticket %s: %w", entry.TicketID, err)
	}
	return entry.ID, nil
}

func (s *Service) getMessageRow(ctx context.Context, workspaceID, messageID uuid.UUID) (store.MessageDetail, error) {
	row, err := s.queries.GetMessage(ctx, store.GetMessageParams{WorkspaceID: workspaceID, ID: messageID})
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("message", messageID)
	}
	return row, err
}

func (s *Service) getMessage(ctx context.Context, workspaceID, messageID uuid.UUID) (api.Message, error) {
	row, err := s.getMessageRow(ctx, workspaceID, messageID)
	if err != nil {
		return api.Message{}, err
	}
	attachments, err := s.attachments.GetAttachmentsByID(ctx, workspaceID, row.AttachmentIds)
	if err != nil {
		return api.Message{}, err
	}
	return convertMessage(row, attachments)
}

func (s *Service) convertMessages(ctx context.Context, workspaceID uuid.UUID, rows []store.MessageDetail) ([]api.Message, error) {
	var attachmentIDs []uuid.UUID
	for _, row := range rows {
		attachmentIDs = append(attachmentIDs, row.AttachmentIds...)
	}
	attachments, err := s.attachments.GetAttachmentsByID(ctx, workspaceID, attachmentIDs)
	if err != nil {
		return nil, err
	}
	messages := make([]api.Message, len(rows))
	for index, row := range rows {
		if messages[index], err = convertMessage(row, attachments); err != nil {
			return nil, err
		}
	}
	return messages, nil
}

func convertMessage(row store.MessageDetail, attachments attachment.Index) (api.Message, error) {
	var metadata messageMetadata
	if err := json.Unmarshal(row.Metadata, &metadata); err != nil {
		return api.Message{}, fmt.Errorf("decode metadata of message %s: %w", row.ID, err)
	}
	message := api.Message{
		ID:             row.ID,
		TicketID:       row.TicketID,
		Kind:           api.MessageKind(row.Kind),
		AuthorType:     getAuthorType(row),
		AuthorID:       cmp.Or(row.AgentID, row.CustomerID),
		AuthorName:     row.AuthorName,
		Body:           row.Body,
		IsInternal:     row.IsInternal,
		Attachments:    attachments.Select(row.AttachmentIds),
		Changes:        metadata.Changes,
		Mentions:       metadata.Mentions,
		QuotedText:     metadata.QuotedText,
		RefusedFiles:   metadata.RefusedFiles,
		IsAutomatic:    metadata.IsAutomatic,
		IsUnverified:   metadata.IsUnverified,
		IdempotencyKey: row.IdempotencyKey,
		CreatedAt:      row.CreatedAt,
	}
	if status, isEmailed := deliveryStatuses[email.Status(row.EmailStatus)]; isEmailed {
		message.DeliveryStatus = &status
	}
	return message, nil
}

func getAuthorType(row store.MessageDetail) api.AuthorType {
	switch {
	case row.AgentID != nil:
		return api.AuthorTypeAgent
	case row.CustomerID != nil:
		return api.AuthorTypeCustomer
	default:
		return api.AuthorTypeSystem
	}
}
