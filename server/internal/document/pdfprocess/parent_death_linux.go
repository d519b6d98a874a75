package pdfprocess

import (
	"os/exec"
	"syscall"
)

// setParentDeathSignal also ends a worker that is stalled in the sandbox, and so cannot notice the end of its input.
func setParentDeathSignal(command *exec.Cmd) {
	command.SysProcAttr = &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
}
