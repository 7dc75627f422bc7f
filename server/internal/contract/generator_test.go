package contract_test

import (
	"encoding/base64"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"pgregory.net/rapid"
)

var boundaryStrings = []string{
	"", " ", "\x00", "a\x00b", "\r\n", "%", "\\", "'; --", "<script>", "\u202e", "😀", "٢٢:٠٠", "24:00", "-1", "99999999999999999999",
	"0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30", "9999-12-31", "https://", "a@b", "../..", uuid.Nil.String(),
	base64.RawURLEncoding.EncodeToString([]byte(`{}`)), base64.RawURLEncoding.EncodeToString([]byte(`"\u0000"`)),
	base64.RawURLEncoding.EncodeToString([]byte(`9223372036854775807`)),
}

var boundaryNumbers = []any{0, -1, 1.5, math.MaxInt32 + 1, math.MaxInt64, 1e300}

var otherTypes = []any{nil, true, 1, "text", []any{nil}, map[string]any{"": nil}}

// generateInput returns a value that is valid for schema in most parts, so that the rest reaches the service.
func (f fixture) generateInput(field string, schema *openapi3.Schema) *rapid.Generator[any] {
	return rapid.Custom(func(t *rapid.T) any { return f.drawValue(t, field, schema) })
}

func (f fixture) drawValue(t *rapid.T, field string, schema *openapi3.Schema) any {
	variant := rapid.SampledFrom([]string{"valid", "valid", "boundary", "boundary", "random", "longest", "otherType"}).Draw(t, "variant")
	switch {
	case variant == "otherType":
		return rapid.SampledFrom(otherTypes).Draw(t, field)
	case schema.Type.Is(openapi3.TypeObject):
		return f.drawObject(t, schema)
	case schema.Type.Is(openapi3.TypeArray):
		return rapid.SliceOfN(f.generateInput(field, schema.Items.Value), 0, 3).Draw(t, field)
	case variant == "valid" || schema.Type.Is(openapi3.TypeBoolean):
		return f.buildValue(field, schema)
	case schema.Type.Is(openapi3.TypeInteger):
		return rapid.SampledFrom(boundaryNumbers).Draw(t, field)
	case variant == "boundary":
		return rapid.SampledFrom(boundaryStrings).Draw(t, field)
	case len(schema.Enum) > 0:
		return rapid.SampledFrom(schema.Enum).Draw(t, field)
	case variant == "longest" && schema.MaxLength != nil:
		// U+FDFA expands to 18 characters under NFKD.
		character := rapid.SampledFrom([]string{"a", "退", "😀", "\uFDFA"}).Draw(t, "character")
		return strings.Repeat(character, int(*schema.MaxLength)+rapid.IntRange(0, 1).Draw(t, "excess"))
	default:
		return rapid.String().Draw(t, field)
	}
}

func (f fixture) drawObject(t *rapid.T, schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || rapid.Bool().Draw(t, "has "+name) {
			object[name] = f.drawValue(t, name, schema.Properties[name].Value)
		}
	}
	if additional := schema.AdditionalProperties.Schema; additional != nil {
		object[rapid.SampledFrom([]string{"monday", "", "\x00"}).Draw(t, "key")] = f.drawValue(t, "", additional.Value)
	}
	return object
}
