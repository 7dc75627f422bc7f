package httpapi

import (
	"context"
)

func (h *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	actor := getActor(ctx)
	return SignOut204Response{}, h.Auth.RevokeSession(ctx, actor.UserID, actor.SessionID)
}

func (h *handlers) ListSessions(ctx context.Context, _ ListSessionsRequestObject) (ListSessionsResponseObject, error) {
	sessions, err := h.Auth.ListSessions(ctx, getActor(ctx))
	return ListSessions200JSONResponse{Items: sessions}, err
}

func (h *handlers) RevokeOtherSessions(ctx context.Context, _ RevokeOtherSessionsRequestObject) (RevokeOtherSessionsResponseObject, error) {
	return RevokeOtherSessions204Response{}, h.Auth.RevokeOtherSessions(ctx, getActor(ctx))
}

func (h *handlers) RevokeSession(ctx context.Context, request RevokeSessionRequestObject) (RevokeSessionResponseObject, error) {
	return RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getActor(ctx).UserID, request.ID)
}
