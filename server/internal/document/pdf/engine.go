// Package pdf reads, copies and renders PDF pages with PDFium, inside a WebAssembly sandbox that
// has no access to the file system.
//
// A call into the sandbox can be neither interrupted nor preempted, so a long one stalls every
// goroutine at the next garbage collection. A server therefore uses it through package pdfprocess.
package pdf

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

// memoryLimitPages is 384 MB in WebAssembly's 64 KB pages: enough to decode a 600 dpi colour scan.
const memoryLimitPages = 384 * 16

// Errors that describe the file rather than the engine. An error that wraps one begins with its text.
var (
	ErrMalformed = errors.New("PDF is malformed")
	ErrPassword  = errors.New("password does not open the PDF")
)

// Engine opens each document in a PDFium instance of its own. It lasts as long as its process.
type Engine struct{ pool pdfium.Pool }

// LoadEngine compiles PDFium, or reads its compiled code from cacheDirectory, which may be empty.
func LoadEngine(cacheDirectory string) (*Engine, error) {
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(memoryLimitPages)
	if cacheDirectory != "" {
		cache, err := wazero.NewCompilationCacheWithDir(cacheDirectory)
		if err != nil {
			return nil, fmt.Errorf("open compilation cache in %s: %w", cacheDirectory, err)
		}
		runtimeConfig = runtimeConfig.WithCompilationCache(cache)
	}
	pool, err := webassembly.Init(webassembly.Config{
		MaxTotal:      1,
		FSConfig:      wazero.NewFSConfig(),
		RuntimeConfig: runtimeConfig,
		Stdout:        io.Discard,
		Stderr:        io.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("load PDFium: %w", err)
	}
	return &Engine{pool: pool}, nil
}

// OpenDocument opens data. The caller must close the document before it opens another.
func (e *Engine) OpenDocument(data []byte, password string) (*Document, error) {
	instance, err := e.pool.GetInstanceWithContext(context.Background())
	if err != nil {
		return nil, fmt.Errorf("create PDFium instance: %w", err)
	}
	document, err := openDocument(instance, data, password)
	if err != nil {
		return nil, errors.Join(err, instance.Close())
	}
	return document, nil
}
