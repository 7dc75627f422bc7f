{{template "header" .}}
<p>{{.Data}}</p>
{{template "footer" .}}
