package answer

import (
	"slices"
	"strings"

	"terang/server/internal/biomarker"
	"terang/server/internal/chart"
	"terang/server/internal/citation"
)

// Separators put a statement in the current paragraph, in a list or in a new paragraph.
const (
	sameParagraph = " "
	listItem      = "\n• "
	newParagraph  = "\n\n"
)

// statement is one or more sentences with the evidence for them.
type statement struct {
	separator string
	text      string
	// requiredKind is the kind of citation that the text needs. It is empty for text that claims nothing.
	requiredKind citation.Kind
	citations    []citation.Citation
}

// draft collects the statements of an answer before they are verified.
type draft struct {
	statements []statement
	chart      *chart.Series
}

// addPersonal adds a statement about the member.
func (d *draft) addPersonal(separator, text string, citations ...citation.Citation) {
	d.statements = append(d.statements, statement{separator, text, citation.KindData, citations})
}

// addGeneral adds reference text.
func (d *draft) addGeneral(separator, text string, source biomarker.Source) {
	citations := []citation.Citation{citation.CiteSource(source)}
	d.statements = append(d.statements, statement{separator, text, citation.KindScience, citations})
}

// addRemark adds text that makes no claim about health, such as the introduction to a list.
func (d *draft) addRemark(separator, text string) {
	d.statements = append(d.statements, statement{separator: separator, text: text})
}

func (d *draft) isEmpty() bool {
	return len(d.statements) == 0
}

// endsWithCitation reports whether the last statement has cited among its citations.
func (d *draft) endsWithCitation(cited citation.Citation) bool {
	return !d.isEmpty() && slices.Contains(d.statements[len(d.statements)-1].citations, cited)
}

// verifyEvidence reports whether every statement has the citation it needs, and one is personal.
func (d *draft) verifyEvidence() bool {
	for _, current := range d.statements {
		if current.requiredKind != "" && !containsKind(current.citations, current.requiredKind) {
			return false
		}
	}
	return containsKind(d.listCitations(), citation.KindData)
}

func (d *draft) joinText() string {
	var text strings.Builder
	for index, current := range d.statements {
		if index > 0 {
			text.WriteString(current.separator)
		}
		text.WriteString(current.text)
	}
	return text.String()
}

// listCitations returns each citation once, data before science.
func (d *draft) listCitations() []citation.Citation {
	var citations []citation.Citation
	isListed := map[string]bool{}
	for _, current := range d.statements {
		for _, cited := range current.citations {
			if !isListed[cited.Ref] {
				isListed[cited.Ref] = true
				citations = append(citations, cited)
			}
		}
	}
	slices.SortStableFunc(citations, func(left, right citation.Citation) int {
		return strings.Compare(string(left.Kind), string(right.Kind))
	})
	return citations
}

func containsKind(citations []citation.Citation, kind citation.Kind) bool {
	return slices.ContainsFunc(citations, func(cited citation.Citation) bool { return cited.Kind == kind && cited.Ref != "" })
}
