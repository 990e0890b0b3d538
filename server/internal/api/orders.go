package api

import "context"

func (h *Handler) ListOrders(ctx context.Context, request ListOrdersRequestObject) (ListOrdersResponseObject, error) {
	page, err := h.Orders.ListOrders(ctx, getPrincipal(ctx), request.Params)
	return ListOrders200JSONResponse(page), err
}

func (h *Handler) CreateOrder(ctx context.Context, request CreateOrderRequestObject) (CreateOrderResponseObject, error) {
	stored, isCreated, err := h.Orders.CreateOrder(ctx, getPrincipal(ctx), *request.Body)
	if isCreated {
		return CreateOrder201JSONResponse(stored), err
	}
	return CreateOrder200JSONResponse(stored), err
}

func (h *Handler) GetOrderSummary(ctx context.Context, _ GetOrderSummaryRequestObject) (GetOrderSummaryResponseObject, error) {
	summary, err := h.Orders.GetOrderSummary(ctx, getPrincipal(ctx))
	return GetOrderSummary200JSONResponse(summary), err
}

func (h *Handler) GetOrder(ctx context.Context, request GetOrderRequestObject) (GetOrderResponseObject, error) {
	stored, err := h.Orders.GetOrder(ctx, getPrincipal(ctx), request.ID)
	return GetOrder200JSONResponse(stored), err
}

func (h *Handler) UpdateOrder(ctx context.Context, request UpdateOrderRequestObject) (UpdateOrderResponseObject, error) {
	stored, err := h.Orders.UpdateOrder(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdateOrder200JSONResponse(stored), err
}

func (h *Handler) ChangeOrderStatus(ctx context.Context, request ChangeOrderStatusRequestObject) (ChangeOrderStatusResponseObject, error) {
	stored, err := h.Orders.ChangeOrderStatus(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return ChangeOrderStatus200JSONResponse(stored), err
}
