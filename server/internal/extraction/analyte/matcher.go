// Package analyte matches printed test names and units to the biomarkers of the catalogue.
package analyte

import (
	"maps"
	"slices"

	"terang/server/internal/biomarker"
	"terang/server/internal/extraction/vocabulary"
)

// Quality is the strength of a Match.
type Quality int

// Values of Quality, from weakest to strongest.
const (
	QualityNone Quality = iota
	// QualityPartial means that the name contains an alias and unknown words.
	QualityPartial
	// QualityLikely needs the unit as confirmation: a very short name, an abbreviation in
	// parentheses, or a name with a corrected OCR error.
	QualityLikely
	QualityExact
)

// Match holds the biomarkers that a name may mean. Unit and specimen decide between them.
type Match struct {
	// Candidates are in catalogue order.
	Candidates []*biomarker.Biomarker
	Quality    Quality
	// IsPair means that Candidates are the two parts of a value such as 120/80.
	IsPair bool
	// HasSpecimen means that the name states its specimen, which overrides the section's.
	HasSpecimen bool
	// IsGeneric means that the name has only neutral words, such as "Blood".
	IsGeneric bool
}

// IsConfident reports whether the match explains the whole name.
func (m Match) IsConfident() bool { return m.Quality >= QualityLikely }

// HasSameCandidates reports whether both matches mean the same biomarkers.
func (m Match) HasSameCandidates(other Match) bool {
	return slices.Equal(m.Candidates, other.Candidates)
}

// Matcher matches names whole, in any word order. It is safe for concurrent use.
type Matcher struct {
	profiles             []*profile
	aliasesByLongestTerm map[string][]indexedAlias
	catalogueTerms       termSet
	termsByJoinedAlias   map[string][]string
	speller              *speller
}

type indexedAlias struct {
	profileIndex int
	terms        []string
}

// NewMatcher indexes the aliases of catalogue.
func NewMatcher(catalogue *biomarker.Catalogue) *Matcher {
	matcher := &Matcher{
		aliasesByLongestTerm: map[string][]indexedAlias{}, catalogueTerms: termSet{},
		termsByJoinedAlias: map[string][]string{}, speller: newSpeller(),
	}
	for _, marker := range catalogue.ListBiomarkers() {
		matcher.addProfile([]*biomarker.Biomarker{marker}, marker.Aliases)
	}
	for _, pair := range lexicon.Pairs {
		var markers []*biomarker.Biomarker
		for _, code := range pair.Codes {
			if marker, isFound := catalogue.FindBiomarker(code); isFound {
				markers = append(markers, marker)
			}
		}
		matcher.addProfile(markers, pair.Aliases)
	}
	matcher.speller.addWords(slices.Concat(lexicon.UrineWords, lexicon.NeutralWords, lexicon.ModifierWords, lexicon.OtherTestWords))
	return matcher
}

func (m *Matcher) addProfile(markers []*biomarker.Biomarker, aliases []string) {
	added := newProfile(markers, aliases)
	maps.Copy(m.catalogueTerms, added.terms)
	for _, alias := range added.aliases {
		longest := slices.MaxFunc(alias.terms, func(first, second string) int { return len(first) - len(second) })
		m.aliasesByLongestTerm[longest] = append(m.aliasesByLongestTerm[longest], indexedAlias{len(m.profiles), alias.terms})
		m.termsByJoinedAlias[alias.joinTerms()] = alias.terms
	}
	m.profiles = append(m.profiles, added)
	m.speller.addWords(aliases)
}

// MatchName matches a printed name. With isRecognized it also corrects OCR errors.
func (m *Matcher) MatchName(text string, isRecognized bool) Match {
	if lexicon.OtherTestNames.OccursIn(vocabulary.SplitWords(text)) {
		return Match{}
	}
	match := m.matchParsedName(parseName(text))
	if expanded := expandSpecimenSymbol(text); expanded != text && match.Quality < QualityExact {
		text, match = expanded, m.matchParsedName(parseName(expanded))
	}
	if !isRecognized || match.Quality == QualityExact {
		return match
	}
	correctedText, maxQuality := m.speller.correctText(text)
	corrected := m.matchParsedName(parseName(correctedText))
	corrected.Quality = min(corrected.Quality, maxQuality)
	if corrected.Quality >= match.Quality && corrected.Quality > QualityNone {
		return corrected
	}
	return match
}

// matchParsedName reads a slash as division first ("LDL/HDL"), then as "or" ("ALT/SGPT").
func (m *Matcher) matchParsedName(printed name) Match {
	if printed.numerator != nil {
		if fits := m.findBestFits(printed.convertToRatio()); len(fits) > 0 && fits[0].profile.terms[ratioTerm] {
			isInverse := func(candidate fit) bool { return !candidate.profile.hasNumerator(printed) }
			return buildMatch(printed, slices.DeleteFunc(fits, isInverse))
		}
	}
	return buildMatch(printed, m.findBestFits(printed))
}

// findBestFits returns the profiles that explain printed equally well.
func (m *Matcher) findBestFits(printed name) []fit {
	fits := m.compareProfiles(printed)
	if aliasTerms, isAlias := m.termsByJoinedAlias[printed.joinTerms()]; isAlias && (len(fits) == 0 || fits[0].quality < QualityExact) {
		printed.terms, printed.mainTerms = aliasTerms, buildTermSet(aliasTerms)
		return m.compareProfiles(printed)
	}
	return fits
}

func (m *Matcher) compareProfiles(printed name) []fit {
	coveredByProfile := m.findCoveredTerms(printed)
	var best []fit
	for _, index := range slices.Sorted(maps.Keys(coveredByProfile)) {
		current := m.profiles[index].measureFit(printed, coveredByProfile[index], m.catalogueTerms)
		switch {
		case current.quality == QualityNone:
		case len(best) == 0 || compareFits(current, best[0]) > 0:
			best = []fit{current}
		case compareFits(current, best[0]) == 0:
			best = append(best, current)
		}
	}
	return best
}

// findCoveredTerms returns, by profile index, the terms of the aliases that printed contains whole.
func (m *Matcher) findCoveredTerms(printed name) map[int]termSet {
	coveredByProfile := map[int]termSet{}
	for _, printedTerm := range printed.terms {
		for _, alias := range m.aliasesByLongestTerm[printedTerm] {
			if slices.ContainsFunc(alias.terms, func(term string) bool { return !slices.Contains(printed.terms, term) }) {
				continue
			}
			if coveredByProfile[alias.profileIndex] == nil {
				coveredByProfile[alias.profileIndex] = termSet{}
			}
			for _, term := range alias.terms {
				coveredByProfile[alias.profileIndex][term] = true
			}
		}
	}
	return coveredByProfile
}

func buildMatch(printed name, fits []fit) Match {
	// Names such as "K" and "Ca" also occur as initials and OCR noise.
	const minDistinctiveLength = 3
	if len(fits) == 0 {
		return Match{}
	}
	match := Match{
		Quality:     fits[0].quality,
		IsPair:      len(fits[0].profile.markers) > 1,
		HasSpecimen: printed.isUrine || printed.isSerum,
		IsGeneric:   fits[0].coveredCount == 0,
	}
	for _, candidate := range fits {
		match.Candidates = append(match.Candidates, candidate.profile.markers...)
	}
	if len(printed.joinTerms()) < minDistinctiveLength && !match.HasSpecimen {
		match.Quality = min(match.Quality, QualityLikely)
	}
	return match
}
