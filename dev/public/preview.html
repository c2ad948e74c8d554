<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Tsuide preview</title>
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
      }
      /* A phone does not draw the browser's focus ring. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a text beside others does not shrink unless its style says so. */
      :where([dir='auto']:not(input, textarea)) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true&hot=false"></script>
  </body>
</html>
