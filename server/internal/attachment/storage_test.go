package attachment_test

import (
	"bytes"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/attachment"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/platform"
	"github.com/covedesk/covedesk/server/internal/tests3"
)

func TestMissingStorageDirectoryIsCreated(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(settings *config.Config) {
		settings.StorageURL = "file://" + filepath.Join(t.TempDir(), "data", "files")
	})

	f.uploadFile("invoice.pdf", pdfContent)

	assert.Len(t, f.listStoredFiles(), 1)
}

func TestUnknownStorageSchemeNamesSetting(t *testing.T) {
	t.Parallel()
	_, err := attachment.NewService(&platform.Dependencies{Config: config.Config{StorageURL: "disk:attachments"}})

	assert.ErrorContains(t, err, "STORAGE_URL")
}

// The AWS SDK reads its settings from the environment, so these tests cannot be parallel.
func newS3Fixture(t *testing.T) (fixture, *tests3.Server) {
	t.Helper()
	storage, err := tests3.Start()
	require.NoError(t, err)
	t.Cleanup(storage.Close)
	for name, value := range storage.Variables {
		t.Setenv(name, value)
	}
	return newFixture(t, func(settings *config.Config) { settings.StorageURL = storage.Variables["STORAGE_URL"] }), storage
}

func TestS3StorageServesUploadedBytes(t *testing.T) {
	f, _ := newS3Fixture(t)
	for _, content := range [][]byte{pdfContent, buildPDF(attachment.MaximumSizeBytes)} {
		response := f.downloadFile(f.uploadFile("manual.pdf", content).URL).RequireStatus(http.StatusOK)

		assert.True(t, bytes.Equal(content, response.Body), "content of %d bytes differs", len(content))
	}
}

func TestPruneDeletesFromS3Storage(t *testing.T) {
	f, storage := newS3Fixture(t)
	f.uploadFile("unused.pdf", pdfContent)
	f.FakeClock.Advance(attachment.UnclaimedLifetime + time.Second)
	f.uploadFile("recent.pdf", pdfContent)

	require.NoError(t, f.Attachments.DeleteUnclaimedAttachments(t.Context()))

	objectCount, err := storage.CountObjects()
	require.NoError(t, err)
	assert.Equal(t, 1, objectCount)
}
