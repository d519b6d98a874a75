package report

import (
	"math"
	"regexp"
	"strconv"

	"github.com/oapi-codegen/nullable"

	"terang/server/internal/biomarker"
	"terang/server/internal/optional"
)

// maxMagnitude exceeds any printed result, and keeps differences and slopes finite.
const maxMagnitude = 1e9

var plainNumberPattern = regexp.MustCompile(`^\d+(?:\.(\d+))?$`)

// RowEdit holds the fields that the member typed, in the printed unit. An absent field is unchanged.
type RowEdit struct {
	// BiomarkerCode is null to leave the line not interpreted.
	BiomarkerCode nullable.Nullable[string]
	// Value and ValueText exclude each other; setting one clears the other.
	Value               *float64
	ValueDecimals       *int
	ValueText           *string
	Unit                *string
	LowBound, HighBound nullable.Nullable[float64]
}

// apply returns the confirmed row. Only what the edit changes is validated, so any row can be confirmed as printed.
func (e RowEdit) apply(catalogue *biomarker.Catalogue, current Result) (Row, error) {
	row := *current.Row
	row.IsConfirmed, row.ReviewReasons = true, nil
	if e.BiomarkerCode.IsSpecified() {
		row.BiomarkerCode = e.BiomarkerCode.GetOrEmpty()
	}
	if err := e.applyQuantity(&row.Measurement); err != nil {
		return Row{}, err
	}
	if err := e.applyRange(&row.Measurement, current.Interpretation.Range); err != nil {
		return Row{}, err
	}
	if row.hasSameResult(current.Row) {
		return row, nil
	}
	row.EditCount++
	isQuantityChanged := !hasSameQuantity(row.Measurement, current.Measurement)
	if isQuantityChanged {
		// The laboratory's flag belongs to the quantity that was extracted.
		row.Measurement.PrintedFlag = biomarker.PrintedFlagNone
	}
	if isQuantityChanged || row.BiomarkerCode != current.BiomarkerCode {
		return row, validateResult(catalogue, &row)
	}
	return row, nil
}

func (e RowEdit) applyQuantity(measurement *biomarker.Measurement) error {
	if e.Unit != nil {
		measurement.Unit = normalizeSpaces(*e.Unit)
	}
	text := ""
	if e.ValueText != nil {
		text = normalizeSpaces(*e.ValueText)
	}
	switch numberMatch := plainNumberPattern.FindStringSubmatch(text); {
	case e.Value != nil && text != "":
		return ErrAmbiguousValue
	case e.Value != nil && !isSameNumber(e.Value, measurement.Value):
		measurement.Value, measurement.Decimals, measurement.ValueText = e.Value, biomarker.CountDecimals(*e.Value), ""
	case numberMatch != nil:
		// As text, the number would stay out of trends.
		value, err := strconv.ParseFloat(text, 64)
		if err != nil {
			return ErrImplausibleValue
		}
		measurement.Value, measurement.Decimals, measurement.ValueText = &value, len(numberMatch[1]), ""
	case e.Value == nil && e.ValueText != nil:
		measurement.Value, measurement.Decimals, measurement.ValueText = nil, 0, text
	}
	if e.ValueDecimals != nil {
		measurement.Decimals = *e.ValueDecimals
	}
	return nil
}

// applyRange ignores bounds that repeat displayedRange, so that a catalogue default never becomes the laboratory's.
func (e RowEdit) applyRange(measurement *biomarker.Measurement, displayedRange biomarker.Range) error {
	bounds := biomarker.Range{
		Low:  optional.ResolveField(e.LowBound, measurement.Range.Low),
		High: optional.ResolveField(e.HighBound, measurement.Range.High),
	}
	if isSameRange(bounds, displayedRange) {
		return nil
	}
	isInverted := bounds.Low != nil && bounds.High != nil && *bounds.Low > *bounds.High
	if isInverted || exceedsMaxMagnitude(bounds.Low) || exceedsMaxMagnitude(bounds.High) {
		return ErrInvalidRange
	}
	measurement.Range = bounds
	return nil
}

func validateResult(catalogue *biomarker.Catalogue, row *Row) error {
	value, text := row.Measurement.Value, row.Measurement.ValueText
	marker, isFound := catalogue.FindBiomarker(row.BiomarkerCode)
	switch {
	case !isFound && row.BiomarkerCode != "":
		return ErrUnknownBiomarker
	case value == nil && text == "":
		return ErrAmbiguousValue
	case exceedsMaxMagnitude(value), isFound && value != nil && !marker.IsPlausible(*value, row.Measurement.Unit):
		return ErrImplausibleValue
	// Laboratories word qualitative tests freely, so only a numeric test restricts its text.
	case isFound && value == nil && marker.CanonicalUnit != "" &&
		!biomarker.IsIntervalValue(text) && !biomarker.IsQualitativeValue(text):
		return ErrInvalidValueText
	default:
		return nil
	}
}

func exceedsMaxMagnitude(number *float64) bool {
	return number != nil && math.Abs(*number) > maxMagnitude
}
