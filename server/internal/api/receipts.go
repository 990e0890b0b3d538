package api

import "context"

func (h *Handler) GetReorderList(ctx context.Context, request GetReorderListRequestObject) (GetReorderListResponseObject, error) {
	list, err := h.Receipts.GetReorderList(ctx, getPrincipal(ctx), request.Params.StoreID)
	return GetReorderList200JSONResponse(list), err
}

func (h *Handler) ListReceipts(ctx context.Context, request ListReceiptsRequestObject) (ListReceiptsResponseObject, error) {
	page, err := h.Receipts.ListReceipts(ctx, getPrincipal(ctx), request.Params)
	return ListReceipts200JSONResponse(page), err
}

func (h *Handler) GetReceipt(ctx context.Context, request GetReceiptRequestObject) (GetReceiptResponseObject, error) {
	stored, err := h.Receipts.GetReceipt(ctx, getPrincipal(ctx), request.ID)
	return GetReceipt200JSONResponse(stored), err
}

func (h *Handler) ApplyReceiptOperations(ctx context.Context, request ApplyReceiptOperationsRequestObject) (ApplyReceiptOperationsResponseObject, error) {
	edited, err := h.Receipts.ApplyOperations(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return ApplyReceiptOperations200JSONResponse(edited), err
}

func (h *Handler) PostReceipt(ctx context.Context, request PostReceiptRequestObject) (PostReceiptResponseObject, error) {
	posted, err := h.Receipts.PostReceipt(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return PostReceipt200JSONResponse(posted), err
}

func (h *Handler) ReverseReceipt(ctx context.Context, request ReverseReceiptRequestObject) (ReverseReceiptResponseObject, error) {
	replacement, err := h.Receipts.ReverseReceipt(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return ReverseReceipt200JSONResponse(replacement), err
}

func (h *Handler) ListSuppliers(ctx context.Context, _ ListSuppliersRequestObject) (ListSuppliersResponseObject, error) {
	list, err := h.Receipts.ListSuppliers(ctx, getPrincipal(ctx))
	return ListSuppliers200JSONResponse(list), err
}
