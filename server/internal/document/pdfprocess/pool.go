// Package pdfprocess runs package pdf in child processes of the current executable, and kills one that exceeds its
// timeout. The alternative, wazero's WithCloseOnContextDone, makes PDFium four to five times slower.
package pdfprocess

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

// ErrTimeout reports a document that stayed open for longer than Options.Timeout.
var ErrTimeout = errors.New("PDF processing exceeded its timeout")

// Options configures a Pool.
type Options struct {
	// CacheDirectory keeps PDFium's compiled code. The default is terang/pdfium in the user's cache directory.
	CacheDirectory string
	// MaxProcessCount bounds the number of documents that are open at once.
	MaxProcessCount int
	// MaxIdleCount bounds the processes that are kept for later documents.
	MaxIdleCount int
	// Timeout bounds the time for which one document stays open.
	Timeout time.Duration
}

// Pool gives each open document a process of its own. It is safe for concurrent use.
type Pool struct {
	options          Options
	processSemaphore *semaphore.Weighted
	idleProcesses    chan *process
	// startMutex lets the first process fill the cache before another would compile the same code.
	startMutex sync.Mutex
}

// NewPool returns a Pool that starts processes on demand.
func NewPool(options Options) *Pool {
	if options.CacheDirectory == "" {
		options.CacheDirectory = createDefaultCacheDirectory()
	}
	return &Pool{
		options:          options,
		processSemaphore: semaphore.NewWeighted(int64(options.MaxProcessCount)),
		idleProcesses:    make(chan *process, options.MaxIdleCount),
	}
}

// Preload starts a process now rather than for the first document.
func (p *Pool) Preload() error {
	child, err := p.acquireProcess()
	if err == nil {
		p.releaseProcess(child)
	}
	return err
}

// Close ends the processes. No document may be open.
func (p *Pool) Close() {
	for len(p.idleProcesses) > 0 {
		(<-p.idleProcesses).Kill()
	}
}

// WithDocument opens data and passes it to use. The document is valid until use returns.
func (p *Pool) WithDocument(ctx context.Context, data []byte, password string, use func(*Document) error) error {
	if err := p.processSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer p.processSemaphore.Release(1)
	child, err := p.acquireProcess()
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeoutCause(ctx, p.options.Timeout, ErrTimeout)
	defer cancel()
	stopWatchdog := context.AfterFunc(ctx, child.Kill)

	pageCount, err := callWorker[int](child, "OpenDocument", OpenRequest{Data: data, Password: password})
	if err == nil {
		err = use(&Document{PageCount: pageCount, process: child})
	}
	_, closeErr := callWorker[struct{}](child, "CloseDocument", struct{}{})
	switch {
	case !stopWatchdog():
		return context.Cause(ctx)
	case closeErr != nil:
		child.Kill()
	default:
		p.releaseProcess(child)
	}
	return err
}

func (p *Pool) acquireProcess() (*process, error) {
	for {
		select {
		case child := <-p.idleProcesses:
			if !child.hasExited() {
				return child, nil
			}
		default:
			p.startMutex.Lock()
			defer p.startMutex.Unlock()
			return startProcess(p.options.CacheDirectory)
		}
	}
}

func (p *Pool) releaseProcess(child *process) {
	select {
	case p.idleProcesses <- child:
	default:
		child.Kill()
	}
}

// createDefaultCacheDirectory returns "" where the user has no writable cache directory, as in a
// read-only container.
func createDefaultCacheDirectory() string {
	userDirectory, err := os.UserCacheDir()
	if err != nil {
		return ""
	}
	directory := filepath.Join(userDirectory, "terang", "pdfium")
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return ""
	}
	return directory
}
