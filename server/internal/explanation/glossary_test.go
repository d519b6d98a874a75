package explanation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGlossaryHasAtLeast150Terms(t *testing.T) {
	assert.GreaterOrEqual(t, len(loadGlossary(t).ListTerms()), 150)
}

func TestEveryTermHasItsOwnDefinitionAndASource(t *testing.T) {
	namesByDefinition := map[string]string{}
	for _, term := range loadGlossary(t).ListTerms() {
		assert.Regexp(t, `^[A-Z].+\.$`, term.Definition, term.Name)
		assert.Empty(t, namesByDefinition[term.Definition], term.Name)
		assert.Regexp(t, `^https://`, term.Source.URL, term.Name)
		namesByDefinition[term.Definition] = term.Name
	}
}

func TestFindTermAcceptsAliasCaseHyphenAndPlural(t *testing.T) {
	glossary := loadGlossary(t)
	for query, expectedName := range map[string]string{
		"Hepatic Steatosis": "fatty liver", "bi rads": "BI-RADS", "gallstones": "gallstone", "masses": "mass", "edema": "oedema",
	} {
		term, isFound := glossary.FindTerm(query)
		require.True(t, isFound, query)
		assert.Equal(t, expectedName, term.Name)
	}
}

func TestFindMentionsFindsEveryNameOfEveryTerm(t *testing.T) {
	glossary := loadGlossary(t)
	for _, term := range glossary.ListTerms() {
		for _, name := range append([]string{term.Name}, term.Aliases...) {
			mentions := glossary.FindMentions("There is " + name + " here.")
			require.Len(t, mentions, 1, name)
			assert.Same(t, term, mentions[0].Term, name)
		}
	}
}

func TestFindMentionsListsEachTermOnceInOrderOfUse(t *testing.T) {
	var names []string
	for _, mention := range loadGlossary(t).FindMentions("Small pleural effusion and a nodule.", "The nodules are benign.") {
		names = append(names, mention.Term.Name)
	}
	assert.Equal(t, []string{"pleural effusion", "nodule", "benign"}, names)
}

func TestFindMentionsMatchesWholeWordsOnly(t *testing.T) {
	assert.Empty(t, loadGlossary(t).FindMentions("A massage after the cystoscopy was correct."))
}

func FuzzFindMentions(f *testing.F) {
	for _, seed := range []string{"No stones, cyst or mass.", "İİİ nodule not seen", "no \xff lesion", "non-", ""} {
		f.Add(seed)
	}
	glossary := loadGlossary(f)
	f.Fuzz(func(t *testing.T, text string) {
		for _, mention := range glossary.FindMentions(text) {
			assert.True(t, mention.Term.IsFinding || !mention.IsNegated)
		}
	})
}
