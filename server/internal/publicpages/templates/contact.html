{{define "contactFieldAttributes"}}id="{{.Name}}" name="{{.Name}}" aria-required="true"{{if .Error}} autofocus aria-invalid="true" aria-describedby="{{.Name}}-error"{{end}}{{end}}
{{template "header" .}}
{{with .Data.Notice}}<p class="notice error" role="alert">{{.}}</p>{{end}}
<form method="post" novalidate>
  <input type="hidden" name="nonce" value="{{.Data.Nonce}}" />
  {{range .Data.Fields}}
  <div class="field">
    <label for="{{.Name}}">{{$.Translate (print "contact.labels." .Name)}}</label>
    {{if eq .Name "message"}}
    <textarea rows="5" {{template "contactFieldAttributes" .}}>{{.Value}}</textarea>
    {{else if eq .Name "email"}}
    <input type="email" dir="ltr" autocomplete="email" value="{{.Value}}" {{template "contactFieldAttributes" .}} />
    {{else}}
    <input type="text" autocomplete="{{if eq .Name "name"}}name{{else}}off{{end}}" value="{{.Value}}" {{template "contactFieldAttributes" .}} />
    {{end}}
    {{if .Error}}<p class="field-error" id="{{.Name}}-error">{{.Error}}</p>{{end}}
  </div>
  {{end}}
  <button class="button" type="submit">{{.Translate "contact.submit"}}</button>
  <p class="hint">{{.Translate "contact.hint"}}</p>
</form>
{{template "footer" .}}
