package answer

import (
	"strings"
	"time"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/assistant/question"
	"terang/server/internal/assistant/safety"
	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
	"terang/server/internal/family"
)

// References are the texts that general statements come from.
type References struct {
	Catalogue  *biomarker.Catalogue
	Glossary   *explanation.Glossary
	Conditions *family.ConditionTable
}

// Request is one question with its context.
type Request struct {
	Text  string
	Today time.Time
	// LoadPreviousTurn returns nil at the start of a conversation.
	LoadPreviousTurn func() (*question.Turn, error)
	// LoadRecords gathers the facts that a parsed question needs.
	LoadRecords func(question.Question) (Records, error)
}

// Responder answers questions. It is safe for concurrent use.
type Responder struct {
	references References
	checker    *safety.Checker
	parser     *question.Parser
}

// NewResponder compiles the safety rules and the question vocabulary.
func NewResponder(references References) (*Responder, error) {
	tokenizer, err := phrase.NewTokenizer()
	if err != nil {
		return nil, err
	}
	referenceText := references.joinReferenceText()
	checker, err := safety.NewChecker(tokenizer, referenceText)
	if err != nil {
		return nil, err
	}
	parser, err := question.NewParser(tokenizer, references.Catalogue, references.Glossary, referenceText)
	if err != nil {
		return nil, err
	}
	return &Responder{references: references, checker: checker, parser: parser}, nil
}

// AnswerQuestion runs the five steps: safety check, parse, gather facts, compose and verify.
func (r *Responder) AnswerQuestion(request Request) (Answer, error) {
	concern := r.checker.FindConcern(request.Text)
	if reply, isUrgent := urgentReplies[concern]; isUrgent {
		return reply, nil
	}
	reply, err := r.answerFromRecords(request, concern)
	if err != nil && concern == safety.ConcernPossibleEmergency {
		// A database failure must not withhold the advice.
		return possibleEmergencyReply, nil
	}
	return reply, err
}

func (r *Responder) answerFromRecords(request Request, concern safety.Concern) (Answer, error) {
	previousTurn, err := request.LoadPreviousTurn()
	if err != nil {
		return Answer{}, err
	}
	parsed, isUnderstood := r.parser.Parse(request.Text, previousTurn, request.Today)

	records, err := request.LoadRecords(parsed)
	if err != nil {
		return Answer{}, err
	}

	reply := &composer{References: r.references, Records: records, question: parsed}
	if isUnderstood {
		reply.composeAnswer()
	}
	if reply.mayBeEmergency(concern) {
		return possibleEmergencyReply, nil
	}
	isUncertain := concern == safety.ConcernPossibleEmergency || concern == safety.ConcernUnexplainedStatement
	if isUncertain && r.checker.MentionsSymptom(request.Text) {
		reply.addRemark(newParagraph, referralTexts[safety.ConcernSymptom])
	}
	return reply.chooseReply(concern), nil
}

// SuggestQuestions returns questions that records can answer, or nothing when records are empty.
func (r *Responder) SuggestQuestions(records Records) []string {
	return (&composer{References: r.references, Records: records}).suggestOpeningQuestions()
}

// joinReferenceText returns the reference texts, whose words the spellers take as correctly spelled.
func (r References) joinReferenceText() string {
	var texts []string
	for _, marker := range r.Catalogue.ListBiomarkers() {
		wording := marker.Explanation
		texts = append(texts, wording.Measures, wording.High, wording.Low, wording.Influences)
		texts = append(texts, marker.Aliases...)
	}
	for _, term := range r.Glossary.ListTerms() {
		texts = append(texts, term.Name, term.Definition)
	}
	return strings.Join(texts, " ")
}

// getSource returns the zero Source for an unknown topic, which then fails verification.
func (r References) getSource(topic string) biomarker.Source {
	source, _ := r.Catalogue.FindSource(topic)
	return source
}
