package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/contract"
	"github.com/covedesk/covedesk/server/internal/identity"
)

const (
	workspaceHeader = "X-Workspace"
	actorKey        = "actor"
)

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

// newContractMiddleware applies each operation's timeout, access rules, size limit and schemas.
func (h *handlers) newContractMiddleware() gin.HandlerFunc {
	operationsByRoute := map[string]contract.Operation{}
	for _, operation := range contract.ListOperations() {
		operationsByRoute[operation.Method+ginPathReplacer.Replace(operation.Path)] = operation
	}
	return func(c *gin.Context) {
		operation := operationsByRoute[c.Request.Method+c.FullPath()]
		ctx, cancel := context.WithTimeout(c.Request.Context(), operation.Timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		if err := h.authorizeRequest(c, operation); err != nil {
			writeError(c, err)
			return
		}
		setConnectionDeadline(c, time.Now().Add(operation.Timeout))
		if err := validateRequest(c, operation); err != nil {
			writeError(c, err)
			return
		}
		c.Next()
	}
}

func (h *handlers) authorizeRequest(c *gin.Context, operation contract.Operation) error {
	if !operation.RequiresSession {
		return nil
	}
	workspaceID := uuid.Nil
	if parsed, err := uuid.Parse(c.GetHeader(workspaceHeader)); err == nil && operation.RequiresWorkspace {
		workspaceID = parsed
	}
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	actor, err := h.Auth.Authenticate(c.Request.Context(), token, workspaceID)
	if err != nil {
		return err
	}
	if operation.RequiresWorkspace && workspaceID == uuid.Nil {
		return apperror.NewInvalid(workspaceHeader, "must be a workspace id")
	}
	if operation.RequiresAdmin && !actor.IsAdmin() {
		return apperror.New(apperror.KindForbidden, "forbidden", "%s requires the admin role", operation.OperationID)
	}
	c.Set(actorKey, actor)
	return nil
}

// setConnectionDeadline replaces the server's default read and write timeouts, which are too short for a file.
func setConnectionDeadline(c *gin.Context, deadline time.Time) {
	controller := http.NewResponseController(c.Writer)
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline)
}

func validateRequest(c *gin.Context, operation contract.Operation) error {
	if c.Request.ContentLength > operation.MaximumBodyBytes {
		return &http.MaxBytesError{Limit: operation.MaximumBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.MaximumBodyBytes)
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return operation.ValidateRequest(c.Request, pathParameters)
}

// getActor returns the authenticated user of an operation that requires a session.
func getActor(ctx context.Context) identity.Actor {
	return ctx.Value(actorKey).(identity.Actor)
}

// getClientIP reads X-Forwarded-For only from TRUSTED_PROXIES.
func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
