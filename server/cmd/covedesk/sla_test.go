package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestSLASetChangesOnlyTheGivenTargets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind Support").ID.String()
	_, err := runCommand(t, server, "", "sla", "set", "--workspace", workspaceID, "--urgent", "45m")
	require.NoError(t, err)

	output, err := runCommand(t, server, "", "sla", "list", "--workspace", workspaceID)

	require.NoError(t, err)
	assert.Regexp(t, `urgent +45m\nhigh +4h0m\nnormal +8h0m\nlow +24h0m`, output)
}

func TestSLASetAppliesToTheNextTicket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	created := server.CreateWorkspace("Northwind Support")

	_, err := runCommand(t, server, "", "sla", "set", "--workspace", created.ID.String(), "--normal", "2h")

	require.NoError(t, err)
	assert.Equal(t, new(testserver.StartTime.Add(2*time.Hour)), created.ReceiveTicket("Charged twice").SLADueAt)
}

func TestSLASetRefusesTargetOutOfRange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind Support").ID.String()
	for _, target := range []string{"0", "-1h", "90s", "1001h"} {
		_, err := runCommand(t, server, "", "sla", "set", "--workspace", workspaceID, "--high="+target)

		assert.ErrorContains(t, err, "high must be whole minutes from 1m to 1000h", target)
	}
}
