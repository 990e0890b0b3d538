package api

import "context"

func (h *Handler) UpdateOrganization(ctx context.Context, request UpdateOrganizationRequestObject) (UpdateOrganizationResponseObject, error) {
	organization, err := h.Accounts.UpdateOrganization(ctx, getPrincipal(ctx), *request.Body)
	return UpdateOrganization200JSONResponse(organization), err
}

func (h *Handler) SaveStore(ctx context.Context, request SaveStoreRequestObject) (SaveStoreResponseObject, error) {
	saved, err := h.Stores.SaveStore(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return SaveStore200JSONResponse(saved), err
}

func (h *Handler) ReplaceStoreCode(ctx context.Context, request ReplaceStoreCodeRequestObject) (ReplaceStoreCodeResponseObject, error) {
	saved, err := h.Stores.ReplaceStoreCode(ctx, getPrincipal(ctx), request.ID)
	return ReplaceStoreCode200JSONResponse(saved), err
}
