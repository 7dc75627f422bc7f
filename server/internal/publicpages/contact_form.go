package publicpages

import (
	"crypto/rand"
	"slices"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/ticket"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

// contactFormView is the data of contact.html.
type contactFormView struct {
	Fields []contactField
	Nonce  string
	// Notice is an error that concerns no single field.
	Notice string
}

type contactField struct {
	Name          string
	Value         string
	MaximumLength int
	Error         string
}

func newBlankContactView() contactFormView {
	return contactFormView{Fields: listContactFields(ticket.ContactForm{}), Nonce: rand.Text()}
}

func renderContactForm(c *gin.Context, status int, recipient workspace.Workspace, view contactFormView) {
	content := page{Locale: getBrowserLocale(c), Data: view}
	content.Title = localization.Translate(content.Locale, "contact.title", localization.Values{"Workspace": recipient.Name})
	content.Subtitle = content.Translate("contact.subtitle")
	renderPage(c, status, "contact.html", content)
}

func listContactFields(form ticket.ContactForm) []contactField {
	return []contactField{
		{Name: "name", Value: form.Name, MaximumLength: customer.MaximumNameLength},
		{Name: "email", Value: form.Email},
		{Name: "subject", Value: form.Subject, MaximumLength: ticket.MaximumSubjectLength},
		{Name: "message", Value: form.Message, MaximumLength: ticket.MaximumBodyLength},
	}
}

func setFieldErrors(fields []contactField, invalidNames []string, locale api.Locale) {
	for index, field := range fields {
		if !slices.Contains(invalidNames, field.Name) {
			continue
		}
		messageID := "contact.errors." + field.Name
		if field.MaximumLength > 0 && utf8.RuneCountInString(field.Value) > field.MaximumLength {
			messageID = "contact.errors.tooLong"
		}
		fields[index].Error = localization.Translate(locale, messageID, localization.Values{"Maximum": field.MaximumLength})
	}
}
