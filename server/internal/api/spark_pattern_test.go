package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/api/openapi"
	"terang/server/internal/calendar"
	"terang/server/internal/metric"
	"terang/server/test/metricfixture"
	"terang/server/test/testserver"
)

func generatePatternDays(server *testserver.Server, dayCount int) []metric.Sample {
	return metricfixture.GenerateSamples(metric.NewWindow(calendar.ConvertToDate(server.Clock.Now()), dayCount))
}

func syncPatternDays(t *testing.T, server *testserver.Server, member *testserver.Client, dayCount int) {
	t.Helper()
	syncSamples(t, member, generatePatternDays(server, dayCount)...)
}

func TestFirstSyncFindsAPatternWithBothGroups(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	syncPatternDays(t, server, member, 90)

	item := getOnlySpark(t, member)

	assert.Equal(t, openapi.SparkKindPattern, item.Kind)
	assert.Contains(t, item.Body, "Your resting heart rate tends to be lower when you fall asleep between 10 and 11 pm.")
	assert.Equal(t, 90, item.Comparison.Groups[0].DayCount+item.Comparison.Groups[1].DayCount)
}

func TestPatternsAreFirstEvaluatedOnThe28thDay(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	syncPatternDays(t, server, member, 27)
	assert.Empty(t, listSparks(t, member))

	server.Clock.Advance(24 * time.Hour)
	syncPatternDays(t, server, member, 1)

	assert.Len(t, listSparks(t, member), 1)
}

func TestPatternThatStopsPassingIsWithdrawnAtTheWeeklyEvaluation(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	syncPatternDays(t, server, member, 90)
	revised := generatePatternDays(server, 90)
	for index := range revised {
		revised[index].Value = 60
	}

	server.Clock.Advance(6 * 24 * time.Hour)
	syncSamples(t, member, revised...)
	assert.Len(t, listSparks(t, member), 1)

	server.Clock.Advance(24 * time.Hour)
	syncSamples(t, member, revised...)
	assert.Empty(t, listSparks(t, member))
}

func TestPatternIsWithdrawnOnceItsDataIsTooOld(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	syncPatternDays(t, server, member, 90)

	server.Clock.Advance(70 * 24 * time.Hour)

	assert.Empty(t, listSparks(t, member))
}

func TestPatternIsWithdrawnWhenItsDataIsDeleted(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	path := connectAppleHealth(t, member)
	syncPatternDays(t, server, member, 90)

	testserver.Delete(t, member, path+"?deleteData=true")

	assert.Empty(t, listSparks(t, member))
}

func TestDismissedPatternStaysDismissedAfterTheNextEvaluation(t *testing.T) {
	t.Parallel()
	server, member, _ := signInBesideOtherMember(t)
	syncPatternDays(t, server, member, 90)
	setSparkDismissed(t, member, getOnlySpark(t, member), true)

	server.Clock.Advance(7 * 24 * time.Hour)
	syncPatternDays(t, server, member, 30)

	assert.True(t, testserver.Get[openapi.SparkList](t, member, "/sparks?includeDismissed=true").Items[0].Dismissed)
}
