// Package nullvalue converts between the database's pointers and the API's nullable values.
package nullvalue

import "github.com/oapi-codegen/nullable"

// FromPointer returns null for a nil pointer.
func FromPointer[Value any](pointer *Value) nullable.Nullable[Value] {
	if pointer == nil {
		return nullable.NewNullNullable[Value]()
	}
	return nullable.NewNullableWithValue(*pointer)
}

// ToPointer returns nil for a null or absent field.
func ToPointer[Value any](field nullable.Nullable[Value]) *Value {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}
