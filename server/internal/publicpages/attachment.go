package publicpages

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

func (p *pages) registerAttachmentRoutes(routes gin.IRoutes) {
	routes.GET("/attachments/:id/link", p.followEmailLink)
}

// followEmailLink gives a customer a page, not an API error, for a link that has expired.
func (p *pages) followEmailLink(c *gin.Context) {
	downloadURL, err := p.Attachments.ResolveEmailLink(c.Query("token"))
	if err != nil {
		renderErrorPage(c, err)
		return
	}
	c.Redirect(http.StatusFound, downloadURL)
}
