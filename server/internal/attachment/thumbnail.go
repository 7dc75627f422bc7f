package attachment

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/thumbnail"
)

// Decoding holds the whole file and all of its pixels in memory.
const thumbnailConcurrency = 1

// OpenThumbnail opens the thumbnail of a signed URL's image, or the image itself if scaling fails or saves nothing.
// The first request creates the thumbnail, so that an upload needs no memory for decoding.
func (s *Service) OpenThumbnail(ctx context.Context, id uuid.UUID, token string) (Download, error) {
	row, err := s.getSignedAttachment(ctx, id, token)
	if err != nil {
		return Download{}, err
	}
	if !isImage(row) {
		return Download{}, apperror.NewNotFound("thumbnail", id)
	}
	if row.ThumbnailMime == nil {
		if row, err = s.createThumbnail(ctx, id); err != nil {
			return Download{}, err
		}
	}
	if *row.ThumbnailMime == "" {
		return s.openFile(ctx, row)
	}
	content, err := s.openStoredContent(ctx, buildThumbnailKey(id))
	return Download{Name: row.Name, Mime: *row.ThumbnailMime, SizeBytes: row.ThumbnailSizeBytes, Content: content}, err
}

// createThumbnail returns the attachment's row with its thumbnail columns set.
func (s *Service) createThumbnail(ctx context.Context, id uuid.UUID) (store.Attachment, error) {
	if err := s.thumbnailSemaphore.Acquire(ctx, 1); err != nil {
		return store.Attachment{}, err
	}
	defer s.thumbnailSemaphore.Release(1)
	// Another request can have created it during the wait.
	row, err := s.getAttachmentRow(ctx, id)
	if err != nil || row.ThumbnailMime != nil {
		return row, err
	}
	scaled, err := s.writeThumbnail(ctx, row)
	if err != nil {
		return row, fmt.Errorf("write thumbnail of attachment %s: %w", id, err)
	}
	row, err = s.queries.SetThumbnail(ctx, store.SetThumbnailParams{ID: id, ThumbnailMime: &scaled.Mime, ThumbnailSizeBytes: int64(len(scaled.Content))})
	if database.IsNoRows(err) {
		// The attachment was pruned meanwhile, so nothing else would delete its thumbnail.
		return row, errors.Join(apperror.NewNotFound("attachment", id), s.deleteContent(ctx, id))
	}
	return row, err
}

// writeThumbnail returns the zero value, and stores nothing, if the file is to be served as its own thumbnail.
func (s *Service) writeThumbnail(ctx context.Context, row store.Attachment) (thumbnail.Thumbnail, error) {
	content, err := s.readContent(ctx, row)
	if err != nil {
		return thumbnail.Thumbnail{}, err
	}
	scaled, err := thumbnail.Create(content)
	if err != nil {
		s.Logger.InfoContext(ctx, "serve image without a thumbnail", "attachmentId", row.ID, "reason", err)
		return thumbnail.Thumbnail{}, nil
	}
	if len(scaled.Content) >= len(content) {
		return thumbnail.Thumbnail{}, nil
	}
	_, err = s.storage.writeContent(ctx, buildThumbnailKey(row.ID), scaled.Mime, bytes.NewReader(scaled.Content))
	return scaled, err
}

// readContent reads the file before it is decoded, so that a storage failure is not recorded as an invalid image.
func (s *Service) readContent(ctx context.Context, row store.Attachment) ([]byte, error) {
	reader, err := s.OpenContent(ctx, row.ID)
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	content := make([]byte, row.SizeBytes)
	_, err = io.ReadFull(reader, content)
	return content, err
}

func isImage(row store.Attachment) bool {
	return strings.HasPrefix(row.Mime, "image/")
}

func buildThumbnailKey(id uuid.UUID) string {
	return buildStorageKey(id) + "-thumbnail"
}
