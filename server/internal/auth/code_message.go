package auth

import (
	"embed"
	"fmt"
	"html/template"
	"strings"

	"terang/server/internal/mail"
)

//go:embed code_message.html code_message.txt
var codeMessageFiles embed.FS

var codeMessageTemplates = template.Must(template.ParseFS(codeMessageFiles, "*"))

func composeCodeMessage(address, code string) (mail.Message, error) {
	fields := map[string]any{"Code": code, "LifetimeMinutes": codeLifetime.Minutes()}
	var text, html strings.Builder
	if err := codeMessageTemplates.ExecuteTemplate(&text, "code_message.txt", fields); err != nil {
		return mail.Message{}, fmt.Errorf("render code message: %w", err)
	}
	if err := codeMessageTemplates.ExecuteTemplate(&html, "code_message.html", fields); err != nil {
		return mail.Message{}, fmt.Errorf("render code message: %w", err)
	}
	// The subject omits the code, because mail relays log subjects and phones show them while locked.
	return mail.Message{To: address, Subject: "Your Terang sign-in code", Text: text.String(), HTML: html.String()}, nil
}
