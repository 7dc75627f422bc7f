package attachment

import (
	"context"
	"io"
	"net/url"
	"os"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

// storage is the directory or S3 bucket of STORAGE_URL.
type storage struct {
	*blob.Bucket
	url *url.URL
}

func openStorage(ctx context.Context, storageURL string) (*storage, error) {
	parsedURL, err := url.Parse(storageURL)
	if err != nil {
		return nil, err
	}
	var openers blob.URLMux
	openers.RegisterBucket(s3blob.Scheme, &s3blob.URLOpener{})
	openers.RegisterBucket(fileblob.Scheme, &fileblob.URLOpener{Options: fileblob.Options{
		CreateDir:   true,
		DirFileMode: 0o700,
		// A rename from the system's temporary directory fails when storage is another file system.
		NoTempDir: true,
		Metadata:  fileblob.MetadataDontWrite,
	}})
	bucket, err := openers.OpenBucketURL(ctx, parsedURL)
	return &storage{Bucket: bucket, url: parsedURL}, err
}

// writeContent stores content in constant memory and returns its size. After an error nothing is stored.
func (s *storage) writeContent(ctx context.Context, key, mime string, content io.Reader) (int64, error) {
	var client *s3.Client
	if s.As(&client) {
		return s.putS3Object(ctx, client, key, mime, content)
	}
	ctx, abortWrite := context.WithCancel(ctx)
	defer abortWrite()
	writer, err := s.NewWriter(ctx, key, &blob.WriterOptions{ContentType: mime})
	if err != nil {
		return 0, err
	}
	sizeBytes, err := copyWithinLimit(writer, content)
	if err != nil {
		// Closing after the cancellation discards the partial content.
		abortWrite()
		_ = writer.Close()
		return 0, err
	}
	return sizeBytes, writer.Close()
}

// putS3Object goes through a temporary file, because the S3 driver buffers a stream of unknown length in memory.
func (s *storage) putS3Object(ctx context.Context, client *s3.Client, key, mime string, content io.Reader) (int64, error) {
	temporaryFile, err := os.CreateTemp("", "covedesk-upload-")
	if err != nil {
		return 0, err
	}
	defer os.Remove(temporaryFile.Name())
	defer temporaryFile.Close()
	sizeBytes, err := copyWithinLimit(temporaryFile, content)
	if err != nil {
		return 0, err
	}
	_, err = client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &s.url.Host,
		Key:         new(s.url.Query().Get("prefix") + key),
		ContentType: &mime,
		Body:        io.NewSectionReader(temporaryFile, 0, sizeBytes),
	})
	return sizeBytes, err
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
