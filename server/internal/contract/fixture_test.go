package contract_test

import (
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// resourceByField names the resource of each id field. A new id field fails the tests until it is listed.
var resourceByField = map[string]string{
	"assigneeId":         "users",
	"attachmentIds":      "attachments",
	"bookingId":          "bookings",
	"chatId":             "chats",
	"customerId":         "customers",
	"followUpOfTicketId": "tickets",
	"groupId":            "groups",
	"id":                 "pushes",
	"lastSeenMessageId":  "messages",
	"mentionedUserIds":   "users",
	"requesterId":        "customers",
	"ticketId":           "tickets",
	"userId":             "users",
	"visitorId":          "visitors",
}

// fixture is a workspace with one of each resource, all of which its admin may use.
type fixture struct {
	t            *testing.T
	workspace    testserver.Workspace
	admin        *testserver.Client
	idByResource map[string]uuid.UUID
}

func createFixture(t *testing.T, server *testserver.Server) fixture {
	t.Helper()
	workspace := server.CreateWorkspace("Northwind")
	admin := workspace.AddAdmin("Priya Nair")
	ticket := workspace.ReceiveTicket("Charged twice")
	queuedChatID := workspace.ConnectVisitor().SendMessage("Hello").ChatID
	chat := testserver.CallEvent[api.Chat](admin.Connect(), "chat:accept", api.ChatReference{ChatID: queuedChatID})
	booking := testserver.Decode[api.Booking](admin.Post("/bookings", map[string]any{
		"customerId": ticket.RequesterID, "startsAt": testserver.StartTime.Add(time.Hour), "meetingUrl": "https://meet.example/1", "idempotencyKey": "fixture",
	}))
	return fixture{t: t, workspace: workspace, admin: admin, idByResource: map[string]uuid.UUID{
		"attachments": testserver.Decode[api.Attachment](admin.UploadFile("note.txt", []byte("Hello"))).ID,
		"bookings":    booking.ID,
		"chats":       chat.ID,
		"customers":   ticket.RequesterID,
		"groups":      workspace.AddGroup("Billing").ID,
		"messages":    admin.Reply(ticket.ID, "Hello").ID,
		"pushes":      uuid.New(),
		"sessions":    server.SignIn(admin.User, workspace.ID).Actor.SessionID,
		"tickets":     ticket.ID,
		"users":       admin.User.ID,
		"visitors":    chat.VisitorID,
	}}
}

func (f fixture) getID(resource string) string {
	require.Contains(f.t, f.idByResource, resource, "add the resource to createFixture")
	return f.idByResource[resource].String()
}

func (f fixture) getFieldID(field string) string {
	require.Contains(f.t, resourceByField, field, "add the field to resourceByField")
	return f.getID(resourceByField[field])
}

// buildPath fills in the fixture's id and the required query parameters.
func (f fixture) buildPath(operation contract.Operation) string {
	path, query := operation.Path, url.Values{}
	for _, reference := range operation.AllParameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{id}", f.getID(strings.Split(path, "/")[1]), 1)
		} else if parameter.Required {
			query.Set(parameter.Name, fmt.Sprint(f.buildValue(parameter.Name, parameter.Schema.Value)))
		}
	}
	return path + "?" + query.Encode()
}

func (f fixture) buildBody(operation contract.Operation) any {
	if schema := getBodySchema(operation); schema != nil {
		return f.buildValue("", schema)
	}
	return nil
}

// buildValue returns the smallest value that satisfies schema.
func (f fixture) buildValue(field string, schema *openapi3.Schema) any {
	switch {
	case schema.Format == "uuid":
		return f.getFieldID(field)
	case schema.Format == "date-time":
		return testserver.StartTime.Add(2 * time.Hour).Format(time.RFC3339)
	case schema.Format == "date":
		return testserver.StartTime.Format(time.DateOnly)
	case schema.Example != nil:
		return schema.Example
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for _, name := range schema.Required {
			object[name] = f.buildValue(name, schema.Properties[name].Value)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{}
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	default:
		return "Example"
	}
}

func getBodySchema(operation contract.Operation) *openapi3.Schema {
	if operation.RequestBody == nil {
		return nil
	}
	if mediaType := operation.RequestBody.Value.GetMediaType("application/json"); mediaType != nil {
		return mediaType.Schema.Value
	}
	return nil
}

// selectOperations returns the operations that satisfy isSelected, in a stable order. There must be one.
func selectOperations(t *testing.T, isSelected func(contract.Operation) bool) []contract.Operation {
	t.Helper()
	operations := slices.DeleteFunc(contract.ListOperations(), func(operation contract.Operation) bool { return !isSelected(operation) })
	slices.SortFunc(operations, func(a, b contract.Operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	require.NotEmpty(t, operations)
	return operations
}
