<h2 id="email">Captured email</h2>
{{range .Emails}}
<details>
  <summary><strong>{{.Subject}}</strong> to {{.To}}</summary>
  <pre dir="auto">{{.Text}}</pre>
  {{range .Links}}<p><a href="{{.}}">{{.}}</a></p>{{end}}
</details>
{{else}}
<p>No email yet. Reply to a ticket in the app, then reload.</p>
{{end}}
