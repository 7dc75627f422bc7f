package attachment

import (
	"path"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

// The entry that identifies an Office document can be far into its ZIP container.
const detectionBytes = 256 << 10

const (
	plainTextMIME = "text/plain"
	oleMIME       = "application/x-ole-storage"
)

func init() {
	mimetype.SetLimit(detectionBytes)
}

type fileType struct {
	mime string
	// The first extension is appended to a name that has none of them.
	extensions []string
	// Content that is detected only as this container format has the type if its name has one of the extensions.
	container string
}

var plainText = fileType{mime: plainTextMIME, extensions: []string{".txt", ".log", ".md", ".csv", ".tsv", ".json", ".xml", ".yaml", ".yml", ".ics", ".vcf"}}

var acceptedTypes = []fileType{
	{mime: "image/jpeg", extensions: []string{".jpg", ".jpeg"}},
	{mime: "image/png", extensions: []string{".png"}},
	{mime: "image/gif", extensions: []string{".gif"}},
	{mime: "image/webp", extensions: []string{".webp"}},
	{mime: "image/heic", extensions: []string{".heic", ".heif"}},
	{mime: "image/heif", extensions: []string{".heif", ".heic"}},
	{mime: "image/avif", extensions: []string{".avif"}},
	{mime: "image/bmp", extensions: []string{".bmp"}},
	{mime: "image/tiff", extensions: []string{".tiff", ".tif"}},
	{mime: "application/pdf", extensions: []string{".pdf"}},
	{mime: "application/vnd.openxmlformats-officedocument.wordprocessingml.document", extensions: []string{".docx"}},
	{mime: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", extensions: []string{".xlsx"}},
	{mime: "application/vnd.openxmlformats-officedocument.presentationml.presentation", extensions: []string{".pptx"}},
	{mime: "application/msword", extensions: []string{".doc"}, container: oleMIME},
	{mime: "application/vnd.ms-excel", extensions: []string{".xls"}, container: oleMIME},
	{mime: "application/vnd.ms-powerpoint", extensions: []string{".ppt"}, container: oleMIME},
	{mime: "application/vnd.oasis.opendocument.text", extensions: []string{".odt"}},
	{mime: "application/vnd.oasis.opendocument.spreadsheet", extensions: []string{".ods"}},
	{mime: "application/vnd.oasis.opendocument.presentation", extensions: []string{".odp"}},
	{mime: "text/rtf", extensions: []string{".rtf"}},
	{mime: "text/csv", extensions: []string{".csv", ".txt", ".log"}},
	plainText,
}

func (t fileType) matchesName(name string) bool {
	return slices.Contains(t.extensions, strings.ToLower(path.Ext(name)))
}

// detectFileType identifies content by its first bytes. Markup and source code are accepted only
// under a plain text name, and then as plain text, so nothing opens them as a page or a program.
func detectFileType(header []byte, name string) (fileType, error) {
	if len(header) == 0 {
		return fileType{}, apperror.NewInvalid("file", "must not be empty").WithCode(CodeEmpty)
	}
	detected := mimetype.Detect(header)
	for _, accepted := range acceptedTypes {
		isVariant := isSubtype(detected, accepted.mime) || detected.String() == accepted.container
		if detected.Is(accepted.mime) || (isVariant && accepted.matchesName(name)) {
			return accepted, nil
		}
	}
	return fileType{}, apperror.New(apperror.KindUnsupportedType, CodeUnsupportedType,
		"file must be an image, a PDF, an Office document or plain text, got %s", detected)
}

func isSubtype(detected *mimetype.MIME, parentMIME string) bool {
	parent := detected.Parent()
	return parent != nil && (parent.Is(parentMIME) || isSubtype(parent, parentMIME))
}
