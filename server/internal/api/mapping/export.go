package mapping

import (
	"terang/server/internal/api/openapi"
	"terang/server/internal/export"
	"terang/server/internal/report"
	"terang/server/internal/share"
)

type exportedReport struct {
	openapi.Report
	// FilePaths locate the originals in the archive.
	FilePaths   []string          `json:"filePaths"`
	Impressions []openapi.Passage `json:"impressions"`
	FollowUps   []openapi.Passage `json:"followUps"`
	Findings    []openapi.Passage `json:"findings"`
}

type exportedShare struct {
	openapi.Share
	// URL stays empty. It shadows Share.URL, which holds the token.
	URL string `json:"url,omitempty"`
}

// MapExportDocuments returns one JSON document for each kind of record.
func MapExportDocuments(records export.Records) []export.Document {
	reports, rows := []exportedReport{}, []openapi.ResultRow{}
	for _, interpreted := range records.History.Reports {
		reports = append(reports, mapExportedReport(records, interpreted))
		for _, row := range MapResultRows(records.History, interpreted) {
			// The explanation is reference text that would repeat for every report.
			row.Explanation = nil
			rows = append(rows, row)
		}
	}
	shares := MapItems(records.Shares, func(item share.Share) exportedShare { return exportedShare{Share: MapShare(item)} })
	return []export.Document{
		export.NewJSONDocument("data/account.json", MapUser(records.User)),
		export.NewJSONDocument("data/reports.json", reports),
		export.NewJSONDocument("data/result-rows.json", rows),
		export.NewJSONDocument("data/family.json", MapItems(records.Relatives, MapRelative)),
		export.NewJSONDocument("data/connections.json", MapItems(records.Connections, MapConnection)),
		export.NewJSONDocument("data/metrics.json", MapItems(records.Samples, MapSample)),
		export.NewJSONDocument("data/sparks.json", MapItems(records.Sparks, MapSpark)),
		export.NewJSONDocument("data/chat.json", MapItems(records.Messages, MapChatMessage)),
		export.NewJSONDocument("data/shares.json", shares),
	}
}

func mapExportedReport(records export.Records, interpreted *report.Interpreted) exportedReport {
	return exportedReport{
		Report:      MapReport(interpreted),
		FilePaths:   MapItems(interpreted.Files, func(file report.File) string { return records.PathsByFileID[file.ID] }),
		Impressions: mapPassages(interpreted.Narrative.Impressions),
		FollowUps:   mapPassages(interpreted.Narrative.FollowUps),
		Findings:    mapPassages(interpreted.Narrative.Findings),
	}
}
