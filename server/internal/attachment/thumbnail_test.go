package attachment_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/attachment"
)

var thumbnailSize = image.Pt(640, 480)

func buildJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

func (f fixture) uploadPhoto() api.Attachment {
	f.t.Helper()
	return f.uploadFile("parcel.jpg", buildJPEG(f.t, 1600, 1200))
}

func (f fixture) getThumbnailSize(uploaded api.Attachment) image.Point {
	f.t.Helper()
	header, err := jpeg.DecodeConfig(bytes.NewReader(f.downloadFile(uploaded.ThumbnailURL).RequireStatus(http.StatusOK).Body))
	require.NoError(f.t, err)
	return image.Pt(header.Width, header.Height)
}

func TestThumbnailURLServesScaledImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, thumbnailSize, f.getThumbnailSize(f.uploadPhoto()))
}

func TestS3StorageServesThumbnail(t *testing.T) {
	f, _ := newS3Fixture(t)

	assert.Equal(t, thumbnailSize, f.getThumbnailSize(f.uploadPhoto()))
}

func TestUploadCreatesNoThumbnail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.uploadPhoto()

	assert.Len(t, f.listStoredFiles(), 1)
}

func TestSecondThumbnailRequestDoesNotReadTheImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadPhoto()
	imagePath := f.listStoredFiles()[0]
	f.getThumbnailSize(uploaded)

	require.NoError(t, os.Remove(imagePath))

	assert.Equal(t, thumbnailSize, f.getThumbnailSize(uploaded))
}

func TestThumbnailIsCreatedAfterAStorageFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadPhoto()
	imagePath := f.listStoredFiles()[0]
	require.NoError(t, os.Rename(imagePath, imagePath+".moved"))
	f.downloadFile(uploaded.ThumbnailURL).RequireStatus(http.StatusInternalServerError)

	require.NoError(t, os.Rename(imagePath+".moved", imagePath))

	assert.Equal(t, thumbnailSize, f.getThumbnailSize(uploaded))
}

func TestImageThatCannotBeReducedIsItsOwnThumbnail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for name, content := range map[string][]byte{"truncated.png": pngContent, "icon.jpg": buildJPEG(t, 16, 16)} {
		response := f.downloadFile(f.uploadFile(name, content).ThumbnailURL).RequireStatus(http.StatusOK)

		assert.Equal(t, content, response.Body, name)
	}
}

func TestDocumentHasNoThumbnail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	uploaded := f.uploadFile("invoice.pdf", pdfContent)

	assert.Empty(t, uploaded.ThumbnailURL)
	f.downloadFile(strings.Replace(uploaded.URL, "/content?", "/thumbnail?", 1)).RequireError(http.StatusNotFound, "not_found")
}

func TestThumbnailURLOpensOnlyItsOwnImage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.uploadPhoto(), f.uploadPhoto()

	response := f.downloadFile(strings.Replace(first.ThumbnailURL, first.ID.String(), second.ID.String(), 1))

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestThumbnailURLExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadPhoto()

	f.FakeClock.Advance(attachment.DownloadURLLifetime + time.Second)

	f.downloadFile(uploaded.ThumbnailURL).RequireError(http.StatusForbidden, "download_expired")
}

func TestThumbnailIsDeletedWithItsAttachment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getThumbnailSize(f.uploadPhoto())
	f.FakeClock.Advance(attachment.UnclaimedLifetime + time.Second)

	require.NoError(t, f.Attachments.DeleteUnclaimedAttachments(t.Context()))

	assert.Empty(t, f.listStoredFiles())
}
