-- name: CreateCrashReport :exec
INSERT INTO crash_reports (error_type, stack_frames, app_version, platform, created_at)
VALUES (@error_type, @stack_frames, @app_version, @platform, @created_at);

-- name: ListCrashReports :many
SELECT * FROM crash_reports ORDER BY id DESC LIMIT sqlc.arg(maximum_count)::integer;

-- name: DeleteCrashReportsBefore :exec
DELETE FROM crash_reports WHERE created_at < @cutoff;
