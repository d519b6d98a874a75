package api_test

import (
	"net"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/app"
	"terang/server/internal/mail"
	"terang/server/test/testserver"
	"terang/server/test/testsmtp"
)

const signInEmail = "member@example.com"

func sendCodeRequest(t *testing.T, server *testserver.Server, email string) testserver.Response {
	t.Helper()
	return server.NewClient("").Send(t, http.MethodPost, "/auth/email/request", testserver.Object{"email": email})
}

func submitCode(t *testing.T, server *testserver.Server, code string) testserver.Response {
	t.Helper()
	body := testserver.Object{"email": signInEmail, "code": code}
	return server.NewClient("").Send(t, http.MethodPost, "/auth/email/verify", body)
}

func deriveIncorrectCode(code string) string {
	return string(code[0]^1) + code[1:]
}

func submitIncorrectCodes(t *testing.T, server *testserver.Server, code string, count int) (last testserver.Response) {
	t.Helper()
	for range count {
		last = submitCode(t, server, deriveIncorrectCode(code))
	}
	return last
}

func useSMTPServer(t *testing.T, address string) testserver.Option {
	t.Helper()
	sender, err := mail.NewSMTPSender("smtp://"+address, "Terang <hello@example.com>")
	require.NoError(t, err)
	return func(options *app.Options) { options.Mailer = sender }
}

func useFailingSMTPServer(t *testing.T) testserver.Option {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			_ = connection.Close()
		}
	}()
	return useSMTPServer(t, listener.Addr().String())
}

func TestCodeSentOverSMTPSignsIn(t *testing.T) {
	t.Parallel()
	smtpServer := testsmtp.Start(t, testsmtp.Options{})
	server := testserver.Start(t, useSMTPServer(t, smtpServer.Address))

	sendCodeRequest(t, server, signInEmail).RequireStatus(t, http.StatusOK)

	delivery := <-smtpServer.Deliveries
	code := string(regexp.MustCompile(`\d{6}`).Find(delivery.Message.Text))
	assert.Equal(t, signInEmail, delivery.Recipient)
	assert.Contains(t, string(delivery.Message.Text), "within 10 minutes")
	assert.Contains(t, string(delivery.Message.HTML), ">"+code+"<")
	submitCode(t, server, code).RequireStatus(t, http.StatusOK)
}

func TestRequestCodeCanBeRepeatedAtOnceAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failingPeer := server.StartPeer(t, useFailingSMTPServer(t))

	sendCodeRequest(t, failingPeer, signInEmail).RequireError(t, http.StatusServiceUnavailable, "email_unavailable")

	sendCodeRequest(t, server, signInEmail).RequireStatus(t, http.StatusOK)
}

func TestRequestCodeKeepsEarlierCodeAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)
	server.Clock.Advance(time.Minute)

	failingPeer := server.StartPeer(t, useFailingSMTPServer(t))
	sendCodeRequest(t, failingPeer, signInEmail).RequireStatus(t, http.StatusServiceUnavailable)

	submitCode(t, server, code).RequireStatus(t, http.StatusOK)
}

func TestRequestCodeRejectsInvalidEmail(t *testing.T) {
	t.Parallel()

	sendCodeRequest(t, testserver.Start(t), "member@example").RequireError(t, http.StatusBadRequest, "invalid_email")
}

func TestRequestCodeAllowsResendAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.RequestCode(t, signInEmail)

	server.Clock.Advance(59 * time.Second)
	refusal := sendCodeRequest(t, server, signInEmail).RequireError(t, http.StatusTooManyRequests, "resend_too_soon")
	assert.Equal(t, new(1), refusal.RetryAfterSeconds)

	server.Clock.Advance(time.Second)
	sendCodeRequest(t, server, signInEmail).RequireStatus(t, http.StatusOK)
}

func TestParallelCodeRequestsSendOneCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	statusCounts := testserver.SendInParallel(10, func() testserver.Response { return sendCodeRequest(t, server, signInEmail) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 9}, statusCounts)
}

func TestResendInvalidatesEarlierCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	earlierCode := server.RequestCode(t, signInEmail)
	for code := earlierCode; code == earlierCode; code = server.RequestCode(t, signInEmail) {
		server.Clock.Advance(time.Minute)
	}

	submitCode(t, server, earlierCode).RequireError(t, http.StatusBadRequest, "code_incorrect")
}

func TestCaseAndSpacesInEmailOpenSameAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, server.SignIn(t, signInEmail).User, server.SignIn(t, " Member@EXAMPLE.com ").User)
}

func TestVerifyCodeAcceptsCodeUntilTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)

	server.Clock.Advance(10*time.Minute - time.Second)

	submitCode(t, server, code).RequireStatus(t, http.StatusOK)
}

func TestVerifyCodeRejectsCodeAtTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)

	server.Clock.Advance(10 * time.Minute)

	submitCode(t, server, code).RequireError(t, http.StatusBadRequest, "code_expired")
}

func TestVerifyCodeRejectsCodeOfAnotherEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	submitCode(t, server, server.RequestCode(t, "other@example.com")).RequireError(t, http.StatusBadRequest, "code_expired")
}

func TestVerifyCodeAcceptsCodeOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.RequestCode(t, signInEmail)

	statusCounts := testserver.SendInParallel(10, func() testserver.Response { return submitCode(t, server, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, statusCounts)
}
