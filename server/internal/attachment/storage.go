package attachment

import (
	"context"
	"fmt"
	"io"
	"net/url"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

// storage is the directory or S3 bucket of STORAGE_URL.
type storage interface {
	// writeContent stores content in constant memory and returns its size. After an error nothing is stored.
	writeContent(ctx context.Context, key, mime string, content io.Reader) (int64, error)
	openContent(ctx context.Context, key string) (io.ReadCloser, error)
	// deleteContent succeeds for an unknown key.
	deleteContent(ctx context.Context, key string) error
}

func openStorage(storageURL string) (storage, error) {
	parsedURL, err := url.Parse(storageURL)
	if err != nil {
		return nil, err
	}
	switch parsedURL.Scheme {
	case "file":
		return openDirectoryStorage(parsedURL.Host + parsedURL.Path)
	case "s3":
		return openS3Storage(parsedURL.Host, parsedURL.Query())
	default:
		return nil, fmt.Errorf("unknown scheme %q", parsedURL.Scheme)
	}
}

func copyWithinLimit(destination io.Writer, content io.Reader) (int64, error) {
	sizeBytes, err := io.Copy(destination, io.LimitReader(content, MaximumSizeBytes+1))
	if sizeBytes > MaximumSizeBytes {
		return 0, apperror.New(apperror.KindTooLarge, CodeTooLarge, "file must be at most %d bytes", MaximumSizeBytes)
	}
	return sizeBytes, err
}

// buildStorageKey spreads the files over 256 directories.
func buildStorageKey(id uuid.UUID) string {
	return id.String()[:2] + "/" + id.String()
}
