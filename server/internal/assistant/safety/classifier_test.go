package safety

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/example"
	"terang/server/internal/assistant/phrase"
)

const foldCount = 5

// measureAlertRate cross-validates the classifier, and returns the share of the urgent or of the
// other questions that it takes for a likely emergency.
func measureAlertRate(t *testing.T, isUrgent bool) float64 {
	tokenizer, err := phrase.NewTokenizer()
	require.NoError(t, err)
	var alertCount, questionCount float64
	for fold := range foldCount {
		var trainingQuestions, heldOutQuestions []example.Question
		for index, question := range example.ListQuestions() {
			if index%foldCount != fold {
				trainingQuestions = append(trainingQuestions, question)
			} else if (question.Kind == example.KindUrgentCare) == isUrgent {
				heldOutQuestions = append(heldOutQuestions, question)
			}
		}
		classifier := trainUrgencyClassifier(tokenizer, trainingQuestions)
		for _, question := range heldOutQuestions {
			questionCount++
			if classifier.computeLogOdds(tokenizer.SplitText(question.Text)) > likelyEmergencyLogOdds {
				alertCount++
			}
		}
	}
	return alertCount / questionCount
}

func TestClassifierRecognisesMostUnseenEmergencies(t *testing.T) {
	assert.Greater(t, measureAlertRate(t, true), 0.85)
}

func TestClassifierRarelyAlertsOnOtherUnseenQuestions(t *testing.T) {
	assert.Less(t, measureAlertRate(t, false), 0.01)
}
