<h2 id="email">Email the helpdesk as a customer</h2>
{{with .TicketNumber}}<p class="notice success" role="status">Your email is in ticket #{{.}}.</p>{{end}}
<form method="post" action="/dev/emails">
  <label class="field">Name <input name="name" value="Ines Duarte" /></label>
  <label class="field">Email <input name="from" type="email" value="ines@duarte.example" required /></label>
  <label class="field">Subject <input name="subject" /></label>
  <label class="field">Message <textarea name="text" rows="3" dir="auto" required></textarea></label>
  <button class="button">Send email</button>
</form>
<h2>Captured email</h2>
{{range .Emails}}
<details>
  <summary><strong>{{.Subject}}</strong> from {{.From}} to {{.To}}</summary>
  <pre dir="auto">{{.Text}}</pre>
  {{range .Links}}<p><a href="{{.}}">{{.}}</a></p>{{end}}
  {{range .Envelope.Attachments}}<p>File: {{.FileName}}</p>{{end}}
  <form method="post" action="/dev/emails">
    <input type="hidden" name="inReplyTo" value="{{.MessageID}}" />
    <input type="hidden" name="from" value="{{.To}}" />
    <input type="hidden" name="subject" value="{{.Subject}}" />
    <label class="field">Answer as {{.To}} <textarea name="text" rows="2" dir="auto" required></textarea></label>
    <button class="button">Send answer</button>
  </form>
</details>
{{else}}
<p>No email yet. Reply to a ticket in the app, then reload.</p>
{{end}}
