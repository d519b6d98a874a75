// Package mail sends email over SMTP.
package mail

import "context"

// Message is an email to one recipient, with plain-text and HTML alternatives.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages.
type Sender interface {
	// Send returns once the message has been accepted for delivery.
	Send(ctx context.Context, message Message) error
}
