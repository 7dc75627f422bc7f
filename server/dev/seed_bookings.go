package main

import "context"

func (s *seeder) seedBookings(ctx context.Context) error {
	return nil
}
