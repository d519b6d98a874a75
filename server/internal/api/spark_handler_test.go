package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/testserver"
)

func listSparks(t *testing.T, member *testserver.Client) []openapi.Spark {
	t.Helper()
	return testserver.Get[openapi.SparkList](t, member, "/sparks").Items
}

func getOnlySpark(t *testing.T, member *testserver.Client) openapi.Spark {
	t.Helper()
	sparks := listSparks(t, member)
	require.Len(t, sparks, 1)
	return sparks[0]
}

func setSparkDismissed(t *testing.T, member *testserver.Client, item openapi.Spark, isDismissed bool) {
	t.Helper()
	updated := testserver.Patch[openapi.Spark](t, member, "/sparks/"+item.ID.String(), openapi.SparkUpdate{Dismissed: isDismissed})
	require.Equal(t, isDismissed, updated.Dismissed)
}

func TestNewMemberHasNoSparks(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)

	assert.Empty(t, listSparks(t, member))
}

func TestSparkEvidenceOpensTheRowsBehindIt(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	reports := storeYearlyRows(t, server, member, newLDLRow(120), newLDLRow(150))

	assert.Equal(t, []openapi.Citation{
		{
			Kind: "data", Ref: "row:" + reports[1].Rows[0].ID.String(), ReportID: &reports[1].ID,
			Label: "LDL cholesterol · 5 Jan 2027", PrintedQuantity: new("150 mg/dL"),
		},
		{
			Kind: "data", Ref: "row:" + reports[0].Rows[0].ID.String(), ReportID: &reports[0].ID,
			Label: "LDL cholesterol · 5 Jan 2026", PrintedQuantity: new("120 mg/dL"),
		},
	}, getOnlySpark(t, member).Evidence)
}

func TestListSparksWritesNothingWhenNothingIsNew(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(150))
	syncPatternDays(t, server, member, 90)
	expected := listSparks(t, member)[0]
	require.NoError(t, server.DB.Exec(`
		CREATE FUNCTION refuse_write() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'unexpected write'; END $$;
		CREATE TRIGGER refuse_write BEFORE INSERT OR UPDATE OR DELETE ON sparks EXECUTE FUNCTION refuse_write();
		CREATE TRIGGER refuse_write BEFORE INSERT OR UPDATE OR DELETE ON pattern_evaluations EXECUTE FUNCTION refuse_write();
	`).Error)
	server.Clock.Advance(10 * 24 * time.Hour)

	assert.Equal(t, expected, listSparks(t, member)[0])
}

func TestParallelFirstReadsStoreEachSparkOnce(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(150))

	statusCounts := testserver.SendInParallel(8, func() testserver.Response { return member.Send(t, http.MethodGet, "/sparks", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Equal(t, 1, server.CountRows(t, "sparks", "user_id = ?", member.User.ID))
}

func TestDismissedSparkIsListedOnlyOnRequest(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(150))

	setSparkDismissed(t, member, getOnlySpark(t, member), true)

	assert.Empty(t, listSparks(t, member))
	assert.True(t, testserver.Get[openapi.SparkList](t, member, "/sparks?includeDismissed=true").Items[0].Dismissed)
}

func TestUndoRestoresADismissedSpark(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(150))
	expected := getOnlySpark(t, member)
	setSparkDismissed(t, member, expected, true)

	setSparkDismissed(t, member, expected, false)

	assert.Equal(t, expected, getOnlySpark(t, member))
}

func TestDismissedSparkReturnsWhenItsEvidenceChanges(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	reports := storeYearlyRows(t, server, member, newLDLRow(150))
	setSparkDismissed(t, member, getOnlySpark(t, member), true)

	editFirstRow(t, member, reports[0], testserver.Object{"value": 160})

	assert.Contains(t, getOnlySpark(t, member).Body, "160 mg/dL")
}

func TestSparkIsWithdrawnWithItsReport(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	reports := storeYearlyRows(t, server, member, newLDLRow(150))
	getOnlySpark(t, member)

	testserver.Delete(t, member, "/reports/"+reports[0].ID.String())

	assert.Empty(t, listSparks(t, member))
}

func TestSparkFollowsTheFamilyHistory(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	storeYearlyRows(t, server, member, newLDLRow(150))

	parent := createParent(t, member)
	assert.Equal(t, "family:"+parent.ID.String(), getOnlySpark(t, member).Evidence[1].Ref)

	testserver.Delete(t, member, "/family/"+parent.ID.String())
	assert.Len(t, getOnlySpark(t, member).Evidence, 1)
}

func TestSparkOfAnotherMemberCannotBeDismissed(t *testing.T) {
	t.Parallel()
	_, member, otherMember := signInBesideOtherMember(t)
	path := "/sparks/" + listSparks(t, otherMember)[0].ID.String()

	member.Send(t, http.MethodPatch, path, openapi.SparkUpdate{Dismissed: true}).RequireError(t, http.StatusNotFound, "not_found")
}
