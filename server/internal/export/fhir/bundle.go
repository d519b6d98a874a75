// Package fhir converts a member's reports to a FHIR R4 bundle.
package fhir

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"terang/server/internal/account"
	"terang/server/internal/report"
)

var loincCodesByReportType = map[report.Type]string{
	report.TypeBlood:     "11502-2", // Laboratory report
	report.TypeRadiology: "18748-4", // Diagnostic imaging study
}

// BuildBundle returns a Patient, and a DiagnosticReport with its Observations for each report of history.
func BuildBundle(user account.User, history *report.History, pathsByFileID map[uuid.UUID]string, now time.Time) Bundle {
	bundle := Bundle{ResourceType: "Bundle", Type: "collection", Timestamp: now.UTC().Format(time.RFC3339)}
	subject := bundle.addResource(user.ID.String(), buildPatient(user))
	for _, stored := range history.Reports {
		resource := buildDiagnosticReport(stored, pathsByFileID)
		resource.Subject = subject
		for _, item := range buildObservations(stored.Results) {
			item.Subject, item.EffectiveDateTime = subject, resource.EffectiveDateTime
			resource.Results = append(resource.Results, bundle.addResource(item.ID, item))
		}
		bundle.addResource(resource.ID, resource)
	}
	return bundle
}

func (b *Bundle) addResource(id string, resource any) reference {
	fullURL := "urn:uuid:" + id
	b.Entries = append(b.Entries, entry{FullURL: fullURL, Resource: resource})
	return reference{Reference: fullURL}
}

func buildPatient(user account.User) patient {
	resource := patient{ResourceType: "Patient", ID: user.ID.String(), BirthDate: formatDate(user.BirthDate)}
	if user.SexAtBirth != account.SexUnspecified {
		resource.Gender = string(user.SexAtBirth)
	}
	return resource
}

func buildDiagnosticReport(stored *report.Interpreted, pathsByFileID map[uuid.UUID]string) diagnosticReport {
	conclusions := report.Narrative{Impressions: stored.Narrative.Impressions, FollowUps: stored.Narrative.FollowUps}
	resource := diagnosticReport{
		ResourceType:      "DiagnosticReport",
		ID:                stored.ID.String(),
		Status:            selectReportStatus(stored),
		EffectiveDateTime: formatDate(stored.Date),
		Conclusion:        strings.Join(conclusions.ListTexts(), "\n"),
	}
	if code, hasCode := loincCodesByReportType[stored.Type]; hasCode {
		resource.Code = newConcept(systemLOINC, code)
	}
	resource.Code.Text = stored.Title
	for _, file := range stored.Files {
		// The path is the title, because a relative url would resolve against the importing server.
		resource.PresentedForms = append(resource.PresentedForms,
			attachment{ContentType: file.ContentType, Size: file.ByteCount, Title: pathsByFileID[file.ID]})
	}
	return resource
}

func selectReportStatus(stored *report.Interpreted) string {
	switch {
	case !stored.Status.IsExtracted():
		return "unknown"
	case slices.ContainsFunc(stored.Results, report.Result.NeedsReview):
		return "preliminary"
	default:
		return "final"
	}
}

func formatDate(date *time.Time) string {
	if date == nil {
		return ""
	}
	return date.Format(time.DateOnly)
}
