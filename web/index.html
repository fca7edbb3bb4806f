<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clausebook</title>
    <style>
      html {
        --teal: #0b7575;
        overscroll-behavior: none;
        height: 100%;
        font:
          16px/1.5 Inter-Regular,
          system-ui,
          sans-serif;
        color: #1c2529;
      }
      body {
        position: fixed;
        inset: 0;
        height: 100%;
        margin: 0;
        /* A stack screen exactly as large as the body would scroll the page instead of its own list. */
        padding-bottom: 1px;
        /* Keeps the app's dialogs, which are fixed, inside the frame. */
        contain: strict;
      }
      #app {
        display: flex;
        flex-direction: column;
        height: 100%;
        background: #fff;
      }
      /* A phone hides a covered screen or tab, but keeps its layout. Without one, a list would draw every row. */
      [style='display: none;'],
      [style^='z-index: -1;'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      @media (min-width: 1025px) {
        html {
          background: #dbe5e7;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 48px);
          margin: auto;
          border-radius: 20px;
          background: #1c2529;
          box-shadow:
            0 0 0 8px #1c2529,
            0 24px 60px #1c252959;
        }
      }

      .notice {
        margin: auto;
        padding: 32px;
        text-align: center;
        text-wrap: balance;
      }
      .notice h1,
      .date-picker h2 {
        margin: 0 0 12px;
        font:
          20px Inter-SemiBold,
          sans-serif;
      }
      .notice progress {
        width: 240px;
        accent-color: var(--teal);
      }

      .date-picker {
        box-sizing: border-box;
        width: 326px;
        padding: 24px 20px 16px;
        border: 0;
        border-radius: 20px;
        color: inherit;
      }
      .date-picker::backdrop {
        background: #1c252966;
      }
      .date-picker input {
        box-sizing: border-box;
        width: 100%;
        height: 48px;
        margin: 4px 0 20px;
        padding: 0 12px;
        border: 1px solid #5d6975;
        border-radius: 10px;
        outline-color: var(--teal);
        font: inherit;
        color: inherit;
      }
      .date-picker .actions {
        display: flex;
        justify-content: end;
        gap: 8px;
      }
      .date-picker button {
        min-width: 88px;
        height: 44px;
        border: 0;
        border-radius: 22px;
        background: none;
        font:
          15px Inter-SemiBold,
          sans-serif;
        color: var(--teal);
        cursor: pointer;
      }
      .date-picker button[type='submit'] {
        background: var(--teal);
        color: #fff;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
  </body>
</html>
