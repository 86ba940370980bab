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
        overflow: hidden;
        margin: auto;
      }

      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }

      /* The browser ignores selectionColor. */
      ::selection {
        background: rgb(154 181 148 / 45%);
      }

      /* A native header uses the system font and insets its buttons. */
      #root h1 {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
      }
      #root [data-testid='header-action'] {
        margin: 0 12px;
      }

      /* A native sheet covers part of the dimmed screen that opened it. */
      #root div:has(> div > div > [data-testid='sheet']) {
        top: 15%;
        overflow: hidden;
        border-radius: 28px 28px 0 0;
        box-shadow: 0 0 0 100vh rgb(0 0 0 / 40%);
      }
      #root div:has(+ div > div > div > [data-testid='sheet']) {
        display: flex !important;
        pointer-events: none;
      }
      #root div:has(+ div > div > div > [data-testid='sheet']) * {
        pointer-events: none !important;
      }

      /* The browser's switch ignores thumbColor while it is on. */
      #root div:has(+ input[role='switch']) {
        background-color: #fffdf7 !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
