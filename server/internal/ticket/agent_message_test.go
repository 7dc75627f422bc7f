package ticket_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestFirstPublicReplyOpensNewTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Reply(h.ticket.ID, "Looking into it.")

	assert.Equal(t, api.TicketStatusOpen, h.agent.GetTicket(h.ticket.ID).Status)
}

func TestNoteLeavesTicketNew(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.AddNote(h.ticket.ID, "Checking")

	assert.Equal(t, api.TicketStatusNew, h.agent.GetTicket(h.ticket.ID).Status)
}

func TestRequestedStatusWinsOverOpening(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := api.MessageInput{Body: "Glad we could help!", TicketChanges: &api.TicketChanges{Status: new(api.TicketStatusSolved)}}

	h.agent.PostMessage(h.ticket.ID, input).RequireStatus(http.StatusCreated)

	assert.Equal(t, api.TicketStatusSolved, h.agent.GetTicket(h.ticket.ID).Status)
}

func TestMessageChangesFollowTheReassignRule(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.colleague.AssignTicket(h.ticket.ID, h.colleague)
	input := api.MessageInput{Body: "Mine now.", TicketChanges: &api.TicketChanges{AssigneeID: nullable.NewNullableWithValue(h.agent.User.ID)}}

	h.agent.PostMessage(h.ticket.ID, input).RequireError(http.StatusForbidden, "reassign_forbidden")
}

func TestRefusedChangesStoreAndEmailNothing(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := api.MessageInput{Body: "Refunded.", TicketChanges: &api.TicketChanges{GroupID: nullable.NewNullableWithValue(uuid.New())}}

	h.agent.PostMessage(h.ticket.ID, input).RequireError(http.StatusBadRequest, "validation_failed")

	assert.NotContains(t, listBodies(h.agent.ListMessages(h.ticket.ID)), "Refunded.")
	assert.Empty(t, h.ListEmails(h.ticket.Requester.Email))
}

func TestRepeatedReplyGivesOneMessageAndOneEmail(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := api.MessageInput{Body: "Refunded.", IdempotencyKey: "key-1"}

	runConcurrently(t, 5, func(int) error {
		return h.agent.SendJSON(t.Context(), http.MethodPost, h.getTicketPath()+"/messages", input, nil)
	})

	assert.Equal(t, []string{"Refunded.", "Could you take a look?"}, listBodies(h.agent.ListMessages(h.ticket.ID)))
	assert.Len(t, h.ListEmails(h.ticket.Requester.Email), 1)
}

func TestRepeatedReplySucceedsAfterTicketChanged(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	input := api.MessageInput{Body: "Refunded.", IdempotencyKey: "key-1", LastSeenMessageID: &h.agent.ListMessages(h.ticket.ID)[0].ID}
	first := testserver.Decode[api.Message](h.agent.PostMessage(h.ticket.ID, input))
	h.workspace.ReceiveReply(h.ticket, "Thanks!")
	h.closeTicket(t, h.ticket.ID)

	repeated := testserver.Decode[api.Message](h.agent.PostMessage(h.ticket.ID, input))

	assert.Equal(t, first.ID, repeated.ID)
}

func TestMessageRefusesUsedKeyWithOtherContent(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: "Refunded.", IdempotencyKey: "key-1"}).RequireStatus(http.StatusCreated)
	for _, input := range []api.MessageInput{{Body: "Refunded today.", IdempotencyKey: "key-1"}, {Body: "Refunded.", IsInternal: true, IdempotencyKey: "key-1"}} {
		h.agent.PostMessage(h.ticket.ID, input).RequireError(http.StatusConflict, "idempotency_key_reused")
	}
}

func TestUnseenMessageStopsReply(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	lastSeen := h.agent.ListMessages(h.ticket.ID)[0]
	h.workspace.ReceiveReply(h.ticket, "Never mind, I found it.")

	response := h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: "Refunded.", LastSeenMessageID: &lastSeen.ID})

	response.RequireError(http.StatusConflict, "unseen_messages")
}

func TestOwnMessagesAndPropertyChangesDoNotStopReply(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	lastSeen := h.agent.ListMessages(h.ticket.ID)[0]
	h.agent.AddNote(h.ticket.ID, "Checking")
	h.colleague.SetTicketStatus(h.ticket.ID, api.TicketStatusPending)

	response := h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: "Refunded.", LastSeenMessageID: &lastSeen.ID})

	response.RequireStatus(http.StatusCreated)
}

func TestLastSeenMessageMustBelongToTheTicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	other := h.agent.AddNote(h.workspace.ReceiveTicket("Other").ID, "Checking")

	response := h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: "Refunded.", LastSeenMessageID: &other.ID})

	assert.Equal(t, "lastSeenMessageId", response.RequireError(http.StatusBadRequest, "validation_failed").Field)
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	response := h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: " \n "})

	assert.Equal(t, "body", response.RequireError(http.StatusBadRequest, "validation_failed").Field)
}

func TestReplyWithOnlyFileIsStoredAndEmailed(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	file, err := h.Attachments.SaveFile(t.Context(), attachment.File{
		WorkspaceID: h.workspace.ID, UploaderID: &h.agent.User.ID, Name: "Größe.txt", Content: strings.NewReader("42"),
	})
	require.NoError(t, err)

	reply := testserver.Decode[api.Message](h.agent.PostMessage(h.ticket.ID, api.MessageInput{AttachmentIds: []uuid.UUID{file.ID}}))

	assert.Equal(t, "Größe.txt", reply.Attachments[0].Name)
	assert.Equal(t, "Größe.txt", h.WaitForEmail(h.ticket.Requester.Email).Envelope.Attachments[0].FileName)
}

func TestThreadIsPagedFromTheNewestMessage(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for index := range 26 {
		h.agent.AddNote(h.ticket.ID, fmt.Sprint("Note ", index))
	}

	firstPage := testserver.Decode[api.MessageList](h.agent.Get(h.getTicketPath() + "/messages"))
	secondPage := testserver.Decode[api.MessageList](h.agent.Get(h.getTicketPath() + "/messages?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "Note 25", firstPage.Items[0].Body)
	assert.Equal(t, []string{"Note 0", "Could you take a look?"}, listBodies(secondPage.Items))
}
