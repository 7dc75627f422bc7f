package main

import (
	"context"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/services"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// runCommand runs the binary's command line against a test server and returns its standard output.
func runCommand(t *testing.T, server *testserver.Server, standardInput string, arguments ...string) (string, error) {
	t.Helper()
	root := newRootCommand(func(context.Context) (*services.Services, func(), error) { return server.Services, func() {}, nil })
	var output strings.Builder
	root.SetArgs(arguments)
	root.SetIn(strings.NewReader(standardInput))
	root.SetOut(&output)
	root.SetErr(io.Discard)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

// requireOutput is runCommand for a command that must succeed. It trims the output.
func requireOutput(t *testing.T, server *testserver.Server, arguments ...string) string {
	t.Helper()
	output, err := runCommand(t, server, "", arguments...)
	require.NoError(t, err)
	return strings.TrimSpace(output)
}

func TestUnknownSubcommandFails(t *testing.T) {
	t.Parallel()

	_, err := runCommand(t, nil, "", "user", "misspelled")

	assert.ErrorContains(t, err, `unknown command "misspelled"`)
}
