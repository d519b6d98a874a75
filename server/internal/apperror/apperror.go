// Package apperror declares the errors that clients are meant to see. Any other error is an internal one.
package apperror

import "time"

// Kind is the class of an error, which the API maps to an HTTP status.
type Kind int

// The values of Kind.
const (
	Internal        Kind = iota // The server is at fault.
	Invalid                     // The request is malformed.
	Unauthenticated             // The session is missing or no longer valid; the app signs out.
	NotFound                    // The resource does not exist for this user.
	Conflict                    // The resource's state does not allow the request.
	TooLarge                    // The request exceeds a size limit.
	Unprocessable               // The request is well-formed, but a rule refuses its content.
	RateLimited                 // The request may be repeated after RetryAfter.
	Unavailable                 // A dependency is down; the request may be repeated.
)

// Error is an error with a stable code. A feature declares its own as package variables.
type Error struct {
	Kind Kind
	// Code is a value of ErrorCode in openapi.yaml. The app chooses its text by it.
	Code string
	// Message is technical English for developers. It never contains a member's data.
	Message string
	// RetryAfter is the time until the request can succeed, or zero.
	RetryAfter time.Duration
	// Details are further fields of the response body.
	Details map[string]any
}

// New returns a coded error.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

func (e *Error) Error() string { return e.Message }

// Is matches by code, so that errors.Is also matches the copies that the With methods return.
func (e *Error) Is(target error) bool {
	other, isCoded := target.(*Error)
	return isCoded && other.Code == e.Code
}

// WithRetryAfter returns a copy of e with RetryAfter set to delay.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	clone := *e
	clone.RetryAfter = delay
	return &clone
}

// WithDetails returns a copy of e with Details set to details.
func (e *Error) WithDetails(details map[string]any) *Error {
	clone := *e
	clone.Details = details
	return &clone
}
