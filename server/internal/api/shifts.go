package api

import "context"

func (h *Handler) ListShifts(ctx context.Context, request ListShiftsRequestObject) (ListShiftsResponseObject, error) {
	page, err := h.Shifts.ListShifts(ctx, getPrincipal(ctx), request.Params)
	return ListShifts200JSONResponse(page), err
}

func (h *Handler) GetShift(ctx context.Context, request GetShiftRequestObject) (GetShiftResponseObject, error) {
	report, err := h.Shifts.GetShift(ctx, getPrincipal(ctx), request.ID)
	return GetShift200JSONResponse(report), err
}

func (h *Handler) OpenShift(ctx context.Context, request OpenShiftRequestObject) (OpenShiftResponseObject, error) {
	return OpenShift204Response{}, h.Shifts.OpenShift(ctx, getPrincipal(ctx), request.ID, *request.Body)
}

func (h *Handler) CreateCashMovement(ctx context.Context, request CreateCashMovementRequestObject) (CreateCashMovementResponseObject, error) {
	return CreateCashMovement204Response{}, h.Shifts.CreateCashMovement(ctx, getPrincipal(ctx), request.ID, *request.Body)
}

func (h *Handler) CloseShift(ctx context.Context, request CloseShiftRequestObject) (CloseShiftResponseObject, error) {
	return CloseShift204Response{}, h.Shifts.CloseShift(ctx, getPrincipal(ctx), request.ID, *request.Body)
}
