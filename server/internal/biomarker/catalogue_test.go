package biomarker

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestLoadCatalogueReadsEmbeddedFiles(t *testing.T) {
	catalogue, err := LoadCatalogue()
	require.NoError(t, err)
	require.GreaterOrEqual(t, len(catalogue.ListBiomarkers()), 160)
}
