package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/dev/demo"
	"terang/server/internal/api/openapi"
	"terang/server/test/testserver"
)

func seedMember(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t)
	require.NoError(t, demo.SeedMember(t.Context(), server.App, server.IdentityProvider))
	testserver.WaitUntil(t, "every report is extracted", func() bool {
		return server.CountRows(t, "reports", "status = 'processing'") == 0
	})
	return server, server.SignIn(t, demo.Email)
}

func TestEveryDemoReportIsDatedAndFullyInterpreted(t *testing.T) {
	t.Parallel()
	_, member := seedMember(t)

	reports := testserver.Get[openapi.ReportList](t, member, "/reports").Items

	var resultCounts []int
	for _, item := range reports {
		assert.Equal(t, openapi.ReportStatusReady, item.Status, item.Title)
		assert.NotNil(t, item.ReportDate, item.Title)
		resultCounts = append(resultCounts, item.Counts.InRange+item.Counts.OutOfRange)
	}
	assert.Equal(t, []int{35, 35, 35, 35, 0, 33, 32}, resultCounts)
}

func TestDemoMemberGetsTheIntendedSparksInOrder(t *testing.T) {
	t.Parallel()
	_, member := seedMember(t)

	var titles []string
	for _, item := range testserver.Get[openapi.SparkList](t, member, "/sparks").Items {
		titles = append(titles, item.Title)
	}

	assert.Equal(t, []string{
		"Your LDL cholesterol has moved above range",
		"Your HbA1c has been drifting up",
		"A link between your bedtime and resting heart rate",
		"Your vitamin D is back in range",
		"Your ALT has been improving",
		"Your triglyceride level rose while your step count went down",
		"Other changes in your latest report",
		"Your blood count results have stayed in range",
		"Your kidney results have stayed in range",
		"Your electrolyte results have stayed in range",
	}, titles)
}

func TestSeedMemberDoesNotRestoreWhatTheMemberDeleted(t *testing.T) {
	t.Parallel()
	server, member := seedMember(t)
	testserver.Delete(t, member, "/family/"+testserver.Get[openapi.FamilyMemberList](t, member, "/family").Items[0].ID.String())

	require.NoError(t, demo.SeedMember(t.Context(), server.App, server.IdentityProvider))

	assert.Empty(t, testserver.Get[openapi.FamilyMemberList](t, member, "/family").Items)
}
