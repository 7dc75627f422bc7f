package httpapi

import "context"

func (h *handlers) CreateCrashReport(ctx context.Context, request CreateCrashReportRequestObject) (CreateCrashReportResponseObject, error) {
	return CreateCrashReport204Response{}, h.CrashReports.CreateReport(ctx, getClientIP(ctx), *request.Body)
}
