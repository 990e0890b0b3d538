package system

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillory/server/internal/schema"
	"tillory/server/test"
)

// A requestMutation returns a copy of a valid request with one bad input.
type requestMutation struct {
	description string
	apply       func(valid request) request
}

func TestBadInputNeverCausesAServerError(t *testing.T) {
	spec := loadSpec(t)
	for _, route := range listRoutes() {
		method, path, _ := strings.Cut(route, " ")
		operation := spec.Paths.Value(path).GetOperation(method)
		if len(operation.Parameters) == 0 && operation.RequestBody == nil {
			continue
		}
		t.Run(route, func(t *testing.T) {
			f := newFixture(t, test.NewServer(t))
			valid := f.buildValidRequest(route, f.Owner)
			for _, mutation := range slices.Concat(listParameterMutations(operation), listContentMutations(t, operation, valid)) {
				response := mutation.apply(valid).send(f.Owner.Client, route)

				assertNoServerError(t, response, mutation.description)
				// An accepted write uses up the request's ids and records.
				if response.Status < http.StatusBadRequest && method != http.MethodGet {
					f.replaceShopIfOwnerChanged()
					valid = f.buildValidRequest(route, f.Owner)
				}
			}
			if method != http.MethodGet {
				f.assertStoredDataIsReadable()
			}
		})
	}
}

func assertNoServerError(t testing.TB, response test.Response, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	if response.Status >= http.StatusBadRequest {
		var refusal schema.Error
		assert.NoError(t, json.Unmarshal(response.Body, &refusal), description)
		assert.NotEmpty(t, refusal.Code, description)
	}
}

// replaceShopIfOwnerChanged recovers from a deleted account, a transferred ownership or a switched membership.
func (f *fixture) replaceShopIfOwnerChanged() {
	if response := f.Owner.Get("/me"); response.Status == http.StatusOK {
		membership := test.Decode[schema.Me](response).Membership
		if membership.ID == f.Owner.MembershipID && membership.Role == schema.RoleOwner {
			return
		}
	}
	*f = *newFixture(f.t, f.Server)
}

// An extreme value that a write accepted must not break the lists and reports that contain it.
func (f *fixture) assertStoredDataIsReadable() {
	for _, route := range listRoutes() {
		if strings.HasPrefix(route, "GET ") && !strings.Contains(route, "{") {
			assertNoServerError(f.t, f.buildValidRequest(route, f.Owner).send(f.Owner.Client, route), route)
		}
	}
	for _, dataSet := range []string{"sales", "stock", "receipts", "orders", "movements", "reorder"} {
		export := request{pathValue: dataSet, query: f.buildPeriodQuery()}
		assertNoServerError(f.t, export.send(f.Owner.Client, "GET /exports/{dataSet}"), "export of "+dataSet)
	}
}

func listParameterMutations(operation *openapi3.Operation) []requestMutation {
	var mutations []requestMutation
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		// Unlike JSON, a URL can carry bytes that are not UTF-8.
		for _, text := range slices.Concat(listBadTexts(parameter.Name, parameter.Schema.Value), []string{"\xff"}) {
			mutations = append(mutations, requestMutation{fmt.Sprintf("%s = %.40q", parameter.Name, text), func(valid request) request {
				if parameter.In == openapi3.ParameterInPath {
					valid.pathValue = text
				} else {
					valid.query = cloneWithEntry(valid.query, parameter.Name, text)
				}
				return valid
			}})
		}
	}
	// A single bad date is refused as too long a range before the date itself is used.
	if operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, "from") != nil {
		for _, date := range badDates {
			mutations = append(mutations, requestMutation{"from = to = " + date, func(valid request) request {
				valid.query = cloneWithEntry(cloneWithEntry(valid.query, "from", date), "to", date)
				return valid
			}})
		}
	}
	return mutations
}

func listContentMutations(t *testing.T, operation *openapi3.Operation, example request) []requestMutation {
	if operation.RequestBody == nil {
		return nil
	}
	var mutations []requestMutation
	for _, body := range badBodies {
		mutations = append(mutations, requestMutation{fmt.Sprintf("raw body %.40q", body), func(valid request) request {
			valid.body, valid.file = json.RawMessage(body), nil
			return valid
		}})
	}
	content := operation.RequestBody.Value.Content
	if upload := content["multipart/form-data"]; upload != nil {
		return append(mutations, listUploadMutations(upload.Schema.Value, example)...)
	}

	bodySchema := content["application/json"].Schema.Value
	overflow := bodyMutation{"every number at its maximum", func(value any) any { return maximizeNumbers(bodySchema, value) }}
	for _, mutation := range append(listBodyMutations("body", bodySchema, toJSONValue(t, example.body)), overflow) {
		mutations = append(mutations, requestMutation{mutation.description, func(valid request) request {
			valid.body = mutation.apply(toJSONValue(t, valid.body))
			return valid
		}})
	}
	return mutations
}

func listUploadMutations(formSchema *openapi3.Schema, example request) []requestMutation {
	var mutations []requestMutation
	for _, file := range badFiles {
		mutations = append(mutations, requestMutation{fmt.Sprintf("file = %q", file), func(valid request) request {
			valid.file = []byte(file)
			return valid
		}})
	}
	for _, name := range slices.Sorted(maps.Keys(example.form)) {
		for _, text := range listBadTexts(name, formSchema.Properties[name].Value) {
			mutations = append(mutations, requestMutation{fmt.Sprintf("%s = %.60q", name, text), func(valid request) request {
				valid.form = cloneWithEntry(valid.form, name, text)
				return valid
			}})
		}
	}
	return mutations
}

func cloneWithEntry(entries map[string]string, key, value string) map[string]string {
	clone := map[string]string{}
	maps.Copy(clone, entries)
	clone[key] = value
	return clone
}

func toJSONValue(t *testing.T, body any) (value any) {
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &value))
	return value
}
