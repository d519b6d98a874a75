package spark

import (
	"terang/server/internal/citation"
	"terang/server/internal/pattern"
	"terang/server/internal/trend"
)

func (d *derivation) composePatterns() []Insight {
	var insights []Insight
	for _, result := range d.Patterns {
		if result.Status != pattern.StatusPassed {
			continue
		}
		insight := Insight{
			Kind:         KindPattern,
			Title:        result.Comparison.FormatTitle(),
			Body:         result.Describe(),
			Question:     result.Comparison.FormatQuestion(),
			Evidence:     citation.CitePattern(result),
			EvidenceDate: result.LatestDate,
			Source:       d.getSource(result.Comparison.SourceTopic),
			Pattern:      &result,
			score:        scorePattern,
		}
		if len(insights) > 0 {
			// Patterns often overlap, so only the first competes with results for the top of Home.
			insight.score = scoreFurtherPattern
		}
		// The averages shift every week; the finding changes only when its direction does.
		direction := trend.SelectByDirection(result.Matching.Average > result.Other.Average, "higher", "lower")
		insight.Key = buildKey("pattern_"+direction, insight.Evidence)
		insights = append(insights, insight)
	}
	return insights
}
