package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"terang/server/internal/apperror"
)

// maxEmailLength is the longest address that fits an SMTP path (RFC 5321).
const maxEmailLength = 254

var errInvalidEmail = apperror.New(apperror.Invalid, "invalid_email", "email must be one ASCII address, as in name@example.com")

// NormalizeEmail returns the spelling of an address that identifies an account and receives its codes:
// lower case, full-width forms folded, without surrounding spaces or the invisible characters that pasting adds.
func NormalizeEmail(input string) (string, error) {
	address := strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKC.String(input)))

	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxEmailLength {
		return "", errInvalidEmail
	}
	_, domain, _ := strings.Cut(address, "@")
	if hasNonASCII(address) || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", errInvalidEmail
	}
	return address, nil
}

func hasNonASCII(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII })
}
