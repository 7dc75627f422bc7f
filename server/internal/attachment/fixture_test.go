package attachment_test

import (
	"archive/zip"
	"bytes"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

var (
	pdfContent  = []byte("%PDF-1.7\n%%EOF\n")
	pngContent  = []byte("\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR")
	jpegContent = []byte("\xff\xd8\xff\xe0\x00\x10JFIF\x00")
	htmlContent = []byte("<!DOCTYPE html><html><body>Receipt</body></html>")
)

type fixture struct {
	*testserver.Server
	workspace testserver.Workspace
	agent     *testserver.Client
	t         *testing.T
}

func newFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	server := testserver.Start(t, options...)
	workspace := server.CreateWorkspace("Northwind")
	return fixture{Server: server, workspace: workspace, agent: workspace.AddAgent("Sam Rivera"), t: t}
}

func (f fixture) uploadFile(name string, content []byte) api.Attachment {
	f.t.Helper()
	return testserver.Decode[api.Attachment](f.agent.UploadFile(name, content))
}

// downloadFile sends no credentials, like an image loader or a customer's browser.
func (f fixture) downloadFile(url string) testserver.Response {
	f.t.Helper()
	return f.NewClient("", uuid.Nil).Get(strings.TrimPrefix(url, f.URL))
}

func (f fixture) claimFiles(sender *testserver.Client, ids ...uuid.UUID) ([]api.Attachment, error) {
	return f.Attachments.ClaimAttachments(f.t.Context(), sender.WorkspaceID, &sender.User.ID, ids)
}

func (f fixture) listStoredFiles() []string {
	f.t.Helper()
	paths, err := filepath.Glob(filepath.Join(strings.TrimPrefix(f.Config.StorageURL, "file://"), "*", "*"))
	require.NoError(f.t, err)
	return paths
}

func buildPDF(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	copy(content, pdfContent)
	return content
}

func buildZIP(t *testing.T, entryNames ...string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for _, name := range entryNames {
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Store})
		require.NoError(t, err)
		_, err = entry.Write(bytes.Repeat([]byte("<x/>"), 2000))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}
