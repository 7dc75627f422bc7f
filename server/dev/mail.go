package main

import (
	"context"
	"net/http"
	"regexp"
	"slices"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/mailcapture"
)

var linkPattern = regexp.MustCompile(`https?://\S+`)

type mailCapture struct {
	smtpServer *mailcapture.Server
}

// emailView is a captured email on the /dev page.
type emailView struct {
	mailcapture.Email
	Links []string
}

func (d *devServer) startMailCapture(ctx context.Context, settings *config.Config) (err error) {
	if d.smtpServer, err = mailcapture.Start("127.0.0.1:0"); err != nil {
		return err
	}
	context.AfterFunc(ctx, d.smtpServer.Stop)
	settings.SMTPURL = d.smtpServer.GetURL()
	return nil
}

func (d *devServer) registerMailRoutes(routes gin.IRoutes) {
	routes.GET("/emails", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": d.smtpServer.ListEmails()}) })
	routes.POST("/emails", d.handleCustomerEmail)
}

// buildMailSection returns the value of templates/mail.html.
func (d *devServer) buildMailSection(c *gin.Context) any {
	var views []emailView
	for _, captured := range slices.Backward(d.smtpServer.ListEmails()) {
		views = append(views, emailView{Email: captured, Links: linkPattern.FindAllString(captured.Text, -1)})
	}
	return gin.H{"Emails": views, "TicketNumber": c.Query("ticket")}
}
