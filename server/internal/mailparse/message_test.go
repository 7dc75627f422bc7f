package mailparse_test

import (
	"net/mail"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/mailparse"
)

const fromHeader = "From: maya@brightline.example\n"

func readFixture(t *testing.T, name string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name + ".eml")
	require.NoError(t, err)
	return string(content)
}

func parseMessage(t *testing.T, content string) mailparse.Message {
	t.Helper()
	message, err := mailparse.Parse([]byte(content))
	require.NoError(t, err)
	return message
}

func TestEncodedSenderNameIsDecoded(t *testing.T) {
	message := parseMessage(t, readFixture(t, "outlook-html-only"))

	assert.Equal(t, mail.Address{Name: "Jürgen Müller", Address: "juergen@mueller.example"}, message.From)
}

func TestHTMLOnlyMailBecomesReadableText(t *testing.T) {
	message := parseMessage(t, readFixture(t, "outlook-html-only"))

	assert.Equal(t, "Die Größe stimmt nicht.\n\nBestellt M\nGeliefert XL\n\nMeine Bestellung ( https://shop.example/orders/1042 )", message.Body)
}

func TestTextAfterAFileIsKept(t *testing.T) {
	message := parseMessage(t, readFixture(t, "apple-text-around-file"))

	assert.Equal(t, "Here are the logs.\n\nIt fails at noon.", message.Body)
}

func TestFlowedLinesAreJoined(t *testing.T) {
	message := parseMessage(t, fromHeader+"Content-Type: text/plain; format=flowed\n\nThe parcel \narrived open.\nMaya")

	assert.Equal(t, "The parcel arrived open.\nMaya", message.Body)
}

func TestTextFileKeepsItsBytes(t *testing.T) {
	message := parseMessage(t, fromHeader+"Content-Type: text/csv; charset=iso-8859-1\nContent-Disposition: attachment; filename=sizes.csv\n\nGr\xf6\xdfe;42")

	assert.Equal(t, []mailparse.File{{Name: "sizes.csv", ContentType: "text/csv", Content: []byte("Gr\xf6\xdfe;42")}}, message.Files)
}

func TestSavedFormsOfAMessageParseAlike(t *testing.T) {
	original := readFixture(t, "gmail-reply")
	for name, content := range map[string]string{
		"CRLF line ends":     strings.ReplaceAll(original, "\n", "\r\n"),
		"byte order mark":    "\ufeff" + original,
		"leading blank line": "\r\n" + original,
		"mbox From line":     "From maya@brightline.example  Tue Jan 12 10:12:41 2027\n" + original,
	} {
		assert.Equal(t, parseMessage(t, original), parseMessage(t, content), name)
	}
}

func TestMissingMessageIDIsDerivedFromTheContent(t *testing.T) {
	messageID := parseMessage(t, fromHeader+"\nHello").MessageID

	assert.Equal(t, messageID, parseMessage(t, fromHeader+"\nHello").MessageID)
	assert.NotEqual(t, messageID, parseMessage(t, fromHeader+"\nHello again").MessageID)
}

func TestKindFollowsHeadersAndParts(t *testing.T) {
	for content, expectedKind := range map[string]mailparse.Kind{
		fromHeader + "Auto-Submitted: no\n\nHello":                                                              mailparse.KindPersonal,
		fromHeader + "Auto-Submitted: Auto-Generated\n\nHello":                                                  mailparse.KindAutomatic,
		fromHeader + "X-Autoreply: yes\n\nAway":                                                                 mailparse.KindAutomatic,
		"From: MAILER-DAEMON@brightline.example\n\nNo such user":                                                mailparse.KindBounce,
		fromHeader + "Content-Type: message/delivery-status\n\nAction: delayed":                                 mailparse.KindReceipt,
		fromHeader + "Content-Type: text/calendar\n\nBEGIN:VCALENDAR\nMETHOD:REPLY\nATTENDEE;PARTSTAT=ACCEPTED": mailparse.KindReceipt,
		fromHeader + "Content-Type: text/calendar\n\nBEGIN:VCALENDAR\nMETHOD:REPLY\nATTENDEE;PARTSTAT=DECLINED": mailparse.KindPersonal,
	} {
		assert.Equal(t, expectedKind, parseMessage(t, content).Kind, content)
	}
}

func TestInvalidMessageNamesTheCause(t *testing.T) {
	for expectedCause, content := range map[string]string{
		"From header": "Subject: Hello\n\nNo sender",
		"64 MiB":      strings.Repeat("a", mailparse.MaximumSizeBytes+1),
	} {
		_, err := mailparse.Parse([]byte(content))

		require.ErrorIs(t, err, mailparse.ErrInvalidMessage)
		assert.ErrorContains(t, err, expectedCause)
	}
}
