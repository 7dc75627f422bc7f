// Package cursor implements keyset pagination with opaque cursors.
package cursor

import (
	"encoding/base64"
	"encoding/json"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

// Decode returns the sort key inside a cursor, or firstPageKey if the cursor is empty.
func Decode[Key any](encoded string, firstPageKey Key) (Key, error) {
	if encoded == "" {
		return firstPageKey, nil
	}
	var key Key
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil || json.Unmarshal(data, &key) != nil {
		return key, apperror.NewInvalid("cursor", "must be the nextCursor of a previous page")
	}
	return key, nil
}

// SplitPage takes the result of a query with LIMIT pageSize+1. It returns the page and the cursor
// of the next page, which is nil on the last page.
func SplitPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	data, err := json.Marshal(getKey(rows[pageSize-1]))
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(data)), err
}
