// Package testdatabase gives each test its own migrated PostgreSQL database.
package testdatabase

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/migrations"
)

// PoolSize is small, because parallel tests share PostgreSQL's default limit of 100 connections.
const PoolSize = 4

// Create returns the URL of a new database on the server of TEST_DATABASE_URL.
// The database is dropped after the test, unless the test fails.
func Create(t *testing.T) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	created := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		User:       server.User,
		Password:   server.Password,
		// The host option replaces Host, and can also be a socket directory.
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(server.Port)),
		Options:                   "host=" + url.QueryEscape(server.Host),
		Database:                  server.Database,
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{})
	return created.URL() + "&pool_max_conns=" + strconv.Itoa(PoolSize)
}

// Open connects to a new database.
func Open(t *testing.T) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(ctx, template.URL())
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}
