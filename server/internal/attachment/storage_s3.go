package attachment

import (
	"cmp"
	"context"
	"io"
	"net/url"
	"os"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

const defaultS3Endpoint = "https://s3.amazonaws.com"

type s3Storage struct {
	client    *minio.Client
	bucket    string
	keyPrefix string
}

func openS3Storage(bucket string, parameters url.Values) (storage, error) {
	endpoint, err := url.Parse(cmp.Or(parameters.Get("endpoint"), defaultS3Endpoint))
	if err != nil {
		return nil, err
	}
	options := &minio.Options{Creds: credentials.NewEnvAWS(), Secure: endpoint.Scheme != "http", Region: parameters.Get("region")}
	client, err := minio.New(endpoint.Host, options)
	return s3Storage{client: client, bucket: bucket, keyPrefix: parameters.Get("prefix")}, err
}

// writeContent goes through a temporary file, because the client buffers a stream of unknown length in memory.
func (s s3Storage) writeContent(ctx context.Context, key, mime string, content io.Reader) (int64, error) {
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
	options := minio.PutObjectOptions{ContentType: mime, DisableMultipart: true}
	_, err = s.client.PutObject(ctx, s.bucket, s.keyPrefix+key, io.NewSectionReader(temporaryFile, 0, sizeBytes), sizeBytes, options)
	return sizeBytes, err
}

func (s s3Storage) openContent(ctx context.Context, key string) (io.ReadCloser, error) {
	// Unlike Client.GetObject, this fails now and not at the first read.
	content, _, _, err := minio.Core{Client: s.client}.GetObject(ctx, s.bucket, s.keyPrefix+key, minio.GetObjectOptions{})
	return content, err
}

func (s s3Storage) deleteContent(ctx context.Context, key string) error {
	return s.client.RemoveObject(ctx, s.bucket, s.keyPrefix+key, minio.RemoveObjectOptions{})
}
