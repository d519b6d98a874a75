package cluster_test

import (
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"terang/server/internal/api/openapi"
	"terang/server/internal/config"
	"terang/server/test/testdatabase"
	"terang/server/test/testserver"
	"terang/server/test/testsmtp"
)

var signInCodePattern = regexp.MustCompile(`\d{6}`)

// cluster is the database, bucket and mail server that the processes of one test share.
type cluster struct {
	db              *gorm.DB
	bucket          *bucket
	mailServer      *testsmtp.Server
	environment     []string
	processesByName map[string]*process
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	databaseURL, secret := testdatabase.Create(t), strings.Repeat("A", 43)+"="
	c := &cluster{
		db:              testdatabase.Connect(t, databaseURL),
		bucket:          startBucket(t),
		mailServer:      testsmtp.Start(t, testsmtp.Options{}),
		processesByName: map[string]*process{},
	}
	c.environment = []string{
		"HOME=" + os.Getenv("HOME"), // It locates the cache of PDFium's compiled code.
		"PATH=" + os.Getenv("PATH"),
		"HTTP_ADDR=127.0.0.1:0",
		"PUBLIC_URL=http://localhost",
		"DATABASE_URL=" + databaseURL,
		"DATABASE_MAX_CONNECTIONS=3",
		"STORAGE_URL=" + c.bucket.storageURL,
		"ENCRYPTION_KEYS=1:" + secret,
		"LOOKUP_KEY=" + secret,
		"SESSION_KEY=" + secret,
		"SMTP_URL=smtp://" + c.mailServer.Address,
		"MAIL_FROM=hello@example.com",
		"DATA_PROTECTION_CONTACT=privacy@example.com",
		"AWS_SECRET_ACCESS_KEY=test",
		"AWS_CONFIG_FILE=" + os.DevNull,
		"AWS_SHARED_CREDENTIALS_FILE=" + os.DevNull,
		"AWS_EC2_METADATA_DISABLED=true",
	}
	return c
}

func (c *cluster) startAPI(t *testing.T) *process {
	t.Helper()
	return c.startCommand(t, config.RoleAPI, exec.Command(serverBinaryPath))
}

func (c *cluster) startWorker(t *testing.T) *process {
	t.Helper()
	return c.startCommand(t, config.RoleWorker, exec.Command(serverBinaryPath))
}

// startCommand runs command with the cluster's environment, which command.Env overrides.
func (c *cluster) startCommand(t *testing.T, role config.Role, command *exec.Cmd) *process {
	t.Helper()
	name := fmt.Sprintf("%s-%d", role, len(c.processesByName))
	identity := []string{"ROLE=" + string(role), "AWS_ACCESS_KEY_ID=" + name, "PGAPPNAME=" + name}
	command.Env = slices.Concat(c.environment, identity, command.Env)
	c.processesByName[name] = startProcess(t, name, command)
	return c.processesByName[name]
}

func (c *cluster) signIn(t *testing.T, api *process) *testserver.Client {
	t.Helper()
	const email = "member@example.com"
	anonymous := api.newClient("")
	testserver.Post[any](t, anonymous, "/auth/email/request", openapi.EmailCodeRequest{Email: email})
	code := signInCodePattern.Find((<-c.mailServer.Deliveries).Message.Text)
	verification := openapi.EmailCodeVerification{Email: email, Code: string(code)}
	return api.newClient(testserver.Post[openapi.Session](t, anonymous, "/auth/email/verify", verification).Token)
}

func (c *cluster) countRows(t *testing.T, tableName, condition string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, c.db.Table(tableName).Where(condition).Count(&rowCount).Error)
	return int(rowCount)
}

// advanceJobTime changes the job queue as if elapsed had passed since its only worker was killed.
// River reads the system's time, which a test cannot set.
func (c *cluster) advanceJobTime(t *testing.T, elapsed time.Duration) {
	t.Helper()
	for _, statement := range []string{
		"UPDATE river_job SET attempted_at = attempted_at - make_interval(secs => ?) WHERE state = 'running'",
		"UPDATE river_leader SET expires_at = expires_at - make_interval(secs => ?)",
	} {
		require.NoError(t, c.db.Exec(statement, elapsed.Seconds()).Error)
	}
}
