package email

import (
	"context"
	"time"

	"github.com/wneessen/go-mail"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
)

// MaximumAttachedBytes keeps a message under 10 MB after base64, which is Postfix's default limit.
const MaximumAttachedBytes = 7_000_000

const fileLinkDayCount = int(attachment.EmailLinkLifetime / (24 * time.Hour))

type fileLink struct {
	Name string
	URL  string
}

// attachOrLinkFiles attaches each file that still fits in MaximumAttachedBytes, and returns expiring links to the others.
func (s *Service) attachOrLinkFiles(ctx context.Context, mimeMessage *mail.Msg, message Message) ([]fileLink, error) {
	index, err := s.attachments.GetAttachmentsByID(ctx, message.WorkspaceID, message.AttachmentIDs)
	if err != nil {
		return nil, err
	}
	var links []fileLink
	var attachedBytes int64
	for _, file := range index.Select(message.AttachmentIDs) {
		if attachedBytes+file.SizeBytes <= MaximumAttachedBytes {
			attachedBytes += file.SizeBytes
			if err := s.attachFile(ctx, mimeMessage, file); err != nil {
				return nil, err
			}
			continue
		}
		url, _, err := s.attachments.CreateEmailLink(file.ID)
		if err != nil {
			return nil, err
		}
		links = append(links, fileLink{Name: file.Name, URL: url})
	}
	return links, nil
}

func (s *Service) attachFile(ctx context.Context, mimeMessage *mail.Msg, file api.Attachment) error {
	content, err := s.attachments.OpenContent(ctx, file.ID)
	if err != nil {
		return err
	}
	defer content.Close()
	return mimeMessage.AttachReader(file.Name, content, mail.WithFileContentType(mail.ContentType(file.Mime)))
}
