<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tadasa</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* Overlapping map tiles leave no seam. */
      img.leaflet-tile {
        mix-blend-mode: normal !important;
        width: 257px !important;
        height: 257px !important;
      }
      /* Android's `serif` is Noto Serif; a browser's is Times. */
      [style*='font-family: serif'] {
        font-family: 'Noto Serif', Georgia, serif !important;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font-family: sans-serif; color: gray">
        Building the app. The first time takes a minute.
      </p>
    </div>
    <script src="/dev/preview.bundle?platform=web&dev=true&hot=false" defer></script>
  </body>
</html>
