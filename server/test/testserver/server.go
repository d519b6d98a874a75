// Package testserver runs the whole server for a test: the real router and workers on loopback, with a database
// and a storage directory of their own.
package testserver

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/dev/identityprovider"
	"terang/server/dev/outbox"
	"terang/server/internal/app"
	"terang/server/internal/config"
	"terang/server/internal/document"
	"terang/server/internal/encryption"
	"terang/server/test/testdatabase"
)

// maxIdleConnections lets parallel requests reuse their connections.
const maxIdleConnections = 64

// StartTime is the time on a new server's clock: noon in Singapore.
var StartTime = time.Date(2027, time.January, 15, 4, 0, 0, 0, time.UTC)

// A reader takes seconds to load PDFium, so the tests of one process share it.
var sharedReader = document.NewReader(document.Options{})

// Server is a running server. The embedded App exposes its DB, Store, Config and services.
type Server struct {
	*app.App
	URL string
	// Clock moves only when a test advances it.
	Clock            *clockwork.FakeClock
	Outbox           *outbox.Outbox
	IdentityProvider *identityprovider.Server
	StorageDirectory string
	// Stop drains the server, as SIGTERM does. It also runs when the test ends.
	Stop func()

	logs       *logBuffer
	httpClient *http.Client
}

// Option changes the options of a server before it starts.
type Option func(*app.Options)

// WithoutWorkers leaves enqueued jobs waiting, until a peer runs them.
func WithoutWorkers(options *app.Options) {
	options.Config.Role = config.RoleAPI
}

// Start returns a running server without rate limits. A failed test prints its log.
func Start(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	server := &Server{Clock: clockwork.NewFakeClockAt(StartTime), Outbox: outbox.New(io.Discard), StorageDirectory: tb.TempDir()}
	var err error
	server.IdentityProvider, err = identityprovider.Start(server.Clock)
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = server.IdentityProvider.Close() })

	server.startApp(tb, options, config.Config{
		DatabaseURL:            testdatabase.Create(tb),
		DatabaseMaxConnections: testdatabase.MaxConnections,
		StorageURL:             (&url.URL{Scheme: "file", Path: server.StorageDirectory}).String(),
		EncryptionKeys:         []encryption.Key{{ID: 1, Secret: encryption.GenerateSecret()}},
		LookupKey:              encryption.GenerateSecret(),
		SessionKey:             encryption.GenerateSecret(),
		DataProtectionContact:  "privacy@example.com",
	})
	return server
}

// StartPeer returns a second server, with workers, on the same database, storage, keys, clock and outbox.
func (s *Server) StartPeer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	peer := *s
	peer.startApp(tb, options, s.Config)
	return &peer
}

// ReadLogs returns everything that the server has logged.
func (s *Server) ReadLogs() string {
	return s.logs.String()
}

func (s *Server) startApp(tb testing.TB, options []Option, settings config.Config) {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	s.URL, s.logs = "http://"+listener.Addr().String(), new(logBuffer)
	s.httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}}
	settings.Role, settings.PublicURL = config.RoleAll, s.URL

	appOptions := app.Options{
		Config:            settings,
		Logger:            slog.New(slog.NewTextHandler(s.logs, nil)),
		Clock:             s.Clock,
		Mailer:            s.Outbox,
		IdentityProviders: s.IdentityProvider.BuildProviderConfigs(),
		DocumentReader:    sharedReader,
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	s.App, err = app.New(tb.Context(), appOptions)
	require.NoError(tb, err)
	s.runInBackground(tb, listener)
}

func (s *Server) runInBackground(tb testing.TB, listener net.Listener) {
	ctx, cancel := context.WithCancel(tb.Context())
	runErrors := make(chan error, 1)
	go func() { runErrors <- s.Run(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		// A connection that the client opened and never used would delay the drain by five seconds.
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-runErrors)
	})
	tb.Cleanup(func() {
		s.Stop()
		assert.NoError(tb, s.Close())
		if tb.Failed() {
			tb.Log("server log:\n" + s.ReadLogs())
		}
	})
}
