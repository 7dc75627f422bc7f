{{template "header" .}}
<link rel="stylesheet" href="/static/password.css" />
{{if .Data.Email}}
<p class="notice success" role="status">{{.Translate "auth.pages.signInHint"}}</p>
<dl class="account">
  <dt class="hint">{{.Translate "auth.pages.serverAddress"}}</dt>
  <dd><bdi>{{.Data.ServerURL}}</bdi></dd>
  <dt class="hint">{{.Translate "auth.pages.email"}}</dt>
  <dd><bdi>{{.Data.Email}}</bdi></dd>
</dl>
{{else}}
<p>{{.Translate "auth.pages.newLinkHint"}}</p>
{{end}}
<a class="button" href="covedesk://">{{.Translate "auth.pages.openApp"}}</a>
{{template "footer" .}}
