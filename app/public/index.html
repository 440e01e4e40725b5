<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Home Tiffin</title>
    <meta name="description" content="Find a home kitchen near you, and eat by the month." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FBF7F1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#17130F" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fbf7f1;
        --accent: #b4430f;
      }
      #root {
        display: flex;
      }
      still-page ~ #root {
        visibility: hidden;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid var(--accent);
        outline-offset: 1px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #17130f;
          --accent: #ffa265;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Home Tiffin needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
