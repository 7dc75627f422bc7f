package email

import (
	"cmp"
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"github.com/wneessen/go-mail"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/localization"
)

//go:embed templates
var templateFiles embed.FS

var (
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt"))
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html"))
)

// layoutValues is the value of both templates.
type layoutValues struct {
	Message
	Direction        string
	Lines            []string
	FileLinks        []fileLink
	FileLinksCaption string
}

func setBody(mimeMessage *mail.Msg, message Message, fileLinks []fileLink) error {
	message.Locale = cmp.Or(message.Locale, api.LocaleEn)
	values := layoutValues{
		Message:          message,
		Direction:        localization.GetDirection(message.Locale),
		Lines:            strings.Split(message.Text, "\n"),
		FileLinks:        fileLinks,
		FileLinksCaption: localization.Translate(message.Locale, "email.fileLinks", localization.Values{"DayCount": fileLinkDayCount}),
	}
	return errors.Join(mimeMessage.SetBodyTextTemplate(textLayout, values), mimeMessage.AddAlternativeHTMLTemplate(htmlLayout, values))
}
