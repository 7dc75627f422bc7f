package customer_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func listCustomers(client *testserver.Client, query url.Values) api.CustomerList {
	return testserver.Decode[api.CustomerList](client.Get("/customers?" + query.Encode()))
}

func listNames(page api.CustomerList) []string {
	var names []string
	for _, item := range page.Items {
		names = append(names, item.Name)
	}
	return names
}

func TestSearchMatchesNameAddressOrOrganization(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.CreateCustomer("Jonas Lindqvist")
	for _, searchText := range []string{"OKAFOR maya", "maya@brightline.example", "@brightl", "cafe lumiere"} {
		assert.Equal(t, []string{"Maya Okafor"}, listNames(listCustomers(h.agent, url.Values{"q": {searchText}})), searchText)
	}
}

func TestSearchFindsCustomerBeyondTheScannedRows(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	_, err := h.DB.Exec(t.Context(), `
		INSERT INTO customers (workspace_id, name, email)
		SELECT $1, 'Alex Novak', row_index || '@novak.example' FROM generate_series(1, 2600) AS row_index`, h.customer.WorkspaceID)
	require.NoError(t, err)

	assert.Equal(t, []string{"Maya Okafor"}, listNames(listCustomers(h.agent, url.Values{"q": {"m okafor"}})))
}

func TestCustomerWithLongestFieldsIsSearchable(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	name := strings.Repeat("\uFDFA", 100)

	h.agent.Post("/customers", map[string]string{"name": name, "organization": name, "email": "long@brightline.example"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{name}, listNames(listCustomers(h.agent, url.Values{"q": {"وسلم"}})))
}

func TestOrderIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for _, name := range []string{"Zoe", "Élodie", "ben"} {
		h.agent.CreateCustomer(name)
	}

	assert.Equal(t, []string{"ben", "Élodie", "Maya Okafor", "Zoe"}, listNames(listCustomers(h.agent, nil)))
}

func TestSearchPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for range 26 {
		h.agent.CreateCustomer("Alex Novak")
	}

	firstPage := listCustomers(h.agent, url.Values{"q": {"novak"}})
	secondPage := listCustomers(h.agent, url.Values{"q": {"novak"}, "cursor": {*firstPage.NextCursor}})

	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestHistoryPagesThroughTheCustomersTickets(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.workspace.ReceiveTicket("Someone else's")
	for index := range 26 {
		h.workspace.ReceiveTicketFrom(h.customer, fmt.Sprint("Ticket ", index))
	}

	firstPage := testserver.Decode[api.TicketList](h.agent.Get(h.getCustomerPath() + "/tickets"))
	secondPage := testserver.Decode[api.TicketList](h.agent.Get(h.getCustomerPath() + "/tickets?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "Ticket 0", secondPage.Items[0].Subject)
}

func TestCustomerHasTicketCount(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.workspace.ReceiveTicket("Someone else's")
	h.workspace.ReceiveTicketFrom(h.customer, "Charged twice")

	assert.Equal(t, 1, testserver.Decode[api.Customer](h.agent.Get(h.getCustomerPath())).TicketCount)
}

func TestOtherWorkspacesCustomerIsHidden(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	outsider := h.CreateWorkspace("Alpine Gear").AddAdmin("Nora Lindgren")

	assert.Empty(t, listCustomers(outsider, url.Values{"q": {"maya"}}).Items)
	outsider.Get(h.getCustomerPath()).RequireError(http.StatusNotFound, "not_found")
	outsider.Patch(h.getCustomerPath(), api.CustomerChanges{Name: new("Nora")}).RequireError(http.StatusNotFound, "not_found")
}
