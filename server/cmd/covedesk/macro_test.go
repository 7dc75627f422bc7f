package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestAddedMacroCarriesItsFieldChanges(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "macro", "add", workspaceFlag, "thanks", "Glad we could help!", "--status", "Solved", "--tags", "done")

	expected := api.TicketChanges{Status: new(api.TicketStatusSolved), AddedTags: &[]string{"done"}}
	assert.Equal(t, expected, testserver.Decode[api.MacroList](agent.Get("/macros")).Items[0].Actions)
}

func TestMacroShortcutMayBeTypedWithSlashAndCapitals(t *testing.T) {
	t.Parallel()
	server, agent, workspaceFlag := startWithAgent(t)

	requireOutput(t, server, "macro", "add", workspaceFlag, "/Thanks", "Glad we could help!")

	assert.Equal(t, "thanks", testserver.Decode[api.MacroList](agent.Get("/macros")).Items[0].Shortcut)
}

func TestInvalidMacroIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)
	requireOutput(t, server, "macro", "add", workspaceFlag, "thanks", "Text")
	argumentsByExpectedError := map[string][]string{
		"shortcut is invalid": {"two words", "Text"},
		"body is invalid":     {"empty", " "},
		"priority is invalid": {"rush", "Text", "--priority", "highest"},
		"status must be":      {"close", "Text", "--status", "closed"},
		"already exists":      {"thanks", "Text"},
	}
	for expectedError, arguments := range argumentsByExpectedError {
		_, err := runCommand(t, server, "", append([]string{"macro", "add", workspaceFlag}, arguments...)...)

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestRemovedMacroIsNotListed(t *testing.T) {
	t.Parallel()
	server, _, workspaceFlag := startWithAgent(t)
	requireOutput(t, server, "macro", "add", workspaceFlag, "thanks", "Text")

	requireOutput(t, server, "macro", "remove", workspaceFlag, "/thanks")

	assert.NotContains(t, requireOutput(t, server, "macro", "list", workspaceFlag), "/thanks")
}
