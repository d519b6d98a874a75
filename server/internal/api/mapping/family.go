package mapping

import (
	"terang/server/internal/api/openapi"
	"terang/server/internal/family"
)

// MapRelative returns one entry of a family history.
func MapRelative(relative family.Relative) openapi.FamilyMember {
	return openapi.FamilyMember{
		ID: relative.ID, Relation: openapi.Relation(relative.Relation), Condition: relative.Condition, OnsetAge: relative.OnsetAge,
	}
}

// MapCondition returns a condition as a suggestion.
func MapCondition(condition *family.Condition) openapi.FamilyCondition {
	return openapi.FamilyCondition{Name: condition.Name, Aliases: append([]string{}, condition.Aliases...)}
}
