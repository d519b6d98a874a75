package biomarker

// PrintedFlag is the laboratory's own mark beside a result.
type PrintedFlag string

// Values of PrintedFlag.
const (
	PrintedFlagNone     PrintedFlag = ""
	PrintedFlagLow      PrintedFlag = "low"
	PrintedFlagHigh     PrintedFlag = "high"
	PrintedFlagAbnormal PrintedFlag = "abnormal"
)

// RangeSource is the origin of the range that a result was compared with.
type RangeSource string

// Values of RangeSource.
const (
	RangeSourceReport    RangeSource = "report"
	RangeSourceCatalogue RangeSource = "catalogue"
	RangeSourceNone      RangeSource = "none"
)

// Measurement is a result as printed. Its JSON form is persisted, so the field tags must not change.
type Measurement struct {
	// Value is nil for a comparator, interval, titre or qualitative result, which ValueText holds.
	Value *float64 `json:"value,omitempty"`
	// Decimals is the number of digits printed after the decimal point of Value.
	Decimals    int         `json:"decimals,omitempty"`
	ValueText   string      `json:"valueText,omitempty"`
	Unit        string      `json:"unit,omitempty"`
	Range       Range       `json:"range"`
	PrintedFlag PrintedFlag `json:"printedFlag,omitempty"`
}

// Interpretation is what the catalogue's rules derive from a Measurement.
type Interpretation struct {
	Flag Flag
	// NeedsAttention is false for a benign deviation such as a low LDL. It is true with
	// FlagUnknown for a result that is equivocal, possibly reactive, or marked by the laboratory.
	NeedsAttention bool
	// IsCritical means beyond a critical limit. It implies NeedsAttention.
	IsCritical bool
	// IsQualitative means that Flag derives from a word rather than from a range.
	IsQualitative bool
	// IsPositive means that Explanation.High, rather than Explanation.Low, describes a qualitative result.
	IsPositive bool
	// CanonicalValue is nil unless the result is a plain number in a convertible unit.
	CanonicalValue *float64
	// Range is the effective range in the printed unit.
	Range       Range
	RangeSource RangeSource
}

// Interpret flags a measurement against its printed range or, without one, the default range for demographics.
func (b *Biomarker) Interpret(measurement Measurement, demographics Demographics) Interpretation {
	var result Interpretation
	if values, isNumeric := measurement.getInterval(); isNumeric {
		result = b.interpretInterval(values, measurement, demographics)
	} else {
		result = b.interpretQualitativeValue(measurement.ValueText)
	}
	b.applyPrintedFlag(&result, measurement.PrintedFlag)
	if !measurement.Range.IsEmpty() {
		result.Range, result.RangeSource = measurement.Range, RangeSourceReport
	}
	return result
}

// IsNumeric reports whether the result is a number, a comparator value, an interval or a titre.
func (m Measurement) IsNumeric() bool {
	_, isNumeric := m.getInterval()
	return isNumeric
}

func (m Measurement) getInterval() (interval, bool) {
	if m.Value == nil {
		return parseInterval(m.ValueText)
	}
	return interval{low: *m.Value, high: *m.Value}, isFinite(*m.Value)
}

func (b *Biomarker) interpretInterval(values interval, measurement Measurement, demographics Demographics) Interpretation {
	result := Interpretation{Flag: FlagUnknown, RangeSource: RangeSourceNone}
	unit := NormalizeUnit(measurement.Unit)
	terms, isConvertible := b.conversions[unit]
	hasPrintedRange := !measurement.Range.IsEmpty()
	if hasPrintedRange && (isConvertible || b.isAssayUnit(unit)) {
		result.Flag, result.RangeSource = measurement.Range.classifyInterval(values), RangeSourceReport
	}
	if isConvertible {
		canonicalValues := values.convertToCanonical(terms)
		result.IsCritical = b.criticalLimits.classifyInterval(canonicalValues).IsOutOfRange()
		if measurement.Value != nil && isFinite(canonicalValues.low) {
			result.CanonicalValue = new(canonicalValues.low)
		}
		if flag, bounds := b.classifyByDefaultRange(canonicalValues, demographics); !hasPrintedRange && !bounds.IsEmpty() {
			result.Flag, result.RangeSource = flag, RangeSourceCatalogue
			result.Range = convertDefaultRange(bounds, terms, measurement.Decimals)
		}
	}
	mayBeReactive := !hasPrintedRange && (isConvertible || b.isAssayUnit(unit)) && b.exceedsSignalCutOff(values, unit)
	result.NeedsAttention = result.IsCritical || mayBeReactive || b.IsAdverseFlag(result.Flag)
	return result
}

// applyPrintedFlag prevents reassurance over a result that the laboratory marked. The mark
// overrides a default range that contradicts it, but not a printed range or a qualitative result.
func (b *Biomarker) applyPrintedFlag(result *Interpretation, printedFlag PrintedFlag) {
	if printedFlag == PrintedFlagNone {
		return
	}
	laboratoryFlag := FlagUnknown
	if printedFlag != PrintedFlagAbnormal {
		laboratoryFlag = Flag(printedFlag)
	}
	isConsistent := result.Flag == laboratoryFlag || (printedFlag == PrintedFlagAbnormal && result.Flag.IsOutOfRange())
	isAdverse := printedFlag == PrintedFlagAbnormal || b.IsAdverseFlag(laboratoryFlag)
	switch {
	case result.RangeSource == RangeSourceCatalogue && !isConsistent,
		result.RangeSource == RangeSourceNone && result.CanonicalValue != nil:
		result.Flag, result.Range, result.RangeSource = laboratoryFlag, Range{}, RangeSourceNone
		result.NeedsAttention = result.IsCritical || isAdverse
	case result.Flag == FlagUnknown:
		result.NeedsAttention = result.NeedsAttention || isAdverse
	}
}
