package main

import (
	"context"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"

	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/services"
)

// seeder writes sample data through the real services, with a clock that it moves into the past.
type seeder struct {
	*services.Services
	team      sampleTeam
	now       time.Time
	fakeClock *clockwork.FakeClock
}

// seedOnce fills an empty database in one transaction, and returns the sample team.
func seedOnce(ctx context.Context, settings config.Config, logger *slog.Logger) (sampleTeam, error) {
	logins, err := readLogins()
	if err != nil {
		return sampleTeam{}, err
	}
	now := time.Now()
	s := &seeder{now: now, fakeClock: clockwork.NewFakeClockAt(now)}
	if s.Services, err = services.Open(ctx, settings, s.fakeClock, logger); err != nil {
		return sampleTeam{}, err
	}
	defer s.Close()
	workspaces, err := s.Workspaces.ListWorkspaces(ctx)
	if err != nil {
		return sampleTeam{}, err
	}
	if len(workspaces) > 0 {
		return s.loadTeam(ctx, logins)
	}
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (sampleTeam, error) {
		err := s.seedAreas(ctx, logins)
		return s.team, err
	})
}

func (s *seeder) seedAreas(ctx context.Context, logins map[string]testLogin) (err error) {
	if err := s.seedWorkspaces(ctx, logins); err != nil {
		return err
	}
	if s.team, err = s.loadTeam(ctx, logins); err != nil {
		return err
	}
	for _, seedArea := range []func(context.Context) error{s.seedSecurity, s.seedTickets, s.seedChats, s.seedBookings, s.seedNotifications, s.settleSeededEmail} {
		s.setTime(s.now)
		if err := seedArea(ctx); err != nil {
			return err
		}
	}
	return nil
}

// setTime makes the services' clock read instant.
func (s *seeder) setTime(instant time.Time) {
	s.fakeClock.Advance(instant.Sub(s.fakeClock.Now()))
}
