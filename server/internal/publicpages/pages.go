// Package publicpages serves what people open in a browser: the contact page, the password page and the widget.
package publicpages

import (
	"embed"
	"errors"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/services"
)

const (
	maximumFormBytes      = 1 << 20
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

//go:embed templates static
var files embed.FS

var templates = template.Must(template.ParseFS(files, "templates/*.html"))

type pages struct {
	*services.Services
}

// page is the value of a template, which starts with {{template "header" .}} and ends with {{template "footer" .}}.
type page struct {
	Locale   api.Locale
	Title    string
	Subtitle string
	Data     any
}

// RegisterRoutes mounts the pages and the widget on the router.
func RegisterRoutes(router *gin.Engine, domainServices *services.Services) {
	p := &pages{Services: domainServices}
	pageRoutes := router.Group("", restrictPage)
	pageRoutes.GET("/static/:file", func(c *gin.Context) {
		c.Header("Cache-Control", "public, max-age=3600")
		c.FileFromFS(c.Request.URL.Path, http.FS(files))
	})
	p.registerContactRoutes(pageRoutes)
	p.registerPasswordRoutes(pageRoutes)
	p.registerAttachmentRoutes(pageRoutes)
	p.registerWidgetRoutes(router)
}

func restrictPage(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maximumFormBytes)
}

// Translate returns a message without template values in the page's language.
func (p page) Translate(messageID string) string {
	return localization.Translate(p.Locale, messageID, nil)
}

// Direction returns the page's dir attribute.
func (p page) Direction() string {
	return localization.GetDirection(p.Locale)
}

func getBrowserLocale(c *gin.Context) api.Locale {
	return localization.MatchLocale(c.GetHeader("Accept-Language"))
}

func renderPage(c *gin.Context, status int, templateName string, content page) {
	c.Render(status, render.HTML{Template: templates, Name: templateName, Data: content})
}

// renderErrorPage shows "not found" for an error of that kind, and logs any other error as a server fault.
func renderErrorPage(c *gin.Context, err error) {
	status, messagePrefix := http.StatusNotFound, "pages.notFound."
	if clientError, ok := errors.AsType[*apperror.Error](err); !ok || clientError.Kind != apperror.KindNotFound {
		_ = c.Error(err)
		status, messagePrefix = http.StatusInternalServerError, "pages.failure."
	}
	content := page{Locale: getBrowserLocale(c)}
	content.Title = content.Translate(messagePrefix + "title")
	content.Data = content.Translate(messagePrefix + "text")
	renderPage(c, status, "error.html", content)
}
