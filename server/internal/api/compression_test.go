package api_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/testserver"
)

func getWithEncoding(t *testing.T, member *testserver.Client, path, acceptedEncoding string) testserver.Response {
	t.Helper()
	request := member.NewRequest(t, http.MethodGet, path, "", nil)
	request.Header.Set("Accept-Encoding", acceptedEncoding)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return testserver.Response{Header: response.Header, Body: body}
}

func TestJSONIsCompressedOnlyForAClientThatAcceptsGzip(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")

	compressed := getWithEncoding(t, member, "/biomarkers", "gzip, deflate, br")
	plain := getWithEncoding(t, member, "/biomarkers", "identity")

	require.Equal(t, "gzip", compressed.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(compressed.Body))
	require.NoError(t, err)
	decompressed, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.JSONEq(t, string(plain.Body), string(decompressed))
}

func TestExportKeepsItsLengthForAClientThatAcceptsGzip(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).SignIn(t, "member@example.com")

	response := getWithEncoding(t, member, "/export", "gzip")

	assert.Empty(t, response.Header.Get("Content-Encoding"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}
