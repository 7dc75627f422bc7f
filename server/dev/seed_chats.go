package main

import "context"

func (s *seeder) seedChats(ctx context.Context) error {
	return nil
}
