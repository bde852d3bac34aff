<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#19191b" media="(prefers-color-scheme: dark)" />
    <title>Cropmark</title>
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      /* Unistyles defines the --colors-* variables. The fallbacks apply until the bundle has run. */
      html {
        color-scheme: light dark;
        background: var(--colors-background, light-dark(#ffffff, #19191b));
        -webkit-font-smoothing: antialiased;
      }
      html.light {
        color-scheme: light;
      }
      html.dark {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A progress bar until the app renders. A transform keeps moving while scripts run. */
      #root:empty::after {
        content: "";
        position: fixed;
        z-index: 1;
        top: env(safe-area-inset-top);
        width: 40vw;
        height: 3px;
        background: light-dark(#a3218e, #ee92dd);
        transform: translateX(-40vw);
        animation: start-up-progress 1.4s 0.4s ease-in-out infinite;
      }
      @keyframes start-up-progress {
        to {
          transform: translateX(100vw);
        }
      }
      @media (prefers-reduced-motion) {
        #root:empty::after {
          transform: none;
          animation: none;
        }
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: var(--colors-border-strong) transparent;
      }
      :focus-visible {
        outline: 2px solid var(--colors-accent-text);
        outline-offset: -2px;
      }
      /* A review link's artwork, which the server adds so that it paints before the bundle runs. */
      #first-paint {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 69px 12px 113px;
        container-type: size;
        background: light-dark(#d9d9d9, #2b2b2b);
      }
      #root:has([role="alert"]) ~ #first-paint {
        display: none;
      }
      #first-paint img {
        width: min(100cqw, 100cqh * var(--aspect-ratio));
        aspect-ratio: var(--aspect-ratio);
        background: #ffffff;
      }
      #first-paint img.dark {
        background: #141414;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Cropmark.</noscript>
    <div id="root"></div>
  </body>
</html>
