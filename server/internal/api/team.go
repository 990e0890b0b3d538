package api

import "context"

func (h *Handler) ListMemberships(ctx context.Context, _ ListMembershipsRequestObject) (ListMembershipsResponseObject, error) {
	list, err := h.Team.ListMemberships(ctx, getPrincipal(ctx))
	return ListMemberships200JSONResponse(list), err
}

func (h *Handler) CreateMembership(ctx context.Context, request CreateMembershipRequestObject) (CreateMembershipResponseObject, error) {
	created, err := h.Team.CreateMembership(ctx, getPrincipal(ctx), *request.Body)
	return CreateMembership201JSONResponse(created), err
}

func (h *Handler) UpdateMembership(ctx context.Context, request UpdateMembershipRequestObject) (UpdateMembershipResponseObject, error) {
	updated, err := h.Team.UpdateMembership(ctx, getPrincipal(ctx), request.ID, *request.Body)
	return UpdateMembership200JSONResponse(updated), err
}

func (h *Handler) TransferOwnership(ctx context.Context, request TransferOwnershipRequestObject) (TransferOwnershipResponseObject, error) {
	me, err := h.Accounts.TransferOwnership(ctx, getPrincipal(ctx), request.Body.MembershipID)
	return TransferOwnership200JSONResponse(me), err
}

func (h *Handler) ListDevices(ctx context.Context, _ ListDevicesRequestObject) (ListDevicesResponseObject, error) {
	list, err := h.Team.ListDevices(ctx, getPrincipal(ctx))
	return ListDevices200JSONResponse(list), err
}

func (h *Handler) ReportDeviceStatus(ctx context.Context, request ReportDeviceStatusRequestObject) (ReportDeviceStatusResponseObject, error) {
	return ReportDeviceStatus204Response{}, h.Team.ReportDeviceStatus(ctx, getPrincipal(ctx), request.ID, *request.Body)
}
