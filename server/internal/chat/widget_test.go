package chat_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func (f fixture) getWidgetConfig(languages string) api.WidgetConfig {
	return testserver.CallEvent[api.WidgetConfig](f.ConnectVisitor().Socket, "widget:config", api.WidgetConfigRequest{Languages: languages})
}

func TestWidgetIsServedInAtMost30KBGzipped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	browser := f.NewClient("", uuid.Nil)
	browser.Header.Set("Accept-Encoding", "gzip")

	response := browser.Get("/widget.js").RequireStatus(http.StatusOK)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.LessOrEqual(t, len(response.Body), 30_000)
}

func TestUnchangedWidgetIsNotSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	browser := f.NewClient("", uuid.Nil)
	browser.Header.Set("If-None-Match", browser.Get("/widget.js").Header.Get("ETag"))

	browser.Get("/widget.js").RequireStatus(http.StatusNotModified)
}

func TestWidgetTextFollowsTheVisitorsLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	widgetConfig := f.getWidgetConfig("ar-EG,en")

	assert.Equal(t, "rtl", widgetConfig.Direction)
	assert.Equal(t, "إرسال", widgetConfig.Texts["send"])
}

func TestWidgetConfigHoldsEveryWidgetMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content, err := os.ReadFile("../localization/locales/en/widget.json")
	require.NoError(t, err)
	var messages struct{ Widget map[string]string }
	require.NoError(t, json.Unmarshal(content, &messages))

	texts := f.getWidgetConfig("en").Texts

	assert.Equal(t, slices.Sorted(maps.Keys(messages.Widget)), slices.Sorted(maps.Keys(texts)))
}
