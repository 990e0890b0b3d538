package api

import (
	"context"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"tillory/server/internal/apperror"
	"tillory/server/internal/productimport"
)

func (h *Handler) ImportProducts(ctx context.Context, request ImportProductsRequestObject) (ImportProductsResponseObject, error) {
	importRequest, err := readImportRequest(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.ProductImports.ImportProducts(ctx, getPrincipal(ctx), importRequest)
	return ImportProducts200JSONResponse(result), err
}

func readImportRequest(body *multipart.Reader) (productimport.Request, error) {
	content, values, err := readUpload(body)
	request := productimport.Request{Content: content}
	if err != nil {
		return request, err
	}
	if request.StoreID, err = uuid.Parse(values.Get("storeId")); err != nil {
		return request, apperror.New(http.StatusBadRequest, "invalid_request", "storeId is not a UUID")
	}
	if values.Has("dryRun") {
		if request.IsDryRun, err = strconv.ParseBool(values.Get("dryRun")); err != nil {
			return request, apperror.New(http.StatusBadRequest, "invalid_request", "dryRun is not a boolean")
		}
	}
	if options := values.Get("options"); options != "" {
		if err := json.Unmarshal([]byte(options), &request.Options); err != nil {
			return request, apperror.Invalid("invalid_options", "options is not a ProductImportOptions object: %s", err)
		}
	}
	return request, nil
}
