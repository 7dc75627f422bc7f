package mailparse

import (
	"crypto/sha256"
	"fmt"
	"net/mail"
	"regexp"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"github.com/covedesk/covedesk/server/internal/email"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const maximumReferenceCount = 200

var (
	bracketedIDPattern = regexp.MustCompile(`<[^<>]+>`)
	bareIDPattern      = regexp.MustCompile(`[^\s<>,]+@[^\s<>,]+`)
)

// listAddresses returns the valid addresses of the named headers, in order.
func listAddresses(envelope *enmime.Envelope, headerNames ...string) []mail.Address {
	var addresses []mail.Address
	for _, headerName := range headerNames {
		parsed, _ := enmime.ParseAddressList(strings.ToValidUTF8(envelope.Root.Header.Get(headerName), "\uFFFD"))
		for _, candidate := range parsed {
			if address, err := textinput.ParseEmail(headerName, candidate.Address); err == nil {
				addresses = append(addresses, mail.Address{Name: candidate.Name, Address: address})
			}
		}
	}
	return addresses
}

// listMessageIDs returns the last ids of a header. Some programs omit the angle brackets or fold a line inside an id.
func listMessageIDs(envelope *enmime.Envelope, headerName string) []string {
	value := envelope.GetHeader(headerName)
	messageIDs := bracketedIDPattern.FindAllString(value, -1)
	if messageIDs == nil {
		messageIDs = bareIDPattern.FindAllString(value, -1)
	}
	messageIDs = messageIDs[max(0, len(messageIDs)-maximumReferenceCount):]
	for index, messageID := range messageIDs {
		messageIDs[index] = strings.Join(strings.Fields(strings.Trim(messageID, "<>")), "")
	}
	return slices.DeleteFunc(messageIDs, func(messageID string) bool { return !email.IsValidMessageID(messageID) })
}

// getMessageID derives an id from content if there is none, so that a second import is still a duplicate.
func getMessageID(envelope *enmime.Envelope, content []byte) string {
	if messageIDs := listMessageIDs(envelope, "Message-ID"); len(messageIDs) > 0 {
		return messageIDs[0]
	}
	return fmt.Sprintf("%x@covedesk.invalid", sha256.Sum256(content))
}

func listReferences(envelope *enmime.Envelope) []string {
	return append(listMessageIDs(envelope, "References"), listMessageIDs(envelope, "In-Reply-To")...)
}
