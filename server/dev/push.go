package main

import (
	"context"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/fakegateway"
)

type pushCapture struct {
	gateway *fakegateway.Gateway
}

// startPushCapture sends pushes to a local fake, unless PUSH_GATEWAY_URL names a gateway.
func (d *devServer) startPushCapture(ctx context.Context, settings *config.Config) error {
	d.gateway = fakegateway.Start()
	context.AfterFunc(ctx, d.gateway.Close)
	if settings.PushGatewayURL == "" {
		settings.PushGatewayURL = d.gateway.URL
	}
	return nil
}

func (d *devServer) registerPushRoutes(routes gin.IRoutes) {
	routes.GET("/pushes", func(c *gin.Context) {
		items := []gin.H{}
		for _, push := range d.gateway.ListPushes() {
			items = append(items, gin.H{"token": push.Token, "title": push.Title, "body": push.Message})
		}
		c.JSON(http.StatusOK, gin.H{"items": items})
	})
}

// buildPushSection returns the value of templates/push.html: the pushes, newest first.
func (d *devServer) buildPushSection() []fakegateway.Push {
	pushes := d.gateway.ListPushes()
	slices.Reverse(pushes)
	return pushes
}
