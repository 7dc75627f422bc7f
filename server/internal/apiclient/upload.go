package apiclient

import (
	"bytes"
	"context"
	"errors"
	"mime/multipart"
	"net/http"
)

// NewUploadRequest returns a POST /attachments request for one file.
func (c Client) NewUploadRequest(ctx context.Context, name string, content []byte) (*http.Request, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", name)
	if err != nil {
		return nil, err
	}
	_, err = part.Write(content)
	if err := errors.Join(err, form.Close()); err != nil {
		return nil, err
	}
	return c.NewRequest(ctx, http.MethodPost, "/attachments", form.FormDataContentType(), &body)
}
