package chat

import (
	"context"
	"net/url"
	"regexp"
	"time"
	"unicode/utf8"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	presenceTimeout      = 60 * time.Second
	visitorRetention     = 24 * time.Hour
	maximumPageURLLength = 500
)

// RecordHeartbeat keeps the visitor present and stores their current page.
func (s *Service) RecordHeartbeat(ctx context.Context, visitor VisitorIdentity, rawPageURL string) error {
	pageURL, err := parsePageURL(rawPageURL)
	if err != nil {
		return err
	}
	return s.renewPresence(ctx, visitor, pageURL)
}

// ExpireVisitors marks the visitors without a recent heartbeat as having left.
func (s *Service) ExpireVisitors(ctx context.Context) error {
	now := s.Clock.Now()
	chats, err := s.queries.ExpireVisitors(ctx, store.ExpireVisitorsParams{Now: now, Cutoff: now.Add(-presenceTimeout)})
	for _, chat := range chats {
		s.publishChat(ctx, getAgentRoom(chat), EventChatUpdated, chat)
	}
	return err
}

// DeleteExpiredVisitors removes the visitors who left a day ago and never chatted.
func (s *Service) DeleteExpiredVisitors(ctx context.Context) error {
	return s.queries.DeleteVisitorsWithoutChats(ctx, s.Clock.Now().Add(-visitorRetention))
}

func (s *Service) renewPresence(ctx context.Context, visitor VisitorIdentity, pageURL string) error {
	isChanged, err := s.queries.RecordHeartbeat(ctx, store.RecordHeartbeatParams{
		WorkspaceID: visitor.WorkspaceID, ID: visitor.ID, PageURL: pageURL, Now: s.Clock.Now(),
	})
	if err != nil || !isChanged {
		return err
	}
	return s.publishOpenChat(ctx, visitor)
}

// parsePageURL drops the credentials, query string and fragment, which can hold secrets.
func parsePageURL(rawURL string) (string, error) {
	parsed, isValid := parseWebURL(rawURL)
	if !isValid {
		return "", apperror.NewInvalid("pageUrl", "must be an http or https URL")
	}
	return textinput.Truncate(parsed.Scheme+"://"+parsed.Host+parsed.EscapedPath(), maximumPageURLLength), nil
}

// Browsers keep a "%" that starts no escape sequence, as in /sale/50%-off. url.Parse rejects it.
var percentSignPattern = regexp.MustCompile(`%([[:xdigit:]]{2})?`)

func parseWebURL(rawURL string) (parsed *url.URL, isValid bool) {
	parsed, err := url.Parse(percentSignPattern.ReplaceAllStringFunc(rawURL, func(match string) string {
		if match == "%" {
			return "%25"
		}
		return match
	}))
	return parsed, err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Hostname() != "" && utf8.ValidString(parsed.Host)
}
