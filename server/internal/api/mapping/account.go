package mapping

import (
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/account"
	"terang/server/internal/api/openapi"
)

// MapUser returns the API's form of user.
func MapUser(user account.User) openapi.User {
	item := openapi.User{
		ID:                        user.ID,
		Email:                     convertZeroToNil(user.Email),
		SexAtBirth:                openapi.SexAtBirth(user.SexAtBirth),
		HeightCm:                  user.HeightCm,
		AppLock:                   user.AppLock,
		AcceptedDisclaimerVersion: convertZeroToNil(user.AcceptedDisclaimerVersion),
		DisclaimerAcceptedAt:      user.DisclaimerAcceptedAt,
		CreatedAt:                 user.CreatedAt,
	}
	if user.BirthDate != nil {
		item.Dob = &types.Date{Time: *user.BirthDate}
	}
	return item
}
