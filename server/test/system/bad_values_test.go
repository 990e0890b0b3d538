package system

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

var (
	badTexts = []string{"", " ", "a\x00b", `%_\'"`, "\u202e😀", "-1", strings.Repeat("9", 19), strings.Repeat("é", 5000)}
	badIDs   = []string{"", "a\x00b", "not-a-uuid", uuid.Nil.String(), uuid.Max.String()}
	badDates = []string{"", "0000-01-01", "0001-01-01", "9999-12-31", "2026-02-30", "2026-13-01", "2026-03-11T00:00:00Z"}
	badTimes = []string{
		"", "2026-03-11", "2026-02-30T12:00:00Z", "2026-03-11T24:61:00Z", "2026-03-11T12:00:00+24:00",
		"0000-01-01T00:00:00Z", "0000-01-01T00:00:00+01:00", "0001-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59",
		"9999-12-31T23:59:59-23:59",
	}
	badNumbers = []json.Number{
		"0", "-1", "0.5", "0.0001", "1e-999999999", "1e400", "2147483648", "9223372036854775807", "9223372036854775808", "-9223372036854775808",
	}
	wrongTypes = []any{nil, true, 1, "text", []any{}, []any{nil}, map[string]any{}}
	badBodies  = []string{"", " ", "null", "{}", "[]", "0", `""`, "{", "{}{}", "\x00", "\xff\xfe", strings.Repeat("[", 20_000)}
	badFiles   = []string{
		"", "\x00", "\xff\xd8\xff", "PK\x03\x04", "Name,Price\n\"", "Name,Price\na\x00b,1\n", "Name,Price,Stock\nRice,1e400,1e400\n",
		"Name,Price,Stock\nRice,99999999999999999999,-99999999999999999999\n",
	}
	badImportOptions = []string{
		"null", "[]", `{"columns":[null]}`, `{"columns":[{"index":-1,"field":"name"}]}`, `{"columns":[{"index":99,"field":"name"}]}`,
		`{"columns":[{"index":0,"field":"other"}]}`, `{"storeGroup":"\u0000"}`, `{"barcodeOwners":[{"barcode":"1","row":-1}]}`,
	}
	badCursorContents = []string{"null", "{}", "[]", "-1", "1e400", `"\u0000"`, "9223372036854775807", "\x00"}
)

// listBadTexts returns bad values for a parameter, a form field or a string property.
func listBadTexts(name string, schema *openapi3.Schema) []string {
	switch {
	case schema.Format == "uuid":
		return badIDs
	case schema.Format == "date":
		return badDates
	case schema.Format == "date-time":
		return badTimes
	case name == "options":
		return slices.Concat(badTexts, badImportOptions)
	case name == "cursor":
		cursors := slices.Clone(badTexts)
		for _, content := range badCursorContents {
			cursors = append(cursors, base64.RawURLEncoding.EncodeToString([]byte(content)))
		}
		return cursors
	}
	// Another member of an enum is bad when the rest of the request was built for the original one.
	texts := slices.Clone(badTexts)
	for _, member := range schema.Enum {
		texts = append(texts, fmt.Sprint(member))
	}
	return texts
}

// A bodyMutation returns a copy of a decoded JSON value with one part replaced.
type bodyMutation struct {
	description string
	apply       func(value any) any
}

func replaceWith(path string, replacement any) bodyMutation {
	return bodyMutation{fmt.Sprintf("%s = %.40q", path, fmt.Sprint(replacement)), func(any) any { return replacement }}
}

// listBodyMutations covers every property that schema declares, the optional ones that validValue omits included.
func listBodyMutations(path string, schema *openapi3.Schema, validValue any) []bodyMutation {
	schema = resolveAllOf(schema)
	var mutations []bodyMutation
	for _, replacement := range wrongTypes {
		mutations = append(mutations, replaceWith(path, replacement))
	}
	switch {
	case schema.Type.Is("string"):
		for _, text := range listBadTexts(path, schema) {
			mutations = append(mutations, replaceWith(path, text))
		}
	case schema.Type.Is("number"), schema.Type.Is("integer"):
		for _, number := range badNumbers {
			mutations = append(mutations, replaceWith(path, number))
		}
		if schema.Max != nil {
			mutations = append(mutations, replaceWith(path, *schema.Max))
		}
	case schema.Type.Is("array"):
		items, _ := validValue.([]any)
		mutations = append(mutations, listArrayMutations(path, schema, items)...)
	case schema.Type.Is("object"):
		properties, _ := validValue.(map[string]any)
		mutations = append(mutations, listObjectMutations(path, schema, properties)...)
	}
	return mutations
}

func listArrayMutations(path string, schema *openapi3.Schema, validItems []any) []bodyMutation {
	mutations := []bodyMutation{{path + " repeated", func(value any) any {
		items, _ := value.([]any)
		return slices.Concat(items, items)
	}}}
	for index, validItem := range validItems {
		for _, mutation := range listBodyMutations(fmt.Sprintf("%s[%d]", path, index), schema.Items.Value, validItem) {
			mutations = append(mutations, bodyMutation{mutation.description, func(value any) any {
				items := slices.Clone(value.([]any))
				items[index] = mutation.apply(items[index])
				return items
			}})
		}
	}
	return mutations
}

func listObjectMutations(path string, schema *openapi3.Schema, validProperties map[string]any) []bodyMutation {
	var mutations []bodyMutation
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		mutations = append(mutations, bodyMutation{path + "." + name + " absent", func(value any) any {
			properties := maps.Clone(value.(map[string]any))
			delete(properties, name)
			return properties
		}})
		for _, mutation := range listBodyMutations(path+"."+name, schema.Properties[name].Value, validProperties[name]) {
			mutations = append(mutations, bodyMutation{mutation.description, func(value any) any {
				properties := maps.Clone(value.(map[string]any))
				properties[name] = mutation.apply(properties[name])
				return properties
			}})
		}
	}
	return mutations
}

// maximizeNumbers sets every number in value to the maximum of its schema, so that products and sums overflow.
func maximizeNumbers(schema *openapi3.Schema, value any) any {
	schema = resolveAllOf(schema)
	switch value := value.(type) {
	case map[string]any:
		properties := map[string]any{}
		for name, property := range value {
			properties[name] = maximizeNumbers(schema.Properties[name].Value, property)
		}
		return properties
	case []any:
		items := []any{}
		for _, item := range value {
			items = append(items, maximizeNumbers(schema.Items.Value, item))
		}
		return items
	}
	if schema.Max != nil {
		// Whole, so that a quantity of pieces stays valid.
		return int64(*schema.Max)
	}
	return value
}

// openapi.yaml uses allOf only to add a description to one reference.
func resolveAllOf(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) > 0 {
		return schema.AllOf[0].Value
	}
	return schema
}
