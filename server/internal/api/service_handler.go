package api

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"terang/server/internal/account"
	"terang/server/internal/api/openapi"
	"terang/server/internal/auth"
	"terang/server/internal/storage"
)

const readinessTimeout = 3 * time.Second

// ServiceHandler serves the health checks and the public settings.
type ServiceHandler struct {
	DB                    *gorm.DB
	Store                 *storage.Store
	DataProtectionContact string
	IdentityProviders     []auth.Provider
}

// GetLiveness handles GET /healthz.
func (ServiceHandler) GetLiveness(context.Context, openapi.GetLivenessRequestObject) (openapi.GetLivenessResponseObject, error) {
	return openapi.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness handles GET /readyz.
func (h ServiceHandler) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := errors.Join(h.DB.WithContext(ctx).Exec("SELECT 1").Error, h.Store.CheckAccess(ctx)); err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}

// GetConfig handles GET /config.
func (h ServiceHandler) GetConfig(context.Context, openapi.GetConfigRequestObject) (openapi.GetConfigResponseObject, error) {
	providers := make([]openapi.IdentityProvider, len(h.IdentityProviders))
	for index, provider := range h.IdentityProviders {
		providers[index] = openapi.IdentityProvider(provider)
	}
	return openapi.GetConfig200JSONResponse{
		DataProtectionContact: h.DataProtectionContact,
		DisclaimerVersion:     account.DisclaimerVersion,
		IdentityProviders:     providers,
	}, nil
}
