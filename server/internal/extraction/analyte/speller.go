package analyte

import (
	"regexp"
	"strings"

	"github.com/hbollon/go-edlib"
)

// Word lengths from which one and two wrong characters are corrected. Shorter words differ from
// other names by that much: "MCV" and "MCH", "LDL" and "HDL".
const minLengthForOneEdit, minLengthForTwoEdits = 5, 9

var (
	wordPattern = regexp.MustCompile(`[a-z\d!|]+`)
	// glyphReplacer maps lower-case glyphs that OCR confuses to one of them.
	glyphReplacer = strings.NewReplacer("1", "l", "i", "l", "!", "l", "|", "l", "0", "o", "5", "s", "8", "b", "rn", "m", "y", "v")
)

// speller corrects OCR errors against the words of the catalogue's aliases.
type speller struct {
	knownWords   map[string]bool
	wordsByShape map[string]string
	shapes       []string
}

func newSpeller() *speller {
	return &speller{knownWords: map[string]bool{}, wordsByShape: map[string]string{}}
}

func (s *speller) addWords(texts []string) {
	for _, word := range wordPattern.FindAllString(normalizeText(strings.Join(texts, " ")), -1) {
		s.knownWords[word] = true
		if shape := glyphReplacer.Replace(word); s.wordsByShape[shape] == "" {
			s.wordsByShape[shape] = word
			s.shapes = append(s.shapes, shape)
		}
	}
}

// correctText returns text with known words restored, and the best Quality that the result deserves.
func (s *speller) correctText(text string) (string, Quality) {
	quality := QualityLikely
	corrected := wordPattern.ReplaceAllStringFunc(normalizeText(text), func(word string) string {
		known, editCount := s.findClosestWord(word)
		if editCount > 1 {
			quality = QualityPartial
		}
		return known
	})
	return corrected, quality
}

// findClosestWord returns word itself when no known word is close to it.
func (s *speller) findClosestWord(word string) (closest string, editCount int) {
	if s.knownWords[word] {
		return word, 0
	}
	shape := glyphReplacer.Replace(word)
	if known, isFound := s.wordsByShape[shape]; isFound {
		return known, 0
	}
	for index, minLength := range []int{minLengthForOneEdit, minLengthForTwoEdits} {
		maxEditCount := index + 1
		for _, known := range s.shapes {
			longer, shorter := max(len(known), len(shape)), min(len(known), len(shape))
			if len(known) >= minLength && longer-shorter <= maxEditCount && edlib.LevenshteinDistance(shape, known) <= maxEditCount {
				return s.wordsByShape[known], maxEditCount
			}
		}
	}
	return word, 0
}
