package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/services"
)

// visitorScript is one fictional visitor of the demo site.
type visitorScript struct {
	timezone   string
	path       string
	timeOnSite time.Duration
	contact    api.VisitorContact
	// question starts a chat. A visitor without one only browses, and replies to a proactive chat.
	question string
	// seededAnswer is the sample agent's answer on first run; seededFollowUps come after it, unread.
	seededAnswer    string
	seededFollowUps []string
}

var scriptedReplies = []string{
	"Oh, thanks for the quick reply!",
	"That makes sense. How long does that usually take?",
	"Great. Could you send me that by email too?",
	"Perfect, that’s all I needed. Thank you!",
}

var visitorScripts = []visitorScript{
	{timezone: "America/Sao_Paulo", path: "/pricing", timeOnSite: 1152 * time.Second, contact: api.VisitorContact{Name: "Rafael Costa", Email: "rafael@costa.example"}},
	{timezone: "Asia/Tokyo", path: "/checkout/payment", timeOnSite: 880 * time.Second},
	{
		timezone: "Asia/Seoul", path: "/help/returns", timeOnSite: 671 * time.Second,
		contact:      api.VisitorContact{Name: "Kim Park", Email: "kim@park.example"},
		question:     "My return was delivered on Monday. When will I get the refund?",
		seededAnswer: "Let me check that for you.",
	},
	{timezone: "Europe/Berlin", path: "/help/returns", timeOnSite: 545 * time.Second},
	{
		timezone: "Europe/Rome", path: "/checkout/payment", timeOnSite: 412 * time.Second,
		contact:         api.VisitorContact{Name: "Elena Moretti", Email: "elena@moretti.example"},
		question:        "My discount code isn’t accepted at checkout.",
		seededAnswer:    "Sorry about that, Elena. Could you try WINTER15, without spaces?",
		seededFollowUps: []string{"That worked, but the total looks wrong"},
	},
	{
		timezone: "Europe/Vienna", path: "/products/trail-pack", timeOnSite: 233 * time.Second,
		contact:         api.VisitorContact{Name: "Noah Becker", Email: "noah@becker.example"},
		question:        "Hi! Does the Trail Pack fit a 16-inch laptop?",
		seededAnswer:    "It does, Noah. The padded sleeve takes laptops up to 16 inches.",
		seededFollowUps: []string{"Nice.", "And is it small enough for hand luggage?"},
	},
	{timezone: "America/Toronto", path: "/products/trail-pack", timeOnSite: 168 * time.Second},
	{timezone: "Europe/Madrid", path: "/pricing", timeOnSite: 114 * time.Second, question: "Do you ship to the Canary Islands?"},
	{timezone: "Australia/Sydney", path: "/", timeOnSite: 75 * time.Second},
	{timezone: "Asia/Dubai", path: "/pricing", timeOnSite: 48 * time.Second},
	{timezone: "America/Chicago", path: "/", timeOnSite: 31 * time.Second},
	{timezone: "Europe/Paris", path: "/blog/winter-gear", timeOnSite: 9 * time.Second},
}

// prepareHandshake lets PUBLIC_URL embed the workspace's widget, and returns the script's handshake from there.
func (v visitorScript) prepareHandshake(ctx context.Context, s *services.Services, workspaceID uuid.UUID) (handshake api.VisitorHandshake, origin string, err error) {
	origin, err = s.Chats.AddWidgetOrigin(ctx, workspaceID, s.Config.PublicURL)
	return api.VisitorHandshake{
		WorkspaceID: workspaceID, PageURL: origin + v.path, Timezone: v.timezone,
		Token: s.Redis.Get(ctx, v.getTokenKey(s)).Val(),
	}, origin, err
}

// saveToken does what the widget does in localStorage, so a restart resumes the same visitors and chats.
func (v visitorScript) saveToken(ctx context.Context, s *services.Services, token string) error {
	return s.Redis.Set(ctx, v.getTokenKey(s), token, 30*24*time.Hour).Err()
}

// Each script has its own timezone.
func (v visitorScript) getTokenKey(s *services.Services) string {
	return s.RedisPrefix + "dev:visitor-token:" + v.timezone
}
