<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farro preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #80817a;
      }
      #root {
        position: relative;
        display: flex;
        max-width: 440px;
        margin: auto;
      }

      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }

      /* A native header uses the system font and insets its buttons. */
      #root h1 {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
      }
      #root [data-testid='header-action'] {
        margin: 0 12px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
