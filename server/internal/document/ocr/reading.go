package ocr

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strings"

	"terang/server/internal/document/geometry"
	"terang/server/internal/document/preprocess"
)

// maxSeparatorGap, in text heights, is above the space around a monospace decimal point and below
// a monospace word space.
const maxSeparatorGap = 0.7

var (
	// symbolReplacer undoes Tesseract's substitutions of symbols that reports do not use.
	symbolReplacer = strings.NewReplacer(
		"—", "-", "–", "-", "~", "-", "«", "<", "‹", "<", "»", ">", "›", ">", "{", "(", "}", ")", "‘", "", "’", "'",
	)
	repeatedSymbolPattern = regexp.MustCompile(`(-)-+|(<)<+|(>)>+|(\()\(+|(\))\)+|,?(\.),?`)
	misreadDashPattern    = regexp.MustCompile(`^\(?[\d.,]+ -?[=_]-? [\d.,]+\)?$`)
	// splitNumberPattern also matches a misread comparator, so that it is checked with its number.
	splitNumberPattern = regexp.MustCompile(`\d\. \d|\d [.,]\d|^\(?[$£§=sSzZ] \d`)
)

// token is one word of a reading.
type token struct {
	text        string
	left, right float64
	// confidence is Tesseract's, from 0 to 100.
	confidence float64
	// shapes holds the boxes of the word's ink from left to right, with stacked ones merged.
	shapes []geometry.Box
}

// reading is the tokens of one run, from left to right.
type reading []token

func (tokens reading) joinText() string {
	texts := make([]string, len(tokens))
	for index, current := range tokens {
		texts[index] = current.text
	}
	return strings.Join(texts, " ")
}

// averageConfidence weights each token by its length.
func (tokens reading) averageConfidence() float64 {
	total, length := 0.0, 0
	for _, current := range tokens {
		total += current.confidence * float64(len(current.text))
		length += len(current.text)
	}
	return total / float64(max(length, 1))
}

// cleanReading normalises the symbols of tokens, gives each its ink, and rejoins split numbers.
func cleanReading(tokens reading, run preprocess.Run) reading {
	for index, current := range tokens {
		tokens[index].text = repeatedSymbolPattern.ReplaceAllString(symbolReplacer.Replace(current.text), "$1$2$3$4$5$6")
		if index > 1 && misreadDashPattern.MatchString(tokens[index-2:index+1].joinText()) {
			tokens[index-1].text = "-"
		}
	}
	tokens = slices.DeleteFunc(tokens, func(current token) bool { return current.text == "" })
	var cleaned reading
	for _, next := range assignShapes(tokens, listShapes(run)) {
		if len(cleaned) > 0 {
			last := &cleaned[len(cleaned)-1]
			if splitNumberPattern.MatchString(last.text+" "+next.text) && next.left-last.right < maxSeparatorGap*run.TextHeight {
				last.text, last.right = last.text+next.text, next.right
				last.confidence, last.shapes = min(last.confidence, next.confidence), slices.Concat(last.shapes, next.shapes)
				continue
			}
		}
		cleaned = append(cleaned, next)
	}
	return cleaned
}

func listShapes(run preprocess.Run) []geometry.Box {
	boxes := slices.Concat(run.Glyphs, run.Marks)
	slices.SortStableFunc(boxes, func(a, b geometry.Box) int { return cmp.Compare(a.X, b.X) })
	var shapes []geometry.Box
	for _, box := range boxes {
		if last := len(shapes) - 1; last >= 0 && box.Center().X < shapes[last].Right()-1 {
			shapes[last] = shapes[last].Union(box)
		} else {
			shapes = append(shapes, box)
		}
	}
	return shapes
}

// assignShapes divides shapes among tokens. Tesseract's word boxes are approximate, so each
// boundary moves to a wide gap nearby.
func assignShapes(tokens reading, shapes []geometry.Box) reading {
	const gapWeight = 3
	for index := range tokens {
		count := len(shapes)
		if index+1 < len(tokens) {
			bestScore := math.Inf(-1)
			for cut := 1; cut < len(shapes); cut++ {
				gap := shapes[cut].X - shapes[cut-1].Right()
				if score := gapWeight*gap - math.Abs(shapes[cut].X-tokens[index+1].left); score > bestScore {
					count, bestScore = cut, score
				}
			}
		}
		if count > 0 {
			bounds := geometry.EncloseBoxes(shapes[:count])
			tokens[index].shapes, tokens[index].left, tokens[index].right = shapes[:count], bounds.X, bounds.Right()
		}
		shapes = shapes[count:]
	}
	return tokens
}

// selectOverlapping returns the tokens that share ink with any of others.
func (tokens reading) selectOverlapping(others reading) reading {
	return slices.DeleteFunc(slices.Clone(tokens), func(current token) bool {
		return !slices.ContainsFunc(others, func(other token) bool { return min(current.right, other.right)-max(current.left, other.left) > 1 })
	})
}
