// Command server runs Terang's API and workers, with settings from the environment.
//
//	server                  serve until SIGTERM or SIGINT
//	server rotate-keys      re-encrypt every row and file under the first key of ENCRYPTION_KEYS
//	server delete-accounts  delete the accounts whose ids are on standard input, one a line
package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"terang/server/internal/app"
	"terang/server/internal/auth"
	"terang/server/internal/config"
	"terang/server/internal/document"
	"terang/server/internal/keyrotation"
	"terang/server/internal/mail"
)

var commands = map[string]func(context.Context, config.Config, *slog.Logger) error{
	"":                runServer,
	"rotate-keys":     rotateKeys,
	"delete-accounts": deleteAccounts,
}

func main() {
	if err := runCommand(strings.Join(os.Args[1:], " ")); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(name string) error {
	command, isKnown := commands[name]
	if !isKnown {
		return errors.New("usage: server [rotate-keys | delete-accounts]")
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGTERM, os.Interrupt)
	defer stop()
	return command(ctx, settings, slog.New(slog.NewJSONHandler(os.Stdout, nil)))
}

func runServer(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	mailer, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return fmt.Errorf("SMTP_URL or MAIL_FROM: %w", err)
	}
	reader := document.NewReader(document.Options{})
	defer reader.Close()
	if err := reader.Preload(); err != nil {
		return err
	}
	server, err := app.New(ctx, app.Options{
		Config:            settings,
		Logger:            logger,
		Clock:             clockwork.NewRealClock(),
		Mailer:            mailer,
		IdentityProviders: auth.BuildProviderConfigs(settings.AppleClientIDs, settings.GoogleClientIDs),
		DocumentReader:    reader,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDR: %w", err)
	}
	logger.InfoContext(ctx, "listening", slog.String("address", listener.Addr().String()), slog.Any("role", settings.Role))
	return server.Run(ctx, listener)
}

func rotateKeys(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	infrastructure, err := app.OpenInfrastructure(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer infrastructure.Close()
	summary, err := keyrotation.Rotation{
		DB:      infrastructure.DB,
		Store:   infrastructure.Store,
		Keyring: infrastructure.Keyring,
		Logger:  logger,
	}.Run(ctx)
	logger.InfoContext(ctx, "re-encrypted", slog.Int("row_count", summary.RowCount), slog.Int("file_count", summary.FileCount))
	return err
}

// deleteAccounts repeats the deletions that a restored backup has undone. An id without an account is not an error.
func deleteAccounts(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	server, err := app.New(ctx, app.Options{Config: settings, Logger: logger, Clock: clockwork.NewRealClock()})
	if err != nil {
		return err
	}
	defer server.Close()
	words := bufio.NewScanner(os.Stdin)
	words.Split(bufio.ScanWords)
	for words.Scan() {
		userID, err := uuid.Parse(words.Text())
		if err != nil {
			return fmt.Errorf("parse account id %q: %w", words.Text(), err)
		}
		if err := server.Deletion.DeleteAccount(ctx, userID); err != nil {
			return err
		}
	}
	return words.Err()
}
