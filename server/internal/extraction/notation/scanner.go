package notation

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"terang/server/internal/biomarker"
)

// Kind is the type of a Token.
type Kind int

// Values of Kind.
const (
	KindWord        Kind = iota
	KindPunctuation      // one bracket or separator
	KindNumber           // "5.4"
	KindBound            // "<0.1": a value or a range
	KindInterval         // "2 - 3": a range, or a value in microscopy
	KindPair             // "120/80"
	KindPairRange        // "<130/85"
	KindTitre            // "1:40", "<1:5"
	KindQualitative      // "Non-reactive", "2+"
	KindUnit
	KindFlag
	KindDate
	KindTime
)

// Token is a typed substring of the scanned text.
type Token struct {
	Kind Kind
	Text string
	// Start and End are byte offsets into the scanned text.
	Start, End int
}

const (
	punctuation = "()[]{},;:=|•·（）：，；"
	// maxPhraseWordCount is the length of the longest unit, flag or qualitative value.
	maxPhraseWordCount = 4
)

// gluedFlagPattern matches a flag with no space before its value: "*5.6", "H5.6".
var gluedFlagPattern = regexp.MustCompile(`^(?:([*!]{1,3}|[↑↓▲▼])[\d<>]|([HL])\d+\.\d)`)

// gradePattern matches the grade in "Positive (2+)".
var gradePattern = regexp.MustCompile(`^ ?\([1-4]?\++\)`)

// numericNotations is in order of precedence.
var numericNotations = []struct {
	kind    Kind
	pattern *regexp.Regexp
}{
	{KindTitre, compilePrefix(`(?:[<>≤≥]=? ?)?1 ?: ?(?:\d{1,3}0|16|32|64|128|256|[1-8])\b`)},
	{KindTime, compilePrefix(`\d{1,2}:\d\d(?::\d\d)?(?: ?(?:[ap]m|hrs?|h)\b)?`)},
	{KindPairRange, compilePrefix(pairRangeExpression)},
	{KindPair, pairPrefixPattern},
	{KindInterval, compilePrefix(intervalExpression)},
	{KindBound, compilePrefix(upperBoundExpression + `|` + lowerBoundExpression)},
	{KindNumber, compilePrefix(`[-−]?` + numberExpression)},
}

// Scan splits text, whose words are separated by single spaces, into tokens. A token's kind depends
// on its own text alone, so "Red" in "Red cell count" is KindQualitative.
func Scan(text string) []Token {
	var tokens []Token
	for offset := 0; offset < len(text); {
		if text[offset] == ' ' {
			offset++
			continue
		}
		kind, length := scanToken(text[offset:])
		tokens = append(tokens, Token{Kind: kind, Text: text[offset : offset+length], Start: offset, End: offset + length})
		offset += length
	}
	return tokens
}

// scanToken returns the kind and byte length, at least 1, of the token that starts text.
func scanToken(text string) (Kind, int) {
	if kind, length := scanNumericToken(text); length > 0 {
		return kind, length
	}
	if groups := gluedFlagPattern.FindStringSubmatch(text); groups != nil {
		return KindFlag, len(groups[1] + groups[2])
	}
	wordLength := measureWord(text)
	if wordLength == 0 {
		_, length := utf8.DecodeRuneInString(text)
		return KindPunctuation, length
	}
	if kind, length := scanPhrase(text); length > 0 {
		if kind == KindQualitative {
			length += len(gradePattern.FindString(text[length:]))
		}
		return kind, length
	}
	return KindWord, wordLength
}

func scanNumericToken(text string) (Kind, int) {
	// maxTokenLength bounds the work per token. It exceeds "greater than or equal to 1,000,000.00".
	const maxTokenLength = 48
	text = text[:min(len(text), maxTokenLength)]
	if !strings.ContainsAny(text, "0123456789") {
		return KindWord, 0
	}
	if _, length := ParseDatePrefix(text); length > 0 {
		return KindDate, length
	}
	if unit := powerUnitPattern.FindString(text); unit != "" {
		return KindUnit, len(unit)
	}
	for _, notation := range numericNotations {
		if match := notation.pattern.FindString(text); match != "" && mayFollowNumber(text[len(match):]) {
			return notation.kind, len(match)
		}
	}
	return KindWord, 0
}

// mayFollowNumber tells "5.4H" and "13g/dL", which are two tokens, from words such as "25-Hydroxy".
func mayFollowNumber(rest string) bool {
	if word := rest[:measureWord(rest)]; word == "" || word == "#" || powerUnitPattern.MatchString(rest) {
		return true
	}
	kind, length := scanPhrase(rest)
	return length > 0 && kind != KindQualitative
}

// scanPhrase returns the longest unit, flag or qualitative value that starts text.
func scanPhrase(text string) (kind Kind, length int) {
	end := measureWord(text)
	for range maxPhraseWordCount {
		phrase := text[:end]
		if _, isFlag := ParseFlag(phrase); isFlag {
			kind, length = KindFlag, end
		} else if isUnitPhrase(phrase) {
			kind, length = KindUnit, end
		} else if isQualitativePhrase(phrase) {
			kind, length = KindQualitative, end
		}
		if !strings.HasPrefix(text[end:], " ") || measureWord(text[end+1:]) == 0 {
			break
		}
		end += 1 + measureWord(text[end+1:])
	}
	return kind, length
}

// isQualitativePhrase excludes a separate asterisk or dash, which IsQualitativeValue would ignore.
func isQualitativePhrase(phrase string) bool {
	return !strings.HasPrefix(phrase, "* ") && !strings.HasSuffix(phrase, " *") && !strings.HasSuffix(phrase, " -") &&
		biomarker.IsQualitativeValue(phrase)
}

// measureWord returns the byte length of the word that starts text, without a final full stop.
func measureWord(text string) int {
	length := len(text)
	for index, character := range text {
		isComparatorAfterWord := index > 0 && strings.ContainsRune("<>≤≥", character)
		if !unicode.IsLetter(character) && (character == ' ' || isComparatorAfterWord || strings.ContainsRune(punctuation, character)) {
			length = index
			break
		}
	}
	return len(strings.TrimSuffix(text[:length], "."))
}

func isDigit(character byte) bool { return character >= '0' && character <= '9' }
