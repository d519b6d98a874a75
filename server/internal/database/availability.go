package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE classes for connection exceptions, insufficient resources and operator intervention.
var unavailableStateClasses = []string{"08", "53", "57"}

// IsUnavailable reports whether err comes from a lost or refused connection, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return slices.ContainsFunc(unavailableStateClasses, func(class string) bool {
			return strings.HasPrefix(serverError.Code, class)
		})
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
