package question

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"terang/server/internal/assistant/phrase"
	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
)

// maxNameLength is the number of tokens in the longest name that is looked up.
const maxNameLength = 8

// subjectToken replaces each name, so that the words of "high density lipoprotein" are not read as
// an intent, and so that patterns can refer to any subject.
var subjectToken = phrase.Token{Word: "subject", Stem: "subject"}

// subjectFinder recognises the catalogue's aliases, the glossary's terms and lay terms.
type subjectFinder struct {
	layTerms   []layTerm
	codesByKey map[string][]string
	termsByKey map[string]string
	// words holds the words of the aliases and terms, for the speller.
	words []string
}

type layTerm struct {
	pattern  phrase.Pattern
	subjects Subjects
}

func newSubjectFinder(
	definitions vocabulary, compiler *phrase.Compiler, tokenizer *phrase.Tokenizer,
	catalogue *biomarker.Catalogue, glossary *explanation.Glossary,
) (*subjectFinder, error) {
	finder := &subjectFinder{codesByKey: map[string][]string{}, termsByKey: map[string]string{}}
	for _, definition := range definitions.Subjects {
		subjects, err := resolveSubjects(catalogue, definition)
		if err != nil {
			return nil, err
		}
		finder.layTerms = append(finder.layTerms, layTerm{compiler.Compile(definition.Match...), subjects})
	}
	// A shared alias stands for the first specimen that has it, so "creatinine" is not urine creatinine.
	specimensByKey := map[string]string{}
	for _, marker := range catalogue.ListBiomarkers() {
		for _, alias := range append([]string{marker.SentenceName}, marker.Aliases...) {
			key := finder.registerName(tokenizer.SplitText(alias))
			specimensByKey[key] = cmp.Or(specimensByKey[key], marker.Specimen)
			if specimensByKey[key] == marker.Specimen && !slices.Contains(definitions.IgnoredAliases, strings.ToLower(alias)) {
				finder.codesByKey[key] = appendDistinct(finder.codesByKey[key], marker.Code)
			}
		}
	}
	for _, term := range glossary.ListTerms() {
		for _, alias := range append([]string{term.Name}, term.Aliases...) {
			finder.termsByKey[finder.registerName(tokenizer.SplitText(alias))] = term.Name
		}
	}
	return finder, nil
}

func resolveSubjects(catalogue *biomarker.Catalogue, definition subjectDefinition) (Subjects, error) {
	codes := definition.Biomarkers
	for _, code := range slices.Concat(codes, definition.RelatedBiomarkers) {
		if _, isKnown := catalogue.FindBiomarker(code); !isKnown {
			return Subjects{}, fmt.Errorf("subjects.yaml names unknown biomarker %q", code)
		}
	}
	for _, marker := range catalogue.ListBiomarkers() {
		if marker.Panel.Code == definition.Panel {
			codes = appendDistinct(codes, marker.Code)
		}
	}
	codes = appendDistinct(codes, definition.RelatedBiomarkers...)
	subjects := Subjects{Metrics: definition.Metrics, Terms: definition.Terms, OrganWords: definition.OrganWords}
	if len(codes) > 0 {
		subjects.BiomarkerGroups = [][]string{codes}
	}
	return subjects, nil
}

// registerName records the words of a name and returns its lookup key.
func (f *subjectFinder) registerName(tokens []phrase.Token) string {
	for _, token := range tokens {
		f.words = append(f.words, token.Word)
	}
	return buildNameKey(tokens)
}

func buildNameKey(tokens []phrase.Token) string {
	var key strings.Builder
	for _, token := range tokens {
		key.WriteString(token.Stem + " ")
	}
	return key.String()
}

// extractSubjects returns the subjects that tokens name, and tokens with each name replaced by subjectToken.
func (f *subjectFinder) extractSubjects(tokens []phrase.Token) (Subjects, []phrase.Token) {
	var subjects Subjects
	var maskedTokens []phrase.Token
	for start := 0; start < len(tokens); {
		named, end := f.matchLongestName(tokens, start)
		if named.IsEmpty() {
			end = max(end, start+1)
			maskedTokens = append(maskedTokens, tokens[start:end]...)
		} else {
			maskedTokens = append(maskedTokens, subjectToken)
		}
		subjects.addSubjects(named)
		start = end
	}
	return subjects, maskedTokens
}

// matchLongestName prefers a lay term to an alias of the same length. A glossary term is kept beside either.
func (f *subjectFinder) matchLongestName(tokens []phrase.Token, start int) (Subjects, int) {
	named, longestEnd := Subjects{}, start
	for _, term := range f.layTerms {
		for _, end := range term.pattern(tokens, start) {
			if end > longestEnd {
				named, longestEnd = term.subjects, end
			}
		}
	}
	for end := max(longestEnd, start+1); end <= min(start+maxNameLength, len(tokens)); end++ {
		key := buildNameKey(tokens[start:end])
		if codes, isAlias := f.codesByKey[key]; isAlias && end > longestEnd {
			named, longestEnd = Subjects{BiomarkerGroups: [][]string{codes}}, end
		}
		if termName, isTerm := f.termsByKey[key]; isTerm {
			if end > longestEnd {
				named, longestEnd = Subjects{}, end
			}
			named.Terms = []string{termName}
		}
	}
	return named, longestEnd
}

func (s *Subjects) addSubjects(other Subjects) {
	for _, codes := range other.BiomarkerGroups {
		if !slices.ContainsFunc(s.BiomarkerGroups, func(group []string) bool { return slices.Equal(group, codes) }) {
			s.BiomarkerGroups = append(s.BiomarkerGroups, codes)
		}
	}
	s.Metrics = appendDistinct(s.Metrics, other.Metrics...)
	s.Terms = appendDistinct(s.Terms, other.Terms...)
	s.OrganWords = appendDistinct(s.OrganWords, other.OrganWords...)
}

func appendDistinct[T comparable](items []T, additions ...T) []T {
	for _, addition := range additions {
		if !slices.Contains(items, addition) {
			items = append(items, addition)
		}
	}
	return items
}
