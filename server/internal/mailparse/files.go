package mailparse

import (
	"bytes"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
	"github.com/jhillyerd/enmime/v2/mediatype"
)

// File is an attachment or an embedded image. Name can be empty.
type File struct {
	Name        string
	ContentType string
	Content     []byte
}

// binaryParser reports every text type as binary, so that enmime converts no charset.
var binaryParser = enmime.NewParser(slices.Concat(parserOptions, []enmime.Option{enmime.SetCustomParseMediaType(parseTextAsBinary)})...)

func parseTextAsBinary(header string) (mediaType string, parameters map[string]string, invalidParameters []string, err error) {
	mediaType, parameters, invalidParameters, err = mediatype.Parse(header)
	return strings.Replace(mediaType, "text/", "application/", 1), parameters, invalidParameters, err
}

// restoreTextFiles gives text files their original bytes, because enmime converts every text part to UTF-8.
func restoreTextFiles(root *enmime.Part, content []byte) error {
	textFiles := root.DepthMatchAll(func(part *enmime.Part) bool { return isFile(part) && part.TextContent() })
	if len(textFiles) == 0 {
		return nil
	}
	binaryRoot, err := binaryParser.ReadParts(bytes.NewReader(content))
	if err != nil {
		return err
	}
	for _, file := range textFiles {
		file.Content = binaryRoot.DepthMatchFirst(func(part *enmime.Part) bool { return part.PartID == file.PartID }).Content
	}
	return nil
}

// listFiles puts embedded images last, so that a signature's logos do not use up the file limit.
func listFiles(root *enmime.Part) []File {
	var attached, embedded []File
	for _, part := range root.DepthMatchAll(isFile) {
		file := File{Name: part.FileName, ContentType: part.ContentType, Content: part.Content}
		if part.ContentID != "" && part.Disposition != "attachment" {
			embedded = append(embedded, file)
		} else {
			attached = append(attached, file)
		}
	}
	return append(attached, embedded...)
}

func isFile(part *enmime.Part) bool {
	switch {
	case strings.HasPrefix(part.ContentType, "multipart/"), strings.HasSuffix(part.ContentType, "-signature"):
		return false
	case part.FileName != "", part.Disposition == "attachment":
		return true
	default:
		return part.ContentType != "" && !strings.HasPrefix(part.ContentType, "text/")
	}
}
