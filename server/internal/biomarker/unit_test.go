package biomarker

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

var printedSpellingsByUnitKey = map[string][]string{
	"":              {"", "  "},
	"10^9/L":        {"x10^9/L", "×10⁹/L", "x 10⁹/l", "10*9/L", "X10E9/L", "109/L", "/nL"},
	"10^12/L":       {"x10¹²/L", "10**12/l", "T/L"},
	"10^3/uL":       {"x10E3/uL", "K/µL", "K/mcL", "thou/mm3", "Thousand/uL", "10³/mm³", "x1000/cumm", "10^3 cells/uL"},
	"10^6/uL":       {"M/uL", "mill/cu.mm", "Million/cmm"},
	"/uL":           {"cells/cumm", "per cu mm", "cells/mcL", "/μL"},
	"lakh/cumm":     {"Lakhs/cu.mm", "lacs/cmm"},
	"umol/L":        {"µmol/L", "μmol/l", "UMOL/L", "mcmol/L", "umol / litre"},
	"g/dL":          {"gm/dl", "gms%", "g/100mL", "G/DL"},
	"g/L":           {"g/l", "gm/L"},
	"G/L":           {"G/L"},
	"mg/dL":         {"mg/dl", "(mg/dL)", "mg/dL (calc)", "mg\u00a0/\u00a0dL"},
	"U/L":           {"u/l", "Units/L"},
	"uIU/mL":        {"µIU/ml", "mcIU/mL"},
	"mL/min/1.73m2": {"ml/min/1.73m²", "mL/min/1.73 m^2", "mL/min/1,73m2", "mL/min per 1.73 m2", "mL/min"},
	"mm/h":          {"mm/hr", "mm/1st hour"},
	"mmHg":          {"mm Hg", "mm[Hg]"},
	"kg/m2":         {"kg/m²", "Kg/sq.m"},
	"/HPF":          {"/hpf", "per HPF"},
}

func TestNormalizeUnitMapsPrintedSpellings(t *testing.T) {
	for expectedKey, spellings := range printedSpellingsByUnitKey {
		for _, spelling := range spellings {
			assert.Equal(t, expectedKey, NormalizeUnit(spelling), spelling)
		}
	}
}

func TestNormalizeUnitKeepsUnknownUnit(t *testing.T) {
	assert.Equal(t, "mOsm/kg", NormalizeUnit(" mOsm/kg "))
}

func TestIsKnownUnitRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "mmoI/L", "mg", "10/L", "calc", "cells", "High", "5.4"} {
		assert.False(t, IsKnownUnit(text), text)
	}
}

func TestUnitSpellingsDoNotCollide(t *testing.T) {
	for key := range unitSpellings {
		for _, spelling := range ListUnitSpellings(key) {
			assert.Equal(t, key, NormalizeUnit(spelling), spelling)
		}
	}
}

func TestExactSpellingIndexAgreesWithFolding(t *testing.T) {
	for spelling, key := range unitKeysByExactSpelling {
		if key != unitGigaPerLitre {
			assert.Equal(t, key, unitKeysByFoldedSpelling[foldUnit(spelling)], spelling)
		}
	}
}

func TestEveryUnitKeyBelongsToBiomarker(t *testing.T) {
	var usedKeys []string
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		usedKeys = append(usedKeys, biomarker.ListUnits()...)
	}
	assert.Subset(t, usedKeys, slices.Collect(maps.Keys(unitSpellings)))
}

func FuzzNormalizeUnit(f *testing.F) {
	for _, spellings := range printedSpellingsByUnitKey {
		for _, spelling := range spellings {
			f.Add(spelling)
		}
	}
	for key := range unitSpellings {
		f.Add(key)
	}
	f.Add("\xff/L")
	f.Fuzz(func(t *testing.T, unit string) {
		key := NormalizeUnit(unit)
		assert.Equal(t, key, NormalizeUnit(key), "normalization is not idempotent")
		if displayUnit := FormatUnit(unit); displayUnit != "" {
			assert.Equal(t, key, NormalizeUnit(displayUnit), "the display form has a different key")
		}
	})
}
