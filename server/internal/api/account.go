package api

import "context"

func (h *Handler) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	me, err := h.Accounts.GetMe(ctx, getPrincipal(ctx))
	return GetMe200JSONResponse(me), err
}

func (h *Handler) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	me, err := h.Accounts.UpdateUser(ctx, getPrincipal(ctx), *request.Body)
	return UpdateUser200JSONResponse(me), err
}

func (h *Handler) CreateConnectionRequest(ctx context.Context, request CreateConnectionRequestRequestObject) (CreateConnectionRequestResponseObject, error) {
	created, err := h.Accounts.CreateConnectionRequest(ctx, getPrincipal(ctx), *request.Body)
	return CreateConnectionRequest201JSONResponse(created), err
}

func (h *Handler) SelectMembership(ctx context.Context, request SelectMembershipRequestObject) (SelectMembershipResponseObject, error) {
	me, err := h.Accounts.SelectMembership(ctx, getPrincipal(ctx), request.Body.MembershipID)
	return SelectMembership200JSONResponse(me), err
}

func (h *Handler) RespondToInvitation(ctx context.Context, request RespondToInvitationRequestObject) (RespondToInvitationResponseObject, error) {
	me, err := h.Accounts.RespondToInvitation(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return RespondToInvitation200JSONResponse(me), err
}

func (h *Handler) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx), *request.Body)
}
