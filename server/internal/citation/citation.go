// Package citation identifies the records and publications behind a statement.
package citation

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"terang/server/internal/biomarker"
	"terang/server/internal/calendar"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/report"
)

// Kind tells a member's record from a publication.
type Kind string

// Values of Kind.
const (
	KindData    Kind = "data"
	KindScience Kind = "science"
)

// RecordType is the prefix of a data citation's Ref.
type RecordType string

// Values of RecordType.
const (
	RecordRow    RecordType = "row"
	RecordReport RecordType = "report"
	RecordMetric RecordType = "metric"
	RecordFamily RecordType = "family"
)

// Citation points to a record or a publication.
type Citation struct {
	Kind Kind `json:"kind"`
	// Ref is "<record type>:<id>" for data, and a URL for science.
	Ref   string `json:"ref"`
	Label string `json:"label"`
	// PrintedQuantity is the value and unit of a row that a Spark cites.
	PrintedQuantity *string `json:"-"`
	// ReportID is set for a row.
	ReportID *uuid.UUID `json:"reportId,omitempty"`
	// Date is the date of the cited record, or zero if it has none.
	Date time.Time `json:"-"`
	// Version differs once the member has edited the record.
	Version string `json:"version,omitempty"`
}

// SplitRef returns the record type and id of a data citation.
func (c Citation) SplitRef() (RecordType, string) {
	recordType, id, _ := strings.Cut(c.Ref, ":")
	return RecordType(recordType), id
}

// CiteResult cites a row of a report.
func CiteResult(result *report.Result) Citation {
	if result.Biomarker == nil {
		return citeRow(result, result.RawName)
	}
	return citeRow(result, result.Biomarker.Name)
}

// CiteResultWithoutName is CiteResult for a sensitive test, which the label must not name.
func CiteResultWithoutName(result *report.Result) Citation {
	return citeRow(result, "Result")
}

func citeRow(result *report.Result, name string) Citation {
	cited := citeRecord(RecordRow, result.ID.String(), name, result.Report.Date)
	cited.ReportID = &result.Report.ID
	cited.Version += fmt.Sprintf("/%d", result.EditCount)
	return cited
}

// CiteReport cites a whole report.
func CiteReport(interpreted *report.Interpreted) Citation {
	return citeRecord(RecordReport, interpreted.ID.String(), interpreted.Title, interpreted.Date)
}

// CiteMetric cites a wearable metric's values up to endDate.
func CiteMetric(definition *metric.Definition, endDate time.Time) Citation {
	cited := citeRecord(RecordMetric, string(definition.Key), definition.Name, nil)
	cited.Date = endDate
	return cited
}

// CitePattern cites the outcome and the predictor of a comparison.
func CitePattern(result pattern.Result) []Citation {
	return []Citation{
		CiteMetric(metric.GetDefinition(result.Comparison.Outcome), result.LatestDate),
		CiteMetric(metric.GetDefinition(result.Comparison.Predictor), result.LatestDate),
	}
}

// CiteRelative cites an entry of the family history.
func CiteRelative(relative family.Relative) Citation {
	cited := citeRecord(RecordFamily, relative.ID.String(), "Family history · "+relative.Condition, nil)
	cited.Version = fmt.Sprintf("%s/%s", relative.Relation, relative.Condition)
	if relative.OnsetAge != nil {
		cited.Version += fmt.Sprintf("/%d", *relative.OnsetAge)
	}
	return cited
}

// CiteSource cites a publication.
func CiteSource(source biomarker.Source) Citation {
	return Citation{Kind: KindScience, Ref: source.URL, Label: source.Title}
}

func citeRecord(recordType RecordType, id, name string, date *time.Time) Citation {
	cited := Citation{Kind: KindData, Ref: string(recordType) + ":" + id, Label: name}
	if date != nil {
		cited.Label += " · " + calendar.FormatDate(*date)
		cited.Date, cited.Version = *date, date.Format(time.DateOnly)
	}
	return cited
}
