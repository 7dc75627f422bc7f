package attachment

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment/store"
)

const idsField = "attachmentIds"

// ClaimAttachments marks the uploader's unused files as part of a message, and returns them in the
// order of ids. Call it in the message's transaction, so that an error leaves every file unclaimed.
func (s *Service) ClaimAttachments(ctx context.Context, workspaceID uuid.UUID, uploaderID *uuid.UUID, ids []uuid.UUID) ([]api.Attachment, error) {
	if len(ids) == 0 {
		return []api.Attachment{}, nil
	}
	if len(ids) > MaximumCount {
		return nil, apperror.NewInvalid(idsField, "must have at most %d items, got %d", MaximumCount, len(ids)).WithCode(CodeTooMany)
	}
	rows, err := s.queries.ClaimAttachments(ctx, store.ClaimAttachmentsParams{WorkspaceID: workspaceID, UploaderID: uploaderID, Ids: ids, CreatedSince: s.getUnclaimedCutoff()})
	if err != nil {
		return nil, fmt.Errorf("claim attachments %v: %w", ids, err)
	}
	claimed, err := s.buildIndex(rows)
	if err != nil {
		return nil, err
	}
	return claimed.Select(ids), validateClaim(ids, claimed)
}

func validateClaim(ids []uuid.UUID, claimed Index) error {
	unavailableIDs := slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool {
		_, isClaimed := claimed[id]
		return isClaimed
	})
	if len(unavailableIDs) > 0 {
		return apperror.NewInvalid(idsField, "must name the sender's unused uploads, got %v", unavailableIDs).
			WithCode(CodeUnavailable).WithDetails(map[string]any{idsField: unavailableIDs})
	}
	if len(claimed) < len(ids) {
		return apperror.NewInvalid(idsField, "must not contain duplicates")
	}
	return nil
}
