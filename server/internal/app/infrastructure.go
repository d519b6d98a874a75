package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"terang/server/internal/config"
	"terang/server/internal/database"
	"terang/server/internal/encryption"
	"terang/server/internal/storage"
)

// Infrastructure is what the features keep their data in.
type Infrastructure struct {
	Keyring *encryption.Keyring
	Store   *storage.Store
	DB      *gorm.DB
	Jobs    *database.Jobs
}

// OpenInfrastructure opens the storage and the database, and applies migrations. The caller must call Close.
func OpenInfrastructure(ctx context.Context, settings config.Config, logger *slog.Logger) (*Infrastructure, error) {
	keyring, err := encryption.NewKeyring(settings.EncryptionKeys, settings.LookupKey)
	if err != nil {
		return nil, fmt.Errorf("ENCRYPTION_KEYS: %w", err)
	}
	store, err := storage.Open(ctx, settings.StorageURL, keyring)
	if err != nil {
		return nil, err
	}
	db, err := openMigratedDatabase(ctx, settings)
	if err != nil {
		return nil, errors.Join(err, store.Close())
	}
	jobs, err := database.NewJobs(ctx, db, settings.DatabaseURL, logger)
	if err != nil {
		return nil, errors.Join(err, database.Close(db), store.Close())
	}
	return &Infrastructure{Keyring: keyring, Store: store, DB: db, Jobs: jobs}, nil
}

// Close stops any running jobs and releases the connections.
func (i *Infrastructure) Close() error {
	return errors.Join(i.Jobs.Stop(context.Background()), database.Close(i.DB), i.Store.Close())
}

func openMigratedDatabase(ctx context.Context, settings config.Config) (*gorm.DB, error) {
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return db, nil
}
