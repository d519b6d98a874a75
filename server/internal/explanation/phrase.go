package explanation

import (
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/prose"
)

// composePositionClause states that results, of which there is at least one, were out of range. It has no full stop.
func composePositionClause(results []*Result, maxItemCount int, format func(*Result) string) string {
	preposition := results[0].Interpretation.Flag.GetPreposition()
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

func joinResults(results []*Result, maxItemCount int, format func(*Result) string) string {
	items := make([]string, len(results))
	for index, result := range results {
		items[index] = format(result)
	}
	return prose.JoinTruncatedList(items, maxItemCount, "results")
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
