package attachment

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
)

const storageDirectoryMode = 0o700

type directoryStorage struct {
	rootPath string
}

func openDirectoryStorage(rootPath string) (storage, error) {
	return directoryStorage{rootPath: rootPath}, os.MkdirAll(rootPath, storageDirectoryMode)
}

// writeContent renames a complete temporary file, so that a reader never sees partial content.
func (s directoryStorage) writeContent(_ context.Context, key, _ string, content io.Reader) (int64, error) {
	path := filepath.Join(s.rootPath, key)
	if err := os.MkdirAll(filepath.Dir(path), storageDirectoryMode); err != nil {
		return 0, err
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), "*.tmp")
	if err != nil {
		return 0, err
	}
	defer os.Remove(temporaryFile.Name())
	sizeBytes, err := copyWithinLimit(temporaryFile, content)
	if err := errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return 0, err
	}
	return sizeBytes, os.Rename(temporaryFile.Name(), path)
}

func (s directoryStorage) openContent(_ context.Context, key string) (io.ReadCloser, error) {
	return os.Open(filepath.Join(s.rootPath, key))
}

func (s directoryStorage) deleteContent(_ context.Context, key string) error {
	return os.RemoveAll(filepath.Join(s.rootPath, key))
}
