package httpapi

import (
	"cmp"
	"context"
	"errors"
	"io"
	"mime"
	"mime/multipart"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment"
)

const maximumNameFieldBytes = 4000

var errIncompleteFilePart = apperror.NewInvalid("file", "must be a complete part of a multipart/form-data body")

func (h *handlers) UploadAttachment(ctx context.Context, request UploadAttachmentRequestObject) (UploadAttachmentResponseObject, error) {
	name, content, err := findFilePart(request.Body)
	if err != nil {
		return nil, errIncompleteFilePart
	}
	actor := getActor(ctx)
	saved, err := h.Attachments.SaveFile(ctx, attachment.File{WorkspaceID: actor.WorkspaceID, UploaderID: &actor.UserID, Name: name, Content: content})
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, errIncompleteFilePart
	}
	return UploadAttachment201JSONResponse(saved), err
}

func (h *handlers) GetAttachment(ctx context.Context, request GetAttachmentRequestObject) (GetAttachmentResponseObject, error) {
	found, err := h.Attachments.GetAttachment(ctx, getActor(ctx).WorkspaceID, request.ID)
	return GetAttachment200JSONResponse(found), err
}

func (h *handlers) DownloadAttachment(ctx context.Context, request DownloadAttachmentRequestObject) (DownloadAttachmentResponseObject, error) {
	download, err := h.Attachments.OpenDownload(ctx, request.ID, request.Params.Token)
	return DownloadAttachment200AsteriskResponse{buildDownloadResponse(download)}, err
}

func (h *handlers) DownloadThumbnail(ctx context.Context, request DownloadThumbnailRequestObject) (DownloadThumbnailResponseObject, error) {
	download, err := h.Attachments.OpenThumbnail(ctx, request.ID, request.Params.Token)
	return DownloadThumbnail200AsteriskResponse{buildDownloadResponse(download)}, err
}

func buildDownloadResponse(download attachment.Download) DownloadAsteriskResponse {
	return DownloadAsteriskResponse{
		Body:          download.Content,
		ContentType:   download.Mime,
		ContentLength: download.SizeBytes,
		Headers: DownloadResponseHeaders{
			ContentDisposition:    mime.FormatMediaType("attachment", map[string]string{"filename": download.Name}),
			ContentSecurityPolicy: "default-src 'none'; sandbox",
		},
	}
}

// findFilePart reads the form up to the start of its file, so that the content can be streamed.
func findFilePart(form *multipart.Reader) (name string, content io.Reader, err error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return "", nil, err
		}
		switch part.FormName() {
		case "file":
			return cmp.Or(name, part.FileName()), part, nil
		case "name":
			value, err := io.ReadAll(io.LimitReader(part, maximumNameFieldBytes))
			if err != nil {
				return "", nil, err
			}
			name = string(value)
		}
	}
}
