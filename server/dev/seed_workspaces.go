package main

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/auth"
	"github.com/covedesk/covedesk/server/internal/services"
)

const (
	mainWorkspaceName   = "Northwind Support"
	secondWorkspaceName = "Alpine Gear"
	sampleTimezone      = "Europe/Berlin"
)

var sampleGroupNames = []string{"Billing", "Orders", "Technical"}

func (s *seeder) seedWorkspaces(ctx context.Context, logins map[string]testLogin) error {
	mainID, err := createSampleWorkspace(ctx, s.Services, mainWorkspaceName)
	if err != nil {
		return err
	}
	secondID, err := createSampleWorkspace(ctx, s.Services, secondWorkspaceName)
	if err != nil {
		return err
	}
	members := []struct {
		displayName  string
		login        testLogin
		role         api.Role
		workspaceIDs []uuid.UUID
	}{
		{"Sam Rivera", logins["agent"], api.RoleAgent, []uuid.UUID{mainID}},
		{"Priya Nair", logins["admin"], api.RoleAdmin, []uuid.UUID{mainID, secondID}},
		{"Marco Bellini", logins["mfaAgent"], api.RoleAgent, []uuid.UUID{mainID}},
		{"Nora Lindgren", logins["otherWorkspaceAgent"], api.RoleAgent, []uuid.UUID{secondID}},
		{"Hana Sato", testLogin{Email: "hana@northwind.example"}, api.RoleAgent, []uuid.UUID{mainID}},
		{"Daniel Osei", testLogin{Email: "daniel@northwind.example"}, api.RoleAgent, []uuid.UUID{mainID}},
	}
	for _, member := range members {
		if _, err := createSampleMember(ctx, s.Services, member.displayName, member.login, member.role, member.workspaceIDs...); err != nil {
			return err
		}
	}
	return nil
}

func createSampleMember(ctx context.Context, s *services.Services, displayName string, login testLogin, role api.Role, workspaceIDs ...uuid.UUID) (api.User, error) {
	user, err := s.Auth.CreateUser(ctx, auth.NewUser{
		Email: login.Email, Password: login.Password, DisplayName: displayName, Locale: api.LocaleEn, Timezone: sampleTimezone,
	})
	if err != nil {
		return api.User{}, err
	}
	for _, workspaceID := range workspaceIDs {
		if err := s.Workspaces.AddMember(ctx, workspaceID, user.ID, role); err != nil {
			return api.User{}, err
		}
	}
	return user, nil
}

// createSampleWorkspace creates a workspace with groups and macros.
func createSampleWorkspace(ctx context.Context, s *services.Services, name string) (uuid.UUID, error) {
	created, err := s.Workspaces.CreateWorkspace(ctx, name, sampleTimezone, api.LocaleEn)
	if err != nil {
		return uuid.Nil, err
	}
	groupIDs := map[string]uuid.UUID{}
	for _, groupName := range sampleGroupNames {
		group, err := s.Workspaces.CreateGroup(ctx, created.ID, groupName)
		if err != nil {
			return uuid.Nil, err
		}
		groupIDs[groupName] = group.ID
	}
	for _, macro := range listSampleMacros(groupIDs) {
		if _, err := s.Workspaces.CreateMacro(ctx, created.ID, macro.Shortcut, macro.Body, macro.Actions); err != nil {
			return uuid.Nil, err
		}
	}
	return created.ID, nil
}

func listSampleMacros(groupIDs map[string]uuid.UUID) []api.Macro {
	return []api.Macro{
		{Shortcut: "hello", Body: "Hello, and thanks for getting in touch. I am looking into this now."},
		{
			Shortcut: "thanks",
			Body:     "Glad we could help! Reply any time if something else comes up.",
			Actions:  api.TicketChanges{Status: new(api.TicketStatusSolved)},
		},
		{
			Shortcut: "third-party",
			Body:     "We are waiting on our provider and will update you as soon as we hear back.",
			Actions:  api.TicketChanges{Status: new(api.TicketStatusPending)},
		},
		{
			Shortcut: "more-info",
			Body:     "Could you send a screenshot and the steps you took just before this happened?",
			Actions:  api.TicketChanges{Status: new(api.TicketStatusPending)},
		},
		{
			Shortcut: "refund",
			Body:     "I have issued the refund. It should reach your account within 5 business days.",
			Actions:  api.TicketChanges{GroupID: nullable.NewNullableWithValue(groupIDs["Billing"]), AddedTags: &[]string{"refund"}},
		},
		{
			Shortcut: "escalate",
			Body:     "I have passed this to our engineers and will keep you posted.",
			Actions:  api.TicketChanges{Priority: new(api.TicketPriorityHigh), GroupID: nullable.NewNullableWithValue(groupIDs["Technical"])},
		},
	}
}
