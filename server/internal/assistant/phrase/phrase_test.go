package phrase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/phrase"
)

func splitText(t *testing.T, text string) []phrase.Token {
	t.Helper()
	tokenizer, err := phrase.NewTokenizer()
	require.NoError(t, err)
	return tokenizer.SplitText(text)
}

func TestSplitTextNormalizesTypedForms(t *testing.T) {
	for text, expected := range map[string]string{
		"What’s my LDL??":   "what is my ldl",
		"can't   breathe":   "cannot breathe",
		"ＨｂＡ１ｃ 5.8%":        "hba1c 5.8 percent",
		"in µmol/L pls 🙏":   "in umol l please",
		"avg steps this wk": "average steps this week",
	} {
		assert.Equal(t, expected, phrase.JoinWords(splitText(t, text)))
	}
}

func TestPatternMatchesBySyntax(t *testing.T) {
	compiler := phrase.NewCompiler(map[string][]string{"PAIN": {"hurt", "is sore"}})
	for _, testCase := range []struct{ expression, matchingText, otherText string }{
		{"hurt", "it is hurting", "hurry"},
		{"=fasting", "fasting", "fast"},
		{"arm|leg PAIN", "my leg is sore", "my leg is fine"},
		{"leg .. PAIN", "leg a b c d hurts", "leg a b c d e hurts"},
		{"last NUMBER day", "last 30 days", "last few days"},
		{"^ help $", "help", "help me"},
	} {
		pattern := compiler.Compile(testCase.expression)

		assert.True(t, pattern.Matches(splitText(t, testCase.matchingText)), testCase.expression)
		assert.False(t, pattern.Matches(splitText(t, testCase.otherText)), testCase.expression)
	}
}

func TestCompileRejectsUndefinedConcept(t *testing.T) {
	compiler := phrase.NewCompiler(nil)

	compiler.Compile("my MISSING")

	assert.ErrorContains(t, compiler.Err(), `"MISSING"`)
}

func TestSpellerCorrectsMisspelledVocabulary(t *testing.T) {
	speller := phrase.NewSpeller([]string{"cholesterol", "chest"}, "")

	assert.Equal(t, "cholesterol chest", phrase.JoinWords(speller.CorrectTokens(splitText(t, "cholestrel chets"))))
}

func TestSpellerKeepsRealWords(t *testing.T) {
	speller := phrase.NewSpeller([]string{"creatinine", "chest"}, "Creatine supplements raise it.")

	assert.Equal(t, "creatine cheat", phrase.JoinWords(speller.CorrectTokens(splitText(t, "creatine cheat"))))
}
