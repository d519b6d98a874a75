package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadSettingsKeepsKeysAcrossRestarts(t *testing.T) {
	t.Setenv("DATA_DIRECTORY", filepath.Join(t.TempDir(), "data"))
	first, err := loadSettings()
	require.NoError(t, err)

	second, err := loadSettings()

	require.NoError(t, err)
	assert.Equal(t, first, second)
}
