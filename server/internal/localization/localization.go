// Package localization translates the text of emails, pushes, pages and the widget.
// Messages are in locales/LOCALE/AREA.json, in go-i18n's format.
package localization

import (
	"embed"
	"io/fs"
	"sync"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"github.com/covedesk/covedesk/server/api"
)

//go:embed locales
var localeFiles embed.FS

var (
	languageTags = listLanguageTags()
	matcher      = language.NewMatcher(languageTags)
	// localizersByLocale holds the languages that have been used.
	localizersByLocale sync.Map
)

// Values holds the template values of a message.
type Values map[string]any

// listLanguageTags starts with English, because a matcher's first tag is its default.
func listLanguageTags() []language.Tag {
	tags := []language.Tag{language.English}
	directories, _ := localeFiles.ReadDir("locales")
	for _, directory := range directories {
		tags = append(tags, language.MustParse(directory.Name()))
	}
	return tags
}

func getLocalizer(locale api.Locale) *i18n.Localizer {
	localizer, isLoaded := localizersByLocale.Load(locale)
	if !isLoaded {
		localizer, _ = localizersByLocale.LoadOrStore(locale, loadLocalizer(locale))
	}
	return localizer.(*i18n.Localizer)
}

func loadLocalizer(locale api.Locale) *i18n.Localizer {
	bundle := i18n.NewBundle(language.English)
	for _, code := range []string{string(api.LocaleEn), string(locale)} {
		filePaths, _ := fs.Glob(localeFiles, "locales/"+code+"/*.json")
		for _, filePath := range filePaths {
			content, _ := localeFiles.ReadFile(filePath)
			// go-i18n takes the language from the file name.
			bundle.MustParseMessageFileBytes(content, code+".json")
		}
	}
	return i18n.NewLocalizer(bundle, string(locale))
}

// Translate returns the message in locale, in English if it has no translation, or else messageID.
// The result is plain text: escape it before placing it in HTML.
func Translate(locale api.Locale, messageID string, values Values) string {
	text, _ := getLocalizer(locale).Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: values})
	if text == "" {
		return messageID
	}
	return text
}

// MatchLocale returns the supported locale nearest to a language tag or an Accept-Language header.
func MatchLocale(acceptLanguage string) api.Locale {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return api.Locale(languageTags[index].String())
}

// GetDirection returns the HTML dir attribute for locale.
func GetDirection(locale api.Locale) string {
	if locale == api.LocaleAr {
		return "rtl"
	}
	return "ltr"
}
