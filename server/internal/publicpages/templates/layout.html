{{define "header"}}<!doctype html>
<html lang="{{.Locale}}" dir="{{.Direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Title}}</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header>
      <img src="/static/logo.svg" alt="" width="56" height="56" />
      <h1>{{.Title}}</h1>
      {{with .Subtitle}}<p>{{.}}</p>{{end}}
    </header>
    <main>
{{end}}

{{define "footer"}}
    </main>
  </body>
</html>
{{end}}
