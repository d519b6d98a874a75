package: openapi
output: internal/api/openapi/openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # These routes answer with HTML or a WebSocket, so the router registers them directly.
  exclude-tags: [share-page, events]
