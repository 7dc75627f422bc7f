<h2>Pushes</h2>
<p>
  The gateway gets a push only while the app is in the background. Hide the preview's tab, then
  assign a ticket to its user from another login.
</p>
{{range .}}
<article>
  <strong dir="auto">{{.Title}}</strong>
  <pre dir="auto">{{.Message}}</pre>
  <small>{{.ReceivedAt.Format "15:04:05"}} to <code>{{.Token}}</code></small>
</article>
{{else}}
<p>No pushes yet.</p>
{{end}}
