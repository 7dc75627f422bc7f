package contract_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func requiresSession(operation contract.Operation) bool   { return operation.RequiresSession }
func requiresWorkspace(operation contract.Operation) bool { return operation.RequiresWorkspace }

// assertStatus sends each operation as client, with valid input that names the fixture's resources.
func assertStatus(t *testing.T, expectedStatus int, client *testserver.Client, data fixture, operations []contract.Operation) {
	t.Helper()
	for _, operation := range operations {
		response := client.Send(operation.Method, data.buildPath(operation), data.buildBody(operation))
		assert.Equal(t, expectedStatus, response.Status, "%s: %s", operation.OperationID, response.Body)
	}
}

func TestDocumentIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, contract.GetDocument().Validate(t.Context()))
}

func TestOnlyTheListedOperationsArePublic(t *testing.T) {
	var operationIDs []string
	for _, operation := range selectOperations(t, func(operation contract.Operation) bool { return !operation.RequiresSession }) {
		operationIDs = append(operationIDs, operation.OperationID)
	}

	assert.Equal(t, []string{"answerChallenge", "createCrashReport", "downloadAttachment", "downloadThumbnail", "getServerInfo", "requestPasswordReset", "signIn"}, operationIDs)
}

func TestEveryOperationRefusesMissingToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	data := createFixture(t, server)

	assertStatus(t, http.StatusUnauthorized, server.NewClient("", data.workspace.ID), data, selectOperations(t, requiresSession))
}

func TestEveryOperationRefusesRevokedToken(t *testing.T) {
	t.Parallel()
	data := createFixture(t, testserver.Start(t))

	data.admin.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assertStatus(t, http.StatusUnauthorized, data.admin, data, selectOperations(t, requiresSession))
}

func TestEveryWorkspaceOperationRefusesNonMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	data := createFixture(t, server)
	nonMember := server.NewClient(server.CreateWorkspace("Harbor").AddAdmin("Nora Lindgren").Token, data.workspace.ID)

	assertStatus(t, http.StatusForbidden, nonMember, data, selectOperations(t, requiresWorkspace))
}

func TestEveryAdminOperationRefusesAgent(t *testing.T) {
	t.Parallel()
	data := createFixture(t, testserver.Start(t))
	operations := selectOperations(t, func(operation contract.Operation) bool { return operation.RequiresAdmin })

	assertStatus(t, http.StatusForbidden, data.workspace.AddAgent("Sam Rivera"), data, operations)
}

func TestAnotherWorkspacesIDInAPathIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other := createFixture(t, server)
	operations := selectOperations(t, func(operation contract.Operation) bool {
		return operation.RequiresSession && strings.Contains(operation.Path, "{")
	})

	assertStatus(t, http.StatusNotFound, server.CreateWorkspace("Harbor").AddAdmin("Nora Lindgren"), other, operations)
}

func TestAnotherWorkspacesIDInABodyIsAValidationError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	own, other := createFixture(t, server), createFixture(t, server)
	// markNotificationsRead only filters the user's own notifications by these ids.
	operations := selectOperations(t, func(operation contract.Operation) bool {
		return getBodySchema(operation) != nil && operation.OperationID != "markNotificationsRead"
	})

	for _, operation := range operations {
		for field, body := range buildForeignValues(own, other, "", getBodySchema(operation)) {
			response := own.admin.Send(operation.Method, own.buildPath(operation), body)

			assert.Equal(t, http.StatusBadRequest, response.Status, "%s with %s: %s", operation.OperationID, field, response.Body)
			assert.Contains(t, string(response.Body), field, operation.OperationID)
		}
	}
}

// buildForeignValues returns, for each id field under schema, a valid value in which only that id is other's.
func buildForeignValues(own, other fixture, field string, schema *openapi3.Schema) map[string]any {
	valueByField := map[string]any{}
	if schema.Format == "uuid" {
		valueByField[field] = other.getFieldID(field)
	}
	if schema.Items != nil {
		for idField, item := range buildForeignValues(own, other, field, schema.Items.Value) {
			valueByField[idField] = []any{item}
		}
	}
	for name, property := range schema.Properties {
		for idField, value := range buildForeignValues(own, other, name, property.Value) {
			object := own.buildValue(field, schema).(map[string]any)
			object[name] = value
			valueByField[idField] = object
		}
	}
	return valueByField
}
