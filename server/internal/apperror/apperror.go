// Package apperror defines the errors that a client can cause. Every other error is a server fault.
package apperror

import (
	"fmt"
	"math"
	"time"

	"github.com/covedesk/covedesk/server/api"
)

// Kind is the category of an Error. Each transport maps it to its own status.
type Kind int

// The kinds of client error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedType
	KindRateLimited
)

// Error is a refusal whose code and message are safe to send to the client.
type Error struct {
	Kind              Kind
	Code              string
	Message           string
	Field             string
	Details           map[string]any
	RetryAfterSeconds int
}

// New returns an Error with a snake_case code that the app translates.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalid returns a validation error. The message starts with the field name and continues with format.
func NewInvalid(field, format string, arguments ...any) *Error {
	return New(KindInvalid, "validation_failed", "%s %s", field, fmt.Sprintf(format, arguments...)).WithField(field)
}

// NewNotFound returns the error for a resource that is missing or belongs to another workspace.
func NewNotFound(resource string, id any) *Error {
	return New(KindNotFound, "not_found", "%s %v was not found", resource, id)
}

// NewRateLimited returns the error for a request that may be repeated after retryAfter.
func NewRateLimited(code string, retryAfter time.Duration) *Error {
	seconds := max(1, int(math.Ceil(retryAfter.Seconds())))
	limitError := New(KindRateLimited, code, "too many attempts; retry in %d seconds", seconds)
	limitError.RetryAfterSeconds = seconds
	return limitError.WithDetails(map[string]any{"retryAfterSeconds": seconds})
}

// WithCode returns a copy with a more specific code.
func (e Error) WithCode(code string) *Error {
	e.Code = code
	return &e
}

// WithField returns a copy that names the invalid field.
func (e Error) WithField(field string) *Error {
	e.Field = field
	return &e
}

// WithDetails returns a copy with values for the translated message.
func (e Error) WithDetails(details map[string]any) *Error {
	e.Details = details
	return &e
}

func (e *Error) Error() string {
	return e.Message
}

// BuildResponse returns the wire form that HTTP responses and socket acknowledgements share.
func (e *Error) BuildResponse() api.ErrorResponse {
	return api.ErrorResponse{Error: api.ErrorBody{Code: e.Code, Message: e.Message, Field: e.Field, Details: e.Details}}
}

// InternalResponse is the wire form of a server fault, whose cause is only logged.
var InternalResponse = api.ErrorResponse{Error: api.ErrorBody{Code: "internal_error", Message: "the server failed to handle the request"}}
