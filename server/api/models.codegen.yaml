package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  overlay:
    path: models.overlay.yaml
  # Socket payload schemas have no HTTP operation.
  skip-prune: true
