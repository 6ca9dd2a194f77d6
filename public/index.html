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
      /* Shows while the app's code loads. It holds nothing of any route, so the notice still comes first. */
      #launch {
        color: #94a3b8;
        display: grid;
        font:
          600 15px system-ui,
          sans-serif;
        inset: 0;
        place-content: center;
        place-items: center;
        position: fixed;
      }
      #root:not(:empty) + #launch {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="launch">
      <svg aria-hidden="true" width="160" height="160" viewBox="0 0 1024 1024">
        <rect x="330" y="292" width="122" height="52" rx="14" fill="#EF4444" />
        <rect x="392" y="370" width="60" height="52" rx="14" fill="#EF4444" />
        <rect x="484" y="448" width="90" height="52" rx="14" fill="#38BDF8" />
        <rect x="484" y="526" width="140" height="52" rx="14" fill="#38BDF8" />
        <rect x="484" y="604" width="190" height="52" rx="14" fill="#22C55E" />
        <rect x="484" y="682" width="230" height="52" rx="14" fill="#22C55E" />
        <rect x="460" y="256" width="16" height="512" rx="8" fill="#F8FAFC" /></svg
      >Stock Rating Screener
    </div>
  </body>
</html>
