// Package migrations embeds the SQL migrations. Version 1 is River's schema, which package database applies.
package migrations

import "embed"

// Files holds the goose migrations.
//
//go:embed *.sql
var Files embed.FS
