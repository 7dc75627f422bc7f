package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest logs the route pattern and never the URL, which can hold a token or a search term.
func (h *handlers) logRequest(c *gin.Context) {
	startedAt := time.Now()
	clientContext := c.Request.Context()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMicroseconds", time.Since(startedAt).Microseconds()),
	}
	if err := c.Errors.Last(); err != nil {
		attributes = append(attributes, slog.String("error", err.Error()))
		// A client that disconnects cancels its query, which is not a server fault.
		if !errors.Is(clientContext.Err(), context.Canceled) {
			level = slog.LevelError
		}
	}
	h.Logger.LogAttrs(clientContext, level, "request", attributes...)
}
