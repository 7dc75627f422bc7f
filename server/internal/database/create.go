package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Search needs a UTF-8 locale. Linux names it C.UTF-8, and macOS en_US.UTF-8.
const selectUTF8Locale = `
SELECT collctype FROM pg_collation WHERE collprovider = 'c' AND collctype ~* '^(C|en_US)\.utf-?8$'
ORDER BY collctype LIMIT 1`

// CreateIfMissing creates the database that databaseURL names, with a UTF-8 locale.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	db, err := Open(ctx, databaseURL)
	if err == nil {
		db.Close()
		return nil
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresError.Code != pgerrcode.InvalidCatalogName {
		return err
	}
	return runMaintenance(ctx, databaseURL, func(maintenance *DB, quotedName string) error {
		var locale string
		if err := maintenance.QueryRow(ctx, selectUTF8Locale).Scan(&locale); err != nil {
			return fmt.Errorf("find the locale C.UTF-8 or en_US.UTF-8: %w", err)
		}
		_, err := maintenance.Exec(ctx, fmt.Sprintf("CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8' LOCALE '%s'", quotedName, locale))
		return err
	})
}

// Drop deletes the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(maintenance *DB, quotedName string) error {
		_, err := maintenance.Exec(ctx, fmt.Sprintf("DROP DATABASE IF EXISTS %s WITH (FORCE)", quotedName))
		return err
	})
}

// runMaintenance connects to the "postgres" database on the server of databaseURL.
func runMaintenance(ctx context.Context, databaseURL string, operation func(maintenance *DB, quotedName string) error) error {
	parsed, err := url.Parse(databaseURL)
	if err != nil {
		return errors.New("DATABASE_URL must be a postgres:// URL")
	}
	name := strings.TrimPrefix(parsed.Path, "/")
	parsed.Path = "/postgres"
	maintenance, err := Open(ctx, parsed.String())
	if err != nil {
		return err
	}
	defer maintenance.Close()
	return operation(maintenance, pgx.Identifier{name}.Sanitize())
}
