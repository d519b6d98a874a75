package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jordan-wright/email"

	"terang/server/internal/config"
)

// sendTimeout is below the app's request timeout of 15 s, so that the member sees the cause of a failure.
const sendTimeout = 10 * time.Second

// SMTPSender delivers each message over a new connection, with TLS unless the server is on loopback.
type SMTPSender struct {
	serverURL *url.URL
	from      *netmail.Address
	tlsConfig *tls.Config
}

// NewSMTPSender returns a sender without connecting. serverURL is smtp://[user:password@]host:port for STARTTLS,
// or the same with smtps for implicit TLS.
func NewSMTPSender(serverURL, from string) (*SMTPSender, error) {
	parsedURL, err := url.Parse(serverURL)
	if err != nil || parsedURL.Port() == "" || (parsedURL.Scheme != "smtp" && parsedURL.Scheme != "smtps") {
		// The parse error would quote the password.
		return nil, errors.New("SMTP URL must be smtp[s]://[user:password@]host:port")
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}
	tlsConfig := &tls.Config{ServerName: parsedURL.Hostname()}
	return &SMTPSender{serverURL: parsedURL, from: fromAddress, tlsConfig: tlsConfig}, nil
}

// Send implements Sender. Its error never contains the recipient's address.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.serverURL.Host)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// net/smtp takes no context, so closing the connection is what interrupts it.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.startSession(connection)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", errors.Join(ctx.Err(), err))
	}
	err = s.transmitMessage(client, message)
	if reply, isReply := errors.AsType[*textproto.Error](err); isReply {
		return fmt.Errorf("SMTP server refused the message with code %d", reply.Code)
	}
	if err != nil {
		return fmt.Errorf("transmit message: %w", errors.Join(ctx.Err(), err))
	}
	_ = client.Quit() // The message is already accepted.
	return nil
}

func (s *SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	host := s.serverURL.Hostname()
	usesImplicitTLS := s.serverURL.Scheme == "smtps"
	if usesImplicitTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	if err := client.Hello(s.getSenderDomain()); err != nil {
		return nil, err
	}
	if !usesImplicitTLS && !config.IsLoopbackHost(host) {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, err
		}
	}
	if user := s.serverURL.User; user != nil {
		password, _ := user.Password()
		return client, client.Auth(smtp.PlainAuth("", user.Username(), password, host))
	}
	return client, nil
}

func (s *SMTPSender) transmitMessage(client *smtp.Client, message Message) error {
	content, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(message.To); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}

func (s *SMTPSender) encodeMessage(message Message) ([]byte, error) {
	encoded := email.NewEmail()
	encoded.From = s.from.String()
	encoded.To = []string{message.To}
	encoded.Subject = message.Subject
	encoded.Text = []byte(message.Text)
	encoded.HTML = []byte(message.HTML)
	// The library's default id discloses this machine's host name.
	encoded.Headers.Set("Message-Id", fmt.Sprintf("<%s@%s>", uuid.New(), s.getSenderDomain()))
	encoded.Headers.Set("Auto-Submitted", "auto-generated")
	return encoded.Bytes()
}

func (s *SMTPSender) getSenderDomain() string {
	return s.from.Address[strings.LastIndex(s.from.Address, "@")+1:]
}
