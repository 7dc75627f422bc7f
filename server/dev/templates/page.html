<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Covedesk dev tools</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/page.css" />
    <style>
      :root { --page-width: 860px; }
      nav { display: grid; grid-template-columns: repeat(auto-fit, minmax(180px, 1fr)); gap: 12px; }
      h2 { margin-top: 16px; font-size: 1.125rem; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid var(--border); text-align: start; }
      details, article { padding: 12px 16px; border: 1px solid var(--border); border-radius: 14px; }
      summary { cursor: pointer; }
      pre { margin-block: 12px; font: inherit; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <header>
      <img src="/static/logo.svg" alt="" width="56" height="56" />
      <h1>Dev tools</h1>
      <p>Test logins, and the email and pushes that this server has sent. Reload to update.</p>
    </header>
    <main>
      <nav>
        <a class="button" href="{{.PreviewURL}}">App preview</a>
        <a class="button" href="{{.ContactURL}}">Contact page</a>
        <a class="button" href="/dev/site/">Demo site with chat</a>
      </nav>
      <h2>Test logins</h2>
      <table>
        <tr><th>Login</th><th>Email</th><th>Password</th><th>Two-factor code</th></tr>
        {{range .Logins}}
        <tr>
          <td>{{.Key}}</td>
          <td><code>{{.Email}}</code></td>
          <td><code>{{.Password}}</code></td>
          <td>{{if .TOTPSecret}}<code>{{$.TwoFactorCode}}</code>{{end}}</td>
        </tr>
        {{end}}
      </table>
      {{template "mail.html" .Mail}}
      {{template "push.html" .Push}}
    </main>
  </body>
</html>
