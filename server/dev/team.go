package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

const accountsPath = "../dev/accounts.json"

var loginKeys = []string{"agent", "admin", "mfaAgent", "otherWorkspaceAgent"}

// testLogin is one entry of dev/accounts.json.
type testLogin struct {
	Key        string
	Email      string `json:"email"`
	Password   string `json:"password"`
	TOTPSecret string `json:"totpSecret"`
	User       api.User
}

// sampleTeam names the seeded workspaces and test logins.
type sampleTeam struct {
	MainWorkspace       workspace.Workspace
	SecondWorkspace     workspace.Workspace
	Agent               testLogin
	Admin               testLogin
	MFAAgent            testLogin
	OtherWorkspaceAgent testLogin
	Logins              []testLogin
}

func readLogins() (map[string]testLogin, error) {
	content, err := os.ReadFile(accountsPath)
	if err != nil {
		return nil, err
	}
	var logins map[string]testLogin
	if err := json.Unmarshal(content, &logins); err != nil {
		return nil, fmt.Errorf("parse %s: %w", accountsPath, err)
	}
	return logins, nil
}

func (s *seeder) loadTeam(ctx context.Context, logins map[string]testLogin) (team sampleTeam, err error) {
	for _, key := range loginKeys {
		login := logins[key]
		login.Key = key
		if login.User, err = s.Auth.GetUserByEmail(ctx, login.Email); err != nil {
			return team, fmt.Errorf("the database holds other data than the sample data: %w", err)
		}
		team.Logins = append(team.Logins, login)
	}
	team.Agent, team.Admin, team.MFAAgent, team.OtherWorkspaceAgent = team.Logins[0], team.Logins[1], team.Logins[2], team.Logins[3]
	workspaces, err := s.Workspaces.ListWorkspaces(ctx)
	for _, candidate := range workspaces {
		switch candidate.Name {
		case mainWorkspaceName:
			team.MainWorkspace = candidate
		case secondWorkspaceName:
			team.SecondWorkspace = candidate
		}
	}
	return team, err
}
