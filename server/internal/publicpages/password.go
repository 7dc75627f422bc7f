package publicpages

import (
	"cmp"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth"
)

type passwordForm struct {
	Token string
	Email string
	// ErrorCode is the reason why the submitted password was refused.
	ErrorCode string
}

type passwordResult struct {
	Name string
	// Email and ServerURL are set once the password is saved. The user enters both in the app.
	Email     string
	ServerURL string
}

func (p *pages) registerPasswordRoutes(routes gin.IRoutes) {
	routes.GET(auth.PasswordPagePath, p.showPasswordForm)
	routes.POST(auth.PasswordPagePath, p.submitPasswordForm)
}

// showPasswordForm does not consume the link, because mail scanners open links before the user does.
func (p *pages) showPasswordForm(c *gin.Context) {
	token := c.Query("token")
	link, err := p.Auth.GetPasswordLink(c.Request.Context(), token)
	if err != nil {
		renderLinkError(c, link, err)
		return
	}
	renderPasswordForm(c, http.StatusOK, link, passwordForm{Token: token})
}

func (p *pages) submitPasswordForm(c *gin.Context) {
	token := c.PostForm("token")
	link, err := p.Auth.GetPasswordLink(c.Request.Context(), token)
	if err == nil {
		err = p.Auth.ResetPassword(c.Request.Context(), token, c.PostForm("password"))
	}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.KindInvalid {
		renderPasswordForm(c, http.StatusBadRequest, link, passwordForm{Token: token, ErrorCode: refusal.Code})
		return
	}
	if err != nil {
		renderLinkError(c, link, err)
		return
	}
	result := passwordResult{Name: "changed", Email: link.User.Email, ServerURL: p.Config.PublicURL}
	if link.IsFirstPassword {
		result.Name = "created"
	}
	renderPasswordResult(c, http.StatusOK, link, result)
}

func renderPasswordForm(c *gin.Context, status int, link auth.PasswordLink, form passwordForm) {
	form.Email = link.User.Email
	name := "reset"
	if link.IsFirstPassword {
		name = "invitation"
	}
	renderPage(c, status, "password_form.html", buildPasswordPage(c, link, name, form))
}

func renderLinkError(c *gin.Context, link auth.PasswordLink, err error) {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		renderErrorPage(c, err)
		return
	}
	status := http.StatusGone
	if refusal.Kind == apperror.KindNotFound {
		status = http.StatusNotFound
	}
	renderPasswordResult(c, status, link, passwordResult{Name: refusal.Code})
}

func renderPasswordResult(c *gin.Context, status int, link auth.PasswordLink, result passwordResult) {
	renderPage(c, status, "password_result.html", buildPasswordPage(c, link, result.Name, result))
}

// buildPasswordPage takes the headings from the messages under "auth.pages.NAME", in the user's language.
func buildPasswordPage(c *gin.Context, link auth.PasswordLink, name string, data any) page {
	content := page{Locale: cmp.Or(link.User.Locale, getBrowserLocale(c)), Data: data}
	content.Title = content.Translate("auth.pages." + name + ".title")
	content.Subtitle = content.Translate("auth.pages." + name + ".subtitle")
	return content
}
