package answer

import (
	"slices"

	"terang/server/internal/citation"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
)

// composePatterns states the patterns among the named metrics or, without any, why none is shown.
func (c *composer) composePatterns() {
	results := c.listAskedComparisons()
	passedResults := filterItems(results, isPassed)
	if len(passedResults) > 0 {
		results = takeFirst(passedResults, maxExplainedCount)
	} else if len(results) > 0 {
		c.addRemark(newParagraph, "I can’t see a clear pattern so far.")
		results = takeFirst(results, 1)
	}
	for _, result := range results {
		source := citation.CiteSource(c.getSource(result.Comparison.SourceTopic))
		c.addPersonal(newParagraph, result.Describe(), append(citation.CitePattern(result), source)...)
	}
}

// listAskedComparisons returns the comparisons of recorded metrics that involve the named ones.
func (c *composer) listAskedComparisons() []pattern.Result {
	askedKeys := c.question.Metrics
	results := filterItems(c.Patterns, func(result pattern.Result) bool {
		keys := []metric.Key{result.Comparison.Predictor, result.Comparison.Outcome}
		_, hasPredictor := c.Series.FindSeries(keys[0])
		_, hasOutcome := c.Series.FindSeries(keys[1])
		namedKeys := filterItems(keys, func(key metric.Key) bool { return slices.Contains(askedKeys, key) })
		return hasPredictor && hasOutcome && len(namedKeys) == min(len(askedKeys), len(keys))
	})
	// "Do my steps affect my sleep?" names the predictor first, and the reverse comparison exists too.
	if index := slices.IndexFunc(results, func(result pattern.Result) bool {
		return slices.Equal(askedKeys, []metric.Key{result.Comparison.Predictor, result.Comparison.Outcome})
	}); index >= 0 {
		return results[index : index+1]
	}
	return results
}

func isPassed(result pattern.Result) bool {
	return result.Status == pattern.StatusPassed
}
