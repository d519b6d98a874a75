package spark

import (
	"time"

	"terang/server/internal/biomarker"
	"terang/server/internal/explanation"
)

// Base scores. No bonus lifts a result within range above one outside it.
const (
	scoreCritical        = 2000
	scoreSensitive       = 1500
	scoreAbnormal        = 900
	scoreOutOfRange      = 600
	scoreFollowUp        = 580
	scorePattern         = 435
	scoreRecovered       = 420
	scoreApproaching     = 400
	scoreDrifting        = 390
	scoreImproving       = 340
	scoreMoving          = 330
	scoreWearableContext = 300
	scoreFurtherPattern  = 280
	scoreLargestChanges  = 250
	scorePanelStrength   = 200
	scoreOtherMovements  = 100
)

const (
	// deviationBonus is earned in full by a value far beyond its bound.
	deviationBonus = 150
	familyBonus    = 60
	primaryBonus   = 30
	// steadinessBonus is for a run in one direction, which normal variation seldom produces.
	steadinessBonus = 20

	// outdatedFactor scales the score of evidence that explanation.IsOutdated reports.
	outdatedFactor = 0.6
)

// primaryCodes holds the biomarkers that are read first in their panel; most others derive from these
// or qualify them.
var primaryCodes = map[string]bool{
	"haemoglobin": true, "white_cell_count": true, "platelet_count": true, "ldl_cholesterol": true,
	"hba1c": true, "egfr": true, "urine_albumin_creatinine_ratio": true, "sodium": true, "potassium": true,
	"alt": true, "tsh": true, "ferritin": true, "systolic_blood_pressure": true, "bmi": true,
}

var scoresBySignal = map[signal]float64{
	signalCritical: scoreCritical, signalSensitive: scoreSensitive, signalAbnormal: scoreAbnormal,
	signalOutOfRange: scoreOutOfRange, signalApproaching: scoreApproaching, signalDrifting: scoreDrifting,
	signalMoving: scoreMoving, signalRecovered: scoreRecovered, signalImproving: scoreImproving,
}

func (f *finding) computeScore() float64 {
	score := scoresBySignal[f.signal]
	if f.signal == signalAbnormal && f.Biomarker.Specimen == biomarker.SpecimenUrine {
		// A dipstick finding is common and often passing, unlike reactive serology or blood in stool.
		score = scoreOutOfRange
	}
	if f.Interpretation.NeedsAttention {
		score += deviationBonus * min(1, biomarker.ComputeDeviation(f.Measurement, f.Interpretation))
	}
	if primaryCodes[f.Biomarker.Code] {
		score += primaryBonus
	}
	if f.signal == signalNone || f.signal.isPositive() {
		return score
	}
	if f.hasFamilyLink() {
		score += familyBonus
	}
	if f.findDrift() != nil {
		score += steadinessBonus
	}
	return score
}

func (d *derivation) discountByAge(score float64, date time.Time) float64 {
	if explanation.IsOutdated(date, d.Today) {
		return score * outdatedFactor
	}
	return score
}
