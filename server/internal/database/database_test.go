package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/testdatabase"
)

var errRollback = errors.New("rollback")

func openWithTable(t *testing.T) *database.DB {
	t.Helper()
	db := testdatabase.Open(t)
	_, err := db.Exec(t.Context(), "CREATE TABLE examples ()")
	require.NoError(t, err)
	return db
}

func insertRow(ctx context.Context, db *database.DB) error {
	_, err := db.Exec(ctx, "INSERT INTO examples DEFAULT VALUES")
	return err
}

func countRows(t *testing.T, db *database.DB) (rowCount int) {
	t.Helper()
	require.NoError(t, db.QueryRow(t.Context(), "SELECT count(*) FROM examples").Scan(&rowCount))
	return rowCount
}

func TestOuterRollbackUndoesNestedTransaction(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)

	err := db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, db.RunInTransaction(ctx, func(ctx context.Context) error { return insertRow(ctx, db) }))
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	assert.Zero(t, countRows(t, db))
}

func TestCommitCallbackSeesCommittedData(t *testing.T) {
	t.Parallel()
	db := openWithTable(t)
	rowCount := 0

	err := db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		database.RunAfterCommit(ctx, func(context.Context) { rowCount = countRows(t, db) })
		return insertRow(ctx, db)
	})

	require.NoError(t, err)
	assert.Equal(t, 1, rowCount)
}

func TestCommitCallbackRunsOncePerKey(t *testing.T) {
	t.Parallel()
	var calledKeys []string

	err := openWithTable(t).RunInTransaction(t.Context(), func(ctx context.Context) error {
		for _, key := range []string{"first", "second", "first"} {
			database.RunOnceAfterCommit(ctx, key, func(context.Context) { calledKeys = append(calledKeys, key) })
		}
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"first", "second"}, calledKeys)
}

func TestCommitCallbackDoesNotRunAfterRollback(t *testing.T) {
	t.Parallel()
	db := testdatabase.Open(t)
	hasRun := false

	err := db.RunInTransaction(t.Context(), func(ctx context.Context) error {
		database.RunAfterCommit(ctx, func(context.Context) { hasRun = true })
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	assert.False(t, hasRun)
}

func TestOptionalUUIDSurvivesRoundTrip(t *testing.T) {
	t.Parallel()
	db := testdatabase.Open(t)
	for _, expected := range []*uuid.UUID{nil, new(uuid.Nil), new(uuid.New())} {
		var actual *uuid.UUID

		require.NoError(t, db.QueryRow(t.Context(), "SELECT $1::uuid", expected).Scan(&actual))

		assert.Equal(t, expected, actual)
	}
}

func TestConnectErrorNamesServiceAddressAndVariableOnOneLine(t *testing.T) {
	t.Parallel()
	socketDirectory := t.TempDir()

	_, err := database.Open(t.Context(), "postgres:///covedesk?host="+socketDirectory)

	require.Error(t, err)
	assert.Regexp(t, "^cannot connect to PostgreSQL at "+socketDirectory+".*DATABASE_URL.*$", err.Error())
}
