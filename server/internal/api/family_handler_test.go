package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/internal/family"
	"terang/server/test/testserver"
)

func createParent(tb testing.TB, member *testserver.Client) openapi.FamilyMember {
	tb.Helper()
	return testserver.Post[openapi.FamilyMember](tb, member, "/family",
		testserver.Object{"relation": "parent", "condition": " Heart attack ", "onsetAge": 52})
}

func listRelatives(t *testing.T, member *testserver.Client) []openapi.FamilyMember {
	t.Helper()
	return testserver.Get[openapi.FamilyMemberList](t, member, "/family").Items
}

func TestCreatedRelativeIsListed(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)

	id := createParent(t, member).ID

	assert.Equal(t, []openapi.FamilyMember{{ID: id, Relation: "parent", Condition: "Heart attack", OnsetAge: new(52)}}, listRelatives(t, member))
}

func TestRepeatedRequestCreatesOneRelative(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	creation := openapi.FamilyMemberCreation{RequestID: new(uuid.New()), Relation: "child", Condition: "Asthma"}
	testserver.Post[openapi.FamilyMember](t, member, "/family", creation)

	repeated := testserver.Post[openapi.FamilyMember](t, member, "/family", creation)

	assert.Equal(t, []openapi.FamilyMember{repeated}, listRelatives(t, member))
}

func TestUpdateRelativeKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	expected := createParent(t, member)

	testserver.Patch[openapi.FamilyMember](t, member, "/family/"+expected.ID.String(), testserver.Object{"relation": "sibling"})

	expected.Relation = "sibling"
	assert.Equal(t, []openapi.FamilyMember{expected}, listRelatives(t, member))
}

func TestUpdateRelativeClearsANullOnsetAge(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	path := "/family/" + createParent(t, member).ID.String()

	assert.Nil(t, testserver.Patch[openapi.FamilyMember](t, member, path, testserver.Object{"onsetAge": nil}).OnsetAge)
}

func TestBlankConditionIsRefused(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)

	member.Send(t, http.MethodPost, "/family", testserver.Object{"relation": "parent", "condition": " \n"}).
		RequireError(t, http.StatusUnprocessableEntity, "invalid_value")
}

func TestFamilyHistoryHasALimit(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	for range family.MaxRelativeCount {
		createParent(t, member)
	}

	member.Send(t, http.MethodPost, "/family", testserver.Object{"relation": "other", "condition": "Gout"}).
		RequireError(t, http.StatusConflict, "conflict")

	assert.Len(t, listRelatives(t, member), family.MaxRelativeCount)
}

func TestRelativeOfAnotherMemberIsNotFound(t *testing.T) {
	t.Parallel()
	_, member, otherMember := signInBesideOtherMember(t)
	path := "/family/" + listRelatives(t, otherMember)[0].ID.String()

	member.Send(t, http.MethodPatch, path, testserver.Object{"condition": "Gout"}).RequireError(t, http.StatusNotFound, "not_found")
	member.Send(t, http.MethodDelete, path, nil).RequireError(t, http.StatusNotFound, "not_found")
}

func TestRelativeIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)

	id := createParent(t, member).ID

	dump := server.DumpTables(t)["family_members"]
	assert.Contains(t, dump, id.String())
	assert.NotRegexp(t, "Heart attack|parent", dump)
}

func TestListFamilyConditionsStartsWithTheMostCommon(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)

	assert.Equal(t, "Diabetes", testserver.Get[openapi.FamilyConditionList](t, member, "/family/conditions").Items[0].Name)
}
