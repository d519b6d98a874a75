package question

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/kljensen/snowball/english"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
)

// Parser turns text into a Question. It is safe for concurrent use.
type Parser struct {
	tokenizer *phrase.Tokenizer
	speller   *phrase.Speller
	subjects  *subjectFinder
	// knownStems holds the vocabulary's stems. Any other content word may name something unsupported.
	knownStems map[string]bool

	classifyIntent classifier[Intent]
	classifyTopic  classifier[Topic]
	classifyFlag   classifier[biomarker.Flag]
	classifyUnit   classifier[string]

	outOfScope, unsupportedSubject, otherPersonsRecord, ownInterest, beforeReport phrase.Pattern
	firstPerson, possessive, backReference, continuation, wholeRecord             phrase.Pattern
}

// unknownToken replaces each content word outside the vocabulary, so that patterns can refer to one.
var unknownToken = phrase.Token{Word: "unknown", Stem: "unknown"}

const (
	// maxBareQueryLength is the number of tokens in a query that only names its subject, as "my LDL please" does.
	maxBareQueryLength = 5
	// maxIncidentalWordCount is the number of unknown words that a clear question has, as the name of a dish.
	maxIncidentalWordCount = 3
)

var intentsNeedingSubject = []Intent{IntentValue, IntentDefinition, IntentDate, IntentFirst, IntentPrevious, IntentWeekend}

// NewParser compiles the vocabulary. Words of referenceText are taken as correctly spelled.
func NewParser(
	tokenizer *phrase.Tokenizer, catalogue *biomarker.Catalogue, glossary *explanation.Glossary, referenceText string,
) (*Parser, error) {
	definitions, err := loadVocabulary()
	if err != nil {
		return nil, err
	}
	compiler := phrase.NewCompiler(definitions.Concepts)
	subjects, err := newSubjectFinder(definitions, compiler, tokenizer, catalogue, glossary)
	if err != nil {
		return nil, err
	}
	parser := &Parser{
		tokenizer:          tokenizer,
		subjects:           subjects,
		knownStems:         map[string]bool{},
		classifyIntent:     compileClassifier(compiler, definitions.Intents),
		classifyTopic:      compileClassifier(compiler, definitions.Topics),
		classifyFlag:       compileClassifier(compiler, definitions.Flags),
		classifyUnit:       compileClassifier(compiler, definitions.Units),
		outOfScope:         compiler.Compile("OUT_OF_SCOPE"),
		unsupportedSubject: compiler.Compile("UNSUPPORTED_SUBJECT"),
		otherPersonsRecord: compiler.Compile("OTHER_PERSONS_RECORD"),
		ownInterest:        compiler.Compile("OWN_INTEREST"),
		beforeReport:       compiler.Compile("BEFORE_REPORT"),
		firstPerson:        compiler.Compile("FIRST_PERSON"),
		possessive:         compiler.Compile("my subject"),
		backReference:      compiler.Compile("BACK_REFERENCE"),
		continuation:       compiler.Compile("CONTINUATION"),
		wholeRecord:        compiler.Compile("WHOLE_RECORD"),
	}
	if err := compiler.Err(); err != nil {
		return nil, fmt.Errorf("compile question vocabulary: %w", err)
	}
	words := slices.Concat(compiler.ListWords(), phrase.SplitWords(definitions.FillerWords))
	for _, word := range words {
		parser.knownStems[english.Stem(word, false)] = true
	}
	parser.speller = phrase.NewSpeller(slices.Concat(words, subjects.words), referenceText)
	return parser, nil
}

// Parse reads text, completing a follow-up from previous, which may be nil. It returns false when
// text is not a question about the member's records.
func (p *Parser) Parse(text string, previous *Turn, today time.Time) (Question, bool) {
	subjects, tokens := p.subjects.extractSubjects(p.speller.CorrectTokens(p.tokenizer.SplitText(text)))
	context := periodContext{today: today, anchor: today}
	if previous != nil && !previous.AnswerDate.IsZero() {
		context.anchor = previous.AnswerDate
	}
	periods := parsePeriods(tokens, context)

	tokens, unknownCount := p.maskUnknownWords(tokens)
	parsed := Question{
		Intent: p.classifyIntent(tokens), Topic: p.classifyTopic(tokens), Subjects: subjects,
		Periods: periods, Unit: p.classifyUnit(tokens), Flag: p.classifyFlag(tokens), Text: text,
		IsPossessive: p.possessive.Matches(tokens), IsBeforeReport: p.beforeReport.Matches(tokens),
	}
	isAboutOtherPerson := p.otherPersonsRecord.Matches(tokens) && !p.ownInterest.Matches(tokens)
	if isAboutOtherPerson || p.outOfScope.Matches(tokens) || p.namesUnsupportedSubject(parsed, tokens) {
		return Question{Text: text}, false
	}
	if previous != nil && p.isFollowUp(parsed, tokens, unknownCount) {
		return p.completeFollowUp(parsed, previous, tokens), true
	}
	if !p.isAboutRecords(parsed, tokens, unknownCount) {
		return Question{Text: text}, false
	}
	parsed.IsVague = len(tokens) > maxBareQueryLength &&
		(parsed.Intent == "" && unknownCount > 0 || !parsed.IsPossessive && unknownCount > maxIncidentalWordCount)
	parsed.Intent = cmp.Or(parsed.Intent, IntentValue)
	return parsed, true
}

func (p *Parser) maskUnknownWords(tokens []phrase.Token) (maskedTokens []phrase.Token, unknownCount int) {
	for _, token := range tokens {
		if !p.knownStems[token.Stem] && !token.IsNumber() && !english.IsStopWord(token.Word) {
			token = unknownToken
			unknownCount++
		}
		maskedTokens = append(maskedTokens, token)
	}
	return maskedTokens, unknownCount
}

// namesUnsupportedSubject detects "is my zinc result normal?", which must not be answered from other results.
func (p *Parser) namesUnsupportedSubject(parsed Question, tokens []phrase.Token) bool {
	isOpenTopic := parsed.Topic == TopicFamily || parsed.Topic == TopicImaging
	return parsed.IsEmpty() && !isOpenTopic && p.unsupportedSubject.Matches(tokens)
}

// isAboutRecords accepts unknown words only beside a subject, or two other signs that the member means their own records.
func (p *Parser) isAboutRecords(parsed Question, tokens []phrase.Token, unknownCount int) bool {
	hasIntent := parsed.Intent != ""
	namesRecords := !parsed.IsEmpty() || parsed.Topic != TopicNone || parsed.Intent == IntentDoctorQuestions
	if unknownCount == 0 {
		return namesRecords || hasIntent && !slices.Contains(intentsNeedingSubject, parsed.Intent)
	}
	return !parsed.IsEmpty() || namesRecords && (hasIntent && unknownCount == 1 || p.firstPerson.Matches(tokens))
}
