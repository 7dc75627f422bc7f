package main

import "context"

// settleSeededEmail marks the emails of the sample history as sent, so that none goes out.
func (s *seeder) settleSeededEmail(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, "UPDATE outbound_emails SET status = 'sent' WHERE status = 'pending'")
	return err
}
