package ticket

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"github.com/covedesk/covedesk/server/api"
)

// CJK keyboards type the full-width sign.
const mentionSigns = "@＠"

// mentionName is one way to write a member's name, in folded characters.
type mentionName struct {
	userID     uuid.UUID
	characters []rune
}

// FindMentions returns the members that body names after an @: by full name, by one word of it, or by the
// local part of their email address, in any letter case and with or without accents. The longest name wins.
// A name that fits several members counts only if one of them is in pickedUserIDs.
func FindMentions(body string, members []api.Member, pickedUserIDs []uuid.UUID) []api.Mention {
	names := listMentionNames(members)
	text := foldCharacters(body)
	var mentions []api.Mention
	offset := 0
	for index, character := range text {
		if strings.ContainsRune(mentionSigns, character) && (index == 0 || !isWordCharacter(text[index-1])) {
			userIDs, nameLength := matchLongestName(text[index+1:], names)
			if userID, isChosen := chooseMember(userIDs, pickedUserIDs, mentions); isChosen {
				mentionLength := len(utf16.Encode(text[index : index+1+nameLength]))
				mentions = append(mentions, api.Mention{UserID: userID, Start: offset, End: offset + mentionLength})
			}
		}
		offset += utf16.RuneLen(character)
	}
	return mentions
}

func listMentionNames(members []api.Member) []mentionName {
	var names []mentionName
	for _, member := range members {
		localPart, _, _ := strings.Cut(member.Email, "@")
		for _, name := range append(strings.Fields(member.DisplayName), member.DisplayName, localPart) {
			names = append(names, mentionName{userID: member.UserID, characters: foldCharacters(name)})
		}
	}
	return names
}

// matchLongestName returns the users who share the longest name at the start of text.
func matchLongestName(text []rune, names []mentionName) (userIDs []uuid.UUID, nameLength int) {
	for _, name := range names {
		if len(name.characters) < nameLength || !startsWithName(text, name.characters) {
			continue
		}
		if len(name.characters) > nameLength {
			userIDs, nameLength = nil, len(name.characters)
		}
		userIDs = append(userIDs, name.userID)
	}
	return slices.Compact(userIDs), nameLength
}

// chooseMember resolves a name that several members share: its occurrences map to pickedUserIDs in order.
func chooseMember(userIDs, pickedUserIDs []uuid.UUID, earlierMentions []api.Mention) (chosenID uuid.UUID, isChosen bool) {
	if len(userIDs) == 1 {
		return userIDs[0], true
	}
	for _, pickedID := range pickedUserIDs {
		if !slices.Contains(userIDs, pickedID) {
			continue
		}
		chosenID, isChosen = pickedID, true
		if !slices.ContainsFunc(earlierMentions, func(mention api.Mention) bool { return mention.UserID == pickedID }) {
			break
		}
	}
	return chosenID, isChosen
}

// startsWithName is false if the name is only the start of a longer word, a double name or a domain.
func startsWithName(text, name []rune) bool {
	if len(name) == 0 || len(text) < len(name) || !slices.Equal(text[:len(name)], name) {
		return false
	}
	rest := text[len(name):]
	if len(rest) > 1 && (rest[0] == '.' || rest[0] == '-') {
		rest = rest[1:]
	}
	return len(rest) == 0 || !isWordCharacter(rest[0]) || !isWordCharacter(name[len(name)-1])
}

// isWordCharacter excludes CJK characters, because no space separates a name from them.
func isWordCharacter(character rune) bool {
	return (character == '_' || unicode.In(character, unicode.Letter, unicode.Digit)) && !isCJK(character)
}

func isCJK(character rune) bool {
	return unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul)
}

// foldCharacters removes letter case and accents. Each character keeps its index.
func foldCharacters(text string) []rune {
	characters := []rune(text)
	for index, character := range characters {
		if unicode.IsLetter(character) && !isCJK(character) {
			baseLetter, _ := utf8.DecodeRuneInString(norm.NFD.String(string(character)))
			characters[index] = unicode.ToLower(baseLetter)
		}
	}
	return characters
}
