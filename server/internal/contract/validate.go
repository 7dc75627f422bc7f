package contract

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/oapi-codegen/runtime"

	"github.com/covedesk/covedesk/server/internal/apperror"
)

const wholeBodyField = "request body"

// ValidateRequest checks the parameters and the JSON body. A multipart body is left for its handler to stream.
func (o Operation) ValidateRequest(request *http.Request, pathParameters map[string]string) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParameters,
		Route:      &routers.Route{Spec: GetDocument(), Operation: o.Operation},
		Options:    &openapi3filter.Options{KeepValidatedValue: true},
	}
	for _, parameter := range o.AllParameters {
		name := parameter.Value.Name
		if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
			return convertValidationError(name, err)
		}
		if err := validateStorableText(name, input.GetQueryParams().Get(name)); err != nil {
			return err
		}
	}
	if o.RequestBody == nil || o.RequestBody.Value.GetMediaType("application/json") == nil {
		return nil
	}
	if err := openapi3filter.ValidateRequestBody(request.Context(), input, o.RequestBody.Value); err != nil {
		return convertValidationError(wholeBodyField, err)
	}
	if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
		return validateStorableText(wholeBodyField, body.ValidatedValue())
	}
	return nil
}

// Decode validates a decoded JSON value against the schema that has Model's name, and converts it.
func Decode[Model any](value any) (Model, error) {
	var model Model
	schemaName := reflect.TypeFor[Model]().Name()
	schema, ok := GetDocument().Components.Schemas[schemaName]
	if !ok {
		return model, fmt.Errorf("openapi.yaml has no schema named %q", schemaName)
	}
	if err := schema.Value.VisitJSON(value); err != nil {
		return model, convertValidationError("payload", err)
	}
	if err := validateStorableText("payload", value); err != nil {
		return model, err
	}
	if err := runtime.BindJSONValue(value, &model); err != nil {
		return model, convertValidationError("payload", err)
	}
	return model, nil
}

// ValidateModel checks a generated model against its schema.
func ValidateModel[Model any](model Model) error {
	encoded, err := json.Marshal(model)
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(encoded, &value); err != nil {
		return err
	}
	_, err = Decode[Model](value)
	return err
}

// convertValidationError names the invalid field. It omits the value, which can be a password.
func convertValidationError(defaultField string, err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := cmp.Or(strings.Join(schemaError.JSONPointer(), "."), defaultField)
		return apperror.NewInvalid(field, "is invalid: %s", schemaError.Reason)
	}
	return apperror.NewInvalid(defaultField, "is invalid: %v", err)
}

// validateStorableText rejects the strings that a PostgreSQL text column cannot hold.
func validateStorableText(field string, value any) error {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) || !utf8.ValidString(typed) {
			return apperror.NewInvalid(field, "must be UTF-8 text without U+0000")
		}
	case []any:
		for _, item := range typed {
			if err := validateStorableText(field, item); err != nil {
				return err
			}
		}
	case map[string]any:
		for key, item := range typed {
			if err := validateStorableText(key, item); err != nil {
				return err
			}
		}
	}
	return nil
}
