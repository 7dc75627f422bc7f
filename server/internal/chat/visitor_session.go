package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	maximumNameLength    = 100
	visitorTokenAudience = "visitor"
	visitorTokenLifetime = 30 * 24 * time.Hour
)

var connectionLimit = ratelimit.Limit{Name: "visitor-connection", Count: 120, Window: time.Minute}

// VisitorIdentity is the visitor that a socket acts as.
type VisitorIdentity struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	// networkKey is the key of the rate limits that a new identity must not reset.
	networkKey string
}

// VisitorConnection is a widget's handshake and what the transport knows about it.
type VisitorConnection struct {
	api.VisitorHandshake
	Origin   string
	ClientIP string
	// ProxyCountry is the country that a trusted proxy reported, if any.
	ProxyCountry string
}

// ConnectVisitor resumes the visitor that the token names. Without a valid token it creates a visitor.
func (s *Service) ConnectVisitor(ctx context.Context, connection VisitorConnection) (VisitorIdentity, error) {
	visitor := VisitorIdentity{
		WorkspaceID: connection.WorkspaceID,
		networkKey:  connection.WorkspaceID.String() + ":" + ratelimit.GetNetworkKey(connection.ClientIP),
	}
	if err := s.authorizeOrigin(ctx, connection.WorkspaceID, connection.Origin); err != nil {
		return visitor, err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, connectionLimit, visitor.networkKey); err != nil {
		return visitor, err
	}
	pageURL, err := parsePageURL(connection.PageURL)
	if err != nil {
		return visitor, err
	}
	if visitor.ID, err = s.Signer.Verify(visitorTokenAudience, connection.Token); err == nil {
		if err := s.renewPresence(ctx, visitor, pageURL); !database.IsNoRows(err) {
			return visitor, err
		}
	}
	visitor.ID, err = s.queries.CreateVisitor(ctx, store.CreateVisitorParams{
		WorkspaceID: visitor.WorkspaceID, PageURL: pageURL, Country: findCountry(connection.ProxyCountry, connection.Timezone), Now: s.Clock.Now(),
	})
	return visitor, err
}

// GetVisitorSession returns a fresh token, and the visitor's latest chat with its messages.
func (s *Service) GetVisitorSession(ctx context.Context, visitor VisitorIdentity) (api.VisitorSession, error) {
	token, err := s.Signer.Sign(visitorTokenAudience, visitor.ID, s.Clock.Now().Add(visitorTokenLifetime))
	if err != nil {
		return api.VisitorSession{}, err
	}
	session := api.VisitorSession{Token: token, Messages: []api.ChatMessage{}}
	session.State, err = s.getVisitorState(ctx, visitor.WorkspaceID, visitor.ID)
	if err == nil && session.State.Chat != nil {
		session.Messages, err = s.ListMessages(ctx, visitor.WorkspaceID, session.State.Chat.ID)
	}
	for index, message := range session.Messages {
		session.Messages[index] = removeAuthorID(message)
	}
	return session, err
}

// IdentifyVisitor stores the name and address that a visitor typed. The address is unverified,
// so no customer is looked up and the result is the same for every address.
func (s *Service) IdentifyVisitor(ctx context.Context, visitor VisitorIdentity, contact api.VisitorContact) (api.VisitorState, error) {
	email, err := textinput.ParseEmail("email", contact.Email)
	if err != nil {
		return api.VisitorState{}, err
	}
	name := textinput.TruncateLine(contact.Name, maximumNameLength)
	if err := s.queries.UpdateVisitorContact(ctx, store.UpdateVisitorContactParams{ID: visitor.ID, Name: name, Email: email}); err != nil {
		return api.VisitorState{}, fmt.Errorf("update contact of visitor %s: %w", visitor.ID, err)
	}
	if err := s.publishOpenChat(ctx, visitor); err != nil {
		return api.VisitorState{}, err
	}
	return s.getVisitorState(ctx, visitor.WorkspaceID, visitor.ID)
}

func (s *Service) getVisitorState(ctx context.Context, workspaceID, visitorID uuid.UUID) (api.VisitorState, error) {
	chatWorkspace, err := s.workspaces.GetWorkspace(ctx, workspaceID)
	if err != nil {
		return api.VisitorState{}, err
	}
	visitor, err := s.queries.GetVisitor(ctx, store.GetVisitorParams{WorkspaceID: workspaceID, ID: visitorID})
	if err != nil {
		return api.VisitorState{}, fmt.Errorf("get visitor %s: %w", visitorID, err)
	}
	state := api.VisitorState{HasEmail: visitor.Email != "", Closure: findClosure(chatWorkspace.Schedule, s.Clock.Now())}
	if state.HasOnlineAgent, err = s.queries.HasOnlineAgent(ctx, workspaceID); err != nil {
		return api.VisitorState{}, fmt.Errorf("find online agent of workspace %s: %w", workspaceID, err)
	}
	latest, err := s.queries.GetLatestVisitorChat(ctx, visitorID)
	if database.IsNoRows(err) {
		return state, nil
	}
	state.Chat = &api.VisitorChat{
		ID: latest.Chat.ID, Status: api.ChatStatus(latest.Chat.Status), AgentName: latest.AgentName,
		HasTicket: latest.Chat.TicketID != nil, Version: latest.Chat.Version,
	}
	return state, err
}

// publishOpenChat sends agents the visitor's chat after a change to the visitor.
func (s *Service) publishOpenChat(ctx context.Context, visitor VisitorIdentity) error {
	return s.applyToOpenChat(ctx, visitor, func(chat store.Chat) { s.publishChat(ctx, getAgentRoom(chat), EventChatUpdated, chat) })
}

// applyToOpenChat does nothing if the visitor has no open chat.
func (s *Service) applyToOpenChat(ctx context.Context, visitor VisitorIdentity, apply func(chat store.Chat)) error {
	chat, err := s.queries.GetOpenChat(ctx, visitor.ID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get open chat of visitor %s: %w", visitor.ID, err)
	}
	apply(chat)
	return nil
}
