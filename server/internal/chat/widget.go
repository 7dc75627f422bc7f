package chat

import (
	"context"
	"fmt"
	"html"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/net/idna"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/chat/store"
	"github.com/covedesk/covedesk/server/internal/localization"
)

var defaultPortsByScheme = map[string]string{"http": ":80", "https": ":443"}

// widgetTextKeys are the messages of localization's widget.json.
var widgetTextKeys = []string{
	"open", "openUnread", "close", "online", "away", "chattingWith", "greeting", "greetingAway", "conversation",
	"messageLabel", "messagePlaceholder", "send", "you", "typing", "sending", "notSent", "retry", "reconnecting",
	"waiting", "offline", "opensAt", "ended", "endedWithTicket",
	"contactPrompt", "nameLabel", "emailLabel", "saveContact", "contactSaved", "changeContact",
	"invalidEmail", "tooLong", "rateLimited", "failure",
}

// GetWidgetConfig returns the widget's text in the supported language nearest to languages.
func (s *Service) GetWidgetConfig(ctx context.Context, workspaceID uuid.UUID, languages string) (api.WidgetConfig, error) {
	chatWorkspace, err := s.workspaces.GetWorkspace(ctx, workspaceID)
	if err != nil {
		return api.WidgetConfig{}, err
	}
	locale := localization.MatchLocale(languages)
	// The widget fills in these values.
	placeholders := localization.Values{"Name": "{name}", "Time": "{time}", "Number": "{number}"}
	texts := make(map[string]string, len(widgetTextKeys))
	for _, key := range widgetTextKeys {
		texts[key] = localization.Translate(locale, "widget."+key, placeholders)
	}
	return api.WidgetConfig{WorkspaceName: chatWorkspace.Name, Locale: locale, Direction: localization.GetDirection(locale), Texts: texts}, nil
}

// BuildScriptTag returns the HTML that adds the workspace's widget to a page.
func (s *Service) BuildScriptTag(workspaceID uuid.UUID) string {
	return fmt.Sprintf(`<script src="%s/widget.js" data-workspace="%s" async></script>`, html.EscapeString(s.Config.PublicURL), workspaceID)
}

// ListWidgetOrigins returns the origins that may embed the workspace's widget.
func (s *Service) ListWidgetOrigins(ctx context.Context, workspaceID uuid.UUID) ([]string, error) {
	return s.queries.ListWidgetOrigins(ctx, workspaceID)
}

// AddWidgetOrigin lets the site at address embed the widget, and returns its origin.
func (s *Service) AddWidgetOrigin(ctx context.Context, workspaceID uuid.UUID, address string) (string, error) {
	origin, err := parseOrigin(address)
	if err != nil {
		return "", err
	}
	return origin, s.queries.AddWidgetOrigin(ctx, store.AddWidgetOriginParams{WorkspaceID: workspaceID, Origin: origin})
}

// DeleteWidgetOrigin refuses new connections from the site at address, and returns its origin.
func (s *Service) DeleteWidgetOrigin(ctx context.Context, workspaceID uuid.UUID, address string) (string, error) {
	origin, err := parseOrigin(address)
	if err != nil {
		return "", err
	}
	rowCount, err := s.queries.DeleteWidgetOrigin(ctx, store.DeleteWidgetOriginParams{WorkspaceID: workspaceID, Origin: origin})
	if err == nil && rowCount == 0 {
		return "", apperror.NewNotFound("origin", origin)
	}
	return origin, err
}

func (s *Service) authorizeOrigin(ctx context.Context, workspaceID uuid.UUID, origin string) error {
	origins, err := s.ListWidgetOrigins(ctx, workspaceID)
	if err == nil && !slices.Contains(origins, origin) {
		return apperror.New(apperror.KindForbidden, "origin_not_allowed", "origin %q may not embed the widget of workspace %s; add it with `covedesk widget add-origin`", origin, workspaceID)
	}
	return err
}

// parseOrigin returns the Origin header that a browser sends from address. The scheme defaults to https.
func parseOrigin(address string) (string, error) {
	rawURL := strings.ToLower(strings.TrimSpace(address))
	if !strings.Contains(rawURL, "://") {
		rawURL = "https://" + rawURL
	}
	parsed, isValid := parseWebURL(rawURL)
	if !isValid || strings.Contains(parsed.Host, "*") {
		return "", apperror.NewInvalid("origin", "must be one site's address, such as https://shop.example, got %q", address)
	}
	host, port, hasPort := strings.Cut(strings.TrimSuffix(parsed.Host, defaultPortsByScheme[parsed.Scheme]), ":")
	host, err := idna.ToASCII(host)
	if hasPort {
		host += ":" + port
	}
	return parsed.Scheme + "://" + host, err
}
