// Package question parses a typed question into its subjects, intent, time range and unit.
package question

import (
	"slices"
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/metric"
)

// Intent is what a question asks about its subjects.
type Intent string

// Values of Intent. intents.yaml lists the phrases of each.
const (
	IntentValue           Intent = "value"
	IntentStatus          Intent = "status"
	IntentPastFlags       Intent = "past_flags"
	IntentTrend           Intent = "trend"
	IntentChange          Intent = "change"
	IntentDeclines        Intent = "declines"
	IntentHighest         Intent = "highest"
	IntentLowest          Intent = "lowest"
	IntentExtremes        Intent = "extremes"
	IntentFirst           Intent = "first"
	IntentPrevious        Intent = "previous"
	IntentAverage         Intent = "average"
	IntentList            Intent = "list"
	IntentDate            Intent = "date"
	IntentDefinition      Intent = "definition"
	IntentInfluences      Intent = "influences"
	IntentSummary         Intent = "summary"
	IntentStrengths       Intent = "strengths"
	IntentDoctorQuestions Intent = "doctor_questions"
	IntentPattern         Intent = "pattern"
	IntentWeekend         Intent = "weekend"
)

// Topic is a whole kind of record that a question names.
type Topic string

// Values of Topic.
const (
	TopicNone      Topic = ""
	TopicReports   Topic = "reports"
	TopicResults   Topic = "results"
	TopicImaging   Topic = "imaging"
	TopicWearables Topic = "wearables"
	TopicFamily    Topic = "family"
)

// Question is a parsed question. It is stored with its answer as the context of a follow-up.
type Question struct {
	Intent Intent `json:"intent"`
	Topic  Topic  `json:"topic,omitempty"`
	Subjects
	// Periods holds the time ranges in the order in which they were typed.
	Periods []Period `json:"periods,omitempty"`
	// Unit is the unit in which the member asked to see a value.
	Unit string `json:"unit,omitempty"`
	// Flag is the side of the range that the question names, as in "is it high?".
	Flag biomarker.Flag `json:"flag,omitempty"`
	// IsBeforeReport is set when the question is about the days that led up to a test.
	IsBeforeReport bool `json:"isBeforeReport,omitempty"`
	// IsVague is set when the text is a sentence of which too little was recognised to be sure of its meaning.
	IsVague bool `json:"-"`
	// IsPossessive is set when a subject follows "my".
	IsPossessive bool   `json:"-"`
	Text         string `json:"-"`
}

// Subjects are the specific things that a question names.
type Subjects struct {
	// BiomarkerGroups has one element for each name: one code for "LDL", several for "kidneys".
	BiomarkerGroups [][]string   `json:"biomarkerGroups,omitempty"`
	Metrics         []metric.Key `json:"metrics,omitempty"`
	// Terms holds names of glossary terms.
	Terms []string `json:"terms,omitempty"`
	// OrganWords holds the words that a written report uses for the named organs.
	OrganWords []string `json:"organWords,omitempty"`
}

// IsEmpty reports whether nothing specific is named.
func (s Subjects) IsEmpty() bool {
	return len(s.BiomarkerGroups)+len(s.Metrics)+len(s.Terms) == 0
}

// ListBiomarkerCodes returns each code of BiomarkerGroups once.
func (s Subjects) ListBiomarkerCodes() []string {
	return appendDistinct(nil, slices.Concat(s.BiomarkerGroups...)...)
}

// Turn is an earlier question with the date of the first record that its answer cited.
type Turn struct {
	Question   Question  `json:"question"`
	AnswerDate time.Time `json:"answerDate"`
}

// MergePeriods returns the shortest period that covers all of Periods.
func (q Question) MergePeriods() (Period, bool) {
	if len(q.Periods) == 0 {
		return Period{}, false
	}
	merged := q.Periods[0]
	for _, period := range q.Periods[1:] {
		if period.Start.Before(merged.Start) {
			merged.Start = period.Start
		}
		if period.End.After(merged.End) {
			merged.End = period.End
		}
	}
	return merged, true
}
