package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedType: http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
}

// writeError is the one place where an error becomes an HTTP status. The cause of a 500 is only logged.
func writeError(c *gin.Context, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = apperror.New(apperror.KindTooLarge, "request_too_large", "request body must be at most %d bytes", sizeError.Limit)
	}
	clientError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		_ = c.Error(err)
		if !c.Writer.Written() {
			c.AbortWithStatusJSON(http.StatusInternalServerError, apperror.InternalResponse)
		}
		return
	}
	if clientError.RetryAfterSeconds > 0 {
		c.Header("Retry-After", strconv.Itoa(clientError.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(statusByKind[clientError.Kind], clientError.BuildResponse())
}

func writeDecodeError(c *gin.Context, err error) {
	writeError(c, apperror.NewInvalid("request", "is invalid: %v", err))
}

func handlePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
