package ticket_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func buildContactForm() url.Values {
	return url.Values{"name": {"Jonas Lindqvist"}, "email": {" Jonas@Nordljus.example "}, "subject": {"Export stops"}, "message": {"It ends\r\nat row 5,000."}}
}

// submitContactForm follows the redirect to the confirmation page.
func (h helpdesk) submitContactForm(t *testing.T, form url.Values) testserver.Response {
	t.Helper()
	browser := h.NewClient("", uuid.Nil)
	request, err := browser.NewRequest(t.Context(), http.MethodPost, "/contact/"+h.workspace.ID.String(), "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
	require.NoError(t, err)
	return browser.SendRequest(request)
}

func TestContactFormCreatesCustomerAndWebTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	response := h.submitContactForm(t, buildContactForm()).RequireStatus(http.StatusOK)

	created := h.agent.ListTickets("filter=unassigned").Items[0]
	assert.Equal(t, api.TicketChannelWeb, created.Channel)
	assert.Equal(t, "jonas@nordljus.example", created.Requester.Email)
	assert.Equal(t, []string{"It ends\nat row 5,000."}, listBodies(h.agent.ListMessages(created.ID)))
	assert.Contains(t, string(response.Body), fmt.Sprintf("#%d", created.Number))
}

func TestContactFormMessageIsUnverified(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.submitContactForm(t, buildContactForm())

	assert.True(t, h.agent.ListMessages(h.agent.ListTickets("q=export").Items[0].ID)[0].IsUnverified)
}

func TestContactFormDoesNotChangeExistingCustomer(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	form := buildContactForm()
	form.Set("email", strings.ToUpper(h.ticket.Requester.Email))

	h.submitContactForm(t, form)

	assert.Equal(t, h.ticket.Requester, h.agent.ListTickets("q=export").Items[0].Requester)
}

func TestContactFormSubmittedTwiceCreatesOneTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	form := buildContactForm()
	form.Set("nonce", "page-1")

	h.submitContactForm(t, form).RequireStatus(http.StatusOK)
	h.submitContactForm(t, form).RequireStatus(http.StatusOK)

	assert.Len(t, h.searchSubjects("export"), 1)
}

func TestEditedContactFormCreatesAnotherTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	form := buildContactForm()
	form.Set("nonce", "page-1")
	h.submitContactForm(t, form)
	form.Set("message", "The import fails too.")

	h.submitContactForm(t, form)

	assert.Len(t, h.searchSubjects("export"), 2)
}

func TestInvalidContactFormShowsEveryError(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	form := url.Values{"name": {" "}, "email": {"jonas"}, "subject": {strings.Repeat("a", 201)}}

	page := string(h.submitContactForm(t, form).RequireStatus(http.StatusBadRequest).Body)

	for _, expectedError := range []string{"Enter your name.", "Enter an email address like", "Use at most 200 characters.", "Tell us how we can help."} {
		assert.Contains(t, page, expectedError)
	}
}

func TestRefusedContactFormKeepsTypedTextAsText(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	response := h.submitContactForm(t, url.Values{"message": {"The </textarea> tag breaks my page"}})

	assert.Contains(t, string(response.Body), "The &lt;/textarea&gt; tag breaks my page")
}

func TestContactFormOverTheRequestSizeNamesTheLimit(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	response := h.submitContactForm(t, url.Values{"message": {strings.Repeat("a", 1<<20)}})

	assert.Contains(t, string(response.RequireStatus(http.StatusRequestEntityTooLarge).Body), "shorten it to 20000 characters")
}

func TestEleventhContactFormWaitsTenMinutes(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for range 10 {
		h.submitContactForm(t, buildContactForm()).RequireStatus(http.StatusOK)
	}

	response := h.submitContactForm(t, buildContactForm()).RequireStatus(http.StatusTooManyRequests)

	assert.Equal(t, "600", response.Header.Get("Retry-After"))
	assert.Contains(t, string(response.Body), `value="Export stops"`)
}

func TestContactPageFollowsBrowserLanguage(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	browser := h.NewClient("", uuid.Nil)
	browser.Header.Set("Accept-Language", "ar-EG")

	page := string(browser.Get("/contact/" + h.workspace.ID.String()).Body)

	assert.Contains(t, page, "تواصل مع Northwind Support")
}

func TestContactPageOfUnknownWorkspaceIsNotFound(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for _, workspaceID := range []string{uuid.NewString(), "northwind"} {
		h.NewClient("", uuid.Nil).Get("/contact/" + workspaceID).RequireStatus(http.StatusNotFound)
	}
}
