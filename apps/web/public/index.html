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
    <link rel="apple-touch-icon" href="/icons/full-bleed.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#f1f2f6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>Field Service Complaint</title>
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        display: flex;
        flex-direction: column;
        margin: 0;
        overflow: hidden;
        background: light-dark(#f1f2f6, #000);
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
      }
      input {
        text-overflow: ellipsis;
      }
      .notice:not([hidden]) {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 8px;
        min-height: 48px;
        padding: 0 16px;
        font: 15px system-ui;
        color: light-dark(#fff, #000);
        background: light-dark(#0a50d0, #8ab8ff);
      }
      .notice button {
        min-height: 48px;
        padding: 0 12px;
        border: 0;
        font: bold 17px system-ui;
        color: inherit;
        background: none;
        text-decoration: underline;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <noscript>Field Service Complaint needs JavaScript.</noscript>
    <div id="new-release" class="notice" role="status" hidden>
      A new version is ready.
      <button type="button">Reload</button>
    </div>
    <div id="needs-https" class="notice" role="alert" hidden>
      This app works only at an https address. Ask your admin for it.
    </div>
    <div id="root"></div>
  </body>
</html>
