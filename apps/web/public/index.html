<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" />
    <title>Field Service Complaint</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f1f2f6, #000);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Field Service Complaint needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
