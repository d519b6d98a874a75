package analyte

import (
	"math/bits"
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
	shapes       []wordShape
}

// wordShape is a word after glyphReplacer, with one bit set for each different character.
type wordShape struct {
	text         string
	characterSet uint64
}

func computeShape(word string) wordShape {
	shape := wordShape{text: glyphReplacer.Replace(word)}
	for _, character := range shape.text {
		shape.characterSet |= 1 << (character % 64)
	}
	return shape
}

// isWithinEdits skips the edit distance for most pairs: an edit changes the length by at most one and
// the character set by at most two.
func (w wordShape) isWithinEdits(other wordShape, maxEditCount int) bool {
	return bits.OnesCount64(w.characterSet^other.characterSet) <= 2*maxEditCount &&
		max(len(w.text)-len(other.text), len(other.text)-len(w.text)) <= maxEditCount &&
		edlib.LevenshteinDistance(w.text, other.text) <= maxEditCount
}

func newSpeller() *speller {
	return &speller{knownWords: map[string]bool{}, wordsByShape: map[string]string{}}
}

func (s *speller) addWords(texts []string) {
	for _, word := range wordPattern.FindAllString(normalizeText(strings.Join(texts, " ")), -1) {
		if s.knownWords[word] {
			continue
		}
		s.knownWords[word] = true
		if shape := computeShape(word); s.wordsByShape[shape.text] == "" {
			s.wordsByShape[shape.text] = word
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
	shape := computeShape(word)
	if known, isFound := s.wordsByShape[shape.text]; isFound {
		return known, 0
	}
	for index, minLength := range []int{minLengthForOneEdit, minLengthForTwoEdits} {
		maxEditCount := index + 1
		for _, known := range s.shapes {
			if len(known.text) >= minLength && shape.isWithinEdits(known, maxEditCount) {
				return s.wordsByShape[known.text], maxEditCount
			}
		}
	}
	return word, 0
}
