package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/testserver"
)

// connectAppleHealth returns the connection's path.
func connectAppleHealth(t *testing.T, member *testserver.Client) string {
	t.Helper()
	connection := testserver.Post[openapi.Connection](t, member, "/connections", openapi.ConnectionCreation{Provider: "apple_health"})
	return "/connections/" + connection.ID.String()
}

func getOnlyConnection(t *testing.T, member *testserver.Client) openapi.Connection {
	t.Helper()
	connections := testserver.Get[openapi.ConnectionList](t, member, "/connections").Items
	require.Len(t, connections, 1)
	return connections[0]
}

func TestSyncRecordsItsTimeAndTheAvailableMetrics(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	connectAppleHealth(t, member)

	syncSamples(t, member, newStepSample(0, 8000))

	connection := getOnlyConnection(t, member)
	assert.WithinDuration(t, testserver.StartTime, *connection.LastSyncAt, 0)
	assert.Equal(t, []openapi.Metric{"steps"}, connection.AvailableMetrics)
}

func TestEmptySyncRecordsItsTime(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	connectAppleHealth(t, member)

	testserver.Post[openapi.MetricSyncResult](t, member, "/metrics", testserver.Object{"provider": "apple_health", "items": []any{}})

	assert.NotNil(t, getOnlyConnection(t, member).LastSyncAt)
}

func TestConnectingTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	connectAppleHealth(t, member)
	syncSamples(t, member, newStepSample(0, 8000))
	expected := getOnlyConnection(t, member)

	connectAppleHealth(t, member)

	assert.Equal(t, expected, getOnlyConnection(t, member))
}

func TestReconnectingAfterExpiryAsksForAFirstSync(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	path := connectAppleHealth(t, member)
	syncSamples(t, member, newStepSample(0, 8000))
	expired := testserver.Patch[openapi.Connection](t, member, path, openapi.ConnectionUpdate{Status: "expired"})
	require.Equal(t, openapi.ConnectionStatusExpired, expired.Status)

	connectAppleHealth(t, member)

	connection := getOnlyConnection(t, member)
	assert.Equal(t, openapi.ConnectionStatusConnected, connection.Status)
	assert.Nil(t, connection.LastSyncAt)
}

func TestDisconnectKeepsTheDataByDefault(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	path := connectAppleHealth(t, member)
	syncSamples(t, member, newStepSample(0, 8000))

	testserver.Delete(t, member, path)

	assert.Equal(t, openapi.ConnectionStatusDisconnected, getOnlyConnection(t, member).Status)
	assert.Equal(t, []float64{8000}, listMetricValues(t, member, ""))
}

func TestDisconnectDeletesOnlyThatConnectionsData(t *testing.T) {
	t.Parallel()
	_, member, otherMember := signInBesideOtherMember(t)
	path := connectAppleHealth(t, member)
	syncSamples(t, member, newStepSample(0, 8000), newRingStepSample(7000))

	testserver.Delete(t, member, path+"?deleteData=true")

	assert.Equal(t, []float64{7000}, listMetricValues(t, member, ""))
	assert.NotEmpty(t, listMetricValues(t, otherMember, ""))
}

func TestLateRequestCannotReviveADisconnectedProvider(t *testing.T) {
	t.Parallel()
	_, member, _ := signInBesideOtherMember(t)
	path := connectAppleHealth(t, member)
	testserver.Delete(t, member, path+"?deleteData=true")

	member.Send(t, http.MethodPost, "/metrics", buildMetricSync(newStepSample(0, 8000))).RequireError(t, http.StatusConflict, "conflict")
	member.Send(t, http.MethodPatch, path, openapi.ConnectionUpdate{Status: "error"}).RequireError(t, http.StatusConflict, "conflict")

	assert.Empty(t, listMetricValues(t, member, ""))
}

func TestConnectionOfAnotherMemberIsNotFound(t *testing.T) {
	t.Parallel()
	_, member, otherMember := signInBesideOtherMember(t)
	path := connectAppleHealth(t, otherMember)

	member.Send(t, http.MethodPatch, path, openapi.ConnectionUpdate{Status: "error"}).RequireError(t, http.StatusNotFound, "not_found")
	member.Send(t, http.MethodDelete, path+"?deleteData=true", nil).RequireError(t, http.StatusNotFound, "not_found")
}
