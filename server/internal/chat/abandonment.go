package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
)

const abandonedChatTimeout = 10 * time.Minute

// abandonmentOutcome is what is due for a chat because its visitor has left.
type abandonmentOutcome int

const (
	outcomeNone abandonmentOutcome = iota
	outcomeEnd
	outcomeConvert
	outcomeRequeue
)

func decideAbandonment(chat store.Chat, visitor store.Visitor, now time.Time) abandonmentOutcome {
	if visitor.LeftAt == nil || hasStatus(chat, api.ChatStatusEnded) {
		return outcomeNone
	}
	// An agent who accepts a chat after its visitor left keeps it for the whole timeout.
	timeoutStart := *visitor.LeftAt
	isAcceptedAfterLeaving := chat.AssignedAt != nil && !chat.AssignedAt.Before(timeoutStart)
	if isAcceptedAfterLeaving {
		timeoutStart = *chat.AssignedAt
	}
	switch {
	case (chat.IsAnswered || isAcceptedAfterLeaving) && now.Sub(timeoutStart) < abandonedChatTimeout:
		return outcomeNone
	case chat.IsAnswered:
		return outcomeEnd
	case visitor.Email != "":
		return outcomeConvert
	case hasStatus(chat, api.ChatStatusActive):
		return outcomeRequeue
	default:
		return outcomeNone
	}
}

// resolveAbandonedChats uses a transaction for each chat, so that one failure delays no other chat.
func (s *Service) resolveAbandonedChats(ctx context.Context) error {
	rows, err := s.queries.ListAbandonedChats(ctx)
	for _, row := range rows {
		if decideAbandonment(row.Chat, row.Visitor, s.Clock.Now()) == outcomeNone {
			continue
		}
		if _, chatErr := s.changeChat(ctx, row.Chat.WorkspaceID, row.Chat.ID, s.resolveAbandonedChat); chatErr != nil {
			err = errors.Join(err, fmt.Errorf("resolve abandoned chat %s: %w", row.Chat.ID, chatErr))
		}
	}
	return err
}

// resolveAbandonedChat decides again under the lock: the visitor, an agent or another instance may have acted.
func (s *Service) resolveAbandonedChat(ctx context.Context, chat store.Chat) error {
	visitor, err := s.queries.GetVisitor(ctx, store.GetVisitorParams{WorkspaceID: chat.WorkspaceID, ID: chat.VisitorID})
	if err != nil {
		return err
	}
	switch decideAbandonment(chat, visitor, s.Clock.Now()) {
	case outcomeEnd:
		return s.endChat(ctx, chat)
	case outcomeConvert:
		return s.convertToTicket(ctx, chat, api.ChatConversion{Name: visitor.Name, Email: visitor.Email}, nil)
	case outcomeRequeue:
		return s.requeueChat(ctx, chat)
	default:
		return nil
	}
}
