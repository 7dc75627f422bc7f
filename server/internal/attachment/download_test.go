package attachment_test

import (
	"mime"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestSignedURLServesUploadedBytes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.downloadFile(f.uploadFile("invoice.pdf", pdfContent).URL).RequireStatus(http.StatusOK)

	assert.Equal(t, pdfContent, response.Body)
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
}

func TestDownloadKeepsNonASCIIName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.downloadFile(f.uploadFile("Größe 请求书.pdf", pdfContent).URL)

	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, "Größe 请求书.pdf", parameters["filename"])
}

func TestDownloadCannotRunAsPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	header := f.downloadFile(f.uploadFile("page-source.txt", htmlContent).URL).Header

	assert.Equal(t, "text/plain", header.Get("Content-Type"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "attachment; filename=page-source.txt", header.Get("Content-Disposition"))
	assert.Equal(t, "default-src 'none'; sandbox", header.Get("Content-Security-Policy"))
}

func TestSignedURLOpensOnlyItsOwnFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	invoice, contract := f.uploadFile("invoice.pdf", pdfContent), f.uploadFile("contract.pdf", pdfContent)

	response := f.downloadFile(strings.Replace(invoice.URL, invoice.ID.String(), contract.ID.String(), 1))

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestSignedURLExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadFile("invoice.pdf", pdfContent)

	f.FakeClock.Advance(attachment.DownloadURLLifetime + time.Second)

	f.downloadFile(uploaded.URL).RequireError(http.StatusForbidden, "download_expired")
}

func TestMemberGetsNewURLAfterExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadFile("invoice.pdf", pdfContent)
	f.FakeClock.Advance(attachment.DownloadURLLifetime + time.Second)

	renewed := testserver.Decode[api.Attachment](f.workspace.AddAgent("Hana Sato").Get("/attachments/" + uploaded.ID.String()))

	f.downloadFile(renewed.URL).RequireStatus(http.StatusOK)
}

func TestOtherWorkspaceGetsNoURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadFile("invoice.pdf", pdfContent)

	response := f.CreateWorkspace("Harborline").AddAgent("Hana Sato").Get("/attachments/" + uploaded.ID.String())

	response.RequireError(http.StatusNotFound, "not_found")
}

func (f fixture) followEmailLink(offsetFromExpiry time.Duration) testserver.Response {
	f.t.Helper()
	url, expiresAt, err := f.Attachments.CreateEmailLink(f.uploadFile("invoice.pdf", pdfContent).ID)
	require.NoError(f.t, err)
	f.SetTime(expiresAt.Add(offsetFromExpiry))
	return f.downloadFile(url)
}

func TestEmailLinkServesFileUntilItsExpiry(t *testing.T) {
	t.Parallel()
	response := newFixture(t).followEmailLink(-time.Second).RequireStatus(http.StatusOK)

	assert.Equal(t, pdfContent, response.Body)
}

func TestExpiredEmailLinkShowsPage(t *testing.T) {
	t.Parallel()
	response := newFixture(t).followEmailLink(time.Second).RequireStatus(http.StatusNotFound)

	assert.Contains(t, string(response.Body), "for a new link")
}
