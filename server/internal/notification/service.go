// Package notification stores notifications and decides which become pushes.
package notification

import (
	"github.com/covedesk/covedesk/server/internal/notification/store"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/pushgateway"
)

// The socket events that the package publishes.
const (
	CountEvent = "notification:count"
	PrefsEvent = "notification:prefs"
	PushEvent  = "push:show"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	queries *store.Queries
	gateway *pushgateway.Client
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		queries:      store.New(dependencies.DB),
		gateway:      pushgateway.NewClient(dependencies.Config.PushGatewayURL),
	}
}

func (s *Service) hasGateway() bool {
	return s.Config.PushGatewayURL != ""
}
