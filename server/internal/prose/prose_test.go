package prose_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/prose"
)

func TestJoinListPutsAndBeforeLastItem(t *testing.T) {
	for expected, items := range map[string][]string{
		"":           nil,
		"a":          {"a"},
		"a and b":    {"a", "b"},
		"a, b and c": {"a", "b", "c"},
	} {
		assert.Equal(t, expected, prose.JoinList(items))
	}
}

func TestFormatCountAgreesWithCount(t *testing.T) {
	for count, expected := range []string{"0 results", "1 result", "2 results"} {
		assert.Equal(t, expected, prose.FormatCount(count, "result", "results"))
	}
}

func TestCapitalizeRaisesFirstLetter(t *testing.T) {
	assert.Equal(t, "Free T4", prose.Capitalize("free T4"))
}

func TestCapitalizeKeepsWordWithOwnCasing(t *testing.T) {
	assert.Equal(t, "eGFR is stable", prose.Capitalize("eGFR is stable"))
}

func TestJoinTruncatedListCountsItemsThatDoNotFit(t *testing.T) {
	assert.Equal(t, "a, b and c", prose.JoinTruncatedList([]string{"a", "b", "c"}, 3, "results"))
	assert.Equal(t, "a, b and 2 other results", prose.JoinTruncatedList([]string{"a", "b", "c", "d"}, 3, "results"))
}

func TestJoinSentencesSkipsEmptySentences(t *testing.T) {
	assert.Equal(t, "One. Two.", prose.JoinSentences("", "One.", "", "Two."))
}
