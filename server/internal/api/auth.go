package api

import "context"

func (h *Handler) SendCode(ctx context.Context, request SendCodeRequestObject) (SendCodeResponseObject, error) {
	return SendCode204Response{}, h.Auth.SendCode(ctx, request.Body.Phone, getClientAddress(ctx))
}

func (h *Handler) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	token, err := h.Auth.VerifyCode(ctx, *request.Body)
	return VerifyCode200JSONResponse(token), err
}

func (h *Handler) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.SignOut(ctx, getPrincipal(ctx))
}

func (h *Handler) SignInCashier(ctx context.Context, request SignInCashierRequestObject) (SignInCashierResponseObject, error) {
	tokens, err := h.Auth.SignInCashier(ctx, *request.Body)
	return SignInCashier200JSONResponse(tokens), err
}
