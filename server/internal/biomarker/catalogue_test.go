package biomarker

import (
	"io/fs"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFindBiomarkerRejectsUnknownCode(t *testing.T) {
	_, isFound := loadTestCatalogue(t).FindBiomarker("blood_group")
	assert.False(t, isFound)
}

func TestListBiomarkersFollowsPanelOrder(t *testing.T) {
	var definitions []panelDefinition
	require.NoError(t, decodeFile(embeddedFiles, "data/panels.yaml", &definitions))
	var expectedCodes, codes []string
	for _, definition := range definitions {
		expectedCodes = append(expectedCodes, definition.Code)
	}
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		codes = append(codes, biomarker.Panel.Code)
	}
	assert.Equal(t, expectedCodes, slices.Compact(codes))
}

func TestEveryBiomarkerFileBelongsToOnePanel(t *testing.T) {
	var panels []panelDefinition
	require.NoError(t, decodeFile(embeddedFiles, "data/panels.yaml", &panels))
	var listedPaths []string
	for _, panel := range panels {
		for _, fileName := range panel.FileNames {
			listedPaths = append(listedPaths, path.Join("data/panels", fileName))
		}
	}
	embeddedPaths, err := fs.Glob(embeddedFiles, "data/panels/*")
	require.NoError(t, err)
	assert.ElementsMatch(t, embeddedPaths, listedPaths)
}

func TestFindSourceReturnsFirstSourceOfTopic(t *testing.T) {
	catalogue := loadTestCatalogue(t)
	for _, topic := range []string{TopicLabResults, TopicFamilyHistory, "sleep"} {
		source, isFound := catalogue.FindSource(topic)
		require.True(t, isFound, topic)
		assert.Equal(t, catalogue.sourcesByTopic[topic][0], source)
	}
}

func TestFindSourceRejectsUnknownTopic(t *testing.T) {
	_, isFound := loadTestCatalogue(t).FindSource("unknown_topic")
	assert.False(t, isFound)
}

func TestBiomarkerWithoutSourceCitesItsPanel(t *testing.T) {
	ratio := findTestBiomarker(t, "cholesterol_hdl_ratio")
	assert.Equal(t, "https://medlineplus.gov/lab-tests/cholesterol-levels/", ratio.Source.URL)
}

func TestEverySourceIsComplete(t *testing.T) {
	catalogue := loadTestCatalogue(t)
	var sources []Source
	for _, biomarker := range catalogue.ListBiomarkers() {
		sources = append(sources, biomarker.Source, biomarker.Panel.Source)
	}
	for topic := range catalogue.sourcesByTopic {
		sources = append(sources, catalogue.sourcesByTopic[topic]...)
	}
	for _, source := range sources {
		assert.NotEmpty(t, source.Title, source)
		assert.NotEmpty(t, source.Publisher, source)
		assert.True(t, strings.HasPrefix(source.URL, "https://"), source)
	}
}

func TestNamesAndLOINCCodesAreUnique(t *testing.T) {
	codesByIdentifier := map[string]string{}
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		for _, identifier := range []string{biomarker.Name, biomarker.LOINC} {
			assert.Empty(t, codesByIdentifier[identifier], "%s reuses %q", biomarker.Code, identifier)
			codesByIdentifier[identifier] = biomarker.Code
		}
	}
}

func TestEveryLOINCCodeHasValidCheckDigit(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		require.Regexp(t, `^\d+-\d$`, biomarker.LOINC, biomarker.Code)
		digits := strings.ReplaceAll(biomarker.LOINC, "-", "")
		luhnSum := 0
		for index := range len(digits) {
			term := int(digits[len(digits)-1-index]-'0') * (1 + index%2)
			luhnSum += term/10 + term%10
		}
		assert.Zero(t, luhnSum%10, biomarker.Code)
	}
}

func TestAliasesIncludeName(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		assert.Contains(t, biomarker.Aliases, biomarker.Name)
	}
}

func TestSharedAliasIsDistinguishedBySpecimenOrUnit(t *testing.T) {
	biomarkersByAlias := map[string][]*Biomarker{}
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		for _, alias := range biomarker.Aliases {
			key := biomarker.Specimen + " " + strings.ToLower(alias)
			for _, other := range biomarkersByAlias[key] {
				assert.NotEqual(t, other.CanonicalUnit, biomarker.CanonicalUnit, key)
				for unit := range biomarker.conversions {
					assert.NotContains(t, other.conversions, unit, key)
				}
			}
			biomarkersByAlias[key] = append(biomarkersByAlias[key], biomarker)
		}
	}
}

func TestEveryQuantitativeBiomarkerHasPlausibleLimits(t *testing.T) {
	for _, biomarker := range listQuantitativeBiomarkers(t) {
		assert.NotNil(t, biomarker.plausibleRange.Low, biomarker.Code)
		assert.NotNil(t, biomarker.plausibleRange.High, biomarker.Code)
	}
}

func TestDefaultBoundsLieWithinPlausibleAndCriticalLimits(t *testing.T) {
	for _, biomarker := range listQuantitativeBiomarkers(t) {
		female, male := biomarker.femaleRange, biomarker.maleRange
		for _, bound := range []*float64{female.Low, female.High, male.Low, male.High} {
			if bound != nil {
				assert.True(t, biomarker.IsPlausible(*bound, biomarker.CanonicalUnit), biomarker.Code)
				assert.False(t, biomarker.criticalLimits.ClassifyValue(*bound).IsOutOfRange(), biomarker.Code)
			}
		}
	}
}

func TestEveryQualitativeBiomarkerHasScheme(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		if biomarker.CanonicalUnit == "" {
			assert.NotEmpty(t, biomarker.qualitativeScheme, biomarker.Code)
		}
	}
}

func TestOnlyHIVAndSyphilisAreSensitive(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		expected := strings.HasPrefix(biomarker.Code, "hiv_") || strings.HasPrefix(biomarker.Code, "syphilis_")
		assert.Equal(t, expected, biomarker.IsSensitive, biomarker.Code)
	}
}

func TestTumourMarkersMatchTheirPanel(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		assert.Equal(t, biomarker.Panel.Code == "tumour_markers", biomarker.IsTumourMarker, biomarker.Code)
	}
}
