package ticket

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/cursor"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/listquery"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

const cursorCondition = "(is_unresolved, updated_at, number) < (@is_unresolved, @updated_at, @number)"

// The unresolved segment, then each segment from the newest to the oldest resolved ticket that satisfies %s.
const segmentsFormat = `get_ticket_segment(true, NULL) || ARRAY(
  SELECT generate_series(get_ticket_segment(false, max(updated_at)), get_ticket_segment(false, min(updated_at)), -1)
  FROM tickets WHERE %s AND NOT is_unresolved)`

var ticketTable = listquery.Table{
	Name:       "tickets",
	View:       "ticket_details",
	Order:      "is_unresolved DESC, updated_at DESC, number DESC",
	RowSegment: "get_ticket_segment(is_unresolved, updated_at)",
}

// Each condition has its own index in the list's order.
var (
	listsByFilter = map[api.TicketFilter]inboxLists{
		api.TicketFilterAll:        newInboxLists("workspace_id = @workspace_id"),
		api.TicketFilterMine:       newInboxLists("workspace_id = @workspace_id AND assignee_id = @user_id"),
		api.TicketFilterUnassigned: newInboxLists("workspace_id = @workspace_id AND assignee_id IS NULL AND status IN ('new', 'open', 'pending')"),
	}
	historyList = newTicketList("requester_id = @requester_id")
)

// inboxLists separates the ticket whose number is the search text from the others.
type inboxLists struct {
	searchedTicket listquery.List
	otherTickets   listquery.List
}

type sortKey struct {
	IsUnresolved bool
	UpdatedAt    time.Time
	Number       int32
}

var firstPageKey = sortKey{IsUnresolved: true, UpdatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

func newTicketList(condition string) listquery.List {
	return ticketTable.NewList(condition+" AND "+cursorCondition, fmt.Sprintf(segmentsFormat, condition))
}

func newInboxLists(condition string) inboxLists {
	return inboxLists{
		searchedTicket: newTicketList(condition + " AND number = @searched_number"),
		otherTickets:   newTicketList(condition + " AND number <> @searched_number"),
	}
}

// BuildInboxStatements returns the SQL that selects the rows of ListTickets.
func BuildInboxStatements(actor identity.Actor, parameters api.ListTicketsParams) ([]listquery.Statement, error) {
	arguments, err := decodeCursorArguments(parameters.Cursor)
	if err != nil {
		return nil, err
	}
	searchedNumber := parseTicketNumber(parameters.Q)
	arguments["workspace_id"], arguments["user_id"], arguments["searched_number"] = actor.WorkspaceID, actor.UserID, searchedNumber
	lists := listsByFilter[*cmp.Or(parameters.Filter, new(api.TicketFilterAll))]

	var statements []listquery.Statement
	if searchedNumber > 0 && parameters.Cursor == "" {
		statements = append(statements, lists.searchedTicket.BuildStatement(arguments, ""))
	}
	return append(statements, lists.otherTickets.BuildStatement(arguments, parameters.Q)), nil
}

func buildHistoryStatement(customerID uuid.UUID, pageCursor string) (listquery.Statement, error) {
	arguments, err := decodeCursorArguments(pageCursor)
	arguments["requester_id"] = customerID
	return historyList.BuildStatement(arguments, ""), err
}

func decodeCursorArguments(pageCursor string) (pgx.NamedArgs, error) {
	key, err := cursor.Decode(pageCursor, firstPageKey)
	return pgx.NamedArgs{"is_unresolved": key.IsUnresolved, "updated_at": key.UpdatedAt, "number": key.Number}, err
}

func getSortKey(row store.TicketDetail) sortKey {
	return sortKey{IsUnresolved: row.IsUnresolved, UpdatedAt: row.UpdatedAt, Number: int32(row.Number)}
}

// parseTicketNumber accepts "4821" and "#4821", in the digits of any supported language. It returns 0 for other text.
func parseTicketNumber(searchText string) int64 {
	digits := strings.TrimLeft(textinput.NormalizeDigits(textinput.NormalizeLine(searchText)), "#＃ ")
	number, err := strconv.ParseInt(digits, 10, 32)
	if err != nil {
		return 0
	}
	return number
}
