package analyte

import (
	"cmp"
	"slices"

	"terang/server/internal/biomarker"
)

// maxUnknownTermCount is the most unknown words that a partial match may have.
const maxUnknownTermCount = 2

// profile holds the parsed aliases of one biomarker, or of one pair.
type profile struct {
	markers []*biomarker.Biomarker
	aliases []name
	// terms and numeratorTerms are unions over all aliases.
	terms, numeratorTerms termSet
}

// fit measures how well a profile explains a printed name.
type fit struct {
	profile *profile
	quality Quality
	// coveredCount counts the terms that belong to a complete alias, except neutral ones.
	coveredCount int
	// foreignCount counts the terms that no alias of the profile has, except neutral ones.
	foreignCount int
}

func newProfile(markers []*biomarker.Biomarker, aliasTexts []string) *profile {
	created := &profile{markers: markers, terms: termSet{}, numeratorTerms: termSet{}}
	for _, text := range aliasTexts {
		alias := parseName(text)
		if len(alias.terms) == 0 {
			continue
		}
		created.aliases = append(created.aliases, alias)
		for _, term := range alias.terms {
			created.terms[term] = true
		}
		for _, term := range alias.numerator {
			created.numeratorTerms[term] = true
		}
	}
	if created.terms[ratioTerm] {
		for index, alias := range created.aliases {
			created.aliases[index] = alias.convertToRatio()
		}
	}
	return created
}

// measureFit rates a name in which whole aliases cover the terms of covered. Its other terms must
// come from the profile's other aliases, be neutral, or be a remark in parentheses.
func (p *profile) measureFit(printed name, covered termSet, catalogueTerms termSet) fit {
	isUrine := p.markers[0].Specimen == biomarker.SpecimenUrine
	if (printed.isUrine && !isUrine) || (printed.isSerum && isUrine) {
		return fit{}
	}
	result := fit{profile: p, quality: QualityExact}
	isAbbreviation := true
	for term := range covered {
		isAbbreviation = isAbbreviation && !printed.mainTerms[term]
		if !neutralTerms[term] || p.requiresTerm(term) {
			result.coveredCount++
		}
	}

	unknownCount := 0
	for _, term := range printed.terms {
		if p.terms[term] || neutralTerms[term] {
			continue
		}
		result.foreignCount++
		switch {
		case modifierTerms[term] || result.coveredCount == 0:
			return fit{}
		case !printed.mainTerms[term]:
		case isAbbreviation:
			result.quality = QualityLikely
		case catalogueTerms[term] || term[0] <= '9' || unknownCount == maxUnknownTermCount:
			return fit{}
		default:
			unknownCount++
			result.quality = QualityPartial
		}
	}
	return result
}

// requiresTerm reports whether an otherwise neutral term leads the biomarker's own name, as
// "fasting" leads "Fasting glucose".
func (p *profile) requiresTerm(term string) bool {
	return p.aliases[0].terms[0] == term && !p.aliases[0].isUrine
}

// hasNumerator tells a ratio from its inverse: "HDL/LDL" is not "LDL/HDL".
func (p *profile) hasNumerator(printed name) bool {
	return !slices.ContainsFunc(printed.numerator, func(term string) bool {
		return printed.mainTerms[term] && p.terms[term] && !p.numeratorTerms[term] && !neutralTerms[term] && !modifierTerms[term]
	})
}

func compareFits(first, second fit) int {
	return cmp.Or(
		cmp.Compare(first.quality, second.quality),
		cmp.Compare(first.coveredCount, second.coveredCount),
		cmp.Compare(second.foreignCount, first.foreignCount),
	)
}
