// Package tests3 runs an in-memory S3-compatible server on loopback, for tests and the benchmark.
package tests3

import (
	"crypto/rand"
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

const bucketName = "attachments"

// Server is a running S3 server with one bucket.
type Server struct {
	*httptest.Server
	// Variables point a Covedesk server at the bucket.
	Variables map[string]string
	backend   *s3mem.Backend
}

// Start runs a server until Close is called.
func Start() (*Server, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		return nil, err
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	return &Server{Server: server, backend: backend, Variables: map[string]string{
		"STORAGE_URL":           fmt.Sprintf("s3://%s?prefix=covedesk/&endpoint=%s&region=us-east-1", bucketName, server.URL),
		"AWS_ACCESS_KEY_ID":     rand.Text(),
		"AWS_SECRET_ACCESS_KEY": rand.Text(),
	}}, nil
}

// CountObjects returns the number of objects in the bucket.
func (s *Server) CountObjects() (int, error) {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, err
	}
	return len(objects.Contents), nil
}
