package ocr

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/document/glyphmatch"
)

// buildEvidence returns the evidence for a number on which every check agrees.
func buildEvidence(text string) evidence {
	return evidence{text: text, confidence: 95, isConfirmed: true, match: &glyphmatch.Match{Text: text, Correlation: 0.93, OCRCorrelation: 0.93}}
}

func TestJudgeWordTrustsANumberThatEveryCheckConfirms(t *testing.T) {
	for _, text := range []string{
		"5", "5.4", "5,4", "210,000", "2,50,000", "<0.1", ">=60", "(3.5-5.1)", "120/80", "5.4H", "7.2*", "31%", "2.4E3",
		"5.4mmol/L", "14/03/2026", "14.03.2026", "14-Mar-2026", "08:15", "1:160",
	} {
		assert.Equal(t, Word{Text: text}, judgeWord(buildEvidence(text)))
	}
}

func TestJudgeWordMarksANumberThatOneCheckDoubts(t *testing.T) {
	for name, addDoubt := range map[string]func(*evidence){
		"readings differ":             func(e *evidence) { e.isConfirmed = false },
		"a digit fits no template":    func(e *evidence) { e.match.OCRCorrelation = 0.6 },
		"ink is unexplained":          func(e *evidence) { e.match.HasUnexplainedInk = true },
		"decimal points do not show":  func(e *evidence) { e.match.HasFaintSeparators = true },
		"faint ink touches the word":  func(e *evidence) { e.mayLackDigit = true },
		"small print, low confidence": func(e *evidence) { e.isSmallPrint, e.confidence = true, 80 },
	} {
		word := buildEvidence("46")
		addDoubt(&word)

		assert.True(t, judgeWord(word).IsUncertain, name)
	}
}

func TestJudgeWordPrefersTheTemplatesTextAndMarksIt(t *testing.T) {
	for misreadText, expectedText := range map[string]string{"46": "4.6", "6.39": "0.39", "260": "≥60", "51": "5↓", "$5.8": "≤5.8", "7B4": "784", "0.1": "<0.1"} {
		word := buildEvidence(misreadText)
		word.match.Text, word.match.Margin = expectedText, 1.5

		assert.Equal(t, Word{Text: expectedText, IsUncertain: true, AlternateText: misreadText}, judgeWord(word))
	}
}

func TestJudgeWordKeepsConfidentReadingsOverALooseMatch(t *testing.T) {
	word := buildEvidence("1.32")
	word.match = &glyphmatch.Match{Text: "1.82", Margin: 1.9, Correlation: 0.85, OCRCorrelation: 0.81}

	assert.Equal(t, Word{Text: "1.32", IsUncertain: true, AlternateText: "1.82"}, judgeWord(word))
}

func TestJudgeWordIgnoresAWeakTemplateMatch(t *testing.T) {
	for name, match := range map[string]glyphmatch.Match{
		"tie":               {Text: "13.8", Margin: 0.1, Correlation: 0.9, OCRCorrelation: 0.9},
		"worse digit":       {Text: "43.0", Margin: 1, Correlation: 0.6, OCRCorrelation: 0.9},
		"dropped separator": {Text: "130", Margin: 1, Correlation: 0.9, OCRCorrelation: 0.9},
		"malformed":         {Text: "1.3.0", Margin: 1, Correlation: 0.9, OCRCorrelation: 0.9},
	} {
		word := buildEvidence("13.0")
		word.match = &match

		assert.Equal(t, Word{Text: "13.0"}, judgeWord(word), name)
	}
}

func TestExtractNumbersKeepsOnlyWhatChangesTheMeaning(t *testing.T) {
	for text, expectedNumbers := range map[string]string{
		"(3.5 - 5.1)": "3.5 - 5.1", "3.5-5.1": "3.5 - 5.1", "5,4H": "5.4", "6,100": "6,100", "≥60": "> 60", ".5": ".5", "g/dL": "",
	} {
		assert.Equal(t, expectedNumbers, extractNumbers(text))
	}
}
