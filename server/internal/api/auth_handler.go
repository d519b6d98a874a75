package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/auth"
)

// AuthHandler serves sign-in and sign-out.
type AuthHandler struct {
	Auth *auth.Service
}

// RequestEmailCode handles POST /auth/email/request.
func (h AuthHandler) RequestEmailCode(ctx context.Context, request openapi.RequestEmailCodeRequestObject) (openapi.RequestEmailCodeResponseObject, error) {
	if err := h.Auth.RequestEmailCode(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return openapi.RequestEmailCode200JSONResponse{ResendAfterSeconds: int(auth.ResendDelay.Seconds())}, nil
}

// VerifyEmailCode handles POST /auth/email/verify.
func (h AuthHandler) VerifyEmailCode(ctx context.Context, request openapi.VerifyEmailCodeRequestObject) (openapi.VerifyEmailCodeResponseObject, error) {
	session, err := h.Auth.VerifyEmailCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return openapi.VerifyEmailCode200JSONResponse(mapSession(session)), nil
}

// SignInWithApple handles POST /auth/apple.
func (h AuthHandler) SignInWithApple(ctx context.Context, request openapi.SignInWithAppleRequestObject) (openapi.SignInWithAppleResponseObject, error) {
	session, err := h.Auth.SignInWithIDToken(ctx, auth.ProviderApple, request.Body.IDToken, request.Body.Nonce)
	if err != nil {
		return nil, err
	}
	return openapi.SignInWithApple200JSONResponse(mapSession(session)), nil
}

// SignInWithGoogle handles POST /auth/google.
func (h AuthHandler) SignInWithGoogle(ctx context.Context, request openapi.SignInWithGoogleRequestObject) (openapi.SignInWithGoogleResponseObject, error) {
	session, err := h.Auth.SignInWithIDToken(ctx, auth.ProviderGoogle, request.Body.IDToken, request.Body.Nonce)
	if err != nil {
		return nil, err
	}
	return openapi.SignInWithGoogle200JSONResponse(mapSession(session)), nil
}

// SignOut handles POST /auth/signout.
func (h AuthHandler) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	if err := h.Auth.RevokeSession(ctx, getSession(ctx).ID); err != nil {
		return nil, err
	}
	return openapi.SignOut204Response{}, nil
}

func mapSession(session auth.Session) openapi.Session {
	return openapi.Session{Token: session.Token, User: mapping.MapUser(session.User)}
}
