package attachment_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestUploadDetectsTypeByContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const officePrefix = "application/vnd.openxmlformats-officedocument."
	for _, testCase := range []struct {
		name         string
		content      []byte
		expectedMIME string
	}{
		{"photo.heic", jpegContent, "image/jpeg"},
		{"photo.heic", []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), "image/heic"},
		{"screenshot", pngContent, "image/png"},
		{"invoice.pdf", pdfContent, "application/pdf"},
		{"letter.docx", buildZIP(t, "[Content_Types].xml", "_rels/.rels", "word/document.xml"), officePrefix + "wordprocessingml.document"},
		{"orders.xlsx", buildZIP(t, "[Content_Types].xml", "xl/workbook.xml"), officePrefix + "spreadsheetml.sheet"},
		{"slides.pptx", buildZIP(t, "[Content_Types].xml", "ppt/presentation.xml"), officePrefix + "presentationml.presentation"},
		{"letter.doc", append([]byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"), make([]byte, 600)...), "application/msword"},
		{"notes.txt", []byte("Größe 42"), "text/plain"},
		{"windows.txt", []byte("\xff\xfeH\x00i\x00"), "text/plain"},
		{"orders.csv", []byte("id,total\n1,49\n2,18\n"), "text/csv"},
		{"server.log", []byte(`{"level":"error"}`), "text/plain"},
		{"page-source.txt", htmlContent, "text/plain"},
	} {
		assert.Equal(t, testCase.expectedMIME, f.uploadFile(testCase.name, testCase.content).Mime, testCase.name)
	}
}

func TestUploadRefusesUnsupportedContentWhateverItsName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for name, content := range map[string][]byte{
		"page.html":   htmlContent,
		"photo.png":   htmlContent,
		"logo.svg":    []byte(`<svg xmlns="http://www.w3.org/2000/svg"></svg>`),
		"letter.docx": buildZIP(t, "readme.txt"),
		"notes.txt":   []byte("MZ\x90\x00\x03\x00\x00\x00"),
	} {
		f.agent.UploadFile(name, content).RequireError(http.StatusUnsupportedMediaType, attachment.CodeUnsupportedType)
	}
}

func TestUploadRefusesEmptyFile(t *testing.T) {
	t.Parallel()
	newFixture(t).agent.UploadFile("empty.txt", nil).RequireError(http.StatusBadRequest, attachment.CodeEmpty)
}

func TestUploadAcceptsFileAtSizeLimit(t *testing.T) {
	t.Parallel()
	uploaded := newFixture(t).uploadFile("manual.pdf", buildPDF(attachment.MaximumSizeBytes))

	assert.EqualValues(t, attachment.MaximumSizeBytes, uploaded.SizeBytes)
}

func TestUploadOverSizeLimitStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.agent.UploadFile("manual.pdf", buildPDF(attachment.MaximumSizeBytes+1))

	response.RequireError(http.StatusRequestEntityTooLarge, attachment.CodeTooLarge)
	assert.Empty(t, f.listStoredFiles())
}

func (f fixture) sendForm(lines ...string) testserver.Response {
	f.t.Helper()
	body := strings.NewReader(strings.Join(lines, "\r\n"))
	request, err := f.agent.NewRequest(f.t.Context(), http.MethodPost, "/attachments", "multipart/form-data; boundary=B", body)
	require.NoError(f.t, err)
	return f.agent.SendRequest(request)
}

func TestUploadPrefersNameFieldToEncodedPartName(t *testing.T) {
	t.Parallel()
	response := newFixture(t).sendForm(
		"--B", `Content-Disposition: form-data; name="name"`, "", "Größe 100%.txt",
		"--B", `Content-Disposition: form-data; name="file"; filename="Gr%C3%B6%C3%9Fe%20100%25.txt"`, "", "Hello",
		"--B--")

	assert.Equal(t, "Größe 100%.txt", testserver.Decode[api.Attachment](response).Name)
}

func TestUploadWithoutFilePartNamesField(t *testing.T) {
	t.Parallel()
	response := newFixture(t).sendForm("--B", `Content-Disposition: form-data; name="name"`, "", "notes.txt", "--B--")

	assert.Equal(t, "file", response.RequireError(http.StatusBadRequest, "validation_failed").Field)
}

func TestTruncatedUploadStoresNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.sendForm("--B", `Content-Disposition: form-data; name="file"; filename="manual.pdf"`, "", string(buildPDF(1<<20)))

	response.RequireError(http.StatusBadRequest, "validation_failed")
	assert.Empty(t, f.listStoredFiles())
}

func TestSaveFileNormalizesName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for name, expectedName := range map[string]string{
		"Größe.pdf":                       "Größe.pdf",
		"Gro\u0308ße.pdf":                 "Größe.pdf",
		"فاتورة.PDF":                      "فاتورة.PDF",
		`C:\Users\Maya\invoice.pdf`:       "invoice.pdf",
		"../invoice.pdf":                  "invoice.pdf",
		"in\u202evoice\r\n2027.pdf":       "invoice 2027.pdf",
		"invoice.exe":                     "invoice.exe.pdf",
		"":                                "file.pdf",
		strings.Repeat("请", 200) + ".pdf": strings.Repeat("请", 80) + ".pdf",
	} {
		saved, err := f.Attachments.SaveFile(t.Context(), attachment.File{WorkspaceID: f.workspace.ID, Name: name, Content: strings.NewReader(string(pdfContent))})

		require.NoError(t, err)
		assert.Equal(t, expectedName, saved.Name)
	}
}
