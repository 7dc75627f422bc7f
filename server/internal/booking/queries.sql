-- name: LockAgentCalendar :exec
SELECT pg_advisory_xact_lock(hashtextextended('bookings:' || sqlc.arg(agent_id)::uuid, 0));

-- name: HasMembership :one
SELECT EXISTS (SELECT FROM memberships WHERE workspace_id = @workspace_id AND user_id = @user_id);

-- name: ListBookings :many
SELECT * FROM booking_details
WHERE workspace_id = @workspace_id AND agent_id = @agent_id AND starts_at >= @range_start AND starts_at < @range_end
ORDER BY starts_at, id;

-- name: ListUpcomingBookings :many
-- Slots end 14 days ahead, so the scan of bookings_calendar_index is short without customer_id.
SELECT * FROM booking_details
WHERE workspace_id = @workspace_id AND agent_id = @agent_id AND customer_id = @customer_id
  AND starts_at > @starts_after AND status <> 'cancelled'
ORDER BY starts_at;

-- name: GetBooking :one
SELECT * FROM booking_details WHERE workspace_id = @workspace_id AND agent_id = @agent_id AND id = @id;

-- name: GetBookingByIdempotencyKey :one
SELECT * FROM booking_details WHERE workspace_id = @workspace_id AND agent_id = @agent_id AND idempotency_key = @idempotency_key;

-- name: GetBookingByOutboundEmail :one
SELECT * FROM booking_details
WHERE booking_details.id = (SELECT bookings.id FROM bookings WHERE outbound_email_id = sqlc.arg(outbound_email_id)::uuid);

-- name: GetLatestMeetingURL :one
SELECT meeting_url FROM bookings WHERE workspace_id = @workspace_id AND agent_id = @agent_id ORDER BY created_at DESC LIMIT 1;

-- name: ListBusyIntervals :many
SELECT starts_at, ends_at FROM bookings WHERE agent_id = @agent_id AND starts_at > @starts_after AND status <> 'cancelled';

-- name: ListFutureBookingIDs :many
SELECT id FROM bookings WHERE workspace_id = @workspace_id AND agent_id = @agent_id AND starts_at > @now AND status <> 'cancelled';

-- name: CreateBooking :one
INSERT INTO bookings (workspace_id, agent_id, customer_id, starts_at, ends_at, meeting_url, organizer_address, idempotency_key, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
RETURNING id;

-- name: RescheduleBooking :exec
UPDATE bookings SET status = 'rescheduled', starts_at = @starts_at, ends_at = @ends_at, sequence_number = sequence_number + 1 WHERE id = @id;

-- name: CancelBooking :exec
UPDATE bookings SET status = 'cancelled', cancel_reason = @cancel_reason, sequence_number = sequence_number + 1 WHERE id = @id;

-- name: UpdateBookingEmail :exec
UPDATE bookings SET outbound_email_id = sqlc.arg(outbound_email_id)::uuid WHERE id = @id;
