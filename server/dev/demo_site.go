package main

import "github.com/gin-gonic/gin"

func (d *devServer) registerDemoSiteRoutes(routes gin.IRoutes) {
}
