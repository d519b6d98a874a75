package spark

import (
	"slices"

	"terang/server/internal/citation"
	"terang/server/internal/family"
	"terang/server/internal/prose"
)

func collectFamilyLinks(group []*finding) []family.Link {
	var links []family.Link
	for _, f := range group {
		for _, link := range f.familyLinks {
			if !slices.ContainsFunc(links, func(other family.Link) bool { return other.Condition == link.Condition }) {
				links = append(links, link)
			}
		}
	}
	return links
}

func (i *Insight) addFamilyHistory(links []family.Link) {
	mentions := make([]string, len(links))
	for index, link := range links {
		mentions[index] = link.Condition.SentenceName + " in " + family.DescribeRelatives(link.Relatives)
		for _, relative := range link.Relatives {
			// The member's own text stays off Home, since it may also name a sensitive condition.
			relative.Condition = link.Condition.Name
			cited := citation.CiteRelative(relative)
			if !slices.ContainsFunc(i.Evidence, func(other citation.Citation) bool { return other.Ref == cited.Ref }) {
				i.Evidence = append(i.Evidence, cited)
			}
		}
	}
	i.Body += " You’ve noted " + prose.JoinList(mentions) + ", so this is one to explore with your doctor."
	i.Question, i.Source = familyQuestion, links[0].Condition.Source
}
