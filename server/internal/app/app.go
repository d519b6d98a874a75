// Package app wires the features together and runs them as an API, as workers, or as both.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/jonboulle/clockwork"

	"terang/server/internal/api"
	"terang/server/internal/auth"
	"terang/server/internal/config"
	"terang/server/internal/document"
	"terang/server/internal/mail"
)

// Options hold the settings and the dependencies that differ between entry points.
type Options struct {
	Config            config.Config
	Logger            *slog.Logger
	Clock             clockwork.Clock
	Mailer            mail.Sender
	IdentityProviders []auth.ProviderConfig
	// DocumentReader is closed by the caller.
	DocumentReader *document.Reader
}

// App is one server process.
type App struct {
	Options
	*Infrastructure
	Services
	// Handler serves every route. An entry point may wrap it before Run.
	Handler http.Handler
}

// New connects to the database and storage, applies migrations and wires the features. The caller must call Close.
func New(ctx context.Context, options Options) (*App, error) {
	infrastructure, err := OpenInfrastructure(ctx, options.Config, options.Logger)
	if err != nil {
		return nil, err
	}
	app := &App{Options: options, Infrastructure: infrastructure}
	if err := app.createServices(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	app.Handler, err = api.NewRouter(api.RouterOptions{
		Handlers:       app.createHandlers(),
		Auth:           app.Auth,
		Logger:         options.Logger,
		TrustedProxies: options.Config.TrustedProxies,
		RateLimits:     options.Config.RateLimits,
	})
	if err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}
