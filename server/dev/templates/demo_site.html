<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="/static/logo.svg">
    <title>{{.Page.Label}} · Northwind Outfitters</title>
    <style>
      body { margin: 0; min-height: 100vh; display: flex; flex-direction: column; background: #f6efe3; color: #23352b; font: 17px/1.5 Georgia, serif; }
      header, main { box-sizing: border-box; width: min(1080px, 100%); margin-inline: auto; padding: 24px; }
      header, nav { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 8px 24px; }
      header strong { font-size: 22px; }
      nav { justify-content: start; font: 600 15px/1.8 system-ui, sans-serif; }
      nav a { color: inherit; text-decoration: none; }
      nav a:hover, nav a[aria-current] { color: #9c3f14; text-decoration: underline 2px; text-underline-offset: 8px; }
      h1 { max-width: 14ch; margin: 4vh 0 16px; font-size: clamp(36px, 6vw, 64px); line-height: 1.05; }
      main p { max-width: 44ch; margin: 0 0 24px; font-size: 20px; }
      main .hint { padding: 12px 16px; border: 1px solid #d8ccb4; border-radius: 6px; background: #fffaf0; font: 15px/1.5 system-ui, sans-serif; }
      svg { display: block; width: 100%; height: 34vh; margin-top: auto; }
    </style>
  </head>
  <body>
    <header>
      <strong>Northwind Outfitters</strong>
      <nav>
        {{range .Pages}}
        <a href="/dev/site{{.Path}}?workspace={{$.WorkspaceID}}" {{if eq .Path $.Page.Path}}aria-current="page"{{end}}>{{.Label}}</a>
        {{end}}
      </nav>
    </header>
    <main>
      <h1>{{.Page.Title}}</h1>
      <p>{{.Page.Text}}</p>
      <p class="hint">This demo site has the Covedesk widget. You now appear in the app under Chats › Visitors. Write with the round button, or start a chat from the app.</p>
    </main>
    <svg viewBox="0 0 1200 300" preserveAspectRatio="xMidYMin slice" aria-hidden="true">
      <circle cx="690" cy="80" r="56" fill="#e58a4e" />
      <path d="M0 190 150 90l110 70L430 30l190 140 150-70 120 60 160-110 150 110v140H0z" fill="#b3c2a8" />
      <path d="m0 230 210-80 170 70 190-100 230 110 190-70 210 60v80H0z" fill="#66866b" />
      <path d="M0 260q300-70 600-10t600-10v60H0z" fill="#23352b" />
    </svg>
    {{.ScriptTag}}
  </body>
</html>
