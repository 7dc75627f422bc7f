<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Metro adds the phone entry point to this page. It cannot run in a browser. -->
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <link rel="icon" href="data:," />
    <title>Covedesk</title>
  </head>
  <body>
    <a href="/preview.html">Open the Covedesk preview</a>
  </body>
</html>
