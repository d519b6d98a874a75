package spark

import (
	"strings"

	"github.com/google/uuid"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/prose"
)

// Evidence points to a record behind an insight.
type Evidence struct {
	// Ref is "row:<id>", "report:<id>", "metric:<metric>" or "family:<id>".
	Ref   string
	Label string
	// ReportID is set for a row.
	ReportID *uuid.UUID

	// version changes when the record changes in a way that matters to an insight.
	version string
}

func citeReading(reading biomarker.Reading) Evidence {
	label := prose.Capitalize(reading.Biomarker.SentenceName) + ", " + calendar.FormatDate(reading.Date)
	return Evidence{
		Ref:      "row:" + reading.RowID.String(),
		Label:    label,
		ReportID: new(reading.ReportID),
		version:  label + " " + biomarker.FormatMeasurement(reading.Measurement) + " " + string(reading.Interpretation.Flag),
	}
}

func citeRelative(relative family.Relative, condition *family.Condition) Evidence {
	relation := strings.TrimPrefix(family.DescribeRelatives([]family.Relative{relative}), "a ")
	// The member's own text stays off Home, since it may name a sensitive condition too.
	return Evidence{Ref: "family:" + relative.ID.String(), Label: prose.Capitalize(relation) + ", " + condition.SentenceName}
}

func citeMetric(key metric.Key) Evidence {
	return Evidence{Ref: "metric:" + string(key), Label: metric.GetDefinition(key).Name}
}

func buildKey(topic string, evidence []Evidence) string {
	parts := []string{topic}
	for _, item := range evidence {
		parts = append(parts, item.Ref, item.version)
	}
	return strings.Join(parts, "\n")
}
