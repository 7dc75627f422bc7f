package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/config"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) registerHealthRoutes(routes gin.IRoutes) {
	methods := []string{http.MethodGet, http.MethodHead}
	routes.Match(methods, "/health/live", func(c *gin.Context) { c.Status(http.StatusNoContent) })
	routes.Match(methods, "/health/ready", h.checkReadiness)
}

// checkReadiness fails only for PostgreSQL: without Redis the instance still serves tickets.
func (h *handlers) checkReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	isPostgresUp := h.DB.Ping(ctx) == nil
	status := http.StatusOK
	if !isPostgresUp {
		status = http.StatusServiceUnavailable
	}
	c.JSON(status, gin.H{"postgres": isPostgresUp, "redis": h.PingRedis(ctx) == nil})
}

func (h *handlers) GetServerInfo(context.Context, GetServerInfoRequestObject) (GetServerInfoResponseObject, error) {
	return GetServerInfo200JSONResponse{Product: "covedesk", Version: config.Version}, nil
}
