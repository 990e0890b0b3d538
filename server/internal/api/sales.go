package api

import "context"

func (h *Handler) CreateSale(ctx context.Context, request CreateSaleRequestObject) (CreateSaleResponseObject, error) {
	stored, isCreated, err := h.Sales.CreateSale(ctx, getPrincipal(ctx), *request.Body)
	if isCreated {
		return CreateSale201JSONResponse(stored), err
	}
	return CreateSale200JSONResponse(stored), err
}

func (h *Handler) ListSales(ctx context.Context, request ListSalesRequestObject) (ListSalesResponseObject, error) {
	page, err := h.Sales.ListSales(ctx, getPrincipal(ctx), request.Params)
	return ListSales200JSONResponse(page), err
}

func (h *Handler) FindSales(ctx context.Context, request FindSalesRequestObject) (FindSalesResponseObject, error) {
	page, err := h.Sales.FindSales(ctx, getPrincipal(ctx), request.Params)
	return FindSales200JSONResponse(page), err
}

func (h *Handler) GetSale(ctx context.Context, request GetSaleRequestObject) (GetSaleResponseObject, error) {
	detail, err := h.Sales.GetSale(ctx, getPrincipal(ctx), request.ID)
	return GetSale200JSONResponse(detail), err
}

func (h *Handler) CreateRefund(ctx context.Context, request CreateRefundRequestObject) (CreateRefundResponseObject, error) {
	stored, isCreated, err := h.Sales.CreateRefund(ctx, getPrincipal(ctx), request.ID, *request.Body)
	if isCreated {
		return CreateRefund201JSONResponse(stored), err
	}
	return CreateRefund200JSONResponse(stored), err
}

func (h *Handler) RecordDiscardedSale(ctx context.Context, request RecordDiscardedSaleRequestObject) (RecordDiscardedSaleResponseObject, error) {
	return RecordDiscardedSale204Response{}, h.Sales.RecordDiscardedSale(ctx, getPrincipal(ctx), *request.Body)
}

func (h *Handler) ListUnknownBarcodes(ctx context.Context, _ ListUnknownBarcodesRequestObject) (ListUnknownBarcodesResponseObject, error) {
	list, err := h.Sales.ListUnknownBarcodes(ctx, getPrincipal(ctx))
	return ListUnknownBarcodes200JSONResponse(list), err
}

func (h *Handler) ListPopularProducts(ctx context.Context, request ListPopularProductsRequestObject) (ListPopularProductsResponseObject, error) {
	list, err := h.Sales.ListPopularProducts(ctx, getPrincipal(ctx), request.Params.StoreID)
	return ListPopularProducts200JSONResponse(list), err
}
