package api

import (
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
)

// convertZeroToNil encodes the zero value as JSON null.
func convertZeroToNil[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

func wrapOptionalDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

func unwrapNullableDate(field nullable.Nullable[types.Date]) nullable.Nullable[time.Time] {
	switch {
	case !field.IsSpecified():
		return nil
	case field.IsNull():
		return nullable.NewNullNullable[time.Time]()
	default:
		return nullable.NewNullableWithValue(field.MustGet().Time)
	}
}
