package api

import "context"

func (h *Handler) CreateSale(ctx context.Context, request CreateSaleRequestObject) (CreateSaleResponseObject, error) {
	stored, isCreated, err := h.Sales.CreateSale(ctx, getPrincipal(ctx), *request.Body)
	if isCreated {
		return CreateSale201JSONResponse(stored), err
	}
	return CreateSale200JSONResponse(stored), err
}
