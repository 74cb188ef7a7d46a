<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Venula</title>
    <link rel="icon" href="data:," />
    <style>
      /* The page behaves like a phone's window: it does not scroll and shows no scroll bars. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* On a phone, a button does not centre its text and the picker draws no control of its own. */
      button {
        text-align: inherit;
      }
      select {
        opacity: 0 !important;
      }
      /*
       * A phone keeps the layout of a hidden screen. The browser's navigators use `display: none`,
       * under which every row measures 0 and FlashList mounts all of them.
       */
      div[style*='display: none']:has([role='main']) {
        display: flex !important;
      }
      div[style*='display: none']:has([role='main']),
      div[style*='display: none']:has([role='main']) * {
        visibility: hidden !important;
      }
      /* Expo's reload badge would cover the first tab. */
      .__expo_fast_refresh {
        display: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
