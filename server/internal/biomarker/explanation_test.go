package biomarker

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func visitExplanationTexts(t *testing.T, visit func(code, text string)) {
	t.Helper()
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		explanation := biomarker.Explanation
		for _, text := range []string{explanation.Measures, explanation.High, explanation.Low, explanation.Influences} {
			visit(biomarker.Code, text)
		}
	}
}

func TestEveryBiomarkerHasSentenceName(t *testing.T) {
	for _, biomarker := range loadTestCatalogue(t).ListBiomarkers() {
		assert.NotEmpty(t, biomarker.SentenceName, biomarker.Code)
	}
}

func TestExplanationsAreShortWholeSentences(t *testing.T) {
	sentencePattern := regexp.MustCompile(`^[A-Z].{30,220}\.$`)
	visitExplanationTexts(t, func(code, text string) {
		assert.Regexp(t, sentencePattern, text, code)
	})
}

func TestExplanationsDoNotStartWithPronoun(t *testing.T) {
	pronounPattern := regexp.MustCompile(`^(It|Its|They|This|These|That)\b`)
	visitExplanationTexts(t, func(code, text string) {
		assert.NotRegexp(t, pronounPattern, text, code)
	})
}

func TestExplanationsShareNoSentence(t *testing.T) {
	codesBySentence := map[string]string{}
	visitExplanationTexts(t, func(code, text string) {
		for sentence := range strings.SplitSeq(strings.TrimSuffix(text, "."), ". ") {
			assert.Empty(t, codesBySentence[sentence], "%s repeats %q", code, sentence)
			codesBySentence[sentence] = code
		}
	})
}

func TestBiomarkersShareNoLongPhrase(t *testing.T) {
	const phraseWordCount = 10
	codesByPhrase := map[string]string{}
	visitExplanationTexts(t, func(code, text string) {
		words := strings.Fields(strings.ToLower(text))
		for start := range len(words) - phraseWordCount + 1 {
			phrase := strings.Join(words[start:start+phraseWordCount], " ")
			assert.Contains(t, []string{"", code}, codesByPhrase[phrase], phrase)
			codesByPhrase[phrase] = code
		}
	})
}

func TestExplanationsAvoidDiagnosticAndAlarmingWording(t *testing.T) {
	forbiddenPattern := regexp.MustCompile(
		`(?i)\b(means (that )?you have|you (probably|may|might) have|rules? (in|out)|you should take|` +
			`dangerous|deadly|fatal|life-threatening|severe|serious|failure)\b`)
	visitExplanationTexts(t, func(code, text string) {
		assert.NotRegexp(t, forbiddenPattern, text, code)
	})
}

func TestExplanationsUseBritishSpelling(t *testing.T) {
	americanPattern := regexp.MustCompile(`(?i)\b(hemo|hemat|anemi|tumor|color|favor|estrog|diarrhe|fiber|fecal|leuko|analyz)`)
	visitExplanationTexts(t, func(code, text string) {
		assert.NotRegexp(t, americanPattern, text, code)
	})
}
