// Package api holds the OpenAPI contract and the Go models generated from it.
// openapi.yaml is the merge of the files in spec/, one per area.
package api

import _ "embed"

//go:generate sh -c "go tool -modfile=../tools/go.mod yq eval-all --from-file merge.yq spec/*.yaml > openapi.yaml"
//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config models.codegen.yaml openapi.yaml
//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config server.codegen.yaml openapi.yaml

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
