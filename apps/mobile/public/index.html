<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F5F5EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1512" media="(prefers-color-scheme: dark)" />
    <title>Clubmatch</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/icon.svg" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style id="expo-reset">
      :root {
        color-scheme: light dark;
        --focus: #0f4a36;
        --page: #f5f5ef;
        background: var(--page);
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --focus: #d8f35a;
          --page: #0d1512;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
        /* On a dark green card the outline is green on green, and this is what shows. */
        box-shadow: 0 0 0 5px var(--page);
      }
    </style>
  </head>
  <body>
    <noscript>Clubmatch needs JavaScript. Clubmatch heeft JavaScript nodig.</noscript>
    <div id="root"></div>
  </body>
</html>
