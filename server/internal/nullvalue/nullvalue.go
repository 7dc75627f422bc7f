// Package nullvalue reads the nullable fields of the API models.
package nullvalue

import (
	"cmp"

	"github.com/oapi-codegen/nullable"
)

// ApplyChange returns current for an absent field, nil for a null field, and otherwise the field's value.
func ApplyChange[Value any](current *Value, change nullable.Nullable[Value]) *Value {
	switch {
	case !change.IsSpecified():
		return current
	case change.IsNull():
		return nil
	default:
		return new(change.MustGet())
	}
}

// GetOrZero returns the zero value for a nil pointer.
func GetOrZero[Value any](pointer *Value) Value {
	return *cmp.Or(pointer, new(Value))
}
