package ocr

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"os/exec"
	"strconv"
	"strings"
	"syscall"
	"time"
)

// Errors of the Tesseract process.
var (
	ErrUnavailable = errors.New("tesseract cannot be run")
	ErrTimeout     = errors.New("tesseract exceeded its timeout")
)

const (
	// niceness gives the API's threads three times Tesseract's share of a contended core. A higher
	// value starves Tesseract into its timeout on a busy machine.
	niceness = 5
	// pipeCloseTimeout bounds the wait for the pipes of a killed process.
	pipeCloseTimeout = time.Second
	singleLineMode   = "7"
)

var tesseractArguments = []string{
	"stdin", "stdout", "-l", "eng", "--psm", singleLineMode, "--dpi", "300",
	"-c", "tessedit_create_tsv=1",
	// Crops are always black on white, so retrying a doubtful one in negative only costs time.
	"-c", "tessedit_do_invert=0",
}

// The columns of Tesseract's TSV output.
const (
	pageNumberColumn = 1
	leftColumn       = 6
	widthColumn      = 8
	confidenceColumn = 10
	textColumn       = 11
)

// runTesseract reads each of lines as one line of text, in one process.
func (r *Recognizer) runTesseract(ctx context.Context, lines []*image.Gray) ([]reading, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, r.options.Timeout, fmt.Errorf("%w of %s", ErrTimeout, r.options.Timeout))
	defer cancel()
	var output bytes.Buffer
	command := exec.CommandContext(ctx, r.options.TesseractPath, tesseractArguments...)
	// OpenMP's threads spin on images this small, which multiplies the CPU time.
	command.Env = append(command.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin, command.Stdout = bytes.NewReader(encodeTIFF(lines)), &output
	command.WaitDelay = pipeCloseTimeout
	err := command.Start()
	if err == nil {
		// This fails only if the process has exited, which Wait reports.
		_ = syscall.Setpriority(syscall.PRIO_PROCESS, command.Process.Pid, niceness)
		err = command.Wait()
	}
	if ctx.Err() != nil {
		return nil, context.Cause(ctx)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %s: %w", ErrUnavailable, r.options.TesseractPath, err)
	}
	return parseTSV(output.String(), len(lines))
}

func parseTSV(output string, pageCount int) ([]reading, error) {
	const wordLevelPrefix = "5\t"
	readings := make([]reading, pageCount)
	for lineIndex, line := range strings.Split(output, "\n") {
		fields := strings.Split(line, "\t")
		if !strings.HasPrefix(line, wordLevelPrefix) || len(fields) <= textColumn {
			continue
		}
		pageNumber, pageErr := strconv.Atoi(fields[pageNumberColumn])
		left, leftErr := strconv.ParseFloat(fields[leftColumn], 64)
		width, widthErr := strconv.ParseFloat(fields[widthColumn], 64)
		confidence, confidenceErr := strconv.ParseFloat(fields[confidenceColumn], 64)
		if errors.Join(pageErr, leftErr, widthErr, confidenceErr) != nil || pageNumber < 1 || pageNumber > pageCount {
			return nil, fmt.Errorf("%w: line %d of its output is malformed", ErrUnavailable, lineIndex+1)
		}
		if text := strings.Join(strings.Fields(fields[textColumn]), ""); text != "" {
			readings[pageNumber-1] = append(readings[pageNumber-1], token{text: text, left: left, right: left + width, confidence: confidence})
		}
	}
	return readings, nil
}
