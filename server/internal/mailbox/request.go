package mailbox

import (
	"bytes"
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/mailparse"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

// prepareRequest stores the message's files, and names the refused ones in the request.
func (s *Service) prepareRequest(ctx context.Context, workspaceID uuid.UUID, message mailparse.Message) (ticket.CustomerRequest, error) {
	customerMessage := ticket.CustomerMessage{
		Body:           message.Body,
		QuotedText:     message.QuotedText,
		EmailMessageID: message.MessageID,
		IsAutomatic:    message.Kind == mailparse.KindAutomatic,
		// Mail servers authenticate From, never Reply-To.
		IsUnverified: message.ReplyTo.Address != message.From.Address,
	}
	for _, file := range message.Files {
		saved, err := s.saveFile(ctx, workspaceID, file, len(customerMessage.AttachmentIDs))
		if refusal, isRefused := errors.AsType[*apperror.Error](err); isRefused {
			customerMessage.RefusedFiles = append(customerMessage.RefusedFiles, api.RefusedFile{Name: cmp.Or(file.Name, file.ContentType), Code: refusal.Code})
			continue
		}
		if err != nil {
			return ticket.CustomerRequest{}, err
		}
		customerMessage.AttachmentIDs = append(customerMessage.AttachmentIDs, saved.ID)
	}
	return ticket.CustomerRequest{WorkspaceID: workspaceID, Subject: message.Subject, Message: customerMessage}, nil
}

func (s *Service) saveFile(ctx context.Context, workspaceID uuid.UUID, file mailparse.File, savedCount int) (api.Attachment, error) {
	if savedCount == attachment.MaximumCount {
		return api.Attachment{}, apperror.New(apperror.KindInvalid, attachment.CodeTooMany, "a message must have at most %d files", attachment.MaximumCount)
	}
	return s.attachments.SaveFile(ctx, attachment.File{WorkspaceID: workspaceID, Name: file.Name, Content: bytes.NewReader(file.Content)})
}
