package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment/store"
	"github.com/covedesk/covedesk/server/internal/signing"
)

// The lifetimes of a signed URL in an API response and in an email.
const (
	DownloadURLLifetime = time.Hour
	EmailLinkLifetime   = 7 * 24 * time.Hour
)

const (
	tokenAudience     = "attachment"
	contentEndpoint   = "content"
	thumbnailEndpoint = "thumbnail"
	linkEndpoint      = "link"
)

// Download is an open file. The caller closes Content.
type Download struct {
	Name      string
	Mime      string
	SizeBytes int64
	Content   io.ReadCloser
}

// CreateEmailLink returns a download URL for a file that is too large to send in an email.
func (s *Service) CreateEmailLink(id uuid.UUID) (url string, expiresAt time.Time, err error) {
	expiresAt = s.Clock.Now().Add(EmailLinkLifetime)
	token, err := s.Signer.Sign(tokenAudience, id, expiresAt)
	return s.buildURL(id, linkEndpoint, token), expiresAt, err
}

// ResolveEmailLink returns the download URL for the token of an email link that has not expired.
func (s *Service) ResolveEmailLink(token string) (string, error) {
	id, err := s.Signer.Verify(tokenAudience, token)
	if err != nil {
		return "", apperror.New(apperror.KindNotFound, "not_found", "token of the email link is invalid or has expired")
	}
	return s.buildURL(id, contentEndpoint, token), nil
}

// OpenDownload opens the file of a signed URL.
func (s *Service) OpenDownload(ctx context.Context, id uuid.UUID, token string) (Download, error) {
	row, err := s.getSignedAttachment(ctx, id, token)
	if err != nil {
		return Download{}, err
	}
	return s.openFile(ctx, row)
}

// OpenContent opens a file without an access check. The caller closes the reader.
func (s *Service) OpenContent(ctx context.Context, id uuid.UUID) (io.ReadCloser, error) {
	return s.openStoredContent(ctx, buildStorageKey(id))
}

// getSignedAttachment is the access check of every signed URL.
func (s *Service) getSignedAttachment(ctx context.Context, id uuid.UUID, token string) (store.Attachment, error) {
	signedID, err := s.Signer.Verify(tokenAudience, token)
	if errors.Is(err, signing.ErrExpired) {
		return store.Attachment{}, apperror.New(apperror.KindForbidden, "download_expired", "the download link of attachment %s has expired", id)
	}
	if err != nil || signedID != id {
		return store.Attachment{}, apperror.NewNotFound("attachment", id)
	}
	return s.getAttachmentRow(ctx, id)
}

func (s *Service) openFile(ctx context.Context, row store.Attachment) (Download, error) {
	content, err := s.OpenContent(ctx, row.ID)
	return Download{Name: row.Name, Mime: row.Mime, SizeBytes: row.SizeBytes, Content: content}, err
}

func (s *Service) openStoredContent(ctx context.Context, key string) (io.ReadCloser, error) {
	reader, err := s.storage.openContent(ctx, key)
	if err != nil {
		return nil, fmt.Errorf("open stored content %s: %w", key, err)
	}
	return reader, nil
}

func (s *Service) buildURL(id uuid.UUID, endpoint, token string) string {
	return fmt.Sprintf("%s/attachments/%s/%s?token=%s", s.Config.PublicURL, id, endpoint, token)
}
