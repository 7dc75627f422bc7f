package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/signing"
)

// The lifetimes of a signed URL in an API response and in an email.
const (
	DownloadURLLifetime = time.Hour
	EmailLinkLifetime   = 7 * 24 * time.Hour
)

const (
	tokenAudience   = "attachment"
	contentEndpoint = "content"
	linkEndpoint    = "link"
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
	url, err = s.signURL(id, linkEndpoint, expiresAt)
	return url, expiresAt, err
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
	signedID, err := s.Signer.Verify(tokenAudience, token)
	if errors.Is(err, signing.ErrExpired) {
		return Download{}, apperror.New(apperror.KindForbidden, "download_expired", "the download link of attachment %s has expired", id)
	}
	if err != nil || signedID != id {
		return Download{}, apperror.NewNotFound("attachment", id)
	}
	row, err := s.queries.GetAttachment(ctx, id)
	if database.IsNoRows(err) {
		return Download{}, apperror.NewNotFound("attachment", id)
	}
	if err != nil {
		return Download{}, fmt.Errorf("get attachment %s: %w", id, err)
	}
	content, err := s.OpenContent(ctx, id)
	return Download{Name: row.Name, Mime: row.Mime, SizeBytes: row.SizeBytes, Content: content}, err
}

// OpenContent opens a file without an access check. The caller closes the reader.
func (s *Service) OpenContent(ctx context.Context, id uuid.UUID) (io.ReadCloser, error) {
	reader, err := s.storage.NewReader(ctx, buildStorageKey(id), nil)
	if err != nil {
		return nil, fmt.Errorf("open content of attachment %s: %w", id, err)
	}
	return reader, nil
}

func (s *Service) signURL(id uuid.UUID, endpoint string, expiresAt time.Time) (string, error) {
	token, err := s.Signer.Sign(tokenAudience, id, expiresAt)
	return s.buildURL(id, endpoint, token), err
}

func (s *Service) buildURL(id uuid.UUID, endpoint, token string) string {
	return fmt.Sprintf("%s/attachments/%s/%s?token=%s", s.Config.PublicURL, id, endpoint, token)
}
