package testserver

import (
	"encoding/json"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/identity"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(contract.GetDocument())
})

// Client calls the API as one user, and checks every response against the OpenAPI file.
type Client struct {
	apiclient.Client
	User  api.User
	Actor identity.Actor
	// Header is added to every request.
	Header http.Header
	t      *testing.T
}

// Response is a checked response.
type Response struct {
	apiclient.Response
	t *testing.T
}

// NewClient returns a client with the given credentials. An empty token makes it anonymous.
func (s *Server) NewClient(token string, workspaceID uuid.UUID) *Client {
	return &Client{Client: apiclient.Client{BaseURL: s.URL, Token: token, WorkspaceID: workspaceID}, Header: http.Header{}, t: s.t}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends body as JSON in a POST request.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Patch sends body as JSON in a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send makes a request with body as JSON, unless it is nil.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	request, err := c.NewJSONRequest(c.t.Context(), method, path, body)
	require.NoError(c.t, err)
	return c.SendRequest(request)
}

// SendRequest sends a request from NewRequest, for a body that is not JSON.
func (c *Client) SendRequest(request *http.Request) Response {
	c.t.Helper()
	maps.Copy(request.Header, c.Header)
	response, err := apiclient.SendRequest(request)
	require.NoError(c.t, err)
	require.NoError(c.t, validateResponse(request, response), "response to %s %s violates openapi.yaml", request.Method, request.URL.Path)
	return Response{Response: response, t: c.t}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	var body api.ErrorResponse
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.t, expectedCode, body.Error.Code, body.Error.Message)
	return body.Error
}

// Decode fails the test unless the response is a success, and returns its body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func validateResponse(request *http.Request, response apiclient.Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, _ := router.FindRoute(request)
	if route == nil {
		// Public pages and health endpoints are outside the contract.
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
