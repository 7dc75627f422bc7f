package publicpages

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/widget"
)

var widgetETag = fmt.Sprintf(`W/"%x"`, sha256.Sum256(widget.Script))

var getCompressedWidget = sync.OnceValue(func() []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, _ = writer.Write(widget.Script)
	_ = writer.Close()
	return compressed.Bytes()
})

func (p *pages) registerWidgetRoutes(routes gin.IRoutes) {
	routes.GET("/widget.js", serveWidget)
}

func serveWidget(c *gin.Context) {
	content := widget.Script
	if strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		content = getCompressedWidget()
		c.Header("Content-Encoding", "gzip")
	}
	c.Header("Content-Type", "text/javascript; charset=utf-8")
	c.Header("Cache-Control", "public, max-age=3600")
	c.Header("Cross-Origin-Resource-Policy", "cross-origin")
	c.Header("ETag", widgetETag)
	c.Header("Vary", "Accept-Encoding")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, bytes.NewReader(content))
}
