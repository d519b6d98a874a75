package family

import (
	_ "embed"
	"fmt"
	"slices"

	"go.yaml.in/yaml/v3"

	"terang/server/internal/biomarker"
)

//go:embed conditions.yaml
var conditionsFile []byte

// Condition is an entry of the table that links family conditions to biomarkers.
type Condition struct {
	Name string `yaml:"name"`
	// SentenceName is Name as written mid-sentence.
	SentenceName string   `yaml:"sentence_name"`
	Aliases      []string `yaml:"aliases"`
	// BiomarkerCodes has the most closely related biomarker first, and may be empty.
	BiomarkerCodes []string `yaml:"biomarkers"`
	// Source supports the link. It is zero when BiomarkerCodes is empty.
	Source biomarker.Source `yaml:"source"`
}

// Link is a condition with the relatives whose entries name it.
type Link struct {
	Condition *Condition
	Relatives []Relative
}

// ConditionTable recognises conditions in free text. It is safe for concurrent use.
type ConditionTable struct {
	conditions []*Condition
	// phrases is ordered longest first.
	phrases []phrase
}

// LoadConditionTable parses the embedded table.
func LoadConditionTable() (*ConditionTable, error) {
	var file struct {
		Conditions       []*Condition `yaml:"conditions"`
		UnrelatedPhrases []string     `yaml:"unrelated_phrases"`
	}
	if err := yaml.Unmarshal(conditionsFile, &file); err != nil {
		return nil, fmt.Errorf("parse conditions.yaml: %w", err)
	}
	table := &ConditionTable{conditions: file.Conditions}
	for _, text := range file.UnrelatedPhrases {
		table.phrases = append(table.phrases, phrase{words: splitWords(text)})
	}
	for _, condition := range file.Conditions {
		for _, text := range append([]string{condition.Name}, condition.Aliases...) {
			table.phrases = append(table.phrases, phrase{words: splitWords(text), condition: condition})
		}
	}
	slices.SortStableFunc(table.phrases, func(a, b phrase) int { return len(b.words) - len(a.words) })
	return table, nil
}

// ListConditions returns the conditions to suggest, the most common first.
func (t *ConditionTable) ListConditions() []*Condition {
	return slices.Clone(t.conditions)
}

// FindLinks returns, in table order, the conditions of relatives that are linked to biomarkers.
func (t *ConditionTable) FindLinks(relatives []Relative) []Link {
	relativesByCondition := map[*Condition][]Relative{}
	for _, relative := range relatives {
		for _, condition := range t.MatchConditions(relative.Condition) {
			relativesByCondition[condition] = append(relativesByCondition[condition], relative)
		}
	}
	var links []Link
	for _, condition := range t.conditions {
		if affected := relativesByCondition[condition]; len(affected) > 0 && len(condition.BiomarkerCodes) > 0 {
			links = append(links, Link{Condition: condition, Relatives: affected})
		}
	}
	return links
}
