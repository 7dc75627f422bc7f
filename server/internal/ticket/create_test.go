package ticket_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func (h helpdesk) buildTicketInput() api.TicketInput {
	return api.TicketInput{RequesterID: h.ticket.RequesterID, Subject: "Second seat", Body: "Maya called.", IdempotencyKey: "key-1"}
}

func (h helpdesk) createTicket(input api.TicketInput) api.Ticket {
	return testserver.Decode[api.Ticket](h.agent.Post("/tickets", input))
}

func TestFirstMessageIsNoteByDefault(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	created := h.createTicket(h.buildTicketInput())

	assert.Equal(t, api.TicketChannelPhone, created.Channel)
	assert.True(t, h.agent.ListMessages(created.ID)[0].IsInternal)
	assert.Empty(t, h.ListEmails(created.Requester.Email))
}

func TestPublicFirstMessageIsEmailed(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := h.buildTicketInput()
	input.IsInternal = new(false)

	created := h.createTicket(input)

	assert.Equal(t, api.TicketStatusOpen, created.Status)
	assert.Equal(t, "Second seat", h.WaitForEmail(created.Requester.Email).Subject)
}

func TestCreatedTicketHasTheGivenProperties(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := h.buildTicketInput()
	input.Priority, input.Tags = new(api.TicketPriorityHigh), &[]string{"VIP"}
	input.GroupID.Set(h.workspace.AddGroup("Billing").ID)

	created := h.createTicket(input)

	assert.Equal(t, api.TicketPriorityHigh, created.Priority)
	assert.Equal(t, []string{"vip"}, created.Tags)
	assert.Equal(t, new("Billing"), created.GroupName)
}

func TestTicketCreatedForColleagueNotifiesThem(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := h.buildTicketInput()
	input.AssigneeID.Set(h.colleague.User.ID)

	h.createTicket(input)

	assert.Equal(t, []api.NotificationKind{notification.KindAssigned}, listNotificationKinds(h.colleague))
}

func TestRepeatedCreateStoresOneTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	runConcurrently(t, 5, func(int) error {
		return h.agent.SendJSON(t.Context(), http.MethodPost, "/tickets", h.buildTicketInput(), nil)
	})

	assert.Equal(t, []string{"Second seat", "Charged twice"}, listSubjects(h.agent.ListTickets("")))
}

func TestCreateRefusesUsedKeyWithOtherContent(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := h.buildTicketInput()
	h.createTicket(input)
	input.Body = "Maya called twice."

	h.agent.Post("/tickets", input).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestNumbersCountPerWorkspace(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	assert.Equal(t, 1002, h.workspace.ReceiveTicket("Second").Number)
	assert.Equal(t, 1001, h.CreateWorkspace("Alpine Gear").ReceiveTicket("First").Number)
}

func TestCreateNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	foreign := h.CreateWorkspace("Alpine Gear").ReceiveTicket("Boots")
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"subject", " \n "},
		{"subject", strings.Repeat("退", 201)},
		{"body", "  "},
		{"body", strings.Repeat("a", 20_001)},
		{"requesterId", foreign.RequesterID},
		{"groupId", uuid.New()},
		{"followUpOfTicketId", foreign.ID},
		{"followUpOfTicketId", h.ticket.ID},
	} {
		input := map[string]any{"requesterId": h.ticket.RequesterID, "subject": "Seat", "body": "Called.", "idempotencyKey": "key-1"}
		input[testCase.field] = testCase.value

		failure := h.agent.Post("/tickets", input).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, testCase.field, failure.Field)
	}
}
