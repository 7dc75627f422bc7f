package mailparse

import (
	"bytes"
	"mime"
	"strings"

	"github.com/inbucket/html2text"
	"github.com/jhillyerd/enmime/v2"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"github.com/covedesk/covedesk/server/internal/textinput"
)

// html2text joins table rows into one line, and draws headings and bold text with asterisks.
var replacementByTag = map[atom.Atom]atom.Atom{
	atom.Tr: atom.Div, atom.H1: atom.P, atom.H2: atom.P, atom.H3: atom.P, atom.H4: atom.P, atom.H5: atom.P, atom.H6: atom.P,
	atom.Ol: atom.Ul, atom.Hr: atom.P, atom.B: atom.Span, atom.Strong: atom.Span,
}

// extractText returns the text of part and its descendants. enmime's Envelope.Text reads only the
// first HTML part, and Apple Mail starts a new one after each file.
func extractText(part *enmime.Part) (string, error) {
	switch {
	case isFile(part):
		return "", nil
	case part.FirstChild != nil:
		return extractChildText(part)
	case part.ContentType == "text/html":
		return convertHTML(part.Content)
	case part.ContentType == "text/calendar":
		return "", nil
	default:
		return joinFlowedLines(textinput.NormalizeText(string(part.Content)), part.Header.Get("Content-Type")), nil
	}
}

func extractChildText(parent *enmime.Part) (string, error) {
	var texts []string
	for child := parent.FirstChild; child != nil; child = child.NextSibling {
		text, err := extractText(child)
		if err != nil {
			return "", err
		}
		if text == "" {
			continue
		}
		if parent.ContentType == "multipart/alternative" {
			return text, nil
		}
		texts = append(texts, text)
	}
	return strings.Join(texts, "\n\n"), nil
}

func convertHTML(content []byte) (string, error) {
	document, err := html.Parse(bytes.NewReader(content))
	if err != nil {
		return "", err
	}
	simplifyElements(document, false)
	text, err := html2text.FromHTMLNode(document)
	return textinput.NormalizeText(strings.ReplaceAll(text, "\u00a0", " ")), err
}

// simplifyElements also reduces nested quotations to one level, because each level lengthens every line in it.
func simplifyElements(node *html.Node, isQuoted bool) {
	if replacement, ok := replacementByTag[node.DataAtom]; ok {
		node.DataAtom = replacement
	}
	if isQuoted && node.DataAtom == atom.Blockquote {
		node.DataAtom = atom.Div
	}
	for child := range node.ChildNodes() {
		simplifyElements(child, isQuoted || node.DataAtom == atom.Blockquote)
	}
}

// joinFlowedLines removes the soft line breaks of format=flowed text (RFC 3676), except in quotations.
func joinFlowedLines(text, contentType string) string {
	_, parameters, _ := mime.ParseMediaType(strings.ToLower(contentType))
	if parameters["format"] != "flowed" {
		return text
	}
	softBreak := "\n"
	if parameters["delsp"] == "yes" {
		softBreak = " \n"
	}
	var joined strings.Builder
	for line := range strings.Lines(text) {
		if strings.HasSuffix(line, " \n") && line != "-- \n" && !isQuotedLine(line) {
			line = strings.TrimSuffix(line, softBreak)
		}
		joined.WriteString(strings.TrimPrefix(line, " "))
	}
	return joined.String()
}
