package api

import (
	"bytes"
	"context"
)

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

func (h *Handler) UpdateProducts(ctx context.Context, request UpdateProductsRequestObject) (UpdateProductsResponseObject, error) {
	list, err := h.Products.UpdateProducts(ctx, getPrincipal(ctx), *request.Body)
	return UpdateProducts200JSONResponse(list), err
}

func (h *Handler) AssignInternalBarcodes(ctx context.Context, request AssignInternalBarcodesRequestObject) (AssignInternalBarcodesResponseObject, error) {
	list, err := h.Products.AssignInternalBarcodes(ctx, getPrincipal(ctx), *request.Body)
	return AssignInternalBarcodes200JSONResponse(list), err
}

func (h *Handler) SaveProductPhoto(ctx context.Context, request SaveProductPhotoRequestObject) (SaveProductPhotoResponseObject, error) {
	content, _, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	saved, err := h.Products.SavePhoto(ctx, getPrincipal(ctx), request.ID, content)
	return SaveProductPhoto200JSONResponse(saved), err
}

func (h *Handler) DeleteProductPhoto(ctx context.Context, request DeleteProductPhotoRequestObject) (DeleteProductPhotoResponseObject, error) {
	saved, err := h.Products.DeletePhoto(ctx, getPrincipal(ctx), request.ID)
	return DeleteProductPhoto200JSONResponse(saved), err
}

func (h *Handler) GetProductPhoto(ctx context.Context, request GetProductPhotoRequestObject) (GetProductPhotoResponseObject, error) {
	content, err := h.Products.ReadPhoto(getPrincipal(ctx), request.ID)
	return GetProductPhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
