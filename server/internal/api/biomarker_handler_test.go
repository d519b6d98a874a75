package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/testserver"
)

func TestBiomarkerListIsTheWholeCatalogueInPanelOrder(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)

	items := testserver.Get[openapi.BiomarkerList](t, member, "/biomarkers").Items

	require.Len(t, items, len(server.Catalogue.ListBiomarkers()))
	assert.Equal(t, "haemoglobin", items[0].Code)
	assert.Subset(t, items[0].Units, []string{"g/dL", "g/L"})
}

func TestEveryListedUnitIsTypesetAndAcceptedInAnEdit(t *testing.T) {
	t.Parallel()
	server, member := startReportServer(t)

	for _, item := range testserver.Get[openapi.BiomarkerList](t, member, "/biomarkers").Items {
		marker, _ := server.Catalogue.FindBiomarker(item.Code)
		for _, unit := range item.Units {
			assert.True(t, marker.AcceptsUnit(unit), "%s in %q", item.Code, unit)
			assert.NotContains(t, unit, "^")
		}
	}
}

func TestBiomarkerListsFactorOfEachUnit(t *testing.T) {
	t.Parallel()
	_, member := startReportServer(t)

	haemoglobin := testserver.Get[openapi.BiomarkerList](t, member, "/biomarkers").Items[0]

	assert.Subset(t, haemoglobin.UnitFactors, map[string]float64{"g/dL": 1, "g/L": 0.1})
}
