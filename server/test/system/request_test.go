package system

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/test"
)

// request holds the inputs of a route. A route is a method and a path as in openapi.yaml, such as "GET /sales/{id}".
type request struct {
	pathValue string
	query     map[string]string
	// body is sent as JSON.
	body any
	// file and form are sent as multipart/form-data when file is not nil.
	file []byte
	form map[string]string
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func (r request) send(t testing.TB, client *test.Client, route string) test.Response {
	method, path := r.formatTarget(route)
	if r.file != nil {
		contentType, content := encodeMultipart(t, r.file, r.form)
		return client.SendRaw(method, path, contentType, content)
	}
	if content, isRaw := r.body.(json.RawMessage); isRaw {
		return client.SendRaw(method, path, "application/json", content)
	}
	return client.Send(method, path, r.body)
}

func (r request) formatTarget(route string) (method, path string) {
	method, path, _ = strings.Cut(route, " ")
	path = pathParameterPattern.ReplaceAllLiteralString(path, url.PathEscape(r.pathValue))
	query := url.Values{}
	for name, value := range r.query {
		query.Set(name, value)
	}
	return method, strings.TrimSuffix(path+"?"+query.Encode(), "?")
}

func encodeMultipart(t testing.TB, file []byte, form map[string]string) (contentType string, content []byte) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range form {
		require.NoError(t, writer.WriteField(name, value))
	}
	part, err := writer.CreateFormFile("file", "upload")
	require.NoError(t, err)
	_, err = part.Write(file)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}
