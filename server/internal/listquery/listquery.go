// Package listquery builds the SQL for one page of a searchable list, which sqlc could express only once per
// table and filter. Only constants enter the SQL text; user input is always an argument.
package listquery

import (
	"context"
	"maps"
	"reflect"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"github.com/covedesk/covedesk/server/internal/database"
)

const (
	// PageSize is the number of rows in a page. A statement returns one more if there is a next page.
	PageSize = 25
	// scanLimit is the number of leading rows that a search reads before it uses the search index.
	scanLimit = 2500
	// Each key slows an index lookup, so a long search text uses about this many of its trigrams, and at least one per word.
	maximumTrigramCount = 20
)

const (
	selectPage       = `SELECT * FROM {view} WHERE {condition} ORDER BY {order} LIMIT {limit}`
	selectSearchPage = `SELECT * FROM {view} WHERE id = ANY (ARRAY(` + selectMatchingIDs + `)) ORDER BY {order}`
)

// A frequent word fills the page from the list's leading rows. If it does not and the list has more rows, the
// search index is read. That index returns matches in no order, so it is read one segment at a time until the
// page is full. The sub-selects hide scanLimit from the planner, which sorts a whole list that it expects to be
// shorter. OFFSET 0 keeps the planner on the search index.
const selectMatchingIDs = `
WITH search AS MATERIALIZED (
  SELECT build_search_patterns(@words) AS patterns
), leading_matches AS (
  SELECT id FROM (SELECT * FROM {table} WHERE {condition} ORDER BY {order} LIMIT (SELECT {scanLimit})) AS leading_rows
  WHERE search_text LIKE ALL ((SELECT patterns FROM search)::text[]) ORDER BY {order} LIMIT {limit}
), indexed_matches AS (
  SELECT id FROM unnest({segments}) WITH ORDINALITY AS segments (segment, segment_index), LATERAL (
    SELECT id FROM (
      SELECT * FROM {table}
      WHERE build_search_keys(workspace_id, {rowSegment}, ARRAY[search_text], 1)
        @> build_search_keys(@workspace_id, segment, (SELECT patterns FROM search), @trigram_step)
      OFFSET 0
    ) AS candidate_rows
    WHERE {condition} AND search_text LIKE ALL ((SELECT patterns FROM search)::text[]) ORDER BY {order} LIMIT {limit}
  ) AS segment_matches
  ORDER BY segment_index LIMIT {limit}
)
SELECT id FROM leading_matches
UNION ALL
SELECT id FROM indexed_matches
WHERE (SELECT count(*) FROM leading_matches) < {limit}
  AND (SELECT true FROM {table} WHERE {condition} ORDER BY {order} OFFSET (SELECT {scanLimit}) LIMIT 1)`

// Table describes a table with the columns id, workspace_id and search_text, and an index on build_search_keys.
type Table struct {
	Name string
	// View has the columns of the result, which include those of each condition and of Order.
	View string
	// Order is an ORDER BY list that an index of the table provides.
	Order string
	// RowSegment is the segment expression of the search index.
	RowSegment string
}

// List selects pages of the rows that satisfy one condition.
type List struct {
	pageSQL   string
	searchSQL string
}

// Statement is SQL with its arguments.
type Statement struct {
	SQL       string
	Arguments pgx.NamedArgs
}

// NewList takes two SQL expressions. segments is an array of the segments that can hold the list's rows, in list order.
func (t Table) NewList(condition, segments string) List {
	replacer := strings.NewReplacer(
		"{table}", t.Name, "{view}", t.View, "{order}", t.Order, "{rowSegment}", t.RowSegment, "{condition}", condition,
		"{segments}", segments, "{limit}", strconv.Itoa(PageSize+1), "{scanLimit}", strconv.Itoa(scanLimit),
	)
	return List{pageSQL: replacer.Replace(selectPage), searchSQL: replacer.Replace(selectSearchPage)}
}

// BuildStatement selects the first rows that contain every word of searchText. A search needs the argument workspace_id.
func (l List) BuildStatement(arguments pgx.NamedArgs, searchText string) Statement {
	if strings.TrimSpace(searchText) == "" {
		return Statement{SQL: l.pageSQL, Arguments: arguments}
	}
	arguments = maps.Clone(arguments)
	arguments["words"] = splitWords(searchText)
	arguments["trigram_step"] = 1 + utf8.RuneCountInString(searchText)/maximumTrigramCount
	return Statement{SQL: l.searchSQL, Arguments: arguments}
}

// SelectRows returns the rows of each statement in turn. Row has one field for each column of the view, in the same order.
func SelectRows[Row any](ctx context.Context, db *database.DB, statements ...Statement) ([]Row, error) {
	// pgx.RowToStructByPos would collect the field addresses again for each row.
	var row Row
	var fieldAddresses []any
	for _, field := range reflect.ValueOf(&row).Elem().Fields() {
		fieldAddresses = append(fieldAddresses, field.Addr().Interface())
	}
	page := make([]Row, 0, PageSize+1)
	appendRow := func() error {
		page = append(page, row)
		return nil
	}
	for _, statement := range statements {
		// ForEachRow returns the error of Query.
		rows, _ := db.Query(ctx, statement.SQL, statement.Arguments)
		if _, err := pgx.ForEachRow(rows, fieldAddresses, appendRow); err != nil {
			return nil, err
		}
	}
	return page, nil
}

func splitWords(text string) []string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark) || unicode.Is(unicode.Variation_Selector, character)
	})
	slices.Sort(words)
	return slices.Compact(words)
}
