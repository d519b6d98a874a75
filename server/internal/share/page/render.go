// Package page renders the HTML that the recipient of a share sees. It has no script and no third-party asset.
package page

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"strings"

	"terang/server/internal/prose"
	"terang/server/internal/report"
	"terang/server/internal/share"
)

// Assets holds the fonts and the icon under "assets/", which is also their URL path.
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

var (
	//go:embed styles/theme.css
	themeStyles string
	//go:embed styles/layout.css
	layoutStyles string
	//go:embed styles/results.css
	resultStyles string
	//go:embed styles/table.css
	tableStyles string
	//go:embed styles/reports.css
	reportStyles string
	//go:embed styles/print.css
	printStyles string

	stylesheet = themeStyles + layoutStyles + resultStyles + tableStyles + reportStyles + printStyles
)

// ContentSecurityPolicy allows only the inline stylesheet, and images and fonts from the page's own origin.
var ContentSecurityPolicy = "default-src 'none'; style-src 'sha256-" + hashStylesheet() + "'; " +
	"img-src 'self'; font-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

var templates = template.Must(template.New("").Funcs(template.FuncMap{
	"getStylesheet": func() template.CSS { return template.CSS(stylesheet) },
	"formatCount":   prose.FormatCount,
	"selectForm":    prose.SelectForm,
}).ParseFS(templateFiles, "templates/*.html"))

// Message is the text of a page that shows no report.
type Message struct{ Title, Body string }

// Values of Message.
var (
	LinkUnavailable = Message{
		Title: "Link no longer available",
		Body:  "It may have expired or been withdrawn. Ask the person who sent it for a new one.",
	}
	TemporaryFailure = Message{
		Title: "We can’t open this just now",
		Body:  "Please wait a minute, then reload the page.",
	}
)

// RenderReports returns the page of opened. history must hold only the reports that it shares.
func RenderReports(opened share.Share, history *report.History) ([]byte, error) {
	return renderTemplate("share.html", buildView(opened, history))
}

// RenderMessage returns a page with only message.
func RenderMessage(message Message) ([]byte, error) {
	return renderTemplate("message.html", message)
}

// renderTemplate buffers the page, so that a failure cannot leave a recipient with part of the results.
func renderTemplate(name string, data any) ([]byte, error) {
	var buffer bytes.Buffer
	if err := templates.ExecuteTemplate(&buffer, name, data); err != nil {
		return nil, fmt.Errorf("render %s: %w", name, err)
	}
	return buffer.Bytes(), nil
}

// hashStylesheet normalizes line endings as a browser does, for a checkout that has CRLF.
func hashStylesheet() string {
	digest := sha256.Sum256([]byte(strings.ReplaceAll(stylesheet, "\r\n", "\n")))
	return base64.StdEncoding.EncodeToString(digest[:])
}
