package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func sendVisitorMessage(visitor testserver.Visitor, body string) apiclient.Acknowledgement {
	return visitor.Send("chat:send", api.VisitorChatMessageInput{Body: body, IdempotencyKey: uuid.NewString()})
}

func TestBlankOrOversizedMessageStartsNoChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()

	for _, body := range []string{"", " \n", strings.Repeat("é", 2001)} {
		assert.Equal(t, "validation_failed", getErrorCode(sendVisitorMessage(visitor, body)))
	}

	assert.Empty(t, listChats(f.admin).Items)
}

func TestVisitorMaySendThirtyMessagesAMinute(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	for range 30 {
		visitor.SendMessage("Hello")
	}

	assert.Equal(t, "rate_limited", getErrorCode(sendVisitorMessage(visitor, "Hello")))
	f.FakeClock.Advance(time.Minute)
	assert.Empty(t, getErrorCode(sendVisitorMessage(visitor, "Hello")))
}

func TestOneAddressMayStartThirtyChatsAnHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 30 {
		f.startVisitorChat()
	}

	assert.Equal(t, "rate_limited", getErrorCode(sendVisitorMessage(f.ConnectVisitor(), "Hello")))
}

func TestOneAddressMayConnect120TimesAMinute(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 120 {
		f.ConnectVisitor()
	}

	_, err := f.TryConnectVisitor(api.VisitorHandshake{}, http.Header{})

	assert.ErrorContains(t, err, "rate_limited")
}

func TestSocketMaySendABurstOfFiftyEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	for range 50 {
		visitor.SendHeartbeat("/")
	}

	assert.Equal(t, "rate_limited", getErrorCode(visitor.Send("chat:typing", api.EmptyPayload{})))
}

func TestFullChatRefusesMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	started := f.startVisitorChat()
	_, err := f.DB.Exec(t.Context(), "UPDATE chats SET message_count = 1000")
	require.NoError(t, err)

	assert.Equal(t, "chat_full", getErrorCode(sendVisitorMessage(started.Visitor, "Hello")))
}
