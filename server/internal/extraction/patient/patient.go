// Package patient reads what a report prints about its subject, and masks identifiers in text.
package patient

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/vocabulary"
)

//go:embed vocabulary.yaml
var vocabularyData []byte

var lexicon = vocabulary.MustDecode[struct {
	NameLabels           vocabulary.PhraseSet `yaml:"name_labels"`
	Titles               vocabulary.PhraseSet `yaml:"titles"`
	NonNameWords         vocabulary.PhraseSet `yaml:"non_name_words"`
	CommonWords          vocabulary.PhraseSet `yaml:"common_words"`
	SexLabels            vocabulary.PhraseSet `yaml:"sex_labels"`
	MaleWords            vocabulary.PhraseSet `yaml:"male_words"`
	FemaleWords          vocabulary.PhraseSet `yaml:"female_words"`
	MaleTitles           vocabulary.PhraseSet `yaml:"male_titles"`
	FemaleTitles         vocabulary.PhraseSet `yaml:"female_titles"`
	FastingStatements    vocabulary.PhraseSet `yaml:"fasting_statements"`
	NonFastingStatements vocabulary.PhraseSet `yaml:"non_fasting_statements"`
}](vocabularyData)

const (
	// maxSexLabelDistance, in words, reaches the value of "Age/Sex: 45 years / M".
	maxSexLabelDistance = 4
	maxNameTokenCount   = 8
)

// ageAndSexPattern matches the unlabelled forms "45Y/F" and "45 years, Male".
var ageAndSexPattern = regexp.MustCompile(`(?i)\b(\d{1,3}) ?(?:y|yo|yrs?|years?)(?: old)?[ /,|·]+(m|f|male|female)\b`)

// Details holds the facts about the subject that affect how results are read. The name is kept
// only to mask it.
type Details struct {
	// Sex is empty when the report does not print it.
	Sex biomarker.Sex
	// AgeYears is nil when the report does not print it.
	AgeYears  *int
	IsFasting bool
	nameWords map[string]bool
}

// ReadDetails reads the labelled fields of pages.
func ReadDetails(pages []layout.Page) Details {
	details := Details{nameWords: map[string]bool{}}
	isNonFasting := false
	for _, page := range pages {
		for _, line := range page.Lines {
			var words vocabulary.Words
			for _, cell := range line.Cells {
				words = append(words, cell.Terms...)
			}
			if details.Sex == "" {
				details.Sex = readSex(line, words)
			}
			if details.AgeYears == nil {
				details.AgeYears = readAge(line)
			}
			details.IsFasting = details.IsFasting || lexicon.FastingStatements.OccursIn(words)
			isNonFasting = isNonFasting || lexicon.NonFastingStatements.OccursIn(words)
			details.readNames(line)
		}
	}
	details.IsFasting = details.IsFasting && !isNonFasting
	return details
}

func readSex(line layout.Line, words vocabulary.Words) biomarker.Sex {
	var candidates vocabulary.Words
	if index := slices.IndexFunc(words, func(word string) bool { return lexicon.SexLabels.Matches(vocabulary.Words{word}) }); index >= 0 {
		candidates = words[index:min(index+1+maxSexLabelDistance, len(words))]
	} else if groups := ageAndSexPattern.FindStringSubmatch(line.String()); groups != nil {
		candidates = vocabulary.SplitWords(groups[2])
	}
	if line.Tokens.Contains(notation.KindBound) || slices.Contains(candidates, "hormone") {
		return ""
	}
	return ClassifySex(candidates)
}

// ClassifySex returns the one sex that words name, or "".
func ClassifySex(words vocabulary.Words) biomarker.Sex {
	return selectSex(words, lexicon.MaleWords, lexicon.FemaleWords)
}

// ListSexWords returns the words that ClassifySex recognises.
func ListSexWords() vocabulary.PhraseSet {
	return vocabulary.MergeSets(lexicon.MaleWords, lexicon.FemaleWords)
}

func selectSex(words vocabulary.Words, maleWords, femaleWords vocabulary.PhraseSet) biomarker.Sex {
	switch isMale, isFemale := maleWords.OccursIn(words), femaleWords.OccursIn(words); {
	case isMale == isFemale:
		return ""
	case isMale:
		return biomarker.SexMale
	default:
		return biomarker.SexFemale
	}
}

// readNames records the words after a label such as "Patient:" or a title such as "Mdm".
func (d *Details) readNames(line layout.Line) {
	for index, token := range line.Tokens {
		if token.Index > 0 {
			continue
		}
		words := token.Cell.Terms
		labelLength := lexicon.NameLabels.MeasurePrefix(words)
		if labelLength == 0 && lexicon.Titles.MeasurePrefix(words) == 0 {
			continue
		}
		name := takeNameWords(line.Tokens[index:], labelLength)
		if d.Sex == "" {
			d.Sex = selectSex(name, lexicon.MaleTitles, lexicon.FemaleTitles)
		}
		for _, word := range name {
			if len(word) > 1 && !lexicon.NonNameWords.Matches(vocabulary.Words{word}) {
				d.nameWords[word] = true
			}
		}
	}
}

// takeNameWords returns the words of the cell that follows a label of labelLength words.
func takeNameWords(tokens layout.Tokens, labelLength int) vocabulary.Words {
	isSalutation := labelLength == 0 || strings.EqualFold(tokens[0].Text, "dear")
	for ; labelLength > 0 && len(tokens) > 0; tokens = tokens[1:] {
		labelLength -= len(vocabulary.SplitWords(tokens[0].Text))
	}
	// A translation of the label has no Latin words.
	hasColon := false
	for ; len(tokens) > 0 && len(vocabulary.SplitWords(tokens[0].Text)) == 0; tokens = tokens[1:] {
		hasColon = hasColon || tokens[0].Text == ":"
	}
	if len(tokens) == 0 || (!hasColon && !isSalutation && tokens[0].Index > 0) {
		return nil
	}
	name := tokens[:min(len(tokens), maxNameTokenCount)].FilterByCell(tokens[0].Cell)
	if end := slices.IndexFunc(name, startsNextField); end >= 0 {
		name = name[:end]
	}
	return name.SplitWords()
}

func startsNextField(token *layout.Token) bool {
	return token.GetNext().HasText(":") || strings.ContainsAny(token.Text, "0123456789")
}
