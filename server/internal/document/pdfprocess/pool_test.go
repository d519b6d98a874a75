package pdfprocess

import (
	"context"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/document/pdf"
)

var blankPDF = []byte(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 600 800]>> endobj
trailer <</Root 1 0 R>>
%%EOF`)

// startPool returns a pool and its one idle process.
func startPool(t *testing.T) (*Pool, *process) {
	t.Helper()
	pool := NewPool(Options{MaxProcessCount: 2, MaxIdleCount: 1, Timeout: time.Minute})
	t.Cleanup(pool.Close)
	return pool, openBlankPDF(t, pool)
}

// openBlankPDF returns the process that opened the document.
func openBlankPDF(t *testing.T, pool *Pool) (child *process) {
	t.Helper()
	require.NoError(t, pool.WithDocument(t.Context(), blankPDF, "", func(document *Document) error {
		child = document.process
		return nil
	}))
	return child
}

func TestProcessIsReusedAfterAMalformedFile(t *testing.T) {
	pool, child := startPool(t)

	err := pool.WithDocument(t.Context(), []byte("%PDF-1.4\n%%EOF"), "", nil)

	require.ErrorIs(t, err, pdf.ErrMalformed)
	assert.Same(t, child, openBlankPDF(t, pool))
}

func TestIdleProcessThatDiedIsReplaced(t *testing.T) {
	pool, child := startPool(t)

	child.Kill()

	assert.NotSame(t, child, openBlankPDF(t, pool))
}

func TestDeathOfAProcessIsNotBlamedOnTheFile(t *testing.T) {
	pool, child := startPool(t)

	err := pool.WithDocument(t.Context(), blankPDF, "", func(document *Document) error {
		child.Kill()
		_, err := document.ReadText(0)
		return err
	})

	require.Error(t, err)
	assert.NotErrorIs(t, err, pdf.ErrMalformed)
}

func TestCancellationKillsTheProcess(t *testing.T) {
	pool, child := startPool(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := pool.WithDocument(ctx, blankPDF, "", func(*Document) error {
		cancel()
		<-child.exited
		return nil
	})

	assert.ErrorIs(t, err, context.Canceled)
}

func TestProcessBeyondTheIdleLimitIsKilled(t *testing.T) {
	pool, child := startPool(t)

	err := pool.WithDocument(t.Context(), blankPDF, "", func(*Document) error {
		openBlankPDF(t, pool)
		return nil
	})

	require.NoError(t, err)
	assert.True(t, child.hasExited())
}

func TestProcessSurvivesSIGTERM(t *testing.T) {
	pool, child := startPool(t)

	require.NoError(t, child.command.Process.Signal(syscall.SIGTERM))

	assert.Same(t, child, openBlankPDF(t, pool))
}

func TestProcessExitsWhenItsInputCloses(t *testing.T) {
	_, child := startPool(t)

	require.NoError(t, child.client.Close())

	<-child.exited
	assert.True(t, child.command.ProcessState.Success())
}
