package booking

import (
	"net/url"
	"strings"
	"unicode"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
)

var providerByDomain = map[string]api.MeetingProvider{
	"zoom.us":         api.MeetingProviderZoom,
	"zoom.com":        api.MeetingProviderZoom,
	"zoomgov.com":     api.MeetingProviderZoom,
	"meet.google.com": api.MeetingProviderMeet,
}

// parseMeetingURL adds a missing scheme. It refuses user information, which can disguise the host.
// The error omits the value, because a meeting link can hold a passcode.
func parseMeetingURL(text string) (string, error) {
	text = strings.TrimSpace(text)
	if !strings.Contains(text, "://") {
		text = "https://" + text
	}
	parsed, err := url.Parse(text)
	if err != nil || parsed.Scheme != "https" || parsed.User != nil || !strings.Contains(parsed.Hostname(), ".") || strings.ContainsFunc(text, unicode.IsSpace) {
		return "", apperror.NewInvalid("meetingUrl", "must be an HTTPS URL with a domain name and no user information").WithCode("invalid_meeting_url")
	}
	return parsed.String(), nil
}

func deriveProvider(meetingURL string) api.MeetingProvider {
	parsed, err := url.Parse(meetingURL)
	if err != nil {
		return api.MeetingProviderOther
	}
	for domain, provider := range providerByDomain {
		if strings.HasSuffix("."+strings.ToLower(parsed.Hostname()), "."+domain) {
			return provider
		}
	}
	return api.MeetingProviderOther
}
