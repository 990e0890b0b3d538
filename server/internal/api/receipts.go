package api

import "context"

func (h *Handler) GetReorderList(ctx context.Context, request GetReorderListRequestObject) (GetReorderListResponseObject, error) {
	list, err := h.Receipts.GetReorderList(ctx, getPrincipal(ctx), request.Params.StoreID)
	return GetReorderList200JSONResponse(list), err
}
