// Package spark derives the ranked insight cards of Home, and stores which of them a member dismissed.
package spark

import (
	"time"

	"github.com/google/uuid"

	"terang/server/internal/biomarker"
	"terang/server/internal/citation"
	"terang/server/internal/pattern"
	"terang/server/internal/trend"
)

// Kind selects a Spark's icon and colour.
type Kind string

// Values of Kind.
const (
	KindStrength  Kind = "strength"
	KindAttention Kind = "attention"
	KindTrend     Kind = "trend"
	KindPattern   Kind = "pattern"
)

// Insight is the derived content of a Spark.
type Insight struct {
	Kind        Kind
	Title, Body string
	// Question is about this insight, in a form that the assistant answers.
	Question     string
	Evidence     []citation.Citation
	EvidenceDate time.Time
	Source       biomarker.Source
	// Trend or Pattern, when set, is the evidence to chart.
	Trend   *trend.Trend
	Pattern *pattern.Result
	// Key stays the same until the evidence changes. It reveals health data, so it is never stored.
	Key string

	score float64
}

// Spark is an insight with its stored state.
type Spark struct {
	ID          uuid.UUID
	IsDismissed bool
	CreatedAt   time.Time
	Insight
}
