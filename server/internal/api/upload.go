package api

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"

	"tillory/server/internal/apperror"
)

// maxFormMemory is the size above which ReadForm stores a file on disk.
const maxFormMemory = 1 << 20

// readUpload returns the content of the part named file, and the other form values.
func readUpload(body *multipart.Reader) (content []byte, values url.Values, err error) {
	form, err := body.ReadForm(maxFormMemory)
	if err != nil {
		return nil, nil, apperror.New(http.StatusBadRequest, "invalid_request", "malformed multipart body: %s", err)
	}
	defer func() { err = errors.Join(err, form.RemoveAll()) }()

	headers := form.File["file"]
	if len(headers) != 1 {
		return nil, nil, apperror.New(http.StatusBadRequest, "invalid_request", "expected one part named file, with a filename")
	}
	file, err := headers[0].Open()
	if err != nil {
		return nil, nil, err
	}
	content = make([]byte, headers[0].Size)
	_, err = io.ReadFull(file, content)
	return content, form.Value, errors.Join(err, file.Close())
}
