// Package httpapi serves the REST API. A handler decodes, calls a service and encodes; the contract
// drives authentication and validation before it runs.
package httpapi

import (
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/services"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// handlers implements the generated StrictServerInterface, with one file per area.
type handlers struct {
	*services.Services
}

// NewRouter returns a router with the API and the health endpoints.
func NewRouter(domainServices *services.Services) (*gin.Engine, error) {
	h := &handlers{Services: domainServices}
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(h.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}
	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(io.Discard, handlePanic), setDefaultHeaders)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.NewNotFound("path", c.Request.URL.Path)) })

	apiRoutes := router.Group("")
	if len(h.Config.BrowserOrigins) > 0 {
		allowBrowserOrigins(apiRoutes, h.Config.BrowserOrigins)
	}
	h.registerHealthRoutes(apiRoutes)
	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{copyContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodeError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	// The generated code passes *gin.Context as the handlers' context.Context.
	router.ContextWithFallback = true
	RegisterHandlersWithOptions(apiRoutes.Group("", h.newContractMiddleware()), strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodeError(c, err) },
	})
	return router, nil
}

func allowBrowserOrigins(routes *gin.RouterGroup, origins []string) {
	routes.Use(cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Cache-Control", workspaceHeader},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
	}))
	// Gin runs group middleware only on a matched route, and preflight requests need it.
	routes.OPTIONS("/*path", func(*gin.Context) {})
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// copyContext gives a handler its own gin.Context. Gin reuses the original for another request, while
// goroutines of pgx and net/http can still read a context after the handler returns.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
