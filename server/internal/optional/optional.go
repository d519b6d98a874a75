// Package optional applies the fields of a partial update.
package optional

import "github.com/oapi-codegen/nullable"

// ResolveField returns current if field is absent, nil if it is null, and otherwise its value.
func ResolveField[Value any](field nullable.Nullable[Value], current *Value) *Value {
	switch {
	case !field.IsSpecified():
		return current
	case field.IsNull():
		return nil
	default:
		return new(field.MustGet())
	}
}
