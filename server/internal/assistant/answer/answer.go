// Package answer composes the assistant's replies from a member's records and the reference text.
// It has no database or HTTP dependency.
package answer

import (
	"time"

	"terang/server/internal/assistant/question"
	"terang/server/internal/chart"
	"terang/server/internal/citation"
	"terang/server/internal/family"
	"terang/server/internal/metric"
	"terang/server/internal/pattern"
	"terang/server/internal/report"
)

// Kind is the outcome of a question.
type Kind string

// Values of Kind.
const (
	KindAnswer            Kind = "answer"
	KindUnanswered        Kind = "unanswered"
	KindUrgentCare        Kind = "urgent_care"
	KindClinicianReferral Kind = "clinician_referral"
)

// UnansweredText replaces an answer that has no evidence.
const UnansweredText = "I can't answer that from your data."

// Answer is the assistant's reply to one question.
type Answer struct {
	Kind          Kind                `json:"kind,omitempty"`
	Text          string              `json:"text"`
	Citations     []citation.Citation `json:"citations,omitempty"`
	Suggestions   []string            `json:"suggestions,omitempty"`
	PhoneContacts []PhoneContact      `json:"phoneContacts,omitempty"`
	Chart         *chart.Series       `json:"chart,omitempty"`
	// Turn is the context for a follow-up question. It is nil when the question was not understood.
	Turn *question.Turn `json:"turn,omitempty"`
}

// PhoneContact is a number that the member can call from an urgent reply.
type PhoneContact struct {
	Label  string `json:"label"`
	Number string `json:"number"`
}

// Records are the facts that an answer may use.
type Records struct {
	Today     time.Time
	History   *report.History
	Relatives []family.Relative
	Series    metric.SeriesSet
	Patterns  []pattern.Result
}
