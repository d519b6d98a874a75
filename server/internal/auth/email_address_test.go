package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailUnifiesSpellings(t *testing.T) {
	for _, input := range []string{
		"first.last+lab@example.com.sg",
		"  First.Last+Lab@EXAMPLE.com.sg\n",
		"\u00a0first.last+lab@example.com.sg\u200b",
		"ｆｉｒｓｔ.last+lab＠example.com.sg",
	} {
		address, err := NormalizeEmail(input)

		require.NoError(t, err, "%q", input)
		assert.Equal(t, "first.last+lab@example.com.sg", address)
	}
}

func TestNormalizeEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "member", "member@", "@example.com", "member@example", "member@example..com", "member@[127.0.0.1]",
		"first last@example.com", "a@example.com, b@example.com", "Member <member@example.com>", "mémber@example.com",
		"member@example.com\r\nBcc: other@example.com", strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := NormalizeEmail(input)

		assert.ErrorIs(t, err, errInvalidEmail, "%q", input)
	}
}

func FuzzNormalizeEmail(f *testing.F) {
	f.Add(" Member@Example.com ")
	f.Add("\"a b\"@example.com")
	f.Add("a@example.com\r\nSubject: x")
	f.Fuzz(func(t *testing.T, input string) {
		address, err := NormalizeEmail(input)
		if err != nil {
			return
		}
		assert.Regexp(t, `^[!-~]+$`, address, "an address must be safe in a mail header")
		renormalized, err := NormalizeEmail(address)
		require.NoError(t, err)
		assert.Equal(t, address, renormalized)
	})
}
