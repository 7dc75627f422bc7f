// Package localization translates the text of emails, pushes, pages and the widget.
// Messages are in locales/LOCALE/AREA.json, in go-i18n's format.
package localization

import (
	"embed"
	"io/fs"
	"path"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"github.com/covedesk/covedesk/server/api"
)

//go:embed locales
var localeFiles embed.FS

var (
	bundle  = loadBundle()
	matcher = language.NewMatcher(bundle.LanguageTags())
)

// Values holds the template values of a message.
type Values map[string]any

func loadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(language.English)
	filePaths, _ := fs.Glob(localeFiles, "locales/*/*.json")
	for _, filePath := range filePaths {
		content, _ := localeFiles.ReadFile(filePath)
		// go-i18n takes the language from the file name.
		loaded.MustParseMessageFileBytes(content, path.Base(path.Dir(filePath))+".json")
	}
	return loaded
}

// Translate returns the message in locale, in English if it has no translation, or else messageID.
// The result is plain text: escape it before placing it in HTML.
func Translate(locale api.Locale, messageID string, values Values) string {
	text, _ := i18n.NewLocalizer(bundle, string(locale)).Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: values})
	if text == "" {
		return messageID
	}
	return text
}

// MatchLocale returns the supported locale nearest to a language tag or an Accept-Language header.
func MatchLocale(acceptLanguage string) api.Locale {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return api.Locale(bundle.LanguageTags()[index].String())
}

// GetDirection returns the HTML dir attribute for locale.
func GetDirection(locale api.Locale) string {
	if locale == api.LocaleAr {
		return "rtl"
	}
	return "ltr"
}
