//go:build !linux

package pdfprocess

import "os/exec"

// setParentDeathSignal does nothing here. A worker still exits when its input ends.
func setParentDeathSignal(*exec.Cmd) {}
