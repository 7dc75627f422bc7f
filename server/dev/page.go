package main

import (
	"embed"
	"html/template"
	"net"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/pquerna/otp/totp"
)

//go:embed templates/*.html
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

func (d *devServer) registerRoutes(router *gin.Engine) {
	routes := router.Group("/dev", requireLoopback)
	routes.GET("", d.renderDevPage)
	routes.POST("/workspaces", d.handleCreateTestWorkspace)
	d.registerMailRoutes(routes)
	d.registerPushRoutes(routes)
	d.registerDemoSiteRoutes(routes)
}

// requireLoopback hides /dev from the local network under `npm run dev:phone`.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}

func (d *devServer) renderDevPage(c *gin.Context) {
	code, err := totp.GenerateCode(d.team.MFAAgent.TOTPSecret, d.Clock.Now())
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.Render(http.StatusOK, render.HTML{Template: templates, Name: "page.html", Data: gin.H{
		"PreviewURL":    d.previewURL,
		"ContactURL":    d.Workspaces.GetContactURL(d.team.MainWorkspace.ID),
		"Logins":        d.team.Logins,
		"TwoFactorCode": code,
		"Mail":          d.buildMailSection(c),
		"Push":          d.buildPushSection(),
	}})
}
