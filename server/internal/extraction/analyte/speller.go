package analyte

import (
	"math/bits"
	"regexp"
	"strings"

	"github.com/hbollon/go-edlib"
)

const minAbbreviationLength = 3

// editLimits allow no edit in a short word, where one letter makes another name: "MCV" and "MCH".
var editLimits = []struct {
	minLength, maxEditCount int
	quality                 Quality
}{
	{minLength: 5, maxEditCount: 1, quality: QualityLikely},
	{minLength: 7, maxEditCount: 2, quality: QualityPartial},
}

// confusedCapitals maps a misread capital, in lower case, to the ones that it may stand for in an abbreviation.
var confusedCapitals = map[rune]string{'o': "dc", 'e': "bh", 'm': "h", 'b': "h", 'r': "h", 'n': "h", 'g': "c", 'c': "g"}

var (
	wordPattern = regexp.MustCompile(`[a-z\d!|]+`)
	// misreadA1cPattern is needed because "Alc" is also a known word, the absolute lymphocyte count.
	misreadA1cPattern = regexp.MustCompile(`((?:globin|hg?b) ?)a[il1]{1,2}c\b`)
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
	corrected := wordPattern.ReplaceAllStringFunc(misreadA1cPattern.ReplaceAllString(normalizeText(text), "${1}a1c"), func(word string) string {
		known, wordQuality := s.findClosestWord(word)
		quality = min(quality, wordQuality)
		return known
	})
	return corrected, quality
}

// findClosestWord returns word itself when no known word is close to it.
func (s *speller) findClosestWord(word string) (string, Quality) {
	if s.knownWords[word] {
		return word, QualityExact
	}
	shape := computeShape(word)
	if known, isFound := s.wordsByShape[shape.text]; isFound {
		return known, QualityLikely
	}
	for _, limit := range editLimits {
		for _, known := range s.shapes {
			if len(known.text) >= limit.minLength && shape.isWithinEdits(known, limit.maxEditCount) {
				return s.wordsByShape[known.text], limit.quality
			}
		}
	}
	for index, character := range word {
		for _, replacement := range confusedCapitals[character] {
			if candidate := word[:index] + string(replacement) + word[index+1:]; len(word) >= minAbbreviationLength && s.knownWords[candidate] {
				return candidate, QualityPartial
			}
		}
	}
	return word, QualityExact
}
