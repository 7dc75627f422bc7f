package attachment

import (
	"cmp"
	"path"
	"strings"
	"unicode"

	"github.com/covedesk/covedesk/server/internal/textinput"
)

const (
	defaultBaseName = "file"
	// File systems allow 255 bytes, including the extension.
	maximumBaseNameBytes = 240
)

// normalizeFileName drops directories, control characters and the direction overrides that disguise an extension.
func normalizeFileName(name string) string {
	lastSegment := name[strings.LastIndexAny(name, `/\`)+1:]
	visible := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return character
	}, textinput.NormalizeLine(lastSegment))
	return strings.TrimRight(visible, ". ")
}

// buildFileName returns a name whose extension agrees with the content, because systems open a file by its extension.
func buildFileName(name string, contentType fileType) string {
	baseName, extension := name, contentType.extensions[0]
	if contentType.matchesName(name) {
		extension = path.Ext(name)
		baseName = strings.TrimSuffix(name, extension)
	}
	baseName = strings.ToValidUTF8(baseName[:min(len(baseName), maximumBaseNameBytes)], "")
	return cmp.Or(baseName, defaultBaseName) + extension
}
