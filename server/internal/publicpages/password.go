package publicpages

import "github.com/gin-gonic/gin"

func (p *pages) registerPasswordRoutes(routes gin.IRoutes) {
}
