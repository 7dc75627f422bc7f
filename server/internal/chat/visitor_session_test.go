package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func (f fixture) connectVisitorWith(handshake api.VisitorHandshake, header http.Header) testserver.Visitor {
	visitor, err := f.TryConnectVisitor(handshake, header)
	require.NoError(f.t, err)
	return visitor
}

func TestUnlistedOriginIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.TryConnectVisitor(api.VisitorHandshake{}, http.Header{"Origin": {"https://other.example"}})

	assert.ErrorContains(t, err, "origin_not_allowed")
}

func TestTokenResumesTheChatOnTheNextPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.startVisitorChat().SyncSession().Token

	resumed := f.connectVisitorWith(api.VisitorHandshake{Token: token}, http.Header{})

	assert.Equal(t, []string{"Do you ship to Spain?"}, listBodies(resumed.SyncSession().Messages))
	assert.Len(t, f.listVisitors(), 1)
}

func TestTokenOfAnotherWorkspaceGivesANewVisitor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	foreign := f.CreateWorkspace("Harbor").ConnectVisitor()
	foreign.SendMessage("Private")

	visitor := f.connectVisitorWith(api.VisitorHandshake{Token: foreign.SyncSession().Token}, http.Header{})

	assert.Empty(t, visitor.SyncSession().Messages)
}

func TestVisitorTokenIsNoAgentCredential(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.NewClient(f.ConnectVisitor().SyncSession().Token, f.ID)

	_, err := client.TryConnect()

	assert.ErrorContains(t, err, "unauthenticated")
	client.Get("/chats").RequireStatus(http.StatusUnauthorized)
}

func TestVisitorReceivesOnlyTheirOwnChatsEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	f.startVisitorChat()
	require.NoError(t, f.Chats.PublishVisitorUpdates(t.Context()))

	visitor.SendMessage("My own")

	assert.Equal(t, "My own", testserver.WaitForEvent[api.ChatMessage](visitor.Socket, "chat:message").Body)
	for _, name := range []string{"chat:new", "chat:updated", "visitor:update"} {
		assert.Zero(t, visitor.CountEvents(name), name)
	}
}

func TestVisitorCannotWriteToAnotherChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.startVisitorChat()

	f.ConnectVisitor().Send("chat:send", api.AgentChatMessageInput{ChatID: other.id, Body: "Misdirected", IdempotencyKey: "key"})

	assert.Equal(t, []string{"Do you ship to Spain?"}, listBodies(other.SyncSession().Messages))
}

func TestCustomersAddressGivesTheSameResultAsAnUnknownOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	existing := f.admin.CreateCustomer("Maya Okafor")
	f.startVisitorChat().SaveContact("Maya Okafor", existing.Email)
	visitor := f.ConnectVisitor()

	state := visitor.SaveContact("", existing.Email)

	assert.Equal(t, f.ConnectVisitor().SaveContact("", "unknown@nowhere.example"), state)
	assert.Empty(t, visitor.SyncSession().Messages)
}

func TestTypedContactIsNormalized(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.ConnectVisitor().SaveContact("  Maya   Okafor ", " Maya@Brightline.Example ")

	visitor := f.listVisitors()[0]
	assert.Equal(t, []string{"Maya Okafor", "maya@brightline.example"}, []string{visitor.Name, visitor.Email})
}

func TestInvalidEmailIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	acknowledgement := f.ConnectVisitor().Send("visitor:identify", api.VisitorContact{Email: "maya"})

	assert.Equal(t, "invalid_email", getErrorCode(acknowledgement))
}

func TestCountryComesFromATrustedProxyOrElseTheTimezone(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name, timezone, headerCountry, expectedCountry string
		trustedProxies                                 []string
	}{
		{"trusted proxy", "Europe/Madrid", "jp", "JP", []string{"127.0.0.1"}},
		{"proxy without a country", "Europe/Madrid", "XX", "ES", []string{"127.0.0.1"}},
		{"untrusted peer", "Europe/Madrid", "JP", "ES", nil},
		{"legacy timezone name", "Asia/Calcutta", "", "IN", nil},
		{"timezone without a country", "UTC", "", "", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, func(settings *config.Config) { settings.TrustedProxies = testCase.trustedProxies })
			header := http.Header{"X-Forwarded-For": {"203.0.113.7"}, "X-Country-Code": {testCase.headerCountry}}

			f.connectVisitorWith(api.VisitorHandshake{Timezone: testCase.timezone}, header)

			assert.Equal(t, testCase.expectedCountry, f.listVisitors()[0].Country)
		})
	}
}
