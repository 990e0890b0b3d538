version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, misspell, nilerr, rowserrcheck, sqlclosecheck, unconvert, unparam, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['${base-path}/cmd/**', '${base-path}/internal/**', '!$test']
          deny:
            - { pkg: tillory/server/test, desc: production code imports nothing from test }
        gin:
          files: ['$all', '!${base-path}/internal/api/**']
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only internal/api imports Gin }

formatters:
  enable: [gofmt]
