package publicpages

import "github.com/gin-gonic/gin"

func (p *pages) registerContactRoutes(routes gin.IRoutes) {
}
