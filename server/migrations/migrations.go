// Package migrations embeds the goose SQL files that define the schema.
package migrations

import "embed"

//go:generate go tool -modfile=../tools/go.mod sqlc generate --file ../sqlc.yaml

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
