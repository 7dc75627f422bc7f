package mailparse

import (
	"regexp"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

var (
	failedActionPattern      = regexp.MustCompile(`(?im)^Action:\s*failed`)
	acceptancePattern        = regexp.MustCompile(`(?is)\nMETHOD:REPLY.*PARTSTAT=ACCEPTED`)
	returnedMessageIDPattern = regexp.MustCompile(`(?im)^Message-ID:\s*<([!-;=?-~]+)>`)
)

// classifyEnvelope follows RFC 3464 and RFC 3834, and the headers of servers that predate them.
func classifyEnvelope(envelope *enmime.Envelope) Kind {
	deliveryStatus := findPart(envelope, "message/delivery-status", "message/global-delivery-status")
	switch {
	case deliveryStatus != nil && failedActionPattern.Match(deliveryStatus.Content):
		return KindBounce
	case deliveryStatus != nil, findPart(envelope, "message/disposition-notification") != nil, isCalendarAcceptance(envelope):
		return KindReceipt
	case envelope.GetHeader("X-Failed-Recipients") != "", isFromMailerDaemon(envelope):
		return KindBounce
	case isAutomatic(envelope):
		return KindAutomatic
	default:
		return KindPersonal
	}
}

func isCalendarAcceptance(envelope *enmime.Envelope) bool {
	calendar := findPart(envelope, "text/calendar")
	return calendar != nil && acceptancePattern.Match(calendar.Content)
}

func isFromMailerDaemon(envelope *enmime.Envelope) bool {
	senders := listAddresses(envelope, "From")
	return len(senders) > 0 && strings.HasPrefix(senders[0].Address, "mailer-daemon@")
}

func isAutomatic(envelope *enmime.Envelope) bool {
	return strings.HasPrefix(strings.ToLower(envelope.GetHeader("Auto-Submitted")), "auto-") ||
		strings.EqualFold(envelope.GetHeader("Precedence"), "auto_reply") ||
		envelope.GetHeader("X-Autoreply") != "" ||
		envelope.GetHeader("X-Autorespond") != ""
}

// findBouncedMessageID reads the returned copy of the header, or else the bounce's own threading headers.
func findBouncedMessageID(envelope *enmime.Envelope) string {
	if returned := envelope.Root.DepthMatchFirst(func(part *enmime.Part) bool { return returnedMessageIDPattern.Match(part.Content) }); returned != nil {
		return string(returnedMessageIDPattern.FindSubmatch(returned.Content)[1])
	}
	if references := listReferences(envelope); len(references) > 0 {
		return references[len(references)-1]
	}
	return ""
}

func findPart(envelope *enmime.Envelope, contentTypes ...string) *enmime.Part {
	return envelope.Root.DepthMatchFirst(func(part *enmime.Part) bool { return slices.Contains(contentTypes, part.ContentType) })
}
