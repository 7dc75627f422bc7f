package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestAgentCannotReadOrChangeRouting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.AddAgent("Sam Rivera")

	agent.Get("/chat-routing").RequireStatus(http.StatusForbidden)
	agent.Patch("/chat-routing", api.ChatRoutingChanges{}).RequireStatus(http.StatusForbidden)
}

func TestRoutingShowsEachAgentsLoad(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.addOnlineAgent("Sam Rivera", 3)
	f.startVisitorChat()

	routing := testserver.Decode[api.ChatRouting](f.admin.Get("/chat-routing"))

	assert.Contains(t, routing.Agents, api.AgentLoad{UserID: agent.User.ID, DisplayName: "Sam Rivera", Online: true, CapacityCap: 3, ActiveChatCount: 1})
}

func TestCapMustBeFromOneToTwenty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for capacityCap, expectedStatus := range map[int]int{0: http.StatusBadRequest, 1: http.StatusOK, 20: http.StatusOK, 21: http.StatusBadRequest} {
		f.setCapacityCap(f.admin, capacityCap).RequireStatus(expectedStatus)
	}
}

func TestChangedCapReachesTheAgentsDevices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	agent := f.AddAgent("Sam Rivera")
	agentSocket := agent.Connect()

	f.setCapacityCap(agent, 7).RequireStatus(http.StatusOK)

	assert.Equal(t, api.Availability{CapacityCap: 7}, testserver.WaitForEvent[api.Availability](agentSocket, "availability:updated"))
}

func TestChangingTheTimezoneKeepsTheHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	routing := testserver.Decode[api.ChatRouting](f.admin.Patch("/chat-routing", api.ChatRoutingChanges{Timezone: new("Asia/Tokyo")}))

	assert.Equal(t, "Asia/Tokyo", routing.Timezone)
	assert.Equal(t, f.WorkingHours, routing.WorkingHours)
}

func TestInvalidHoursSaveNoOtherChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Patch("/chat-routing", api.ChatRoutingChanges{
		WorkingHours: &api.WorkingHours{"monday": {"09:00", "09:00"}},
		Agents:       []api.CapacityChange{{UserID: f.admin.User.ID, CapacityCap: 9}},
	}).RequireError(http.StatusBadRequest, "equal_times")

	assert.Equal(t, 4, listChats(f.admin).Availability.CapacityCap)
}
