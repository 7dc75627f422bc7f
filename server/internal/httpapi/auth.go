package httpapi

import "context"

func (h *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	result, err := h.Auth.SignIn(ctx, *request.Body)
	return SignIn200JSONResponse(result), err
}

func (h *handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Auth.GetUser(ctx, getActor(ctx).UserID)
	return GetCurrentUser200JSONResponse(user), err
}

func (h *handlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	user, err := h.Auth.UpdateUser(ctx, getActor(ctx).UserID, *request.Body)
	return UpdateCurrentUser200JSONResponse(user), err
}
