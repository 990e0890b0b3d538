package api

import (
	"context"

	"tillory/server/internal/analytics"
)

func (h *Handler) GetExport(ctx context.Context, request GetExportRequestObject) (GetExportResponseObject, error) {
	export, err := h.Exports.GetExport(ctx, getPrincipal(ctx), request.DataSet, analytics.Filter(request.Params))
	return GetExport200JSONResponse(export), err
}

// The response closes the file once it is sent.
func (h *Handler) DownloadExport(ctx context.Context, request DownloadExportRequestObject) (DownloadExportResponseObject, error) {
	file, err := h.Exports.CreateFile(ctx, getPrincipal(ctx), request.DataSet, analytics.Filter(request.Params))
	if err != nil {
		return nil, err
	}
	return DownloadExport200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: file, ContentLength: file.Size}, nil
}
