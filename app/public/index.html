<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Site Records</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="/shell.css" />
  </head>
  <body>
    <noscript>Site Records needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
