// Package filename names the files of a report for a download or an archive.
package filename

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"terang/server/internal/report"
)

// maxTitleRuneCount keeps a name of four-byte characters within the 255 bytes that file systems allow.
const maxTitleRuneCount = 50

var separatorPattern = regexp.MustCompile(`[^\p{L}\p{M}\p{N}]+`)

// FormatBase returns a name without an extension, such as "2026-03-25-blood-test". It has only letters, digits
// and hyphens, and the prefix keeps it from being a reserved name on Windows.
func FormatBase(stored *report.Report, file report.File) string {
	prefix := "undated"
	if stored.Date != nil {
		prefix = stored.Date.Format(time.DateOnly)
	}
	base := prefix + "-" + cmp.Or(formatSlug(stored.Title), string(stored.Type))
	if len(stored.Files) > 1 {
		base += fmt.Sprintf("-part-%02d", file.Index+1)
	}
	return base
}

// formatSlug normalizes case and Unicode composition, because file systems can ignore both.
func formatSlug(title string) string {
	slug := []rune(separatorPattern.ReplaceAllString(strings.ToLower(norm.NFKC.String(title)), "-"))
	return strings.Trim(string(slug[:min(len(slug), maxTitleRuneCount)]), "-")
}
