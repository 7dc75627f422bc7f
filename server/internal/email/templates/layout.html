<!doctype html>
<html lang="{{.Locale}}" dir="{{.Direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light" />
    <title>{{.Subject}}</title>
  </head>
  <body style="background-color: #ffffff">
    <div dir="{{.Direction}}" style="max-width: 600px; padding: 16px; font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; font-size: 16px; line-height: 1.5; background-color: #ffffff; color: #14253a">
      {{with .Heading}}
      <h1 style="margin: 0 0 16px; padding-top: 16px; border-top: 4px solid #137f9c; font-size: 22px; color: #183a5d">{{.}}</h1>
      {{end}}
      <p dir="auto" style="margin: 0 0 24px; white-space: pre-wrap; overflow-wrap: anywhere">{{range .Lines}}{{.}}<br />{{end}}</p>
      {{with .Action}}
      <p style="margin: 0 0 24px">
        <a href="{{.URL}}" style="display: inline-block; padding: 12px 24px; border-radius: 14px; background: #183a5d; color: #ffffff; font-weight: 600; text-decoration: none">{{.Label}}</a>
      </p>
      {{end}}
      {{if .FileLinks}}
      <p style="margin: 0">{{.FileLinksCaption}}</p>
      <ul style="margin: 8px 0 24px">
        {{range .FileLinks}}
        <li><a href="{{.URL}}" style="color: #0b6e8a">{{.Name}}</a></li>
        {{end}}
      </ul>
      {{end}}
      {{with .Footer}}
      <p style="margin: 0; padding-top: 12px; border-top: 1px solid #dde4ec; font-size: 13px; color: #566579; white-space: pre-line">{{.}}</p>
      {{end}}
    </div>
  </body>
</html>
