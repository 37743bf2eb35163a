<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fanlight</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #dbe2ec;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A browser scrolls a clipping container to reach a focused control. A phone does not. */
      div:has([role='dialog']) {
        overflow: clip !important;
        min-height: 0;
      }
      /* A covered screen keeps its layout, and so its scroll position, as on a phone. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
