package publicpages

import "github.com/gin-gonic/gin"

func (p *pages) registerWidgetRoutes(routes gin.IRoutes) {
}
