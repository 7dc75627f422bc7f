package httpapi

import (
	"context"
)

func (h *handlers) ListMemberships(ctx context.Context, _ ListMembershipsRequestObject) (ListMembershipsResponseObject, error) {
	memberships, err := h.Workspaces.ListMemberships(ctx, getActor(ctx).UserID)
	return ListMemberships200JSONResponse{Items: memberships}, err
}

func (h *handlers) ListMembers(ctx context.Context, _ ListMembersRequestObject) (ListMembersResponseObject, error) {
	members, err := h.Workspaces.ListMembers(ctx, getActor(ctx).WorkspaceID)
	return ListMembers200JSONResponse{Items: members}, err
}

func (h *handlers) ListGroups(ctx context.Context, _ ListGroupsRequestObject) (ListGroupsResponseObject, error) {
	groups, err := h.Workspaces.ListGroups(ctx, getActor(ctx).WorkspaceID)
	return ListGroups200JSONResponse{Items: groups}, err
}

func (h *handlers) ListMacros(ctx context.Context, _ ListMacrosRequestObject) (ListMacrosResponseObject, error) {
	macros, err := h.Workspaces.ListMacros(ctx, getActor(ctx).WorkspaceID)
	return ListMacros200JSONResponse{Items: macros}, err
}
