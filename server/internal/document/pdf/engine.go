// Package pdf reads, copies and renders PDF pages with PDFium, inside a WebAssembly sandbox that
// has no access to the file system.
package pdf

import (
	"context"
	"errors"
	"fmt"
	"io"
	"sync"
	"time"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

// memoryLimitPages is 384 MB in WebAssembly's 64 KB pages: enough to decode a 600 dpi colour scan.
const memoryLimitPages = 384 * 16

// Errors that describe the file rather than the engine.
var (
	ErrMalformed = errors.New("PDF is malformed")
	ErrPassword  = errors.New("password does not open the PDF")
	ErrTimeout   = errors.New("PDF processing exceeded its timeout")
)

// EngineOptions configures an Engine.
type EngineOptions struct {
	// CacheDirectory keeps PDFium's compiled code between runs. If empty, every run compiles it.
	CacheDirectory string
	// MaxInstanceCount bounds the number of documents that are open at once.
	MaxInstanceCount int
	// Timeout bounds the time for which one document stays open.
	Timeout time.Duration
}

// Engine opens each document in a PDFium instance of its own. It is safe for concurrent use.
type Engine struct {
	options EngineOptions
	mutex   sync.Mutex
	pool    pdfium.Pool
	cache   wazero.CompilationCache
}

// NewEngine returns an Engine that loads PDFium on first use.
func NewEngine(options EngineOptions) (*Engine, error) {
	if options.CacheDirectory == "" {
		return &Engine{options: options, cache: wazero.NewCompilationCache()}, nil
	}
	cache, err := wazero.NewCompilationCacheWithDir(options.CacheDirectory)
	if err != nil {
		return nil, fmt.Errorf("open compilation cache in %s: %w", options.CacheDirectory, err)
	}
	return &Engine{options: options, cache: cache}, nil
}

// Preload loads PDFium now rather than on first use.
func (e *Engine) Preload() error {
	_, err := e.loadPool()
	return err
}

// Close releases PDFium. No document may be open.
func (e *Engine) Close() error {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.pool == nil {
		return nil
	}
	return errors.Join(e.pool.Close(), e.cache.Close(context.Background()))
}

// WithDocument opens data and passes it to use. The document is valid until use returns.
func (e *Engine) WithDocument(ctx context.Context, data []byte, password string, use func(*Document) error) error {
	pool, err := e.loadPool()
	if err != nil {
		return err
	}
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return fmt.Errorf("acquire PDFium instance: %w", errors.Join(ctx.Err(), err))
	}
	ctx, cancel := context.WithTimeoutCause(ctx, e.options.Timeout, ErrTimeout)
	defer cancel()
	stopWatchdog := context.AfterFunc(ctx, func() { _ = instance.Kill() })

	document, err := openDocument(instance, data, password)
	if err == nil {
		err = use(document)
	}
	if !stopWatchdog() {
		return context.Cause(ctx)
	}
	return errors.Join(err, instance.Close())
}

func (e *Engine) loadPool() (pdfium.Pool, error) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.pool != nil {
		return e.pool, nil
	}
	// WithCloseOnContextDone lets Kill interrupt PDFium. It also makes the compiled code yield to
	// the Go scheduler, without which a long render stalls every goroutine at the next GC.
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(memoryLimitPages).
		WithCloseOnContextDone(true).
		WithCompilationCache(e.cache)
	pool, err := webassembly.Init(webassembly.Config{
		MaxTotal:      e.options.MaxInstanceCount,
		FSConfig:      wazero.NewFSConfig(),
		RuntimeConfig: runtimeConfig,
		Stdout:        io.Discard,
		Stderr:        io.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("load PDFium: %w", err)
	}
	e.pool = pool
	return pool, nil
}
