package pdf

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"terang/server/internal/document/geometry"
)

const (
	// ascentEms places a word's box, which is one em high, on its baseline.
	ascentEms = 0.8
	// minTrackingSampleCount is the number of gaps that shows letter spacing; "2 - 3" has fewer.
	minTrackingSampleCount = 3
	// minSpacedLetterCount is the length from which "L I P I D S" is one word.
	minSpacedLetterCount = 4
)

var (
	exponentBasePattern = regexp.MustCompile(`(?i)((^|[^\d.,])10|(^|[^a-z])[mcµμu]?m)$`)
	exponentPattern     = regexp.MustCompile(`^[-−]?\d{1,2}$`)
	footnoteMarkPattern = regexp.MustCompile(`^\d{1,2}(,\d{1,2})*,?$`)
	inlineSuffixPattern = regexp.MustCompile(`^(st|nd|rd|th|\d?[-+]+)$`)
)

// Word is a run of characters without whitespace. Its box is in points on the upright page.
type Word struct {
	Text string
	Box  geometry.Box
	// HasUnmappedCharacter is set when Text may differ from what the page shows.
	HasUnmappedCharacter bool
}

func groupWords(glyphs []glyph) []Word {
	var words []Word
	lines := splitBetween(removeWatermarks(groupPhrases(glyphs), glyphs), func(previous, next *phrase) bool {
		return math.Abs(previous.measureRise(next.base)) > baselineToleranceEms
	})
	for _, line := range lines {
		lineTracking := measureTracking(line, 0)
		for index, current := range line {
			tracking := measureTracking(line[index:index+1], lineTracking)
			for _, wordGlyphs := range joinSpacedLetters(splitAtSpaces(current.glyphs, tracking)) {
				words = append(words, resolveSuperscripts(wordGlyphs)...)
			}
		}
	}
	return slices.DeleteFunc(words, func(word Word) bool { return word.Text == "" })
}

// measureTracking returns the usual gap between letters in ems, or fallback if phrases are too short.
func measureTracking(phrases []*phrase, fallback float64) float64 {
	var pairs [][]glyph
	for _, current := range phrases {
		for index := 1; index < len(current.glyphs); index++ {
			if !current.glyphs[index].followsSpace {
				pairs = append(pairs, current.glyphs[index-1:index+1])
			}
		}
	}
	if len(pairs) < minTrackingSampleCount {
		return fallback
	}
	return max(0, geometry.ComputeMedian(pairs, func(pair []glyph) float64 { return measureGap(pair[0], pair[1]) }))
}

func splitAtSpaces(glyphs []glyph, trackingEms float64) [][]glyph {
	return splitBetween(glyphs, func(previous, next glyph) bool {
		return next.followsSpace || measureGap(previous, next) > trackingEms+minWordGapEms
	})
}

// joinSpacedLetters rejoins a heading that was typed with a space after each letter.
func joinSpacedLetters(words [][]glyph) [][]glyph {
	isLetter := func(word []glyph) bool { return len(word) == 1 && strings.ContainsFunc(word[0].text, unicode.IsLetter) }
	var joined [][]glyph
	for _, group := range splitBetween(words, func(previous, next []glyph) bool { return !isLetter(previous) || !isLetter(next) }) {
		if len(group) < minSpacedLetterCount {
			joined = append(joined, group...)
			continue
		}
		letters := slices.Concat(group...)
		for index := range letters {
			letters[index].followsSpace = false
		}
		joined = append(joined, splitAtSpaces(letters, measureTracking([]*phrase{{glyphs: letters}}, 0))...)
	}
	return joined
}

// resolveSuperscripts writes an exponent as "^9", drops a footnote number so that it cannot become
// a digit of the value before it, and makes any other superscript, such as a flag, its own word.
func resolveSuperscripts(glyphs []glyph) []Word {
	parts := splitBetween(glyphs, func(previous, next glyph) bool { return previous.isSuperscript != next.isSuperscript })
	words := []Word{buildWord(parts[0])}
	isJoinable := !parts[0][0].isSuperscript
	for _, part := range parts[1:] {
		last, next := &words[len(words)-1], buildWord(part)
		if part[0].isSuperscript {
			isExponent := exponentPattern.MatchString(next.Text) && exponentBasePattern.MatchString(last.Text)
			if isExponent {
				next.Text = "^" + next.Text
			}
			isJoinable = isExponent || inlineSuffixPattern.MatchString(next.Text)
		}
		switch {
		case isJoinable:
			last.appendWord(next)
		case !part[0].isSuperscript || !footnoteMarkPattern.MatchString(next.Text):
			words = append(words, next)
		}
	}
	return words
}

func buildWord(glyphs []glyph) Word {
	word := glyphs[0].convertToWord()
	for _, next := range glyphs[1:] {
		word.appendWord(next.convertToWord())
	}
	return word
}

func (g glyph) convertToWord() Word {
	box := geometry.Box{X: g.left, Y: g.baseline - ascentEms*g.fontSize, Width: g.right - g.left, Height: g.fontSize}
	return Word{Text: g.text, Box: box, HasUnmappedCharacter: g.isUnmapped}
}

func (w *Word) appendWord(next Word) {
	w.Text += next.Text
	w.Box = w.Box.Union(next.Box)
	w.HasUnmappedCharacter = w.HasUnmappedCharacter || next.HasUnmappedCharacter
}
