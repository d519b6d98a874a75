// Package cluster_test runs cmd/server as separate processes, and kills them at points that each test controls.
package cluster_test

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var serverBinaryPath string

func TestMain(m *testing.M) {
	if err := runWithServerBinary(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithServerBinary(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "terang-cluster")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)
	serverBinaryPath = filepath.Join(outputDirectory, "server")
	if output, err := exec.Command("go", "build", "-ldflags=-s", "-o", serverBinaryPath, "terang/server/cmd/server").CombinedOutput(); err != nil {
		return fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	m.Run()
	return nil
}
