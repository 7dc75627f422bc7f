// Package apiclient calls a running server over HTTP and Socket.IO, for tests, the benchmark and dev tools.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
)

// HTTP keeps enough idle connections for the benchmark's concurrency.
var HTTP = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64, ExpectContinueTimeout: time.Minute}, Timeout: 2 * time.Minute}

// Client holds one user's credentials. The zero Token and WorkspaceID are not sent.
type Client struct {
	BaseURL     string
	Token       string
	WorkspaceID uuid.UUID
}

// NewRequest returns a request with the client's credentials.
func (c Client) NewRequest(ctx context.Context, method, path, contentType string, body io.Reader) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, body)
	if err != nil {
		return nil, err
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	if c.WorkspaceID != uuid.Nil {
		request.Header.Set("X-Workspace", c.WorkspaceID.String())
	}
	return request, nil
}

// NewJSONRequest is NewRequest with body encoded as JSON. A nil body is not sent.
func (c Client) NewJSONRequest(ctx context.Context, method, path string, body any) (*http.Request, error) {
	if body == nil {
		return c.NewRequest(ctx, method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, err
	}
	return c.NewRequest(ctx, method, path, "application/json", bytes.NewReader(encoded))
}

// SendJSON makes a request that must succeed, and decodes the response into result unless it is nil.
func (c Client) SendJSON(ctx context.Context, method, path string, body, result any) error {
	request, err := c.NewJSONRequest(ctx, method, path, body)
	if err != nil {
		return err
	}
	response, err := HTTP.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusBadRequest {
		failure, _ := io.ReadAll(response.Body)
		return fmt.Errorf("%s %s: status %d: %s", method, path, response.StatusCode, failure)
	}
	if result != nil {
		err = json.NewDecoder(response.Body).Decode(result)
	}
	_, readError := io.Copy(io.Discard, response.Body)
	return errors.Join(err, readError)
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// SendRequest returns the response, whatever its status.
func SendRequest(request *http.Request) (Response, error) {
	response, err := HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}, err
}
