package ticket

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/cursor"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/listquery"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// ListTickets returns a page of the inbox. The first page has the counts, and starts with the ticket
// whose number is the search text.
func (s *Service) ListTickets(ctx context.Context, actor identity.Actor, parameters api.ListTicketsParams) (api.TicketList, error) {
	statements, err := BuildInboxStatements(actor, parameters)
	if err != nil {
		return api.TicketList{}, err
	}
	page, err := s.selectPage(ctx, actor, statements...)
	if err != nil || parameters.Cursor != "" {
		return page, err
	}
	counts, err := s.GetInboxCounts(ctx, actor)
	page.Counts = &counts
	return page, err
}

// ListCustomerTickets returns a page of the tickets that a customer requested.
func (s *Service) ListCustomerTickets(ctx context.Context, actor identity.Actor, customerID uuid.UUID, pageCursor string) (api.TicketList, error) {
	if _, err := s.customers.GetCustomer(ctx, actor.WorkspaceID, customerID); err != nil {
		return api.TicketList{}, err
	}
	statement, err := buildHistoryStatement(customerID, pageCursor)
	if err != nil {
		return api.TicketList{}, err
	}
	return s.selectPage(ctx, actor, statement)
}

// GetInboxCounts returns the number of unresolved tickets under each of the actor's filters.
func (s *Service) GetInboxCounts(ctx context.Context, actor identity.Actor) (api.TicketCounts, error) {
	row, err := s.queries.GetInboxCounts(ctx, store.GetInboxCountsParams{WorkspaceID: actor.WorkspaceID, UserID: actor.UserID})
	return api.TicketCounts(row), err
}

// GetCounts returns the numbers of unresolved tickets for every assignee.
func (s *Service) GetCounts(ctx context.Context, workspaceID uuid.UUID) (api.WorkspaceTicketCounts, error) {
	rows, err := s.queries.ListTicketCounts(ctx, workspaceID)
	if err != nil {
		return api.WorkspaceTicketCounts{}, fmt.Errorf("list ticket counts of workspace %s: %w", workspaceID, err)
	}
	counts := api.WorkspaceTicketCounts{ByAssignee: make(map[string]int, len(rows))}
	for _, row := range rows {
		counts.All += row.UnresolvedCount
		if row.AssigneeID == nil {
			counts.Unassigned = row.UnresolvedCount
		} else {
			counts.ByAssignee[row.AssigneeID.String()] = row.UnresolvedCount
		}
	}
	return counts, nil
}

// ListTags returns the tags in current use, most frequent first.
func (s *Service) ListTags(ctx context.Context, workspaceID uuid.UUID) ([]string, error) {
	return s.queries.ListFrequentTags(ctx, workspaceID)
}

// selectPage makes one page of the statements' rows, in the order of the statements.
func (s *Service) selectPage(ctx context.Context, actor identity.Actor, statements ...listquery.Statement) (api.TicketList, error) {
	rows, err := listquery.SelectRows[store.TicketDetail](ctx, s.DB, statements...)
	if err != nil {
		return api.TicketList{}, fmt.Errorf("list tickets of workspace %s: %w", actor.WorkspaceID, err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, listquery.PageSize, getSortKey)
	tickets := make([]api.Ticket, len(rows))
	for index, row := range rows {
		tickets[index] = applyReadState(convertTicket(row), actor)
	}
	return api.TicketList{Items: tickets, NextCursor: nextCursor}, err
}
