package publicpages

import (
	"cmp"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// contactSentView is the data of contact_sent.html.
type contactSentView struct {
	Confirmation string
	FormPath     string
}

func (p *pages) registerContactRoutes(routes gin.IRoutes) {
	routes.GET("/contact/:workspaceId", p.bindWorkspace(showContactForm))
	routes.POST("/contact/:workspaceId", p.bindWorkspace(p.submitContactForm))
	routes.GET("/contact/:workspaceId/sent/:number", p.bindWorkspace(showContactConfirmation))
}

func (p *pages) bindWorkspace(handle func(*gin.Context, workspace.Workspace)) gin.HandlerFunc {
	return func(c *gin.Context) {
		workspaceID, err := uuid.Parse(c.Param("workspaceId"))
		if err != nil {
			renderErrorPage(c, apperror.NewNotFound("workspace", c.Param("workspaceId")))
			return
		}
		recipient, err := p.Workspaces.GetWorkspace(c.Request.Context(), workspaceID)
		if err != nil {
			renderErrorPage(c, err)
			return
		}
		handle(c, recipient)
	}
}

func showContactForm(c *gin.Context, recipient workspace.Workspace) {
	renderContactForm(c, http.StatusOK, recipient, newBlankContactView())
}

// submitContactForm redirects after a success, so that a reload sends nothing. A failure shows the form with its text.
func (p *pages) submitContactForm(c *gin.Context, recipient workspace.Workspace) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](c.Request.ParseForm()); isTooLarge {
		view := newBlankContactView()
		view.Notice = localization.Translate(getBrowserLocale(c), "contact.tooLarge", localization.Values{"Maximum": ticket.MaximumBodyLength})
		renderContactForm(c, http.StatusRequestEntityTooLarge, recipient, view)
		return
	}
	form := ticket.ContactForm{
		Name:    c.PostForm("name"),
		Email:   c.PostForm("email"),
		Subject: c.PostForm("subject"),
		Message: c.PostForm("message"),
		Nonce:   cmp.Or(c.PostForm("nonce"), rand.Text()),
	}
	created, err := p.Tickets.SubmitContactForm(c.Request.Context(), recipient.ID, form, c.ClientIP())
	if err == nil {
		c.Redirect(http.StatusSeeOther, fmt.Sprintf("/contact/%s/sent/%d", recipient.ID, created.Number))
		return
	}
	locale := getBrowserLocale(c)
	view := contactFormView{Fields: listContactFields(form), Nonce: form.Nonce}
	status := http.StatusBadRequest
	switch refusal, isRefusal := errors.AsType[*apperror.Error](err); {
	case !isRefusal:
		_ = c.Error(err)
		status, view.Notice = http.StatusInternalServerError, localization.Translate(locale, "contact.failure", nil)
	case refusal.Kind == apperror.KindRateLimited:
		c.Header("Retry-After", strconv.Itoa(refusal.RetryAfterSeconds))
		status, view.Notice = http.StatusTooManyRequests, localization.Translate(locale, "contact.rateLimited", nil)
	default:
		setFieldErrors(view.Fields, form.ListInvalidFields(), locale)
	}
	renderContactForm(c, status, recipient, view)
}

func showContactConfirmation(c *gin.Context, recipient workspace.Workspace) {
	number, err := strconv.ParseUint(c.Param("number"), 10, 31)
	if err != nil {
		renderErrorPage(c, apperror.NewNotFound("ticket", c.Param("number")))
		return
	}
	content := page{Locale: getBrowserLocale(c), Subtitle: recipient.Name}
	content.Title = content.Translate("contact.sent.title")
	content.Data = contactSentView{
		Confirmation: localization.Translate(content.Locale, "contact.sent.confirmation", localization.Values{"Number": number}),
		FormPath:     "/contact/" + recipient.ID.String(),
	}
	renderPage(c, http.StatusOK, "contact_sent.html", content)
}
