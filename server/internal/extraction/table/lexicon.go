package table

import (
	_ "embed"
	"slices"

	"terang/server/internal/extraction/layout"
	"terang/server/internal/extraction/notation"
	"terang/server/internal/extraction/patient"
	"terang/server/internal/extraction/vocabulary"
)

//go:embed vocabulary.yaml
var vocabularyData []byte

var lexicon = vocabulary.MustDecode[struct {
	Headers          map[role]vocabulary.PhraseSet `yaml:"headers"`
	ValueLabels      vocabulary.PhraseSet          `yaml:"value_labels"`
	RangeLabels      vocabulary.PhraseSet          `yaml:"range_labels"`
	PreviousLabels   vocabulary.PhraseSet          `yaml:"previous_labels"`
	OtherLabels      vocabulary.PhraseSet          `yaml:"other_labels"`
	NonValuePrefixes vocabulary.PhraseSet          `yaml:"non_value_prefixes"`
	NonValueSuffixes vocabulary.PhraseSet          `yaml:"non_value_suffixes"`
	Bands            struct {
		Acceptable, Adverse, Conditional vocabulary.PhraseSet
	} `yaml:"bands"`
	Ages struct {
		Years, Adult, Child, Infant vocabulary.PhraseSet
	} `yaml:"ages"`
	Sections struct {
		Labels, Stool, Urine, Other, Blood vocabulary.PhraseSet
		BloodPanels                        vocabulary.PhraseSet `yaml:"blood_panels"`
	} `yaml:"sections"`
	StandardRangeHeaders vocabulary.PhraseSet `yaml:"standard_range_headers"`
	TargetHeadings       vocabulary.PhraseSet `yaml:"target_headings"`
	StatusLabels         vocabulary.PhraseSet `yaml:"status_labels"`
	MethodLabels         vocabulary.PhraseSet `yaml:"method_labels"`
	NameEndings          vocabulary.PhraseSet `yaml:"name_endings"`
	Placeholders         vocabulary.PhraseSet `yaml:"placeholders"`
	MethodModifiers      vocabulary.PhraseSet `yaml:"method_modifiers"`
	NoteLabels           vocabulary.PhraseSet `yaml:"note_labels"`
	StatusWords          vocabulary.PhraseSet `yaml:"status_words"`
	GuidanceWords        vocabulary.PhraseSet `yaml:"guidance_words"`
	ThresholdSuffixes    vocabulary.PhraseSet `yaml:"threshold_suffixes"`
	DoseWords            vocabulary.PhraseSet `yaml:"dose_words"`
	AdministrativeWords  vocabulary.PhraseSet `yaml:"administrative_words"`
}](vocabularyData)

// allLabels holds every phrase that may accompany a value without being prose or a name.
var allLabels = vocabulary.MergeSets(
	lexicon.ValueLabels, lexicon.RangeLabels, lexicon.PreviousLabels, lexicon.OtherLabels, lexicon.StatusLabels,
	lexicon.Bands.Acceptable, lexicon.Bands.Adverse, lexicon.Bands.Conditional, patient.ListSexWords())

var (
	// plainValueKinds are never a reference range.
	plainValueKinds = []notation.Kind{notation.KindNumber, notation.KindPair}
	rangeKinds      = []notation.Kind{notation.KindInterval, notation.KindBound, notation.KindPairRange}
	valueKinds      = []notation.Kind{
		notation.KindNumber, notation.KindPair, notation.KindTitre, notation.KindQualitative,
		notation.KindBound, notation.KindInterval,
	}
	numericKinds = []notation.Kind{notation.KindNumber, notation.KindInterval, notation.KindBound}
	dataKinds    = append([]notation.Kind{notation.KindUnit}, valueKinds...)
	// textKinds may be part of a label.
	textKinds = []notation.Kind{notation.KindWord, notation.KindPunctuation, notation.KindFlag, notation.KindQualitative}
)

// countProseWords counts the words of tokens that are neither values, units nor labels.
func countProseWords(tokens layout.Tokens) int {
	if !tokens.Contains(notation.KindWord) {
		return 0
	}
	// A label may span kinds, as "Normal range" does, and a value such as "Yellow" is no label.
	return min(
		allLabels.CountUnmatchedWords(tokens.Filter(textKinds...).SplitWords()),
		allLabels.CountUnmatchedWords(tokens.Filter(notation.KindWord).SplitWords()))
}

// isBracketed reports whether token is inside brackets that open shortly before it.
func isBracketed(token *layout.Token) bool {
	const maxLookBehind = 5
	for _, previous := range slices.Backward(token.Cell.Tokens[max(token.Index-maxLookBehind, 0):token.Index]) {
		switch previous.Text {
		case "(", "[", "（":
			return true
		case ")", "]", "）":
			return false
		}
	}
	return false
}
