package httpapi

import (
	"context"
)

func (h *handlers) ListChats(ctx context.Context, _ ListChatsRequestObject) (ListChatsResponseObject, error) {
	chats, err := h.Chats.ListChats(ctx, getActor(ctx))
	return ListChats200JSONResponse(chats), err
}

func (h *handlers) StartChat(ctx context.Context, request StartChatRequestObject) (StartChatResponseObject, error) {
	chat, err := h.Chats.StartChat(ctx, getActor(ctx), request.Body.VisitorID)
	return StartChat201JSONResponse(chat), err
}

func (h *handlers) GetChat(ctx context.Context, request GetChatRequestObject) (GetChatResponseObject, error) {
	chat, err := h.Chats.GetChat(ctx, getActor(ctx).WorkspaceID, request.ID)
	return GetChat200JSONResponse(chat), err
}

func (h *handlers) ListChatMessages(ctx context.Context, request ListChatMessagesRequestObject) (ListChatMessagesResponseObject, error) {
	messages, err := h.Chats.ListMessages(ctx, getActor(ctx).WorkspaceID, request.ID)
	return ListChatMessages200JSONResponse{Items: messages}, err
}

func (h *handlers) MarkChatRead(ctx context.Context, request MarkChatReadRequestObject) (MarkChatReadResponseObject, error) {
	chat, err := h.Chats.MarkChatRead(ctx, getActor(ctx), request.ID, request.Body.Sequence)
	return MarkChatRead200JSONResponse(chat), err
}

func (h *handlers) EndChat(ctx context.Context, request EndChatRequestObject) (EndChatResponseObject, error) {
	chat, err := h.Chats.EndChat(ctx, getActor(ctx), request.ID)
	return EndChat200JSONResponse(chat), err
}

func (h *handlers) ConvertChat(ctx context.Context, request ConvertChatRequestObject) (ConvertChatResponseObject, error) {
	chat, err := h.Chats.ConvertChat(ctx, getActor(ctx), request.ID, *request.Body)
	return ConvertChat200JSONResponse(chat), err
}

func (h *handlers) ListVisitors(ctx context.Context, request ListVisitorsRequestObject) (ListVisitorsResponseObject, error) {
	visitors, err := h.Chats.ListVisitors(ctx, getActor(ctx).WorkspaceID, request.Params.Cursor)
	return ListVisitors200JSONResponse(visitors), err
}

func (h *handlers) UpdateAvailability(ctx context.Context, request UpdateAvailabilityRequestObject) (UpdateAvailabilityResponseObject, error) {
	availability, err := h.Chats.UpdateAvailability(ctx, getActor(ctx), request.Body.Online)
	return UpdateAvailability200JSONResponse(availability), err
}

func (h *handlers) GetChatRouting(ctx context.Context, _ GetChatRoutingRequestObject) (GetChatRoutingResponseObject, error) {
	routing, err := h.Chats.GetRouting(ctx, getActor(ctx).WorkspaceID)
	return GetChatRouting200JSONResponse(routing), err
}

func (h *handlers) UpdateChatRouting(ctx context.Context, request UpdateChatRoutingRequestObject) (UpdateChatRoutingResponseObject, error) {
	routing, err := h.Chats.UpdateRouting(ctx, getActor(ctx).WorkspaceID, *request.Body)
	return UpdateChatRouting200JSONResponse(routing), err
}
