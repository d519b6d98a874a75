package biomarker

// qualitativeScheme gives the flag of each class of result that has a meaning for a biomarker.
type qualitativeScheme map[qualitativeClass]Flag

// qualitativeSchemes is keyed by the qualitative_scheme field of a biomarker definition.
var qualitativeSchemes = map[string]qualitativeScheme{
	// Any amount is a finding: HBsAg, blood in stool.
	"negative_expected": {
		classNegative: FlagNormal, classNormal: FlagNormal, classEquivocal: FlagUnknown,
		classTrace: FlagHigh, classPositive: FlagHigh, classAbnormal: FlagHigh,
	},
	// A small amount is usual: urobilinogen, epithelial cells.
	"trace_allowed": {
		classNegative: FlagNormal, classNormal: FlagNormal, classTrace: FlagNormal, classEquivocal: FlagUnknown,
		classPositive: FlagHigh, classAbnormal: FlagHigh,
	},
	// The antibody is protective, and a negative result equals a value below the low bound: anti-HBs.
	"positive_expected": {
		classPositive: FlagNormal, classImmune: FlagNormal, classEquivocal: FlagUnknown,
		classNegative: FlagLow, classNotImmune: FlagLow,
	},
	// Both outcomes are usual in healthy people: hepatitis A IgG.
	"either_expected": {
		classPositive: FlagNormal, classImmune: FlagNormal, classEquivocal: FlagUnknown,
		classNegative: FlagNormal, classNotImmune: FlagNormal,
	},
	"appearance": {
		classUsualAppearance: FlagNormal, classNormal: FlagNormal,
		classUnusualAppearance: FlagHigh, classAbnormal: FlagHigh,
	},
}

func (b *Biomarker) interpretQualitativeValue(text string) Interpretation {
	class := classifyQualitativeValue(text)
	flag, isDefined := b.qualitativeScheme[class]
	if !isDefined {
		flag = FlagUnknown
	}
	mayBeHigh := flag == FlagUnknown && (class == classEquivocal || class == classPositive || class == classAbnormal)
	return Interpretation{
		Flag:           flag,
		NeedsAttention: b.IsAdverseFlag(flag) || (mayBeHigh && b.IsAdverseFlag(FlagHigh)),
		IsQualitative:  class != classUnrecognized,
		IsPositive:     flag == FlagHigh || class == classPositive || class == classImmune,
		RangeSource:    RangeSourceNone,
	}
}

// exceedsSignalCutOff reports whether a number may stand for a positive result where a negative one is expected.
// A signal ratio is scaled so that its cut-off is 1, and a titre is printed as a dilution that still reacts.
func (b *Biomarker) exceedsSignalCutOff(values interval, unitKey string) bool {
	isSignalUnit := unitKey == "" || unitKey == "S/CO" || unitKey == "COI" || isDimensionless(unitKey)
	return isSignalUnit && values.low >= 1 && b.qualitativeScheme[classTrace] == FlagHigh
}
