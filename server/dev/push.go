package main

import (
	"context"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/config"
)

type pushCapture struct{}

func (d *devServer) startPushCapture(ctx context.Context, settings *config.Config) error {
	return nil
}

func (d *devServer) registerPushRoutes(routes gin.IRoutes) {
}

// buildPushSection returns the value of templates/push.html.
func (d *devServer) buildPushSection() any {
	return nil
}
