package pdfprocess

import (
	"fmt"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStalledProcessDiesWithItsParent(t *testing.T) {
	if os.Getenv("IS_PARENT_PROCESS") != "" {
		_, child := startPool(t)
		fmt.Print(child.command.Process.Pid)
		require.NoError(t, child.command.Process.Signal(syscall.SIGSTOP))
		require.NoError(t, syscall.Kill(os.Getpid(), syscall.SIGKILL))
	}
	parent := exec.CommandContext(t.Context(), os.Args[0], "-test.run", t.Name())
	parent.Env = append(parent.Environ(), "IS_PARENT_PROCESS=true")

	childID, err := parent.Output()

	require.ErrorContains(t, err, "killed")
	require.Regexp(t, `^\d+$`, string(childID))
	assert.Eventually(t, func() bool {
		status, err := os.ReadFile(fmt.Sprintf("/proc/%s/status", childID))
		return err != nil || strings.Contains(string(status), "(zombie)")
	}, time.Minute, 10*time.Millisecond)
}

func TestProcessInheritsNoEnvironment(t *testing.T) {
	_, child := startPool(t)

	environment, err := os.ReadFile(fmt.Sprintf("/proc/%d/environ", child.command.Process.Pid))

	require.NoError(t, err)
	assert.Equal(t, "GOMAXPROCS=2\x00", string(environment))
}
