package mailbox_test

import (
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/mailbox"
)

func TestEmailBecomesATicketOfItsSender(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	ticket := h.importFixture("gmail-new").Ticket

	assert.Equal(t, "Échec du paiement", ticket.Subject)
	assert.Equal(t, api.TicketChannelEmail, ticket.Channel)
	assert.Equal(t, []string{"Maya Okafor", customerAddress}, []string{ticket.Requester.Name, ticket.Requester.Email})
	assert.Equal(t, "My card was charged 49 € twice.", h.listMessages(ticket)[0].Body)
}

func TestNewTicketGetsTheDefaultGroup(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	group := h.workspace.AddGroup("Billing")
	h.saveMailbox(mailbox.Settings{Address: supportAddress, DefaultGroupName: "billing"})

	ticket := h.importFixture("gmail-new").Ticket

	assert.Equal(t, new(group.ID), ticket.GroupID)
}

func TestSameMessageIDTwiceIsOneMessage(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket := h.importFixture("gmail-new").Ticket

	result := h.importFixture("gmail-new")

	assert.Equal(t, mailbox.OutcomeDuplicate, result.Outcome)
	assert.Len(t, h.listTickets(), 1)
	assert.Len(t, h.listMessages(ticket), 1)
}

func TestBatchImportJoinsEachReplyToTheEmailBeforeIt(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	var contents []string
	for index := range 20 {
		contents = append(contents, fmt.Sprintf("From: %d@customer.example\nMessage-ID: <%d@id.example>\nIn-Reply-To: <%d@id.example>\n\nHello", index, index, index-2))
	}

	_, err := h.Mailboxes.ImportEmails(t.Context(), h.workspace.ID, contents, func(content string) (io.ReadCloser, error) {
		return io.NopCloser(strings.NewReader(content)), nil
	})

	require.NoError(t, err)
	tickets := h.listTickets()
	require.Len(t, tickets, 2)
	assert.Len(t, h.listMessages(tickets[0]), 10)
	assert.Len(t, h.listMessages(tickets[1]), 10)
}

func TestSubjectOrTicketNumberDoesNotJoinATicket(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	ticket := h.importFixture("gmail-new").Ticket

	h.importEmail("From: other@elsewhere.example\nSubject: Re: " + ticket.Subject + "\n\nHello")
	h.importEmail(fmt.Sprintf("From: other@elsewhere.example\nSubject: Re: [#%d]\n\nHello", ticket.Number))

	assert.Len(t, h.listTickets(), 3)
}

func TestMailFromOwnAddressIsIgnored(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.importEmail("From: Support@Northwind.example\nSubject: Loop\n\nHello")
	h.importEmail("From: " + h.Config.SMTPFrom + "\nSubject: Loop\n\nHello")

	assert.Empty(t, h.listTickets())
}

func TestAnswerToAccountEmailIsIgnored(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	passwordReset, err := h.Emails.QueueEmail(t.Context(), email.Message{To: h.agent.User.Email, Subject: "Reset your password"})
	require.NoError(t, err)

	h.importFixture("gmail-reply", replyIDPlaceholder, passwordReset.MessageID)

	assert.Empty(t, h.listTickets())
}

func TestReplyToAddressIsTheUnverifiedRequester(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	ticket := h.importEmail("From: forms@shop.example\nReply-To: Maya <" + customerAddress + ">\nSubject: Form\n\nHello").Ticket

	assert.Equal(t, customerAddress, ticket.Requester.Email)
	assert.True(t, h.listMessages(ticket)[0].IsUnverified)
}

func TestEmailWithoutSubjectIsNamedByItsText(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	ticket := h.importFixture("gmail-new", "Subject:", "X-Removed:").Ticket

	assert.Equal(t, "My card was charged 49 € twice.", ticket.Subject)
}

func TestEmailWithOnlyAFileIsNamedByTheFile(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	ticket := h.importFixture("apple-file-only").Ticket

	assert.Equal(t, "Größe.pdf", ticket.Subject)
}

func TestFileWithExtendedNameKeepsItsNameAndBytes(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	files := h.listMessages(h.importFixture("apple-file-only").Ticket)[0].Attachments

	require.Len(t, files, 1)
	assert.Equal(t, "Größe.pdf", files[0].Name)
	assert.Equal(t, "%PDF-1.4\n%\xe2\xe3\xcf\xd3\r\n%%EOF\n", string(h.agent.Get(strings.TrimPrefix(files[0].URL, h.URL)).Body))
}

func TestRefusedFileIsNamedInTheThread(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	message := h.listMessages(h.importFixture("apple-text-around-file").Ticket)[0]

	assert.Equal(t, []api.RefusedFile{{Name: "logs.zip", Code: attachment.CodeUnsupportedType}}, message.RefusedFiles)
}

func TestEleventhFileIsRefused(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	var parts strings.Builder
	for index := range 11 {
		fmt.Fprintf(&parts, "--part\nContent-Type: text/plain\nContent-Disposition: attachment; filename=%d.txt\n\nLog\n", index+1)
	}

	ticket := h.importEmail("From: " + customerAddress + "\nContent-Type: multipart/mixed; boundary=part\n\n" + parts.String() + "--part--\n").Ticket

	message := h.listMessages(ticket)[0]
	assert.Len(t, message.Attachments, 10)
	assert.Equal(t, []api.RefusedFile{{Name: "11.txt", Code: attachment.CodeTooMany}}, message.RefusedFiles)
}
