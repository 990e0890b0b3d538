package test

import (
	"bytes"
	"mime/multipart"
	"net/textproto"

	"github.com/stretchr/testify/require"
)

// File is the file part of an upload.
type File struct {
	ContentType string
	Content     []byte
}

// Upload sends file and fields as a multipart form.
func (c *Client) Upload(method, path string, file File, fields map[string]string) Response {
	t := c.server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", "upload")},
		"Content-Type":        {file.ContentType},
	})
	require.NoError(t, err)
	_, err = part.Write(file.Content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendRaw(method, path, form.FormDataContentType(), body.Bytes())
}
