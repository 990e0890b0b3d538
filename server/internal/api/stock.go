package api

import "context"

func (h *Handler) ListStock(ctx context.Context, request ListStockRequestObject) (ListStockResponseObject, error) {
	page, err := h.Stock.ListChanges(ctx, getPrincipal(ctx), request.Params)
	return ListStock200JSONResponse(page), err
}
