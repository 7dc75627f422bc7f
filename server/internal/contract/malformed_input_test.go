package contract_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const (
	seedCount          = 100
	maximumPacketBytes = 64 << 10
)

func hasBody(operation contract.Operation) bool { return operation.RequestBody != nil }

func TestGeneratedInputNeverCausesAServerFault(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	data := createFixture(t, server)
	operations := selectOperations(t, func(operation contract.Operation) bool {
		return getBodySchema(operation) != nil || len(listQueryParameters(operation)) > 0
	})

	for _, operation := range operations {
		for seed := range seedCount {
			path, _, _ := strings.Cut(data.buildPath(operation), "?")
			query := url.Values{}
			for index, parameter := range listQueryParameters(operation) {
				// The bits of the seed select the optional parameters.
				if parameter.Required || seed>>index&1 == 1 {
					query.Set(parameter.Name, fmt.Sprint(data.generateInput(parameter.Name, parameter.Schema.Value).Example(index*seedCount+seed)))
				}
			}
			var body any
			if schema := getBodySchema(operation); schema != nil {
				body = data.generateInput("", schema).Example(seed)
			}

			response := data.admin.Send(operation.Method, path+"?"+query.Encode(), body)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with seed %d", operation.OperationID, seed)
		}
	}
	data.admin.Get("/tickets").RequireStatus(http.StatusOK)
}

func TestUnparsableBodyIsRefused(t *testing.T) {
	t.Parallel()
	data := createFixture(t, testserver.Start(t))

	for _, operation := range selectOperations(t, hasBody) {
		for _, contentType := range []string{"application/json", "multipart/form-data; boundary=x", "text/plain", ""} {
			request, err := data.admin.NewRequest(t.Context(), operation.Method, data.buildPath(operation), contentType, strings.NewReader("{\xff"))
			require.NoError(t, err)

			assert.Equal(t, http.StatusBadRequest, data.admin.SendRequest(request).Status, "%s as %q", operation.OperationID, contentType)
		}
	}
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	data := createFixture(t, testserver.Start(t))

	for _, operation := range selectOperations(t, hasBody) {
		body := strings.NewReader(strings.Repeat(" ", int(operation.MaximumBodyBytes)+1))
		request, err := data.admin.NewRequest(t.Context(), operation.Method, data.buildPath(operation), "application/json", body)
		require.NoError(t, err)
		request.Header.Set("Expect", "100-continue")

		assert.Equal(t, http.StatusRequestEntityTooLarge, data.admin.SendRequest(request).Status, operation.OperationID)
	}
}

func TestGeneratedSocketPayloadNeverCausesAServerFault(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	data := createFixture(t, server)
	eventsByNamespace := contract.GetDocument().Components.Extensions["x-socket-events"].(map[string]any)

	for namespace, socket := range data.connectSockets() {
		for name, schemaName := range eventsByNamespace[namespace].(map[string]any) {
			payloads := data.generateInput("", contract.GetDocument().Components.Schemas[schemaName.(string)].Value).Filter(fitsInPacket)
			for seed := range seedCount {
				// Refills the visitor's rate limit.
				server.FakeClock.Advance(time.Second)

				if refusal := socket.Send(name, payloads.Example(seed)).Error; refusal != nil {
					assert.NotEqual(t, "internal_error", refusal.Code, "%s %s with seed %d", namespace, name, seed)
				}
			}
		}
	}
}

func TestOversizedSocketPacketClosesTheSocket(t *testing.T) {
	t.Parallel()
	data := createFixture(t, testserver.Start(t))

	for _, socket := range data.connectSockets() {
		require.NoError(t, socket.Emit("chat:send", strings.Repeat("a", maximumPacketBytes)))

		testserver.WaitForEvent[any](socket, "disconnect")
	}
}

func (f fixture) connectSockets() map[string]*testserver.Socket {
	return map[string]*testserver.Socket{"/": f.admin.Connect(), "/visitor": f.workspace.ConnectVisitor().Socket}
}

func fitsInPacket(payload any) bool {
	encoded, err := json.Marshal(payload)
	return err == nil && len(encoded) < maximumPacketBytes-100
}

func listQueryParameters(operation contract.Operation) (parameters []*openapi3.Parameter) {
	for _, reference := range operation.AllParameters {
		if reference.Value.In == openapi3.ParameterInQuery {
			parameters = append(parameters, reference.Value)
		}
	}
	return parameters
}
