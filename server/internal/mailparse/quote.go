package mailparse

import (
	"regexp"
	"strings"
)

const (
	// Gmail wraps "On DATE, NAME <ADDRESS> wrote:" over several lines.
	maximumAttributionLineCount = 3
	// From, Sent and To, as Outlook repeats them above the earlier message.
	minimumHeaderLineCount = 3
)

var (
	forwardSubjectPattern = regexp.MustCompile(`(?i)^\s*(fwd?|wg|tr|rv|enc|i|转发|轉寄|転送|전달)\s*[:：]`)
	fromLinePattern       = regexp.MustCompile(`(?i)^\*?(from|von|de|da|van|от|من|差出人|发件人|寄件者|보낸 사람)[\s\x{00A0}]*[:：]`)
	dateLinePattern       = regexp.MustCompile(`^\D{1,20}[:：].*\d{1,2}[:.h]\d{2}`)
	headerLinePattern     = regexp.MustCompile(`^\D{1,20}[:：]`)
	separatorPattern      = regexp.MustCompile(`^\s*(_{10,}|-{3,}[^-]*-{3,})\s*$`)
	attributionEndPattern = regexp.MustCompile(`[:：][\s\p{Cf}]*$`)
	attributionPattern    = regexp.MustCompile(`\p{Nd}[:.h]\p{Nd}{2}|^On .*wrote:`)
)

// splitQuotedText separates the history at the end of text. Together the results hold all of text.
// A forwarded message, and quotations with answers between or below them, stay in the body.
func splitQuotedText(text string, message Message) (body, quotedText string) {
	if forwardSubjectPattern.MatchString(message.Subject) {
		return text, ""
	}
	lines := strings.Split(text, "\n")
	isReply := len(message.References) > 0
	startIndex := findHeaderBlock(lines, isReply)
	startIndex = findTrailingQuotation(lines[:startIndex], isReply)
	body = strings.TrimSpace(strings.Join(lines[:startIndex], "\n"))
	if body == "" && len(message.Files) == 0 {
		return text, ""
	}
	return body, strings.TrimSpace(strings.Join(lines[startIndex:], "\n"))
}

// findHeaderBlock returns the index at which Outlook's form of history starts, or len(lines).
// Outside a reply, its first line needs an email address.
func findHeaderBlock(lines []string, isReply bool) int {
	for index := 0; index+minimumHeaderLineCount <= len(lines); index++ {
		namesSender := fromLinePattern.MatchString(lines[index]) && (isReply || strings.Contains(lines[index], "@"))
		if !namesSender || !dateLinePattern.MatchString(lines[index+1]) || !headerLinePattern.MatchString(lines[index+2]) {
			continue
		}
		if endIndex := skipBackward(lines[:index], isBlankLine); endIndex > 0 && separatorPattern.MatchString(lines[endIndex-1]) {
			return endIndex - 1
		}
		return index
	}
	return len(lines)
}

// findTrailingQuotation returns the index of the last block of ">" lines or of its attribution, or else
// len(lines). Only a signature may follow the block. Outside a reply, it needs an attribution.
func findTrailingQuotation(lines []string, isReply bool) int {
	endIndex := skipBackward(lines, func(line string) bool { return !isQuotedLine(line) })
	firstLineAfter, _, _ := strings.Cut(strings.TrimSpace(strings.Join(lines[endIndex:], "\n")), "\n")
	if endIndex == 0 || (firstLineAfter != "" && strings.TrimSpace(firstLineAfter) != "--") {
		return len(lines)
	}
	startIndex := skipBackward(lines[:endIndex], func(line string) bool { return isQuotedLine(line) || isBlankLine(line) })
	attributionIndex, hasAttribution := findAttribution(lines[:startIndex])
	switch {
	case hasAttribution:
		return attributionIndex
	case isReply:
		return startIndex
	default:
		return len(lines)
	}
}

// findAttribution finds last lines that, in any language, hold a time of day and end in a colon.
func findAttribution(lines []string) (index int, isFound bool) {
	if len(lines) == 0 || !attributionEndPattern.MatchString(lines[len(lines)-1]) {
		return 0, false
	}
	for index = len(lines) - 1; index >= max(0, len(lines)-maximumAttributionLineCount) && !isBlankLine(lines[index]); index-- {
		if attributionPattern.MatchString(strings.Join(lines[index:], " ")) {
			return index, true
		}
	}
	return 0, false
}

// skipBackward returns the length of lines without the last ones that match.
func skipBackward(lines []string, matches func(line string) bool) int {
	length := len(lines)
	for length > 0 && matches(lines[length-1]) {
		length--
	}
	return length
}

func isQuotedLine(line string) bool {
	return strings.HasPrefix(line, ">")
}

func isBlankLine(line string) bool {
	return strings.TrimSpace(line) == ""
}
