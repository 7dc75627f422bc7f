package notification

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/localization"
	"github.com/covedesk/covedesk/server/internal/notification/store"
)

func buildPush(pushID uuid.UUID, source store.Notification, locale api.Locale) api.Push {
	values := localization.Values{
		"Name":    cmp.Or(source.ActorName, localization.Translate(locale, "push.anonymousName", nil)),
		"Number":  source.TicketNumber,
		"Subject": source.Subject,
	}
	messageID := "push." + source.Kind
	if source.Kind == string(KindReplied) && source.ChatID != nil {
		messageID = "push.replied_in_chat"
	}
	summary := localization.Translate(locale, messageID+".summary", values)
	return api.Push{
		ID:    pushID,
		Title: localization.Translate(locale, messageID+".title", values),
		Body:  strings.TrimSpace(summary + "\n" + source.Excerpt),
		Data:  api.PushTarget{WorkspaceID: source.WorkspaceID, TicketID: source.TicketID, ChatID: source.ChatID, CustomerID: source.CustomerID},
	}
}

func buildTestPush(workspaceID uuid.UUID, locale api.Locale) api.Push {
	return api.Push{
		ID:    uuid.New(),
		Title: localization.Translate(locale, "push.test.title", nil),
		Body:  localization.Translate(locale, "push.test.summary", nil),
		Data:  api.PushTarget{WorkspaceID: workspaceID},
	}
}
