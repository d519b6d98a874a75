package ocr

import (
	"strings"
	"unicode/utf8"

	"terang/server/internal/document/glyphmatch"
)

// Confidences are Tesseract's, and margins and correlations are those of glyphmatch.Match.
const (
	// minLegibleConfidence is the confidence below which a word is usually not Latin text at all.
	minLegibleConfidence = 35
	highConfidence       = 90
	// Under 1% of correctly read numbers have a digit whose correlation is below minDigitCorrelation.
	minDigitCorrelation = 0.72
	// goodDigitCorrelation is needed to replace Tesseract's text, or to trust very small print.
	goodDigitCorrelation = 0.8
	// closeDigitCorrelation is needed to replace a number on which confident readings agree. The
	// templates of a page with few numbers fit more loosely than that.
	closeDigitCorrelation = 0.88
	// Below tieMargin both texts fit equally well; from decisiveMargin on, the templates' fits better.
	tieMargin      = 0.5
	decisiveMargin = 2.5
	// correlationTolerance is the difference below which two correlations count as equal.
	correlationTolerance = 0.05
	// minBracketDescent, in text heights, tells a closing bracket from a 1.
	minBracketDescent = 0.08
)

// evidence is everything known about one word.
type evidence struct {
	text string
	// confidence is the highest among the readings that agree.
	confidence float64
	// isConfirmed is set when every reading has the same numbers. Otherwise secondText is the most
	// credible reading that differs.
	isConfirmed bool
	secondText  string
	// match is nil unless the word is a number or a symbol.
	match        *glyphmatch.Match
	isSmallPrint bool
	// mayLackDigit is set when the word's edge shows ink that text does not account for.
	mayLackDigit bool
}

func collectEvidence(current *line, word token) evidence {
	collected := evidence{
		text:         word.text,
		confidence:   word.confidence,
		isConfirmed:  true,
		mayLackDigit: current.run.HasAdjacentInk || len(word.shapes) == 0 || endsInFalseBracket(current, word),
	}
	for _, other := range current.readings[1:] {
		others := other.selectOverlapping(reading{word})
		// One reading may join words that the other separates, so the comparison covers all of them.
		own := current.readings[0].selectOverlapping(append(reading{word}, others...))
		if extractNumbers(own.joinText()) != extractNumbers(others.joinText()) {
			collected.isConfirmed, collected.secondText = false, strings.ReplaceAll(others.joinText(), " ", "")
			break
		}
		collected.confidence = max(collected.confidence, others.averageConfidence())
	}
	return collected
}

func endsInFalseBracket(current *line, word token) bool {
	isUnopened := strings.ContainsAny(word.text, ")]") && !strings.ContainsAny(current.readings[0].joinText(), "([")
	return isUnopened && word.shapes[len(word.shapes)-1].Bottom() < current.run.Baseline+minBracketDescent*current.run.TextHeight
}

// judgeWord chooses the most likely text. A number is certain only if all the evidence agrees.
func judgeWord(word evidence) Word {
	switch {
	case word.isDisputedByTemplates() && word.prefersTemplates():
		return Word{Text: word.match.Text, IsUncertain: true, AlternateText: word.text}
	case !word.isConfirmed && (hasDigit(word.text) || isWellFormed(word.secondText)):
		return Word{Text: word.text, IsUncertain: true, AlternateText: word.secondText}
	case word.isDisputedByTemplates():
		return Word{Text: word.text, IsUncertain: true, AlternateText: word.match.Text}
	case word.match != nil:
		return Word{Text: word.text, IsUncertain: word.isDoubtfulNumber()}
	default:
		return Word{Text: word.text, IsUncertain: word.confidence < minLegibleConfidence || word.mayLackDigit && isNumberLike(word.text)}
	}
}

func (e evidence) isDisputedByTemplates() bool {
	if e.match == nil {
		return false
	}
	// The templates do not tell a comma from a point reliably.
	read, matched := extractNumbers(strings.ReplaceAll(e.text, ",", ".")), extractNumbers(strings.ReplaceAll(e.match.Text, ",", "."))
	if !isWellFormed(e.text) {
		return read != matched || isWellFormed(e.match.Text)
	}
	if read == matched || e.match.Margin < tieMargin && e.confidence >= highConfidence && e.isConfirmed {
		return false
	}
	return e.match.Margin >= decisiveMargin || e.hasPlausibleMatch()
}

// hasPlausibleMatch rejects a match that only drops a separator, since Tesseract rarely invents one.
func (e evidence) hasPlausibleMatch() bool {
	return isWellFormed(e.match.Text) && countSeparators(e.match.Text) >= countSeparators(e.text) &&
		e.match.Correlation >= e.match.OCRCorrelation-correlationTolerance
}

func (e evidence) prefersTemplates() bool {
	minCorrelation := goodDigitCorrelation
	if e.isConfirmed && e.confidence >= highConfidence && isWellFormed(e.text) {
		minCorrelation = closeDigitCorrelation
	}
	// A weak match may still settle which digits a disputed number has, though not how many.
	isSubstitution := !e.isConfirmed && utf8.RuneCountInString(e.match.Text) == utf8.RuneCountInString(e.text)
	if !isWellFormed(e.match.Text) || e.match.Correlation < minCorrelation && !isSubstitution {
		return false
	}
	isSeconded := extractNumbers(e.match.Text) == extractNumbers(e.secondText)
	return !isWellFormed(e.text) || e.hasPlausibleMatch() && (isSeconded || e.match.Margin >= tieMargin)
}

func (e evidence) isDoubtfulNumber() bool {
	if e.isSmallPrint && (e.confidence < highConfidence || e.match.OCRCorrelation < goodDigitCorrelation) {
		return true
	}
	return e.mayLackDigit || !isWellFormed(e.text) || e.match.HasUnexplainedInk || e.match.OCRCorrelation < minDigitCorrelation ||
		(e.match.HasFaintSeparators || e.isSmallPrint) && mayLackSeparator(e.text)
}
