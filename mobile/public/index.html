<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f6f7fb;
      }
      #root {
        display: flex;
      }
      #launch {
        margin: auto;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #17171d;
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >Mendshift needs JavaScript. Mendshift necesita JavaScript.</noscript
    >
    <div id="root">
      <svg
        id="launch"
        aria-hidden="true"
        width="72"
        height="72"
        viewBox="0 0 64 64"
        fill="none"
        stroke-linecap="round"
      >
        <rect width="64" height="64" rx="16" fill="#1a2233" />
        <path
          d="M32 14a18 18 0 1 0 18 18"
          stroke="#ffd600"
          stroke-width="5.5"
        />
        <path d="M32 24.5v15M24.5 32h15" stroke="#fff" stroke-width="5" />
      </svg>
    </div>
  </body>
</html>
