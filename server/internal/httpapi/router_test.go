package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const previewOrigin = "http://localhost:8081"

func TestServerInfoNeedsNoSession(t *testing.T) {
	t.Parallel()

	info := testserver.Decode[api.ServerInfo](testserver.Start(t).NewClient("", uuid.Nil).Get("/server-info"))

	assert.Equal(t, "covedesk", info.Product)
}

func TestLivenessAnswersHeadRequest(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).NewClient("", uuid.Nil).Send(http.MethodHead, "/health/live", nil)

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestReadinessReportsBothServices(t *testing.T) {
	t.Parallel()

	readiness := testserver.Decode[map[string]bool](testserver.Start(t).NewClient("", uuid.Nil).Get("/health/ready"))

	assert.Equal(t, map[string]bool{"postgres": true, "redis": true}, readiness)
}

func TestMissingWorkspaceHeaderIsNamed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")

	refusal := server.NewClient(agent.Token, uuid.Nil).Get("/groups").RequireError(http.StatusBadRequest, "validation_failed")

	assert.Equal(t, "X-Workspace", refusal.Field)
}

func TestNullCharacterIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateWorkspace("Northwind").AddAgent("Sam Rivera")

	refusal := agent.Patch("/me", api.UserChanges{Timezone: new("UTC\x00")}).RequireError(http.StatusBadRequest, "validation_failed")

	assert.Equal(t, "timezone", refusal.Field)
}

func TestNoBrowserOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient("", uuid.Nil)
	client.Header.Set("Origin", previewOrigin)

	assert.Empty(t, client.Get("/server-info").Header.Get("Access-Control-Allow-Origin"))
}

func TestAllowedBrowserOriginCanReadRetryAfter(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(settings *config.Config) { settings.BrowserOrigins = []string{previewOrigin} })
	client := server.NewClient("", uuid.Nil)
	client.Header.Set("Origin", previewOrigin)

	assert.Equal(t, "Retry-After", client.Get("/server-info").Header.Get("Access-Control-Expose-Headers"))
}

func TestServerFaultHidesItsCause(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	agent := server.CreateWorkspace("Northwind").AddAgent("Sam Rivera")
	_, err := server.DB.Exec(t.Context(), "DROP TABLE macros")
	require.NoError(t, err)

	fault := agent.Get("/macros").RequireError(http.StatusInternalServerError, "internal_error")

	assert.NotContains(t, fault.Message, "macros")
}
