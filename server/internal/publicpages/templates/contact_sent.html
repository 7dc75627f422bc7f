{{template "header" .}}
<p class="notice success" role="status">{{.Data.Confirmation}}</p>
<p>{{.Translate "contact.sent.nextStep"}}</p>
<a class="button" href="{{.Data.FormPath}}">{{.Translate "contact.sent.another"}}</a>
{{template "footer" .}}
