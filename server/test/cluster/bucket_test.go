package cluster_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"regexp"
	"sync"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"terang/server/test/testserver"
)

const bucketName = "terang"

var accessKeyIDPattern = regexp.MustCompile(`Credential=([^/]+)/`)

// bucket is an in-memory S3 server that can withhold a response.
type bucket struct {
	storageURL    string
	backend       *s3mem.Backend
	handler       http.Handler
	gatesByMethod sync.Map
}

// gate blocks a process after the bucket has applied its request.
type gate struct {
	reached, released chan struct{}
	processName       string
}

func startBucket(t *testing.T) *bucket {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	b := &bucket{backend: backend, handler: gofakes3.New(backend).Server()}
	server := httptest.NewServer(b)
	t.Cleanup(server.Close)
	b.storageURL = "s3://" + bucketName + "?region=ap-southeast-1&use_path_style=true&endpoint=" + server.URL
	return b
}

func (b *bucket) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	response := httptest.NewRecorder()
	b.handler.ServeHTTP(response, request)
	if value, isFound := b.gatesByMethod.LoadAndDelete(request.Method); isFound {
		value.(*gate).blockRequest(request)
	}
	maps.Copy(writer.Header(), response.Header())
	writer.WriteHeader(response.Code)
	_, _ = response.Body.WriteTo(writer)
}

// addGate withholds the response to the next request with method.
func (b *bucket) addGate(method string) *gate {
	g := &gate{reached: make(chan struct{}), released: make(chan struct{})}
	b.gatesByMethod.Store(method, g)
	return g
}

func (b *bucket) countObjects(t *testing.T) int {
	t.Helper()
	objects, err := b.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	return len(objects.Contents)
}

func (g *gate) blockRequest(request *http.Request) {
	// Each process signs with its own name as the access key id.
	g.processName = accessKeyIDPattern.FindStringSubmatch(request.Header.Get("Authorization"))[1]
	close(g.reached)
	select {
	case <-g.released:
	case <-request.Context().Done():
	}
}

// waitForRequest returns the name of the process that the gate blocks.
func (g *gate) waitForRequest(t *testing.T) (processName string) {
	t.Helper()
	testserver.WaitUntil(t, "a request reaches the gate", func() bool { return isClosed(g.reached) })
	return g.processName
}

func (g *gate) releaseResponse() {
	close(g.released)
}
