// Package pushgateway posts pushes to a gateway that accepts gorush's request format.
package pushgateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"time"
)

const (
	requestTimeout       = 8 * time.Second
	maximumResponseBytes = 64 << 10
)

// ErrTokenRejected reports that APNs or FCM will never accept the token again.
var ErrTokenRejected = errors.New("the push provider rejected the token")

// gorush passes on the provider's own text: a reason code from APNs, or a sentence from FCM.
var rejectedTokenPattern = regexp.MustCompile(
	`(?i)BadDeviceToken|DeviceTokenNotForTopic|ExpiredToken|Unregistered|NotRegistered|not-registered|` +
		`Requested entity was not found|not a valid FCM registration token`)

// Message is a push to one device.
type Message struct {
	Token string
	// Platform is the session's platform, "ios" or "android".
	Platform   string
	AppID      string
	Title      string
	Body       string
	BadgeCount int
	Data       any
	SentAt     time.Time
	ExpiresAt  time.Time
}

// Client sends messages to one gateway.
type Client struct {
	url        string
	httpClient *http.Client
}

// NewClient takes the gateway's address, with or without Path. Credentials in it are sent as basic authentication.
func NewClient(gatewayURL string) *Client {
	baseURL := strings.TrimSuffix(strings.TrimRight(gatewayURL, "/"), Path)
	return &Client{url: baseURL + Path, httpClient: &http.Client{Timeout: requestTimeout}}
}

// SendMessage posts one token per request, because gorush masks the tokens in its failure log.
func (c *Client) SendMessage(ctx context.Context, message Message) error {
	response, err := c.postRequest(ctx, Request{Notifications: []Notification{buildNotification(message)}})
	if err != nil {
		return err
	}
	if response.Counts == 0 {
		return fmt.Errorf("the push gateway has platform %q disabled", message.Platform)
	}
	for _, entry := range response.Logs {
		if entry.Type != FailedPushType {
			continue
		}
		if rejectedTokenPattern.MatchString(entry.Error) {
			return ErrTokenRejected
		}
		// A connection error quotes the APNs URL, which ends in the token.
		return fmt.Errorf("the push provider failed: %s", strings.ReplaceAll(entry.Error, message.Token, "TOKEN"))
	}
	return nil
}

func buildNotification(message Message) Notification {
	notification := Notification{
		Tokens:   []string{message.Token},
		Title:    message.Title,
		Message:  message.Body,
		Badge:    message.BadgeCount,
		Priority: "high",
		Sound:    "default",
		// expo-notifications reads a push's data from the key "body" on both platforms.
		Data: map[string]any{"body": message.Data},
	}
	if strings.EqualFold(message.Platform, "ios") {
		notification.Platform = PlatformIOS
		// On Android, a topic would be an FCM broadcast.
		notification.Topic = message.AppID
		notification.Expiration = message.ExpiresAt.Unix()
	} else {
		notification.Platform = PlatformAndroid
		notification.Android = &AndroidConfig{TTL: fmt.Sprintf("%ds", message.ExpiresAt.Sub(message.SentAt)/time.Second)}
	}
	return notification
}

func (c *Client) postRequest(ctx context.Context, body Request) (Response, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.url, bytes.NewReader(encoded))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, fmt.Errorf("post to the push gateway: %w", err)
	}
	defer httpResponse.Body.Close()
	if httpResponse.StatusCode != http.StatusOK {
		return Response{}, fmt.Errorf("the push gateway answered with status %d", httpResponse.StatusCode)
	}
	var response Response
	if err := json.NewDecoder(io.LimitReader(httpResponse.Body, maximumResponseBytes)).Decode(&response); err != nil {
		return Response{}, fmt.Errorf("decode the push gateway's response: %w", err)
	}
	return response, nil
}
