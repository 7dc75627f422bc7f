package ticket

import (
	"cmp"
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

var ticketList = listquery.List{
	Table: "tickets", View: "ticket_details", Order: "is_unresolved DESC, updated_at DESC, number DESC",
	ScanLimit: 2500, ExtendedScanLimit: 25_000,
}

// Each condition has its own index in the list's order.
var filterConditions = map[api.TicketFilter]string{
	api.TicketFilterAll:        "workspace_id = @workspace_id",
	api.TicketFilterMine:       "workspace_id = @workspace_id AND assignee_id = @user_id",
	api.TicketFilterUnassigned: "workspace_id = @workspace_id AND assignee_id IS NULL AND status IN ('new', 'open', 'pending')",
}

type sortKey struct {
	IsUnresolved bool
	UpdatedAt    time.Time
	Number       int32
}

var firstPageKey = sortKey{IsUnresolved: true, UpdatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// BuildInboxStatements returns the SQL that selects the rows of ListTickets.
func BuildInboxStatements(actor identity.Actor, parameters api.ListTicketsParams) ([]listquery.Statement, error) {
	arguments, err := decodeCursorArguments(parameters.Cursor)
	if err != nil {
		return nil, err
	}
	arguments["workspace_id"], arguments["user_id"] = actor.WorkspaceID, actor.UserID
	scope := filterConditions[*cmp.Or(parameters.Filter, new(api.TicketFilterAll))]

	var statements []listquery.Statement
	if number, isNumber := parseTicketNumber(parameters.Q); isNumber {
		arguments["searched_number"] = number
		if parameters.Cursor == "" {
			statements = append(statements, ticketList.BuildStatement(scope+" AND number = @searched_number", arguments, ""))
		}
		scope += " AND number <> @searched_number"
	}
	return append(statements, ticketList.BuildStatement(scope+" AND "+cursorCondition, arguments, parameters.Q)), nil
}

func buildHistoryStatement(customerID uuid.UUID, pageCursor string) (listquery.Statement, error) {
	arguments, err := decodeCursorArguments(pageCursor)
	arguments["requester_id"] = customerID
	return ticketList.BuildStatement("requester_id = @requester_id AND "+cursorCondition, arguments, ""), err
}

func decodeCursorArguments(pageCursor string) (pgx.NamedArgs, error) {
	key, err := cursor.Decode(pageCursor, firstPageKey)
	return pgx.NamedArgs{"is_unresolved": key.IsUnresolved, "updated_at": key.UpdatedAt, "number": key.Number}, err
}

func getSortKey(row store.TicketDetail) sortKey {
	return sortKey{IsUnresolved: row.IsUnresolved, UpdatedAt: row.UpdatedAt, Number: int32(row.Number)}
}

// parseTicketNumber accepts "4821" and "#4821", in the digits of any supported language.
func parseTicketNumber(searchText string) (int64, bool) {
	digits := strings.TrimLeft(textinput.NormalizeDigits(textinput.NormalizeLine(searchText)), "#＃ ")
	number, err := strconv.ParseInt(digits, 10, 32)
	return number, err == nil
}
