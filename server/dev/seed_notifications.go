package main

import "context"

func (s *seeder) seedNotifications(ctx context.Context) error {
	return nil
}
