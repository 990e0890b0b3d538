// Package schema holds the request and response types that are generated from openapi.yaml.
package schema

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
