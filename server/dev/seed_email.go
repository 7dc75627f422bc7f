package main

import (
	"context"
	"errors"

	"github.com/covedesk/covedesk/server/internal/mailbox"
)

// settleSeededEmail marks the emails of the sample history as sent, so that none goes out, and adds the support addresses.
func (s *seeder) settleSeededEmail(ctx context.Context) error {
	if _, err := s.DB.Exec(ctx, "UPDATE outbound_emails SET status = 'sent', encrypted_content = NULL WHERE status = 'pending'"); err != nil {
		return err
	}
	return errors.Join(
		s.Mailboxes.SaveMailbox(ctx, s.team.MainWorkspace.ID, mailbox.Settings{Address: "support@northwind.example"}),
		s.Mailboxes.SaveMailbox(ctx, s.team.SecondWorkspace.ID, mailbox.Settings{Address: "help@alpinegear.example"}),
	)
}
