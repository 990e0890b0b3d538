package: api
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [SKU, IDs, PIN]
additional-imports:
  - alias: .
    package: tillory/server/internal/schema
