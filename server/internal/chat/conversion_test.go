package chat_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

var mayaContact = api.ChatConversion{Name: "Maya Okafor", Email: "maya@brightline.example"}

func TestConversionCopiesTheTranscriptAndEndsTheChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, agentSocket := f.startActiveChat()
	sendAgentMessage(agentSocket, started.id, "We do.")

	converted := testserver.Decode[api.Chat](f.admin.Post(started.path+"/convert", mayaContact))

	var transcript []string
	for _, message := range f.admin.ListMessages(*converted.TicketID) {
		transcript = append(transcript, string(message.AuthorType)+": "+message.Body)
	}
	assert.ElementsMatch(t, []string{"customer: Do you ship to Spain?", "agent: We do."}, transcript)
	assert.Equal(t, api.TicketChannelChat, f.admin.GetTicket(*converted.TicketID).Channel)
	assert.Equal(t, api.ChatStatusEnded, converted.Status)
}

func TestSimultaneousConversionsMakeOneTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()

	results := make([]api.Chat, 2)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() {
			results[index] = testserver.Decode[api.Chat](f.admin.Post(started.path+"/convert", mayaContact))
		})
	}
	group.Wait()

	require.NotNil(t, results[0].TicketID)
	assert.Equal(t, results[0].TicketID, results[1].TicketID)
}

func TestConversionOfAnAnonymousChatNeedsNameAndEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	for expectedField, requester := range map[string]api.ChatConversion{"email": {Name: "Maya"}, "name": {Email: "maya@brightline.example"}} {
		refusal := f.admin.Post(started.path+"/convert", requester).RequireError(http.StatusBadRequest, "validation_failed")

		assert.Equal(t, expectedField, refusal.Field)
	}
}

func TestConversionUsesTheCustomerWithTheVisitorsAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	existing := f.admin.CreateCustomer("Maya Okafor")
	started := f.startVisitorChat()
	started.SaveContact("", existing.Email)

	converted := testserver.Decode[api.Chat](f.admin.Post(started.path+"/convert", api.ChatConversion{}))

	assert.Equal(t, existing.ID, f.admin.GetTicket(*converted.TicketID).RequesterID)
}

func TestEndedChatCanBeConverted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	f.admin.Post(started.path+"/end", nil).RequireStatus(http.StatusOK)

	assert.NotNil(t, testserver.Decode[api.Chat](f.admin.Post(started.path+"/convert", mayaContact)).TicketID)
}

func TestAgentCannotConvertAnotherAgentsChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started, _ := f.startActiveChat()

	f.AddAgent("Hana Sato").Post(started.path+"/convert", mayaContact).RequireError(http.StatusForbidden, "forbidden")
}

func TestChatWithoutMessagesCannotBeConverted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ConnectVisitor()
	started := testserver.Decode[api.Chat](f.admin.Post("/chats", api.ChatStart{VisitorID: f.listVisitors()[0].ID}))

	f.admin.Post("/chats/"+started.ID.String()+"/convert", mayaContact).RequireError(http.StatusConflict, "chat_empty")
}
