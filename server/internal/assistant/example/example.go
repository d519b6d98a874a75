// Package example holds model-labelled questions. They train the urgency classifier, and the tests
// check that each gets its labelled reply.
package example

import (
	_ "embed"
	"strings"
)

//go:embed questions.tsv
var questionsFile string

// KindUrgentCare is the Kind of an emergency or of self-harm.
const KindUrgentCare = "urgent_care"

// Question is a line of questions.tsv.
type Question struct {
	// Kind is the kind of reply that the question should get.
	Kind string
	// Citation is what the reply should cite: a biomarker code, a metric, "family", "any" or nothing.
	Citation string
	// PreviousText is empty unless Text is a follow-up.
	PreviousText string
	Text         string
}

// ListQuestions returns every labelled question.
func ListQuestions() []Question {
	var questions []Question
	for _, line := range strings.Split(strings.TrimSpace(questionsFile), "\n")[1:] {
		fields := strings.Split(line, "\t")
		questions = append(questions, Question{Kind: fields[0], Citation: fields[1], PreviousText: fields[2], Text: fields[3]})
	}
	return questions
}
