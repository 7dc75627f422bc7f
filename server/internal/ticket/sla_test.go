package ticket_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

// The ticket of startHelpdesk arrives on Tuesday at 10:00, so its 8 working hours end on Wednesday at 10:00.
var normalDueTime = testserver.StartTime.Add(24 * time.Hour)

func (h helpdesk) runSLAJobAt(t *testing.T, instant time.Time) {
	t.Helper()
	h.SetTime(instant)
	require.NoError(t, h.Tickets.NotifyTicketsAtRisk(t.Context()))
}

func TestDueTimeCountsWorkingHoursOfThePriorityFromTheMessage(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.FakeClock.Advance(10 * time.Minute)
	for priority, expectedDelay := range map[api.TicketPriority]time.Duration{"urgent": time.Hour, "high": 4 * time.Hour, "normal": 24 * time.Hour, "low": 72 * time.Hour} {
		updated := h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Priority: &priority})

		assert.Equal(t, new(testserver.StartTime.Add(expectedDelay)), updated.SLADueAt, priority)
	}
}

func TestPublicReplyClearsSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Reply(h.ticket.ID, "Refunded.")

	assert.Nil(t, h.agent.GetTicket(h.ticket.ID).SLADueAt)
}

func TestSolvingClearsSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	assert.Nil(t, h.agent.SetTicketStatus(h.ticket.ID, api.TicketStatusSolved).SLADueAt)
}

func TestNoteKeepsSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.AddNote(h.ticket.ID, "Checking")

	assert.Equal(t, new(normalDueTime), h.agent.GetTicket(h.ticket.ID).SLADueAt)
}

func TestSecondCustomerMessageDoesNotPostponeSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.FakeClock.Advance(time.Hour)

	assert.Equal(t, new(normalDueTime), h.workspace.ReceiveReply(h.ticket, "Any news?").SLADueAt)
}

func TestCustomerMessageAfterReplyStartsNewSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.Reply(h.ticket.ID, "Which card?")
	h.FakeClock.Advance(time.Hour)

	assert.Equal(t, new(normalDueTime.Add(time.Hour)), h.workspace.ReceiveReply(h.ticket, "The Visa.").SLADueAt)
}

func TestWorkspaceWithEveryDayClosedHasNoSLA(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	require.NoError(t, h.Workspaces.UpdateWorkingHours(t.Context(), h.workspace.ID, testserver.Timezone, api.WorkingHours{}))

	assert.Nil(t, h.workspace.ReceiveTicket("Closed all week").SLADueAt)
}

func TestAssigneeIsNotifiedThirtyMinutesBeforeDueTime(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.ticket.ID, h.agent)
	h.runSLAJobAt(t, normalDueTime.Add(-30*time.Minute-time.Second))
	require.Empty(t, listNotificationKinds(h.agent))

	h.runSLAJobAt(t, normalDueTime.Add(-30*time.Minute))

	assert.Equal(t, []api.NotificationKind{notification.KindSLARisk}, listNotificationKinds(h.agent))
	assert.Empty(t, listNotificationKinds(h.admin))
}

func TestAdminsAreNotifiedOfUnassignedTicketAtRisk(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.runSLAJobAt(t, normalDueTime)

	assert.Equal(t, []api.NotificationKind{notification.KindSLARisk}, listNotificationKinds(h.admin))
	assert.Empty(t, listNotificationKinds(h.agent))
}

func TestConcurrentSLAJobsNotifyOnce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.SetTime(normalDueTime)

	runConcurrently(t, 5, func(int) error { return h.Tickets.NotifyTicketsAtRisk(t.Context()) })

	assert.Len(t, listNotificationKinds(h.admin), 1)
}

func TestEachDistinctDueTimeIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	for _, priority := range []api.TicketPriority{"urgent", "high", "urgent"} {
		h.agent.UpdateTicket(h.ticket.ID, api.TicketChanges{Priority: &priority})
		h.runSLAJobAt(t, normalDueTime)
	}

	assert.Len(t, listNotificationKinds(h.admin), 2)
}
