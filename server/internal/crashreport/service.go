// Package crashreport stores anonymous app crash reports.
package crashreport

import (
	"context"
	"time"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/crashreport/store"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
)

const retentionPeriod = 30 * 24 * time.Hour

var (
	networkLimit = ratelimit.Limit{Name: "crash-report-network", Count: 20, Window: time.Hour}
	// The endpoint needs no session, so a total bounds the table's growth.
	totalLimit = ratelimit.Limit{Name: "crash-report-total", Count: 1000, Window: time.Hour}
)

// Service stores and lists crash reports.
type Service struct {
	*platform.Dependencies
	queries *store.Queries
}

// NewService returns a Service.
func NewService(dependencies *platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: store.New(dependencies.DB)}
}

// CreateReport stores a report. clientIP is used for the rate limit and is not stored with it.
func (s *Service) CreateReport(ctx context.Context, clientIP string, report api.CrashReport) error {
	if err := s.Limiter.ConsumeAttempt(ctx, networkLimit, ratelimit.GetNetworkKey(clientIP)); err != nil {
		return err
	}
	if err := s.Limiter.ConsumeAttempt(ctx, totalLimit, ""); err != nil {
		return err
	}
	return s.queries.CreateCrashReport(ctx, store.CreateCrashReportParams{
		ErrorType:   report.ErrorType,
		StackFrames: report.StackFrames,
		AppVersion:  report.AppVersion,
		Platform:    report.Platform,
		CreatedAt:   s.Clock.Now(),
	})
}

// ListReports returns the newest reports first.
func (s *Service) ListReports(ctx context.Context, maximumCount int) ([]store.CrashReport, error) {
	return s.queries.ListCrashReports(ctx, maximumCount)
}

// DeleteExpiredReports removes the reports that are older than 30 days.
func (s *Service) DeleteExpiredReports(ctx context.Context) error {
	return s.queries.DeleteCrashReportsBefore(ctx, s.Clock.Now().Add(-retentionPeriod))
}
