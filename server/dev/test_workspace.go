package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/schedule"
)

// Its name differs from the sample workspaces', which loadTeam finds by name.
const testWorkspaceName = "Harborline Support"

var testWorkspaceMembers = []struct {
	key         string
	mailbox     string
	displayName string
	role        api.Role
}{
	{"admin", "priya", "Priya Nair", api.RoleAdmin},
	{"agent", "sam", "Sam Rivera", api.RoleAgent},
	{"secondAgent", "hana", "Hana Sato", api.RoleAgent},
}

// handleCreateTestWorkspace gives an end-to-end test its own workspace and signed-in users.
func (d *devServer) handleCreateTestWorkspace(c *gin.Context) {
	response, err := database.CallInTransaction(c.Request.Context(), d.DB, d.createTestWorkspace)
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.JSON(http.StatusCreated, response)
}

func (d *devServer) createTestWorkspace(ctx context.Context) (gin.H, error) {
	workspaceID, err := createSampleWorkspace(ctx, d.Services, testWorkspaceName)
	if err != nil {
		return nil, err
	}
	if err := d.Workspaces.UpdateWorkingHours(ctx, workspaceID, sampleTimezone, buildAlwaysOpenHours()); err != nil {
		return nil, err
	}
	groups, err := d.Workspaces.ListGroups(ctx, workspaceID)
	if err != nil {
		return nil, err
	}
	response := gin.H{"workspaceId": workspaceID, "workspaceName": testWorkspaceName, "contactUrl": d.Workspaces.GetContactURL(workspaceID), "groups": groups}
	for _, member := range testWorkspaceMembers {
		login := testLogin{Email: fmt.Sprintf("%s@%x.example", member.mailbox, workspaceID[:4]), Password: rand.Text()}
		if response[member.key], err = d.createSignedInMember(ctx, workspaceID, member.displayName, login, member.role); err != nil {
			return nil, err
		}
	}
	return response, nil
}

func (d *devServer) createSignedInMember(ctx context.Context, workspaceID uuid.UUID, displayName string, login testLogin, role api.Role) (gin.H, error) {
	user, err := createSampleMember(ctx, d.Services, displayName, login, role, workspaceID)
	if err != nil {
		return nil, err
	}
	token, err := d.Auth.CreateSession(ctx, user.ID, "iPhone 17", "ios")
	return gin.H{"id": user.ID, "email": user.Email, "password": login.Password, "displayName": displayName, "token": token}, err
}

func buildAlwaysOpenHours() api.WorkingHours {
	hours := api.WorkingHours{}
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		hours[schedule.FormatWeekday(weekday)] = []string{"00:00", "24:00"}
	}
	return hours
}
