// Package outbox stands in for the mail server in development and tests.
package outbox

import (
	"context"
	"fmt"
	"io"
	"regexp"
	"sync"

	"terang/server/internal/auth"
	"terang/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Outbox is a mail.Sender that keeps the latest sign-in code of each recipient.
type Outbox struct {
	output         io.Writer
	mutex          sync.Mutex
	codesByAddress map[string]string
}

// New returns an outbox that also prints each code to output.
func New(output io.Writer) *Outbox {
	return &Outbox{output: output, codesByAddress: map[string]string{}}
}

// Send implements mail.Sender.
func (o *Outbox) Send(_ context.Context, message mail.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	code := codePattern.FindString(message.Text)
	o.codesByAddress[message.To] = code
	_, err := fmt.Fprintf(o.output, "Sign-in code for %s: %s\n", message.To, code)
	return err
}

// FindCode returns the latest code sent to any spelling of email.
func (o *Outbox) FindCode(email string) (code string, isFound bool) {
	address, _ := auth.NormalizeEmail(email)
	o.mutex.Lock()
	defer o.mutex.Unlock()
	code, isFound = o.codesByAddress[address]
	return code, isFound
}
