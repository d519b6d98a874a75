// Package prose builds the parts of English sentences that members read.
package prose

import (
	"slices"
	"strconv"
	"strings"
	"unicode"
)

// JoinList joins items as "a", "a and b" or "a, b and c".
func JoinList(items []string) string {
	lastIndex := len(items) - 1
	if lastIndex < 1 {
		return strings.Join(items, "")
	}
	return strings.Join(items[:lastIndex], ", ") + " and " + items[lastIndex]
}

// FormatCount writes count with the noun form that agrees with it, as in "1 result" or "3 results".
func FormatCount(count int, singular, plural string) string {
	return strconv.Itoa(count) + " " + SelectForm(count, singular, plural)
}

// SelectForm returns singular when count is 1, and plural otherwise.
func SelectForm(count int, singular, plural string) string {
	if count == 1 {
		return singular
	}
	return plural
}

// Capitalize starts text with an upper-case letter, unless its first word has its own casing, as
// "eGFR" and "pH" do.
func Capitalize(text string) string {
	firstWord, _, _ := strings.Cut(text, " ")
	if firstWord == "" || strings.ContainsFunc(firstWord, unicode.IsUpper) {
		return text
	}
	characters := []rune(text)
	characters[0] = unicode.ToUpper(characters[0])
	return string(characters)
}

// JoinTruncatedList is JoinList with at most maxItemCount items, of which the last counts those that do not
// fit, as in "a, b and 3 other results".
func JoinTruncatedList(items []string, maxItemCount int, pluralNoun string) string {
	if len(items) <= maxItemCount {
		return JoinList(items)
	}
	namedCount := maxItemCount - 1
	remainder := strconv.Itoa(len(items)-namedCount) + " other " + pluralNoun
	return JoinList(append(slices.Clone(items[:namedCount]), remainder))
}

// JoinSentences joins the sentences that are not empty.
func JoinSentences(sentences ...string) string {
	isEmpty := func(sentence string) bool { return sentence == "" }
	return strings.Join(slices.DeleteFunc(slices.Clone(sentences), isEmpty), " ")
}
