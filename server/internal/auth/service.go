// Package auth manages users, their credentials and their sessions.
package auth

import (
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/platform"
)

const productName = "Covedesk"

// Service implements sign-in and account security.
type Service struct {
	*platform.Dependencies
	queries *store.Queries
	emails  *email.Service
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies, emails *email.Service) *Service {
	return &Service{Dependencies: dependencies, queries: store.New(dependencies.DB), emails: emails}
}
