package main

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/chat"
	"github.com/covedesk/covedesk/server/internal/identity"
)

const seededMessageInterval = 40 * time.Second

// seedChats gives the scripted visitors a past, so that the first run has waiting and active chats.
func (s *seeder) seedChats(ctx context.Context) error {
	for _, script := range visitorScripts {
		if err := s.seedVisitor(ctx, script); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedVisitor(ctx context.Context, script visitorScript) error {
	handshake, origin, err := script.prepareHandshake(ctx, s.Services, s.team.MainWorkspace.ID)
	if err != nil {
		return err
	}
	s.setTime(s.now.Add(-script.timeOnSite))
	visitor, err := s.Chats.ConnectVisitor(ctx, chat.VisitorConnection{VisitorHandshake: handshake, Origin: origin})
	if err != nil {
		return err
	}
	if script.contact.Email != "" {
		if _, err := s.Chats.IdentifyVisitor(ctx, visitor, script.contact); err != nil {
			return err
		}
	}
	if script.question != "" {
		if err := s.seedChatMessages(ctx, visitor, script); err != nil {
			return err
		}
	}
	s.setTime(s.now)
	session, err := s.Chats.GetVisitorSession(ctx, visitor)
	if err != nil {
		return err
	}
	return errors.Join(script.saveToken(ctx, s.Services, session.Token), s.Chats.RecordHeartbeat(ctx, visitor, handshake.PageURL))
}

func (s *seeder) seedChatMessages(ctx context.Context, visitor chat.VisitorIdentity, script visitorScript) error {
	question, err := s.seedVisitorMessage(ctx, visitor, script.question)
	if err != nil || script.seededAnswer == "" {
		return err
	}
	agent := identity.Actor{UserID: s.team.Agent.User.ID, DisplayName: s.team.Agent.User.DisplayName, WorkspaceID: visitor.WorkspaceID}
	if _, err := s.Chats.AcceptChat(ctx, agent, question.ChatID); err != nil {
		return err
	}
	s.fakeClock.Advance(seededMessageInterval)
	answer := api.AgentChatMessageInput{ChatID: question.ChatID, Body: script.seededAnswer, IdempotencyKey: uuid.NewString()}
	if _, err := s.Chats.SendAgentMessage(ctx, agent, answer); err != nil {
		return err
	}
	for _, body := range script.seededFollowUps {
		if _, err := s.seedVisitorMessage(ctx, visitor, body); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedVisitorMessage(ctx context.Context, visitor chat.VisitorIdentity, body string) (api.ChatMessage, error) {
	s.fakeClock.Advance(seededMessageInterval)
	return s.Chats.SendVisitorMessage(ctx, visitor, api.VisitorChatMessageInput{Body: body, IdempotencyKey: uuid.NewString()})
}
