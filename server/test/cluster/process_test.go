package cluster_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"terang/server/test/testserver"
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// process is a running cmd/server.
type process struct {
	url     string
	logPath string
	command *exec.Cmd
	exited  chan struct{}
}

// startProcess returns once command listens. A failed test prints its log under name.
func startProcess(t *testing.T, name string, command *exec.Cmd) *process {
	t.Helper()
	p := &process{logPath: filepath.Join(t.TempDir(), name+".log"), command: command, exited: make(chan struct{})}
	logFile, err := os.Create(p.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())
	go func() {
		defer close(p.exited)
		_ = command.Wait()
	}()
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			t.Logf("log of %s:\n%s", name, p.readLog(t))
		}
	})
	testserver.WaitUntil(t, name+" listens", func() bool {
		require.False(t, isClosed(p.exited), "%s exited", name)
		return listeningPattern.MatchString(p.readLog(t))
	})
	p.url = "http://" + listeningPattern.FindStringSubmatch(p.readLog(t))[1]
	return p
}

func (p *process) newClient(token string) *testserver.Client {
	return testserver.NewRemoteClient(p.url, token)
}

func (p *process) readLog(t *testing.T) string {
	t.Helper()
	log, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(log)
}

// kill sends SIGKILL and waits for the exit.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

func (p *process) sendSIGTERM(t *testing.T) {
	t.Helper()
	require.NoError(t, p.command.Process.Signal(syscall.SIGTERM))
}

func (p *process) requireCleanExit(t *testing.T) {
	t.Helper()
	testserver.WaitUntil(t, "the process exits", func() bool { return isClosed(p.exited) })
	require.Zero(t, p.command.ProcessState.ExitCode())
}

func isClosed(channel <-chan struct{}) bool {
	select {
	case <-channel:
		return true
	default:
		return false
	}
}
