package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/family"
	"terang/server/internal/optional"
)

// FamilyHandler serves the family history.
type FamilyHandler struct {
	Family     *family.Service
	Conditions *family.ConditionTable
}

// ListFamilyMembers handles GET /family.
func (h FamilyHandler) ListFamilyMembers(ctx context.Context, _ openapi.ListFamilyMembersRequestObject) (openapi.ListFamilyMembersResponseObject, error) {
	relatives, err := h.Family.ListRelatives(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListFamilyMembers200JSONResponse{Items: mapping.MapItems(relatives, mapping.MapRelative)}, nil
}

// CreateFamilyMember handles POST /family.
func (h FamilyHandler) CreateFamilyMember(ctx context.Context, request openapi.CreateFamilyMemberRequestObject) (openapi.CreateFamilyMemberResponseObject, error) {
	body := request.Body
	relative, err := h.Family.CreateRelative(ctx, getUser(ctx).ID, body.RequestID, family.Details{
		Relation: family.Relation(body.Relation), Condition: body.Condition, OnsetAge: body.OnsetAge,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateFamilyMember201JSONResponse(mapping.MapRelative(relative)), nil
}

// UpdateFamilyMember handles PATCH /family/{id}.
func (h FamilyHandler) UpdateFamilyMember(ctx context.Context, request openapi.UpdateFamilyMemberRequestObject) (openapi.UpdateFamilyMemberResponseObject, error) {
	body := request.Body
	relative, err := h.Family.UpdateRelative(ctx, getUser(ctx).ID, request.ID, func(details *family.Details) {
		if body.Relation != nil {
			details.Relation = family.Relation(*body.Relation)
		}
		if body.Condition != nil {
			details.Condition = *body.Condition
		}
		details.OnsetAge = optional.ResolveField(body.OnsetAge, details.OnsetAge)
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateFamilyMember200JSONResponse(mapping.MapRelative(relative)), nil
}

// DeleteFamilyMember handles DELETE /family/{id}.
func (h FamilyHandler) DeleteFamilyMember(ctx context.Context, request openapi.DeleteFamilyMemberRequestObject) (openapi.DeleteFamilyMemberResponseObject, error) {
	if err := h.Family.DeleteRelative(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteFamilyMember204Response{}, nil
}

// ListFamilyConditions handles GET /family/conditions.
func (h FamilyHandler) ListFamilyConditions(context.Context, openapi.ListFamilyConditionsRequestObject) (openapi.ListFamilyConditionsResponseObject, error) {
	return openapi.ListFamilyConditions200JSONResponse{Items: mapping.MapItems(h.Conditions.ListConditions(), mapping.MapCondition)}, nil
}
