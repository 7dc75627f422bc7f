package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestWidgetAddOriginStoresTheOriginThatBrowsersSend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for address, expectedOrigin := range map[string]string{
		"shop.example":                           "https://shop.example",
		" HTTPS://Shop.Example:443/pricing?a=1 ": "https://shop.example",
		"http://localhost:3000/":                 "http://localhost:3000",
		"https://bücher.example":                 "https://xn--bcher-kva.example",
	} {
		workspaceID := server.CreateWorkspace("Northwind").ID.String()

		_, err := runCommand(t, server, "", "widget", "add-origin", address, "--workspace", workspaceID)

		require.NoError(t, err)
		output, err := runCommand(t, server, "", "widget", "list-origins", "--workspace", workspaceID)
		require.NoError(t, err)
		assert.Equal(t, "ORIGIN\n"+expectedOrigin+"\n", output)
	}
}

func TestWidgetAddOriginRefusesWhatIsNotOneSite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind").ID.String()
	for _, address := range []string{"*", "*.shop.example", "ftp://shop.example", "two words", ""} {
		_, err := runCommand(t, server, "", "widget", "add-origin", address, "--workspace", workspaceID)

		assert.ErrorContains(t, err, "origin must be one site's address", address)
	}
}

func TestWidgetRemoveOriginRemovesIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind").ID
	_, err := server.Chats.AddWidgetOrigin(t.Context(), workspaceID, "shop.example")
	require.NoError(t, err)

	_, err = runCommand(t, server, "", "widget", "remove-origin", "shop.example", "--workspace", workspaceID.String())

	require.NoError(t, err)
	origins, err := server.Chats.ListWidgetOrigins(t.Context(), workspaceID)
	require.NoError(t, err)
	assert.Empty(t, origins)
}

func TestWidgetScriptPrintsTheTag(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	workspaceID := server.CreateWorkspace("Northwind").ID.String()

	output, err := runCommand(t, server, "", "widget", "script", "--workspace", workspaceID)

	require.NoError(t, err)
	assert.Equal(t, `<script src="`+server.URL+`/widget.js" data-workspace="`+workspaceID+`" async></script>`+"\n", output)
}
