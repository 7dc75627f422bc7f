version: '2'
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - modernize
    - revive
    - unconvert
  settings:
    depguard:
      rules:
        domain:
          files:
            - '**/internal/{attachment,auth,booking,chat,crashreport,customer,email,mailbox,membership,notification,schedule,ticket,workspace}/*.go'
          deny:
            - pkg: github.com/gin-gonic
              desc: domain packages do not depend on a transport
            - pkg: github.com/zishang520
              desc: domain packages do not depend on a transport
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
