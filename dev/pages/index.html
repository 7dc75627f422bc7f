<!doctype html>
<!-- No body element: Expo would add the phone entry point to it, which cannot run in a browser. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <link rel="icon" href="data:," />
    <title>Covedesk</title>
  </head>
</html>
