package testserver

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/fakegateway"
)

type pushCapture struct {
	Gateway *fakegateway.Gateway
}

func (s *Server) startPushCapture(settings *config.Config) {
	s.Gateway = fakegateway.Start()
	s.t.Cleanup(s.Gateway.Close)
	settings.PushGatewayURL = s.Gateway.URL
}

// WaitForPushes waits until no push is pending, and returns every push that the gateway has accepted.
func (s *Server) WaitForPushes() []fakegateway.Push {
	s.t.Helper()
	s.WaitUntilTrue("SELECT NOT EXISTS (SELECT FROM pending_pushes)")
	return s.Gateway.ListPushes()
}

// RegisterPushToken registers a device token for the client's session and workspace.
func (c *Client) RegisterPushToken(token string) {
	c.t.Helper()
	c.Post("/push/tokens", api.PushTokenInput{Token: token}).RequireStatus(http.StatusNoContent)
}

// ListNotifications returns the first page of the user's notifications, newest first.
func (c *Client) ListNotifications() []api.Notification {
	c.t.Helper()
	return Decode[api.NotificationList](c.Get("/notifications")).Items
}

// UpdateNotificationPrefs saves changes, which must be valid.
func (c *Client) UpdateNotificationPrefs(changes map[string]any) api.NotificationPrefs {
	c.t.Helper()
	return Decode[api.NotificationPrefs](c.Patch("/me/notification-prefs", changes))
}

// PauseNotifications makes the user quiet for the next two hours.
func (c *Client) PauseNotifications() {
	c.t.Helper()
	c.UpdateNotificationPrefs(map[string]any{"pause": api.PauseLengthTwoHours})
}

// SetForeground reports whether the app behind the socket is open.
func (s *Socket) SetForeground(isForeground bool) {
	s.t.Helper()
	require.Nil(s.t, s.Send("app:state", api.AppState{IsForeground: isForeground}).Error)
}
