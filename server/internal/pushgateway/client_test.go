package pushgateway_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/fakegateway"
	"github.com/covedesk/covedesk/server/internal/pushgateway"
)

func buildMessage(platform string) pushgateway.Message {
	sentAt := time.Unix(1_800_000_000, 0)
	return pushgateway.Message{
		Token: "device-1", Platform: platform, AppID: "com.covedesk.agent", Title: "New chat", Body: "Maya is waiting.",
		BadgeCount: 3, Data: map[string]string{"chatId": "chat-1"}, SentAt: sentAt, ExpiresAt: sentAt.Add(time.Hour),
	}
}

func captureRequestBody(t *testing.T, message pushgateway.Message) string {
	bodies := make(chan []byte, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		bodies <- body
		_, _ = io.WriteString(writer, `{"success": "ok", "counts": 1, "logs": []}`)
	}))
	defer server.Close()
	require.NoError(t, pushgateway.NewClient(server.URL).SendMessage(t.Context(), message))
	return string(<-bodies)
}

func sendWithFailure(t *testing.T, failure fakegateway.Failure) error {
	gateway := fakegateway.Start()
	defer gateway.Close()
	gateway.SetFailure(failure)
	return pushgateway.NewClient(gateway.URL).SendMessage(t.Context(), buildMessage("ios"))
}

func TestIOSRequestUsesGorushFormat(t *testing.T) {
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["device-1"], "platform": 1, "topic": "com.covedesk.agent", "title": "New chat", "message": "Maya is waiting.",
		"badge": 3, "priority": "high", "sound": "default", "data": {"body": {"chatId": "chat-1"}}, "expiration": 1800003600
	}]}`, captureRequestBody(t, buildMessage("ios")))
}

func TestAndroidRequestUsesGorushFormat(t *testing.T) {
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["device-1"], "platform": 2, "title": "New chat", "message": "Maya is waiting.",
		"badge": 3, "priority": "high", "sound": "default", "data": {"body": {"chatId": "chat-1"}}, "android": {"ttl": "3600s"}
	}]}`, captureRequestBody(t, buildMessage("android")))
}

func TestGatewayURLMayIncludeThePath(t *testing.T) {
	gateway := fakegateway.Start()
	defer gateway.Close()

	for _, suffix := range []string{"", "/", "/api/push"} {
		assert.NoError(t, pushgateway.NewClient(gateway.URL+suffix).SendMessage(t.Context(), buildMessage("ios")), suffix)
	}
}

func TestInvalidTokenErrorsAreRecognized(t *testing.T) {
	for _, providerError := range []string{
		"BadDeviceToken", "Unregistered", "DeviceTokenNotForTopic", "Requested entity was not found.",
		"The registration token is not a valid FCM registration token",
	} {
		assert.ErrorIs(t, sendWithFailure(t, fakegateway.Failure{ProviderError: providerError}), pushgateway.ErrTokenRejected, providerError)
	}
}

func TestOtherFailuresNameTheirCause(t *testing.T) {
	for expected, failure := range map[string]fakegateway.Failure{
		"the push gateway answered with status 503":      {Status: http.StatusServiceUnavailable},
		"the push provider failed: InvalidProviderToken": {ProviderError: "InvalidProviderToken"},
		"the push provider failed: max capacity reached": {ProviderError: "max capacity reached"},
		`the push gateway has platform "ios" disabled`:   {DisabledPlatform: pushgateway.PlatformIOS},
	} {
		assert.EqualError(t, sendWithFailure(t, failure), expected)
	}
}

func TestProviderErrorOmitsTheToken(t *testing.T) {
	err := sendWithFailure(t, fakegateway.Failure{ProviderError: "Post /3/device/device-1: timeout"})

	assert.EqualError(t, err, "the push provider failed: Post /3/device/TOKEN: timeout")
}

func TestStoppedGatewayIsAnError(t *testing.T) {
	gateway := fakegateway.Start()
	gateway.Close()

	assert.ErrorContains(t, pushgateway.NewClient(gateway.URL).SendMessage(t.Context(), buildMessage("ios")), "post to the push gateway")
}
