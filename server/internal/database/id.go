package database

import "github.com/google/uuid"

// DeriveID returns the primary key of a new row: random if requestID is nil, otherwise a function of userID and
// requestID. A repeated request then conflicts with its own first row, and never with another user's.
func DeriveID(userID uuid.UUID, requestID *uuid.UUID) uuid.UUID {
	if requestID == nil {
		return uuid.New()
	}
	return uuid.NewSHA1(userID, requestID[:])
}
