package explanation_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/explanation"
)

func assertNegation(t *testing.T, isNegationExpected bool, termNamesByText map[string][]string) {
	t.Helper()
	glossary := loadGlossary(t)
	for text, termNames := range termNamesByText {
		mentions := glossary.FindMentions(text)
		for _, name := range termNames {
			index := slices.IndexFunc(mentions, func(mention explanation.Mention) bool { return mention.Term.Name == name })
			require.GreaterOrEqual(t, index, 0, "%q is not found in %q", name, text)
			assert.Equal(t, isNegationExpected, mentions[index].IsNegated, "%q in %q", name, text)
		}
	}
}

func TestFindingAfterNegationIsNegated(t *testing.T) {
	assertNegation(t, true, map[string][]string{
		"No focal lesion.": {"focal lesion"},
		"There is no sonographic evidence of cholecystitis.": {"cholecystitis"},
		"No evidence of a mass.":                             {"mass"},
		"Gallstones without wall thickening.":                {"wall thickening"},
		"The common bile duct is not dilated.":               {"dilatation"},
		"Negative for malignancy.":                           {"malignancy"},
		"NO ACTIVE LUNG LESION IS SEEN":                      {"active lung lesion"},
		"A non-obstructing calculus.":                        {"obstruction"},
		"No suspicious mass to suggest malignancy.":          {"suspicious", "mass", "malignancy"},
		"No 5 mm or larger cyst, and no ascites.":            {"ascites"},
	})
}

func TestNegationCoversListOfAlternatives(t *testing.T) {
	assertNegation(t, true, map[string][]string{
		"No stones or hydronephrosis.":                                {"calculus", "hydronephrosis"},
		"No consolidation, pleural effusion or pneumothorax is seen.": {"consolidation", "pleural effusion", "pneumothorax"},
		"No mass, cyst, polyp, or calcification.":                     {"mass", "cyst", "polyp", "calcification"},
		"Neither ascites nor lymphadenopathy.":                        {"ascites", "lymphadenopathy"},
		"No fracture/dislocation.":                                    {"fracture", "dislocation"},
		"No intra- or extrahepatic duct dilatation.":                  {"dilatation"},
	})
}

func TestFindingDeniedAfterwardsIsNegated(t *testing.T) {
	assertNegation(t, true, map[string][]string{
		"Gallstones are not seen.":                    {"gallstone"},
		"Ascites and splenomegaly are absent.":        {"ascites", "splenomegaly"},
		"Hydronephrosis: None":                        {"hydronephrosis"},
		"The previous consolidation has resolved.":    {"consolidation"},
		"The nodule is no longer seen on this study.": {"nodule"},
		"Fracture has been ruled out.":                {"fracture"},
	})
}

func TestNegationOfSomethingElseLeavesFindingPresent(t *testing.T) {
	assertNegation(t, false, map[string][]string{
		"No change in the nodule.":                         {"nodule"},
		"No significant interval growth of left lung mass": {"mass"},
		"No calcification within the cyst.":                {"cyst"},
		"No new nodules.":                                  {"nodule"},
		"No other focal lesion.":                           {"focal lesion"},
		"The nodule is not calcified.":                     {"nodule"},
		"A non-obstructing calculus.":                      {"calculus"},
		"Gallstones without wall thickening.":              {"gallstone"},
		"The consolidation has not resolved.":              {"consolidation"},
		"A nodule not seen on the previous study.":         {"nodule"},
		"This lesion was not present previously.":          {"lesion"},
		"CT without contrast shows fatty liver.":           {"fatty liver"},
		"Blood flow within the nodule is not seen.":        {"nodule"},
		"Change in size of lesion: none":                   {"lesion"},
		"No nodule growth.":                                {"nodule"},
		"No nodule larger than 6 mm.":                      {"nodule"},
		"No lesion other than the one above.":              {"lesion"},
	})
}

func TestUncertainFindingIsNotNegated(t *testing.T) {
	assertNegation(t, false, map[string][]string{
		"Malignancy cannot be excluded.":             {"malignancy"},
		"A small fracture is not excluded.":          {"fracture"},
		"This does not rule out malignancy.":         {"malignancy"},
		"It is not possible to exclude stenosis.":    {"stenosis"},
		"Malignancy should be excluded.":             {"malignancy"},
		"Fracture or dislocation to be ruled out.":   {"fracture", "dislocation"},
		"It is not clear whether stenosis persists.": {"stenosis"},
		"If no stones, consider a CT.":               {"calculus"},
		"Not assessed for osteoporosis.":             {"osteoporosis"},
		"Not taking hypertension medicine.":          {"hypertension"},
	})
}

func TestNegationEndsWithItsClause(t *testing.T) {
	assertNegation(t, false, map[string][]string{
		"No hydronephrosis. Simple cyst.":                {"simple cyst"},
		"No gallstones but sludge is present.":           {"sludge"},
		"No hydronephrosis, fatty liver.":                {"fatty liver"},
		"No stones, small cyst or haemangioma in liver.": {"cyst", "haemangioma"},
		"No stones or sludge, polyp or adenomyomatosis.": {"polyp"},
		"No gallstones and mild splenomegaly.":           {"splenomegaly"},
		"No abnormality apart from scoliosis.":           {"scoliosis"},
		"No effusion 6 mm nodule right lung":             {"nodule"},
		"Fatty liver, gallstones not seen.":              {"fatty liver"},
		"There is a cyst and stones are not seen.":       {"cyst"},
		"No effusion, cardiomegaly, no mass or nodule.":  {"cardiomegaly"},
	})
}

func TestOrganOrScanIsNeverNegated(t *testing.T) {
	assertNegation(t, false, map[string][]string{
		"No pancreatic mass.":             {"pancreas"},
		"The pancreas is not visualised.": {"pancreas"},
		"No prior mammogram.":             {"mammogram"},
	})
}
