package main

import "context"

func (s *seeder) seedSecurity(ctx context.Context) error {
	return nil
}
