package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"terang/server/internal/database"
)

func TestDeriveIDRepeatsOnlyForSameUserAndRequest(t *testing.T) {
	userID, requestID := uuid.New(), uuid.New()

	id := database.DeriveID(userID, &requestID)

	assert.Equal(t, id, database.DeriveID(userID, &requestID))
	assert.NotEqual(t, id, database.DeriveID(uuid.New(), &requestID))
	assert.NotEqual(t, id, database.DeriveID(userID, new(uuid.New())))
}

func TestDeriveIDIsRandomWithoutRequestID(t *testing.T) {
	userID := uuid.New()

	id := database.DeriveID(userID, nil)

	assert.NotEqual(t, id, database.DeriveID(userID, nil))
}
