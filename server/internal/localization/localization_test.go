package localization

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/contract"
)

var placeholderPattern = regexp.MustCompile(`\{\{.*?\}\}`)

func listLocales() (locales []string) {
	for _, locale := range contract.GetDocument().Components.Schemas["Locale"].Value.Enum {
		locales = append(locales, locale.(string))
	}
	return locales
}

func listMessages(t *testing.T, locale string) (messages []*i18n.Message) {
	t.Helper()
	filePaths, err := fs.Glob(localeFiles, "locales/"+locale+"/*.json")
	require.NoError(t, err)
	for _, filePath := range filePaths {
		content, err := localeFiles.ReadFile(filePath)
		require.NoError(t, err)
		file, err := i18n.ParseMessageFileBytes(content, locale+".json", nil)
		require.NoError(t, err)
		messages = append(messages, file.Messages...)
	}
	return messages
}

func getPlaceholdersByMessageID(t *testing.T, locale string) map[string][]string {
	t.Helper()
	placeholdersByID := map[string][]string{}
	for _, message := range listMessages(t, locale) {
		placeholdersByID[message.ID] = slices.Compact(slices.Sorted(slices.Values(placeholderPattern.FindAllString(message.Other, -1))))
	}
	return placeholdersByID
}

func TestEveryLocaleHasTheEnglishMessagesAndPlaceholders(t *testing.T) {
	for _, locale := range listLocales() {
		assert.Equal(t, getPlaceholdersByMessageID(t, "en"), getPlaceholdersByMessageID(t, locale), locale)
	}
}

func TestMatchLocaleFindsTheNearestLanguage(t *testing.T) {
	expectedByHeader := map[string]api.Locale{
		"de-CH,de;q=0.9": "de", "pt-PT": "pt", "zh-CN": "zh-Hans", "zh-TW": "zh-Hant", "zh-HK": "zh-Hant", "fi,ar;q=0.5": "ar", "fi": "en", "": "en",
	}
	for header, expected := range expectedByHeader {
		assert.Equal(t, expected, MatchLocale(header), header)
	}
}
