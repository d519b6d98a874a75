package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/test/testsmtp"
)

var testMessage = Message{To: "member@example.com", Subject: "Subject", Text: "Text", HTML: "<p>HTML</p>"}

func createSender(t *testing.T, serverURL string) *SMTPSender {
	t.Helper()
	sender, err := NewSMTPSender(serverURL, "Terang <hello@example.org>")
	require.NoError(t, err)
	return sender
}

// loadCertificate returns httptest's certificate, which is valid for example.com and 127.0.0.1.
func loadCertificate() (serverConfig *tls.Config, roots *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots = x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, roots
}

// dialServer lets a sender that is configured for a remote host talk to a server on loopback.
func dialServer(t *testing.T, server *testsmtp.Server) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	return connection
}

func TestSendDeliversTextAndHTML(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.Options{})

	require.NoError(t, createSender(t, "smtp://"+server.Address).Send(t.Context(), testMessage))

	delivery := <-server.Deliveries
	assert.Equal(t, "hello@example.org", delivery.Sender)
	delivered := Message{
		To:      delivery.Recipient,
		Subject: delivery.Message.Subject,
		Text:    string(delivery.Message.Text),
		HTML:    string(delivery.Message.HTML),
	}
	assert.Equal(t, testMessage, delivered)
}

func TestSendAuthenticatesWithCredentialsFromURL(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.Options{})

	require.NoError(t, createSender(t, "smtp://terang:p%40ss@"+server.Address).Send(t.Context(), testMessage))

	delivery := <-server.Deliveries
	assert.Equal(t, []string{"terang", "p@ss"}, []string{delivery.Username, delivery.Password})
}

func TestSendUsesImplicitTLSForSMTPS(t *testing.T) {
	serverConfig, roots := loadCertificate()
	server := testsmtp.Start(t, testsmtp.Options{ImplicitTLS: serverConfig})
	sender := createSender(t, "smtps://"+server.Address)
	sender.tlsConfig.RootCAs = roots

	require.NoError(t, sender.Send(t.Context(), testMessage))

	assert.True(t, (<-server.Deliveries).UsedTLS)
}

func TestSessionWithRemoteHostUsesStartTLS(t *testing.T) {
	serverConfig, roots := loadCertificate()
	server := testsmtp.Start(t, testsmtp.Options{StartTLS: serverConfig})
	sender := createSender(t, "smtp://example.com:587")
	sender.tlsConfig.RootCAs = roots

	client, err := sender.startSession(dialServer(t, server))
	require.NoError(t, err)
	require.NoError(t, sender.transmitMessage(client, testMessage))

	assert.True(t, (<-server.Deliveries).UsedTLS)
}

func TestSessionWithRemoteHostFailsWithoutStartTLS(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.Options{})

	_, err := createSender(t, "smtp://example.com:587").startSession(dialServer(t, server))

	assert.ErrorContains(t, err, "TLS not supported")
}

func TestSendOmitsRefusedRecipientFromError(t *testing.T) {
	server := testsmtp.Start(t, testsmtp.Options{})

	err := createSender(t, "smtp://"+server.Address).Send(t.Context(), Message{To: testsmtp.RefusedRecipient})

	assert.EqualError(t, err, "SMTP server refused the message with code 550")
}

func TestSendTimesOutWhenServerDoesNotGreet(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	err = createSender(t, "smtp://"+listener.Addr().String()).Send(ctx, testMessage)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestNewSMTPSenderRejectsInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, serverURL := range []string{"", "localhost:25", "http://localhost:25", "smtp://localhost", "smtp://a:%zz@localhost:25"} {
		_, err := NewSMTPSender(serverURL, "hello@example.org")
		assert.EqualError(t, err, "SMTP URL must be smtp[s]://[user:password@]host:port", serverURL)
	}
}
