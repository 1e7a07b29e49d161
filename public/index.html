<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html {
        color-scheme: dark light;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f3f6fb, #090a11);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Blendline needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
