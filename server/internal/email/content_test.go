package email_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/mailcapture"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func captureEmail(t *testing.T, message email.Message) mailcapture.Email {
	t.Helper()
	server := testserver.Start(t)
	queueEmail(t, server, message)
	return server.WaitForEmail(recipient)
}

func captureEmailWithFile(t *testing.T, server *testserver.Server, name, content string) mailcapture.Email {
	t.Helper()
	workspaceID := server.CreateWorkspace("Northwind").ID
	file, err := server.Attachments.SaveFile(t.Context(), attachment.File{WorkspaceID: workspaceID, Name: name, Content: strings.NewReader(content)})
	require.NoError(t, err)
	queueEmail(t, server, email.Message{WorkspaceID: workspaceID, AttachmentIDs: []uuid.UUID{file.ID}})
	return server.WaitForEmail(recipient)
}

func TestUserTextCannotAddHeaders(t *testing.T) {
	t.Parallel()
	const text = "Größe\r\nX-Added: yes"

	captured := captureEmail(t, email.Message{SenderName: text, ToName: text, Subject: text, References: []string{"a@b>\r\nX-Added: <yes"}})

	assert.Empty(t, captured.Envelope.GetHeader("X-Added"))
	assert.Equal(t, "Größe X-Added: yes", captured.Subject)
}

func TestUserTextCannotAddMarkup(t *testing.T) {
	t.Parallel()

	captured := captureEmail(t, email.Message{Text: "Use <b>bold</b>\nhere"})

	assert.Contains(t, captured.HTML, "Use &lt;b&gt;bold&lt;/b&gt;<br />here")
	assert.Equal(t, "Use <b>bold</b>\nhere", captured.Text)
}

func TestActionIsInBothParts(t *testing.T) {
	t.Parallel()

	captured := captureEmail(t, email.Message{Text: "Hello", Action: &email.Action{Label: "Open", URL: "https://desk.example/open"}})

	assert.Equal(t, "Hello\n\nOpen:\nhttps://desk.example/open", captured.Text)
	assert.Contains(t, captured.HTML, `href="https://desk.example/open"`)
}

func TestArabicEmailIsRightToLeft(t *testing.T) {
	t.Parallel()

	captured := captureEmail(t, email.Message{Locale: api.LocaleAr, Text: "مرحبًا"})

	assert.Contains(t, captured.HTML, `<html lang="ar" dir="rtl">`)
}

func TestMessageIDIsRandomAndInTheSenderDomain(t *testing.T) {
	t.Parallel()

	captured := captureEmail(t, email.Message{})

	assert.Regexp(t, `^[A-Z2-7]{26}@covedesk\.example$`, captured.MessageID)
}

func TestLongThreadKeepsItsFirstAndLatestReferences(t *testing.T) {
	t.Parallel()
	var messageIDs []string
	for index := range 100 {
		messageIDs = append(messageIDs, fmt.Sprintf("%d@mail.example", index))
	}

	captured := captureEmail(t, email.Message{References: messageIDs})

	references := strings.Fields(captured.Envelope.GetHeader("References"))
	require.Len(t, references, 20)
	assert.Equal(t, []string{"<0@mail.example>", "<81@mail.example>"}, references[:2])
	assert.Equal(t, "<99@mail.example>", captured.Envelope.GetHeader("In-Reply-To"))
}

func TestSmallFileIsAttached(t *testing.T) {
	t.Parallel()

	captured := captureEmailWithFile(t, testserver.Start(t), "Größe.txt", "42 cm")

	require.Len(t, captured.Envelope.Attachments, 1)
	assert.Equal(t, "Größe.txt", captured.Envelope.Attachments[0].FileName)
	assert.Equal(t, "42 cm", string(captured.Envelope.Attachments[0].Content))
}

func TestLargeFileIsSentAsALink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	captured := captureEmailWithFile(t, server, "export.txt", strings.Repeat("a", email.MaximumAttachedBytes+1))

	assert.Empty(t, captured.Envelope.Attachments)
	download := server.NewClient("", uuid.Nil).Get(regexp.MustCompile(`/attachments/\S+`).FindString(captured.Text))
	assert.Equal(t, email.MaximumAttachedBytes+1, len(download.Body))
}
