package api

import (
	"context"

	"tillory/server/internal/analytics"
)

func (h *Handler) GetDashboard(ctx context.Context, request GetDashboardRequestObject) (GetDashboardResponseObject, error) {
	dashboard, err := h.Analytics.GetDashboard(ctx, getPrincipal(ctx), request.Params.StoreID)
	return GetDashboard200JSONResponse(dashboard), err
}

func (h *Handler) GetAnalytics(ctx context.Context, request GetAnalyticsRequestObject) (GetAnalyticsResponseObject, error) {
	report, err := h.Analytics.GetAnalytics(ctx, getPrincipal(ctx), analytics.Filter(request.Params))
	return GetAnalytics200JSONResponse(report), err
}

func (h *Handler) GetProductReport(ctx context.Context, request GetProductReportRequestObject) (GetProductReportResponseObject, error) {
	report, err := h.Analytics.GetProductReport(ctx, getPrincipal(ctx), request.ID, analytics.Filter(request.Params))
	return GetProductReport200JSONResponse(report), err
}
