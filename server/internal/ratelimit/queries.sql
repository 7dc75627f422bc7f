-- name: IncrementCounter :one
-- Returns no row if the counter is at its limit.
INSERT INTO rate_limit_counters AS counter (key_hash, attempt_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
  attempt_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
  expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
WHERE counter.expires_at <= @now OR counter.attempt_count < @maximum_count
RETURNING attempt_count;

-- name: GetCounterExpiry :one
SELECT expires_at FROM rate_limit_counters WHERE key_hash = @key_hash;

-- name: DecrementCounter :exec
UPDATE rate_limit_counters SET attempt_count = attempt_count - 1 WHERE key_hash = @key_hash AND attempt_count > 0;

-- name: DeleteExpiredCounters :exec
DELETE FROM rate_limit_counters WHERE expires_at <= @now;
