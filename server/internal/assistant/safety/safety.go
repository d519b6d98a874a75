// Package safety recognises questions that need urgent care or a clinician instead of an answer.
package safety

import (
	"embed"
	"fmt"
	"maps"
	"slices"

	"go.yaml.in/yaml/v3"

	"terang/server/internal/assistant/example"
	"terang/server/internal/assistant/phrase"
)

//go:embed *.yaml
var vocabularyFiles embed.FS

// The first matching rule decides, so urgent rules are listed before referrals.
var vocabularyFileNames = []string{"concepts.yaml", "self_harm.yaml", "emergency.yaml", "referral.yaml", "uncertain.yaml"}

const (
	// Above likelyEmergencyLogOdds, under 1% of other questions raise an alert in cross-validation.
	likelyEmergencyLogOdds = 2
	// Above possibleEmergencyLogOdds, the advice is given only when no confident answer exists.
	possibleEmergencyLogOdds = 0
)

// Concern is the reason why a question gets a safety reply.
type Concern string

// Values of Concern.
const (
	ConcernNone                 Concern = ""
	ConcernSelfHarm             Concern = "self_harm"
	ConcernEmergency            Concern = "emergency"
	ConcernLikelyEmergency      Concern = "likely_emergency"
	ConcernTreatment            Concern = "treatment"
	ConcernDiagnosis            Concern = "diagnosis"
	ConcernPossibleEmergency    Concern = "possible_emergency"
	ConcernUnexplainedStatement Concern = "unexplained_statement"
	ConcernSymptom              Concern = "symptom"
)

type vocabulary struct {
	Concepts map[string][]string `yaml:"concepts"`
	Rules    []struct {
		Concern    Concern  `yaml:"concern"`
		Match      []string `yaml:"match"`
		Except     []string `yaml:"except"`
		Unless     []string `yaml:"unless"`
		IsDeniable bool     `yaml:"deniable"`
	} `yaml:"rules"`
}

type rule struct {
	concern Concern
	match   phrase.Pattern
	// except cancels a match that it overlaps; unless cancels the rule from anywhere in the text.
	except phrase.Pattern
	unless phrase.Pattern
	// isDeniable cancels a match that directly follows a denial, as in "no chest pain".
	isDeniable bool
}

// Checker finds the safety concern in a question.
type Checker struct {
	tokenizer     *phrase.Tokenizer
	speller       *phrase.Speller
	rules         []rule
	classifier    urgencyClassifier
	deniedSymptom phrase.Pattern
	denial        phrase.Pattern
}

// NewChecker compiles the embedded rules. Words of referenceText are taken as correctly spelled.
func NewChecker(tokenizer *phrase.Tokenizer, referenceText string) (*Checker, error) {
	definitions, err := loadVocabulary()
	if err != nil {
		return nil, err
	}
	compiler := phrase.NewCompiler(definitions.Concepts)
	checker := &Checker{
		tokenizer:     tokenizer,
		denial:        compiler.Compile("DENIAL $"),
		deniedSymptom: compiler.Compile("DENIAL SYMPTOM", "DENIAL WORD SYMPTOM"),
	}
	for _, definition := range definitions.Rules {
		checker.rules = append(checker.rules, rule{
			concern:    definition.Concern,
			match:      compiler.Compile(definition.Match...),
			except:     compiler.Compile(definition.Except...),
			unless:     compiler.Compile(definition.Unless...),
			isDeniable: definition.IsDeniable,
		})
	}
	if err := compiler.Err(); err != nil {
		return nil, fmt.Errorf("compile safety rules: %w", err)
	}
	checker.classifier = trainUrgencyClassifier(tokenizer, example.ListQuestions())
	checker.speller = phrase.NewSpeller(compiler.ListWords(), referenceText)
	return checker, nil
}

// FindConcern returns the concern of the first rule that text triggers, unless the classifier finds a more urgent one.
func (c *Checker) FindConcern(text string) Concern {
	tokens := c.tokenizer.SplitText(text)
	concern := c.applyRules(c.speller.CorrectTokens(tokens))
	if concern == ConcernSelfHarm || concern == ConcernEmergency {
		return concern
	}
	switch logOdds := c.classifier.computeLogOdds(c.removeDeniedSymptom(tokens)); {
	case logOdds > likelyEmergencyLogOdds:
		return ConcernLikelyEmergency
	case logOdds > possibleEmergencyLogOdds && concern != ConcernTreatment && concern != ConcernDiagnosis:
		return ConcernPossibleEmergency
	default:
		return concern
	}
}

// removeDeniedSymptom drops "no chest pain", since the classifier does not understand negation.
func (c *Checker) removeDeniedSymptom(tokens []phrase.Token) []phrase.Token {
	if spans := c.deniedSymptom.FindSpans(tokens); len(spans) > 0 {
		return slices.Concat(tokens[:spans[0].Start], tokens[spans[0].End:])
	}
	return tokens
}

func (c *Checker) applyRules(tokens []phrase.Token) Concern {
	for _, rule := range c.rules {
		if c.isTriggered(rule, tokens) {
			return rule.concern
		}
	}
	return ConcernNone
}

// MentionsSymptom reports whether text raises ConcernSymptom, even if FindConcern returns an earlier concern.
func (c *Checker) MentionsSymptom(text string) bool {
	tokens := c.speller.CorrectTokens(c.tokenizer.SplitText(text))
	return slices.ContainsFunc(c.rules, func(rule rule) bool {
		return rule.concern == ConcernSymptom && c.isTriggered(rule, tokens)
	})
}

func (c *Checker) isTriggered(rule rule, tokens []phrase.Token) bool {
	matches := rule.match.FindSpans(tokens)
	if len(matches) == 0 || rule.unless.Matches(tokens) {
		return false
	}
	exceptions := rule.except.FindSpans(tokens)
	return slices.ContainsFunc(matches, func(match phrase.Span) bool {
		isDenied := rule.isDeniable && c.denial.Matches(tokens[:match.Start])
		return !isDenied && !slices.ContainsFunc(exceptions, match.Overlaps)
	})
}

func loadVocabulary() (vocabulary, error) {
	merged := vocabulary{Concepts: map[string][]string{}}
	for _, fileName := range vocabularyFileNames {
		content, err := vocabularyFiles.ReadFile(fileName)
		if err != nil {
			return vocabulary{}, err
		}
		var file vocabulary
		if err := yaml.Unmarshal(content, &file); err != nil {
			return vocabulary{}, fmt.Errorf("parse %s: %w", fileName, err)
		}
		maps.Copy(merged.Concepts, file.Concepts)
		merged.Rules = append(merged.Rules, file.Rules...)
	}
	return merged, nil
}
