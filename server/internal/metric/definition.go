// Package metric defines the daily wearable metrics and turns samples from several providers into
// one series a metric.
package metric

import (
	"slices"
	"strings"
)

// Key identifies a metric.
type Key string

// The metrics. Sleep belongs to the wake date, and SleepOnsetTime is in local minutes after noon.
const (
	SleepMinutes     Key = "sleep_minutes"
	SleepOnsetTime   Key = "sleep_onset_time"
	RestingHeartRate Key = "resting_hr"
	Steps            Key = "steps"
	ActiveMinutes    Key = "active_minutes"
	HRV              Key = "hrv_ms"
)

// Definition holds a metric's wording and limits.
type Definition struct {
	Key  Key
	Name string
	// SentenceName is Name as written mid-sentence.
	SentenceName string
	// Unit is empty when FormatValue writes the unit itself, as for a duration or a time.
	Unit        string
	Description string
	// SourceTopic is the argument for biomarker.Catalogue.FindSource.
	SourceTopic string
	// IsCumulative marks a total that keeps growing until its day ends.
	IsCumulative bool

	minimum, maximum float64
	format           func(value float64) string
}

var definitions = []*Definition{
	{
		Key: SleepMinutes, Name: "Sleep", SentenceName: "sleep", SourceTopic: "sleep",
		Description: "Sleep is the time you spent asleep, counted on the day you woke up. " +
			"Most adults need 7 to 9 hours a night.",
		minimum: 1, maximum: 20 * minutesPerHour, format: formatDuration,
	},
	{
		Key: SleepOnsetTime, Name: "Bedtime", SentenceName: "bedtime", SourceTopic: "sleep_timing",
		Description: "Bedtime is the time you fell asleep. In a study of wearable users, nights that began later " +
			"than usual went with a higher resting heart rate.",
		minimum: 0, maximum: minutesPerDay, format: formatClockTime,
	},
	{
		Key: RestingHeartRate, Name: "Resting heart rate", SentenceName: "resting heart rate", Unit: "bpm",
		SourceTopic: "resting_heart_rate",
		Description: "Resting heart rate is how often your heart beats each minute at rest. " +
			"It differs widely between people, so your own usual level is the best comparison.",
		minimum: 25, maximum: 200, format: formatInteger,
	},
	{
		Key: Steps, Name: "Steps", SentenceName: "step count", Unit: "steps", SourceTopic: "steps",
		Description: "Steps are totalled by your device each day. Large studies link more daily steps with " +
			"better long-term health, levelling off at about 6,000 to 10,000 depending on age.",
		IsCumulative: true, minimum: 0, maximum: 150_000, format: formatInteger,
	},
	{
		Key: ActiveMinutes, Name: "Active minutes", SentenceName: "activity", Unit: "min",
		SourceTopic: "activity",
		Description: "Active minutes are the exercise your device recorded in a day. Singapore’s guidelines " +
			"suggest at least 150 minutes of moderate activity a week.",
		IsCumulative: true, minimum: 0, maximum: minutesPerDay, format: formatInteger,
	},
	{
		Key: HRV, Name: "Heart rate variability", SentenceName: "heart rate variability", Unit: "ms",
		SourceTopic: "hrv",
		Description: "Heart rate variability is how much the time between your heartbeats varies. " +
			"Devices measure it in different ways, so compare it only with your own readings from the same device.",
		minimum: 1, maximum: 400, format: formatInteger,
	},
}

// ListDefinitions returns every metric in display order.
func ListDefinitions() []*Definition {
	return slices.Clone(definitions)
}

// GetDefinition returns the definition of key, or nil when key is not one of the declared constants.
func GetDefinition(key Key) *Definition {
	for _, definition := range definitions {
		if definition.Key == key {
			return definition
		}
	}
	return nil
}

// IsPlausible reports whether a person can produce value in one day.
func (d *Definition) IsPlausible(value float64) bool {
	return value >= d.minimum && value <= d.maximum
}

// FormatValue writes value without Unit, as in "8,200", "7 h 5 min" or "10:30 pm".
func (d *Definition) FormatValue(value float64) string {
	return d.format(value)
}

// FormatQuantity writes value with Unit, as in "8,200 steps".
func (d *Definition) FormatQuantity(value float64) string {
	return strings.TrimSpace(d.format(value) + " " + d.Unit)
}
