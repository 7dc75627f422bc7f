package httpapi

import "context"

func (h *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	result, err := h.Auth.SignIn(ctx, *request.Body, getClientIP(ctx))
	return SignIn200JSONResponse(result), err
}

func (h *handlers) AnswerChallenge(ctx context.Context, request AnswerChallengeRequestObject) (AnswerChallengeResponseObject, error) {
	token, err := h.Auth.AnswerChallenge(ctx, *request.Body)
	return AnswerChallenge200JSONResponse{Token: token}, err
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx))
}

func (h *handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.Auth.GetUser(ctx, getActor(ctx).UserID)
	return GetCurrentUser200JSONResponse(user), err
}

func (h *handlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	user, err := h.Auth.UpdateUser(ctx, getActor(ctx).UserID, *request.Body)
	return UpdateCurrentUser200JSONResponse(user), err
}
