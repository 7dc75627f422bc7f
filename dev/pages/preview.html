<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Covedesk</title>
  </head>
  <body>
    <div id="root">Building the Covedesk preview. The first build takes about a minute.</div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
