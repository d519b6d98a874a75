package pdfprocess

import (
	"errors"
	"fmt"
	"io"
	"net/rpc"
	"os"
	"os/exec"
	"runtime"
	"strings"

	"terang/server/internal/document/pdf"
)

// process is the parent's handle on one worker.
type process struct {
	command *exec.Cmd
	client  *rpc.Client
	// exited is closed once the process has been reaped.
	exited chan struct{}
}

// connection carries calls over a worker's standard input and output.
type connection struct {
	io.Reader
	io.WriteCloser
}

// startProcess returns once the worker has loaded PDFium.
func startProcess(cacheDirectory string) (*process, error) {
	executablePath, err := os.Executable()
	if err != nil {
		return nil, fmt.Errorf("locate executable for PDF process: %w", err)
	}
	command := exec.Command(executablePath, workerArgument)
	// The parent's environment holds the encryption keys, so the worker inherits none of it.
	command.Env = []string{"GOMAXPROCS=2"}
	input, inputErr := command.StdinPipe()
	output, outputErr := command.StdoutPipe()
	if err := errors.Join(inputErr, outputErr); err != nil {
		return nil, fmt.Errorf("create pipes for PDF process: %w", err)
	}
	child := &process{command: command, client: rpc.NewClient(connection{output, input}), exited: make(chan struct{})}
	startErrors := make(chan error)
	go child.runCommand(startErrors)
	if err := <-startErrors; err != nil {
		return nil, fmt.Errorf("start PDF process: %w", err)
	}
	if _, err := callWorker[struct{}](child, "LoadEngine", cacheDirectory); err != nil {
		child.Kill()
		return nil, err
	}
	return child, nil
}

func (p *process) runCommand(startErrors chan<- error) {
	// Linux sends the parent-death signal when the thread that started the child exits, so that thread is reserved.
	runtime.LockOSThread()
	defer runtime.UnlockOSThread()
	defer close(p.exited)
	setParentDeathSignal(p.command)
	startErrors <- p.command.Start()
	_ = p.command.Wait() // A call in progress reports the failure.
}

// Kill returns once the process has exited.
func (p *process) Kill() {
	_ = p.command.Process.Kill() // This fails only if the process has exited already.
	<-p.exited
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

// callWorker calls the method of worker with methodName.
func callWorker[Reply any](child *process, methodName string, request any) (Reply, error) {
	var reply Reply
	err := child.client.Call(serviceName+"."+methodName, request, &reply)
	if err != nil {
		err = fmt.Errorf("call %s in PDF process: %w", methodName, restoreSentinel(err))
	}
	return reply, err
}

// restoreSentinel makes errors.Is work on an error of package pdf, of which net/rpc sends only the text.
func restoreSentinel(err error) error {
	for _, sentinel := range []error{pdf.ErrMalformed, pdf.ErrPassword} {
		if details, isMatch := strings.CutPrefix(err.Error(), sentinel.Error()); isMatch {
			return fmt.Errorf("%w%s", sentinel, details)
		}
	}
	return err
}
