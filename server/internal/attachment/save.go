package attachment

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment/store"
)

// File is a file to store. UploaderID is nil for a customer's file.
type File struct {
	WorkspaceID uuid.UUID
	UploaderID  *uuid.UUID
	Name        string
	Content     io.Reader
}

// SaveFile checks the type and size of file while it streams to storage. Call it outside a
// transaction: a rollback would leave the content without the row through which it is pruned.
func (s *Service) SaveFile(ctx context.Context, file File) (api.Attachment, error) {
	content := bufio.NewReaderSize(file.Content, detectionBytes)
	header, err := content.Peek(detectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return api.Attachment{}, fmt.Errorf("read file header: %w", err)
	}
	name := normalizeFileName(file.Name)
	detectedType, err := detectFileType(header, name)
	if err != nil {
		return api.Attachment{}, err
	}
	id := uuid.New()
	sizeBytes, err := s.storage.writeContent(ctx, buildStorageKey(id), detectedType.mime, content)
	if err != nil {
		return api.Attachment{}, fmt.Errorf("write content of attachment %s: %w", id, err)
	}
	row, err := s.queries.CreateAttachment(ctx, store.CreateAttachmentParams{
		ID:          id,
		WorkspaceID: file.WorkspaceID,
		UploaderID:  file.UploaderID,
		Name:        buildFileName(name, detectedType),
		Mime:        detectedType.mime,
		SizeBytes:   sizeBytes,
		CreatedAt:   s.Clock.Now(),
	})
	if err != nil {
		return api.Attachment{}, errors.Join(fmt.Errorf("create attachment %s: %w", id, err), s.deleteContent(context.WithoutCancel(ctx), id))
	}
	return s.convertAttachment(row)
}
