package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func sendCrashReport(server *testserver.Server, stackFrame string) testserver.Response {
	report := api.CrashReport{ErrorType: "TypeError", StackFrames: []string{stackFrame}, AppVersion: "1.0.0", Platform: "ios"}
	return server.NewClient("", uuid.Nil).Post("/crash-reports", report)
}

func TestCrashReportIsListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	sendCrashReport(server, "TicketRow (index.bundle:1:2)").RequireStatus(http.StatusNoContent)

	assert.Contains(t, requireOutput(t, server, "crash-report", "list"), "TicketRow (index.bundle:1:2)")
}

func TestCrashReportListEscapesControlCharacters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	sendCrashReport(server, "\x1b[2J").RequireStatus(http.StatusNoContent)

	assert.NotContains(t, requireOutput(t, server, "crash-report", "list"), "\x1b")
}

func TestCrashReportRefusesOtherFields(t *testing.T) {
	t.Parallel()
	report := map[string]any{"errorType": "Error", "stackFrames": []string{}, "appVersion": "1.0.0", "platform": "ios", "message": "private"}

	response := testserver.Start(t).NewClient("", uuid.Nil).Post("/crash-reports", report)

	response.RequireError(http.StatusBadRequest, "validation_failed")
}

func TestCrashReportsAreLimitedToTwentyAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 20 {
		sendCrashReport(server, "frame").RequireStatus(http.StatusNoContent)
	}

	sendCrashReport(server, "frame").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCrashReportIsPrunedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sendCrashReport(server, "frame").RequireStatus(http.StatusNoContent)
	server.FakeClock.Advance(31 * 24 * time.Hour)

	require.NoError(t, server.CrashReports.DeleteExpiredReports(t.Context()))

	assert.Equal(t, "Reports shown: 0", requireOutput(t, server, "crash-report", "list"))
}
