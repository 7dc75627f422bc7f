package main

import (
	"context"
	"encoding/json"
	"math/rand/v2"
	"net"
	"net/http"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/chat"
)

const (
	visitorHeartbeatInterval = 20 * time.Second
	visitorTypingDuration    = 3 * time.Second
	minimumVisitDuration     = 4 * time.Minute
	visitDurationSpread      = 12 * time.Minute
	// Longer than the presence timeout, so that the next visit starts a new time on site.
	visitorAbsenceDuration = 80 * time.Second
)

// runScriptedVisitors keeps a fixed set of visitors on the site. Each resumes its own identity, and
// writes only to answer an agent or after an agent ended its chat, so an unattended server gains no rows.
func (d *devServer) runScriptedVisitors(ctx context.Context) {
	for _, script := range visitorScripts {
		go func() {
			for ctx.Err() == nil {
				if err := d.runVisit(ctx, script); err != nil && ctx.Err() == nil {
					d.Logger.Warn("scripted visit failed", "timezone", script.timezone, "error", err)
				}
				d.Clock.Sleep(visitorAbsenceDuration)
			}
		}()
	}
}

// runVisit browses over the widget's protocol for some minutes, and for as long as a chat is open.
func (d *devServer) runVisit(ctx context.Context, script visitorScript) error {
	handshake, origin, err := script.prepareHandshake(ctx, d.Services, d.team.MainWorkspace.ID)
	if err != nil {
		return err
	}
	messageSignals := make(chan struct{}, 1)
	visitor, err := apiclient.ConnectVisitor(ctx, d.getLoopbackURL(), handshake, http.Header{"Origin": {origin}}, func(name string, _ json.RawMessage) {
		if name == chat.EventMessage && len(messageSignals) == 0 {
			messageSignals <- struct{}{}
		}
	})
	if err != nil {
		return err
	}
	defer visitor.Close()

	leavesAt := d.Clock.Now().Add(minimumVisitDuration + rand.N(visitDurationSpread))
	for pageURL := handshake.PageURL; ; {
		hasOpenChat, err := d.continueChat(ctx, visitor, script)
		if err != nil || (!hasOpenChat && d.Clock.Now().After(leavesAt)) {
			return err
		}
		select {
		case <-ctx.Done():
			return nil
		case <-messageSignals:
		case <-d.Clock.After(visitorHeartbeatInterval):
		}
		if !hasOpenChat && rand.N(3) == 0 {
			pageURL = origin + demoPages[rand.N(len(demoPages))].Path
		}
		if _, err := apiclient.CallEvent[any](visitor, "visitor:heartbeat", api.VisitorHeartbeat{PageURL: pageURL}); err != nil {
			return err
		}
	}
}

// continueChat sends the visitor's next message, if it is their turn.
func (d *devServer) continueChat(ctx context.Context, visitor *apiclient.Socket, script visitorScript) (hasOpenChat bool, err error) {
	session, err := apiclient.CallEvent[api.VisitorSession](visitor, "visitor:sync", api.EmptyPayload{})
	if err != nil {
		return false, err
	}
	if err := script.saveToken(ctx, d.Services, session.Token); err != nil {
		return false, err
	}
	hasOpenChat = session.State.Chat != nil && session.State.Chat.Status != api.ChatStatusEnded
	switch lastIndex := len(session.Messages) - 1; {
	case !hasOpenChat && script.question != "" && (lastIndex < 0 || d.Clock.Since(session.Messages[lastIndex].CreatedAt) > minimumVisitDuration):
		return true, d.typeMessage(visitor, script.question)
	case hasOpenChat && session.Messages[lastIndex].Sender == api.ChatSenderAgent:
		return true, d.typeMessage(visitor, scriptedReplies[lastIndex/2%len(scriptedReplies)])
	default:
		return hasOpenChat, nil
	}
}

func (d *devServer) typeMessage(visitor *apiclient.Socket, body string) error {
	if _, err := apiclient.CallEvent[any](visitor, "chat:typing", api.EmptyPayload{}); err != nil {
		return err
	}
	d.Clock.Sleep(visitorTypingDuration)
	_, err := apiclient.CallEvent[any](visitor, "chat:send", api.VisitorChatMessageInput{Body: body, IdempotencyKey: uuid.NewString()})
	return err
}

func (d *devServer) getLoopbackURL() string {
	_, port, _ := net.SplitHostPort(d.Config.HTTPAddress)
	return "http://127.0.0.1:" + port
}
