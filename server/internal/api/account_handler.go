package api

import (
	"context"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/account"
	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/deletion"
)

// AccountHandler serves the signed-in user's account.
type AccountHandler struct {
	Accounts *account.Service
	Deletion *deletion.Service
}

// GetAccount handles GET /account.
func (AccountHandler) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	return openapi.GetAccount200JSONResponse(mapping.MapUser(getUser(ctx))), nil
}

// UpdateAccount handles PATCH /account.
func (h AccountHandler) UpdateAccount(ctx context.Context, request openapi.UpdateAccountRequestObject) (openapi.UpdateAccountResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getUser(ctx).ID, account.Update{
		BirthDate:                 unwrapNullableDate(request.Body.Dob),
		SexAtBirth:                (*account.Sex)(request.Body.SexAtBirth),
		HeightCm:                  request.Body.HeightCm,
		AppLock:                   request.Body.AppLock,
		AcceptedDisclaimerVersion: request.Body.AcceptedDisclaimerVersion,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateAccount200JSONResponse(mapping.MapUser(user)), nil
}

// DeleteAccount handles DELETE /account.
func (h AccountHandler) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	if err := h.Deletion.DeleteAccount(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return openapi.DeleteAccount204Response{}, nil
}

func unwrapNullableDate(field nullable.Nullable[types.Date]) nullable.Nullable[time.Time] {
	switch {
	case !field.IsSpecified():
		return nil
	case field.IsNull():
		return nullable.NewNullNullable[time.Time]()
	default:
		return nullable.NewNullableWithValue(field.MustGet().Time)
	}
}
