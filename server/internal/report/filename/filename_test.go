package filename_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"terang/server/internal/calendar"
	"terang/server/internal/report"
	"terang/server/internal/report/filename"
)

func formatUndatedBase(title string) string {
	return filename.FormatBase(&report.Report{Content: report.Content{Type: report.TypeBlood, Title: title}}, report.File{})
}

func TestFormatBaseKeepsOnlyLettersAndDigitsOfTitle(t *testing.T) {
	for title, expected := range map[string]string{
		"Blood test":          "undated-blood-test",
		`../Lipids: 3/4\Q2?.`: "undated-lipids-3-4-q2",
		"体检 报告":               "undated-体检-报告",
		"Cafe\u0301":          "undated-café",
		"🩸 !":                 "undated-blood",
	} {
		assert.Equal(t, expected, formatUndatedBase(title))
	}
}

func TestFormatBaseNumbersFilesOfOneReport(t *testing.T) {
	stored := &report.Report{
		Date:    new(calendar.NewDate(2026, time.March, 5)),
		Content: report.Content{Title: "Screening", Files: []report.File{{Index: 0}, {Index: 1}}},
	}

	assert.Equal(t, "2026-03-05-screening-part-02", filename.FormatBase(stored, stored.Files[1]))
}

func FuzzFormatBaseReturnsPortableName(f *testing.F) {
	for _, title := range []string{"", "CON", "a\x00b\r\n", "‥／", strings.Repeat("𠀀", 120)} {
		f.Add(title)
	}
	f.Fuzz(func(t *testing.T, title string) {
		base := formatUndatedBase(title)

		assert.NotRegexp(t, `[\p{C}\s./\\:*?"<>|]`, base)
		assert.Less(t, len(base), 230)
	})
}
