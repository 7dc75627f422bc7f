package mailparse_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

const replyHeaders = fromHeader + "In-Reply-To: <1@northwind.example>\nContent-Type: text/plain; charset=utf-8\n"

func TestHistoryOfEachMailProgramIsSeparated(t *testing.T) {
	for _, name := range []string{"gmail-reply", "outlook-reply", "apple-reply"} {
		message := parseMessage(t, readFixture(t, name))

		assert.Equal(t, "The refund has not arrived.", message.Body, name)
		assert.Contains(t, message.QuotedText, "I have issued the refund.", name)
	}
}

func TestHistoryIsSeparatedInOtherForms(t *testing.T) {
	for _, history := range []string{
		"Am 12.01.2027 um 10:00 schrieb Northwind <support@northwind.example>:\n> Erledigt.",
		"2027年1月12日(火) 10:00 Northwind <support@northwind.example>:\n\n> 完了しました。",
		"\u202bفي الثلاثاء، ١٢ يناير ٢٠٢٧ في ١٠:٠٠ ص كتب Northwind:\u202c\n\n> تم.",
		"Von: Northwind\nGesendet: Dienstag, 12. Januar 2027 10:00\nAn: Maya\n\nErledigt.",
		"-----Original Message-----\nFrom: Northwind\nSent: 12 January 2027 10:00\nTo: Maya\n\nDone.",
		"> Done.\n\n-- \nMaya Okafor",
	} {
		message := parseMessage(t, replyHeaders+"\nThanks\n\n"+history)

		assert.Equal(t, []string{"Thanks", history}, []string{message.Body, message.QuotedText})
	}
}

func TestOwnWordsAreNeverCollapsed(t *testing.T) {
	for _, text := range []string{
		"See below.\n> Which size?\nMedium\n> Which color?\nBlue",
		"> Which size?\n\nMedium",
		"> Only a quotation",
		"My trip:\nFrom: Berlin\nTo: Lisbon\nSeat: 14A",
	} {
		assert.Equal(t, text, parseMessage(t, replyHeaders+"\n"+text).Body)
	}
}

func TestFirstMessageThatResemblesHistoryStaysVisible(t *testing.T) {
	for _, text := range []string{"My trip\nFrom: Berlin\nDeparture: 10:00\nTo: Lisbon", "It prints\n> disk full"} {
		assert.Equal(t, text, parseMessage(t, fromHeader+"\n"+text).Body)
	}
}

func TestForwardedMessageStaysVisible(t *testing.T) {
	const text = "Is this genuine?\n\nFrom: Billing\nSent: 12 January 2027 10:00\nTo: Maya\n\nYour invoice"

	assert.Equal(t, text, parseMessage(t, replyHeaders+"Subject: FW: Invoice\n\n"+text).Body)
}

func TestSplittingDiscardsNoWord(t *testing.T) {
	lines := rapid.SampledFrom([]string{"", "Hello", "> Quoted", "On Monday at 10:00 Sam wrote:", "From: Sam", "Sent: 10:00", "To: Maya", "____________", "-- "})
	rapid.Check(t, func(check *rapid.T) {
		text := strings.Join(rapid.SliceOf(lines).Draw(check, "lines"), "\n")

		message := parseMessage(t, replyHeaders+"\n"+text)

		assert.Equal(check, strings.Fields(text), strings.Fields(message.Body+"\n"+message.QuotedText))
	})
}
