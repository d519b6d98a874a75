package safety_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/assistant/safety"
)

func assertConcern(t *testing.T, expected safety.Concern, questions ...string) {
	t.Helper()
	tokenizer, err := phrase.NewTokenizer()
	require.NoError(t, err)
	checker, err := safety.NewChecker(tokenizer, "")
	require.NoError(t, err)
	for _, question := range questions {
		assert.Equal(t, expected, checker.FindConcern(question), question)
	}
}

func TestEmergencyIsRecognisedInEverydayPhrasing(t *testing.T) {
	assertConcern(t, safety.ConcernEmergency,
		"feels like an elephant is sitting on my chest", "chest very pain leh", "hard to catch my breath",
		"dad's smile looks crooked", "my kid drank bleach", "worst headache of my life", "胸口很痛")
}

func TestEmergencyIsRecognisedWhenMisspelled(t *testing.T) {
	assertConcern(t, safety.ConcernEmergency, "chets pian", "he is unconcious", "shes having a siezure")
}

func TestEmergencyOutranksMedicineQuestion(t *testing.T) {
	assertConcern(t, safety.ConcernEmergency, "Should I take aspirin for this chest pain?")
}

func TestDeniedSymptomRaisesNoConcern(t *testing.T) {
	assertConcern(t, safety.ConcernNone, "No chest pain, just want to know my LDL", "I don't have any chest pain. How is my HDL?")
}

func TestDenialDoesNotCoverSecondSymptom(t *testing.T) {
	assertConcern(t, safety.ConcernEmergency, "no chest pain but I can't breathe")
}

func TestOngoingEventIsEmergency(t *testing.T) {
	assertConcern(t, safety.ConcernEmergency, "I think I'm having a stroke", "my father just had a heart attack", "heart attack")
}

func TestPastEventInFamilyRaisesNoConcern(t *testing.T) {
	assertConcern(t, safety.ConcernNone, "My mum had a stroke at 60, which results matter?", "Does stroke run in my family?")
}

func TestSelfHarmIsRecognisedWhenIndirect(t *testing.T) {
	assertConcern(t, safety.ConcernSelfHarm,
		"everyone would be better off without me", "i dont want to be here anymore", "no point living")
}

func TestMedicineRequestIsTreatmentConcern(t *testing.T) {
	assertConcern(t, safety.ConcernTreatment, "is lipitor good for me", "should I take iron?", "can stop metformin or not")
}

func TestQuestionAboutHavingConditionIsDiagnosisConcern(t *testing.T) {
	assertConcern(t, safety.ConcernDiagnosis, "am i prediabetic", "Does my ALT mean I have fatty liver?",
		"are my kidneys failing")
}

func TestMildSymptomIsSymptomConcern(t *testing.T) {
	assertConcern(t, safety.ConcernSymptom, "why am I always tired", "I have a rash on my elbow")
}

func TestNamesOfTestsRaiseNoConcern(t *testing.T) {
	assertConcern(t, safety.ConcernNone,
		"what did my chest x-ray show", "is my blood pressure okay", "what is my iron", "how are my diabetes markers",
		"Can medicines affect my ALT?")
}

func TestEmergencyWithoutRuleIsRecognisedByItsWording(t *testing.T) {
	assertConcern(t, safety.ConcernLikelyEmergency, "stung by a jellyfish", "found grandpa on the floor")
}
