package mapping

import (
	"github.com/oapi-codegen/runtime/types"

	"terang/server/internal/api/openapi"
	"terang/server/internal/explanation"
	"terang/server/internal/extraction"
	"terang/server/internal/prose"
	"terang/server/internal/report"
)

// MapReport returns interpreted without its rows.
func MapReport(interpreted *report.Interpreted) openapi.Report {
	summary, counts := interpreted.Summarize(), interpreted.CountResults()
	item := openapi.Report{
		ID:       interpreted.ID,
		Type:     openapi.ReportType(interpreted.Type),
		Title:    interpreted.Title,
		Status:   openapi.ReportStatus(interpreted.Status),
		Summary:  convertZeroToNil(summary.Text),
		Headline: convertZeroToNil(summary.Headline),
		Counts: openapi.ResultCounts{
			InRange:        counts.InRange,
			OutOfRange:     counts.OutOfRange,
			Unflagged:      counts.Unflagged,
			NeedsReview:    counts.NeedsReview,
			NotInterpreted: counts.NotInterpreted,
		},
		FileKeys:  make([]string, len(interpreted.Files)),
		PageCount: interpreted.CountPages(),
		CreatedAt: interpreted.CreatedAt,
	}
	for index, file := range interpreted.Files {
		item.FileKeys[index] = interpreted.FormatFileKey(file)
	}
	if interpreted.Date != nil {
		item.ReportDate = &types.Date{Time: *interpreted.Date}
	}
	if interpreted.Status == report.StatusFailed {
		item.ErrorCode = new(openapi.ReportErrorCode(interpreted.ErrorCode))
	}
	return item
}

// MapReportDetail returns interpreted with its rows, pages, prose and warnings. Changes and the duplicate warning
// refer to the other reports of history.
func MapReportDetail(
	glossary *explanation.Glossary, history *report.History, interpreted *report.Interpreted,
) openapi.ReportDetail {
	item := MapReport(interpreted)
	detail := openapi.ReportDetail{
		ID:                   item.ID,
		Type:                 item.Type,
		Title:                item.Title,
		ReportDate:           item.ReportDate,
		Status:               item.Status,
		ErrorCode:            (*openapi.ReportDetailErrorCode)(item.ErrorCode),
		Summary:              item.Summary,
		Headline:             item.Headline,
		Counts:               item.Counts,
		FileKeys:             item.FileKeys,
		PageCount:            item.PageCount,
		CreatedAt:            item.CreatedAt,
		Rows:                 MapResultRows(history, interpreted),
		Files:                mapFiles(interpreted),
		Pages:                mapPages(interpreted.Pages),
		HasBirthDateMismatch: interpreted.HasBirthDateMismatch,
		IsRetakeAdvised:      interpreted.IsRetakeAdvised(),
	}
	if !interpreted.Narrative.IsEmpty() {
		detail.Narrative = mapNarrative(glossary, interpreted.Narrative)
	}
	if suggestion, isOffered := interpreted.SuggestDate(); isOffered {
		detail.DateSuggestion = &openapi.DateSuggestion{
			Date: types.Date{Time: suggestion.Date}, Reason: openapi.DateSuggestionReason(suggestion.Reason),
		}
	}
	if duplicate, isFound := history.FindDuplicate(interpreted); isFound {
		detail.DuplicateOfReportID = &duplicate.ID
	}
	return detail
}

func mapFiles(interpreted *report.Interpreted) []openapi.ReportFile {
	items := make([]openapi.ReportFile, len(interpreted.Files))
	for index, file := range interpreted.Files {
		items[index] = openapi.ReportFile{
			Key: interpreted.FormatFileKey(file), ContentType: file.ContentType, ByteCount: file.ByteCount,
		}
	}
	return items
}

func mapPages(pages []report.Page) []openapi.ReportPage {
	items := make([]openapi.ReportPage, len(pages))
	for index, page := range pages {
		items[index] = openapi.ReportPage{PageNumber: page.Number, Width: page.Width, Height: page.Height}
	}
	return items
}

func mapNarrative(glossary *explanation.Glossary, narrative report.Narrative) *openapi.Narrative {
	mentions := glossary.FindMentions(narrative.ListTexts()...)
	terms := make([]openapi.GlossaryTerm, len(mentions))
	for index, mention := range mentions {
		terms[index] = openapi.GlossaryTerm{
			Term:       prose.Capitalize(mention.Term.Name),
			Definition: mention.Term.Definition,
			IsNegated:  mention.IsNegated,
			Source:     MapSource(mention.Term.Source),
		}
	}
	return &openapi.Narrative{
		Impressions: mapPassages(narrative.Impressions), FollowUps: mapPassages(narrative.FollowUps), Terms: terms,
	}
}

func mapPassages(passages []extraction.Passage) []openapi.Passage {
	items := make([]openapi.Passage, len(passages))
	for index, passage := range passages {
		items[index] = openapi.Passage{Text: passage.Text, PageNumber: passage.PageNumber}
	}
	return items
}
