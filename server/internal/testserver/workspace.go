package testserver

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/auth"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// Timezone is the timezone of every workspace and user that these helpers create.
const Timezone = "Europe/Berlin"

// Password is the password of every user that AddMember creates. It differs in each test run.
var Password = rand.Text()

// Workspace is a workspace on a test server.
type Workspace struct {
	workspace.Workspace
	server *Server
}

// CreateWorkspace adds a workspace without members.
func (s *Server) CreateWorkspace(name string) Workspace {
	s.t.Helper()
	created, err := s.Workspaces.CreateWorkspace(s.t.Context(), name, Timezone, api.LocaleEn)
	require.NoError(s.t, err)
	return Workspace{Workspace: created, server: s}
}

// AddAgent creates a user with the agent role and returns their signed-in client.
func (w Workspace) AddAgent(displayName string) *Client {
	w.server.t.Helper()
	return w.AddMember(displayName, api.RoleAgent)
}

// AddAdmin creates a user with the admin role and returns their signed-in client.
func (w Workspace) AddAdmin(displayName string) *Client {
	w.server.t.Helper()
	return w.AddMember(displayName, api.RoleAdmin)
}

// AddMember creates a user with a random email address and returns their signed-in client.
func (w Workspace) AddMember(displayName string, role api.Role) *Client {
	t := w.server.t
	t.Helper()
	user, err := w.server.Auth.CreateUser(t.Context(), auth.NewUser{
		Email:       strings.ToLower(rand.Text()) + "@team.example",
		DisplayName: displayName,
		Password:    Password,
		Locale:      api.LocaleEn,
		Timezone:    Timezone,
	})
	require.NoError(t, err)
	require.NoError(t, w.server.Workspaces.AddMember(t.Context(), w.ID, user.ID, role))
	return w.server.SignIn(user, w.ID)
}

// AddGroup creates a group.
func (w Workspace) AddGroup(name string) api.Group {
	w.server.t.Helper()
	group, err := w.server.Workspaces.CreateGroup(w.server.t.Context(), w.ID, name)
	require.NoError(w.server.t, err)
	return group
}

// SignIn starts another session for a member of the workspace.
func (s *Server) SignIn(user api.User, workspaceID uuid.UUID) *Client {
	s.t.Helper()
	token, err := s.Auth.CreateSession(s.t.Context(), user.ID, "Test phone", "ios")
	require.NoError(s.t, err)
	client := s.NewClient(token, workspaceID)
	client.User = user
	client.Actor, err = s.Auth.Authenticate(s.t.Context(), token, workspaceID)
	require.NoError(s.t, err)
	return client
}
