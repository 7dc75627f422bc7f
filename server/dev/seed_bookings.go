package main

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/booking"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

const (
	sampleBookingPastDayCount   = 14
	sampleBookingFutureDayCount = 120
)

// The sample meetings also fall on evenings, weekends and distant days, which the service refuses, so they
// are inserted directly. The position in $3 selects the customer, the link and the status.
const insertSampleBookings = `
INSERT INTO bookings (workspace_id, agent_id, customer_id, starts_at, ends_at, meeting_url, status, cancel_reason, organizer_address, idempotency_key, created_at)
SELECT $1, $2, customer_ids[1 + (position + $5) % cardinality(customer_ids)], starts_at, starts_at + interval '30 minutes',
  (ARRAY['https://meet.google.com/abc-defg-hij', 'https://zoom.us/j/5550142'])[1 + position % 2],
  CASE position % 7 WHEN 2 THEN 'rescheduled' WHEN 3 THEN 'cancelled' ELSE 'scheduled' END,
  CASE position % 7 WHEN 3 THEN (ARRAY['Solved by email before the call', 'Customer is travelling this week'])[1 + position % 2] END,
  $6, gen_random_uuid(), $4::timestamptz - position * interval '1 minute'
FROM unnest($3::timestamptz[]) WITH ORDINALITY AS meetings (starts_at, position),
  (SELECT array_agg(id ORDER BY md5(email)) AS customer_ids FROM customers WHERE workspace_id = $1) AS sample_customers
WHERE customer_ids IS NOT NULL
ORDER BY position
ON CONFLICT DO NOTHING`

var sampleMeetingHoursByWeekday = map[time.Weekday][]int{
	time.Monday:    {9, 11, 15},
	time.Tuesday:   {10, 14},
	time.Wednesday: {9, 13, 15},
	time.Thursday:  {10, 12, 14},
	time.Friday:    {11, 13},
	time.Saturday:  {11},
	time.Sunday:    {15},
}

func (s *seeder) seedBookings(ctx context.Context) error {
	nextSlot := s.now.Truncate(booking.SlotDuration).Add(booking.SlotDuration)
	upcomingTimes := []time.Time{nextSlot, nextSlot.Add(2 * time.Hour), nextSlot.Add(3 * time.Hour)}
	mainTimes := append(upcomingTimes, s.listWeeklyMeetingTimes(0)...)
	secondTimes := s.listWeeklyMeetingTimes(30)
	return errors.Join(
		s.insertBookings(ctx, s.team.MainWorkspace, s.team.Agent.User.ID, mainTimes, 0),
		s.insertBookings(ctx, s.team.MainWorkspace, s.team.Admin.User.ID, mainTimes, 10),
		s.insertBookings(ctx, s.team.MainWorkspace, s.team.MFAAgent.User.ID, mainTimes, 20),
		s.insertBookings(ctx, s.team.SecondWorkspace, s.team.Admin.User.ID, secondTimes, 0),
		s.insertBookings(ctx, s.team.SecondWorkspace, s.team.OtherWorkspaceAgent.User.ID, secondTimes, 3),
	)
}

func (s *seeder) listWeeklyMeetingTimes(minute int) []time.Time {
	var startTimes []time.Time
	for dayOffset := -sampleBookingPastDayCount; dayOffset <= sampleBookingFutureDayCount; dayOffset++ {
		day := s.now.In(s.team.MainWorkspace.Schedule.Location).AddDate(0, 0, dayOffset)
		for _, hour := range sampleMeetingHoursByWeekday[day.Weekday()] {
			startTimes = append(startTimes, time.Date(day.Year(), day.Month(), day.Day(), hour, minute, 0, 0, day.Location()))
		}
	}
	return startTimes
}

func (s *seeder) insertBookings(ctx context.Context, team workspace.Workspace, agentID uuid.UUID, startTimes []time.Time, customerOffset int) error {
	_, err := s.DB.Exec(ctx, insertSampleBookings, team.ID, agentID, startTimes, s.now, customerOffset, s.Emails.GetDefaultSenderAddress())
	return err
}
