package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestEmailImportReadsStandardInput(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind").ID.String()

	output, err := runCommand(t, server, "From: maya@brightline.example\n\nHello", "email", "import", "--workspace", workspaceID, "-")

	require.NoError(t, err)
	assert.Equal(t, "-: stored in ticket #1001\n", output)
}

func TestEmailImportContinuesAfterAnUnparsableFile(t *testing.T) {
	t.Parallel()
	const fixturePath = "../../internal/mailparse/testdata/gmail-new.eml"
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind").ID.String()

	output, err := runCommand(t, server, "not an email", "email", "import", "--workspace", workspaceID, "-", fixturePath)

	require.EqualError(t, err, "1 of 2 files were not imported")
	assert.Equal(t, fixturePath+": stored in ticket #1001\n", output)
}
