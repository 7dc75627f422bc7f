package httpapi

import "context"

func (h *handlers) ListCustomers(ctx context.Context, request ListCustomersRequestObject) (ListCustomersResponseObject, error) {
	page, err := h.Customers.ListCustomers(ctx, getActor(ctx).WorkspaceID, request.Params)
	return ListCustomers200JSONResponse(page), err
}

func (h *handlers) CreateCustomer(ctx context.Context, request CreateCustomerRequestObject) (CreateCustomerResponseObject, error) {
	customer, err := h.Customers.CreateCustomer(ctx, getActor(ctx).WorkspaceID, *request.Body)
	return CreateCustomer201JSONResponse(customer), err
}

func (h *handlers) GetCustomer(ctx context.Context, request GetCustomerRequestObject) (GetCustomerResponseObject, error) {
	customer, err := h.Customers.GetCustomer(ctx, getActor(ctx).WorkspaceID, request.ID)
	return GetCustomer200JSONResponse(customer), err
}

func (h *handlers) UpdateCustomer(ctx context.Context, request UpdateCustomerRequestObject) (UpdateCustomerResponseObject, error) {
	customer, err := h.Customers.UpdateCustomer(ctx, getActor(ctx).WorkspaceID, request.ID, *request.Body)
	return UpdateCustomer200JSONResponse(customer), err
}

func (h *handlers) ListCustomerTickets(ctx context.Context, request ListCustomerTicketsRequestObject) (ListCustomerTicketsResponseObject, error) {
	page, err := h.Tickets.ListCustomerTickets(ctx, getActor(ctx), request.ID, request.Params.Cursor)
	return ListCustomerTickets200JSONResponse(page), err
}
