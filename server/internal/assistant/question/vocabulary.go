package question

import (
	_ "embed"
	"errors"
	"fmt"
	"slices"

	"go.yaml.in/yaml/v3"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/biomarker"
	"terang/server/internal/metric"
)

var (
	//go:embed concepts.yaml
	conceptsFile []byte
	//go:embed intents.yaml
	intentsFile []byte
	//go:embed subjects.yaml
	subjectsFile []byte
)

type vocabulary struct {
	Concepts       map[string][]string              `yaml:"concepts"`
	Intents        []ruleDefinition[Intent]         `yaml:"intents"`
	Topics         []ruleDefinition[Topic]          `yaml:"topics"`
	Flags          []ruleDefinition[biomarker.Flag] `yaml:"flags"`
	Units          []ruleDefinition[string]         `yaml:"units"`
	Subjects       []subjectDefinition              `yaml:"subjects"`
	IgnoredAliases []string                         `yaml:"ignored_aliases"`
	FillerWords    string                           `yaml:"filler_words"`
}

type subjectDefinition struct {
	Match             []string     `yaml:"match"`
	Biomarkers        []string     `yaml:"biomarkers"`
	Panel             string       `yaml:"panel"`
	Metrics           []metric.Key `yaml:"metrics"`
	Terms             []string     `yaml:"terms"`
	RelatedBiomarkers []string     `yaml:"related_biomarkers"`
	OrganWords        []string     `yaml:"organ_words"`
}

type ruleDefinition[T any] struct {
	Value T        `yaml:"value"`
	Match []string `yaml:"match"`
}

func loadVocabulary() (vocabulary, error) {
	var merged vocabulary
	err := errors.Join(
		yaml.Unmarshal(conceptsFile, &merged), yaml.Unmarshal(intentsFile, &merged), yaml.Unmarshal(subjectsFile, &merged),
	)
	if err != nil {
		return vocabulary{}, fmt.Errorf("parse question vocabulary: %w", err)
	}
	return merged, nil
}

// classifier returns the value of the first rule that matches tokens, or the zero value.
type classifier[T any] func(tokens []phrase.Token) T

func compileClassifier[T any](compiler *phrase.Compiler, rules []ruleDefinition[T]) classifier[T] {
	patterns := make([]phrase.Pattern, len(rules))
	for index, rule := range rules {
		patterns[index] = compiler.Compile(rule.Match...)
	}
	return func(tokens []phrase.Token) (value T) {
		if index := slices.IndexFunc(patterns, func(pattern phrase.Pattern) bool { return pattern.Matches(tokens) }); index >= 0 {
			value = rules[index].Value
		}
		return value
	}
}
