// Package textinput normalizes and validates text as people type it.
package textinput

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

const maximumEmailLength = 254

var textReplacer = strings.NewReplacer("\x00", "", "\r\n", "\n", "\r", "\n")

// NormalizeText returns text that PostgreSQL can store: valid UTF-8 without U+0000, trimmed, with LF line ends.
func NormalizeText(text string) string {
	return strings.TrimSpace(textReplacer.Replace(strings.ToValidUTF8(text, "\uFFFD")))
}

// NormalizeLine is NormalizeText for a single line: in NFC, with each run of white space reduced to one space.
func NormalizeLine(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(NormalizeText(text)), " "))
}

// NormalizeEmail returns the form in which addresses are stored and compared. It folds case and
// full-width characters, and drops the invisible direction marks that a paste can carry.
func NormalizeEmail(address string) string {
	return strings.ToLower(NormalizeText(norm.NFKC.String(RemoveFormatCharacters(address))))
}

// RemoveFormatCharacters drops the invisible characters of Unicode category Cf, such as direction marks.
func RemoveFormatCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
}

// ParseEmail returns the normalized address, or an invalid_email error that names field.
func ParseEmail(field, address string) (string, error) {
	normalized := NormalizeEmail(address)
	parsed, err := mail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized || len(normalized) > maximumEmailLength {
		return "", apperror.NewInvalid(field, "must be an email address, got %q", Truncate(address, maximumEmailLength)).WithCode("invalid_email")
	}
	return normalized, nil
}

// ParseLine returns the normalized line, which must have 1 to maximum characters.
func ParseLine(field, text string, maximum int) (string, error) {
	line := NormalizeLine(text)
	return line, ValidateLength(field, line, 1, maximum)
}

// ValidateLength counts code points, as the OpenAPI file and the app do.
func ValidateLength(field, text string, minimum, maximum int) error {
	if length := utf8.RuneCountInString(text); length < minimum || length > maximum {
		return apperror.NewInvalid(field, "must have %d to %d characters, got %d", minimum, maximum, length)
	}
	return nil
}

// Truncate shortens text to at most maximum code points, ending in an ellipsis if it was longer.
func Truncate(text string, maximum int) string {
	if utf8.RuneCountInString(text) <= maximum {
		return text
	}
	return string([]rune(text)[:maximum-1]) + "…"
}

// TruncateLine returns the normalized line, shortened to at most maximum code points.
func TruncateLine(text string, maximum int) string {
	return Truncate(NormalizeLine(text), maximum)
}
