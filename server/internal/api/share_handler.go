package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/share"
)

// ShareHandler serves a member's links.
type ShareHandler struct{ Shares *share.Service }

// ListShares handles GET /shares.
func (h ShareHandler) ListShares(ctx context.Context, _ openapi.ListSharesRequestObject) (openapi.ListSharesResponseObject, error) {
	shares, err := h.Shares.ListShares(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListShares200JSONResponse{Items: mapping.MapItems(shares, mapping.MapShare)}, nil
}

// CreateShare handles POST /shares.
func (h ShareHandler) CreateShare(ctx context.Context, request openapi.CreateShareRequestObject) (openapi.CreateShareResponseObject, error) {
	body := request.Body
	created, err := h.Shares.CreateShare(ctx, getUser(ctx), share.Creation{
		RequestID:         body.RequestID,
		ReportIDs:         body.ReportIds,
		ExpiresInDays:     int(body.ExpiresInDays),
		IncludesOriginals: body.IncludeOriginals != nil && *body.IncludeOriginals,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateShare201JSONResponse(mapping.MapShare(created)), nil
}

// RevokeShare handles DELETE /shares/{id}.
func (h ShareHandler) RevokeShare(ctx context.Context, request openapi.RevokeShareRequestObject) (openapi.RevokeShareResponseObject, error) {
	if err := h.Shares.RevokeShare(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return openapi.RevokeShare204Response{}, nil
}
