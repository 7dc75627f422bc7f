package main

import (
	"html/template"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"
)

type demoPage struct {
	Path  string
	Label string
	Title string
	Text  string
}

var demoPages = []demoPage{
	{"/", "Home", "Gear for the long way round", "Packs, shelters and layers, built to be repaired and handed on."},
	{"/products/trail-pack", "Trail Pack", "The 32-litre Trail Pack", "Recycled sailcloth, a padded laptop sleeve, and 890 grams on your back."},
	{"/pricing", "Pricing", "Fair prices, free repairs", "Shipping is free above €60, and every repair is free for ten years."},
	{"/blog/winter-gear", "Journal", "What to pack for a winter hut tour", "Three layers, two pairs of gloves and one very good flask."},
	{"/help/returns", "Returns", "Sixty days to change your mind", "Send it back in any box. We refund within five working days."},
	{"/checkout/payment", "Checkout", "Almost on the trail", "This shop is fictional, so there is nothing to pay."},
}

func (d *devServer) registerDemoSiteRoutes(routes gin.IRoutes) {
	routes.GET("/site/*path", d.renderDemoPage)
}

// renderDemoPage embeds the widget of the main workspace, or of ?workspace=ID. It also allows its
// own origin, because the page can be opened as localhost or as 127.0.0.1.
func (d *devServer) renderDemoPage(c *gin.Context) {
	pageIndex := slices.IndexFunc(demoPages, func(page demoPage) bool { return page.Path == c.Param("path") })
	workspaceID, err := uuid.Parse(c.DefaultQuery("workspace", d.team.MainWorkspace.ID.String()))
	if pageIndex < 0 || err != nil {
		c.AbortWithStatus(http.StatusNotFound)
		return
	}
	if _, err := d.Chats.AddWidgetOrigin(c.Request.Context(), workspaceID, "http://"+c.Request.Host); err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.Render(http.StatusOK, render.HTML{Template: templates, Name: "demo_site.html", Data: gin.H{
		"Page":        demoPages[pageIndex],
		"Pages":       demoPages,
		"WorkspaceID": workspaceID,
		"ScriptTag":   template.HTML(d.Chats.BuildScriptTag(workspaceID)),
	}})
}
