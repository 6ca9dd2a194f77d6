<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Stock Rating Screener</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f172a;
      }
      /* A toast waits below the screen, and a phone's browser would scroll to it. */
      #root {
        display: flex;
        overflow: hidden;
        position: relative;
      }
      :focus-visible {
        outline: 3px solid #38bdf8 !important;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
