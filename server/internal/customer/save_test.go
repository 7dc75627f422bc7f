package customer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

type helpdesk struct {
	*testserver.Server
	workspace testserver.Workspace
	agent     *testserver.Client
	customer  api.Customer
}

func startHelpdesk(t *testing.T) helpdesk {
	t.Helper()
	h := helpdesk{Server: testserver.Start(t)}
	h.workspace = h.CreateWorkspace("Northwind Support")
	h.agent = h.workspace.AddAgent("Sam Rivera")
	h.customer = testserver.Decode[api.Customer](h.agent.Post("/customers", map[string]any{
		"name": "  Maya   Okafor ", "email": " Maya@Brightline.example ", "organization": "Café Lumière", "phone": "+1 415 555 0142",
	}))
	return h
}

func (h helpdesk) getCustomerPath() string {
	return "/customers/" + h.customer.ID.String()
}

func TestCreatedCustomerIsNormalized(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	assert.Equal(t, "Maya Okafor", h.customer.Name)
	assert.Equal(t, "maya@brightline.example", h.customer.Email)
}

func TestOneAddressIsOneCustomerInAnyCase(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	other := h.agent.CreateCustomer("Jonas Lindqvist")
	for _, response := range []testserver.Response{
		h.agent.Post("/customers", api.CustomerInput{Name: "M. Okafor", Email: "MAYA@brightline.example"}),
		h.agent.Patch("/customers/"+other.ID.String(), api.CustomerChanges{Email: new("MAYA@brightline.example")}),
	} {
		assert.Equal(t, h.customer.ID.String(), response.RequireError(http.StatusConflict, "customer_exists").Details["customerId"])
	}
}

func TestWorkspacesCanShareAnAddress(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	outsider := h.CreateWorkspace("Alpine Gear").AddAgent("Nora Lindgren")

	outsider.Post("/customers", api.CustomerInput{Name: "Maya", Email: h.customer.Email}).RequireStatus(http.StatusCreated)
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	expected := h.customer
	expected.Name = "Maya Lindqvist"
	expected.Phone = nil

	updated := testserver.Decode[api.Customer](h.agent.Patch(h.getCustomerPath(), map[string]any{"name": "Maya Lindqvist", "phone": " "}))

	assert.Equal(t, expected, updated)
}

func TestPhoneIsAcceptedAsTyped(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for typed, expected := range map[string]string{
		"(415) 555-0142 ext. 12":      "(415) 555-0142 ext. 12",
		"+49 (0)30 / 23125.410":       "+49 (0)30 / 23125.410",
		"\u202a+٩٧١ ٤ ٥٥٥ ٠١٣٩\u202c": "+971 4 555 0139",
		"０３－５５５０－０１７７":                "03-5550-0177",
	} {
		updated := testserver.Decode[api.Customer](h.agent.Patch(h.getCustomerPath(), map[string]any{"phone": typed}))

		assert.Equal(t, new(expected), updated.Phone)
	}
}

func TestInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for _, testCase := range []struct{ field, value, expectedCode string }{
		{"name", "  ", "validation_failed"},
		{"name", strings.Repeat("a", 101), "validation_failed"},
		{"email", "maya.example", "invalid_email"},
		{"phone", "call me", "invalid_phone"},
	} {
		response := h.agent.Patch(h.getCustomerPath(), map[string]any{testCase.field: testCase.value})

		assert.Equal(t, testCase.field, response.RequireError(http.StatusBadRequest, testCase.expectedCode).Field)
	}
}

func TestSenderWithoutNameIsNamedAfterTheAddress(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	created, err := h.Customers.FindOrCreateCustomer(t.Context(), h.workspace.ID, " ", "Jonas@nordljus.example")

	require.NoError(t, err)
	assert.Equal(t, "jonas", created.Name)
}
