package main

import (
	"cmp"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"terang/server/internal/config"
	"terang/server/internal/encryption"
)

const (
	defaultHTTPAddress   = "127.0.0.1:8080"
	defaultDatabaseURL   = "postgres://postgres@127.0.0.1:5432/terang?sslmode=disable"
	defaultDataDirectory = ".data"
	maxConnections       = 16
)

// loadSettings returns the development settings. They have no rate limits, since scripts and tests all call
// from one address.
func loadSettings() (config.Config, error) {
	dataDirectory, err := filepath.Abs(cmp.Or(os.Getenv("DATA_DIRECTORY"), defaultDataDirectory))
	if err != nil {
		return config.Config{}, err
	}
	secret, err := loadOrCreateSecret(filepath.Join(dataDirectory, "key"))
	if err != nil {
		return config.Config{}, fmt.Errorf("load the key in %s: %w", dataDirectory, err)
	}
	httpAddress := cmp.Or(os.Getenv("HTTP_ADDR"), defaultHTTPAddress)
	storageURL := url.URL{Scheme: "file", Path: filepath.Join(dataDirectory, "files")}
	return config.Config{
		Role:                   config.RoleAll,
		HTTPAddress:            httpAddress,
		PublicURL:              cmp.Or(os.Getenv("PUBLIC_URL"), "http://"+httpAddress),
		DatabaseURL:            cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL),
		DatabaseMaxConnections: maxConnections,
		StorageURL:             storageURL.String(),
		EncryptionKeys:         []encryption.Key{{ID: 1, Secret: secret}},
		LookupKey:              sha256.Sum256(append(secret[:], "lookup"...)),
		SessionKey:             sha256.Sum256(append(secret[:], "session"...)),
		DataProtectionContact:  "privacy@example.com",
	}, nil
}

func loadOrCreateSecret(path string) (encryption.Secret, error) {
	secret := encryption.GenerateSecret()
	text, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return secret, errors.Join(
			os.MkdirAll(filepath.Dir(path), 0o700),
			os.WriteFile(path, base64.StdEncoding.AppendEncode(nil, secret[:]), 0o600),
		)
	}
	if err == nil {
		err = secret.UnmarshalText(text)
	}
	return secret, err
}
