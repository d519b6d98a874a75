package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/internal/calendar"
	"terang/server/test/testserver"
)

func TestGetAccountOfNewMemberHasNoPersonalDetails(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")

	assert.Equal(t, openapi.User{
		ID:         member.User.ID,
		Email:      new("member@example.com"),
		SexAtBirth: openapi.SexAtBirthUnspecified,
		CreatedAt:  testserver.StartTime,
	}, testserver.Get[openapi.User](t, member, "/account"))
}

func TestUpdateAccountStoresEveryField(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")

	testserver.Patch[openapi.User](t, member, "/account", testserver.Object{
		"dob": "1980-02-29", "sexAtBirth": "female", "heightCm": 162.5, "appLock": true, "acceptedDisclaimerVersion": 1,
	})

	expected := member.User
	expected.Dob = &types.Date{Time: calendar.NewDate(1980, time.February, 29)}
	expected.SexAtBirth = openapi.SexAtBirthFemale
	expected.HeightCm = new(162.5)
	expected.AppLock = true
	expected.AcceptedDisclaimerVersion = new(1)
	expected.DisclaimerAcceptedAt = &testserver.StartTime
	assert.Equal(t, expected, testserver.Get[openapi.User](t, member, "/account"))
}

func TestUpdateAccountKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")
	expected := testserver.Patch[openapi.User](t, member, "/account",
		testserver.Object{"dob": "1980-02-29", "sexAtBirth": "male", "heightCm": 170, "appLock": true})

	assert.Equal(t, expected, testserver.Patch[openapi.User](t, member, "/account", testserver.Object{}))
}

func TestUpdateAccountClearsNullFields(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")
	testserver.Patch[openapi.User](t, member, "/account", testserver.Object{"dob": "1980-02-29", "heightCm": 170})

	user := testserver.Patch[openapi.User](t, member, "/account", testserver.Object{"dob": nil, "heightCm": nil})

	assert.Equal(t, member.User, user)
}

func TestUpdateAccountKeepsTimeOfFirstConsent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignIn(t, "member@example.com")
	consent := testserver.Object{"acceptedDisclaimerVersion": 1}
	testserver.Patch[openapi.User](t, member, "/account", consent)
	server.Clock.Advance(time.Hour)

	user := testserver.Patch[openapi.User](t, member, "/account", consent)

	assert.Equal(t, &testserver.StartTime, user.DisclaimerAcceptedAt)
}

func TestUpdateAccountLeavesOtherMembersUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, other := server.SignIn(t, "member@example.com"), server.SignIn(t, "other@example.com")

	testserver.Patch[openapi.User](t, member, "/account", testserver.Object{"heightCm": 170})

	assert.Equal(t, other.User, testserver.Get[openapi.User](t, other, "/account"))
}

func TestUpdateAccountRejectsInvalidFields(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")
	for name, testCase := range map[string]struct {
		body           testserver.Object
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		"birth tomorrow":    {testserver.Object{"dob": "2027-01-16"}, http.StatusUnprocessableEntity, "invalid_date"},
		"birth before 1900": {testserver.Object{"dob": "1899-12-31"}, http.StatusUnprocessableEntity, "invalid_date"},
		"nonexistent date":  {testserver.Object{"dob": "1981-02-29"}, http.StatusBadRequest, "invalid_request"},
		"height in metres":  {testserver.Object{"heightCm": 1.7}, http.StatusBadRequest, "invalid_request"},
		"unknown sex":       {testserver.Object{"sexAtBirth": "f"}, http.StatusBadRequest, "invalid_request"},
		"future disclaimer": {testserver.Object{"acceptedDisclaimerVersion": 2}, http.StatusBadRequest, "invalid_request"},
	} {
		t.Run(name, func(t *testing.T) {
			response := member.Send(t, http.MethodPatch, "/account", testCase.body)
			response.RequireError(t, testCase.expectedStatus, testCase.expectedCode)
		})
	}
}
