package customer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/cursor"
	"github.com/covedesk/covedesk/server/internal/customer/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/listquery"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// The search index has all of a workspace's customers in segment 0.
var (
	customerTable = listquery.Table{Name: "customers", View: "customer_details", Order: "sort_name, id", RowSegment: "0"}
	customerList  = customerTable.NewList("workspace_id = @workspace_id AND (sort_name, id) > (@sort_name, @id)", "ARRAY[0]")
)

type sortKey struct {
	SortName string
	ID       uuid.UUID
}

// GetCustomer returns one of the workspace's customers.
func (s *Service) GetCustomer(ctx context.Context, workspaceID, customerID uuid.UUID) (api.Customer, error) {
	row, err := s.queries.GetCustomer(ctx, store.GetCustomerParams{WorkspaceID: workspaceID, ID: customerID})
	if database.IsNoRows(err) {
		return api.Customer{}, apperror.NewNotFound("customer", customerID)
	}
	return convertCustomer(row), err
}

// ListCustomers returns a page of the customers that match the search, by name.
func (s *Service) ListCustomers(ctx context.Context, workspaceID uuid.UUID, parameters api.ListCustomersParams) (api.CustomerList, error) {
	after, err := cursor.Decode(parameters.Cursor, sortKey{})
	if err != nil {
		return api.CustomerList{}, err
	}
	arguments := pgx.NamedArgs{"workspace_id": workspaceID, "sort_name": textinput.NormalizeText(after.SortName), "id": after.ID}
	rows, err := listquery.SelectRows[store.CustomerDetail](ctx, s.DB, customerList.BuildStatement(arguments, parameters.Q))
	if err != nil {
		return api.CustomerList{}, fmt.Errorf("list customers of workspace %s: %w", workspaceID, err)
	}
	rows, nextCursor, err := cursor.SplitPage(rows, listquery.PageSize, func(row store.CustomerDetail) sortKey {
		return sortKey{SortName: row.SortName, ID: row.ID}
	})
	customers := make([]api.Customer, len(rows))
	for index, row := range rows {
		customers[index] = convertCustomer(row)
	}
	return api.CustomerList{Items: customers, NextCursor: nextCursor}, err
}

func convertCustomer(row store.CustomerDetail) api.Customer {
	return api.Customer{
		ID:           row.ID,
		WorkspaceID:  row.WorkspaceID,
		Name:         row.Name,
		Email:        row.Email,
		Organization: row.Organization,
		Phone:        row.Phone,
		TicketCount:  row.TicketCount,
	}
}
