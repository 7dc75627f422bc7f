package httpapi

import "context"

func (h *handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getActor(ctx), request.Params.Cursor)
	return ListNotifications200JSONResponse(page), err
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	count, err := h.Notifications.MarkRead(ctx, getActor(ctx), *request.Body)
	return MarkNotificationsRead200JSONResponse(count), err
}

func (h *handlers) GetNotificationSummary(ctx context.Context, _ GetNotificationSummaryRequestObject) (GetNotificationSummaryResponseObject, error) {
	summary, err := h.Notifications.GetSummary(ctx, getActor(ctx))
	return GetNotificationSummary200JSONResponse(summary), err
}

func (h *handlers) GetNotificationPrefs(ctx context.Context, _ GetNotificationPrefsRequestObject) (GetNotificationPrefsResponseObject, error) {
	prefs, err := h.Notifications.GetPrefs(ctx, getActor(ctx).UserID)
	return GetNotificationPrefs200JSONResponse(prefs), err
}

func (h *handlers) UpdateNotificationPrefs(ctx context.Context, request UpdateNotificationPrefsRequestObject) (UpdateNotificationPrefsResponseObject, error) {
	prefs, err := h.Notifications.UpdatePrefs(ctx, getActor(ctx).UserID, *request.Body)
	return UpdateNotificationPrefs200JSONResponse(prefs), err
}

func (h *handlers) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, h.Notifications.RegisterPushToken(ctx, getActor(ctx), *request.Body)
}

func (h *handlers) UnregisterPushToken(ctx context.Context, _ UnregisterPushTokenRequestObject) (UnregisterPushTokenResponseObject, error) {
	return UnregisterPushToken204Response{}, h.Notifications.UnregisterPushToken(ctx, getActor(ctx))
}

func (h *handlers) SendTestPush(ctx context.Context, _ SendTestPushRequestObject) (SendTestPushResponseObject, error) {
	result, err := h.Notifications.SendTestPush(ctx, getActor(ctx))
	return SendTestPush200JSONResponse(result), err
}
