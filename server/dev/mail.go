package main

import (
	"context"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/config"
)

type mailCapture struct{}

func (d *devServer) startMailCapture(ctx context.Context, settings *config.Config) error {
	return nil
}

func (d *devServer) registerMailRoutes(routes gin.IRoutes) {
}

// buildMailSection returns the value of templates/mail.html.
func (d *devServer) buildMailSection(c *gin.Context) any {
	return nil
}
