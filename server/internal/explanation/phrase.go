package explanation

import (
	"slices"
	"strconv"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/prose"
)

var prepositionsByFlag = map[biomarker.Flag]string{
	biomarker.FlagLow: "below", biomarker.FlagNormal: "within", biomarker.FlagHigh: "above",
}

// composePositionClause states that results, of which there is at least one, were out of range. It has no full stop.
func composePositionClause(results []*Result, maxItemCount int, format func(*Result) string) string {
	preposition := prepositionsByFlag[results[0].Interpretation.Flag]
	if hasMixedFlags(results) {
		preposition = "outside"
	}
	return "Your " + joinResults(results, maxItemCount, format) + " " + selectPastVerb(len(results)) + " " +
		preposition + " the reference range"
}

func hasMixedFlags(results []*Result) bool {
	return slices.ContainsFunc(results, func(result *Result) bool {
		return result.Interpretation.Flag != results[0].Interpretation.Flag
	})
}

// joinResults lists results in at most maxItemCount items, of which the last counts any that do not fit.
func joinResults(results []*Result, maxItemCount int, format func(*Result) string) string {
	namedCount := len(results)
	if namedCount > maxItemCount {
		namedCount = maxItemCount - 1
	}
	items := make([]string, 0, maxItemCount)
	for _, result := range results[:namedCount] {
		items = append(items, format(result))
	}
	if otherCount := len(results) - namedCount; otherCount > 0 {
		items = append(items, strconv.Itoa(otherCount)+" other results")
	}
	return prose.JoinList(items)
}

func formatName(result *Result) string {
	return result.Biomarker.SentenceName
}

func formatNameAndValue(result *Result) string {
	return formatName(result) + " (" + biomarker.FormatMeasurement(result.Measurement) + ")"
}

func selectPastVerb(count int) string {
	return prose.SelectForm(count, "was", "were")
}

func quoteText(text string) string {
	return "“" + text + "”"
}

// joinSentences joins the sentences that are not empty.
func joinSentences(sentences ...string) string {
	return strings.Join(removeEmptyStrings(sentences), " ")
}

func removeEmptyStrings(texts []string) []string {
	return slices.DeleteFunc(texts, func(text string) bool { return text == "" })
}
