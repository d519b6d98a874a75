package spark

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/report"
)

func (f *finding) citeRow(rowID uuid.UUID) citation.Citation {
	index := slices.IndexFunc(f.results, func(result *report.Result) bool { return result.ID == rowID })
	result := f.results[index]
	if f.Biomarker.IsSensitive {
		return citation.CiteResultWithoutName(result)
	}
	cited := citation.CiteResult(result)
	cited.PrintedQuantity = new(biomarker.FormatMeasurement(result.Measurement))
	return cited
}

// citeReadings returns the evidence from the newest reading back to start.
func (f *finding) citeReadings() []citation.Citation {
	if f.trend == nil {
		return []citation.Citation{f.citeRow(f.RowID)}
	}
	var evidence []citation.Citation
	for _, point := range slices.Backward(f.listPointsSinceStart()) {
		evidence = append(evidence, f.citeRow(point.RowID))
	}
	return evidence
}

func citeNewestReadings(findings []*finding) []citation.Citation {
	evidence := make([]citation.Citation, len(findings))
	for index, f := range findings {
		evidence[index] = f.citeRow(f.RowID)
	}
	return evidence
}

// buildKey ignores the order of evidence, so that a change of ranking does not undo a dismissal.
func buildKey(topic string, evidence []citation.Citation) string {
	records := make([]string, len(evidence))
	for index, cited := range evidence {
		records[index] = cited.Ref + " " + cited.Version
	}
	slices.Sort(records)
	return topic + "\n" + strings.Join(records, "\n")
}
