package ticket_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
)

func (h helpdesk) searchSubjects(searchText string) []string {
	return listSubjects(h.agent.ListTickets("q=" + url.QueryEscape(searchText)))
}

// receiveSearchCases creates tickets, and returns the subject that each search text finds.
func (h helpdesk) receiveSearchCases() map[string]string {
	for _, subject := range []string{"Échec du paiement", "申请退款失败", "إلغاء الفاتورة", "Größe falsch", "환불 요청", "パスワードの再設定", "Can't sign in"} {
		h.workspace.ReceiveTicket(subject)
	}
	h.workspace.ReceiveTicketFrom(h.agent.CreateCustomer("Tomás Herrera"), "Scanner")
	return map[string]string{
		"echec":                  "Échec du paiement",
		"  PAIEMENT   échec ":    "Échec du paiement",
		"e\u0301chec":            "Échec du paiement",
		"paie":                   "Échec du paiement",
		"du":                     "Échec du paiement",
		"退款":                     "申请退款失败",
		"失败 申请":                  "申请退款失败",
		"الغاء":                  "إلغاء الفاتورة",
		"فاتوره":                 "إلغاء الفاتورة",
		"grosse":                 "Größe falsch",
		"환불":                     "환불 요청",
		"ﾊﾟｽﾜｰﾄﾞ":                "パスワードの再設定",
		"can’t sign":             "Can't sign in",
		"herrera, tomas":         "Scanner",
		"scanner, Tomás Herrera": "Scanner",
		"scanner tomas":          "Scanner",
		"1001":                   "Charged twice",
		"#1001":                  "Charged twice",
		"١٠٠١":                   "Charged twice",
		"＃１００１":                  "Charged twice",
		"maya 1001":              "Charged twice",
	}
}

func TestSearchFindsTicketAsTyped(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for searchText, expectedSubject := range h.receiveSearchCases() {
		assert.Equal(t, []string{expectedSubject}, h.searchSubjects(searchText), searchText)
	}
}

func TestSearchRequiresEveryWord(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	assert.Empty(t, h.searchSubjects("charged refund"))
}

func TestSearchHasNoWildcardsOrSyntax(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for _, searchText := range []string{"%", "_", `\`, "'", "@word_0 {scope}", "99999999999999999999"} {
		assert.Empty(t, h.searchSubjects(searchText), searchText)
	}
}

func TestSearchListsExactNumberFirstAndOnce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	for range 26 {
		h.workspace.ReceiveTicket("Order 1001")
	}

	firstPage := h.agent.ListTickets("q=1001")
	secondPage := h.agent.ListTickets("q=1001&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, "Charged twice", firstPage.Items[0].Subject)
	assert.Len(t, firstPage.Items, 25)
	assert.Equal(t, []string{"Order 1001", "Order 1001"}, listSubjects(secondPage))
}

func TestSearchStaysInsideFilter(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	h.agent.AssignTicket(h.workspace.ReceiveTicket("Charged late").ID, h.agent)

	assert.Equal(t, []string{"Charged late"}, listSubjects(h.agent.ListTickets("filter=mine&q=charged")))
	assert.Empty(t, h.agent.ListTickets("filter=mine&q=1001").Items)
}

func TestSearchFollowsRenamedRequester(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Patch("/customers/"+h.ticket.RequesterID.String(), api.CustomerChanges{Name: new("Maya Lindqvist")}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Charged twice"}, h.searchSubjects("lindqvist"))
	assert.Empty(t, h.searchSubjects("okafor"))
}

func TestSubjectOfLigaturesIsSearchable(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	subject := strings.Repeat("\uFDFA", 200)

	h.workspace.ReceiveTicket(subject)

	assert.Equal(t, []string{subject}, h.searchSubjects("وسلم"))
}
