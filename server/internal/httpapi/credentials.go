package httpapi

import "context"

func (h *handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getActor(ctx), *request.Body)
}

func (h *handlers) VerifyPassword(ctx context.Context, request VerifyPasswordRequestObject) (VerifyPasswordResponseObject, error) {
	return VerifyPassword204Response{}, h.Auth.VerifyPassword(ctx, getActor(ctx), request.Body.Password)
}

func (h *handlers) GetTwoFactorStatus(ctx context.Context, _ GetTwoFactorStatusRequestObject) (GetTwoFactorStatusResponseObject, error) {
	status, err := h.Auth.GetTwoFactorStatus(ctx, getActor(ctx).UserID)
	return GetTwoFactorStatus200JSONResponse(status), err
}

func (h *handlers) StartTwoFactorEnrollment(ctx context.Context, request StartTwoFactorEnrollmentRequestObject) (StartTwoFactorEnrollmentResponseObject, error) {
	enrollment, err := h.Auth.StartTwoFactorEnrollment(ctx, getActor(ctx), request.Body.Password)
	return StartTwoFactorEnrollment200JSONResponse(enrollment), err
}

func (h *handlers) EnableTwoFactor(ctx context.Context, request EnableTwoFactorRequestObject) (EnableTwoFactorResponseObject, error) {
	recoveryCodes, err := h.Auth.EnableTwoFactor(ctx, getActor(ctx), request.Body.Code)
	return EnableTwoFactor200JSONResponse{RecoveryCodes: recoveryCodes}, err
}

func (h *handlers) RegenerateRecoveryCodes(ctx context.Context, request RegenerateRecoveryCodesRequestObject) (RegenerateRecoveryCodesResponseObject, error) {
	recoveryCodes, err := h.Auth.RegenerateRecoveryCodes(ctx, getActor(ctx), *request.Body)
	return RegenerateRecoveryCodes200JSONResponse{RecoveryCodes: recoveryCodes}, err
}

func (h *handlers) DisableTwoFactor(ctx context.Context, request DisableTwoFactorRequestObject) (DisableTwoFactorResponseObject, error) {
	return DisableTwoFactor204Response{}, h.Auth.DisableTwoFactor(ctx, getActor(ctx), *request.Body)
}
