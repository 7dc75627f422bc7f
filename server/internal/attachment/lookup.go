package attachment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment/store"
	"github.com/covedesk/covedesk/server/internal/database"
)

// Index holds attachments by id.
type Index map[uuid.UUID]api.Attachment

// Select returns the attachments with the given ids, in that order. The result is never nil.
func (index Index) Select(ids []uuid.UUID) []api.Attachment {
	attachments := make([]api.Attachment, 0, len(ids))
	for _, id := range ids {
		if attachment, ok := index[id]; ok {
			attachments = append(attachments, attachment)
		}
	}
	return attachments
}

// GetAttachmentsByID returns the workspace's attachments among ids, with new download URLs.
func (s *Service) GetAttachmentsByID(ctx context.Context, workspaceID uuid.UUID, ids []uuid.UUID) (Index, error) {
	if len(ids) == 0 {
		return Index{}, nil
	}
	rows, err := s.queries.ListAttachments(ctx, store.ListAttachmentsParams{WorkspaceID: workspaceID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list attachments of workspace %s: %w", workspaceID, err)
	}
	return s.buildIndex(rows)
}

// GetAttachment returns one of the workspace's attachments, with a new download URL.
func (s *Service) GetAttachment(ctx context.Context, workspaceID, id uuid.UUID) (api.Attachment, error) {
	index, err := s.GetAttachmentsByID(ctx, workspaceID, []uuid.UUID{id})
	if err == nil && len(index) == 0 {
		err = apperror.NewNotFound("attachment", id)
	}
	return index[id], err
}

func (s *Service) getAttachmentRow(ctx context.Context, id uuid.UUID) (store.Attachment, error) {
	row, err := s.queries.GetAttachment(ctx, id)
	if database.IsNoRows(err) {
		return row, apperror.NewNotFound("attachment", id)
	}
	return row, err
}

func (s *Service) buildIndex(rows []store.Attachment) (Index, error) {
	index := make(Index, len(rows))
	for _, row := range rows {
		attachment, err := s.convertAttachment(row)
		if err != nil {
			return nil, err
		}
		index[row.ID] = attachment
	}
	return index, nil
}

func (s *Service) convertAttachment(row store.Attachment) (api.Attachment, error) {
	token, err := s.Signer.Sign(tokenAudience, row.ID, s.Clock.Now().Add(DownloadURLLifetime))
	attachment := api.Attachment{ID: row.ID, URL: s.buildURL(row.ID, contentEndpoint, token), Mime: row.Mime, SizeBytes: row.SizeBytes, Name: row.Name}
	if isImage(row) {
		attachment.ThumbnailURL = s.buildURL(row.ID, thumbnailEndpoint, token)
	}
	return attachment, err
}
