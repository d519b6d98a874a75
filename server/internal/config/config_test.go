package config_test

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/config"
	"terang/server/internal/encryption"
)

var zeroSecret = strings.Repeat("A", 43) + "="

func loadWith(overrides ...string) (config.Config, error) {
	return config.Load(append([]string{
		"PUBLIC_URL=https://terang.example.com",
		"DATABASE_URL=postgres://localhost/terang",
		"STORAGE_URL=file:///var/lib/terang",
		"ENCRYPTION_KEYS=1:" + zeroSecret,
		"LOOKUP_KEY=" + zeroSecret,
		"SESSION_KEY=" + zeroSecret,
		"SMTP_URL=smtp://localhost:25",
		"MAIL_FROM=hello@example.com",
		"DATA_PROTECTION_CONTACT=privacy@example.com",
	}, overrides...))
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(nil)

	for _, name := range []string{
		"PUBLIC_URL", "DATABASE_URL", "STORAGE_URL", "ENCRYPTION_KEYS", "LOOKUP_KEY", "SESSION_KEY",
		"SMTP_URL", "MAIL_FROM", "DATA_PROTECTION_CONTACT",
	} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, override := range []string{
		"ROLE=both",
		"HTTP_ADDR=8080",
		"HTTP_ADDR=:8080",
		"HTTP_ADDR=0.0.0.0:8080",
		"PUBLIC_URL=terang.example.com",
		"PUBLIC_URL=http://terang.example.com",
		"PUBLIC_URL=http://localhost.example.com",
		"TLS_CERT_FILE=without-key.pem",
		"DATABASE_MAX_CONNECTIONS=1",
		"ENCRYPTION_KEYS=" + zeroSecret,
		"SESSION_KEY=c2hvcnQ=",
		"RATE_LIMIT_CHAT=-1",
	} {
		_, err := loadWith(override)

		name, _, _ := strings.Cut(override, "=")
		assert.ErrorContains(t, err, name, override)
	}
}

func TestLoadAcceptsProtectedTransport(t *testing.T) {
	for _, overrides := range [][]string{
		{"PUBLIC_URL=http://localhost:8080"},
		{"PUBLIC_URL=http://[::1]:8080", "HTTP_ADDR=[::1]:8080"},
		{"HTTP_ADDR=:8443", "TLS_CERT_FILE=cert.pem", "TLS_KEY_FILE=key.pem"},
		{"HTTP_ADDR=:8080", "TRUSTED_PROXIES=10.0.0.0/8"},
	} {
		_, err := loadWith(overrides...)

		assert.NoError(t, err, overrides)
	}
}

func TestLoadOmitsInvalidSecretFromError(t *testing.T) {
	_, err := loadWith("ENCRYPTION_KEYS=mistyped-secret", "LOOKUP_KEY=mistyped-secret")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "mistyped-secret")
}

func TestLoadIgnoresSpacesInLists(t *testing.T) {
	settings, err := loadWith("ENCRYPTION_KEYS=2:"+zeroSecret+", 1:"+zeroSecret, "GOOGLE_CLIENT_IDS=web, ios")

	require.NoError(t, err)
	assert.Equal(t, []encryption.Key{{ID: 2}, {ID: 1}}, settings.EncryptionKeys)
	assert.Equal(t, []string{"web", "ios"}, settings.GoogleClientIDs)
}

func TestLoadTrimsTrailingSlashFromPublicURL(t *testing.T) {
	settings, err := loadWith("PUBLIC_URL=https://terang.example.com/")

	require.NoError(t, err)
	assert.Equal(t, "https://terang.example.com", settings.PublicURL)
}

func TestExampleFileListsEveryVariable(t *testing.T) {
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, variable := range variables {
		assert.Contains(t, string(example), variable.Key+"=")
	}
}

func TestLoadRemovesSecretsFromEnvironment(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "ENCRYPTION_KEYS", "LOOKUP_KEY", "SESSION_KEY", "SMTP_URL"} {
		t.Setenv(name, "secret")

		_, err := loadWith()

		require.NoError(t, err)
		assert.Empty(t, os.Getenv(name), name)
	}
}
