// Package family stores a member's family history and links its conditions to biomarkers.
package family

import (
	"time"

	"github.com/google/uuid"

	"terang/server/internal/prose"
)

// Relation is how a relative is related to the member.
type Relation string

// Values of Relation.
const (
	RelationParent      Relation = "parent"
	RelationSibling     Relation = "sibling"
	RelationGrandparent Relation = "grandparent"
	RelationChild       Relation = "child"
	RelationOther       Relation = "other"
)

// Details is what a member records about a relative.
type Details struct {
	Relation Relation `json:"relation"`
	// Condition is the member's own text.
	Condition string `json:"condition"`
	OnsetAge  *int   `json:"onsetAge"`
}

// Relative is one entry of a family history.
type Relative struct {
	ID        uuid.UUID
	CreatedAt time.Time
	Details
}

var relationNouns = []struct {
	relation         Relation
	singular, plural string
}{
	{RelationParent, "a parent", "your parents"},
	{RelationSibling, "a sibling", "siblings"},
	{RelationChild, "a child", "children"},
	{RelationGrandparent, "a grandparent", "grandparents"},
	{RelationOther, "a relative", "relatives"},
}

// DescribeRelatives names relatives by relation, closest first, as in "a parent and grandparents".
func DescribeRelatives(relatives []Relative) string {
	counts := map[Relation]int{}
	for _, relative := range relatives {
		counts[relative.Relation]++
	}
	var nouns []string
	for _, noun := range relationNouns {
		if count := counts[noun.relation]; count > 0 {
			nouns = append(nouns, prose.SelectForm(count, noun.singular, noun.plural))
		}
	}
	return prose.JoinList(nouns)
}
