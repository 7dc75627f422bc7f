package attachment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/attachment/store"
	"github.com/covedesk/covedesk/server/internal/database"
)

// UnclaimedLifetime is how long an upload is kept without a message. The app uploads the files of an older draft again.
const UnclaimedLifetime = 7 * 24 * time.Hour

const pruneBatchSize = 100

// DeleteUnclaimedAttachments deletes the uploads that no message used within UnclaimedLifetime.
func (s *Service) DeleteUnclaimedAttachments(ctx context.Context) error {
	for {
		deletedCount, err := database.CallInTransaction(ctx, s.DB, s.deleteUnclaimedBatch)
		if err != nil || deletedCount < pruneBatchSize {
			return err
		}
	}
}

func (s *Service) deleteUnclaimedBatch(ctx context.Context) (int, error) {
	ids, err := s.queries.DeleteUnclaimedAttachments(ctx, store.DeleteUnclaimedAttachmentsParams{CreatedBefore: s.getUnclaimedCutoff(), BatchSize: pruneBatchSize})
	if err != nil {
		return 0, fmt.Errorf("delete unclaimed attachments: %w", err)
	}
	for _, id := range ids {
		if err := s.deleteContent(ctx, id); err != nil {
			return 0, err
		}
	}
	return len(ids), nil
}

// getUnclaimedCutoff also bounds claims, because a batch that rolls back restores rows whose content is gone.
func (s *Service) getUnclaimedCutoff() time.Time {
	return s.Clock.Now().Add(-UnclaimedLifetime)
}

// deleteContent deletes the file and its thumbnail from storage.
func (s *Service) deleteContent(ctx context.Context, id uuid.UUID) error {
	for _, key := range []string{buildStorageKey(id), buildThumbnailKey(id)} {
		if err := s.storage.deleteContent(ctx, key); err != nil {
			return fmt.Errorf("delete stored content %s: %w", key, err)
		}
	}
	return nil
}
