// Package email sends email through a PostgreSQL outbox.
package email

import (
	"fmt"
	netmail "net/mail"

	"github.com/wneessen/go-mail"

	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/email/store"
	"github.com/covedesk/covedesk/server/internal/platform"
)

// Service queues and sends email.
type Service struct {
	*platform.Dependencies
	queries           *store.Queries
	attachments       *attachment.Service
	smtpClient        *mail.Client
	defaultSender     *netmail.Address
	deliveryListeners []DeliveryListener
}

// NewService validates SMTP_URL and SMTP_FROM. It does not connect to the SMTP server.
func NewService(dependencies *platform.Dependencies, attachments *attachment.Service) (*Service, error) {
	smtpClient, err := newSMTPClient(dependencies.Config.SMTPURL)
	if err != nil {
		return nil, err
	}
	defaultSender, err := netmail.ParseAddress(dependencies.Config.SMTPFrom)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &Service{
		Dependencies:  dependencies,
		queries:       store.New(dependencies.DB),
		attachments:   attachments,
		smtpClient:    smtpClient,
		defaultSender: defaultSender,
	}, nil
}

// GetDefaultSenderAddress returns the address in SMTP_FROM.
func (s *Service) GetDefaultSenderAddress() string {
	return s.defaultSender.Address
}
