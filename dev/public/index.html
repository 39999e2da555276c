<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>FirstFix</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #8b93a1;
      }
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        /* Confines modals, which have fixed positions, to the phone-width body. */
        contain: paint;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws no focus ring; the app's fields show focus with their own border. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
