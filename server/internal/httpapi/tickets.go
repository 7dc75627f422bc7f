package httpapi

import (
	"context"
)

func (h *handlers) ListTickets(ctx context.Context, request ListTicketsRequestObject) (ListTicketsResponseObject, error) {
	page, err := h.Tickets.ListTickets(ctx, getActor(ctx), request.Params)
	return ListTickets200JSONResponse(page), err
}

func (h *handlers) CreateTicket(ctx context.Context, request CreateTicketRequestObject) (CreateTicketResponseObject, error) {
	ticket, err := h.Tickets.CreateTicket(ctx, getActor(ctx), *request.Body)
	return CreateTicket201JSONResponse(ticket), err
}

func (h *handlers) GetTicket(ctx context.Context, request GetTicketRequestObject) (GetTicketResponseObject, error) {
	ticket, err := h.Tickets.GetTicket(ctx, getActor(ctx), request.ID)
	return GetTicket200JSONResponse(ticket), err
}

func (h *handlers) UpdateTicket(ctx context.Context, request UpdateTicketRequestObject) (UpdateTicketResponseObject, error) {
	ticket, err := h.Tickets.UpdateTicket(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateTicket200JSONResponse(ticket), err
}

func (h *handlers) MarkTicketRead(ctx context.Context, request MarkTicketReadRequestObject) (MarkTicketReadResponseObject, error) {
	return MarkTicketRead204Response{}, h.Tickets.MarkTicketRead(ctx, getActor(ctx), request.ID)
}

func (h *handlers) ListTags(ctx context.Context, _ ListTagsRequestObject) (ListTagsResponseObject, error) {
	tags, err := h.Tickets.ListTags(ctx, getActor(ctx).WorkspaceID)
	return ListTags200JSONResponse{Items: tags}, err
}

func (h *handlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := h.Tickets.ListMessages(ctx, getActor(ctx).WorkspaceID, request.ID, request.Params.Cursor)
	return ListMessages200JSONResponse(page), err
}

func (h *handlers) CreateMessage(ctx context.Context, request CreateMessageRequestObject) (CreateMessageResponseObject, error) {
	message, err := h.Tickets.CreateMessage(ctx, getActor(ctx), request.ID, *request.Body)
	return CreateMessage201JSONResponse(message), err
}

func (h *handlers) RetryMessageDelivery(ctx context.Context, request RetryMessageDeliveryRequestObject) (RetryMessageDeliveryResponseObject, error) {
	message, err := h.Tickets.RetryDelivery(ctx, getActor(ctx).WorkspaceID, request.ID)
	return RetryMessageDelivery200JSONResponse(message), err
}
