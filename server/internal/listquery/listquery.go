// Package listquery builds the SQL for one page of a searchable list. Its shape depends on the number of
// search words, which sqlc cannot express. Only constants enter the SQL text; user input is always an argument.
package listquery

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode"

	"github.com/jackc/pgx/v5"

	"github.com/covedesk/covedesk/server/internal/database"
)

// PageSize is the number of rows in a page. A statement returns one more if there is a next page.
const PageSize = 25

const selectPage = `SELECT * FROM {view} WHERE id = ANY (ARRAY({ids})) ORDER BY {order}`

const selectListedIDs = `SELECT id FROM {table} WHERE {scope} ORDER BY {order} LIMIT {limit}`

// A frequent word fills the page from the list's leading rows. With three matches there, the extended
// scan probably fills it. The trigram index, which returns every match in no order, is read only if that
// fails and the list has more rows. OFFSET 0 keeps the planner on that index.
// The sub-selects hide scanLimit from the planner, which sorts a whole list that it expects to be shorter.
const selectMatchingIDs = `
WITH sampled_matches AS (
  SELECT id FROM (SELECT * FROM {table} WHERE {scope} ORDER BY {order} LIMIT (SELECT {scanLimit})) AS leading_rows
  WHERE {match} ORDER BY {order} LIMIT {limit}
), leading_matches AS (
  SELECT id FROM sampled_matches
  UNION (
    SELECT id FROM (
      SELECT * FROM {table} WHERE {scope} ORDER BY {order}
      LIMIT (SELECT CASE WHEN count(*) >= 3 AND count(*) < {limit} THEN {extendedScanLimit} ELSE 0 END FROM sampled_matches)
    ) AS extended_rows
    WHERE {match} ORDER BY {order} LIMIT {limit}
  )
), indexed_matches AS (
  SELECT id FROM (SELECT * FROM {table} WHERE workspace_id = @workspace_id AND {match} OFFSET 0) AS matching_rows
  WHERE {scope} ORDER BY {order} LIMIT {limit}
)
SELECT id FROM leading_matches
UNION ALL
SELECT id FROM indexed_matches
WHERE (SELECT count(*) FROM leading_matches) < {limit}
  AND (SELECT true FROM {table} WHERE {scope} ORDER BY {order} OFFSET (SELECT {scanLimit}) LIMIT 1)`

// List describes a table with the columns id, workspace_id and search_text.
type List struct {
	Table string
	// View has the columns of the result.
	View string
	// Order is an ORDER BY list that an index of Table provides.
	Order string
	// ScanLimit is the number of leading rows that a search samples before it scans further or uses the trigram index.
	ScanLimit int
	// ExtendedScanLimit is the length of that further scan. It is 0 for a list whose matches cluster, as names do.
	ExtendedScanLimit int
}

// Statement is SQL with its arguments.
type Statement struct {
	SQL       string
	Arguments pgx.NamedArgs
}

// BuildStatement selects the first rows that satisfy the SQL condition scope and contain every word of
// searchText. A search needs the argument workspace_id.
func (l List) BuildStatement(scope string, arguments pgx.NamedArgs, searchText string) Statement {
	arguments = maps.Clone(arguments)
	selectIDs, match := selectListedIDs, ""
	if strings.TrimSpace(searchText) != "" {
		selectIDs, match = selectMatchingIDs, buildMatchCondition(splitWords(searchText), arguments)
	}
	replacer := strings.NewReplacer(
		"{table}", l.Table, "{view}", l.View, "{order}", l.Order, "{scope}", scope, "{match}", match,
		"{limit}", fmt.Sprint(PageSize+1), "{scanLimit}", fmt.Sprint(l.ScanLimit), "{extendedScanLimit}", fmt.Sprint(l.ExtendedScanLimit),
	)
	return Statement{SQL: replacer.Replace(strings.Replace(selectPage, "{ids}", selectIDs, 1)), Arguments: arguments}
}

// SelectRows runs statement. Row has one field for each column of the view, in the same order.
func SelectRows[Row any](ctx context.Context, db *database.DB, statement Statement) ([]Row, error) {
	rows, err := db.Query(ctx, statement.SQL, statement.Arguments)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
}

// buildMatchCondition adds each word to arguments. The sub-select computes a pattern once, not once per row.
func buildMatchCondition(words []string, arguments pgx.NamedArgs) string {
	if len(words) == 0 {
		return "false"
	}
	conditions := make([]string, len(words))
	for index, word := range words {
		name := fmt.Sprintf("word_%d", index)
		arguments[name] = word
		conditions[index] = "search_text LIKE (SELECT build_search_pattern(@" + name + "))"
	}
	return strings.Join(conditions, " AND ")
}

func splitWords(text string) []string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark) || unicode.Is(unicode.Variation_Selector, character)
	})
	slices.Sort(words)
	return slices.Compact(words)
}
