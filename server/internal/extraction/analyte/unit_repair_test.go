package analyte

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListUnitReadingsRanksTheIntendedUnitFirst(t *testing.T) {
	catalogue := loadCatalogue(t)
	for _, test := range []struct{ code, text, expectedUnit string }{
		{"creatinine", "pmol/L", "umol/L"},
		{"ferritin", "pg/L", "ug/L"},
		{"tsh", "plU/mL", "uIU/mL"},
		{"sodium", "mmoVL", "mmol/L"},
		{"alt", "UIL", "U/L"},
		{"platelet_count", "x10°/L", "10^9/L"},
		{"red_cell_count", "x10'/L", "10^12/L"},
		{"haematocrit", "UL", "L/L"},
		{"hba1c", "Yo", "%"},
	} {
		marker, _ := catalogue.FindBiomarker(test.code)
		readings := ListUnitReadings(marker, test.text)
		require.NotEmpty(t, readings, test.text)
		assert.Equal(t, test.expectedUnit, readings[0].Unit)
	}
}

func FuzzListUnitReadings(f *testing.F) {
	for _, seed := range []string{"x10°/L", "10*3/uL", "cums", "", "%", "\xff/"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		marker, _ := loadCatalogue(t).FindBiomarker("platelet_count")
		for _, reading := range ListUnitReadings(marker, text) {
			require.True(t, marker.AcceptsUnit(reading.Unit))
		}
	})
}
