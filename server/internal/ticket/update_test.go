package ticket_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
)

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	group := h.workspace.AddGroup("Billing")
	h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{GroupID: nullable.NewNullableWithValue(group.ID), Tags: &[]string{"vip"}})

	updated := h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Priority: new(api.TicketPriorityUrgent)})

	assert.Equal(t, api.TicketPriorityUrgent, updated.Priority)
	assert.Equal(t, new("Billing"), updated.GroupName)
	assert.Equal(t, []string{"vip"}, updated.Tags)
}

func TestUpdateAddsOneThreadEntryWithEveryChange(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	group := h.workspace.AddGroup("Billing")
	h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Tags: &[]string{"bug"}})

	h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{
		Status:     new(api.TicketStatusPending),
		Priority:   new(api.TicketPriorityUrgent),
		AssigneeID: nullable.NewNullableWithValue(h.colleague.User.ID),
		GroupID:    nullable.NewNullableWithValue(group.ID),
		Tags:       &[]string{"vip"},
	})

	assert.Equal(t, []api.PropertyChange{
		{Field: "status", Value: "pending"},
		{Field: "priority", Value: "urgent"},
		{Field: "assignee", Value: "Hana Sato", AssigneeID: &h.colleague.User.ID},
		{Field: "group", Value: "Billing"},
		{Field: "tags", AddedTags: []string{"vip"}, RemovedTags: []string{"bug"}},
	}, h.agent.ListMessages(h.ticket.ID)[0].Changes)
}

func TestUpdateWithCurrentValuesChangesNothing(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.FakeClock.Advance(time.Minute)

	updated := h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Status: new(api.TicketStatusNew), Priority: new(api.TicketPriorityNormal)})

	assert.Equal(t, h.ticket, updated)
}

func TestTagsAreTrimmedLowerCasedAndDistinct(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	updated := h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Tags: &[]string{" VIP ", "vip", " "}, AddedTags: &[]string{"Vip", "Late  Fee"}})

	assert.Equal(t, []string{"vip", "late fee"}, updated.Tags)
}

func TestTwentyFirstTagIsRefused(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Tags: new(strings.Split("abcdefghijklmnopqrst", ""))})

	h.agent.Patch(h.getTicketPath(), api.TicketChanges{AddedTags: &[]string{"vip"}}).RequireError(http.StatusBadRequest, "too_many_tags")
}

func TestStatusCannotBeSetToNewOrClosed(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusOpen)
	for _, status := range []api.TicketStatus{api.TicketStatusNew, api.TicketStatusClosed} {
		failure := h.admin.Patch(h.getTicketPath(), api.TicketChanges{Status: &status}).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, "status", failure.Field)
	}
}

func TestUpdateRefusesOtherWorkspacesIDs(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	other := h.CreateWorkspace("Alpine Gear")
	for field, id := range map[string]uuid.UUID{"assigneeId": other.AddAgent("Nora Lindgren").User.ID, "groupId": other.AddGroup("Orders").ID} {
		failure := h.agent.Patch(h.getTicketPath(), map[string]any{field: id}).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, field, failure.Field)
	}
}

func TestAgentCannotReassignColleaguesTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.colleague.AssignTicket(h.ticket.ID, h.colleague)
	for _, changes := range []map[string]any{{"assigneeId": h.agent.User.ID}, {"assigneeId": nil}, {"groupId": h.workspace.AddGroup("Billing").ID}} {
		h.agent.Patch(h.getTicketPath(), changes).RequireError(http.StatusForbidden, "reassign_forbidden")
	}
}

func TestAgentCanSolveColleaguesTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.colleague.AssignTicket(h.ticket.ID, h.colleague)

	assert.Equal(t, api.TicketStatusSolved, h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved).Status)
}

func TestAgentCanReassignOwnTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.ticket.ID, h.agent)

	assert.Equal(t, new("Hana Sato"), h.agent.AssignTicket(h.ticket.ID, h.colleague).AssigneeName)
}

func TestAdminCanReassignAnyTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.colleague.AssignTicket(h.ticket.ID, h.colleague)

	assert.Equal(t, new("Sam Rivera"), h.admin.AssignTicket(h.ticket.ID, h.agent).AssigneeName)
}

func TestAssignmentNotifiesTheAssignee(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.admin.AssignTicket(h.ticket.ID, h.agent)

	assert.Equal(t, []api.NotificationKind{notification.KindAssigned}, listNotificationKinds(h.agent))
}

func TestTakingTicketNotifiesNobody(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.AssignTicket(h.ticket.ID, h.agent)

	assert.Empty(t, listNotificationKinds(h.agent))
}
