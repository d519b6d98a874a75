// Package demo seeds a fictional member with five years of reports, a family history and wearable metrics.
package demo

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"terang/server/dev/identityprovider"
	"terang/server/internal/account"
	"terang/server/internal/app"
	"terang/server/internal/auth"
	"terang/server/internal/calendar"
	"terang/server/internal/family"
	"terang/server/internal/report"
)

// Email is the demo member's address.
const Email = "demo@terang.example"

const (
	ageYears = 46
	heightCm = 172
)

// SeedMember creates the demo member, unless a previous call has. The reports are extracted once the
// server's workers run. An interrupted call can be repeated.
func SeedMember(ctx context.Context, server *app.App, issuer *identityprovider.Server) error {
	session, err := signIn(ctx, server, issuer)
	if err != nil {
		return fmt.Errorf("sign in demo member: %w", err)
	}
	if session.User.AcceptedDisclaimerVersion == 0 {
		err = storeRecords(ctx, server, session.User)
	}
	return errors.Join(err, server.Auth.RevokeSession(ctx, session.ID))
}

// signIn uses an ID token because an email code would be printed, and would delay the member's own.
func signIn(ctx context.Context, server *app.App, issuer *identityprovider.Server) (auth.Session, error) {
	nonce := rand.Text()
	token, err := issuer.SignToken(issuer.BuildClaims(identityprovider.TokenRequest{
		Provider: auth.ProviderApple, Subject: "demo", Email: Email, Nonce: fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))),
	}))
	if err != nil {
		return auth.Session{}, err
	}
	return server.Auth.SignInWithIDToken(ctx, auth.ProviderApple, token, nonce)
}

func storeRecords(ctx context.Context, server *app.App, user account.User) error {
	today := calendar.ConvertToDate(server.Clock.Now())
	birthDate := calendar.NewDate(today.Year()-ageYears, time.March, 21)
	documents, err := buildDocuments(today, birthDate)
	if err != nil {
		return err
	}
	for index, document := range documents {
		if err := uploadDocument(ctx, server, user, index, document); err != nil {
			return fmt.Errorf("upload demo report %d: %w", index, err)
		}
	}
	parent := family.Details{Relation: family.RelationParent, Condition: "Type 2 diabetes", OnsetAge: new(54)}
	if _, err := server.Family.CreateRelative(ctx, user.ID, &uuid.UUID{}, parent); err != nil {
		return err
	}
	if _, err := server.Wearables.SyncSamples(ctx, user.ID, generateSamples(today)); err != nil {
		return err
	}
	// The accepted disclaimer marks the seed as complete, so it is stored last.
	_, err = server.Accounts.UpdateUser(ctx, user.ID, account.Update{
		BirthDate:                 nullable.NewNullableWithValue(birthDate),
		SexAtBirth:                new(account.SexMale),
		HeightCm:                  nullable.NewNullableWithValue[float64](heightCm),
		AcceptedDisclaimerVersion: new(account.DisclaimerVersion),
	})
	return err
}

// uploadDocument leaves the date to extraction.
func uploadDocument(ctx context.Context, server *app.App, user account.User, index int, document reportDocument) error {
	draft, err := server.Reports.CreateDraft(ctx, user, report.Creation{
		RequestID: &uuid.UUID{byte(index + 1)}, Type: document.reportType, Title: document.title, FileCount: 1,
	})
	if err != nil || draft.Status != report.StatusUploading {
		return err
	}
	_, err = server.Reports.StoreFile(ctx, user, draft.ID, report.Upload{Data: document.pdf})
	return err
}
