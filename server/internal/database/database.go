// Package database connects to PostgreSQL, migrates its schema and queues background jobs in it.
package database

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
	// idleTransactionTimeout frees the row locks of a machine that lost power or its network. PostgreSQL would
	// otherwise hold them until TCP keepalive expires, after two hours.
	idleTransactionTimeout = time.Minute
)

// Open returns a pool of at most maxConnections connections to databaseURL.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(setIdleTransactionTimeout))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard, // The default logger prints query arguments.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		TranslateError:         true,
	})
}

// setIdleTransactionTimeout uses SET, because a pooler refuses start-up parameters that it does not know.
func setIdleTransactionTimeout(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, fmt.Sprintf("SET idle_in_transaction_session_timeout = %d", idleTransactionTimeout.Milliseconds()))
	return err
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	err = pool.Close()
	// Closing a TLS connection that PostgreSQL has already dropped fails to send the closing alert.
	if _, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError {
		return nil
	}
	return err
}
