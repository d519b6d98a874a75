// Package openapi holds the types and the handler interface that `make generate` derives from
// openapi.yaml.
package openapi
