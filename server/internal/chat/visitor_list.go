package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/cursor"
	"github.com/covedesk/covedesk/server/internal/event"
)

const (
	visitorPageSize         = 50
	maximumVisitorBatchSize = 20
)

type visitorCursor struct {
	ArrivedAt time.Time `json:"arrivedAt"`
	ID        uuid.UUID `json:"id"`
}

// ListVisitors returns one page of the visitors who are present, earliest arrival first.
func (s *Service) ListVisitors(ctx context.Context, workspaceID uuid.UUID, encodedCursor string) (api.VisitorList, error) {
	after, err := cursor.Decode(encodedCursor, visitorCursor{})
	if err != nil {
		return api.VisitorList{}, err
	}
	visitorIDs, err := s.queries.ListPresentVisitorIDs(ctx, store.ListPresentVisitorIDsParams{
		WorkspaceID: workspaceID, AfterArrivedAt: after.ArrivedAt, AfterID: after.ID, RowLimit: visitorPageSize + 1,
	})
	if err != nil {
		return api.VisitorList{}, fmt.Errorf("list visitors of workspace %s: %w", workspaceID, err)
	}
	visitors, err := s.loadVisitors(ctx, visitorIDs)
	if err != nil {
		return api.VisitorList{}, err
	}
	page, nextCursor, err := cursor.SplitPage(visitors, visitorPageSize, func(last api.Visitor) visitorCursor {
		return visitorCursor{ArrivedAt: last.ArrivedAt, ID: last.ID}
	})
	return api.VisitorList{Items: page, NextCursor: nextCursor}, err
}

// PublishVisitorUpdates sends each workspace one event with the visitors who changed since the last call.
// A large batch holds only the count: every phone receives it, and those that show the list refetch.
func (s *Service) PublishVisitorUpdates(ctx context.Context) error {
	batches, err := s.queries.ClaimChangedVisitors(ctx)
	if err != nil {
		return fmt.Errorf("claim changed visitors: %w", err)
	}
	for _, batch := range batches {
		update := api.VisitorUpdate{Visitors: []api.Visitor{}, IsTruncated: len(batch.VisitorIds) > maximumVisitorBatchSize}
		if !update.IsTruncated {
			if update.Visitors, err = s.loadVisitors(ctx, batch.VisitorIds); err != nil {
				return err
			}
		}
		if update.VisitorCount, err = s.queries.CountPresentVisitors(ctx, batch.WorkspaceID); err != nil {
			return fmt.Errorf("count visitors of workspace %s: %w", batch.WorkspaceID, err)
		}
		s.Events.Publish(ctx, event.GetWorkspaceRoom(batch.WorkspaceID), EventVisitorUpdate, update)
	}
	return nil
}

func (s *Service) loadVisitors(ctx context.Context, visitorIDs []uuid.UUID) ([]api.Visitor, error) {
	rows, err := s.queries.ListVisitorsByID(ctx, visitorIDs)
	if err != nil {
		return nil, fmt.Errorf("load %d visitors: %w", len(visitorIDs), err)
	}
	visitors := make([]api.Visitor, len(rows))
	for index, row := range rows {
		visitors[index] = buildVisitor(row.Visitor)
		visitors[index].ChatID, visitors[index].ChatAgentID = row.ChatID, row.ChatAgentID
	}
	return visitors, nil
}
