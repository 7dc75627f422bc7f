package main

import "context"

func (s *seeder) seedTickets(ctx context.Context) error {
	return nil
}
