package api

import "context"

func (h *Handler) ListStockCounts(ctx context.Context, request ListStockCountsRequestObject) (ListStockCountsResponseObject, error) {
	page, err := h.StockCounts.ListCounts(ctx, getPrincipal(ctx), request.Params)
	return ListStockCounts200JSONResponse(page), err
}

func (h *Handler) GetStockCount(ctx context.Context, request GetStockCountRequestObject) (GetStockCountResponseObject, error) {
	stored, err := h.StockCounts.GetCount(ctx, getPrincipal(ctx), request.ID)
	return GetStockCount200JSONResponse(stored), err
}

func (h *Handler) ApplyStockCountOperations(ctx context.Context, request ApplyStockCountOperationsRequestObject) (ApplyStockCountOperationsResponseObject, error) {
	edited, err := h.StockCounts.ApplyOperations(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return ApplyStockCountOperations200JSONResponse(edited), err
}

func (h *Handler) PostStockCount(ctx context.Context, request PostStockCountRequestObject) (PostStockCountResponseObject, error) {
	posted, err := h.StockCounts.PostCount(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return PostStockCount200JSONResponse(posted), err
}
