package chat

import (
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/schedule"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const excerptLength = 140

func hasStatus(chat store.Chat, status api.ChatStatus) bool {
	return api.ChatStatus(chat.Status) == status
}

func isActiveWithAgent(chat store.Chat, agentID uuid.UUID) bool {
	return hasStatus(chat, api.ChatStatusActive) && *chat.AgentID == agentID
}

func getSender(authorID *uuid.UUID) api.ChatSender {
	if authorID == nil {
		return api.ChatSenderVisitor
	}
	return api.ChatSenderAgent
}

func buildVisitor(row store.Visitor) api.Visitor {
	return api.Visitor{
		ID:          row.ID,
		WorkspaceID: row.WorkspaceID,
		PageURL:     row.PageURL,
		Country:     row.Country,
		ArrivedAt:   row.ArrivedAt,
		Name:        row.Name,
		Email:       row.Email,
		IsPresent:   row.LeftAt == nil,
		CustomerID:  row.CustomerID,
	}
}

func buildChat(row store.ListChatsByIDRow) api.Chat {
	chat := api.Chat{
		ID:          row.Chat.ID,
		WorkspaceID: row.Chat.WorkspaceID,
		VisitorID:   row.Chat.VisitorID,
		Visitor:     buildVisitor(row.Visitor),
		AgentID:     row.Chat.AgentID,
		AgentName:   row.AgentName,
		Status:      api.ChatStatus(row.Chat.Status),
		StartedAt:   row.Chat.StartedAt,
		Proactive:   row.Chat.IsProactive,
		UnreadCount: row.UnreadCount,
		TicketID:    row.Chat.TicketID,
		Version:     row.Chat.Version,
	}
	if row.LastBody != nil {
		chat.LastMessage = &api.ChatMessagePreview{
			Sender:    getSender(row.LastAuthorID),
			Excerpt:   buildExcerpt(*row.LastBody),
			CreatedAt: *row.LastCreatedAt,
		}
	}
	return chat
}

func buildExcerpt(body string) string {
	return textinput.TruncateLine(body, excerptLength)
}

func buildMessage(row store.ChatMessage) api.ChatMessage {
	return api.ChatMessage{
		ID:             row.ID,
		ChatID:         row.ChatID,
		Sequence:       row.Sequence,
		Sender:         getSender(row.AuthorID),
		AuthorID:       row.AuthorID,
		AuthorName:     row.AuthorName,
		Body:           row.Body,
		IdempotencyKey: row.IdempotencyKey,
		CreatedAt:      row.CreatedAt,
	}
}

// removeAuthorID returns message as a visitor receives it.
func removeAuthorID(message api.ChatMessage) api.ChatMessage {
	message.AuthorID = nil
	return message
}

// findClosure returns nil during working hours.
func findClosure(workingHours schedule.Weekly, now time.Time) *api.WorkspaceClosure {
	if workingHours.Contains(now) {
		return nil
	}
	if opensAt, hasChange := workingHours.FindNextChange(now); hasChange {
		return &api.WorkspaceClosure{OpensAt: &opensAt}
	}
	return &api.WorkspaceClosure{}
}
