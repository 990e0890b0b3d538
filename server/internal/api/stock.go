package api

import "context"

func (h *Handler) ListStock(ctx context.Context, request ListStockRequestObject) (ListStockResponseObject, error) {
	page, err := h.Stock.ListChanges(ctx, getPrincipal(ctx), request.Params)
	return ListStock200JSONResponse(page), err
}

func (h *Handler) ListStockMovements(ctx context.Context, request ListStockMovementsRequestObject) (ListStockMovementsResponseObject, error) {
	page, err := h.Stock.ListMovements(ctx, getPrincipal(ctx), request.Params)
	return ListStockMovements200JSONResponse(page), err
}

func (h *Handler) AdjustStock(ctx context.Context, request AdjustStockRequestObject) (AdjustStockResponseObject, error) {
	return AdjustStock204Response{}, h.Stock.AdjustStock(ctx, getPrincipal(ctx), *request.Body)
}

func (h *Handler) TransferStock(ctx context.Context, request TransferStockRequestObject) (TransferStockResponseObject, error) {
	return TransferStock204Response{}, h.Stock.TransferStock(ctx, getPrincipal(ctx), *request.Body)
}
