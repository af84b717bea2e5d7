<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tadasa preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: light-dark(#e1e8e7, #22312f);
        font:
          15px/22px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 40px;
        box-shadow: 0 6px 30px #10302a40;
      }
      h1 {
        font-family: Georgia, serif;
      }
      label {
        display: block;
        padding: 6px 0;
      }
      @media (max-width: 700px) {
        form {
          display: none;
        }
        iframe {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Tadasa" src="/phone.html"></iframe>
    <form>
      <h1>Tadasa</h1>
      <p>Sign-in codes appear in the terminal.</p>
      <label><input type="checkbox" name="offline" /> Offline</label>
      <label><input type="checkbox" name="locationDenied" /> Deny location</label>
      <label><input type="checkbox" name="calendarDenied" /> Deny calendar</label>
    </form>
    <script>
      // stand-ins/previewSettings.ts reads these keys.
      for (const checkbox of document.querySelectorAll('input')) {
        const key = `preview.${checkbox.name}`;
        checkbox.checked = localStorage.getItem(key) === 'true';
        checkbox.onchange = () => localStorage.setItem(key, checkbox.checked);
      }
    </script>
  </body>
</html>
