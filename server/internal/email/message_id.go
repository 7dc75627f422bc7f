package email

import (
	"crypto/rand"
	"regexp"
	"slices"
	"strings"
)

const maximumReferenceCount = 20

// Visible ASCII without angle brackets, short enough for a header line and an index entry.
var messageIDPattern = regexp.MustCompile(`^[!-;=?-~]{1,600}$`)

// IsValidMessageID reports whether messageID can be written between angle brackets in a header.
func IsValidMessageID(messageID string) bool {
	return messageIDPattern.MatchString(messageID)
}

// A reply that names a Message-ID joins its ticket, so the id holds 128 random bits.
func generateMessageID(senderAddress string) string {
	return rand.Text() + senderAddress[strings.LastIndex(senderAddress, "@"):]
}

// limitReferences keeps the thread's first Message-ID and its latest ones, and drops invalid ones.
func limitReferences(references []string) []string {
	valid := slices.DeleteFunc(slices.Clone(references), func(messageID string) bool { return !IsValidMessageID(messageID) })
	if excessCount := len(valid) - maximumReferenceCount; excessCount > 0 {
		return slices.Delete(valid, 1, 1+excessCount)
	}
	return valid
}
