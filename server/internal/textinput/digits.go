package textinput

import "strings"

// The zeros of the Arabic-Indic, Persian and full-width digits.
var zeroDigits = []rune{'\u0660', '\u06F0', '\uFF10'}

// NormalizeDigits replaces the digits that Arabic, Persian and CJK keyboards type with ASCII digits.
func NormalizeDigits(text string) string {
	return strings.Map(func(character rune) rune {
		for _, zero := range zeroDigits {
			if character >= zero && character <= zero+9 {
				return '0' + character - zero
			}
		}
		return character
	}, text)
}
