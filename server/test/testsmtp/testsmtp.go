// Package testsmtp runs an SMTP server on loopback.
package testsmtp

import (
	"bytes"
	"crypto/tls"
	"io"
	"net"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/jordan-wright/email"
	"github.com/stretchr/testify/require"
)

// RefusedRecipient is refused with a reply that quotes it, as real servers do.
const RefusedRecipient = "refused@example.com"

// Delivery is one accepted message.
type Delivery struct {
	Sender, Recipient  string
	Username, Password string
	UsedTLS            bool
	Message            *email.Email
}

// Server accepts messages until its test ends.
type Server struct {
	Address    string
	Deliveries chan Delivery
}

// Options select the server's TLS. The zero value offers none.
type Options struct {
	StartTLS, ImplicitTLS *tls.Config
}

// Start returns a running server.
func Start(tb testing.TB, options Options) *Server {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	if options.ImplicitTLS != nil {
		listener = tls.NewListener(listener, options.ImplicitTLS)
	}
	deliveries := make(chan Delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, usesTLS := connection.TLSConnectionState()
		return &session{deliveries: deliveries, delivery: Delivery{UsedTLS: usesTLS}}, nil
	}))
	server.TLSConfig, server.AllowInsecureAuth = options.StartTLS, true
	go func() { _ = server.Serve(listener) }()
	tb.Cleanup(func() { _ = listener.Close() })
	return &Server{Address: listener.Addr().String(), Deliveries: deliveries}
}

type session struct {
	deliveries chan<- Delivery
	delivery   Delivery
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.delivery.Username, s.delivery.Password = username, password
		return nil
	}), nil
}

func (s *session) Mail(sender string, _ *smtp.MailOptions) error {
	s.delivery.Sender = sender
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: recipient + " is unknown"}
	}
	s.delivery.Recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.delivery.Message, err = email.NewEmailFromReader(bytes.NewReader(content))
	s.deliveries <- s.delivery
	return err
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }
