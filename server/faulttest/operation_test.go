//go:build faults

package faulttest

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/database"
)

func TestEmptyDatabaseLeadsToSignedInAdmin(t *testing.T) {
	c := startCluster(t)

	memberships := callAPI[api.MembershipList](c, 1, http.MethodGet, "/me/memberships", nil).Items

	require.Len(t, memberships, 1)
	assert.Equal(t, api.RoleAdmin, memberships[0].Role)
}

func TestBinaryServesPagesAndWidgetOutsideTheCheckout(t *testing.T) {
	c := startCluster(t)

	for _, path := range []string{"/contact/" + c.workspaceID.String(), "/static/page.css", "/widget.js"} {
		assert.NoError(t, c.getClient(0).SendJSON(t.Context(), http.MethodGet, path, nil, nil))
	}
}

func TestRestoredBackupServesTheSameTickets(t *testing.T) {
	c := startCluster(t)
	c.createTicket()
	expected := callAPI[api.TicketList](c, 0, http.MethodGet, "/tickets?q=charged", nil)
	require.Len(t, expected.Items, 1)
	c.postgres.runProgram("pg_dump", "--format=custom", "--file=covedesk.dump", c.postgres.url)

	c.restartInstances(func() {
		require.NoError(t, database.Drop(t.Context(), c.postgres.url))
		require.NoError(t, database.CreateIfMissing(t.Context(), c.postgres.url))
		c.postgres.runProgram("pg_restore", "--no-owner", "--single-transaction", "--dbname="+c.postgres.url, "covedesk.dump")
	})

	assert.Equal(t, expected, callAPI[api.TicketList](c, 0, http.MethodGet, "/tickets?q=charged", nil))
}

func TestEveryLogLineIsJSON(t *testing.T) {
	c := startCluster(t)

	for line := range strings.Lines(c.stopAndReadLog()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}

func TestLogHoldsNoSecretAddressOrMessageText(t *testing.T) {
	c := startCluster(t)
	ticket := c.createTicket()
	callAPI[any](c, 0, http.MethodGet, "/tickets?q=confidential", nil)
	invitationLink := linkPattern.FindString(c.listEmails(adminEmail)[0].Text)

	log := c.stopAndReadLog()

	for _, privateText := range []string{c.password, c.token, invitationLink[len(invitationLink)-20:], adminEmail, customerEmail, ticket.Subject, "Call notes", "confidential"} {
		assert.NotContains(t, log, privateText)
	}
}

func (c *cluster) stopAndReadLog() string {
	c.t.Helper()
	require.NoError(c.t, c.instances[0].Stop())
	log, err := os.ReadFile(c.instances[0].LogPath)
	require.NoError(c.t, err)
	require.Contains(c.t, string(log), `"requestId"`)
	return string(log)
}
