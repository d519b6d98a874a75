// Package testbucket runs an in-memory S3 server on loopback.
package testbucket

import (
	"net/http/httptest"
	"os"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

// Start returns the storage URL of an empty bucket. It sets the AWS SDK's environment variables, so that
// no real credentials are looked up; the test therefore cannot be parallel.
func Start(tb testing.TB) string {
	tb.Helper()
	tb.Setenv("AWS_ACCESS_KEY_ID", "test")
	tb.Setenv("AWS_SECRET_ACCESS_KEY", "test")
	tb.Setenv("AWS_PROFILE", "")
	tb.Setenv("AWS_CONFIG_FILE", os.DevNull)
	tb.Setenv("AWS_SHARED_CREDENTIALS_FILE", os.DevNull)
	tb.Setenv("AWS_EC2_METADATA_DISABLED", "true")

	backend := s3mem.New()
	require.NoError(tb, backend.CreateBucket("terang"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	tb.Cleanup(server.Close)
	return "s3://terang?region=ap-southeast-1&use_path_style=true&endpoint=" + server.URL
}
