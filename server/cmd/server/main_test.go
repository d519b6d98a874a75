package main

import (
	"bufio"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/testdatabase"
	"terang/server/test/testsmtp"
)

const runMainVariable = "TERANG_TEST_RUN_MAIN"

// TestMain lets a test run this binary as the server, in a process of its own.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func buildCommand(t *testing.T, environment []string, arguments ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	// HOME locates the cache of PDFium's compiled code.
	command.Env = append([]string{runMainVariable + "=1", "HOME=" + os.Getenv("HOME")}, environment...)
	return command
}

func buildEnvironment(t *testing.T) []string {
	t.Helper()
	secret := strings.Repeat("A", 43) + "="
	return []string{
		"HTTP_ADDR=127.0.0.1:0",
		"PUBLIC_URL=http://localhost",
		"DATABASE_URL=" + testdatabase.CreateEmpty(t),
		"STORAGE_URL=file://" + t.TempDir(),
		"ENCRYPTION_KEYS=1:" + secret,
		"LOOKUP_KEY=" + secret,
		"SESSION_KEY=" + secret,
		"SMTP_URL=smtp://" + testsmtp.Start(t, testsmtp.Options{}).Address,
		"MAIL_FROM=hello@example.com",
		"DATA_PROTECTION_CONTACT=privacy@example.com",
	}
}

func startServer(t *testing.T) (command *exec.Cmd, address string) {
	t.Helper()
	command = buildCommand(t, buildEnvironment(t))
	command.Stderr = os.Stderr
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	var entry struct{ Msg, Address string }
	for decoder := json.NewDecoder(output); entry.Msg != "listening"; {
		require.NoError(t, decoder.Decode(&entry))
	}
	return command, entry.Address
}

type rawConnection struct {
	io.Writer
	*bufio.Reader
}

func dialServer(t *testing.T, address string) rawConnection {
	t.Helper()
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	return rawConnection{connection, bufio.NewReader(connection)}
}

func (c rawConnection) sendText(t *testing.T, text string) (status int) {
	t.Helper()
	_, err := io.WriteString(c, text)
	require.NoError(t, err)
	response, err := http.ReadResponse(c.Reader, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestSIGTERMDrainsRequestInFlight(t *testing.T) {
	const body = `{"email":"a@example.com"}`
	command, address := startServer(t)
	idle, active := dialServer(t, address), dialServer(t, address)
	require.Equal(t, http.StatusOK, idle.sendText(t, "GET /readyz HTTP/1.1\r\nHost: localhost\r\n\r\n"))
	require.Equal(t, http.StatusContinue, active.sendText(t, "POST /auth/email/request HTTP/1.1\r\nHost: localhost\r\n"+
		"Content-Type: application/json\r\nContent-Length: 25\r\nExpect: 100-continue\r\n\r\n"))

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))
	_, err := idle.ReadByte()
	require.ErrorIs(t, err, io.EOF, "a draining server closes idle connections")

	assert.Equal(t, http.StatusOK, active.sendText(t, body))
	assert.NoError(t, command.Wait())
}

func TestServerExitsNamingMissingSettings(t *testing.T) {
	output, err := buildCommand(t, nil).CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	assert.Contains(t, string(output), "ENCRYPTION_KEYS")
}

func TestRotateKeysReportsCounts(t *testing.T) {
	output, err := buildCommand(t, buildEnvironment(t), "rotate-keys").CombinedOutput()

	require.NoError(t, err, string(output))
	assert.Contains(t, string(output), `"row_count":0,"file_count":0`)
}
