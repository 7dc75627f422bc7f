// Package attachment stores and serves files.
package attachment

import (
	"fmt"

	"golang.org/x/sync/semaphore"

	"github.com/covedesk/covedesk/server/internal/attachment/store"
	"github.com/covedesk/covedesk/server/internal/platform"
)

// The limits of one message and of one file.
const (
	MaximumCount     = 10
	MaximumSizeBytes = 20 << 20
)

// The error codes of a refused file.
const (
	CodeTooLarge        = "attachment_too_large"
	CodeUnsupportedType = "attachment_type_unsupported"
	CodeEmpty           = "attachment_empty"
	CodeTooMany         = "too_many_attachments"
	CodeUnavailable     = "attachment_unavailable"
)

// Service implements the package's operations.
type Service struct {
	*platform.Dependencies
	queries            *store.Queries
	storage            storage
	thumbnailSemaphore *semaphore.Weighted
}

// NewService opens STORAGE_URL and returns a Service.
func NewService(dependencies *platform.Dependencies) (*Service, error) {
	opened, err := openStorage(dependencies.Config.StorageURL)
	if err != nil {
		return nil, fmt.Errorf("STORAGE_URL must name a writable file:// directory or an s3:// bucket: %w", err)
	}
	return &Service{
		Dependencies:       dependencies,
		queries:            store.New(dependencies.DB),
		storage:            opened,
		thumbnailSemaphore: semaphore.NewWeighted(thumbnailConcurrency),
	}, nil
}
