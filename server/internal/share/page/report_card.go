package page

import (
	"fmt"
	"slices"

	"terang/server/internal/document"
	"terang/server/internal/extraction"
	"terang/server/internal/report"
	"terang/server/internal/share"
)

// maxThumbnailCount applies to each report. It keeps the images of 50 reports within the default rate limit.
const maxThumbnailCount = 4

type reportCard struct {
	Anchor, Title, TypeName, Date, Summary string
	IsProcessing, HasFailed                bool
	HasBirthDateMismatch                   bool
	Counts                                 report.ResultCounts
	UninterpretedLines                     []resultView
	// Findings accompany the originals only: they are most of the text of a report, and may name a person.
	Findings []extraction.Passage
	Pages    []pageLink
	Files    []fileLink
}

type conclusion struct {
	Impressions, FollowUps []extraction.Passage
	Source                 sourceView
}

type pageLink struct {
	Number       int
	URL          string
	HasThumbnail bool
}

type fileLink struct{ Label, URL string }

func (b builder) buildReportCard(shared *report.Interpreted) reportCard {
	card := reportCard{
		Anchor:               formatAnchor(shared),
		Title:                shared.Title,
		TypeName:             shared.Type.GetName(),
		Date:                 formatReportDate(shared),
		Summary:              shared.Summarize().Text,
		IsProcessing:         shared.Status == report.StatusProcessing,
		HasFailed:            shared.Status == report.StatusFailed,
		HasBirthDateMismatch: shared.HasBirthDateMismatch,
		Counts:               shared.CountResults(),
	}
	for _, line := range listUninterpretedLines(shared) {
		card.UninterpretedLines = append(card.UninterpretedLines, b.buildResultView(line))
	}
	if b.share.IncludesOriginals {
		card.Findings = shared.Narrative.Findings
		card.Pages, card.Files = b.buildPageLinks(shared), b.buildFileLinks(shared)
	}
	return card
}

func listUninterpretedLines(shared *report.Interpreted) []*report.Result {
	var lines []*report.Result
	for index := range shared.Results {
		if result := &shared.Results[index]; result.Biomarker == nil {
			lines = append(lines, result)
		}
	}
	return lines
}

func (b builder) buildConclusion(shared *report.Interpreted) conclusion {
	narrative := shared.Narrative
	firstPassage := slices.Concat(narrative.Impressions, narrative.FollowUps, narrative.Findings)[0]
	return conclusion{
		Impressions: narrative.Impressions,
		FollowUps:   narrative.FollowUps,
		Source:      b.buildSourceView(shared, firstPassage.PageNumber),
	}
}

func (b builder) buildPageLinks(shared *report.Interpreted) []pageLink {
	links := make([]pageLink, shared.CountPages())
	for index := range links {
		links[index] = pageLink{Number: index + 1, URL: b.buildPageURL(shared, index+1), HasThumbnail: index < maxThumbnailCount}
	}
	return links
}

func (b builder) buildFileLinks(shared *report.Interpreted) []fileLink {
	var links []fileLink
	for _, file := range shared.Files {
		if file.IsDamaged() {
			continue
		}
		label := "photo"
		if file.ContentType == document.ContentTypePDF {
			label = "PDF"
		}
		if len(shared.Files) > 1 {
			label = fmt.Sprintf("%s %d", label, file.Index+1)
		}
		links = append(links, fileLink{Label: label, URL: share.PathPrefix + b.share.Token + "/files/" + shared.FormatFileKey(file)})
	}
	return links
}
