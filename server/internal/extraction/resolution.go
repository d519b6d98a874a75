package extraction

import (
	"cmp"
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/analyte"
	"terang/server/internal/extraction/table"
	"terang/server/internal/extraction/vocabulary"
)

// Weights of the evidence for one of the biomarkers that share a name.
const (
	weightValueKind  = 8 // a word for a qualitative test, or a number in one of the biomarker's units
	weightUsualRange = 6
	weightPlausible  = 5
	weightSpecimen   = 4
	weightDetail     = 1 // the unit beside a word, a garbled unit, or a number for a quantitative test

	// minSpecimenMargin is the lead that settles between a blood test and a urine test.
	minSpecimenMargin = 4
)

// resolveResult returns one draft for each biomarker of result. "5.2 mmol/L  201 mg/dL" gives one
// draft and "31 %  1.9 x10^9/L" gives two.
func resolveResult(result table.Result) []draft {
	var drafts []draft
	for _, quantity := range result.Quantities {
		current := resolveQuantity(result, quantity)
		if index := slices.IndexFunc(drafts, func(other draft) bool {
			return other.marker == current.marker || other.marker == nil || current.marker == nil
		}); index >= 0 {
			drafts[index] = mergeUnits(drafts[index], current)
		} else {
			drafts = append(drafts, current)
		}
	}
	return drafts
}

// mergeUnits keeps the more reliable of two printings of one result, and checks it against the other.
func mergeUnits(first, second draft) draft {
	if rankReliability(second) > rankReliability(first) {
		first, second = second, first
	}
	if second.marker == nil || slices.Contains(second.reviewReasons, ReviewUncertainUnit) {
		return first
	}
	if areValuesEquivalent(first, second) {
		first.IsValueUncertain = first.IsValueUncertain && second.IsValueUncertain
	} else if _, isConvertible := first.marker.ConvertValue(1, second.Unit, first.Unit); isConvertible && !second.IsValueUncertain {
		first.HasCompetingValue = true
	}
	return first
}

func rankReliability(candidate draft) int {
	if candidate.marker == nil {
		return 0
	}
	rank := 1
	for _, isReliable := range []bool{
		len(candidate.reviewReasons) == 0, candidate.isPlausible(), !candidate.Range.IsEmpty(),
		!candidate.IsValueUncertain && !candidate.IsRangeUncertain && !hasUnusualRange(candidate),
	} {
		if rank *= 2; isReliable {
			rank++
		}
	}
	return rank
}

// resolveQuantity chooses among the biomarkers that the result's name may mean.
func resolveQuantity(result table.Result, quantity table.Quantity) draft {
	uninterpreted := draft{Quantity: quantity, result: result}
	var options []draft
	for _, marker := range result.Match.Candidates {
		option := draft{Quantity: quantity, result: result, marker: marker}
		if resolveUnit(&option); isPossible(option) {
			options = append(options, option)
		}
	}
	if len(options) == 0 || isBloodFilmRemark(uninterpreted) {
		return uninterpreted
	}
	best := slices.MaxFunc(options, func(first, second draft) int { return cmp.Compare(scoreOption(first), scoreOption(second)) })
	isSpecimenAmbiguous := slices.ContainsFunc(options, func(other draft) bool {
		return other.marker.Specimen != best.marker.Specimen && scoreOption(best)-scoreOption(other) < minSpecimenMargin
	})
	if isSpecimenAmbiguous || result.Match.Quality == analyte.QualityPartial {
		best.addReviewReason(ReviewUncertainName)
	}
	return best
}

// isBloodFilmRemark recognises "WBC  Normal" outside a urine section, which is neither a count nor a urine test.
func isBloodFilmRemark(current draft) bool {
	isCellCount := func(marker *biomarker.Biomarker) bool {
		return marker.AcceptsUnit("10^9/L") || marker.AcceptsUnit("10^12/L")
	}
	return current.result.Specimen != table.SpecimenUrine && lexicon.BloodFilmRemarks.Matches(vocabulary.SplitWords(current.ValueText)) &&
		slices.ContainsFunc(current.result.Match.Candidates, isCellCount)
}

// isPossible rejects a biomarker of another specimen, and a weak name that nothing else confirms.
func isPossible(option draft) bool {
	result, marker := option.result, option.marker
	if !result.Match.HasSpecimen && !result.Specimen.Admits(marker) {
		isUrineVariant := result.Specimen == table.SpecimenUrine && slices.Contains(lexicon.AlsoMeasuredInUrine, marker.Code)
		isStoolVariant := result.Specimen == table.SpecimenStool && (option.isUrineTest() || !fitsValue(option))
		if isStoolVariant || result.Specimen == table.SpecimenOther || (isUrineVariant && !hasUsualRange(option)) {
			return false
		}
	}
	// A proportion of an analyte, such as "HDL % of total" or "Calcium : Albumin", is another test.
	isProportion := option.Unit == "%" || strings.EqualFold(option.Unit, "ratio")
	if result.Match.Quality < analyte.QualityExact || result.Match.IsGeneric || isProportion {
		return fitsValue(option) && (option.isPlausible() || result.Match.Quality > analyte.QualityPartial)
	}
	return true
}

func fitsValue(option draft) bool {
	if option.isQualitative() {
		return option.marker.AcceptsQualitativeValue(option.ValueText)
	}
	return option.marker.AcceptsUnit(option.Unit)
}

func scoreOption(option draft) int {
	score := 0
	isUnitCertain := !slices.Contains(option.reviewReasons, ReviewUncertainUnit)
	// A qualitative test accepts any bare number, which is therefore no evidence for it.
	isBareIndex := !option.isQualitative() && option.Unit == "" && option.marker.CanonicalUnit == ""
	for _, evidence := range []struct {
		isPresent bool
		weight    int
	}{
		{fitsValue(option) && isUnitCertain && !isBareIndex, weightValueKind},
		{hasUsualRange(option), weightUsualRange},
		{option.isPlausible(), weightPlausible},
		{option.result.Specimen.Admits(option.marker), weightSpecimen},
		{option.isQualitative() && option.marker.AcceptsUnit(option.Unit), weightDetail},
		{!isUnitCertain && len(analyte.ListUnitReadings(option.marker, option.Unit)) > 0, weightDetail},
		{!option.isQualitative() && option.marker.CanonicalUnit != "", weightDetail},
	} {
		if evidence.isPresent {
			score += evidence.weight
		}
	}
	return score
}

// rejectIsolatedUrineTests leaves a name such as "Appearance" or "pH" uninterpreted unless a
// heading or an adjacent row shows that it describes urine.
func rejectIsolatedUrineTests(drafts []draft) {
	for index := range drafts {
		current := &drafts[index]
		hasUrineNeighbour := (index > 0 && drafts[index-1].isUrineTest()) || (index+1 < len(drafts) && drafts[index+1].isUrineTest())
		if current.isUrineTest() && current.result.Specimen != table.SpecimenUrine && !hasUrineNeighbour &&
			lexicon.GenericUrineNames.Matches(vocabulary.SplitWords(current.result.Name)) {
			current.marker, current.reviewReasons = nil, nil
		}
	}
}

// applyFastingStatus leaves a name alone when the report also prints its fasting variant or qualifies it otherwise.
func (e *Extractor) applyFastingStatus(drafts []draft) {
	for code, fastingCode := range lexicon.FastingCodes {
		fastingMarker, _ := e.catalogue.FindBiomarker(fastingCode)
		if slices.ContainsFunc(drafts, func(other draft) bool { return other.marker == fastingMarker }) {
			continue
		}
		for index, current := range drafts {
			isNonFasting := lexicon.NonFastingWords.OccursIn(vocabulary.SplitWords(current.result.Name))
			if current.marker != nil && current.marker.Code == code && !isNonFasting {
				drafts[index].marker = fastingMarker
			}
		}
	}
}
