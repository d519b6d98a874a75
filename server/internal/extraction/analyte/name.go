package analyte

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"terang/server/internal/extraction/vocabulary"
)

//go:embed vocabulary.yaml
var vocabularyData []byte

var lexicon = vocabulary.MustDecode[struct {
	Synonyms        map[string]string    `yaml:"synonyms"`
	SpecimenSymbols map[string]string    `yaml:"specimen_symbols"`
	UrineWords      []string             `yaml:"urine_words"`
	SerumWords      []string             `yaml:"serum_words"`
	NeutralWords    []string             `yaml:"neutral_words"`
	ModifierWords   []string             `yaml:"modifier_words"`
	OtherTestWords  []string             `yaml:"other_test_words"`
	OtherTestNames  vocabulary.PhraseSet `yaml:"other_test_names"`
	Pairs           []struct {
		Codes   []string `yaml:"codes"`
		Aliases []string `yaml:"aliases"`
	} `yaml:"pairs"`
}](vocabularyData)

const ratioTerm = "ratio"

var (
	urineTerms    = buildTermSet(lexicon.UrineWords)
	serumTerms    = buildTermSet(lexicon.SerumWords)
	neutralTerms  = buildTermSet(lexicon.NeutralWords)
	modifierTerms = buildTermSet(lexicon.ModifierWords)

	symbolReplacer = strings.NewReplacer(
		"α", " alpha ", "β", " beta ", "ß", " beta ", "γ", " gamma ", "#", " (absolute) ", "é", "e",
		"mass spectrometry", " method ", "mass spec", " method ", "lc-ms/ms", " method ", "lc/ms/ms", " method ", "lc/ms", " method ",
		"ise direct", " ise ", "ise indirect", " ise ", "direct ise", " ise ", "indirect ise", " ise ",
		"sodium fluoride", " fluoride ", "arsenazo iii", " arsenazo ", "-pap", " method ", "(u)", " urine ",
		" to ", "/", ":", "/", "[", "(", "]", ")")
	spellingReplacer = strings.NewReplacer(
		"ae", "e", "oe", "e", "leuc", "leuk", "our", "or", "sulph", "sulf", "ise", "ize", "ising", "izing")
)

// initialismPattern matches letters with full stops, as in "e.s.r.".
var initialismPattern = regexp.MustCompile(`\b(?:[a-z]\.){2,}(?:[a-z]\b)?`)

type termSet map[string]bool

// name is a printed name or an alias as normalised terms. "HbA1c" has the terms "hba", "1" and "c".
type name struct {
	terms []string
	// mainTerms occur outside parentheses.
	mainTerms termSet
	// numerator holds the terms before the first slash, if there is one.
	numerator        []string
	isUrine, isSerum bool
}

func normalizeText(text string) string {
	text = symbolReplacer.Replace(strings.ToLower(norm.NFKC.String(text)))
	if !strings.Contains(text, ".") {
		return text
	}
	return initialismPattern.ReplaceAllStringFunc(text, func(letters string) string { return strings.ReplaceAll(letters, ".", "") + " " })
}

// expandSpecimenSymbol spells out the specimen of "fP-Glucose", "U-Albumin" or "Haemoglobin, B".
func expandSpecimenSymbol(text string) string {
	if index := strings.LastIndex(text, ", "); index > 0 {
		if specimen, isKnown := lexicon.SpecimenSymbols[text[index+len(", "):]]; isKnown {
			return specimen + " " + text[:index]
		}
	}
	prefix, rest, hasPrefix := strings.Cut(text, "-")
	if specimen, isKnown := lexicon.SpecimenSymbols[prefix]; hasPrefix && isKnown {
		return specimen + " " + rest
	}
	return text
}

func parseName(text string) name {
	parsed := name{mainTerms: termSet{}}
	depth := 0
	for _, part := range splitTerms(normalizeText(text)) {
		switch term := normalizeTerm(part); {
		case term == "reflex":
			// "TSH w/reflex to FT4" reports only its first test.
			parsed.numerator = nil
			return parsed
		case term == "(":
			depth++
		case term == ")":
			depth = max(depth-1, 0)
		case term == "/":
			if parsed.numerator == nil && depth == 0 {
				parsed.numerator = slices.Clone(parsed.terms)
			}
		case urineTerms[term]:
			parsed.isUrine = true
		default:
			parsed.isSerum = parsed.isSerum || serumTerms[term]
			parsed.terms = append(parsed.terms, term)
			parsed.mainTerms[term] = parsed.mainTerms[term] || depth == 0
		}
	}
	if len(parsed.numerator) == len(parsed.terms) {
		parsed.numerator = nil
	}
	return parsed
}

// splitTerms returns the runs of letters, the runs of digits, the parentheses and the slashes of text.
func splitTerms(text string) []string {
	var parts []string
	for text != "" {
		letterCount := len(text) - len(strings.TrimLeftFunc(text, vocabulary.IsLatinLetter))
		length := max(letterCount, len(text)-len(strings.TrimLeftFunc(text, unicode.IsDigit)))
		if length > 0 || strings.ContainsAny(text[:1], "()/") {
			parts = append(parts, text[:max(length, 1)])
		}
		text = text[max(length, 1):]
	}
	return parts
}

func normalizeTerm(word string) string {
	// A shorter word that ends in "s" is usually an abbreviation: "DHEAS" is not "DHEA".
	const minPluralLength = 6
	if synonym, hasSynonym := lexicon.Synonyms[word]; hasSynonym {
		word = synonym
	}
	if len(word) < minPluralLength {
		return word
	}
	return strings.TrimSuffix(spellingReplacer.Replace(word), "s")
}

func buildTermSet(words []string) termSet {
	terms := termSet{}
	for _, word := range words {
		terms[normalizeTerm(word)] = true
	}
	return terms
}

// joinTerms returns a key that is independent of spacing: "RDWcv" and "RDW-CV" have the same key.
func (n name) joinTerms() string {
	return strings.Join(n.terms, "")
}

// convertToRatio adds the term that a slash implies: "Chol/HDL" is "Chol/HDL ratio".
func (n name) convertToRatio() name {
	if n.numerator != nil && !slices.Contains(n.terms, ratioTerm) {
		n.terms = append(slices.Clone(n.terms), ratioTerm)
	}
	return n
}

// HasModifier reports whether text has a word that changes which test a name means, such as "ratio" or "free".
func HasModifier(text string) bool {
	return slices.ContainsFunc(parseName(text).terms, func(term string) bool { return modifierTerms[term] })
}
