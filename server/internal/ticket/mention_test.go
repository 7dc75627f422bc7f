package ticket_test

import (
	"net/http"
	"testing"
	"unicode/utf16"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/notification"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

var mentionableMembers = []api.Member{
	{UserID: uuid.New(), DisplayName: "Alex Kim", Email: "akim@team.example"},
	{UserID: uuid.New(), DisplayName: "Alex Kim", Email: "alex.kim@team.example"},
	{UserID: uuid.New(), DisplayName: "Alex Novak", Email: "novak@team.example"},
	{UserID: uuid.New(), DisplayName: "Sam Rivera", Email: "sam@team.example"},
	{UserID: uuid.New(), DisplayName: "José Álvarez", Email: "jalvarez@team.example"},
	{UserID: uuid.New(), DisplayName: "田中 太郎", Email: "tanaka@team.example"},
	{UserID: uuid.New(), DisplayName: "김민준", Email: "minjun@team.example"},
	{UserID: uuid.New(), DisplayName: "أحمد حسن", Email: "ahmed@team.example"},
}

func listMentionedTexts(body string) []string {
	var texts []string
	codeUnits := utf16.Encode([]rune(body))
	for _, mention := range ticket.FindMentions(body, mentionableMembers, nil) {
		texts = append(texts, string(utf16.Decode(codeUnits[mention.Start:mention.End])))
	}
	return texts
}

func TestTypedNameIsMention(t *testing.T) {
	t.Parallel()
	for body, expectedText := range map[string]string{
		"@Sam please check": "@Sam",
		"Ask @sam rivera.":  "@sam rivera",
		"(@SAM)":            "@SAM",
		"🎉🎉 @Sam's turn":    "@Sam",
		"@Alex Novak knows": "@Alex Novak",
		"@alex.kim knows":   "@alex.kim",
		"@jose alvarez":     "@jose alvarez",
		"確認を＠田中さんにお願い":      "＠田中",
		"请@Sam看一下":          "@Sam",
		"@김민준님 확인 부탁":       "@김민준",
		"راجع @احمد، شكرًا": "@احمد",
	} {
		assert.Equal(t, []string{expectedText}, listMentionedTexts(body), body)
	}
}

func TestOtherTextIsNoMention(t *testing.T) {
	t.Parallel()
	for _, body := range []string{"maya@sam.example", "田中@sam.example", "maya+@sam.example", "@Samantha", "@Alex", "@Alex Kim", "@nobody", "5 @ $10", "@"} {
		assert.Empty(t, listMentionedTexts(body), body)
	}
}

func TestPickedMembersDecideBetweenNamesakes(t *testing.T) {
	t.Parallel()
	firstID, secondID := mentionableMembers[0].UserID, mentionableMembers[1].UserID

	mentions := ticket.FindMentions("@Alex Kim @Alex Kim", mentionableMembers, []uuid.UUID{secondID, firstID})

	assert.Equal(t, []api.Mention{{UserID: secondID, Start: 0, End: 9}, {UserID: firstID, Start: 10, End: 19}}, mentions)
}

func TestPickedMemberWhoseNameWasDeletedIsNoMention(t *testing.T) {
	t.Parallel()

	assert.Empty(t, ticket.FindMentions("Never mind @", mentionableMembers, []uuid.UUID{mentionableMembers[0].UserID}))
}

func TestMentionInNoteNotifiesTheMemberOnce(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.AddNote(h.ticket.ID, "@Hana please check. Thanks, @Hana Sato!")

	assert.Equal(t, []api.NotificationKind{notification.KindMentioned}, listNotificationKinds(h.colleague))
}

func TestNoteCarriesItsMentionRanges(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	note := h.agent.AddNote(h.ticket.ID, "Ask @Hana")

	assert.Equal(t, []api.Mention{{UserID: h.colleague.User.ID, Start: 4, End: 9}}, note.Mentions)
}

func TestNameInPublicReplyNotifiesNobody(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)

	h.agent.Reply(h.ticket.ID, "@Hana will call you.")

	assert.Empty(t, listNotificationKinds(h.colleague))
}

func TestPickedUserMustBeMember(t *testing.T) {
	t.Parallel()
	h := startHelpdesk(t)
	outsider := h.CreateWorkspace("Alpine Gear").AddAgent("Nora Lindgren")
	for _, isInternal := range []bool{true, false} {
		response := h.agent.PostMessage(h.ticket.ID, api.MessageInput{Body: "Hello", IsInternal: isInternal, MentionedUserIds: []uuid.UUID{outsider.User.ID}})

		assert.Equal(t, "mentionedUserIds", response.RequireError(http.StatusBadRequest, "validation_failed").Field)
	}
}
