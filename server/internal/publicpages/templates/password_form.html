{{template "header" .}}
<link rel="stylesheet" href="/static/password.css" />
<form method="post" action="/password" novalidate>
  <input type="hidden" name="token" value="{{.Data.Token}}" />
  <label>
    {{.Translate "auth.pages.email"}}
    <input type="email" name="username" value="{{.Data.Email}}" autocomplete="username" dir="ltr" readonly />
  </label>
  <div class="field">
    <label for="password">{{.Translate "auth.pages.newPassword"}}</label>
    <input id="password" type="password" name="password" autocomplete="new-password" autocapitalize="none" spellcheck="false" dir="ltr" minlength="8" aria-describedby="password-message" aria-invalid="{{ne .Data.ErrorCode ""}}" required autofocus />
    {{if .Data.ErrorCode}}
    <p id="password-message" class="field-error" role="alert">{{.Translate (print "auth.pages.errors." .Data.ErrorCode)}}</p>
    {{else}}
    <p id="password-message" class="hint">{{.Translate "auth.pages.passwordHint"}}</p>
    {{end}}
  </div>
  <label class="checkbox">
    <input id="show-password" type="checkbox" autocomplete="off" />
    {{.Translate "auth.pages.showPassword"}}
  </label>
  <button class="button" type="submit">{{.Translate "auth.pages.save"}}</button>
</form>
<script type="module" src="/static/password.js"></script>
{{template "footer" .}}
