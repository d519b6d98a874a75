package explanation

import (
	"regexp"
	"strings"
)

// These rules follow the trigger-and-scope method of NegEx. Calling a present finding absent would reassure
// wrongly, so any doubt ends the scope of a negation.

// maxSentenceLength is in bytes. A longer sentence has probably lost its punctuation, so its scope is unknown.
const maxSentenceLength = 400

const (
	observationVerbs = `seen|identified|detected|demonstrated|present|evident|noted|found|observed|appreciated|` +
		`visuali[sz]ed|visible|heard|palpable`
	// affirmingWords introduce a finding that is present, or a new statement.
	affirmingWords = `a|an|the|this|these|there|but|however|although|though|except|apart|aside|besides|which|with|` +
		`while|whereas|only|despite|due|given|since|because|known|stable|likely|probabl[ey]|possibl[ey]|may|could|` +
		`consistent|suggest(?:s|ing)?|than|whether|(?:show|reveal|confirm)(?:s|ed|ing)|demonstrates`
)

var (
	triggerPattern = regexp.MustCompile(
		`\b(?:no|not|nil|without|neither|negative for|free of|clear of|absence of|denies)\b`)
	// linkPattern matches the phrases that connect a trigger to its finding, as in "no evidence of a mass".
	linkPattern = regexp.MustCompile(
		`\b(?:(?:evidence|signs?|features?|history|areas?|focus|foci) (?:suggestive )?(?:of|for)|to suggest)\b(?: an?\b)?|` +
			`^ (?:suggestive of|consistent with|suggest)\b(?: an?\b)?`)
	// scopeEndPattern also has the words with which a negation applies to something other than the
	// finding: "no change in", "no new", "does not exclude".
	scopeEndPattern = regexp.MustCompile(`[:(.\d]| [-–—] |\b(?:` + affirmingWords + `|` + observationVerbs + `|` +
		`and|is|are|was|were|has|have|in|within|of|for|from|to|on|at|around|near|` +
		`new|other|further|additional|interval|increased?|decreased?|growth|progression|worsening|` +
		`excluded?|excluding|ruled?|resolved|taking|controlled)\b`)
	// qualifierPattern matches a list item that describes a present finding: "no stones, small cyst or polyp".
	qualifierPattern = regexp.MustCompile(
		`, (?:small|tiny|large|mild(?:ly)?|minimal|moderate(?:ly)?|severe(?:ly)?|simple|multiple|few|several|incidental)\b`)
	alternativePattern = regexp.MustCompile(`\bn?or\b|/`)
	prefixPattern      = regexp.MustCompile(`\bnon[- ]$`)
	conditionPattern   = regexp.MustCompile(`\b(?:if|unless|whether|ensure|confirm)\b`)
	// restrictionPattern matches words after a finding that limit what is denied: "no nodule larger than 6 mm".
	restrictionPattern = regexp.MustCompile(`^ (?:growth|enlargement|progression|larger|greater|over|above|>)|` +
		`\b(?:other than|elsewhere|except|apart from|besides)\b`)

	// absencePattern matches the rest of a sentence that ends by denying its subject. Nothing may follow, because
	// a nodule "not seen on the previous scan" is a new one.
	absencePattern = regexp.MustCompile(`^((?:, [a-z -]+)*,? (?:and|or) [a-z -]+?)?(?: ?[:–-])? ` +
		`(?:(?:is|are|was|were|has been|have been|has|have) )?` +
		`(?:(?:not|no longer|none|nil) (?:` + observationVerbs + `)|absent|none|nil|no|negative|` +
		`(?:completely |fully )?resolved|` +
		`excluded|ruled out)(?: (?:today|bilaterally|on either side|[io]n (?:this|the current|today's) [a-z]+))?\s*$`)
	// nonSubjectPattern matches words before a finding that make it something other than the sentence's subject.
	nonSubjectPattern    = regexp.MustCompile(`\b(?:of|in|within|from|to|with|around|for|is|are|has|shows?)\b`)
	affirmingWordPattern = regexp.MustCompile(`\b(?:` + affirmingWords + `|is|are|was|were|be|not|cannot)\b`)
)

// isStatedAbsent reports whether a sentence denies the finding that lies between the lower-case texts before
// and after.
func isStatedAbsent(before, after string) bool {
	if len(before)+len(after) > maxSentenceLength || conditionPattern.MatchString(before) ||
		restrictionPattern.MatchString(after) {
		return false
	}
	return prefixPattern.MatchString(before) || isInTriggerScope(before, after) || isDeniedAfterwards(before, after)
}

func isInTriggerScope(before, after string) bool {
	triggers := triggerPattern.FindAllStringIndex(before, -1)
	if len(triggers) == 0 {
		return false
	}
	gap := linkPattern.ReplaceAllString(before[triggers[len(triggers)-1][1]:], "")
	if scopeEndPattern.MatchString(gap) || qualifierPattern.MatchString(gap) {
		return false
	}
	lastCommaIndex := strings.LastIndex(gap, ",")
	if lastCommaIndex < 0 {
		return true
	}
	// A negation crosses a comma only inside a list that ends with "or".
	restOfList := gap[lastCommaIndex:] + scopeEndPattern.Split(triggerPattern.Split(after, 2)[0], 2)[0]
	return !alternativePattern.MatchString(gap[:lastCommaIndex]) && alternativePattern.MatchString(restOfList)
}

func isDeniedAfterwards(before, after string) bool {
	match := absencePattern.FindStringSubmatch(after)
	return match != nil && !nonSubjectPattern.MatchString(before) && !affirmingWordPattern.MatchString(match[1])
}
