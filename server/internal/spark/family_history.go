package spark

import (
	"slices"

	"terang/server/internal/citation"
	"terang/server/internal/family"
	"terang/server/internal/prose"
)

func (f *finding) hasFamilyLink() bool {
	return len(f.familyLinks) > 0
}

// addFamilyHistory extends the insight of group with the conditions linked to its first linked biomarker.
func (i *Insight) addFamilyHistory(group []*finding) {
	linked := group[slices.IndexFunc(group, (*finding).hasFamilyLink)]
	subject := "this"
	if linked != group[0] {
		subject = "your " + linked.Biomarker.SentenceName
	}
	i.Body += " You’ve noted " + describeConditions(linked.familyLinks) + ", so " + subject +
		" is one to explore with your doctor."
	i.Question, i.Source = familyQuestion, linked.familyLinks[0].Condition.Source
	for _, link := range linked.familyLinks {
		for _, relative := range link.Relatives {
			// The member's own text stays off Home, since it may also name a sensitive condition.
			relative.Condition = link.Condition.Name
			cited := citation.CiteRelative(relative)
			if !slices.ContainsFunc(i.Evidence, func(other citation.Citation) bool { return other.Ref == cited.Ref }) {
				i.Evidence = append(i.Evidence, cited)
			}
		}
	}
}

// describeConditions writes, for example, "heart disease and stroke in a parent".
func describeConditions(links []family.Link) string {
	relatives := family.DescribeRelatives(links[0].Relatives)
	names := make([]string, len(links))
	for index, link := range links {
		names[index] = link.Condition.SentenceName
		if !slices.EqualFunc(link.Relatives, links[0].Relatives, func(a, b family.Relative) bool { return a.ID == b.ID }) {
			relatives = "your family"
		}
	}
	return prose.JoinList(names) + " in " + relatives
}
