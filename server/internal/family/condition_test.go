package family_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/biomarker"
	"terang/server/internal/family"
)

func loadTable(t testing.TB) *family.ConditionTable {
	t.Helper()
	table, err := family.LoadConditionTable()
	require.NoError(t, err)
	return table
}

func TestMatchConditionsReadsFreeText(t *testing.T) {
	table := loadTable(t)
	for text, expectedNames := range map[string][]string{
		"Heart attack at 52":             {"Heart disease"},
		"two heart attacks":              {"Heart disease"},
		" t2dm ":                         {"Diabetes"},
		"Type-2 diabetis":                {"Diabetes"},
		"糖尿病":                            {"Diabetes"},
		"high blood":                     {"High blood pressure"},
		"high blood sugar":               {"Diabetes"},
		"high blood, high cholestrol":    {"High blood pressure", "High cholesterol"},
		"diabetic, type 2 diabetes":      {"Diabetes"},
		"Hashimoto’s":                    {"Thyroid disease"},
		"thyroid cancer":                 {"Thyroid cancer"},
		"thalassemia minor":              {"Thalassaemia"},
		"no diabetes or gout but stroke": {"Stroke"},
		"heat stroke":                    nil,
		"low blood pressure":             nil,
		"hypotension":                    nil,
		"heartburn":                      nil,
		"kidney stones":                  nil,
	} {
		var names []string
		for _, condition := range table.MatchConditions(text) {
			names = append(names, condition.Name)
		}
		assert.Equal(t, expectedNames, names, text)
	}
}

func TestEveryAliasMatchesOnlyItsOwnCondition(t *testing.T) {
	table := loadTable(t)
	for _, condition := range table.ListConditions() {
		for _, alias := range append([]string{condition.Name}, condition.Aliases...) {
			assert.Equal(t, []*family.Condition{condition}, table.MatchConditions(alias), alias)
		}
	}
}

func TestEveryLinkHasSourceAndCatalogueBiomarker(t *testing.T) {
	catalogue, err := biomarker.LoadCatalogue()
	require.NoError(t, err)
	for _, condition := range loadTable(t).ListConditions() {
		for _, code := range condition.BiomarkerCodes {
			marker, found := catalogue.FindBiomarker(code)
			require.True(t, found, code)
			assert.False(t, marker.IsTumourMarker, code)
			assert.Contains(t, condition.Source.URL, "https://", condition.Name)
		}
	}
}

func TestFindLinksGroupsRelativesByCondition(t *testing.T) {
	links := loadTable(t).FindLinks([]family.Relative{
		{Details: family.Details{Relation: family.RelationGrandparent, Condition: "T2DM"}},
		{Details: family.Details{Relation: family.RelationSibling, Condition: "asthma"}},
		{Details: family.Details{Relation: family.RelationParent, Condition: "diabetes"}},
	})

	require.Len(t, links, 1)
	assert.Equal(t, "a parent and a grandparent", family.DescribeRelatives(links[0].Relatives))
}

func FuzzMatchConditionsReturnsOnlyTableEntries(f *testing.F) {
	table := loadTable(f)
	for _, seed := range []string{"", "high blood", "no, but (DM)", "\xff糖尿病"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		assert.Subset(t, table.ListConditions(), table.MatchConditions(text))
	})
}
