package main

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/identity"
)

// ticketSeeder replays one workspace's sample tickets.
type ticketSeeder struct {
	*seeder
	workspaceID       uuid.UUID
	actorsByFirstName map[string]identity.Actor
	admin             identity.Actor
	groupIDs          map[string]*uuid.UUID
	customerIDs       map[string]uuid.UUID
}

func (s *seeder) seedTickets(ctx context.Context) error {
	if err := s.seedWorkspaceTickets(ctx, s.team.MainWorkspace.ID, "main.yaml"); err != nil {
		return err
	}
	return s.seedWorkspaceTickets(ctx, s.team.SecondWorkspace.ID, "second.yaml")
}

func (s *seeder) seedWorkspaceTickets(ctx context.Context, workspaceID uuid.UUID, fileName string) error {
	helpdesk, err := readSampleHelpdesk(fileName)
	if err != nil {
		return err
	}
	tickets := &ticketSeeder{seeder: s, workspaceID: workspaceID}
	if err := cmp.Or(tickets.loadActors(ctx), tickets.loadGroupIDs(ctx), tickets.createCustomers(ctx, helpdesk.Customers)); err != nil {
		return err
	}
	// The file lists the newest ticket first.
	for _, sample := range slices.Backward(helpdesk.Tickets) {
		if err := tickets.replayTicket(ctx, sample); err != nil {
			return fmt.Errorf("seed ticket %d of %s: %w", sample.Number, fileName, err)
		}
	}
	return nil
}

func (s *ticketSeeder) loadActors(ctx context.Context) error {
	members, err := s.Workspaces.ListMembers(ctx, s.workspaceID)
	s.actorsByFirstName = map[string]identity.Actor{}
	for _, member := range members {
		actor := identity.Actor{UserID: member.UserID, DisplayName: member.DisplayName, WorkspaceID: s.workspaceID, Role: member.Role}
		s.actorsByFirstName[strings.Fields(member.DisplayName)[0]] = actor
		if actor.IsAdmin() {
			s.admin = actor
		}
	}
	return err
}

func (s *ticketSeeder) loadGroupIDs(ctx context.Context) error {
	groups, err := s.Workspaces.ListGroups(ctx, s.workspaceID)
	s.groupIDs = map[string]*uuid.UUID{}
	for _, group := range groups {
		s.groupIDs[group.Name] = &group.ID
	}
	return err
}

func (s *ticketSeeder) createCustomers(ctx context.Context, samples []sampleCustomer) error {
	s.customerIDs = map[string]uuid.UUID{}
	for _, sample := range samples {
		created, err := s.Customers.CreateCustomer(ctx, s.workspaceID, api.CustomerInput{
			Name:         sample.Name,
			Email:        sample.Email,
			Organization: nullable.NewNullableWithValue(sample.Organization),
			Phone:        nullable.NewNullableWithValue(sample.Phone),
		})
		if err != nil {
			return fmt.Errorf("seed customer %q: %w", sample.Name, err)
		}
		s.customerIDs[sample.Name] = created.ID
	}
	return nil
}
