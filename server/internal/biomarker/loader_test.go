package biomarker

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
)

func TestReadCatalogueNamesInvalidDefinition(t *testing.T) {
	const validFields = "code: sample, specimen: blood, direction: range"
	definitionsByExpectedError := map[string]string{
		`unknown direction "up"`:             "{code: sample, specimen: blood, direction: up}",
		`unknown specimen "hair"`:            "{code: sample, specimen: hair, direction: range}",
		`field alias not found`:              "{" + validFields + ", alias: Sample}",
		`unknown qualitative_scheme "other"`: "{" + validFields + ", qualitative_scheme: other}",
		`benign_flags contains "normal"`:     "{" + validFields + ", benign_flags: [normal]}",
		`unit "mmol/l" is not a key`:         "{" + validFields + ", canonical_unit: mmol/l}",
		`factor of unit "g/L" is 0`:          "{" + validFields + ", other_units: [{unit: g/L}]}",
		`low bound 2 exceeds high bound 1`:   "{" + validFields + ", male_range: {low: 2, high: 1}}",
		`duplicate biomarker code "sample"`:  "{" + validFields + "}, {" + validFields + "}",
	}
	for expectedError, definitions := range definitionsByExpectedError {
		_, err := readCatalogue(fstest.MapFS{
			"data/sources.yaml":       {Data: []byte("{}")},
			"data/panels.yaml":        {Data: []byte("[{code: sample, files: [sample.yaml]}]")},
			"data/panels/sample.yaml": {Data: []byte("[" + definitions + "]")},
		})
		require.ErrorContains(t, err, expectedError)
		require.ErrorContains(t, err, "sample.yaml")
	}
}

func BenchmarkReadCatalogue(b *testing.B) {
	for b.Loop() {
		_, err := readCatalogue(embeddedFiles)
		require.NoError(b, err)
	}
}
