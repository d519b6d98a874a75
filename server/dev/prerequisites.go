package main

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	databaseSetupTimeout = 30 * time.Second
	// missingDatabaseState is PostgreSQL's SQLSTATE invalid_catalog_name.
	missingDatabaseState = "3D000"
)

// preparePrerequisites creates the database if it is missing. Its error names the prerequisite and the remedy.
func preparePrerequisites(ctx context.Context, databaseURL string) error {
	if _, err := exec.LookPath("tesseract"); err != nil {
		return errors.New("missing prerequisite: Tesseract is not on PATH; install it with its English language data")
	}
	if err := createDatabaseIfMissing(ctx, databaseURL); err != nil {
		return fmt.Errorf("missing prerequisite: start PostgreSQL, or set DATABASE_URL to its address (%w)", err)
	}
	return nil
}

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	ctx, cancel := context.WithTimeout(ctx, databaseSetupTimeout)
	defer cancel()
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != missingDatabaseState {
		return err
	}
	databaseName := pgx.Identifier{config.Database}
	config.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, config); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+databaseName.Sanitize())
	return errors.Join(err, connection.Close(ctx))
}
