package api

import "context"

func (h *Handler) ListProducts(ctx context.Context, request ListProductsRequestObject) (ListProductsResponseObject, error) {
	page, err := h.Products.ListChanges(ctx, getPrincipal(ctx), request.Params.Cursor)
	return ListProducts200JSONResponse(page), err
}

func (h *Handler) SaveProduct(ctx context.Context, request SaveProductRequestObject) (SaveProductResponseObject, error) {
	saved, err := h.Products.SaveProduct(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return SaveProduct200JSONResponse(saved), err
}

func (h *Handler) DeleteProduct(ctx context.Context, request DeleteProductRequestObject) (DeleteProductResponseObject, error) {
	return DeleteProduct204Response{}, h.Products.DeleteProduct(ctx, getPrincipal(ctx), request.ID)
}
