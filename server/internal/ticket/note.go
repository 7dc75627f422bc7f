package ticket

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// resolveMentions returns the mentions in the input's body, or an error if a picked user is not a member.
func (s *Service) resolveMentions(ctx context.Context, workspaceID uuid.UUID, input api.MessageInput) ([]api.Mention, error) {
	if len(input.MentionedUserIds) == 0 && !strings.ContainsAny(input.Body, mentionSigns) {
		return nil, nil
	}
	members, err := s.workspaces.ListMembers(ctx, workspaceID)
	if err != nil {
		return nil, err
	}
	for _, userID := range input.MentionedUserIds {
		if !slices.ContainsFunc(members, func(member api.Member) bool { return member.UserID == userID }) {
			return nil, apperror.NewInvalid("mentionedUserIds", "must name members of the workspace, got %s", userID)
		}
	}
	return FindMentions(input.Body, members, input.MentionedUserIds), nil
}

// addNote stores a note and notifies the members that it mentions.
func (s *Service) addNote(ctx context.Context, ticket store.Ticket, note store.CreateMessageParams, mentions []api.Mention) (api.Message, error) {
	mentioned := notification.Event{Kind: notification.KindMentioned, ActorID: *note.AgentID, Excerpt: note.Body}
	for _, mention := range mentions {
		mentioned.RecipientIDs = append(mentioned.RecipientIDs, mention.UserID)
	}
	if err := s.recordNotification(ctx, ticket, mentioned); err != nil {
		return api.Message{}, err
	}
	return s.addThreadEntry(ctx, note, messageMetadata{Mentions: mentions})
}
