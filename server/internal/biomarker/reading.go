package biomarker

import (
	"math"
	"time"

	"github.com/google/uuid"
)

// Reading is one confirmed, dated result.
type Reading struct {
	RowID, ReportID uuid.UUID
	Date            time.Time
	Biomarker       *Biomarker
	Measurement     Measurement
	Interpretation  Interpretation
}

// Change is the movement between two readings, in the unit of the current one.
type Change struct {
	// PreviousValue and Difference are rounded to Decimals, so that they add up to the current value as shown.
	PreviousValue, Difference float64
	// Percent is nil when PreviousValue is 0.
	Percent  *float64
	Decimals int
	Unit     string
}

// ComputeChange returns false unless both readings are plain numbers of one biomarker in convertible units.
func ComputeChange(previous, current Reading) (Change, bool) {
	from, to := previous.Measurement, current.Measurement
	if from.Value == nil || to.Value == nil || previous.Biomarker.Code != current.Biomarker.Code {
		return Change{}, false
	}
	previousValue, isConvertible := current.Biomarker.ConvertValue(*from.Value, from.Unit, to.Unit)
	if !isConvertible {
		return Change{}, false
	}
	change := Change{Decimals: to.countDecimals(), Unit: to.Unit}
	if previousValue == *from.Value {
		change.Decimals = max(change.Decimals, from.countDecimals())
	} else {
		// Two significant digits keep a converted 5.4 distinct from a current value of 5.
		change.Decimals = max(change.Decimals, ChooseDecimals(previousValue)-1)
	}
	change.PreviousValue = RoundValue(previousValue, change.Decimals)
	change.Difference = RoundValue(*to.Value-change.PreviousValue, change.Decimals)
	if change.PreviousValue != 0 {
		change.Percent = new(100 * change.Difference / math.Abs(change.PreviousValue))
	}
	return change, true
}
