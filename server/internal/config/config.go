// Package config reads the server's settings from the environment. docs/configuration.md describes each one.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"terang/server/internal/encryption"
)

// Role selects what a process runs.
type Role string

// The values of Role.
const (
	RoleAll    Role = "all"
	RoleAPI    Role = "api"
	RoleWorker Role = "worker"
)

// Config holds every setting. Load unsets the secrets, so that Tesseract does not inherit them.
type Config struct {
	Role Role `env:"ROLE" envDefault:"all"`

	HTTPAddress        string   `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL          string   `env:"PUBLIC_URL,notEmpty"`
	TLSCertificateFile string   `env:"TLS_CERT_FILE"`
	TLSKeyFile         string   `env:"TLS_KEY_FILE"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`

	DatabaseURL            string `env:"DATABASE_URL,notEmpty,unset"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	StorageURL             string `env:"STORAGE_URL,notEmpty"`

	EncryptionKeys []encryption.Key  `env:"ENCRYPTION_KEYS,notEmpty,unset"`
	LookupKey      encryption.Secret `env:"LOOKUP_KEY,notEmpty,unset"`
	SessionKey     encryption.Secret `env:"SESSION_KEY,notEmpty,unset"`

	SMTPURL         string   `env:"SMTP_URL,notEmpty,unset"`
	MailFrom        string   `env:"MAIL_FROM,notEmpty"`
	AppleClientIDs  []string `env:"APPLE_CLIENT_IDS"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`

	DataProtectionContact string `env:"DATA_PROTECTION_CONTACT,notEmpty"`

	RateLimits
}

// RateLimits are counted by each process. Zero disables a limit.
type RateLimits struct {
	// SignInsPerMinute and SharePagesPerMinute apply to a client address.
	SignInsPerMinute    uint `env:"RATE_LIMIT_SIGN_IN" envDefault:"30"`
	SharePagesPerMinute uint `env:"RATE_LIMIT_SHARE_PAGE" envDefault:"240"`
	// UploadsPerMinute and QuestionsPerMinute apply to a user.
	UploadsPerMinute   uint `env:"RATE_LIMIT_UPLOAD" envDefault:"60"`
	QuestionsPerMinute uint `env:"RATE_LIMIT_CHAT" envDefault:"30"`
}

// Load parses environment, in the format of os.Environ. Its error names every missing or invalid variable.
func Load(environment []string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, describeByVariableName(err)
	}
	settings.normalize()
	return settings, settings.validate()
}

// describeByVariableName rewrites the library's parse errors, which name the struct field.
func describeByVariableName(err error) error {
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return err
	}
	for index, cause := range aggregate.Errors {
		if parseError, isParseError := errors.AsType[env.ParseError](cause); isParseError {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			aggregate.Errors[index] = fmt.Errorf("%s: %w", variableName, parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

func (c *Config) normalize() {
	c.PublicURL = strings.TrimRight(c.PublicURL, "/")
	for _, list := range [][]string{c.TrustedProxies, c.AppleClientIDs, c.GoogleClientIDs} {
		for index := range list {
			list[index] = strings.TrimSpace(list[index])
		}
	}
}
