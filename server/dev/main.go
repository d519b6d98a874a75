// Command dev runs the server for development, with stand-ins for the mail server, the identity providers and
// the clock. Anyone who can reach it can sign in as any member.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"terang/server/dev/demo"
	"terang/server/dev/identityprovider"
	"terang/server/dev/outbox"
	"terang/server/internal/app"
	"terang/server/internal/config"
	"terang/server/internal/document"
)

func main() {
	if err := runCommand(); err != nil {
		// pgx reports each connection attempt on a line of its own.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runCommand() error {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGTERM, os.Interrupt)
	defer stop()
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := preparePrerequisites(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("set HTTP_ADDR to a free address (%w)", err)
	}
	defer listener.Close()
	return runServer(ctx, settings, listener)
}

func runServer(ctx context.Context, settings config.Config, listener net.Listener) error {
	clock := newSettableClock()
	identityProvider, err := identityprovider.Start(clock)
	if err != nil {
		return err
	}
	defer identityProvider.Close()
	reader := document.NewReader(document.Options{})
	defer reader.Close()
	if err := reader.Preload(); err != nil {
		return err
	}

	routes := devRoutes{clock: clock, outbox: outbox.New(os.Stdout), identityProvider: identityProvider}
	server, err := app.New(ctx, app.Options{
		Config:            settings,
		Logger:            slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:             clock,
		Mailer:            routes.outbox,
		IdentityProviders: identityProvider.BuildProviderConfigs(),
		DocumentReader:    reader,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	server.Handler = routes.wrapHandler(server.Handler)
	if err := demo.SeedMember(ctx, server, identityProvider); err != nil {
		return err
	}

	fmt.Printf("Terang's API is at %s\n", settings.PublicURL)
	fmt.Println("Sign in with any email address; its code is printed here, and no mail is sent.")
	fmt.Printf("Sign in as %s for a member with five years of fictional reports.\n", demo.Email)
	return server.Run(ctx, listener)
}
