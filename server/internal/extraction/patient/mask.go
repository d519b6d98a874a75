package patient

import (
	"regexp"
	"strings"

	"terang/server/internal/extraction/vocabulary"
)

// Masks are member-facing text.
const (
	nameMask       = "[name]"
	identifierMask = "[removed]"
)

var (
	identifierPattern = regexp.MustCompile(strings.Join([]string{
		`\b[STFGM][\dX*]{4}\d{3}[A-Z]\b`,                     // NRIC or FIN, also partly masked
		`\b\d{6}-\d\d-\d{4}\b`,                               // Malaysian identity card
		`[\w.+-]+@[\w-]+(?:\.[\w-]+)+`,                       // email address
		`\+\d{1,3}[ -]?\d[\d -]{6,}\d`,                       // international phone number
		`\b[3689]\d{3} \d{4}\b`,                              // Singapore phone number
		`\b\d{3}[-.]\d{3}[-.]\d{4}\b`,                        // North American phone number
		`\b[A-Z]{0,3}\d{7,}[A-Z]?\b`,                         // record, passport or phone number
		`(?i:\b(?:blk|block) \d+\w?\b[^.;]{0,60}?\b\d{6}\b)`, // block address up to its postal code
		`(?i:\b(?:singapore ?|s)\(?\d{6}\b\)?)`,              // postal code
		`#\d{1,3}-\d{1,5}\b`,                                 // unit number
		`\b\d+[A-Z]? (?:[A-Z][A-Za-z]+ ){1,4}(?i:road|rd|street|avenue|ave|drive|lane|crescent)\b(?: \d{1,2}\b)?`,
	}, "|"))
	titledNamePattern      = regexp.MustCompile(`\b(?:Mr|Mrs|Ms|Mdm|MDM|Madam|Miss)\.?(?: (?:\p{Lu}[\pL'’-]*|bin|binte|binti|[sd]/o)\b)+`)
	capitalisedRunPattern  = regexp.MustCompile(`\p{Lu}\pL+(?:(?:,? |-)(?:\p{Lu}\pL+|bin|binte|binti)\b)*`)
	capitalisedWordPattern = regexp.MustCompile(`\p{Lu}\pL+`)
	adjacentMasksPattern   = regexp.MustCompile(`\[name\](?:(?:,? |-)(?i:bin |binte |binti )?\[name\])+`)
)

// MaskIdentifiers replaces the subject's name, identity numbers, phone numbers and addresses in text.
func (d Details) MaskIdentifiers(text string) string {
	text = identifierPattern.ReplaceAllString(text, identifierMask)
	text = titledNamePattern.ReplaceAllString(text, nameMask)
	text = capitalisedRunPattern.ReplaceAllStringFunc(text, d.maskNameWords)
	return adjacentMasksPattern.ReplaceAllString(text, nameMask)
}

// maskNameWords masks the name in a run of capitalised words. A single word is masked only if it
// is not also a clinical word, as the surname "Low" is.
func (d Details) maskNameWords(run string) string {
	var found vocabulary.Words
	for _, word := range vocabulary.SplitWords(run) {
		if d.nameWords[word] {
			found = append(found, word)
		}
	}
	if len(found) == 0 || lexicon.CommonWords.Matches(found) {
		return run
	}
	return capitalisedWordPattern.ReplaceAllStringFunc(run, func(word string) string {
		if d.nameWords[strings.ToLower(word)] {
			return nameMask
		}
		return word
	})
}

// ContainsIdentifier reports whether MaskIdentifiers would change text.
func (d Details) ContainsIdentifier(text string) bool {
	return d.MaskIdentifiers(text) != text
}
