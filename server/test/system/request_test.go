package system

import (
	"encoding/json"
	"net/url"
	"regexp"
	"strings"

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

func (r request) send(client *test.Client, route string) test.Response {
	method, path := r.formatTarget(route)
	if r.file != nil {
		return client.Upload(method, path, test.File{ContentType: "application/octet-stream", Content: r.file}, r.form)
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
