package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"terang/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a 20 MB file arrive at 300 kbit/s.
	readTimeout = 10 * time.Minute
	// writeTimeout lets a 1 GB export leave at 2.5 Mbit/s.
	writeTimeout = time.Hour
	idleTimeout  = 2 * time.Minute
	// requestDrainTimeout is within the 30 s that orchestrators usually allow after SIGTERM.
	requestDrainTimeout = 20 * time.Second
	maxHeaderBytes      = 32 << 10
)

// heapBallast raises the garbage collector's target, and is never touched, so it is not resident. The live heap is
// otherwise so small that a collection would start every 15 reads. A higher GOGC would also multiply the memory of
// large files.
var heapBallast = make([]byte, 64<<20)

// Run serves listener and runs jobs, as Config.Role selects, until ctx ends. It then drains both.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	defer runtime.KeepAlive(heapBallast)
	handler := a.Handler
	if a.Config.Role == config.RoleWorker {
		handler = restrictToHealthChecks(handler)
	}
	group, ctx := errgroup.WithContext(ctx)
	if a.Config.Role != config.RoleAPI {
		// Workers start first, so that a process which answers requests has finished starting.
		if err := a.Jobs.Start(ctx); err != nil {
			return fmt.Errorf("start workers: %w", err)
		}
		group.Go(func() error { return a.stopJobsWhenDone(ctx) })
	}
	group.Go(func() error { return a.serveHTTP(ctx, listener, handler) })
	if a.Config.Role != config.RoleWorker {
		group.Go(func() error {
			a.ReportEvents.Run(ctx)
			return nil
		})
	}
	return group.Wait()
}

func (a *App) stopJobsWhenDone(ctx context.Context) error {
	<-ctx.Done()
	return a.Jobs.Stop(context.WithoutCancel(ctx))
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	defer server.Close()
	serveErrors := make(chan error, 1)
	go func() {
		if a.Config.TLSCertificateFile != "" {
			serveErrors <- server.ServeTLS(listener, a.Config.TLSCertificateFile, a.Config.TLSKeyFile)
		} else {
			serveErrors <- server.Serve(listener)
		}
	}()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		return a.drainRequests(context.WithoutCancel(ctx), server)
	}
}

func (a *App) drainRequests(ctx context.Context, server *http.Server) error {
	a.Logger.InfoContext(ctx, "draining")
	ctx, cancel := context.WithTimeout(ctx, requestDrainTimeout)
	defer cancel()
	err := server.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		a.Logger.WarnContext(ctx, "closing connections that outlasted the drain timeout")
		return nil
	}
	return err
}

func restrictToHealthChecks(handler http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /healthz", handler)
	mux.Handle("GET /readyz", handler)
	return mux
}
