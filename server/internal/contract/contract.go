// Package contract validates HTTP requests and socket payloads against the OpenAPI file.
package contract

import (
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
)

const (
	defaultMaximumBodyBytes = 1 << 20
	defaultTimeoutSeconds   = 30
)

// Operation is one HTTP operation with the access rules that the contract states for it.
type Operation struct {
	*openapi3.Operation
	Method            string
	Path              string
	RequiresSession   bool
	RequiresWorkspace bool
	RequiresAdmin     bool
	MaximumBodyBytes  int64
	Timeout           time.Duration
	// AllParameters holds the parameters of the path and of the operation.
	AllParameters openapi3.Parameters
}

// GetDocument returns the parsed OpenAPI file.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return document
})

// ListOperations returns every operation of the contract.
func ListOperations() []Operation {
	var operations []Operation
	for path, pathItem := range GetDocument().Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, Operation{
				Operation:         definition,
				Method:            method,
				Path:              path,
				RequiresSession:   requiresScheme(definition, "session"),
				RequiresWorkspace: requiresScheme(definition, "workspace"),
				RequiresAdmin:     definition.Extensions["x-required-role"] == string(api.RoleAdmin),
				MaximumBodyBytes:  getIntegerExtension(definition, "x-max-body-bytes", defaultMaximumBodyBytes),
				Timeout:           time.Duration(getIntegerExtension(definition, "x-timeout-seconds", defaultTimeoutSeconds)) * time.Second,
				AllParameters:     slices.Concat(pathItem.Parameters, definition.Parameters),
			})
		}
	}
	return operations
}

func requiresScheme(definition *openapi3.Operation, scheme string) bool {
	requirements := GetDocument().Security
	if definition.Security != nil {
		requirements = *definition.Security
	}
	return slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		_, isRequired := requirement[scheme]
		return isRequired
	})
}

func getIntegerExtension(definition *openapi3.Operation, name string, defaultValue int64) int64 {
	if value, ok := definition.Extensions[name].(float64); ok {
		return int64(value)
	}
	return defaultValue
}
